import { AUDIO_FRAME_MS } from '../transport/RadioTransport';

const { max, round } = Math;

const MIN_PERIOD_MS = 5;
/** With MATCH_MS, this fits in one frame. */
const MAX_PERIOD_MS = 15;
const MATCH_MS = 4;
const MATCH_SAMPLE_RATE_HZ = 8_000;
const CROSSFADE_MS = 5;
const FADE_OUT_MS = 60;

/**
 * Fills gaps in one channel by repeating its last pitch period while fading it out. Every join is
 * continuous, so neither a gap nor a skipped frame clicks.
 */
export class LossConcealer {
  private readonly samplesPerMs: number;
  private lastFrame: Float32Array;
  /** Set from a discontinuity until the next received frame. */
  private period?: Float32Array;
  private generatedCount = 0;

  constructor(private readonly sampleRateHz: number) {
    this.samplesPerMs = sampleRateHz / 1000;
    this.lastFrame = new Float32Array(AUDIO_FRAME_MS * this.samplesPerMs);
    // The first frame fades in from silence.
    this.period = this.lastFrame;
  }

  /** Returns frame, or after a discontinuity a copy that fades over from what was playing. */
  acceptFrame(frame: Float32Array): Float32Array {
    this.lastFrame = this.period ? this.crossfadeInto(frame) : frame;
    this.period = undefined;
    return this.lastFrame;
  }

  /** Returns a substitute for a missing frame. */
  concealFrame(): Float32Array {
    return this.generateSamples(this.lastFrame.length);
  }

  /** Declares that the next frame does not follow the last one. Returns the period to repeat. */
  markDiscontinuity(): Float32Array {
    if (!this.period) this.generatedCount = 0;
    this.period ??= this.extractPeriod();
    return this.period;
  }

  private crossfadeInto(frame: Float32Array): Float32Array {
    const continuation = this.generateSamples(CROSSFADE_MS * this.samplesPerMs);
    const output = frame.slice();
    for (let index = 0; index < continuation.length; index++) {
      const weight = index / continuation.length;
      output[index] = weight * frame[index] + (1 - weight) * continuation[index];
    }
    return output;
  }

  private generateSamples(sampleCount: number): Float32Array {
    const period = this.markDiscontinuity();
    const fadeLength = FADE_OUT_MS * this.samplesPerMs;
    const output = new Float32Array(sampleCount);
    let position = this.generatedCount;
    for (let index = 0; index < sampleCount && position < fadeLength; index++, position++) {
      output[index] = (1 - position / fadeLength) * period[position % period.length];
    }
    this.generatedCount += sampleCount;
    return output;
  }

  private extractPeriod(): Float32Array {
    const { lastFrame } = this;
    const length = this.findPeriodLength();
    const period = lastFrame.slice(-length);
    // A ramp removes the step that would occur where the period follows itself.
    const step = period[length - 1] - lastFrame[lastFrame.length - 1 - length];
    for (let index = 0; index < length; index++) period[index] += step * (1 - (index + 1) / length);
    return period;
  }

  /** Returns the lag at which the end of the last frame differs least from its own past. */
  private findPeriodLength(): number {
    const { lastFrame, samplesPerMs } = this;
    const stride = max(1, round(this.sampleRateHz / MATCH_SAMPLE_RATE_HZ));
    const matchStartIndex = lastFrame.length - MATCH_MS * samplesPerMs;
    let bestLag = MAX_PERIOD_MS * samplesPerMs;
    let minError = Infinity;
    for (let lag = bestLag; lag >= MIN_PERIOD_MS * samplesPerMs; lag--) {
      let error = 0;
      for (let index = matchStartIndex; index < lastFrame.length; index += stride) {
        const difference = lastFrame[index] - lastFrame[index - lag];
        error += difference * difference;
      }
      if (error >= minError) continue;
      minError = error;
      bestLag = lag;
    }
    return bestLag;
  }
}
