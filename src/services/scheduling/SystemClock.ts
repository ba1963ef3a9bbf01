import type { CancelTimer } from '../platform/Clock';
import { DeadlineClock } from './DeadlineClock';

type Runtime = Pick<typeof globalThis, 'performance' | 'Date' | 'setTimeout' | 'clearTimeout'>;

/** A DeadlineClock on real time, driven by one timer of the JavaScript runtime. */
export class SystemClock extends DeadlineClock {
  private wakeup?: { deadlineMs: number; cancel: CancelTimer };

  constructor(private readonly runtime: Runtime) {
    super();
  }

  getMonotonicMs(): number {
    return this.runtime.performance.now();
  }

  getEpochMs(): number {
    return this.runtime.Date.now();
  }

  override runDueTimers(): void {
    try {
      super.runDueTimers();
    } finally {
      this.scheduleWakeup();
    }
  }

  protected override addTimer(
    callback: () => void,
    delayMs: number,
    intervalMs?: number,
  ): CancelTimer {
    const cancelTimer = super.addTimer(callback, delayMs, intervalMs);
    this.scheduleWakeup();
    return cancelTimer;
  }

  private scheduleWakeup(): void {
    const deadlineMs = this.getNextDeadlineMs();
    if (deadlineMs >= (this.wakeup?.deadlineMs ?? Infinity)) return;
    this.wakeup?.cancel();
    const handle = this.runtime.setTimeout(
      () => {
        this.wakeup = undefined;
        this.runDueTimers();
      },
      Math.max(0, Math.ceil(deadlineMs - this.getMonotonicMs())),
    );
    this.wakeup = { deadlineMs, cancel: () => this.runtime.clearTimeout(handle) };
  }
}
