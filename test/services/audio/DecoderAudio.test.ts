import { createToneSignal } from '../../../dev/radio/band/BandSignal';
import { NETWORK_PROFILES } from '../../../dev/simulation/MemoryNetwork';
import { connectStation, createStation } from '../../../dev/simulation/station';
import { findAudioPayload } from '../../../dev/simulation/traceAudioFrames';
import { measureTone } from '../../support/audio';
import { recordEvents } from '../../support/events';
import { cutLink } from '../../support/link';

/** Not a whole number of cycles per frame, so that a missing or extra frame shifts its phase. */
const TONE_HZ = 825;

async function createDecodingStation({ profile = NETWORK_PROFILES.lan, clockDriftPpm = 0 } = {}) {
  const band = { signals: [createToneSignal(14_225_000, TONE_HZ)], hasNoise: false };
  const station = await createStation({ band });
  station.platform.network.profile = profile;
  station.fakeRadio.clockDriftPpm = clockDriftPpm;
  await connectStation(station);
  const blocks = recordEvents(station.decoderAudio.onBlock, ({ samples, startEpochMs }) => ({
    samples: samples.slice(),
    startEpochMs,
    ageMs: station.clock.getEpochMs() - startEpochMs,
  }));
  return { ...station, blocks };
}

function measureBlocks(blocks) {
  const samples = blocks.flatMap((block) => [...block.samples]);
  return measureTone(samples, 12_000, TONE_HZ);
}

it('keeps the phase of a tone through loss, reordering and clock drift', async () => {
  const { blocks, clock } = await createDecodingStation({
    profile: NETWORK_PROFILES.lte,
    clockDriftPpm: 200,
  });

  await clock.advanceTimeMs(10_000);

  expect(measureBlocks(blocks)).toBeCloseTo(0.6, 1);
});

it('ignores the volume', async () => {
  const { audioPreferences, blocks, clock } = await createDecodingStation();

  audioPreferences.update({ isMuted: true });
  await clock.advanceTimeMs(500);

  expect(measureBlocks(blocks)).toBeCloseTo(0.6, 1);
});

it('fills frames that never arrive with silence of the same length', async () => {
  const { blocks, clock, platform } = await createDecodingStation();

  platform.network.shouldDrop = (datagram) =>
    findAudioPayload(datagram) && [50, 51, 52].includes(datagram.bytes[6]);
  await clock.advanceTimeMs(2_000);

  const silentBlocks = blocks.filter(({ samples }) => !samples.subarray(20).some(Boolean));
  expect(silentBlocks.map(({ samples }) => samples.length)).toEqual([240, 240, 240]);
});

it('dates a block by when the radio received it', async () => {
  const profile = { delayMs: 100, jitterMs: 0, lossRatio: 0 };
  const { blocks, clock } = await createDecodingStation({ profile });

  await clock.advanceTimeMs(1_000);

  expect(blocks.at(-1).ageMs).toBeCloseTo(120, 0);
});

it('corrects its time when the first frames were late', async () => {
  const { blocks, clock } = await createDecodingStation();

  clock.blockThread(200);
  await clock.advanceTimeMs(1_000);

  expect(blocks.at(-1).ageMs).toBeCloseTo(22, -1.8);
});

it('follows the drift of the radio’s clock', async () => {
  const { blocks, clock } = await createDecodingStation({ clockDriftPpm: -400 });

  await clock.advanceTimeMs(50_000);

  expect(blocks.at(-1).ageMs).toBeLessThan(36);
});

it('jumps over an outage by a whole number of frames', async () => {
  const station = await createDecodingStation();
  const { blocks, clock } = station;
  await clock.advanceTimeMs(100);
  await cutLink(station, 4_000);
  const blockCount = blocks.length;

  await clock.advanceTimeMs(100);

  expect(blocks[blockCount].startEpochMs - blocks[blockCount - 1].startEpochMs).toBe(4_020);
});
