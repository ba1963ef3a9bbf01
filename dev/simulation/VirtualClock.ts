import { DeadlineClock } from '../../src/services/scheduling/DeadlineClock';

const DEFAULT_START_EPOCH_MS = Date.UTC(2027, 0, 8, 14, 32);
const DEFAULT_WAIT_TIMEOUT_MS = 600_000;

// Both run after every pending promise callback. nextTick skips the event loop, but Hermes lacks it.
const scheduleAfterPromises = globalThis.process?.nextTick ?? setImmediate;

function flushPromises(): Promise<void> {
  return new Promise((resolve) => scheduleAfterPromises(resolve));
}

/** A Clock whose time moves only on request. Pending promises settle between timers. */
export class VirtualClock extends DeadlineClock {
  private nowMs = 0;

  constructor(public startEpochMs = DEFAULT_START_EPOCH_MS) {
    super();
  }

  getMonotonicMs(): number {
    return this.nowMs;
  }

  getEpochMs(): number {
    return this.startEpochMs + this.nowMs;
  }

  async advanceTimeMs(durationMs: number): Promise<void> {
    await this.advanceWhile(() => true, durationMs);
  }

  /** Advances until isDone, and resolves to the elapsed time. Rejects after timeoutMs. */
  async waitUntil(isDone: () => boolean, timeoutMs = DEFAULT_WAIT_TIMEOUT_MS): Promise<number> {
    const startMs = this.nowMs;
    await this.advanceWhile(() => !isDone(), timeoutMs);
    if (!isDone()) throw new Error(`The condition was still false after timeoutMs ${timeoutMs}`);
    return this.nowMs - startMs;
  }

  /** Advances until promise settles, and returns its result. */
  async waitForPromise<TResult>(promise: Promise<TResult>): Promise<TResult> {
    let isSettled = false;
    const markSettled = (): void => void (isSettled = true);
    promise.then(markSettled, markSettled);
    await this.waitUntil(() => isSettled);
    return promise;
  }

  /** Moves time without running timers, as a blocked JS thread does. */
  blockThread(durationMs: number): void {
    this.nowMs += durationMs;
  }

  private async advanceWhile(shouldContinue: () => boolean, durationMs: number): Promise<void> {
    const endMs = this.nowMs + durationMs;
    await flushPromises();
    while (shouldContinue()) {
      const deadlineMs = this.getNextDeadlineMs();
      this.nowMs = Math.max(this.nowMs, Math.min(deadlineMs, endMs));
      if (deadlineMs > endMs) return;
      this.runDueTimers();
      await flushPromises();
    }
  }
}
