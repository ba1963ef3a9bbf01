import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { CodedError } from '../common/CodedError';
import type { ReadableStore } from '../common/stores';
import type { KeyValueStore } from '../platform/storage';

export class StorageError extends CodedError<'writeFailed'> {}

interface StoreFormat {
  key: string;
  /** migrations[n] converts the data of format version n + 1 to version n + 2. */
  migrations?: readonly ((data: unknown) => unknown)[];
}

export interface PersistentStore<TState> extends ReadableStore<TState> {
  /** Writes before it publishes. On failure it throws StorageError and the state is unchanged. */
  save(state: TState): void;
}

export interface PreferenceStore<TState> extends PersistentStore<TState> {
  /** Applies changes even when they cannot be written; the failure is reported as a problem. */
  update(changes: Partial<TState>): void;
}

export interface StorageProblem {
  type: 'corrupt' | 'writeFailed';
  key: string;
}

interface ParseResult<TState> {
  state: TState;
  isIntact: boolean;
}

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

/**
 * Opens versioned, validated stores. Corrupt data loses only its invalid records or fields, and
 * its original text is kept under the key "<key>.corrupt".
 */
export class Storage {
  readonly store = createStore<{ problem?: StorageProblem }>(() => ({}));

  constructor(private readonly keyValueStore: KeyValueStore) {}

  openList<TRecord>(
    format: StoreFormat & { recordSchema: z.ZodType<TRecord> },
  ): PersistentStore<readonly TRecord[]> {
    const store = createStore<readonly TRecord[]>(() =>
      this.load(format, [], (data) => {
        const items = z.array(z.unknown()).parse(data);
        const state = items.flatMap((item) => format.recordSchema.safeParse(item).data ?? []);
        return { state, isIntact: state.length === items.length };
      }),
    );
    const save = (state: readonly TRecord[]): void => {
      this.write(format, state);
      store.setState(state, true);
    };
    return { ...store, save };
  }

  /** A missing or invalid field takes its value from defaults, so a new field needs no migration. */
  openPreferences<TState extends object>(
    format: StoreFormat & { schema: z.ZodType<TState>; defaults: NoInfer<TState> },
  ): PreferenceStore<TState> {
    const { schema, defaults } = format;
    const store = createStore<TState>(() =>
      this.load(format, defaults, (data) => {
        const fields = z.record(z.string(), z.unknown()).parse(data);
        const issues = schema.safeParse({ ...defaults, ...fields }).error?.issues ?? [];
        for (const issue of issues) delete fields[String(issue.path[0])];
        return { state: schema.parse({ ...defaults, ...fields }), isIntact: issues.length === 0 };
      }),
    );
    const save = (state: TState): void => {
      this.write(format, state);
      store.setState(state, true);
    };
    const update = (changes: Partial<TState>): void => {
      store.setState(changes);
      this.reportWriteFailure(format.key, () => this.write(format, store.getState()));
    };
    return { ...store, save, update };
  }

  /** Runs a write that no screen awaits, and reports its failure as a problem. */
  reportWriteFailure(key: string, write: () => void): void {
    try {
      write();
    } catch {
      this.store.setState({ problem: { type: 'writeFailed', key } });
    }
  }

  dismissProblem(): void {
    this.store.setState({ problem: undefined });
  }

  private load<TState>(
    { key, migrations = [] }: StoreFormat,
    emptyState: TState,
    parseData: (data: unknown) => ParseResult<TState>,
  ): TState {
    const text = this.keyValueStore.getString(key);
    if (text === undefined) return emptyState;
    let result: ParseResult<TState>;
    try {
      const { version, data } = envelopeSchema.parse(JSON.parse(text));
      const pendingMigrations = migrations.slice(version - 1);
      result = parseData(pendingMigrations.reduce((current, migrate) => migrate(current), data));
    } catch {
      result = { state: emptyState, isIntact: false };
    }
    if (!result.isIntact && this.keyValueStore.getString(`${key}.corrupt`) !== text) {
      this.store.setState({ problem: { type: 'corrupt', key } });
      this.reportWriteFailure(key, () => this.keyValueStore.setString(`${key}.corrupt`, text));
    }
    return result.state;
  }

  private write({ key, migrations = [] }: StoreFormat, data: unknown): void {
    try {
      this.keyValueStore.setString(key, JSON.stringify({ version: migrations.length + 1, data }));
    } catch (cause) {
      throw new StorageError('writeFailed', `Could not write key ${key}`, { cause });
    }
  }
}
