import { strToU8 } from 'fflate';
import { createId } from '../common/createId';
import type { CoreServices } from '../createCoreServices';
import { readTextFile } from '../files/readTextFile';
import type { PickedFile } from '../platform/Files';
import type { Task, TaskOptions } from '../scheduling/TaskRunner';
import { exportMemoryCsv } from './exportMemoryCsv';
import { importMemoryCsv, MAX_MEMORY_FILE_BYTES, type MemoryImport } from './importMemoryCsv';
import type { Memories } from './Memories';
import { DEFAULT_GROUP, type MemoryChannel } from './MemoryChannel';

const IDS_PER_STEP = 50;

interface TransferDependencies extends Pick<CoreServices, 'platform' | 'taskRunner' | 'transmit'> {
  memories: Memories;
}

/** Moves channels between the app and CSV files. */
export class MemoryTransfer {
  constructor(private readonly dependencies: TransferDependencies) {}

  /**
   * Adds the file's channels, by default in a group with the file's name. Rejects, having added
   * none, with FileError, MemoryFileError, MemoryError, StorageError or TaskCancelledError.
   */
  async importFile(file: PickedFile, options?: TaskOptions): Promise<MemoryImport> {
    const { taskRunner, transmit } = this.dependencies;
    const text = await readTextFile(file, MAX_MEMORY_FILE_BYTES, transmit.store);
    const defaultGroup = file.name.replace(/\.[^.]*$/, '').trim() || DEFAULT_GROUP;
    return taskRunner.runTask(this.importText(text, defaultGroup), options);
  }

  /** Opens the share sheet with a CSV file of channels. */
  async exportChannels(channels: readonly MemoryChannel[]): Promise<void> {
    const { platform, taskRunner } = this.dependencies;
    const file = platform.files.createExport('fardial-memories.csv', 'text/csv');
    await taskRunner.runTask(exportMemoryCsv(channels, (text) => file.appendBytes(strToU8(text))));
    await file.share();
  }

  private *importText(text: string, defaultGroup: string): Task<MemoryImport> {
    const { memories, platform } = this.dependencies;
    const result = yield* importMemoryCsv(text, defaultGroup, memories.store.getState());
    memories.checkCapacity(result.records.length);
    const channels: MemoryChannel[] = [];
    for (const record of result.records) {
      channels.push({ ...record, id: createId(platform.random) });
      if (channels.length % IDS_PER_STEP === 0) yield;
    }
    memories.addChannels(channels);
    return result;
  }
}
