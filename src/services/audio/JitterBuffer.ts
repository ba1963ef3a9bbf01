import type { CancelTimer, Clock } from '../platform/Clock';
import { AUDIO_FRAME_MS, type AudioFrame } from '../transport/RadioTransport';
import { LossConcealer } from './LossConcealer';
import { TransitEstimator } from './TransitEstimator';

const { abs, floor, max, min, round, sign } = Math;

/** A missing frame is concealed this long before the output runs empty, which covers a JS pause. */
const CONCEALMENT_LEAD_MS = 20;
const HEADROOM_MS = 7;
/** Beyond this, an occasional gap disturbs a contact less than the delay would. */
const MAX_JITTER_MS = 255;
const DELAY_TOLERANCE_MS = 3;
/** Changes the pitch by 5 cents, and the delay by 3 ms a second. */
const STRETCH_RATIO = 1 / 320;
/** Stretching would take too long to shed more delay than this, so frames are skipped. */
const MAX_EXCESS_DELAY_MS = 50;

export interface PlaybackSink {
  /** Takes about one frame per channel, valid only during the call. */
  play(channels: Float32Array[]): void;
  getQueuedMs(): number;
}

export interface PlaybackStatistics {
  /** From the arrival of an undelayed frame until it is played. */
  delayMs: number;
  concealedFrameCount: number;
  /** Runs of concealed frames. */
  dropoutCount: number;
}

/**
 * Reorders frames and plays them with the shortest delay that the network allows. A frame that is in
 * order goes to the sink at once, where it keeps playing through a stall of the JS thread.
 */
export class JitterBuffer {
  private readonly transit = new TransitEstimator();
  private readonly frames = new Map<number, Float32Array[]>();
  private readonly concealers: LossConcealer[];
  private nextIndex: number;
  private isConcealing = false;
  private isShedding = false;
  private cancelDeadline?: CancelTimer;

  /** The last parameter is the frame that will be added first. */
  constructor(
    private readonly clock: Clock,
    private readonly sink: PlaybackSink,
    private readonly statistics: PlaybackStatistics,
    { index, sampleRateHz, channels }: AudioFrame,
  ) {
    const prefill = new Float32Array(round((sampleRateHz * this.getTargetDelayMs()) / 1000));
    this.concealers = channels.map(() => new LossConcealer(sampleRateHz));
    this.nextIndex = index;
    sink.play(channels.map(() => prefill));
  }

  addFrame({ index, channels }: AudioFrame): void {
    // A frame that is too late to be played still shows how long the buffer should have been.
    this.transit.addArrival(this.clock.getMonotonicMs(), index * AUDIO_FRAME_MS);
    if (index < this.nextIndex) return;
    this.frames.set(index, channels);
    this.feedSink();
  }

  close(): void {
    this.cancelDeadline?.();
  }

  private feedSink(): void {
    for (;;) {
      this.shedDelay();
      const channels = this.frames.get(this.nextIndex);
      if (channels) this.playFrame(channels);
      else if (this.sink.getQueuedMs() <= CONCEALMENT_LEAD_MS) this.replaceMissingFrame();
      else break;
    }
    this.cancelDeadline?.();
    this.cancelDeadline = this.clock.setTimeout(
      () => this.feedSink(),
      max(1, this.sink.getQueuedMs() - CONCEALMENT_LEAD_MS),
    );
  }

  private getDelayMs(): number {
    const playAtMs = this.clock.getMonotonicMs() + this.sink.getQueuedMs();
    return playAtMs - this.nextIndex * AUDIO_FRAME_MS - this.transit.baseTransitMs;
  }

  private getTargetDelayMs(): number {
    return min(this.transit.jitterMs, MAX_JITTER_MS) + CONCEALMENT_LEAD_MS + HEADROOM_MS;
  }

  private getExcessDelayMs(): number {
    return this.getDelayMs() - this.getTargetDelayMs();
  }

  /** Skips overdue frames after a stall, except those that keep the sink from running empty. */
  private shedDelay(): void {
    this.isShedding ||= this.getExcessDelayMs() > MAX_EXCESS_DELAY_MS;
    const isSinkLow = this.sink.getQueuedMs() < CONCEALMENT_LEAD_MS + AUDIO_FRAME_MS;
    while (this.isShedding && this.frames.size > 0) {
      this.isShedding = this.getExcessDelayMs() >= AUDIO_FRAME_MS;
      if (!this.isShedding || (isSinkLow && this.frames.has(this.nextIndex))) return;
      this.frames.delete(this.nextIndex++);
      for (const concealer of this.concealers) concealer.markDiscontinuity();
    }
  }

  private playFrame(channels: Float32Array[]): void {
    const excessMs = this.getExcessDelayMs();
    const stepLength = max(1, round(channels[0].length * STRETCH_RATIO));
    const lengthChange = abs(excessMs) > DELAY_TOLERANCE_MS ? -sign(excessMs) * stepLength : 0;
    this.statistics.delayMs = this.getDelayMs();
    this.isConcealing = false;
    this.frames.delete(this.nextIndex++);
    this.sink.play(
      this.concealers.map((concealer, channelIndex) =>
        stretchSamples(concealer.acceptFrame(channels[channelIndex]), lengthChange),
      ),
    );
  }

  /** The frame is still awaited if nothing later has arrived, or if the buffer should grow anyway. */
  private replaceMissingFrame(): void {
    if (this.frames.size > 0 && this.getExcessDelayMs() > -AUDIO_FRAME_MS / 2) this.nextIndex++;
    if (!this.isConcealing) this.statistics.dropoutCount++;
    this.statistics.concealedFrameCount++;
    this.isConcealing = true;
    this.sink.play(this.concealers.map((concealer) => concealer.concealFrame()));
  }
}

/** Resamples linearly to a length that differs by lengthChange, keeping the first and last sample. */
function stretchSamples(samples: Float32Array, lengthChange: number): Float32Array {
  if (lengthChange === 0) return samples;
  const lastIndex = samples.length + lengthChange - 1;
  const step = (samples.length - 1) / lastIndex;
  const output = new Float32Array(lastIndex + 1);
  for (let index = 0; index < lastIndex; index++) {
    const position = index * step;
    const sourceIndex = floor(position);
    const sample = samples[sourceIndex];
    output[index] = sample + (position - sourceIndex) * (samples[sourceIndex + 1] - sample);
  }
  output[lastIndex] = samples[samples.length - 1];
  return output;
}
