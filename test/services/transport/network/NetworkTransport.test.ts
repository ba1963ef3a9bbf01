import { createToneSignal } from '../../../../dev/radio/band/BandSignal';
import { PHONE_HOST } from '../../../../dev/simulation/createSimulatedPlatform';
import { SeededRandom } from '../../../../dev/simulation/SeededRandom';
import {
  connectStation,
  createConnectedStation,
  createStation,
} from '../../../../dev/simulation/station';
import { measureTone, recordSpeaker } from '../../../support/audio';

it('plays the tone that the radio receives', async () => {
  const station = await createConnectedStation({
    band: { signals: [createToneSignal(14_225_000, 800)], hasNoise: false },
  });
  station.audioPreferences.update({ volumePercent: 100 });

  const { left, sampleRateHz } = await recordSpeaker(station, 200);

  expect(measureTone(left, sampleRateHz, 800)).toBeCloseTo(0.6, 1);
});

it('delivers a command whose first datagram is lost', async () => {
  const { platform, tuning, clock, fakeRadio } = await createConnectedStation();
  platform.network.shouldDrop = () => true;
  void tuning.setFrequency(14_200_000);
  await clock.advanceTimeMs(20);

  platform.network.shouldDrop = undefined;
  await clock.advanceTimeMs(400);

  expect(fakeRadio.rig.selectedVfo.frequencyHz).toBe(14_200_000);
});

it('stays connected through truncated and random datagrams', async () => {
  const { platform, connection, clock } = await createConnectedStation();
  const random = new SeededRandom(7);
  const datagrams = [];
  platform.network.shouldDrop = (datagram) => void datagrams.push(datagram);
  await clock.advanceTimeMs(2_000);
  platform.network.shouldDrop = undefined;

  for (const datagram of datagrams.filter(({ destination }) => destination.host === PHONE_HOST)) {
    const length = Math.floor(random.getFraction() * datagram.bytes.length);
    platform.network.sendDatagram({ ...datagram, bytes: datagram.bytes.slice(0, length) });
    platform.network.sendDatagram({ ...datagram, bytes: random.getBytes(length) });
  }
  await clock.advanceTimeMs(6_000);

  expect(connection.store.getState().link).toBe('connected');
});

it('leaves no session on the radio after a disconnect', async () => {
  const { connection, clock, fakeRadio } = await createConnectedStation();

  void connection.disconnect();
  await clock.advanceTimeMs(1_000);

  expect(fakeRadio.network.hasSession).toBe(false);
});

it.each([0, 4, 10, 16, 22, 28, 34, 40])(
  'closes every socket when cancelled %i ms into connecting',
  async (delayMs) => {
    const { connection, profile, clock, platform } = await createStation();
    void connection.connect(profile);
    await clock.advanceTimeMs(delayMs);

    void connection.disconnect();
    await clock.advanceTimeMs(2_000);

    expect(platform.network.countOpenSockets(PHONE_HOST)).toBe(0);
  },
);

it('closes every socket after a refused login', async () => {
  const station = await createStation();
  station.fakeRadio.network.shouldRefuseLogin = true;

  await connectStation(station);

  expect(station.platform.network.countOpenSockets(PHONE_HOST)).toBe(0);
});
