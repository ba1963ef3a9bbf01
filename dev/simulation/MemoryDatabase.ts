import type { Database as Connection, SqlJsStatic } from 'sql.js';
import type { Database, SqlValue, WriteResult } from '../../src/services/platform/Database';

let sqliteModule: Promise<SqlJsStatic> | undefined;

/** The first call compiles WebAssembly, which takes real time that a virtual clock does not await. */
export function loadSqlite(): Promise<SqlJsStatic> {
  return (sqliteModule ??= import('sql.js').then(({ default: initSqlJs }) => initSqlJs()));
}

/** SQLite in memory, through sql.js. Unlike the phone's, it runs on the JS thread. */
export class MemoryDatabase implements Database {
  isFull = false;
  private connection?: Promise<Connection>;

  async runScript(sql: string): Promise<void> {
    (await this.getConnection()).run(sql);
  }

  async writeRows(sql: string, parameters: SqlValue[] = []): Promise<WriteResult> {
    if (this.isFull) throw new Error('database or disk is full');
    (await this.getConnection()).run(sql, parameters);
    const [result] = await this.readRows<WriteResult>(
      'SELECT changes() AS changeCount, last_insert_rowid() AS lastInsertId',
    );
    return result;
  }

  async readRows<TRow>(sql: string, parameters: SqlValue[] = []): Promise<TRow[]> {
    const statement = (await this.getConnection()).prepare(sql, parameters);
    try {
      const rows: TRow[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as TRow);
      return rows;
    } finally {
      statement.free();
    }
  }

  private getConnection(): Promise<Connection> {
    return (this.connection ??= loadSqlite().then((sqlite) => new sqlite.Database()));
  }
}
