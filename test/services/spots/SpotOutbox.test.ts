import { outgoingSpotFormSchema } from '../../../src/services/spots/cluster/SpotOutbox';
import { recordEvents } from '../../support/events';
import { createLoggedInStation } from './clusterStation';

const SPOT = { call: 'K1ABC', freqHz: 14_238_000, comment: 'loud' };

function getSpotCommands({ node }) {
  return node.receivedLines.filter((line) => !['DL1XYZ', 'sh/dx 50', 'bye'].includes(line));
}

async function sendSpotWhileOffline(offlineMs) {
  const station = await createLoggedInStation();
  const outcomes = recordEvents(station.spotOutbox.onOutcome, ({ type }) => type);
  station.platform.internet.status.setState({ isOnline: false });
  station.spotOutbox.sendSpot(SPOT);
  await station.clock.advanceTimeMs(offlineMs);
  return { ...station, outcomes };
}

async function restoreNetwork({ clock, platform }) {
  platform.internet.status.setState({ isOnline: true });
  await clock.advanceTimeMs(100);
}

it.each(['hi\r\nbye', 'hi\nbye', 'hi\0bye', 'hi;bye', 'hi\xff\xf4bye', 'hi\u010abye', 'hi\\bye'])(
  'sends the comment %j as part of one command',
  async (comment) => {
    const station = await createLoggedInStation();

    station.spotOutbox.sendSpot({ ...SPOT, comment });
    await station.clock.advanceTimeMs(100);

    expect(station.node.receivedLines.slice(2)).toEqual(['DX 14238.0 K1ABC hi bye']);
  },
);

it('sends a queued spot once the network is back', async () => {
  const station = await sendSpotWhileOffline(60_000);

  await restoreNetwork(station);

  expect(getSpotCommands(station)).toEqual(['DX 14238.0 K1ABC loud']);
  expect(station.outcomes).toEqual(['queued', 'sent']);
});

it('drops a queued spot after five minutes, with a notice', async () => {
  const station = await sendSpotWhileOffline(300_000);

  await restoreNetwork(station);

  expect(getSpotCommands(station)).toEqual([]);
  expect(station.outcomes).toEqual(['queued', 'expired']);
});

it('drops a queued spot that went stale while the timers were suspended', async () => {
  const station = await sendSpotWhileOffline(1_000);
  station.clock.startEpochMs += 3_600_000;

  await restoreNetwork(station);

  expect(station.outcomes).toEqual(['queued', 'expired']);
});

it('drops a queued spot when the operator disconnects', async () => {
  const station = await sendSpotWhileOffline(1_000);

  station.cluster.disconnect();

  expect(station.outcomes).toEqual(['queued', 'disconnected']);
});

it('reports a spot that the node rejects', async () => {
  const { clock, node, spotOutbox } = await createLoggedInStation();
  const outcomes = recordEvents(spotOutbox.onOutcome);
  node.isRegistrationRequired = true;

  spotOutbox.sendSpot(SPOT);
  await clock.advanceTimeMs(100);

  expect(outcomes.at(-1)).toEqual({
    type: 'rejected',
    call: 'K1ABC',
    reply: 'Sorry, you need to be registered (SP N0NOD to register)',
  });
});

it.each([
  ['14025,5', 14_025_500],
  ['10489750', 10_489_750_000],
  ['14.025', undefined],
  ['144.300', undefined],
  ['', undefined],
])('reads the typed frequency "%s" as %s Hz', (kilohertz, expectedHz) => {
  const { data } = outgoingSpotFormSchema.safeParse({ call: 'k1abc', kilohertz, comment: '' });

  expect(data?.freqHz).toBe(expectedHz);
});
