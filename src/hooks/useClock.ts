import { useCallback, useSyncExternalStore } from 'react';
import type { Clock } from '../services/platform/Clock';
import { useServices } from './useServices';

const COUNTDOWN_INTERVAL_MS = 250;

/** Evaluates selectValue every intervalMs, and renders when its result, a rounded time, changes. */
export function useClock<TValue>(
  selectValue: (clock: Clock) => TValue,
  intervalMs: number,
): TValue {
  const { clock } = useServices().platform;
  const subscribe = useCallback(
    (onTick: () => void) => clock.setInterval(onTick, intervalMs),
    [clock, intervalMs],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock));
}

/** Returns the whole seconds left until the monotonic time deadlineMs. */
export function useRemainingSeconds(deadlineMs: number | undefined): number | undefined {
  return useClock(
    (clock) =>
      deadlineMs === undefined
        ? undefined
        : Math.max(0, Math.ceil((deadlineMs - clock.getMonotonicMs()) / 1000)),
    COUNTDOWN_INTERVAL_MS,
  );
}

/** Returns the current epoch time, rounded down to resolutionMs. */
export function useEpochMs(resolutionMs: number): number {
  return useClock(
    (clock) => Math.floor(clock.getEpochMs() / resolutionMs) * resolutionMs,
    resolutionMs / 4,
  );
}
