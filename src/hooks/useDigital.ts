import { useStore } from 'zustand';
import type { DigitalPreferences } from '../services/modes/digital/digitalPreferences';
import type { FtxChannel } from '../services/modes/digital/DigitalTuning';
import type { CompletedQso } from '../services/modes/digital/FtxLogger';
import type { FtxOperatorState } from '../services/modes/digital/FtxOperator';
import type { FtxReceiverState } from '../services/modes/digital/FtxReceiver';
import { getTxOffsetHz } from '../services/modes/digital/sequencer';
import { useClock } from './useClock';
import { useServices } from './useServices';

const SLOT_CLOCK_INTERVAL_MS = 250;

export function useDigitalPreferences<TValue>(
  selectValue: (state: DigitalPreferences) => TValue,
): TValue {
  return useStore(useServices().digitalPreferences, selectValue);
}

/** Undefined while neither FT8 nor FT4 is being decoded. */
export function useFtxChannel(): FtxChannel | undefined {
  return useStore(useServices().digitalTuning.store, (state) => state.channel);
}

export function useFtxReceiver<TValue>(selectValue: (state: FtxReceiverState) => TValue): TValue {
  return useStore(useServices().ftxReceiver.store, selectValue);
}

export function useFtxOperator<TValue>(selectValue: (state: FtxOperatorState) => TValue): TValue {
  return useStore(useServices().ftxOperator.store, selectValue);
}

export function useCompletedQsos(): readonly CompletedQso[] {
  return useStore(useServices().ftxLogger.store);
}

/** Returns the audio frequency of the next transmission. */
export function useTxOffsetHz(): number {
  const selectedOffsetHz = useDigitalPreferences((state) => state.txOffsetHz);
  return useFtxOperator(({ sequence }) => getTxOffsetHz(sequence, selectedOffsetHz));
}

/** As useClock, with the corrected time on which the slots run. */
export function useSlotClock<TValue>(selectValue: (epochMs: number) => TValue): TValue {
  const { ftxReceiver } = useServices();
  return useClock(() => {
    const epochMs = ftxReceiver.getEpochMs();
    return selectValue(epochMs - (epochMs % SLOT_CLOCK_INTERVAL_MS));
  }, SLOT_CLOCK_INTERVAL_MS);
}
