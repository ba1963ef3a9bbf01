import { createStore } from 'zustand/vanilla';
import { findBand } from '../../bandPlan/bands';
import {
  type DialFrequency,
  type DialMode,
  getDialFrequencies,
} from '../../bandPlan/dialFrequencies';
import { findSegment } from '../../bandPlan/segments';
import { watchStore } from '../../common/stores';
import type { CoreServices } from '../../createCoreServices';
import { getRegion } from '../../settings/settings';
import type { PreferenceStore } from '../../storage/Storage';
import { FTX_MODES, type FtxMode, type FtxModeName } from '../ftx/ftxModes';
import { DIGITAL_MODES, type DigitalMode, type DigitalPreferences } from './digitalPreferences';

const DIAL_TOLERANCE_HZ = 200;

/** Where FT8 or FT4 is being decoded. */
export interface FtxChannel {
  mode: FtxMode;
  dialHz: number;
}

export function isFtxMode(mode: DigitalMode): mode is FtxModeName {
  return mode in FTX_MODES;
}

function getDialMode(mode: DigitalMode): DialMode {
  return isFtxMode(mode) ? mode : 'PSK31';
}

/** Keeps the selected digital mode and the radio's dial in step. */
export class DigitalTuning {
  readonly store = createStore<{ channel?: FtxChannel }>(() => ({}));
  /** A frequency outside the table, such as a DXpedition's, on which the operator asked to decode. */
  private customDialHz?: number;

  constructor(
    private readonly dependencies: Pick<
      CoreServices,
      'connection' | 'parameters' | 'settings' | 'tuning'
    >,
    private readonly preferences: PreferenceStore<DigitalPreferences>,
  ) {
    const { connection, parameters } = dependencies;
    const updateChannel = (): void => this.updateChannel();
    connection.onLinkChange(updateChannel);
    watchStore(preferences, (state) => state.mode, updateChannel);
    watchStore(parameters.store, (state) => state.mode.name, updateChannel);
    watchStore(
      parameters.store,
      (state) => state.frequencyHz,
      () => this.followDial(),
    );
  }

  /** Returns the frequencies of mode that the connected radio covers in the operator's region. */
  getAvailableDials(mode: DigitalMode): DialFrequency[] {
    const { settings, tuning } = this.dependencies;
    const region = getRegion(settings.getState());
    return getDialFrequencies(getDialMode(mode), region).filter(
      ({ frequencyHz }) => tuning.canTuneTo(frequencyHz) && findSegment(region, frequencyHz),
    );
  }

  /** From the previous mode's frequency, it also tunes to the new mode's on the same band. */
  selectMode(mode: DigitalMode): void {
    const shouldTune = this.isOnDial(this.preferences.getState().mode) && !this.isOnDial(mode);
    const bandName = findBand(this.frequencyHz)?.name;
    const dial = this.getAvailableDials(mode).find(({ band }) => band === bandName);
    this.preferences.update({ mode });
    if (shouldTune && dial) this.tuneToDial(dial.frequencyHz);
  }

  /** Selects USB data mode and the widest filter, and decodes there whatever dialHz is. */
  tuneToDial(dialHz: number): void {
    const { tuning } = this.dependencies;
    void tuning.tuneTo(dialHz, 'USB', true);
    void tuning.setMode({ filterNumber: 1 });
    this.customDialHz = dialHz;
    this.updateChannel();
  }

  private get frequencyHz(): number {
    return this.dependencies.parameters.store.getState().frequencyHz;
  }

  private isTunedTo(dialHz: number | undefined): boolean {
    return dialHz !== undefined && Math.abs(dialHz - this.frequencyHz) <= DIAL_TOLERANCE_HZ;
  }

  private isOnDial(mode: DigitalMode): boolean {
    const region = getRegion(this.dependencies.settings.getState());
    return getDialFrequencies(getDialMode(mode), region).some((dial) =>
      this.isTunedTo(dial.frequencyHz),
    );
  }

  private followDial(): void {
    const mode = DIGITAL_MODES.find((candidate) => this.isOnDial(candidate));
    if (mode && !this.isOnDial(this.preferences.getState().mode)) this.preferences.update({ mode });
    this.updateChannel();
  }

  private updateChannel(): void {
    const { connection, parameters } = this.dependencies;
    const { mode } = this.preferences.getState();
    const isActive =
      connection.store.getState().link !== 'idle' &&
      parameters.store.getState().mode.name === 'USB' &&
      (this.isOnDial(mode) || this.isTunedTo(this.customDialHz));
    const channel =
      isActive && isFtxMode(mode) ? { mode: FTX_MODES[mode], dialHz: this.frequencyHz } : undefined;
    const previous = this.store.getState().channel;
    if (channel?.mode !== previous?.mode || channel?.dialHz !== previous?.dialHz)
      this.store.setState({ channel });
  }
}
