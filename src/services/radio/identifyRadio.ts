import type { CivClient } from '../civ/CivClient';
import { COMMAND } from '../civ/commands';
import type { Clock } from '../platform/Clock';
import { waitForDelay } from '../scheduling/waitForDelay';
import { ConnectionError } from '../transport/RadioTransport';
import { MODELS } from './models';
import type { RadioProfile } from './RadioProfile';

const REFUSAL_RETRY_DELAY_MS = 500;

/**
 * Resolves to whether the radio identifies itself within timeoutMs; one in standby does not. Rejects
 * for another model than that of profile, whose menu item numbers would alter unrelated settings.
 */
export async function identifyRadio(
  clock: Clock,
  civ: CivClient,
  profile: RadioProfile,
  timeoutMs: number,
): Promise<boolean> {
  const deadlineMs = clock.getMonotonicMs() + timeoutMs;
  while (clock.getMonotonicMs() < deadlineMs) {
    // An unanswered release keeps repeating, and would hold this read in the queue for ever.
    const deadline = waitForDelay(clock, deadlineMs - clock.getMonotonicMs());
    const result = await Promise.race([civ.read(COMMAND.identity), deadline]);
    if (!result) break;
    if (result.status === 'cancelled') throw new ConnectionError('cancelled', 'CI-V was detached');
    if (result.status === 'refused') await waitForDelay(clock, REFUSAL_RETRY_DELAY_MS);
    if (result.status !== 'ok') continue;
    const [identity] = result.data;
    if (identity === MODELS[profile.model].civAddress) return true;
    throw new ConnectionError('wrongModel', `Identity ${identity} is not an ${profile.model}`);
  }
  return false;
}
