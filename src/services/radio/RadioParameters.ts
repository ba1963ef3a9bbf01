import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { CivClient } from '../civ/CivClient';
import type { CommandOptions } from '../civ/CommandQueue';
import { Emitter } from '../common/Emitter';
import { createParameterTable, type ParameterTable } from './parameters';
import type { RadioConnection } from './RadioConnection';
import { INITIAL_RADIO_STATE, type ParameterName, type RadioState } from './RadioState';

/** Only TransmitController keys the radio. */
export type WritableParameterName = Exclude<ParameterName, 'isTransmitting'>;

/** Reads and writes the radio's parameters, and holds their latest values. */
export class RadioParameters {
  readonly store = createStore<RadioState>(() => INITIAL_RADIO_STATE);
  private readonly refusalEmitter = new Emitter<ParameterName>();
  /** The radio has refused a write. The store returns to the real value. */
  readonly onRefusal = this.refusalEmitter.subscribe;

  private table: ParameterTable = {};
  /** The latest write of each parameter, until the radio has answered it. */
  private readonly pendingWrites = new Map<ParameterName, Promise<unknown>>();

  constructor(
    private readonly civ: CivClient,
    private readonly connection: RadioConnection,
  ) {
    connection.onLinkChange((link) => {
      if (link !== 'connecting' || !connection.model) return;
      this.table = createParameterTable(connection.model);
      this.store.setState(INITIAL_RADIO_STATE, true);
    });
  }

  hasParameter(name: ParameterName): boolean {
    return name in this.table;
  }

  /** Resolves to the radio's value, or to undefined when it gives none. */
  async read<Name extends ParameterName>(
    name: Name,
    options?: CommandOptions,
  ): Promise<RadioState[Name] | undefined> {
    const parameter = this.table[name];
    if (!parameter) return undefined;
    const result = await this.civ.read(parameter.command, options);
    const value = result.status === 'ok' ? parameter.codec.decode(result.data) : undefined;
    if (value !== undefined) this.applyReportedValue(name, value);
    return value;
  }

  /**
   * Shows value at once, then sends it; a newer value replaces one that is still queued. A value
   * that the model has no command for is kept by the app. Resolves to false when the radio is not
   * connected, refuses the value or does not answer.
   */
  async write<Name extends WritableParameterName>(
    name: Name,
    value: RadioState[Name],
  ): Promise<boolean> {
    if (this.connection.store.getState().link !== 'connected') return false;
    this.store.setState({ [name]: value });
    const parameter = this.table[name];
    if (!parameter) return true;

    const body = [
      ...(parameter.writeCommand ?? parameter.command),
      ...parameter.codec.encode(value),
    ];
    const pendingWrite = this.civ.write(body, { replacementKey: name });
    this.pendingWrites.set(name, pendingWrite);
    const { status } = await pendingWrite;
    if (this.pendingWrites.get(name) !== pendingWrite) return true;

    this.pendingWrites.delete(name);
    if (status === 'refused') this.refusalEmitter.emit(name);
    if (status !== 'ok') await this.read(name);
    return status === 'ok';
  }

  /** Ignored during a write, because the report predates it and would move the control back. */
  applyReportedValue<Name extends ParameterName>(name: Name, value: RadioState[Name]): void {
    if (this.pendingWrites.has(name) || shallow(value, this.store.getState()[name])) return;
    this.store.setState({ [name]: value });
  }
}
