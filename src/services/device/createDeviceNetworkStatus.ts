import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { NetworkState, NetworkStatus } from '../platform/NetworkStatus';

function convertState({ type, details }: NetInfoState): NetworkState {
  if (type === 'wifi' || type === 'ethernet') {
    return {
      type: type === 'wifi' ? 'wifi' : 'other',
      isOnline: true,
      localAddress: details.ipAddress ?? undefined,
    };
  }
  if (type === 'none') return { type: 'none', isOnline: false };
  return { type: type === 'cellular' ? 'cellular' : 'other', isOnline: true };
}

export function createDeviceNetworkStatus(): NetworkStatus {
  const store = createStore<NetworkState>(() => ({ type: 'other', isOnline: true }));
  // By default the library polls a Google server, which the operator never asked for.
  configure({ reachabilityShouldRun: () => false });
  addEventListener((state) => store.setState(convertState(state), true));
  return store;
}
