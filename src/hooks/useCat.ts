import { useStore } from 'zustand';
import type { CatPreferences } from '../services/cat/catPreferences';
import type { CatState } from '../services/cat/CatServer';
import { useServices } from './useServices';

export function useCatState(): CatState {
  return useStore(useServices().cat.store);
}

export function useCatPreferences(): CatPreferences {
  return useStore(useServices().cat.preferences);
}

export function useLocalAddress(): string | undefined {
  return useStore(useServices().platform.networkStatus, (state) => state.localAddress);
}

/** Returns the address that a client on the phone's network connects to, if there is one. */
export function useCatAddress(): string | undefined {
  const { catPort } = useCatPreferences();
  const host = useLocalAddress();
  return host && `${host}:${catPort}`;
}
