import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Subscribe } from '../services/common/Emitter';
import type { Alert } from '../services/spots/Alerts';
import type { ClusterPreferences, ClusterState } from '../services/spots/cluster/ClusterClient';
import type { QueuedSpot } from '../services/spots/cluster/SpotOutbox';
import type { Spot } from '../services/spots/Spot';
import type { SpotFilter } from '../services/spots/spotFilter';
import { useServices } from './useServices';

const ignoreChanges: Subscribe = () => () => undefined;

/** A tab stays mounted behind the others, so spots cause renders only while it is focused. */
export function useSpots(): readonly Spot[] {
  const { store } = useServices().spots;
  return useSyncExternalStore(useIsFocused() ? store.subscribe : ignoreChanges, store.getState);
}

export function useSpotFilter(): SpotFilter {
  return useStore(useServices().spotFilter);
}

export function useQueuedSpots(): readonly QueuedSpot[] {
  return useStore(useServices().spotOutbox.store);
}

export function useAlerts(): readonly Alert[] {
  return useStore(useServices().alerts.store);
}

export function useClusterState(): ClusterState {
  return useStore(useServices().cluster.store);
}

export function useClusterNode(): ClusterPreferences {
  return useStore(useServices().cluster.preferences);
}
