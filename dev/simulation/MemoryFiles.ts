import { Emitter } from '../../src/services/common/Emitter';
import type { ExportFile, Files, PickedFile } from '../../src/services/platform/Files';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  chunks: Uint8Array<ArrayBuffer>[];
}

export class MemoryFiles implements Files {
  private readonly shareEmitter = new Emitter<SharedFile>();
  readonly onShare = this.shareEmitter.subscribe;
  readonly contents = new Map<string, Uint8Array>();
  isFull = false;

  /** The operator cancels the picker, until offerFile or the preview replaces this. */
  pickFile = async (): Promise<PickedFile | undefined> => undefined;

  offerFile(name: string, bytes: Uint8Array): void {
    this.pickFile = async () => ({ name, sizeBytes: bytes.length, readBytes: async () => bytes });
  }

  createExport(fileName: string, mimeType: string): ExportFile {
    const chunks: SharedFile['chunks'] = [];
    return {
      appendBytes: (bytes) => void chunks.push(this.copyToDisk(bytes)),
      share: async () => this.shareEmitter.emit({ fileName, mimeType, chunks }),
    };
  }

  async saveToPickedDirectory(
    fileName: string,
    mimeType: string,
    bytes: Uint8Array,
  ): Promise<boolean> {
    this.shareEmitter.emit({ fileName, mimeType, chunks: [this.copyToDisk(bytes)] });
    return true;
  }

  async readFile(path: string): Promise<Uint8Array | undefined> {
    return this.contents.get(path);
  }

  writeFile(path: string, bytes: Uint8Array): void {
    this.contents.set(path, this.copyToDisk(bytes));
  }

  deleteFile(path: string): void {
    this.contents.delete(path);
  }

  private copyToDisk(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
    if (this.isFull) throw new Error('No space left on device');
    return new Uint8Array(bytes);
  }
}
