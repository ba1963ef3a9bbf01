import type { SimulatedPlatform } from '../simulation/createSimulatedPlatform';

/** Covers the pauses of the page's thread, which runs the fake radio as well as the app. */
const OUTPUT_LATENCY_SECONDS = 0.08;
const MAX_CLOCK_DIFFERENCE_SECONDS = 0.06;

/** Plays what the simulated speaker plays through Web Audio. */
export function playInBrowser({ audioDevice, clock }: SimulatedPlatform): void {
  let context: AudioContext | undefined;
  let clockOffsetSeconds = Infinity;
  audioDevice.onPlayback(({ left, right, sampleRateHz, startMs }) => {
    if (context?.sampleRate !== sampleRateHz) {
      void context?.close();
      context = new AudioContext({ sampleRate: sampleRateHz });
    }
    if (context.state !== 'running' || left.length === 0) return;
    const currentOffsetSeconds = context.currentTime - clock.getMonotonicMs() / 1000;
    if (Math.abs(currentOffsetSeconds - clockOffsetSeconds) > MAX_CLOCK_DIFFERENCE_SECONDS) {
      clockOffsetSeconds = currentOffsetSeconds;
    }

    const buffer = context.createBuffer(2, left.length, sampleRateHz);
    buffer.getChannelData(0).set(left);
    buffer.getChannelData(1).set(right);
    const source = new AudioBufferSourceNode(context, { buffer });
    const startSeconds = startMs / 1000 + clockOffsetSeconds + OUTPUT_LATENCY_SECONDS;
    source.connect(context.destination);
    source.start(Math.max(0, Math.round(startSeconds * sampleRateHz) / sampleRateHz));
  });
}
