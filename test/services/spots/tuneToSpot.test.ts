import { createConnectedStation, createStation } from '../../../dev/simulation/station';
import { tuneToSpot } from '../../../src/services/spots/tuneToSpot';

const FT8_SPOT = { call: 'K1ABC', freqHz: 7_075_450, mode: 'FT8' };

it('tunes to the dial frequency of an FT8 spot in data mode', async () => {
  const station = await createConnectedStation();

  tuneToSpot(station, FT8_SPOT);
  await station.clock.advanceTimeMs(2_000);

  expect(station.parameters.store.getState()).toMatchObject({
    frequencyHz: 7_074_000,
    mode: { name: 'USB', isData: true },
  });
});

it.each([
  ['FT4', 14_091_300, 'FT4'],
  ['PSK63', 14_071_200, 'BPSK63'],
])('selects the decoder for a %s spot', async (mode, freqHz, expectedMode) => {
  const station = await createConnectedStation();

  tuneToSpot(station, { call: 'K1ABC', freqHz, mode });

  expect(station.digitalPreferences.getState().mode).toBe(expectedMode);
});

it('fills in the quick log with what an earlier QSO taught the lookup', async () => {
  const station = await createConnectedStation();
  await station.clock.waitForPromise(
    station.logbook.logQso({ ...FT8_SPOT, name: 'Alex', grid: 'FN42' }),
  );

  tuneToSpot(station, FT8_SPOT);
  station.quickLog.open();

  expect(station.quickLog.store.getState().openEntry).toEqual({
    ...FT8_SPOT,
    name: 'Alex',
    grid: 'FN42',
  });
});

it('reports a spot outside the coverage of the radio', async () => {
  const station = await createConnectedStation({ model: 'IC-9700' });

  expect(tuneToSpot(station, FT8_SPOT)).toBe('outOfCoverage');
});

it('reports that no radio is connected', async () => {
  expect(tuneToSpot(await createStation(), FT8_SPOT)).toBe('noRadio');
});
