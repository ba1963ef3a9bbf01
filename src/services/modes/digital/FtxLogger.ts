import { createStore } from 'zustand/vanilla';
import type { Logbook } from '../../logbook/Logbook';
import type { QsoDraft } from '../../logbook/Qso';
import type { PreferenceStore } from '../../storage/Storage';
import type { DigitalPreferences } from './digitalPreferences';

export interface CompletedQso {
  draft: QsoDraft;
  status: 'waiting' | 'saving' | 'failed' | 'logged' | 'duplicate' | 'discarded';
}

/** Whether the operator still has to log or discard it. */
export function isUnlogged({ status }: CompletedQso): boolean {
  return status === 'waiting' || status === 'failed';
}

/** Logs completed QSOs. One that is not logged automatically waits, also through later QSOs. */
export class FtxLogger {
  /** Oldest first: those that are not settled yet, and always the latest. */
  readonly store = createStore<readonly CompletedQso[]>(() => []);

  constructor(
    private readonly logbook: Logbook,
    private readonly preferences: PreferenceStore<DigitalPreferences>,
  ) {}

  addQso(draft: QsoDraft): void {
    const unsettled = this.store
      .getState()
      .filter((qso) => isUnlogged(qso) || qso.status === 'saving');
    this.store.setState([...unsettled, { draft, status: 'waiting' }], true);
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
