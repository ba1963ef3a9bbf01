import type { CoreServices } from '../createCoreServices';
import type { LogbookServices } from '../logbook/createLogbookServices';
import type { Lookup } from '../lookup/Lookup';
import type { TextReceiver } from '../modes/text/TextReceiver';
import type { Spot } from './Spot';
import { getSpotTuning, UNKNOWN_DATA_MODE } from './spotModes';

type TuneDependencies = Pick<CoreServices, 'connection' | 'tuning'> &
  Pick<LogbookServices, 'quickLog'> & { lookup: Lookup; textReceiver: TextReceiver };

/** Sets the radio's frequency and mode for spot, and fills in the quick log. */
export function tuneToSpot(
  { connection, lookup, quickLog, textReceiver, tuning }: TuneDependencies,
  spot: Spot,
): 'tuned' | 'noRadio' | 'outOfCoverage' {
  const { frequencyHz, mode, isData } = getSpotTuning(spot);
  const isConnected = connection.store.getState().link === 'connected';
  if (isConnected && !tuning.canTuneTo(frequencyHz)) return 'outOfCoverage';
  if (isConnected) void tuning.tuneTo(frequencyHz, mode, isData);
  if (spot.mode.includes('PSK')) textReceiver.selectSignal('psk', spot.freqHz - frequencyHz);

  const { name, grid, state } = lookup.getCachedResult(spot.call).record ?? {};
  quickLog.prefill({
    call: spot.call,
    freqHz: spot.freqHz,
    mode: spot.mode === UNKNOWN_DATA_MODE ? undefined : spot.mode,
    grid: spot.grid ?? grid,
    name,
    state,
  });
  return isConnected ? 'tuned' : 'noRadio';
}
