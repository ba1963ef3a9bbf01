import { createStation } from '../../../dev/simulation/station';
import { createServices } from '../../../src/services/createServices';
import { recordEvents } from '../../support/events';
import { addSpot, getSpottedCalls, SETTLE_MS } from './clusterStation';

async function addSpotFlood(station, seconds) {
  for (let index = 0; index < seconds * 100; index++) {
    addSpot(station, { call: `W${index}AA` });
    if (index % 10 === 9) await station.clock.advanceTimeMs(100);
  }
}

it('merges the spots of a station on one band and mode into the latest', async () => {
  const station = await createStation();

  addSpot(station, { freqHz: 14_238_000, spotter: 'G4XCC' });
  addSpot(station, { freqHz: 14_240_000, spotter: 'F5XMM' });
  await station.clock.advanceTimeMs(SETTLE_MS);

  expect(station.spots.store.getState()).toMatchObject([{ freqHz: 14_240_000, spotter: 'F5XMM' }]);
});

it('keeps separate spots for other bands and modes', async () => {
  const station = await createStation();

  for (const freqHz of [14_238_000, 14_025_000, 21_300_000]) addSpot(station, { freqHz });
  await station.clock.advanceTimeMs(SETTLE_MS);

  expect(getSpottedCalls(station)).toEqual(['K1ABC', 'K1ABC', 'K1ABC']);
});

it('lists spots newest first, whatever their order of arrival', async () => {
  const station = await createStation();

  for (const ageMinutes of [2, 1, 4, 3]) {
    const at = station.clock.getEpochMs() - ageMinutes * 60_000;
    addSpot(station, { call: `K${ageMinutes}ABC`, at });
  }
  await station.clock.advanceTimeMs(SETTLE_MS);

  expect(getSpottedCalls(station)).toEqual(['K1ABC', 'K2ABC', 'K3ABC', 'K4ABC']);
});

it('does not replace a spot with an older one', async () => {
  const station = await createStation();

  addSpot(station, { comment: 'new' });
  addSpot(station, { comment: 'old', at: station.clock.getEpochMs() - 60_000 });
  await station.clock.advanceTimeMs(SETTLE_MS);

  expect(station.spots.store.getState()).toMatchObject([{ comment: 'new' }]);
});

it.each([
  ['cluster', 30],
  ['psk', 10],
  ['ft8', 5],
])('expires a %s spot after %d minutes', async (source, expectedMinutes) => {
  const station = await createStation();
  addSpot(station, { source });
  await station.clock.advanceTimeMs(SETTLE_MS);

  const lifetimeMs = await station.clock.waitUntil(
    () => getSpottedCalls(station).length === 0,
    3_600_000,
  );

  expect(Math.round(lifetimeMs / 60_000)).toBe(expectedMinutes);
});

it('keeps 1,000 spots of a flood, including an older alert', async () => {
  const station = await createStation();
  station.alerts.addAlert('K1*');
  addSpot(station);

  await addSpotFlood(station, 30);

  expect(getSpottedCalls(station)).toHaveLength(1_000);
  expect(getSpottedCalls(station)).toContain('K1ABC');
});

it('publishes a flood once a second', async () => {
  const station = await createStation();
  const updates = recordEvents(station.spots.store.subscribe);

  await addSpotFlood(station, 9.5);

  expect(updates).toHaveLength(10);
});

it('writes to storage once in three seconds when every spot of a flood is an alert', async () => {
  const station = await createStation();
  station.alerts.addAlert('W*');
  const setString = jest.spyOn(station.platform.keyValueStore, 'setString');

  await addSpotFlood(station, 10);

  expect(setString).toHaveBeenCalledTimes(4);
});

it('restores the spots after the app was ended in the background', async () => {
  const station = await createStation();
  addSpot(station);
  await station.clock.advanceTimeMs(SETTLE_MS);
  station.platform.lifecycle.setState('background');

  const restartedServices = createServices(station.platform);
  await station.clock.advanceTimeMs(SETTLE_MS);

  expect(getSpottedCalls(restartedServices)).toEqual(['K1ABC']);
});
