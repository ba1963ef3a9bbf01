import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Database } from '../platform/Database';

/** Uses only the asynchronous calls, which run SQL outside the JS thread. */
export function createDeviceDatabase(): Database {
  let connection: SQLiteDatabase | undefined;
  const getConnection = async (): Promise<SQLiteDatabase> =>
    (connection ??= await openDatabaseAsync('logbook.db'));

  return {
    runScript: async (sql) => (await getConnection()).execAsync(sql),
    readRows: async (sql, parameters = []) => (await getConnection()).getAllAsync(sql, parameters),
    async writeRows(sql, parameters = []) {
      const { changes, lastInsertRowId } = await (await getConnection()).runAsync(sql, parameters);
      return { changeCount: changes, lastInsertId: lastInsertRowId };
    },
  };
}
