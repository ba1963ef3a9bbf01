import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getToneSetting, type ToneSetting } from '../services/controls/tones';
import type { WritableParameterName } from '../services/radio/RadioParameters';
import type { ParameterName, RadioState } from '../services/radio/RadioState';
import { useConnection } from './useConnection';
import { useServices } from './useServices';

/** Meters change several times a second, so select only what the component shows. */
export function useRadioState<TValue>(selectValue: (state: RadioState) => TValue): TValue {
  return useStore(useServices().parameters.store, selectValue);
}

/** Returns a parameter's value, and a function that writes it to the radio. */
export function useParameter<Name extends WritableParameterName>(
  name: Name,
): [RadioState[Name], (value: RadioState[Name]) => void] {
  const { parameters } = useServices();
  return [useRadioState((state) => state[name]), (value) => void parameters.write(name, value)];
}

export function useHasParameter(name: ParameterName): boolean {
  return useStore(useServices().parameters.capabilities, ({ table }) => name in table);
}

/** Returns the formatted value of a parameter, or a dash until the radio has reported it. */
export function useParameterText<Name extends ParameterName>(
  name: Name,
  formatValue: (value: RadioState[Name]) => string,
): string {
  const isKnown = useStore(useServices().parameters.capabilities, ({ knownNames }) =>
    knownNames.includes(name),
  );
  return useRadioState((state) => (isKnown ? formatValue(state[name]) : '–'));
}

/** True while the radio refuses to report a parameter that its model has. */
export function useIsParameterRefused(name: ParameterName): boolean {
  return useStore(useServices().parameters.capabilities, ({ refusalCounts }) =>
    Boolean(refusalCounts[name]),
  );
}

/** Returns undefined while the S-meter cannot be read. Rounding avoids a render per reading. */
export function useSignalDb(): number | undefined {
  const { parameters } = useServices();
  const isConnected = useConnection((state) => state.link === 'connected');
  return useRadioState((state) =>
    isConnected && !parameters.requiresSelection('signalDb')
      ? 2 * Math.round(state.signalDb / 2)
      : undefined,
  );
}

export function useToneSetting(): Required<ToneSetting> {
  return useRadioState(useShallow(getToneSetting));
}
