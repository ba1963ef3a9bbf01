import fc from 'fast-check';
import { createStation, createTransmittingStation } from '../../../dev/simulation/station';
import { CallPatternIndex } from '../../../src/services/spots/CallPatternIndex';
import { recordEvents } from '../../support/events';
import { addSpot, SETTLE_MS } from './clusterStation';

async function createAlertStation() {
  const station = await createStation();
  station.alerts.addAlert('K1*');
  return { ...station, hitBatches: recordEvents(station.alerts.onHits) };
}

it.each([
  ['K1*', 'K1ABC', true],
  ['K1*', 'OK1ABC', false],
  ['K1AB', 'K1ABC', false],
  ['*/MM', 'K1ABC/MM', true],
  ['K1ABC', 'EA8/K1ABC/P', true],
  ['EA8*', 'EA8/K1ABC', true],
])('matches pattern %s against %s: %s', (pattern, call, isExpectedToMatch) => {
  expect(new CallPatternIndex([pattern]).findMatches(call).length > 0).toBe(isExpectedToMatch);
});

it('matches patterns as the equivalent regular expression does', () => {
  const createText = (characters) =>
    fc.string({ unit: fc.constantFrom(...characters), minLength: 1 });
  fc.assert(
    fc.property(createText('AB**'), createText('AB'), (pattern, call) => {
      const isExpectedToMatch = new RegExp(`^${pattern.replaceAll('*', '.*')}$`).test(call);
      expect(new CallPatternIndex([pattern]).findMatches(call).length > 0).toBe(isExpectedToMatch);
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

it.each(['cluster', 'ft8', 'psk'])('notifies of a matching %s spot', async (source) => {
  const station = await createAlertStation();

  addSpot(station, { source });
  await station.clock.advanceTimeMs(10);

  expect(station.platform.notifications.tray.getState()).toMatchObject([
    { title: 'K1ABC spotted', body: '14.238.0 SSB · United States' },
  ]);
});

it.each([
  ['on the same band within 10 minutes', 599_000, { freqHz: 14_025_000, source: 'ft8' }, 1],
  ['on the same band after 10 minutes', 600_000, {}, 2],
  ['on another band', 1_000, { freqHz: 21_300_000 }, 2],
  ['of another call', 1_000, { call: 'K1XYZ' }, 2],
])('counts the hits with a second spot %s', async (_name, delayMs, fields, expectedCount) => {
  const station = await createAlertStation();
  addSpot(station);
  await station.clock.advanceTimeMs(delayMs);

  addSpot(station, fields);
  await station.clock.advanceTimeMs(SETTLE_MS);

  expect(station.hitBatches.flat()).toHaveLength(expectedCount);
});

it('defers a notification until the transmission has ended', async () => {
  const station = await createTransmittingStation();
  const { tray } = station.platform.notifications;
  station.alerts.addAlert('K1*');
  addSpot(station);
  await station.clock.advanceTimeMs(100);
  expect(tray.getState()).toEqual([]);

  station.transmit.stop('stopped');
  await station.clock.advanceTimeMs(100);

  expect(tray.getState()).toMatchObject([{ title: 'K1ABC spotted' }]);
});

it('does not fire again when a node repeats the same spot in its history', async () => {
  const station = await createAlertStation();
  const at = station.clock.getEpochMs();
  addSpot(station, { at });
  await station.clock.advanceTimeMs(900_000);

  addSpot(station, { at });
  await station.clock.advanceTimeMs(SETTLE_MS);

  expect(station.hitBatches.flat()).toHaveLength(1);
});

it('ignores an alert that is switched off', async () => {
  const station = await createAlertStation();
  station.alerts.updateAlert(station.alerts.store.getState()[0].id, { enabled: false });

  addSpot(station);
  await station.clock.advanceTimeMs(SETTLE_MS);

  expect(station.hitBatches).toEqual([]);
});

it('records the last hit on every matching alert', async () => {
  const station = await createAlertStation();
  station.alerts.addAlert('*ABC');

  addSpot(station);
  await station.clock.advanceTimeMs(SETTLE_MS);

  const lastHit = { lastHitAt: '2027-01-08T14:32:00.000Z', lastHitCall: 'K1ABC' };
  expect(station.alerts.store.getState()).toMatchObject([lastHit, lastHit]);
});

it.each([
  [{ callPattern: 'VP8*' }, undefined],
  [{ callPattern: 'K1*' }, 'K1ABC'],
  [{ enabled: false }, 'K1ABC'],
])('after the change %j, the last hit of an alert is %s', async (changes, expectedCall) => {
  const station = await createAlertStation();
  addSpot(station);
  await station.clock.advanceTimeMs(SETTLE_MS);

  station.alerts.updateAlert(station.alerts.store.getState()[0].id, changes);

  expect(station.alerts.store.getState()[0].lastHitCall).toBe(expectedCall);
});

it('highlights a listed spot when an alert for it is added', async () => {
  const station = await createStation();
  addSpot(station);

  station.alerts.addAlert('K1*');
  await station.clock.advanceTimeMs(SETTLE_MS);

  expect(station.spots.store.getState()).toMatchObject([{ alertPattern: 'K1*' }]);
});

it('summarizes a burst of hits in one notification', async () => {
  const station = await createAlertStation();

  for (const suffix of 'ABCDEF') addSpot(station, { call: `K1X${suffix}` });
  await station.clock.advanceTimeMs(SETTLE_MS);

  expect(station.platform.notifications.tray.getState()).toMatchObject([
    { title: 'K1XF and 5 more spotted' },
  ]);
});
