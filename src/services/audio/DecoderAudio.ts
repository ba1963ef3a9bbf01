import { Emitter } from '../common/Emitter';
import { Resampler } from '../dsp/Resampler';
import type { Clock } from '../platform/Clock';
import type { RadioConnection } from '../radio/RadioConnection';
import { AUDIO_FRAME_MS, type AudioFrame } from '../transport/RadioTransport';
import { TransitEstimator } from './TransitEstimator';

export const DECODER_SAMPLE_RATE_HZ = 12_000;
/** A missing frame is awaited until the stream is this far past it. */
const MAX_WAIT_FRAME_COUNT = 400 / AUDIO_FRAME_MS;
/** A longer gap is an outage: it is not filled, and the time jumps over it. */
const MAX_FILL_FRAME_COUNT = 2_000 / AUDIO_FRAME_MS;
const TIMING_TOLERANCE_MS = 10;
const MAX_TIMING_ERROR_MS = 250;
/** The first frames may have waited behind a render, so until then the time jumps more readily. */
const SETTLING_FRAME_COUNT = 2_000 / AUDIO_FRAME_MS;
const MAX_SETTLING_ERROR_MS = 30;
/** 500 ppm, which outpaces the drift of the radio's clock and is an eighth of a sample. */
const SLEW_PER_FRAME_MS = 0.01;

export interface AudioBlock {
  /** Valid only during the call. */
  samples: Float32Array;
  /**
   * When the radio received the first sample. It jumps only in the first 2 s, after an outage or
   * after a clock change.
   */
  startEpochMs: number;
}

/** The state that belongs to one run of frame indexes. */
interface Stream {
  resampler: Resampler;
  transit: TransitEstimator;
  heldFrames: Map<number, Float32Array>;
  firstIndex: number;
  nextIndex: number;
  minRoundTripMs: number;
  /** The time of the frame with index 0. */
  originEpochMs: number;
}

/**
 * The main receiver at DECODER_SAMPLE_RATE_HZ, in order and with silence for lost frames. Unlike the
 * speaker it adds or drops no sample and applies no volume.
 */
export class DecoderAudio {
  private readonly blockEmitter = new Emitter<AudioBlock>();
  readonly onBlock = this.blockEmitter.subscribe;

  private stream?: Stream;

  constructor(
    private readonly clock: Clock,
    private readonly connection: RadioConnection,
  ) {
    connection.onAudio((frame) => {
      if (this.blockEmitter.hasListeners) this.addFrame(frame);
      else this.stream = undefined;
    });
    connection.onAudioEnd(() => (this.stream = undefined));
  }

  private addFrame({ index, sampleRateHz, channels: [samples] }: AudioFrame): void {
    const stream = (this.stream ??= createStream(index, sampleRateHz));
    stream.transit.addArrival(this.clock.getMonotonicMs(), index * AUDIO_FRAME_MS);
    if (index < stream.nextIndex) return;
    if (index - stream.nextIndex > MAX_FILL_FRAME_COUNT) {
      stream.heldFrames.clear();
      stream.nextIndex = index;
    }
    stream.heldFrames.set(index, samples);

    for (;;) {
      const nextSamples = stream.heldFrames.get(stream.nextIndex);
      if (!nextSamples && index - stream.nextIndex < MAX_WAIT_FRAME_COUNT) return;
      this.correctOrigin(stream);
      this.blockEmitter.emit({
        samples: stream.resampler.process(nextSamples ?? new Float32Array(samples.length)),
        startEpochMs: stream.originEpochMs + stream.nextIndex * AUDIO_FRAME_MS,
      });
      stream.heldFrames.delete(stream.nextIndex++);
    }
  }

  private correctOrigin(stream: Stream): void {
    const { clock } = this;
    const { roundTripMs } = this.connection.store.getState();
    stream.minRoundTripMs = Math.min(stream.minRoundTripMs, roundTripMs ?? Infinity);
    const pathDelayMs = Number.isFinite(stream.minRoundTripMs) ? stream.minRoundTripMs / 2 : 0;
    // The radio sends a frame when it has received the frame's last sample.
    const originMs = stream.transit.baseTransitMs - pathDelayMs - AUDIO_FRAME_MS;
    const errorMs = originMs + clock.getEpochMs() - clock.getMonotonicMs() - stream.originEpochMs;
    const isSettling = stream.nextIndex - stream.firstIndex < SETTLING_FRAME_COUNT;
    if (Math.abs(errorMs) > (isSettling ? MAX_SETTLING_ERROR_MS : MAX_TIMING_ERROR_MS)) {
      stream.originEpochMs += errorMs;
    } else if (Math.abs(errorMs) > TIMING_TOLERANCE_MS) {
      stream.originEpochMs += Math.sign(errorMs) * SLEW_PER_FRAME_MS;
    }
  }
}

function createStream(firstIndex: number, sampleRateHz: number): Stream {
  return {
    resampler: new Resampler(sampleRateHz, DECODER_SAMPLE_RATE_HZ),
    transit: new TransitEstimator(),
    heldFrames: new Map(),
    firstIndex,
    nextIndex: firstIndex,
    minRoundTripMs: Infinity,
    originEpochMs: 0,
  };
}
