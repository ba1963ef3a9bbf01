import { useStore } from 'zustand';
import type { FrequencyRange } from '../services/common/numbers';
import type { SecondaryVfo } from '../services/controls/SecondaryVfos';
import { getRatedPowerWatts } from '../services/radio/models';
import { getFilterWidthHz } from '../services/radio/radioModes';
import { getTransmitFrequencyHz } from '../services/radio/RadioState';
import { useRadioModel } from './useConnection';
import { useRadioState } from './useRadioState';
import { useServices } from './useServices';

export function useTuningStepHz(): number {
  return useStore(useServices().tuning.preferences, (state) => state.stepHz);
}

export function useFilterWidthHz(): number {
  return useRadioState((state) => getFilterWidthHz(state.mode, state.filterWidthIndex));
}

/** Returns the frequency axis of the latest sweep; undefined before the first. */
export function useScopeRange(): FrequencyRange | undefined {
  return useStore(useServices().scope.store, (state) => state.range);
}

export function useIsScopeRefused(): boolean {
  return useStore(useServices().scope.store, (state) => state.isRefused === true);
}

export function useScopeContrastPercent(): number {
  return useStore(useServices().scopePreferences, (state) => state.contrastPercent);
}

export function useIsTuningLocked(): boolean {
  return useStore(useServices().tuning.preferences, (state) => state.isLocked);
}

/** Returns the VFO that tunes the second receiver; undefined for a radio with one. */
export function useSubReceiverVfo(): SecondaryVfo | undefined {
  const features = useRadioModel()?.features ?? [];
  if (features.includes('subOnOtherBand')) return 'Sub';
  return features.includes('subOnVfoB') ? 'B' : undefined;
}

export function useRatedPowerWatts(): number {
  const model = useRadioModel();
  return useRadioState((state) =>
    model ? getRatedPowerWatts(model, getTransmitFrequencyHz(state)) : 0,
  );
}
