const MIN_STATION_COUNT = 4;
const MAX_STATION_COUNT = 25;
/** The radio's and the network's latency alone give a DT of up to about 0.3 s. */
const MIN_ERROR_MS = 500;

/** Estimates how far the clock is ahead of the other stations', as the median of their DT. */
export class ClockErrorEstimator {
  /** The latest DT of each station, oldest first. */
  private readonly offsetsMs = new Map<string, number>();

  /** Undefined while too few stations were heard, or the error is too small to matter. */
  get errorMs(): number | undefined {
    if (this.offsetsMs.size < MIN_STATION_COUNT) return undefined;
    const sorted = [...this.offsetsMs.values()].sort((first, second) => first - second);
    const medianMs = sorted[Math.floor(sorted.length / 2)];
    return Math.abs(medianMs) >= MIN_ERROR_MS ? Math.round(medianMs) : undefined;
  }

  addOffset(callsign: string, timeOffsetMs: number): void {
    this.offsetsMs.delete(callsign);
    this.offsetsMs.set(callsign, timeOffsetMs);
    const [oldestCallsign] = this.offsetsMs.keys();
    if (this.offsetsMs.size > MAX_STATION_COUNT) this.offsetsMs.delete(oldestCallsign);
  }
}
