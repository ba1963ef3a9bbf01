import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Unsubscribe } from '../common/Emitter';
import type { MidiDevice, MidiHost } from '../platform/MidiHost';
import type { PersistentStore, Storage } from '../storage/Storage';
import { ActionRunner } from './ActionRunner';
import type { MidiTargets } from './midiActions';
import { type MidiBinding, midiBindingSchema, type MidiControl } from './MidiBinding';
import type { MidiLearner } from './MidiLearner';
import { type MidiMessage, MidiParser } from './MidiParser';

/** Connects the controls of the attached MIDI devices to their actions. */
export class MidiMapping {
  readonly store = createStore<{ devices: readonly MidiDevice[] }>(() => ({ devices: [] }));
  readonly bindings: PersistentStore<readonly MidiBinding[]>;

  private readonly runner: ActionRunner;
  /** By device id, because each device has its own running status. */
  private readonly parsers = new Map<number, MidiParser>();
  private learner?: MidiLearner;
  private isOpen = false;

  constructor(
    private readonly host: MidiHost,
    storage: Storage,
    targets: MidiTargets,
  ) {
    this.runner = new ActionRunner(targets);
    this.bindings = storage.openList({ key: 'midiMap', recordSchema: midiBindingSchema });
    if (this.bindings.getState().length > 0) this.openDevices();
  }

  /** Starts listening to devices. Until the operator has a binding, only the mapping screen does. */
  openDevices(): void {
    const { host } = this;
    if (this.isOpen || !host.isSupported) return;
    this.isOpen = true;
    host.onAttach((device) => this.handleAttach(device));
    host.onDetach(({ deviceId }) => this.handleDetach(deviceId));
    host.onData(({ deviceId, bytes }) => this.parsers.get(deviceId)?.addBytes(bytes));
    host.openDevices();
  }

  /** Sends every message to learner instead of its action, until the returned function is called. */
  startLearning(learner: MidiLearner): Unsubscribe {
    this.runner.releasePtt();
    this.learner = learner;
    return () => {
      if (this.learner === learner) this.learner = undefined;
    };
  }

  findBinding(control: MidiControl): MidiBinding | undefined {
    return this.bindings.getState().find((binding) => shallow(binding.control, control));
  }

  /** Replaces any earlier binding of the same control. Throws StorageError. */
  saveBinding(binding: MidiBinding): void {
    this.replaceBinding(binding.control, [binding]);
  }

  /** Throws StorageError. */
  removeBinding(control: MidiControl): void {
    this.replaceBinding(control, []);
  }

  private replaceBinding(control: MidiControl, replacements: MidiBinding[]): void {
    const previous = this.findBinding(control);
    if (previous?.actionId === 'ptt') this.runner.releasePtt();
    const others = this.bindings.getState().filter((binding) => binding !== previous);
    this.bindings.save([...others, ...replacements]);
  }

  private handleAttach(device: MidiDevice): void {
    this.parsers.set(device.id, new MidiParser((message) => this.handleMessage(device, message)));
    this.store.setState(({ devices }) => ({ devices: [...devices, device] }));
  }

  private handleDetach(deviceId: number): void {
    this.runner.handleDetach(deviceId);
    this.parsers.delete(deviceId);
    this.store.setState(({ devices }) => ({
      devices: devices.filter(({ id }) => id !== deviceId),
    }));
  }

  private handleMessage(device: MidiDevice, { type, channel, number, value }: MidiMessage): void {
    const control = { deviceName: device.name, type, channel, number };
    if (this.learner) return this.learner.addValue(control, value);
    const binding = this.findBinding(control);
    if (binding) this.runner.handleValue(binding, value, device.id);
  }
}
