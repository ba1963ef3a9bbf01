import { z } from 'zod';
import { MENU_SETTINGS } from '../radio/models';
import type { PersistentStore, Storage } from '../storage/Storage';

const STORE_KEY = 'transmitRecovery';

const recordSchema = z.object({
  profileId: z.string(),
  /** Set before keying, and cleared when the radio reports receive. */
  isReleasePending: z.boolean(),
  /** The radio's own value of each menu setting that the app has changed. */
  originalValues: z.partialRecord(z.enum(MENU_SETTINGS), z.int()),
});

export type RecoveryRecord = z.infer<typeof recordSchema>;

/** What the next connection must undo on a radio if this one ends without warning. */
export class TransmitRecovery {
  readonly store: PersistentStore<readonly RecoveryRecord[]>;

  constructor(private readonly storage: Storage) {
    this.store = storage.openList({ key: STORE_KEY, recordSchema });
  }

  getRecord(profileId: string): RecoveryRecord {
    const record = this.store.getState().find((item) => item.profileId === profileId);
    return record ?? { profileId, isReleasePending: false, originalValues: {} };
  }

  /** Throws StorageError. */
  updateRecord(profileId: string, changes: Partial<RecoveryRecord>): void {
    const otherRecords = this.store.getState().filter((item) => item.profileId !== profileId);
    this.store.save([...otherRecords, { ...this.getRecord(profileId), ...changes }]);
  }

  /** A failed write is safe here: the next connection only sends one needless release. */
  clearPendingRelease(profileId: string): void {
    this.storage.reportWriteFailure(STORE_KEY, () =>
      this.updateRecord(profileId, { isReleasePending: false }),
    );
  }
}
