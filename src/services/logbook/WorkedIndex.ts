import { createStore } from 'zustand/vanilla';
import { findCountry } from '../lookup/countries';
import type { Logbook } from './Logbook';
import type { LogDatabase } from './LogDatabase';

const LOAD_BATCH_SIZE = 1_000;

/** "newBand" is a worked country on a new band; "worked" is this call on this band. */
export type WorkedStatus = 'newCountry' | 'newBand' | 'newGrid' | 'worked';

export interface WorkedQuery {
  call: string;
  /** The ADIF name, such as "20m". */
  band: string | undefined;
  grid?: string;
}

type Entry = [call: string, band: string, dxccId?: number | null, grid?: string | null];

function getGridKey(grid: string): string {
  return `grid ${grid.slice(0, 4).toUpperCase()}`;
}

function addKeys(keys: Set<string>, [call, band, dxccId, grid]: Entry): void {
  keys.add(`${call} ${band}`);
  if (dxccId) keys.add(`dxcc ${dxccId}`).add(`dxcc ${dxccId} ${band}`);
  if (grid) keys.add(getGridKey(grid));
}

/** Tells synchronously what the log already has. It loads at the first query. */
export class WorkedIndex {
  /** revision changes whenever a status may have changed. */
  readonly store = createStore(() => ({ revision: 0 }));
  private keys?: Set<string>;
  private loading?: Promise<void>;

  constructor(
    private readonly database: LogDatabase,
    logbook: Logbook,
  ) {
    logbook.onQsoLogged(({ call, band, dxccId, grid }) => {
      if (!this.keys) return;
      addKeys(this.keys, [call, band, dxccId, grid]);
      this.publishKeys(this.keys);
    });
    logbook.onChange((change) => {
      if (change === 'contents') this.loading = this.loading?.then(() => this.readKeys());
    });
  }

  /** Returns undefined for a station that is neither new nor worked, and until the index has loaded. */
  getStatus({ call, band = '', grid }: WorkedQuery): WorkedStatus | undefined {
    void this.loadIndex();
    const { keys } = this;
    if (!keys) return undefined;
    if (keys.has(`${call} ${band}`)) return 'worked';
    const dxccId = findCountry(call)?.dxccId;
    if (dxccId && !keys.has(`dxcc ${dxccId}`)) return 'newCountry';
    if (dxccId && band && !keys.has(`dxcc ${dxccId} ${band}`)) return 'newBand';
    return grid && !keys.has(getGridKey(grid)) ? 'newGrid' : undefined;
  }

  /** Resolves when the index reflects the log. */
  loadIndex(): Promise<void> {
    return (this.loading ??= this.readKeys());
  }

  /** Reads in order of id until no row is left, so it includes the QSOs logged meanwhile. */
  private async readKeys(): Promise<void> {
    const keys = new Set<string>();
    try {
      let afterId: number | null = 0;
      while (afterId !== null) afterId = await this.readBatch(keys, afterId);
    } catch {
      // Statuses are only hints. The Logbook screen reports a log that cannot be read.
      return;
    }
    this.publishKeys(keys);
  }

  private async readBatch(keys: Set<string>, afterId: number): Promise<number | null> {
    const [{ json, lastId }] = await this.database.readRows<{
      json: string;
      lastId: number | null;
    }>(
      `SELECT json_group_array(json_array(call, band, dxccId, grid)) AS json, max(id) AS lastId
       FROM (SELECT id, call, band, dxccId, grid FROM qsos WHERE id > ? ORDER BY id LIMIT ?)`,
      [afterId, LOAD_BATCH_SIZE],
    );
    for (const entry of JSON.parse(json)) addKeys(keys, entry);
    return lastId;
  }

  private publishKeys(keys: Set<string>): void {
    this.keys = keys;
    this.store.setState(({ revision }) => ({ revision: revision + 1 }));
  }
}
