import { useStore } from 'zustand';
import type { Region } from '../services/bandPlan/region';
import {
  getRegion,
  resolveStation,
  type Settings,
  type Station,
} from '../services/settings/settings';
import { useConnection } from './useConnection';
import { useServices } from './useServices';

export function useSettings(): Settings {
  return useStore(useServices().settings);
}

export function useRegion(): Region {
  return getRegion(useSettings());
}

/** Returns the callsign and locator in use: the connected radio's, or else the defaults. */
export function useStation(): Station {
  return resolveStation(
    useConnection((state) => state.profile),
    useSettings(),
  );
}
