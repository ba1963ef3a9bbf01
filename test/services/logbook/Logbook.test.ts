import { MemoryDatabase } from '../../../dev/simulation/MemoryDatabase';
import { createStation } from '../../../dev/simulation/station';
import { createServices } from '../../../src/services/createServices';
import { LogDatabase } from '../../../src/services/logbook/LogDatabase';
import { createStationWithLog, DRAFT, listField } from './logbookSupport';

describe('logging a QSO', () => {
  it('fills in the time, band, country and station', async () => {
    const { logbook, profile } = await createStation();

    await logbook.logQso({ call: 'sm5xhh', freqHz: 7_047_500, mode: 'FT4' });

    expect(await logbook.listQsos()).toEqual([
      {
        id: 1,
        call: 'SM5XHH',
        startAt: Date.UTC(2027, 0, 8, 14, 32),
        endAt: Date.UTC(2027, 0, 8, 14, 32),
        freqHz: 7_047_500,
        band: '40m',
        mode: 'MFSK',
        submode: 'FT4',
        country: 'Sweden',
        dxccId: 284,
        stationCallsign: profile.callsign,
        stationLocator: profile.locator,
        confirmUploadStatus: 'notSent',
        dbLogUploadStatus: 'notSent',
        udpForwarded: false,
        extraFields: {},
      },
    ]);
  });

  it.each([
    ['the same call, band and mode after 2 minutes', {}, 120_000, 1],
    ['the same contact after more than 2 minutes', {}, 121_000, 2],
    ['another band', { freqHz: 7_074_000 }, 0, 2],
    ['another mode', { mode: 'FT4' }, 0, 2],
  ])('applies the duplicate rule to %s', async (_, override, delayMs, expectedCount) => {
    const { clock, logbook } = await createStation();
    await logbook.logQso(DRAFT);
    await clock.advanceTimeMs(delayMs);

    await logbook.logQso({ ...DRAFT, ...override }, { shouldSkipDuplicate: true });

    expect(await logbook.countQsos()).toBe(expectedCount);
  });

  it('rejects with writeFailed when the storage is full', async () => {
    const { logbook, platform } = await createStation();
    platform.database.isFull = true;

    await expect(logbook.logQso(DRAFT)).rejects.toMatchObject({ code: 'writeFailed' });
  });

  it('keeps the log across a restart', async () => {
    const { platform } = await createStationWithLog([{}]);

    expect(await listField(createServices(platform), 'call')).toEqual(['K1ABC']);
  });
});

describe('the list', () => {
  let station;
  beforeAll(async () => {
    station = await createStationWithLog([
      {
        call: 'W7XQQ',
        freqHz: 432_100_000,
        mode: 'USB',
        rstSent: '59',
        state: 'OR',
        startAt: 1_000,
      },
      {
        call: 'DL2AB',
        freqHz: 3_550_000,
        mode: 'CW',
        rstSent: '599',
        name: 'Jörg',
        comment: "100% o'clock",
      },
      { call: 'K1ABC', rstSent: '-09', state: 'MA', grid: 'FN42', confirmUploadStatus: 'accepted' },
      { call: 'JA1XEE', mode: 'FT4', rstSent: '-14', dbLogUploadStatus: 'rejected' },
    ]);
  });

  it.each([
    ['date', false, 'W7XQQ DL2AB K1ABC JA1XEE'],
    ['call', false, 'DL2AB JA1XEE K1ABC W7XQQ'],
    ['band', true, 'DL2AB JA1XEE K1ABC W7XQQ'],
    ['mode', true, 'W7XQQ K1ABC JA1XEE DL2AB'],
    ['rst', false, 'JA1XEE K1ABC W7XQQ DL2AB'],
    ['state', false, 'K1ABC W7XQQ JA1XEE DL2AB'],
    ['confirmUploadStatus', true, 'K1ABC JA1XEE DL2AB W7XQQ'],
  ])('sorts by %s with isDescending %s', async (key, isDescending, expectedCalls) => {
    expect(await listField(station, 'call', { sort: { key, isDescending } })).toEqual(
      expectedCalls.split(' '),
    );
  });

  it.each([
    [{ searchText: '1ab' }, ['K1ABC']],
    [{ searchText: 'JÖRG' }, ['DL2AB']],
    [{ searchText: 'Ö' }, ['DL2AB']],
    [{ searchText: 'ö*' }, []],
    [{ searchText: 'united fn42' }, ['K1ABC']],
    [{ searchText: "% o'c" }, ['DL2AB']],
    [{ searchText: '*' }, []],
    [{ fromMs: 1_000, untilMs: 2_000 }, ['W7XQQ']],
    [{ bands: ['80m', '70cm'] }, ['DL2AB', 'W7XQQ']],
    [{ modeNames: ['FT4', 'SSB'] }, ['JA1XEE', 'W7XQQ']],
    [{ bands: ['20m'], confirmUploadStatus: 'notSent' }, ['JA1XEE']],
    [{ dbLogUploadStatus: 'rejected' }, ['JA1XEE']],
  ])('filters by %j', async (filter, expectedCalls) => {
    expect(await listField(station, 'call', { filter })).toEqual(expectedCalls);
  });

  it('returns one page', async () => {
    expect(await listField(station, 'call', { offset: 1, limit: 2 })).toEqual(['K1ABC', 'DL2AB']);
  });

  it('lists its bands by rising frequency', async () => {
    expect(await station.logbook.listValues('band')).toEqual(['80m', '20m', '70cm']);
  });
});

describe('a mass change', () => {
  it('changes the matches except the deselected ones', async () => {
    const station = await createStationWithLog([{}, {}, { mode: 'CW' }]);

    await station.logbook.changeQsos(
      { modeNames: ['FT8'], selection: { lastId: 3, toggledIds: [1] } },
      { state: 'MA' },
    );

    expect(await listField(station, 'state')).toEqual([undefined, 'MA', undefined]);
  });

  it('clears a field that is set to undefined', async () => {
    const station = await createStationWithLog([{ comment: 'Field day' }]);

    await station.logbook.changeQsos({}, { comment: undefined });

    expect(await listField(station, 'comment')).toEqual([undefined]);
  });

  it('alters no row when it fails part of the way through', async () => {
    const station = await createStationWithLog([{ state: 'MA' }, { state: 'MA' }, { state: 'MA' }]);
    // Unlike ABORT, FAIL keeps the rows that the statement has already changed.
    await station.platform.database.runScript(`
      CREATE TRIGGER injectFailure BEFORE UPDATE ON qsos WHEN old.id = 2
      BEGIN SELECT raise(FAIL, 'injected failure'); END`);

    await expect(station.logbook.changeQsos({}, { state: 'OR' })).rejects.toThrow(
      'injected failure',
    );

    expect(await listField(station, 'state')).toEqual(['MA', 'MA', 'MA']);
  });
});

it('deletes only the selected QSOs', async () => {
  const station = await createStationWithLog([{}, {}, {}]);

  await station.logbook.deleteQsos({ ids: [1, 3] });

  expect(await listField(station, 'id')).toEqual([2]);
});

it('keeps a QSO that was logged after all were selected for deletion', async () => {
  const station = await createStationWithLog([{}, {}]);
  const selection = { lastId: await station.logbook.getLastId(), toggledIds: [] };
  await station.logbook.logQso({ ...DRAFT, call: 'W1AW' });

  await station.logbook.deleteQsos({ selection });

  expect(await listField(station, 'call')).toEqual(['W1AW']);
});

describe('migrations', () => {
  const FIRST_MIGRATION = 'CREATE TABLE items (value); INSERT INTO items VALUES (1)';

  it('runs only those that the database lacks', async () => {
    const connection = new MemoryDatabase();
    await new LogDatabase(connection, [FIRST_MIGRATION]).readRows('SELECT 1');

    const database = new LogDatabase(connection, [
      FIRST_MIGRATION,
      'UPDATE items SET value = value + 1',
    ]);

    expect(await database.readRows('SELECT value FROM items')).toEqual([{ value: 2 }]);
  });

  it('leaves the data as it was when one fails', async () => {
    const connection = new MemoryDatabase();
    const database = new LogDatabase(connection, [FIRST_MIGRATION, 'DELETE FROM items; INVALID']);

    await expect(database.readRows('SELECT 1')).rejects.toMatchObject({ code: 'readFailed' });

    expect(await connection.readRows('SELECT value FROM items')).toEqual([{ value: 1 }]);
  });
});
