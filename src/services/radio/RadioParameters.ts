import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { CivClient } from '../civ/CivClient';
import type { CommandOptions } from '../civ/CommandQueue';
import { COMMAND } from '../civ/commands';
import { Emitter } from '../common/Emitter';
import { watchStore } from '../common/stores';
import { createParameterTable, type ParameterTable } from './parameters';
import type { RadioConnection } from './RadioConnection';
import { INITIAL_RADIO_STATE, type ParameterName, type RadioState } from './RadioState';
import {
  type CommandRoute,
  getCommandRoute,
  getReceiverAddressing,
  type ReceiverAddressing,
} from './receiverAddressing';

/** Only TransmitController keys the radio. */
export type WritableParameterName = Exclude<ParameterName, 'isTransmitting'>;

/** The app keeps these for a radio that has no command for them. */
const APP_KEPT_PARAMETERS: readonly ParameterName[] = ['frequencyBHz', 'modeB'];

interface Capabilities {
  table: ParameterTable;
  /** How many consecutive reads of each parameter the radio has refused. */
  refusalCounts: Partial<Record<ParameterName, number>>;
  /** The parameters that have been read or written. The others still hold their initial value. */
  knownNames: readonly ParameterName[];
}

/** Reads and writes the radio's parameters, and holds their latest values. */
export class RadioParameters {
  readonly store = createStore<RadioState>(() => INITIAL_RADIO_STATE);
  readonly capabilities = createStore<Capabilities>(() => ({
    table: {},
    refusalCounts: {},
    knownNames: [],
  }));
  private readonly refusalEmitter = new Emitter<ParameterName>();
  /** The radio has refused a write. The store returns to the real value. */
  readonly onRefusal = this.refusalEmitter.subscribe;

  private addressing: ReceiverAddressing = 'none';
  /** The values that the radio has last reported or accepted. */
  private confirmedState = { ...INITIAL_RADIO_STATE };
  /** The latest write of each parameter, until the radio has answered it. */
  private readonly pendingWrites = new Map<ParameterName, Promise<unknown>>();

  constructor(
    private readonly civ: CivClient,
    private readonly connection: RadioConnection,
  ) {
    connection.onLinkChange((link) => {
      if (link === 'connected') void this.prepareAddressing();
      if (link !== 'connecting') return;
      this.confirmedState = { ...INITIAL_RADIO_STATE };
      this.store.setState(INITIAL_RADIO_STATE, true);
      this.loadTable();
    });
    watchStore(
      this.store,
      (state) => state.isSatelliteMode,
      () => this.loadTable(),
    );
  }

  hasParameter(name: ParameterName): boolean {
    return name in this.table;
  }

  /** Returns whether each access to name briefly changes the receiver selected at the radio. */
  requiresSelection(name: ParameterName): boolean {
    return this.addressing === 'selection' && this.getRoute(name).selection !== undefined;
  }

  /** Resolves to the radio's value, or to undefined when it gives none. */
  async read<Name extends ParameterName>(
    name: Name,
    options?: CommandOptions,
  ): Promise<RadioState[Name] | undefined> {
    const parameter = this.table[name];
    if (!parameter) return undefined;
    const { prefix, selection } = this.getRoute(name);
    const result = await this.civ.read([...prefix, ...parameter.command], {
      ...options,
      selection,
    });
    if (result.status === 'refused') this.setRefusalCount(name, this.getRefusalCount(name) + 1);
    if (result.status !== 'ok') return undefined;
    this.setRefusalCount(name, 0);
    const value = parameter.codec.decode(result.data);
    if (value !== undefined) this.applyReportedValue(name, value);
    return value;
  }

  /**
   * Shows value at once, then sends it; a newer value replaces one that is still queued. Resolves
   * to false when the radio is not connected, lacks the parameter, refuses the value or does not
   * answer.
   */
  async write<Name extends WritableParameterName>(
    name: Name,
    value: RadioState[Name],
  ): Promise<boolean> {
    const parameter = this.table[name];
    if (this.connection.store.getState().link !== 'connected') return false;
    if (!parameter) {
      const isKeptByApp = APP_KEPT_PARAMETERS.includes(name);
      if (isKeptByApp) this.store.setState({ [name]: value });
      return isKeptByApp;
    }

    const { command, writeCommand = command, codec } = parameter;
    const { prefix, selection } = this.getRoute(name);
    const body = [...prefix, ...writeCommand, ...codec.encode(value)];
    // The store changes first, so that a safety release that it causes precedes the write.
    this.store.setState({ [name]: value });
    this.markKnown(name);
    const pendingWrite = this.civ.write(body, { replacementKey: name, selection });
    this.pendingWrites.set(name, pendingWrite);
    const { status } = await pendingWrite;
    if (status === 'ok') this.confirmedState[name] = value;
    if (this.pendingWrites.get(name) !== pendingWrite) return true;

    this.pendingWrites.delete(name);
    if (status === 'ok') return true;
    if (status === 'refused') {
      this.applyReportedValue(name, this.confirmedState[name]);
      this.refusalEmitter.emit(name);
    }
    const actualValue = await this.read(name);
    // The radio may have taken the value and only answered late.
    return status === 'timeout' && shallow(actualValue, value);
  }

  /** Not shown during a write, because the report predates it and would move the control back. */
  applyReportedValue<Name extends ParameterName>(name: Name, value: RadioState[Name]): void {
    this.confirmedState[name] = value;
    this.markKnown(name);
    if (this.pendingWrites.has(name) || shallow(value, this.store.getState()[name])) return;
    this.store.setState({ [name]: value });
  }

  /** Sends a command that changes the parameters in names, such as a swap, and reads them back. */
  async runCommand(command: readonly number[], names: readonly ParameterName[]): Promise<void> {
    const [{ status }] = await Promise.all([
      this.civ.write(command),
      ...names.map((name) => this.read(name)),
    ]);
    if (status === 'refused') this.refusalEmitter.emit(names[0]);
  }

  getRefusalCount(name: ParameterName): number {
    return this.capabilities.getState().refusalCounts[name] ?? 0;
  }

  private setRefusalCount(name: ParameterName, count: number): void {
    if (count === this.getRefusalCount(name)) return;
    const { refusalCounts } = this.capabilities.getState();
    this.capabilities.setState({ refusalCounts: { ...refusalCounts, [name]: count } });
  }

  private markKnown(name: ParameterName): void {
    const { knownNames } = this.capabilities.getState();
    if (!knownNames.includes(name))
      this.capabilities.setState({ knownNames: [...knownNames, name] });
  }

  private get table(): ParameterTable {
    return this.capabilities.getState().table;
  }

  private loadTable(): void {
    const { model } = this.connection;
    if (!model) return;
    const table = createParameterTable(model, this.store.getState().isSatelliteMode);
    this.capabilities.setState({ table, refusalCounts: {}, knownNames: [] });
  }

  private getRoute(name: ParameterName): CommandRoute {
    const parameter = this.table[name];
    const selectedReceiver = this.store.getState().isSubSelected ? 'sub' : 'main';
    return parameter
      ? getCommandRoute(this.addressing, parameter, selectedReceiver)
      : { prefix: [] };
  }

  private async prepareAddressing(): Promise<void> {
    const { model } = this.connection;
    this.addressing = model ? getReceiverAddressing(model) : 'none';
    if (this.addressing === 'prefix') {
      // Early firmware lacks command 29.
      const { status } = await this.civ.read([...COMMAND.mainPrefix, ...COMMAND.signalMeter]);
      if (status === 'refused') this.addressing = 'selection';
    }
    if (this.addressing === 'selection') await this.write('isSubSelected', false);
  }
}
