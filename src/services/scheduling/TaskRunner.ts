import { CodedError } from '../common/CodedError';
import { clamp } from '../common/numbers';
import type { Clock } from '../platform/Clock';

/** No step starts later than this into a slice. */
const SLICE_BUDGET_MS = 4;
/** Also ends a slice under a virtual clock, whose time stands still during a step. */
const MAX_STEPS_PER_SLICE = 64;
// The delay after a slice is as long as the slice, within these limits. Every datagram runs the due
// timers, so a shorter delay would put a slice behind each queued datagram, and audio would back up.
const MIN_SLICE_DELAY_MS = 1;
const MAX_SLICE_DELAY_MS = 16;

/** Long work, written as a generator that yields at least every 8 ms on Hermes. */
export type Task<TResult> = Generator<void, TResult, void>;

export class TaskCancelledError extends CodedError<'cancelled'> {}

export interface TaskOptions {
  /** Checked before each step. An AbortSignal fits. */
  signal?: { readonly aborted: boolean };
  /** Runs ahead of every other task, for work with a deadline on the air. */
  isUrgent?: boolean;
}

interface Entry {
  isUrgent: boolean;
  /** Returns whether the task has more steps. */
  runStep(): boolean;
}

/** Shares the JS thread between long tasks, and leaves time for audio and touches between slices. */
export class TaskRunner {
  private readonly entries: Entry[] = [];
  private isScheduled = false;

  constructor(private readonly clock: Clock) {}

  /** Cancellation throws TaskCancelledError inside the task, so its finally blocks run. */
  runTask<TResult>(
    task: Task<TResult>,
    { signal, isUrgent = false }: TaskOptions = {},
  ): Promise<TResult> {
    return new Promise((resolve, reject) => {
      const runStep = (): boolean => {
        try {
          const step = signal?.aborted
            ? task.throw(new TaskCancelledError('cancelled', 'The task was cancelled'))
            : task.next();
          if (step.done) resolve(step.value);
          return !step.done;
        } catch (error) {
          reject(error);
          return false;
        }
      };
      this.entries.push({ isUrgent, runStep });
      this.scheduleSlice();
    });
  }

  private scheduleSlice(delayMs = MIN_SLICE_DELAY_MS): void {
    if (this.isScheduled || this.entries.length === 0) return;
    this.isScheduled = true;
    // Promises and setImmediate do not yield the thread on a phone; a timer does.
    this.clock.setTimeout(() => this.runSlice(), delayMs);
  }

  private runSlice(): void {
    const startMs = this.clock.getMonotonicMs();
    const endMs = startMs + SLICE_BUDGET_MS;
    for (let stepCount = 0; stepCount < MAX_STEPS_PER_SLICE; stepCount++) {
      if (this.entries.length === 0 || this.clock.getMonotonicMs() >= endMs) break;
      const urgentIndex = this.entries.findIndex(({ isUrgent }) => isUrgent);
      const [entry] = this.entries.splice(Math.max(0, urgentIndex), 1);
      if (entry.runStep()) this.entries.push(entry);
    }
    const durationMs = this.clock.getMonotonicMs() - startMs;
    this.isScheduled = false;
    this.scheduleSlice(clamp(durationMs, MIN_SLICE_DELAY_MS, MAX_SLICE_DELAY_MS));
  }
}
