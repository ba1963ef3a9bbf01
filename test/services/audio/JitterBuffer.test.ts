import { SimulatedAudioDevice } from '../../../dev/simulation/SimulatedAudioDevice';
import { VirtualClock } from '../../../dev/simulation/VirtualClock';
import { JitterBuffer } from '../../../src/services/audio/JitterBuffer';
import { OutputQueue } from '../../../src/services/audio/OutputQueue';

const SAMPLE_RATE_HZ = 16_000;
const FRAME_LENGTH = 320;
const RADIANS_PER_SAMPLE = (2 * Math.PI * 230) / SAMPLE_RATE_HZ;

function createToneFrame(index) {
  const { sin } = Math;
  const samples = new Float32Array(FRAME_LENGTH).map((_, sampleIndex) =>
    sin(RADIANS_PER_SAMPLE * (index * FRAME_LENGTH + sampleIndex)),
  );
  return { index, sampleRateHz: SAMPLE_RATE_HZ, channels: [samples] };
}

/** Plays a tone for durationMs. getDelayMs gives the network delay of a frame sent at a time. */
async function playTone({ durationMs, getDelayMs = () => 0, radioDriftPpm = 0, device, pause }) {
  const clock = new VirtualClock();
  const audioDevice = Object.assign(new SimulatedAudioDevice(clock), device);
  const queue = new OutputQueue(
    clock,
    await audioDevice.openOutput(SAMPLE_RATE_HZ),
    SAMPLE_RATE_HZ,
  );
  const result = {
    concealedFrameCount: 0,
    dropoutCount: 0,
    maxStep: 0,
    queuedMs: 0,
    underrunMs: 0,
  };
  let previous = { sample: 0, endMs: undefined };
  audioDevice.onPlayback(({ left, startMs }) => {
    const { abs, max } = Math;
    left.forEach((sample, index) => {
      result.maxStep = max(
        result.maxStep,
        abs(sample - (index ? left[index - 1] : previous.sample)),
      );
    });
    result.underrunMs += Math.round(startMs - (previous.endMs ?? startMs));
    result.queuedMs = startMs - clock.getMonotonicMs();
    previous = { sample: left.at(-1), endMs: startMs + (1000 * left.length) / SAMPLE_RATE_HZ };
  });

  const sink = {
    play: ([left]) => queue.enqueue({ left, right: left }),
    getQueuedMs: () => queue.getQueuedMs(),
  };
  let jitterBuffer;
  let nextIndex = 0;
  const sendFrame = () => {
    const frame = createToneFrame(nextIndex++);
    const receiveFrame = () =>
      (jitterBuffer ??= new JitterBuffer(clock, sink, result, frame)).addFrame(frame);
    clock.setTimeout(receiveFrame, getDelayMs(frame.index * 20));
    clock.setTimeout(
      sendFrame,
      (nextIndex * 20) / (1 + radioDriftPpm / 1e6) - clock.getMonotonicMs(),
    );
  };
  sendFrame();
  if (pause) clock.setInterval(() => clock.blockThread(pause.durationMs), pause.intervalMs);
  await clock.advanceTimeMs(durationMs);
  return result;
}

function createStall(startMs, durationMs) {
  return (timeMs) => (timeMs >= startMs ? Math.max(0, startMs + durationMs - timeMs) : 0);
}

function createLoss(startMs, durationMs) {
  return (timeMs) => (timeMs >= startMs && timeMs < startMs + durationMs ? Infinity : 0);
}

it('plays swapped frames without concealment', async () => {
  const result = await playTone({ durationMs: 2_000, getDelayMs: (timeMs) => timeMs % 40 && 30 });

  expect(result.concealedFrameCount).toBe(0);
});

it('counts a run of lost frames as one dropout', async () => {
  const result = await playTone({ durationMs: 2_000, getDelayMs: createLoss(1_000, 60) });

  expect(result).toMatchObject({ concealedFrameCount: 3, dropoutCount: 1 });
});

it.each([
  ['one lost frame', createLoss(1_000, 20)],
  ['ten lost frames', createLoss(1_000, 200)],
  ['a stall and the frames skipped after it', createStall(1_000, 500)],
])('does not click at %s', async (_, getDelayMs) => {
  const { maxStep } = await playTone({ durationMs: 2_000, getDelayMs });

  expect(maxStep).toBeLessThan(1.3 * RADIANS_PER_SAMPLE);
});

it('sheds the delay of a stall within a second', async () => {
  const { queuedMs } = await playTone({ durationMs: 3_000, getDelayMs: createStall(1_000, 1_000) });

  expect(queuedMs).toBeLessThan(110);
});

it('grows to cover a stall that recurs', async () => {
  const getDelayMs = (timeMs) => createStall(3_000, 200)(timeMs % 5_000);

  const { dropoutCount } = await playTone({ durationMs: 40_000, getDelayMs });

  expect(dropoutCount).toBeLessThanOrEqual(3);
});

it('conceals no more than the added delay when the route gets longer', async () => {
  const getDelayMs = (timeMs) => (timeMs < 1_000 ? 0 : 400);

  const { concealedFrameCount } = await playTone({ durationMs: 8_000, getDelayMs });

  expect(concealedFrameCount).toBeLessThanOrEqual(20);
});

it.each([
  [200, -200],
  [-200, 200],
])('absorbs a radio at %i ppm and a speaker at %i ppm', async (radioDriftPpm, outputDriftPpm) => {
  const result = await playTone({ durationMs: 180_000, radioDriftPpm, device: { outputDriftPpm } });

  expect(result).toMatchObject({
    concealedFrameCount: 0,
    underrunMs: 0,
    queuedMs: expect.closeTo(27, -1.1),
  });
});

it('conceals in time although the JS thread pauses for 15 ms', async () => {
  const { underrunMs } = await playTone({
    durationMs: 10_000,
    getDelayMs: (timeMs) => createLoss(100, 20)(timeMs % 200),
    pause: { durationMs: 15, intervalMs: 37 },
  });

  expect(underrunMs).toBe(0);
});

it.each([
  ['the JS thread stalls for 500 ms', { pause: { durationMs: 500, intervalMs: 2_000 } }],
  ['the speaker starts 400 ms late', { device: { outputStartDelayMs: 400 } }],
])('returns to a short delay after %s', async (_, options) => {
  const { queuedMs } = await playTone({ durationMs: 3_500, ...options });

  expect(queuedMs).toBeLessThan(110);
});
