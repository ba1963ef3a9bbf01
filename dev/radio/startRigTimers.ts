import type { CancelTimer, Clock } from '../../src/services/platform/Clock';
import type { Rig } from './Rig';

/** By the code of the menu item; 0 is off. */
const TIMEOUT_TIMER_MINUTES = [0, 3, 5, 10, 20, 30];

/** Ends a transmission as the radio itself does: after a tuner cycle, or by its time-out timer. */
export function startRigTimers(rig: Rig, clock: Clock): void {
  const { menu } = rig.specification;
  let cancelTimer: CancelTimer | undefined;
  rig.pttEmitter.subscribe((isKeyed) => {
    cancelTimer?.();
    if (!isKeyed || !menu) return;
    const timeoutMs = 60_000 * TIMEOUT_TIMER_MINUTES[rig.registers.getValue(menu.timeoutTimer)];
    if (rig.tunerState === 'tuning') {
      cancelTimer = clock.setTimeout(() => rig.setTunerState('on'), rig.tunerCycleMs);
    } else if (timeoutMs > 0) {
      cancelTimer = clock.setTimeout(() => rig.setPtt(false), timeoutMs);
    }
  });
}
