import { useStore } from 'zustand';
import type { LineRateLpm } from '../services/modes/fax/faxFormat';
import type { FaxImage } from '../services/modes/fax/FaxGallery';
import type { FaxState } from '../services/modes/fax/FaxReceiver';
import { useServices } from './useServices';

export function useFax<TValue>(selectValue: (state: FaxState) => TValue): TValue {
  return useStore(useServices().faxReceiver.store, selectValue);
}

/** Returns the rate of the chart that is being received, or else the rate of the next. */
export function useFaxLineRate(): LineRateLpm {
  const selectedLpm = useStore(useServices().faxReceiver.preferences, (state) => state.lineRateLpm);
  const chartLpm = useFax(({ phase, chart }) =>
    phase === 'waiting' ? undefined : chart?.lineRateLpm,
  );
  return chartLpm ?? selectedLpm;
}

export function useFaxImages(): readonly FaxImage[] {
  return useStore(useServices().faxGallery.store);
}
