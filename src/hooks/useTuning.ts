import { useStore } from 'zustand';
import type { FrequencyRange } from '../services/common/numbers';
import { getFilterWidthHz } from '../services/radio/radioModes';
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
