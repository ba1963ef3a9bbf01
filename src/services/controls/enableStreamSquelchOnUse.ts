import { watchStore } from '../common/stores';
import type { CoreServices } from '../createCoreServices';
import { isSquelchInUse } from '../radio/RadioState';
import { TransmitSetup } from '../transmit/TransmitSetup';

const AF_SQL_ON = 0x01;
const MAX_ATTEMPT_COUNT = 3;

/** A transceiver's squelch silences the stream only with AF SQL on. A disconnect restores it. */
export function enableStreamSquelchOnUse({
  civ,
  connection,
  parameters,
  recovery,
}: Pick<CoreServices, 'civ' | 'connection' | 'parameters' | 'recovery'>): void {
  const setup = new TransmitSetup(civ, recovery);
  const enableIfInUse = async (): Promise<void> => {
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
      const { profile, isDisconnecting } = connection.store.getState();
      if (!profile || isDisconnecting || !connection.model?.transmitter) return;
      if (!isSquelchInUse(parameters.store.getState())) return;
      // When the radio's own value cannot be stored, the menu item stays as it is.
      if (await setup.overrideSetting(profile, 'streamSquelch', AF_SQL_ON).catch(() => false))
        return;
    }
  };
  watchStore(parameters.store, isSquelchInUse, () => void enableIfInUse());
  connection.onLinkChange((link) => link === 'connected' && void enableIfInUse());
}
