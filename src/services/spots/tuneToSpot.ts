import type { CoreServices } from '../createCoreServices';
import type { LogbookServices } from '../logbook/createLogbookServices';
import type { Lookup } from '../lookup/Lookup';
import type { DigitalServices } from '../modes/digital/createDigitalServices';
import { DIGITAL_MODES, type DigitalMode } from '../modes/digital/digitalPreferences';
import type { TextReceiver } from '../modes/text/TextReceiver';
import type { Spot } from './Spot';
import { getSpotTuning, UNKNOWN_DATA_MODE } from './spotModes';

type TuneDependencies = Pick<CoreServices, 'connection' | 'tuning'> &
  Pick<DigitalServices, 'digitalPreferences' | 'digitalTuning'> &
  Pick<LogbookServices, 'quickLog'> & { lookup: Lookup; textReceiver: TextReceiver };

/** Returns the mode of the Digital tab that decodes spot. "PSK31" means BPSK31. */
export function findDigitalMode({ mode }: Spot): DigitalMode | undefined {
  return DIGITAL_MODES.find((candidate) => [mode, `B${mode}`, `B${mode}31`].includes(candidate));
}

/** Where the app has a decoder for the mode of spot, it also puts that decoder on the signal. */
function tuneRadio(dependencies: TuneDependencies, spot: Spot): void {
  const { digitalPreferences, digitalTuning, textReceiver, tuning } = dependencies;
  const { frequencyHz, mode, isData } = getSpotTuning(spot);
  const digitalMode = findDigitalMode(spot);
  if (digitalMode) digitalPreferences.update({ mode: digitalMode });

  if (digitalMode === 'FT8' || digitalMode === 'FT4') digitalTuning.tuneToDial(frequencyHz);
  else if (mode === 'RTTY') textReceiver.tuneToSignal('rtty', spot.freqHz);
  else void tuning.tuneTo(frequencyHz, mode, isData);
  if (spot.mode.includes('PSK')) textReceiver.selectSignal('psk', spot.freqHz - frequencyHz);
}

/** Sets the radio's frequency and mode for spot, and fills in the quick log. */
export function tuneToSpot(
  dependencies: TuneDependencies,
  spot: Spot,
): 'tuned' | 'noRadio' | 'outOfCoverage' {
  const { connection, lookup, quickLog, tuning } = dependencies;
  const isConnected = connection.store.getState().link === 'connected';
  if (isConnected && !tuning.canTuneTo(getSpotTuning(spot).frequencyHz)) return 'outOfCoverage';
  if (isConnected) tuneRadio(dependencies, spot);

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
