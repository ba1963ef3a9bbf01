import { useStore } from 'zustand';
import type { PttPosition } from '../services/transmit/PttSwitch';
import type { RecoveryRecord } from '../services/transmit/TransmitRecovery';
import type { TransmitState } from '../services/transmit/transmitTypes';
import type { VoiceState } from '../services/transmit/VoiceTransmitter';
import { useHasSession } from './useConnection';
import { useRadioState } from './useRadioState';
import { useServices } from './useServices';

export function useTransmit(): TransmitState {
  return useStore(useServices().transmit.store);
}

/** True whenever the radio is, or may be, transmitting, whoever keyed it. */
export function useIsOnAir(): boolean {
  const { phase } = useTransmit();
  const hasSession = useHasSession();
  const isTransmitting = useRadioState((state) => state.isTransmitting);
  return phase !== 'idle' || (hasSession && isTransmitting);
}

export function usePttPosition(): PttPosition {
  return useStore(useServices().ptt.store, (state) => state.position);
}

export function useVoice<TValue>(selectValue: (state: VoiceState) => TValue): TValue {
  return useStore(useServices().voice.store, selectValue);
}

export function useRecoveryRecord(profileId: string | undefined): RecoveryRecord | undefined {
  return useStore(useServices().recovery.store, (records) =>
    records.find((record) => record.profileId === profileId),
  );
}
