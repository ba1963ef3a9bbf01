import type { ReadableStore } from '../common/stores';

export interface NetworkState {
  type: 'none' | 'wifi' | 'cellular' | 'other';
  /** Whether the phone is on a network. Only a request can tell whether it reaches the Internet. */
  isOnline: boolean;
  /** The phone's address on Wi-Fi or Ethernet. */
  localAddress?: string;
}

export type NetworkStatus = ReadableStore<NetworkState>;
