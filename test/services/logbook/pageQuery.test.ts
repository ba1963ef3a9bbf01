import { createSampleQso } from '../../../dev/logbook/createSampleQso';
import { createStation } from '../../../dev/simulation/station';
import { formatAdifRecord } from '../../../src/services/logbook/adif/formatAdif';
import { createCondition, createOrdering, SORT_KEYS } from '../../../src/services/logbook/qsoQuery';
import { importContent, listField } from './logbookSupport';

const QSO_COUNT = 2_000;
const SORTS = SORT_KEYS.flatMap((key) =>
  [false, true].map((isDescending) => ({ key, isDescending })),
);

let station;

/** Seven QSOs share each start time, and only the oldest have a state. */
beforeAll(async () => {
  station = await createStation();
  const records = Array.from({ length: QSO_COUNT }, (_, index) => {
    const qso = createSampleQso(index, Math.floor(index / 7) * 3_600_000);
    return formatAdifRecord({ ...qso, state: index < 100 ? qso.state : undefined });
  });
  await importContent(station, records.join('\n'));
});

describe.each([
  [{}, 0],
  [{}, 300],
  [{ searchText: 'a' }, 50],
  [{ bands: ['6m'] }, 0],
])('the page of filter %j at offset %i', (filter, offset) => {
  it.each(SORTS)('equals that of a full sort by %j', async (sort) => {
    const { sql, parameters } = createCondition(filter);
    const expectedRows = await station.platform.database.readRows(
      `SELECT id FROM qsos WHERE ${sql} ORDER BY ${createOrdering(sort)} LIMIT 50 OFFSET ${offset}`,
      parameters,
    );

    const ids = await listField(station, 'id', { filter, sort, offset });

    expect(ids).toEqual(expectedRows.map(({ id }) => id));
  });
});
