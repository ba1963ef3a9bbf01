import { createStore } from 'zustand/vanilla';
import type { Logbook } from '../../logbook/Logbook';
import type { QsoDraft } from '../../logbook/Qso';
import type { PreferenceStore, Storage } from '../../storage/Storage';
import { qsoDraftSchema } from './createQsoDraft';
import type { DigitalPreferences } from './digitalPreferences';

const STORAGE_KEY = 'unloggedQsos';

export interface CompletedQso {
  draft: QsoDraft;
  status: 'waiting' | 'saving' | 'failed' | 'logged' | 'duplicate' | 'discarded';
}

/** Whether the operator still has to log or discard it. */
export function isUnlogged({ status }: CompletedQso): boolean {
  return status === 'waiting' || status === 'failed';
}

function isPending(qso: CompletedQso): boolean {
  return isUnlogged(qso) || qso.status === 'saving';
}

/** Logs completed QSOs. One that is not logged automatically waits, also across a restart. */
export class FtxLogger {
  /** Oldest first: the pending ones, and always the latest. */
  readonly store = createStore<readonly CompletedQso[]>(() => []);

  constructor(
    private readonly logbook: Logbook,
    private readonly preferences: PreferenceStore<DigitalPreferences>,
    storage: Storage,
  ) {
    const drafts = storage.openList({ key: STORAGE_KEY, recordSchema: qsoDraftSchema });
    this.store.setState(
      drafts.getState().map((draft): CompletedQso => ({ draft, status: 'waiting' })),
      true,
    );
    this.store.subscribe((qsos) => {
      const pendingDrafts = qsos.filter(isPending).map(({ draft }) => draft);
      storage.reportWriteFailure(STORAGE_KEY, () => drafts.save(pendingDrafts));
    });
  }

  addQso(draft: QsoDraft): void {
    const pendingQsos = this.store.getState().filter(isPending);
    this.store.setState([...pendingQsos, { draft, status: 'waiting' }], true);
    if (this.preferences.getState().autoLog) void this.logQso(draft);
  }

  async logQso(draft: QsoDraft): Promise<void> {
    this.setStatus(draft, 'saving');
    try {
      const qso = await this.logbook.logQso(draft, { shouldSkipDuplicate: true });
      this.setStatus(draft, qso ? 'logged' : 'duplicate');
    } catch {
      this.setStatus(draft, 'failed');
    }
  }

  discardQso(draft: QsoDraft): void {
    this.setStatus(draft, 'discarded');
  }

  private setStatus(draft: QsoDraft, status: CompletedQso['status']): void {
    this.store.setState(
      (qsos) => qsos.map((qso) => (qso.draft === draft ? { draft, status } : qso)),
      true,
    );
  }
}
