import {
  createConnectedStation,
  createTransmittingStation,
  RADIO_HOST,
} from '../../../dev/simulation/station';
import { formatHex } from '../../support/events';

/** Holds what the radio sends, from its reply to the next PTT poll on. Resolves to the datagrams. */
async function stallAtPttPoll({ clock, fakeRadio, platform }) {
  const heldDatagrams = [];
  const unsubscribe = fakeRadio.onCommand((body) => {
    if (formatHex(body) !== '1C 00') return;
    unsubscribe();
    platform.network.shouldDrop = (datagram) =>
      datagram.source.host === RADIO_HOST && heldDatagrams.push(datagram) > 0;
  });
  await clock.waitUntil(() => heldDatagrams.length > 0);
  return heldDatagrams;
}

it('does not confirm a release by the late reply to a poll that preceded PTT', async () => {
  const station = await createTransmittingStation();
  const { clock, fakeRadio, platform, transmit, voice } = station;
  transmit.stop('stopped');
  await clock.advanceTimeMs(1_000);
  const heldDatagrams = await stallAtPttPoll(station);
  voice.startTalking();
  await clock.advanceTimeMs(1_200);
  platform.network.shouldDrop = ({ destination }) => destination.host === RADIO_HOST;
  transmit.stop('stopped');

  heldDatagrams.forEach((datagram) => platform.network.sendDatagram(datagram));
  await clock.advanceTimeMs(100);

  expect([fakeRadio.isTransmitting, transmit.store.getState().phase]).not.toEqual([true, 'idle']);
});

it('still tunes the radio while every reply is late', async () => {
  const { clock, fakeRadio, platform, tuning } = await createConnectedStation();
  platform.network.profile = { delayMs: 600, jitterMs: 5, lossRatio: 0 };
  await clock.advanceTimeMs(3_000);

  await clock.waitForPromise(tuning.setFrequency(14_200_000));

  expect(fakeRadio.rig.mainVfo.frequencyHz).toBe(14_200_000);
});

it('keeps a quick split whose VFO B frequency is acknowledged late', async () => {
  const { clock, fakeRadio, platform, secondaryVfos } = await createConnectedStation();
  const { network } = platform;
  fakeRadio.onCommand((body) => {
    if (!formatHex(body).startsWith('25 01 ')) return;
    network.shouldDrop = ({ source }) => source.host === RADIO_HOST;
    clock.setTimeout(() => (network.shouldDrop = undefined), 1_100);
  });

  await clock.waitForPromise(secondaryVfos.startSplit(5_000));

  expect(fakeRadio.rig.transmitFrequencyHz).toBe(14_230_000);
});
