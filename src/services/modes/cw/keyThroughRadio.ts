import { encodeAscii } from '../../common/bytes';
import type { CoreServices } from '../../createCoreServices';
import type { CancelTimer } from '../../platform/Clock';
import type { Waveform } from '../text/modem';

const SEND_CW_COMMAND = 0x17;
/**
 * A word and its space, or 20 symbols of a longer word. The radio takes 30 characters and does not
 * report how full its buffer is, so each chunk is sent just before the previous one ends.
 */
const CHUNK_PATTERN = /(?:<[A-Z]+>|\S){1,20} ?/g;
const CHUNK_LEAD_SECONDS = 0.3;
const PACING_INTERVAL_MS = 20;
/** The radio does not report the end either. PTT is held for its latency and its speed tolerance. */
const TAIL_SECONDS = 0.1;
const SPEED_TOLERANCE = 0.02;

interface KeyerRequest {
  text: string;
  /** The timing of text. */
  waveform: Waveform;
  /** Returns the radio's present speed, relative to that of waveform. */
  getPlaybackRate(): number;
  onKeyed(): void;
  onProgress(timeSeconds: number): void;
}

function splitChunks({ text, waveform }: KeyerRequest): { body: number[]; startSeconds: number }[] {
  return Array.from(text.matchAll(CHUNK_PATTERN), ({ 0: chunk, index }) => ({
    body: [SEND_CW_COMMAND, ...encodeAscii(chunk.replace(/<([A-Z]+)>/g, '^$1'))],
    startSeconds: index === 0 ? 0 : waveform.characterEndSeconds[index - 1],
  }));
}

/**
 * Holds PTT, so that break-in may be off, and feeds text to the radio's keyer. Resolves, when the
 * release starts, to whether all of it was sent.
 */
export function keyThroughRadio(
  { civ, platform: { clock }, transmit }: Pick<CoreServices, 'civ' | 'platform' | 'transmit'>,
  request: KeyerRequest,
): Promise<boolean> {
  /** Those that the radio has not yet accepted. */
  const chunks = splitChunks(request);
  const endSeconds = request.waveform.durationSeconds * (1 + SPEED_TOLERANCE) + TAIL_SECONDS;
  let timeSeconds = 0;
  let isChunkInFlight = false;
  let previousTickMs = 0;
  let cancelPacing: CancelTimer | undefined;

  const sendDueChunk = async (): Promise<void> => {
    const [chunk] = chunks;
    if (!chunk || isChunkInFlight || timeSeconds < chunk.startSeconds - CHUNK_LEAD_SECONDS) return;
    isChunkInFlight = true;
    const { status } = await civ.write(chunk.body, { role: 'key' });
    isChunkInFlight = false;
    chunks.shift();
    if (status !== 'ok' && cancelPacing) transmit.stop('keyingFailed');
  };

  const advanceTime = (): void => {
    const nowMs = clock.getMonotonicMs();
    const elapsedSeconds = (request.getPlaybackRate() * (nowMs - previousTickMs)) / 1000;
    previousTickMs = nowMs;
    // The keyer waits if its next chunk is late.
    timeSeconds = Math.min(timeSeconds + elapsedSeconds, chunks[0]?.startSeconds ?? Infinity);
    request.onProgress(timeSeconds);
    if (timeSeconds >= endSeconds) transmit.finish('cw');
    else void sendDueChunk();
  };

  return new Promise((resolve) => {
    const refusal = transmit.start({
      owner: 'cw',
      onKeyed() {
        previousTickMs = clock.getMonotonicMs();
        cancelPacing = clock.setInterval(advanceTime, PACING_INTERVAL_MS);
        void sendDueChunk();
        request.onKeyed();
      },
      onRelease(reason) {
        cancelPacing?.();
        cancelPacing = undefined;
        resolve(reason === 'completed');
      },
    });
    if (refusal) resolve(false);
  });
}
