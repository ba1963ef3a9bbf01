import type { CancelTimer, Clock } from '../platform/Clock';
import type { TransmitAudioSource } from '../transmit/transmitTypes';
import {
  AUDIO_FRAME_MS,
  type RadioTransport,
  TRANSMIT_FRAME_LENGTH,
} from '../transport/RadioTransport';

/** Silence beyond the radio's buffer, which absorbs jitter between the audio and the release. */
const TAIL_MS = 80;

/**
 * Sends one frame of source per AUDIO_FRAME_MS, counted against the clock so that a late timer loses
 * no samples. After the source ends, it sends silence until the radio has transmitted the last
 * sample, then calls onDrained.
 */
export function startAudioPacing(
  clock: Clock,
  source: TransmitAudioSource,
  sink: Pick<RadioTransport, 'sendAudio' | 'transmitDelayMs'>,
  onDrained: () => void,
): CancelTimer {
  const startedAtMs = clock.getMonotonicMs();
  const frame = new Float32Array(TRANSMIT_FRAME_LENGTH);
  let sentFrameCount = 0;
  let hasSourceEnded = false;
  let remainingTailFrameCount = Math.ceil((sink.transmitDelayMs + TAIL_MS) / AUDIO_FRAME_MS);

  const cancelPacing = clock.setInterval(() => {
    const dueFrameCount = Math.round((clock.getMonotonicMs() - startedAtMs) / AUDIO_FRAME_MS);
    for (; sentFrameCount < dueFrameCount && remainingTailFrameCount > 0; sentFrameCount++) {
      frame.fill(0);
      if (hasSourceEnded) remainingTailFrameCount--;
      else hasSourceEnded = !source.fillFrame(frame);
      sink.sendAudio(frame);
    }
    if (remainingTailFrameCount > 0) return;
    cancelPacing();
    onDrained();
  }, AUDIO_FRAME_MS);
  return cancelPacing;
}
