import { useStore } from 'zustand';
import type { RadioState } from '../services/radio/RadioState';
import { useServices } from './useServices';

/** Meters change several times a second, so select only what the component shows. */
export function useRadioState<TValue>(selectValue: (state: RadioState) => TValue): TValue {
  return useStore(useServices().parameters.store, selectValue);
}
