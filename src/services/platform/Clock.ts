export type CancelTimer = () => void;

export interface Clock {
  /** Never decreases; use it for durations and deadlines. */
  getMonotonicMs(): number;
  /** Milliseconds since 1970 in UTC; the operator or the network can change it. */
  getEpochMs(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
  /** Runs on absolute deadlines, so it does not drift. Missed deadlines are skipped. */
  setInterval(callback: () => void, intervalMs: number): CancelTimer;
}
