import { createToneSignal } from '../../../../dev/radio/band/BandSignal';
import { NETWORK_PROFILES } from '../../../../dev/simulation/MemoryNetwork';
import { connectStation, createStation } from '../../../../dev/simulation/station';
import { measureTone } from '../../../support/audio';
import { recordEvents } from '../../../support/events';
import { cutLink } from '../../../support/link';

/** No whole number of its cycles fits a frame, so a misplaced frame lowers the measured amplitude. */
const TONE_HZ = 815;

async function createToneStation(audioQuality, faults) {
  const band = { signals: [createToneSignal(14_225_000, TONE_HZ)], hasNoise: false };
  const station = await createStation({ band });
  Object.assign(station.fakeRadio.network.faults, faults);
  return connectStation({ ...station, profile: { ...station.profile, audioQuality } });
}

describe.each([
  ['10 ms packets', 'standard', { audioPayloadSize: 320 }],
  ['packets longer than a frame', 'standard', { audioPayloadSize: 1364 }],
  ['full packets with no remainder', 'wide', { audioPayloadSize: 1364 }],
  ['idles between packets', 'standard', { streamsWithIdles: ['control', 'civ', 'audio'] }],
])('audio in %s', (_, audioQuality, faults) => {
  it('arrives intact on Wi-Fi with 2% loss', async () => {
    const { clock, connection, platform } = await createToneStation(audioQuality, faults);
    const frames = recordEvents(connection.onAudio);

    platform.network.profile = NETWORK_PROFILES.wifi;
    await clock.advanceTimeMs(2_000);

    const samples = frames.flatMap(({ channels }) => [...channels[0]]);
    expect(measureTone(samples, frames[0].sampleRateHz, TONE_HZ)).toBeCloseTo(0.6, 1);
  });

  it('keeps 50 frame indexes a second across an outage', async () => {
    const station = await createToneStation(audioQuality, faults);
    await station.clock.advanceTimeMs(500);
    const frames = recordEvents(station.connection.onAudio);
    await station.clock.advanceTimeMs(100);

    await cutLink(station, 2_900);
    await station.clock.advanceTimeMs(1_000);

    expect(frames.at(-1).index - frames[0].index).toBeCloseTo(200, -1);
  });
});

it('drops packets that end within a sample', async () => {
  const { clock, connection } = await createToneStation('standard', { audioPayloadSize: 321 });
  const frames = recordEvents(connection.onAudio);

  await clock.advanceTimeMs(200);

  expect(frames).toEqual([]);
});
