import { useEffect } from 'react';
import { useStore } from 'zustand';
import { resolveSpeedWpm } from '../services/modes/cw/CwKeyer';
import type { ConversationState } from '../services/modes/text/Conversation';
import type { Macro } from '../services/modes/text/Macros';
import type { DecoderStatus, ModeFamily, TextMode } from '../services/modes/text/modem';
import { findActivityFrequencyHz } from '../services/modes/text/signalTuning';
import type { TextPreferences } from '../services/modes/text/textPreferences';
import type { TextSenderState } from '../services/modes/text/TextSender';
import { useRadioModel } from './useConnection';
import { useRadioState } from './useRadioState';
import { useServices } from './useServices';
import { useRegion } from './useSettings';

/** Keeps the decoder of mode running while the component is mounted. */
export function useDecoding(mode: TextMode): void {
  const { textReceiver } = useServices();
  useEffect(() => textReceiver.startDecoding(mode), [textReceiver, mode]);
}

export function useDecoderStatus(family: ModeFamily): DecoderStatus {
  return useStore(useServices().textReceiver.store, (state) => state[family]);
}

export function useDecoderFrequencyHz(family: ModeFamily): number {
  return useStore(useServices().textReceiver.store, (state) => state[family].frequencyHz);
}

export function useConversation<TValue>(
  family: ModeFamily,
  selectValue: (state: ConversationState) => TValue,
): TValue {
  return useStore(useServices().conversations[family].store, selectValue);
}

export function useMacros(family: ModeFamily): readonly Macro[] {
  return useStore(useServices().macros.store, (state) => state[family]);
}

export function useTextPreferences(): TextPreferences {
  return useStore(useServices().textPreferences);
}

export function useTextSender(): TextSenderState {
  return useStore(useServices().textSender.store);
}

export function useKeyerSpeedWpm(): number {
  const radioSpeedWpm = useRadioState((state) => state.keySpeedWpm);
  return resolveSpeedWpm(useTextPreferences().speedWpm, radioSpeedWpm);
}

/** Returns the nearest frequency on which family is customary, unless the radio is on it. */
export function useActivityFrequencyHz(family: ModeFamily): number | undefined {
  const model = useRadioModel();
  const region = useRegion();
  const frequencyHz = useRadioState((state) => state.frequencyHz);
  const mode = useRadioState((state) => state.mode);
  if (!model || frequencyHz === 0) return undefined;
  return findActivityFrequencyHz(family, { model, region, frequencyHz, mode });
}
