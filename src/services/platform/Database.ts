export type SqlValue = string | number | null;

export interface WriteResult {
  changeCount: number;
  lastInsertId: number;
}

/** One connection to the app's SQLite database. It opens at the first call. */
export interface Database {
  /** Runs any number of statements that have no parameters. */
  runScript(sql: string): Promise<void>;
  writeRows(sql: string, parameters?: SqlValue[]): Promise<WriteResult>;
  readRows<TRow>(sql: string, parameters?: SqlValue[]): Promise<TRow[]>;
}
