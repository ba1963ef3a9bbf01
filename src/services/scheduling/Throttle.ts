import type { CancelTimer, Clock } from '../platform/Clock';

/** Combines any number of requests into at most one run of callback per intervalMs. */
export class Throttle {
  private lastRunMs = -Infinity;
  private cancelTimer?: CancelTimer;

  constructor(
    private readonly clock: Clock,
    private readonly intervalMs: number,
    private readonly callback: () => void,
  ) {}

  /** Never runs callback synchronously, so the requests of one event share a run. */
  requestRun(): void {
    this.cancelTimer ??= this.clock.setTimeout(
      () => this.runPending(),
      this.lastRunMs + this.intervalMs - this.clock.getMonotonicMs(),
    );
  }

  /** Runs callback now if a run has been requested. */
  runPending(): void {
    if (!this.cancelTimer) return;
    this.cancelTimer();
    this.cancelTimer = undefined;
    this.lastRunMs = this.clock.getMonotonicMs();
    this.callback();
  }
}
