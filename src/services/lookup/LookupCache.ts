import { z } from 'zod';
import type { CoreServices } from '../createCoreServices';
import type { Task } from '../scheduling/TaskRunner';
import { Throttle } from '../scheduling/Throttle';
import type { PersistentStore } from '../storage/Storage';
import { type StationDetails, stationDetailsSchema } from './LookupProvider';

/** Small shards keep each read and write short, however full the cache is. */
const SHARD_COUNT = 128;
const MAX_RECORDS_PER_SHARD = 64;
const WRITE_INTERVAL_MS = 30_000;

const lookupRecordSchema = stationDetailsSchema.extend({
  call: z.string(),
  source: z.enum(['QRZ', 'HamQTH', 'log', 'decode']),
  fetchedAt: z.string(),
  /** Whether grid came from a decode rather than from source. */
  isGridDecoded: z.boolean().optional(),
});

export type LookupRecord = z.infer<typeof lookupRecordSchema>;

function getShardKey(call: string): string {
  let hash = 0;
  for (const character of call) hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  return `lookupCache.${hash % SHARD_COUNT}`;
}

/** A new grid replaces the position, unless the known grid is a more precise form of it. */
function mergeRecords(known: LookupRecord | undefined, update: LookupRecord): LookupRecord {
  if (!known) return update;
  const isSameGrid =
    !update.grid || known.grid?.toUpperCase().startsWith(update.grid.toUpperCase());
  const position = isSameGrid && update.lat === undefined ? known : update;
  const origin = update.source === 'decode' && known.source !== 'decode' ? known : update;
  return {
    call: update.call,
    source: origin.source,
    fetchedAt: origin.fetchedAt,
    name: update.name || known.name,
    state: update.state || known.state,
    country: update.country || known.country,
    grid: position.grid,
    isGridDecoded: position.isGridDecoded,
    lat: position.lat,
    lon: position.lon,
  };
}

/** What is known about callsigns. When it is full, the oldest decoded grids are evicted first. */
export class LookupCache {
  private readonly shards = new Map<string, PersistentStore<readonly LookupRecord[]>>();
  private readonly unsavedRecords = new Map<string, LookupRecord>();
  private readonly writeThrottle: Throttle;

  constructor(
    private readonly dependencies: Pick<CoreServices, 'platform' | 'storage' | 'taskRunner'>,
  ) {
    const { platform, taskRunner } = dependencies;
    this.writeThrottle = new Throttle(platform.clock, WRITE_INTERVAL_MS, () => {
      void taskRunner.runTask(this.saveRecords());
    });
    platform.lifecycle.onChange(() => this.writeThrottle.runPending());
  }

  getRecord(call: string): LookupRecord | undefined {
    const savedRecords = this.openShard(call).getState();
    const savedRecord = savedRecords.find((record) => record.call === call);
    const unsavedRecord = this.unsavedRecords.get(call);
    return unsavedRecord ? mergeRecords(savedRecord, unsavedRecord) : savedRecord;
  }

  /** Decodes are frequent, so their writes are deferred. */
  addDetails(call: string, details: StationDetails, source: LookupRecord['source']): void {
    const fetchedAt = new Date(this.dependencies.platform.clock.getEpochMs()).toISOString();
    const update = { ...details, call, source, fetchedAt, isGridDecoded: source === 'decode' };
    this.unsavedRecords.set(call, mergeRecords(this.unsavedRecords.get(call), update));
    if (source === 'decode') this.writeThrottle.requestRun();
    else this.saveRecord(call);
  }

  private openShard(call: string): PersistentStore<readonly LookupRecord[]> {
    const key = getShardKey(call);
    const shard =
      this.shards.get(key) ??
      this.dependencies.storage.openList({ key, recordSchema: lookupRecordSchema });
    this.shards.set(key, shard);
    return shard;
  }

  private *saveRecords(): Task<void> {
    for (const call of Array.from(this.unsavedRecords.keys())) {
      this.saveRecord(call);
      yield;
    }
  }

  private saveRecord(call: string): void {
    const record = this.getRecord(call);
    if (!record || !this.unsavedRecords.delete(call)) return;
    const shard = this.openShard(call);
    const otherRecords = shard.getState().filter((other) => other.call !== call);
    if (otherRecords.length >= MAX_RECORDS_PER_SHARD) {
      const oldestDecodeIndex = otherRecords.findIndex(({ source }) => source === 'decode');
      otherRecords.splice(Math.max(0, oldestDecodeIndex), 1);
    }
    this.dependencies.storage.reportWriteFailure(getShardKey(call), () =>
      shard.save([...otherRecords, record]),
    );
  }
}
