import { createStation } from '../../../../dev/simulation/station';
import { createServices } from '../../../../src/services/createServices';

async function completeQso({ clock, ftxLogger }, call = 'K1ABC') {
  ftxLogger.addQso({ call, mode: 'FT4', freqHz: 14_081_650 });
  await clock.advanceTimeMs(0);
}

it.each([
  [110_000, 1],
  [130_000, 2],
])(
  'logs a station that is worked again after %i ms as %i QSO(s)',
  async (delayMs, expectedCount) => {
    const station = await createStation();
    await completeQso(station);
    await station.clock.advanceTimeMs(delayMs);

    await completeQso(station);

    expect(await station.logbook.listQsos()).toHaveLength(expectedCount);
  },
);

it('logs nothing by itself while auto-log is off', async () => {
  const station = await createStation();
  station.digitalPreferences.update({ autoLog: false });

  await completeQso(station);

  expect(await station.logbook.listQsos()).toEqual([]);
});

it.each([
  ['auto-log is off', ({ digitalPreferences }) => digitalPreferences.update({ autoLog: false })],
  ['the database is full', ({ platform }) => (platform.database.isFull = true)],
])('keeps a QSO across a restart when %s', async (_, preventLogging) => {
  const station = await createStation();
  preventLogging(station);
  await completeQso(station);

  const { ftxLogger } = createServices(station.platform);

  expect(ftxLogger.store.getState()).toEqual([
    { draft: { call: 'K1ABC', mode: 'FT4', freqHz: 14_081_650 }, status: 'waiting' },
  ]);
});

it('does not offer a logged QSO again after a restart', async () => {
  const station = await createStation();
  await completeQso(station);

  const { ftxLogger } = createServices(station.platform);

  expect(ftxLogger.store.getState()).toEqual([]);
});

it('can still log a QSO that failed, after the next one', async () => {
  const station = await createStation();
  const { ftxLogger, logbook, platform } = station;
  platform.database.isFull = true;
  await completeQso(station);
  platform.database.isFull = false;
  await completeQso(station, 'W9XYZ');

  await ftxLogger.logQso(
    ftxLogger.store.getState().find(({ status }) => status === 'failed').draft,
  );

  expect((await logbook.listQsos()).map(({ call }) => call).sort()).toEqual(['K1ABC', 'W9XYZ']);
});
