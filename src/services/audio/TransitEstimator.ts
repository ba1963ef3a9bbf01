const WINDOW_MS = 2_000;
const WINDOW_COUNT = 30;
/** Assumed until MIN_WINDOW_COUNT windows have been seen. */
const INITIAL_JITTER_MS = 60;
const MIN_WINDOW_COUNT = 5;
/** No faster than the jitter buffer can shed delay without dropping audio. */
const MAX_JITTER_DECREASE_PER_WINDOW_MS = 5;

/**
 * Follows the transit time of audio frames: their arrival time minus their position in the stream.
 * Its origin is arbitrary, and it drifts with the difference between the radio's clock and ours.
 */
export class TransitEstimator {
  /** How much later than baseTransitMs frames keep arriving, retransmitted ones included. */
  jitterMs = INITIAL_JITTER_MS;

  private windowEndMs = -Infinity;
  private minTransitMs = Infinity;
  private maxTransitMs = -Infinity;
  private previousMinTransitMs = Infinity;
  /** The range of transit times in each window of the last minute. */
  private rangesMs: number[] = [];

  /** The transit time of a frame that meets no delay. */
  get baseTransitMs(): number {
    return Math.min(this.minTransitMs, this.previousMinTransitMs);
  }

  addArrival(arrivalMs: number, positionMs: number): void {
    if (arrivalMs >= this.windowEndMs) this.startWindow(arrivalMs);
    this.minTransitMs = Math.min(this.minTransitMs, arrivalMs - positionMs);
    this.maxTransitMs = Math.max(this.maxTransitMs, arrivalMs - positionMs);
  }

  private startWindow(startMs: number): void {
    const rangeMs = Math.max(0, this.maxTransitMs - this.minTransitMs);
    this.rangesMs = [rangeMs, ...this.rangesMs].slice(0, WINDOW_COUNT);
    // The second highest, so that a stall lengthens the buffer only if it happens again.
    const [, recurringRangeMs = 0] = [...this.rangesMs].sort((first, second) => second - first);
    const decreaseMs =
      this.rangesMs.length > MIN_WINDOW_COUNT ? MAX_JITTER_DECREASE_PER_WINDOW_MS : 0;
    this.jitterMs = Math.max(recurringRangeMs, this.jitterMs - decreaseMs);

    this.windowEndMs = startMs + WINDOW_MS;
    this.previousMinTransitMs = this.minTransitMs;
    this.minTransitMs = Infinity;
    this.maxTransitMs = -Infinity;
  }
}
