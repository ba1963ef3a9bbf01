import { useStore } from 'zustand';
import type { LinkStatistics } from '../services/radio/LinkMonitor';
import { MODELS, type RadioModel } from '../services/radio/models';
import type { ConnectionState, LinkState } from '../services/radio/RadioConnection';
import { useServices } from './useServices';

export type DisplayedLink = LinkState | 'restarting';

export function useConnection<TValue>(selectValue: (state: ConnectionState) => TValue): TValue {
  return useStore(useServices().connection.store, selectValue);
}

/** True from the first connection until the disconnect, also while the link is lost. */
export function useHasSession(): boolean {
  return useConnection(({ link }) => link === 'connected' || link === 'lost');
}

/** Like link, except that a deliberate restart of the session does not count as "lost". */
export function useDisplayedLink(): DisplayedLink {
  return useConnection(({ link, purpose }) => (purpose === 'restart' ? 'restarting' : link));
}

export function useRadioModel(): RadioModel | undefined {
  return useConnection(({ profile }) => profile && MODELS[profile.model]);
}

/** When false, no transmit control may be shown. */
export function useHasTransmitter(): boolean {
  return useRadioModel()?.transmitter !== undefined;
}

export function useLinkStatistics(): LinkStatistics {
  return useStore(useServices().linkMonitor.store);
}

export function useHasSpeakerFailed(): boolean {
  return useStore(useServices().speaker.store, (state) => state.hasFailed);
}
