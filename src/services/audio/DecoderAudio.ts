import { Emitter } from '../common/Emitter';
import { Resampler } from '../dsp/Resampler';
import type { Clock } from '../platform/Clock';
import type { RadioConnection } from '../radio/RadioConnection';
import type { AudioFrame } from '../transport/RadioTransport';

export const DECODER_SAMPLE_RATE_HZ = 12_000;
const MAX_TIMING_ERROR_MS = 1_000;

export interface AudioBlock {
  /** Valid only during the call. */
  samples: Float32Array;
  /** When the radio received the first sample. It jumps only after an outage or a clock change. */
  startEpochMs: number;
}

/** The main receiver at DECODER_SAMPLE_RATE_HZ, with gaps filled and before the volume control. */
export class DecoderAudio {
  private readonly blockEmitter = new Emitter<AudioBlock>();
  readonly onBlock = this.blockEmitter.subscribe;

  private resampler?: Resampler;
  private nextEpochMs = -Infinity;

  constructor(
    private readonly clock: Clock,
    connection: RadioConnection,
  ) {
    connection.onAudio((frame) => this.blockEmitter.hasListeners && this.addFrame(frame));
  }

  private addFrame({ sampleRateHz, channels: [samples] }: AudioFrame): void {
    if (this.resampler?.inputRateHz !== sampleRateHz) {
      this.resampler = new Resampler(sampleRateHz, DECODER_SAMPLE_RATE_HZ);
    }
    const durationMs = (1000 * samples.length) / sampleRateHz;
    const estimateMs = this.clock.getEpochMs() - durationMs;
    const isContinuous = Math.abs(estimateMs - this.nextEpochMs) < MAX_TIMING_ERROR_MS;
    const startEpochMs = isContinuous ? this.nextEpochMs : estimateMs;
    this.nextEpochMs = startEpochMs + durationMs;
    this.blockEmitter.emit({ samples: this.resampler.process(samples), startEpochMs });
  }
}
