import { clamp } from '../../../common/numbers';
import type { FtxMode, FtxModeName } from '../ftxModes';
import { selectQuantile } from './statistics';

interface Timing {
  /** Signals are found up to this far before or after their nominal start. */
  maxTimeOffsetMs: number;
  /** The slot times of the searches before the last, for signals that are on time. */
  searchTimesMs: readonly number[];
  /** When most signals are late, those searches wait for them, up to this long. */
  maxDelayMs: number;
  /** The slot time of the last search. Later audio is ignored. */
  endMs: number;
}

// The code tolerates missing symbols, so the first FT8 search finds most signals before they end.
const TIMINGS: Record<FtxModeName, Timing> = {
  FT8: { maxTimeOffsetMs: 2_500, searchTimesMs: [11_500, 13_000], maxDelayMs: 900, endMs: 15_000 },
  FT4: { maxTimeOffsetMs: 1_050, searchTimesMs: [5_900], maxDelayMs: 0, endMs: 6_600 },
};

/** Decides when the whole band is searched. */
export class SearchSchedule {
  readonly timing: Timing;

  private readonly timeOffsetsMs: number[] = [];
  private passedCount = 0;

  constructor(mode: FtxMode) {
    this.timing = TIMINGS[mode.name];
  }

  addTimeOffset(timeOffsetMs: number): void {
    this.timeOffsetsMs.push(timeOffsetMs);
  }

  /** Returns whether a search has become due since the last call, with audio up to audioMs. */
  advanceTo(audioMs: number): boolean {
    const { searchTimesMs, maxDelayMs } = this.timing;
    const hasMedian = this.passedCount > 0 && this.timeOffsetsMs.length > 0;
    const medianMs = hasMedian ? selectQuantile(new Float32Array(this.timeOffsetsMs), 0.5) : 0;
    const delayMs = clamp(medianMs, 0, maxDelayMs);
    const passedCount = searchTimesMs.filter((timeMs) => timeMs + delayMs <= audioMs).length;
    if (passedCount <= this.passedCount) return false;
    this.passedCount = passedCount;
    return true;
  }
}
