import type { Database, SqlValue } from '../platform/Database';
import type { Qso, QsoRecord } from './Qso';

// Records cross to SQLite and back as JSON: on a phone, each bound or returned value is converted
// separately on the JS thread, so one string costs far less than 21 columns.

const SCALAR_COLUMNS = [
  'call',
  'startAt',
  'endAt',
  'freqHz',
  'band',
  'mode',
  'submode',
  'rstSent',
  'rstRcvd',
  'name',
  'grid',
  'state',
  'country',
  'dxccId',
  'comment',
  'stationCallsign',
  'stationLocator',
  'confirmUploadStatus',
  'dbLogUploadStatus',
] as const;

export const QSO_COLUMNS: readonly (keyof QsoRecord)[] = [
  ...SCALAR_COLUMNS,
  'udpForwarded',
  'extraFields',
];

/**
 * Selects QSO_COLUMNS from its one parameter, a JSON array of records. OFFSET stops SQLite from
 * flattening the subquery, which would convert each record once for every column.
 */
export const SELECT_FROM_JSON = `
  SELECT ${QSO_COLUMNS.map((column) => `value ->> '${column}'`).join()}
  FROM (SELECT jsonb(value) AS value FROM json_each(?) LIMIT -1 OFFSET 0)`;

/** json_patch drops the null members, which leaves optional properties undefined. */
const QSO_JSON = `json_patch('{}', json_object(
  'id', id,
  ${SCALAR_COLUMNS.map((column) => `'${column}', ${column}`).join()},
  'udpForwarded', json(iif(udpForwarded, 'true', 'false')),
  'extraFields', json(extraFields)
))`;

/** clauses is the SQL that follows "FROM qsos". */
export async function readQsos(
  database: Pick<Database, 'readRows'>,
  clauses: string,
  parameters: SqlValue[],
): Promise<Qso[]> {
  const rows = await database.readRows<{ json: string }>(
    `SELECT ${QSO_JSON} AS json FROM qsos ${clauses}`,
    parameters,
  );
  return rows.map(({ json }) => JSON.parse(json));
}
