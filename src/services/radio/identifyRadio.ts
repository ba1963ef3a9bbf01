import type { CivClient } from '../civ/CivClient';
import { COMMAND } from '../civ/commands';
import { ConnectionError } from '../transport/RadioTransport';
import { MODELS } from './models';
import type { RadioProfile } from './RadioProfile';

const MAX_ATTEMPT_COUNT = 3;

/**
 * Resolves once the radio answers as the model of profile. A radio in standby accepts a login but
 * does not answer, and the menu item numbers of another model would alter unrelated settings.
 */
export async function identifyRadio(civ: CivClient, profile: RadioProfile): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const result = await civ.read(COMMAND.identity);
    if (result.status === 'cancelled') throw new ConnectionError('cancelled', 'CI-V was detached');
    if (result.status !== 'ok') continue;
    const [identity] = result.data;
    if (identity === MODELS[profile.model].civAddress) return;
    throw new ConnectionError('wrongModel', `Identity ${identity} is not an ${profile.model}`);
  }
  throw new ConnectionError('civSilent', `No reply from civAddress ${profile.civAddress}`);
}
