import { createAdifRecord, createStationWithLog, DRAFT, importContent } from './logbookSupport';

async function createIndexedStation() {
  const station = await createStationWithLog([{ grid: 'FN42ab' }]);
  await station.workedIndex.loadIndex();
  return station;
}

it.each([
  [{ call: 'K1ABC', band: '20m' }, 'worked'],
  [{ call: 'JA1XEE', band: '20m', grid: 'PM95' }, 'newCountry'],
  [{ call: 'K1ABC', band: '40m' }, 'newBand'],
  [{ call: 'W7XQQ', band: '20m', grid: 'CN85' }, 'newGrid'],
  [{ call: 'W1XYZ', band: '20m', grid: 'FN42' }, undefined],
])('gives %j the status %s', async (query, expectedStatus) => {
  const { workedIndex } = await createIndexedStation();

  expect(workedIndex.getStatus(query)).toBe(expectedStatus);
});

it('includes a QSO as soon as it is logged', async () => {
  const { logbook, workedIndex } = await createIndexedStation();

  await logbook.logQso({ ...DRAFT, call: 'JA1XEE' });

  expect(workedIndex.getStatus({ call: 'JA1XEE', band: '20m' })).toBe('worked');
});

it('includes imported QSOs', async () => {
  const station = await createIndexedStation();

  await importContent(station, createAdifRecord({ CALL: 'JA1XEE' }));

  expect(station.workedIndex.getStatus({ call: 'JA2XFF', band: '40m' })).toBe('newBand');
});

it('forgets a deleted QSO', async () => {
  const { logbook, workedIndex } = await createIndexedStation();

  await logbook.deleteQsos({});
  await workedIndex.loadIndex();

  expect(workedIndex.getStatus({ call: 'K1ABC', band: '20m' })).toBe('newCountry');
});
