import { CodedError } from '../common/CodedError';
import type { Database, SqlValue, WriteResult } from '../platform/Database';
import { MIGRATIONS } from './migrations';

/** Holds the list's index for 100,000 QSOs. */
const CACHE_SIZE_KIB = 24_000;

export class LogbookError extends CodedError<'readFailed' | 'writeFailed'> {}

/**
 * The migrated database. Operations run one at a time in call order, so no statement joins
 * another caller's transaction and no read sees uncommitted rows. They reject with LogbookError.
 */
export class LogDatabase {
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isMigrated = false;

  constructor(
    private readonly connection: Database,
    private readonly migrations = MIGRATIONS,
  ) {}

  readRows<TRow>(sql: string, parameters?: SqlValue[]): Promise<TRow[]> {
    return this.enqueueOperation('readFailed', () => this.connection.readRows(sql, parameters));
  }

  writeRows(sql: string, parameters?: SqlValue[]): Promise<WriteResult> {
    return this.runTransaction((transaction) => transaction.writeRows(sql, parameters));
  }

  /** Every other operation waits for write, which must use only its argument. */
  runTransaction<TResult>(write: (transaction: Database) => Promise<TResult>): Promise<TResult> {
    return this.enqueueOperation('writeFailed', () => this.commitOrRollBack(write));
  }

  private enqueueOperation<TResult>(
    failureCode: LogbookError['code'],
    operation: () => Promise<TResult>,
  ): Promise<TResult> {
    const result = this.lastOperation.then(async () => {
      try {
        if (!this.isMigrated) await this.applyMigrations();
        return await operation();
      } catch (cause) {
        throw new LogbookError(failureCode, `Logbook operation failed: ${cause}`, { cause });
      }
    });
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private async applyMigrations(): Promise<void> {
    await this.connection.runScript(
      `PRAGMA foreign_keys = ON; PRAGMA cache_size = -${CACHE_SIZE_KIB}`,
    );
    const [{ version }] = await this.connection.readRows<{ version: number }>(
      'SELECT user_version AS version FROM pragma_user_version',
    );
    for (let index = version; index < this.migrations.length; index++) {
      const script = `${this.migrations[index]}; PRAGMA user_version = ${index + 1}`;
      await this.commitOrRollBack((transaction) => transaction.runScript(script));
    }
    this.isMigrated = true;
  }

  private async commitOrRollBack<TResult>(
    write: (transaction: Database) => Promise<TResult>,
  ): Promise<TResult> {
    await this.connection.runScript('BEGIN');
    try {
      const result = await write(this.connection);
      await this.connection.runScript('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has already rolled back, and refuses this statement.
      await this.connection.runScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}
