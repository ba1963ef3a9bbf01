import type { CancelTimer, Clock } from '../platform/Clock';

interface Timer {
  deadlineMs: number;
  intervalMs?: number;
  callback: () => void;
  /** The value of runCount when the timer was scheduled. */
  runIndex: number;
}

/** A Clock that stores deadlines. Any event source may drive it by calling runDueTimers. */
export abstract class DeadlineClock implements Clock {
  /** In ascending order of deadline. */
  private readonly timers: Timer[] = [];
  private runCount = 0;

  abstract getMonotonicMs(): number;
  abstract getEpochMs(): number;

  setTimeout(callback: () => void, delayMs: number): CancelTimer {
    return this.addTimer(callback, delayMs);
  }

  setInterval(callback: () => void, intervalMs: number): CancelTimer {
    return this.addTimer(callback, intervalMs, intervalMs);
  }

  /** A timer scheduled by a callback waits for the next call, so a zero delay yields the thread. */
  runDueTimers(): void {
    const nowMs = this.getMonotonicMs();
    const runIndex = ++this.runCount;
    while (this.getNextDeadlineMs() <= nowMs && this.timers[0].runIndex < runIndex) {
      const [timer] = this.timers.splice(0, 1);
      if (timer.intervalMs !== undefined) {
        const missedCount = Math.floor((nowMs - timer.deadlineMs) / timer.intervalMs);
        timer.deadlineMs += (missedCount + 1) * timer.intervalMs;
        this.insertTimer(timer);
      }
      timer.callback();
    }
  }

  protected getNextDeadlineMs(): number {
    return this.timers.length > 0 ? this.timers[0].deadlineMs : Infinity;
  }

  protected addTimer(callback: () => void, delayMs: number, intervalMs?: number): CancelTimer {
    const deadlineMs = this.getMonotonicMs() + Math.max(delayMs, 0);
    const timer = { deadlineMs, intervalMs, callback, runIndex: this.runCount };
    this.insertTimer(timer);
    return () => {
      const index = this.timers.indexOf(timer);
      if (index >= 0) this.timers.splice(index, 1);
    };
  }

  private insertTimer(timer: Timer): void {
    let index = this.timers.length;
    while (index > 0 && this.timers[index - 1].deadlineMs > timer.deadlineMs) index--;
    this.timers.splice(index, 0, timer);
  }
}
