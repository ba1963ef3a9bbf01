import { createToneSignal } from '../../../dev/radio/band/BandSignal';
import { NETWORK_PROFILES } from '../../../dev/simulation/MemoryNetwork';
import {
  connectStation,
  createConnectedStation,
  createStation,
} from '../../../dev/simulation/station';
import { traceAudioFrames } from '../../../dev/simulation/traceAudioFrames';
import { measureTone, recordSpeaker } from '../../support/audio';

const TONE_BAND = { signals: [createToneSignal(14_225_000, 800)], hasNoise: false };

it('plays every frame in order on Wi-Fi with 2% loss', async () => {
  const station = await createConnectedStation();
  const labels = [];
  traceAudioFrames(station, ({ label }) => labels.push(label));

  station.platform.network.profile = NETWORK_PROFILES.wifi;
  await station.clock.waitUntil(() => labels.length >= 500);

  expect(labels).toEqual(labels.map((_, index) => labels[0] + index));
});

it.each([
  ['IC-705', 'dataSaver', 8_000],
  ['IC-705', 'wide', 48_000],
  ['IC-7610', 'dataSaver', 8_000],
  ['IC-7610', 'wide', 48_000],
])('plays the tone of an %s at quality %s', async (model, quality, sampleRateHz) => {
  const station = await createConnectedStation({ model, band: TONE_BAND });
  station.audioPreferences.update({ volumePercent: 100 });

  await station.clock.waitForPromise(station.setAudioQuality(quality));
  await station.clock.advanceTimeMs(500);

  const { left } = await recordSpeaker(station, 100);
  expect(measureTone(left, sampleRateHz, 800)).toBeCloseTo(0.6, 1);
});

describe('when the output fails to open', () => {
  async function createStationWithoutOutput() {
    const station = await createStation({ band: TONE_BAND });
    station.platform.audioDevice.isOutputBroken = true;
    return connectStation(station);
  }

  it('reports the failure', async () => {
    const { speaker } = await createStationWithoutOutput();

    expect(speaker.store.getState().hasFailed).toBe(true);
  });

  it('plays as soon as the output is available', async () => {
    const station = await createStationWithoutOutput();

    station.platform.audioDevice.isOutputBroken = false;
    await station.clock.advanceTimeMs(2_500);

    const { left, sampleRateHz } = await recordSpeaker(station, 100);
    expect(measureTone(left, sampleRateHz, 800)).toBeGreaterThan(0.2);
  });
});
