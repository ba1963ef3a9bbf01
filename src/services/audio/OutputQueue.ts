import type { AudioOutput } from '../platform/AudioDevice';
import type { CancelTimer, Clock } from '../platform/Clock';
import type { StereoBlock } from './mixReceivers';

/** Coprime with the block duration, so that some reading falls just after the end of a block. */
const READING_INTERVAL_MS = 47;
const READINGS_PER_CORRECTION = 20;
/** An output that holds this much has stopped playing, as during a phone call. */
const MAX_QUEUED_MS = 1_000;

/**
 * Tells when an AudioOutput will run empty. Its own reading counts whole blocks and stays high after
 * a JS stall, so it is only an upper bound. This class counts against the clock instead, and
 * corrects the count by the lowest of many readings.
 */
export class OutputQueue {
  private endMs = 0;
  private minErrorMs = Infinity;
  private readingCount = 0;
  private readonly cancelReadings: CancelTimer;

  constructor(
    private readonly clock: Clock,
    private readonly output: AudioOutput,
    private readonly sampleRateHz: number,
  ) {
    this.cancelReadings = clock.setInterval(() => this.takeReading(), READING_INTERVAL_MS);
  }

  getQueuedMs(): number {
    return Math.max(0, this.endMs - this.clock.getMonotonicMs());
  }

  enqueue({ left, right }: StereoBlock): void {
    const durationMs = (1000 * left.length) / this.sampleRateHz;
    this.endMs = Math.max(this.endMs, this.clock.getMonotonicMs()) + durationMs;
    if (this.output.getQueuedMs() < MAX_QUEUED_MS) this.output.enqueue(left, right);
  }

  close(): void {
    this.cancelReadings();
    this.output.close();
  }

  private takeReading(): void {
    this.minErrorMs = Math.min(this.minErrorMs, this.output.getQueuedMs() - this.getQueuedMs());
    if (++this.readingCount < READINGS_PER_CORRECTION && this.minErrorMs >= 0) return;
    this.endMs += this.minErrorMs;
    this.minErrorMs = Infinity;
    this.readingCount = 0;
  }
}
