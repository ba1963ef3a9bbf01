import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { BluetoothSearch, type BluetoothSearchState } from '../services/midi/BluetoothSearch';
import { MIDI_ACTION_IDS, MIDI_ACTIONS, type MidiActionId } from '../services/midi/midiActions';
import type { MidiBinding } from '../services/midi/MidiBinding';
import { type LearnState, MidiLearner } from '../services/midi/MidiLearner';
import type { BluetoothScanner, MidiDevice } from '../services/platform/MidiHost';
import { useServices } from './useServices';
import { useMacros } from './useTextModes';

export function useMidiDevices(): readonly MidiDevice[] {
  return useStore(useServices().midi.store, (state) => state.devices);
}

export function useMidiBindings(actionId: MidiActionId): MidiBinding[] {
  return useStore(useServices().midi.bindings).filter((binding) => binding.actionId === actionId);
}

/** Includes the action of a deleted macro while it has a binding, so that this can be removed. */
export function useCwMacroActionIds(): MidiActionId[] {
  const macroCount = useMacros('cw').length;
  const boundIds = useStore(useServices().midi.bindings).map(({ actionId }) => actionId);
  return MIDI_ACTION_IDS.filter((actionId) => {
    const { macroIndex } = MIDI_ACTIONS[actionId];
    return macroIndex !== undefined && (macroIndex < macroCount || boundIds.includes(actionId));
  });
}

/** Learns a control while the component is mounted. No control performs its action meanwhile. */
export function useMidiLearner(actionId: MidiActionId): LearnState & { learner: MidiLearner } {
  const { midi } = useServices();
  const [learner] = useState(() => new MidiLearner(actionId));
  useEffect(() => midi.startLearning(learner), [learner, midi]);
  return { ...useStore(learner.store), learner };
}

/** Scans while the component is mounted. */
export function useBluetoothSearch(
  scanner: BluetoothScanner,
): BluetoothSearchState & { search: BluetoothSearch } {
  const { clock } = useServices().platform;
  const [search] = useState(() => new BluetoothSearch(clock, scanner));
  useEffect(() => {
    search.startScan();
    return () => search.stopScan();
  }, [search]);
  return { ...useStore(search.store), search };
}
