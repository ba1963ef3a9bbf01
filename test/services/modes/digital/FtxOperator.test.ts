import { createCallingStation, createCqStation } from '../../../../dev/radio/band/ftxStations';
import { NETWORK_PROFILES } from '../../../../dev/simulation/MemoryNetwork';
import { recordEvents } from '../../../support/events';
import {
  createFtxStation,
  createReceivedMessage,
  getSentMessages,
  waitForMessage,
} from '../../../support/ftx';

const K1ABC = ['K1ABC', 'FN42', 1_240, -2];
const W9XYZ = ['W9XYZ', 'EN37', 700, -8];

const FT4_CYCLE_MS = 15_000;

const getSequence = ({ ftxOperator }) => ftxOperator.store.getState().sequence;

async function finishSequence(station) {
  await station.clock.waitUntil(() => getSequence(station).status === 'finished', 120_000);
}

async function createSendingStation() {
  const station = await createFtxStation();
  station.ftxOperator.callCq();
  await station.clock.waitUntil(() => station.fakeRadio.isTransmitting, 20_000);
  return station;
}

async function waitUntilIdle({ clock, transmit }) {
  await clock.waitUntil(() => transmit.findRefusal() === undefined, 20_000);
}

/** Sets the phone's clock forward instead of simulating the wait. */
async function skipIntoNextEvenSlot({ clock }) {
  clock.startEpochMs += FT4_CYCLE_MS - (clock.getEpochMs() % FT4_CYCLE_MS);
  await clock.advanceTimeMs(1_500);
}

function replyToText({ ftxOperator }, text) {
  ftxOperator.replyTo(createReceivedMessage(text, { slotIndex: 1 }));
}

async function createStationSendingRr73() {
  const station = await createFtxStation();
  replyToText(station, 'DL1XYZ K1ABC FN42');
  station.transmit.stop('stopped');
  replyToText(station, 'DL1XYZ K1ABC R-12');
  await station.clock.waitUntil(() => station.fakeRadio.isTransmitting, 20_000);
  return station;
}

it('completes an FT8 QSO from a tap on a CQ, and logs it once with grid and reports', async () => {
  const station = await createFtxStation({
    modeName: 'FT8',
    stations: [createCqStation(K1ABC, 0)],
  });

  station.ftxOperator.replyTo(await waitForMessage(station, 'CQ K1ABC FN42'));
  await finishSequence(station);

  const rstSent = getSentMessages(station)[1].slice(-3);
  expect(await station.logbook.listQsos()).toMatchObject([
    { call: 'K1ABC', mode: 'FT8', grid: 'FN42', freqHz: 14_075_650, rstSent, rstRcvd: '-05' },
  ]);
});

it('works one caller after a CQ over LTE, and only lists the other', async () => {
  const stations = [K1ABC, W9XYZ].map(createCallingStation);
  const station = await createFtxStation({ stations, networkProfile: NETWORK_PROFILES.lte });

  station.ftxOperator.callCq();
  await finishSequence(station);

  const loggedCalls = (await station.logbook.listQsos()).map(({ call }) => call);
  const waitingCalls = station.ftxOperator.store.getState().callers.map(({ sender }) => sender);
  expect([loggedCalls, waitingCalls].sort()).toEqual([['K1ABC'], ['W9XYZ']]);
});

it('logs a QSO whose RR73 is cut short by a tap on the next caller', async () => {
  const station = await createStationSendingRr73();

  replyToText(station, 'DL1XYZ W9XYZ EN37');

  expect(await station.logbook.listQsos()).toMatchObject([{ call: 'K1ABC', rstRcvd: '-12' }]);
});

it('answers a late repeat of the report with RR73, as part of the same QSO', async () => {
  const station = await createStationSendingRr73();
  station.transmit.stop('stopped');
  await waitUntilIdle(station);
  const addQso = jest.spyOn(station.ftxLogger, 'addQso');

  replyToText(station, 'DL1XYZ K1ABC R-12');
  await skipIntoNextEvenSlot(station);

  expect(getSentMessages(station)).toEqual(['K1ABC DL1XYZ RR73', 'K1ABC DL1XYZ RR73']);
  expect(addQso).not.toHaveBeenCalled();
});

it('repeats an unanswered CQ in its next slot', async () => {
  const station = await createSendingStation();
  await waitUntilIdle(station);

  await skipIntoNextEvenSlot(station);

  expect(station.fakeRadio.isTransmitting).toBe(true);
});

const INTERRUPTIONS = {
  Stop: ({ transmit }) => transmit.stop('stopped'),
  'a turn of the dial': ({ fakeRadio }) => fakeRadio.rig.turnDial(14_080_100),
  'a change of mode': ({ digitalTuning }) => digitalTuning.selectMode('FT8'),
  'a moment in the background': ({ platform }) => {
    platform.lifecycle.setState('background');
    platform.lifecycle.setState('active');
  },
  'a link loss': async ({ platform, clock, connection }) => {
    platform.network.shouldDrop = () => true;
    await clock.waitUntil(() => connection.store.getState().link === 'lost');
    platform.network.shouldDrop = undefined;
  },
};

it.each([
  ['Stop', 'during'],
  ['a turn of the dial', 'during'],
  ...Object.keys(INTERRUPTIONS).map((name) => [name, 'after']),
])('never transmits again following %s %s a transmission', async (name, timing) => {
  const station = await createSendingStation();
  if (timing === 'after') await waitUntilIdle(station);
  const pttStates = recordEvents(station.fakeRadio.rig.pttEmitter.subscribe);

  await INTERRUPTIONS[name](station);
  await station.clock.advanceTimeMs(200);
  await waitUntilIdle(station);
  await skipIntoNextEvenSlot(station);

  expect(pttStates).toEqual(timing === 'during' ? [false] : []);
});

it('changes to a station that is tapped at the start of a transmission, within the slot', async () => {
  const station = await createFtxStation({
    modeName: 'FT8',
    stations: [createCqStation(K1ABC, 1)],
  });
  station.ftxOperator.callCq();
  await station.clock.advanceTimeMs(300);

  station.ftxOperator.replyTo(createReceivedMessage('CQ K1ABC FN42', { slotIndex: 1 }));
  await waitForMessage(station, 'DL1XYZ K1ABC -05');

  expect(getSentMessages(station)).toEqual(['K1ABC DL1XYZ JO62']);
});

it('selects data mode before it transmits', async () => {
  const { clock, fakeRadio, ftxOperator, tuning } = await createFtxStation();
  await clock.waitForPromise(tuning.setMode({ isData: false }));

  ftxOperator.callCq();
  await clock.waitUntil(() => fakeRadio.isTransmitting, 20_000);

  expect(fakeRadio.rig.transmitVfo.mode.isData).toBe(true);
});

it('refuses to start while split is on', async () => {
  const { clock, ftxOperator, parameters } = await createFtxStation();
  await clock.waitForPromise(parameters.write('isSplit', true));

  expect(ftxOperator.callCq()).toBe('splitIsOn');
});

it('refuses a TX offset that puts the signal past the edge of the transmit range', async () => {
  const { clock, digitalTuning, ftxOperator, transmit } = await createFtxStation();
  const notices = recordEvents(transmit.onNotice);
  digitalTuning.tuneToDial(14_349_500);
  await clock.advanceTimeMs(200);

  ftxOperator.callCq();
  await clock.waitUntil(() => notices.length > 0, 30_000);

  expect(notices).toEqual([{ type: 'refused', reason: 'outOfRange', owner: 'ftx' }]);
});
