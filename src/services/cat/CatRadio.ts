import { findBand } from '../bandPlan/bands';
import type { FrequencyRange } from '../common/numbers';
import { waitForState } from '../common/stores';
import type { CoreServices } from '../createCoreServices';
import type { RadioModel } from '../radio/models';
import { getFilterWidthHz, getFilterWidthsHz, type ModeSetting } from '../radio/radioModes';
import type { WritableParameterName } from '../radio/RadioParameters';
import type { ParameterName, RadioState } from '../radio/RadioState';
import { RigctlError } from './RigctlError';
import type { VfoName } from './rigctlProtocol';

const FILTER_NUMBERS = [1, 2, 3];

export type CatRadioDependencies = Pick<
  CoreServices,
  'audioPreferences' | 'connection' | 'parameters' | 'transmit' | 'tuning'
>;

function findNearestIndex(values: readonly number[], target: number): number {
  const distances = values.map((value) => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
}

async function requireAccepted(write: Promise<boolean>, name: ParameterName): Promise<void> {
  if (!(await write)) throw new RigctlError('rejected', `The radio did not accept ${name}`);
}

/**
 * The radio as one CAT client sees it. Reads come from the app's state and cause no traffic; writes
 * resolve when the radio has accepted them. Every failure is a RigctlError.
 */
export class CatRadio {
  /** Whether the client has sent chk_vfo. */
  hasCheckedVfoMode = false;
  /** The app calls the selected VFO "A", so selecting the other swaps them and changes this name. */
  private selectedVfo: 'VFOA' | 'VFOB' = 'VFOA';

  constructor(private readonly dependencies: CatRadioDependencies) {}

  getModel(): RadioModel {
    const { model, store } = this.dependencies.connection;
    const { link } = store.getState();
    if (model && link === 'connected') return model;
    throw new RigctlError('notConnected', `The link is ${link}`);
  }

  getState(): RadioState {
    const { name } = this.getModel();
    const state = this.dependencies.parameters.store.getState();
    if (state.frequencyHz > 0) return state;
    throw new RigctlError('notConnected', `The ${name} has not reported its frequency yet`);
  }

  getTransmitRanges(): readonly FrequencyRange[] {
    return this.getModel().transmitter ? this.dependencies.transmit.ranges.getRanges() : [];
  }

  hasParameter(name: ParameterName): boolean {
    return this.dependencies.parameters.hasParameter(name);
  }

  getParameter<Name extends ParameterName>(name: Name): RadioState[Name] {
    this.requireParameter(name);
    return this.getState()[name];
  }

  setParameter<Name extends WritableParameterName>(
    name: Name,
    value: RadioState[Name],
  ): Promise<void> {
    this.requireParameter(name);
    return requireAccepted(this.dependencies.parameters.write(name, value), name);
  }

  getVolumePercent(): number {
    return this.dependencies.audioPreferences.getState().volumePercent;
  }

  setVolumePercent(volumePercent: number): void {
    this.dependencies.audioPreferences.update({ volumePercent });
  }

  /** Returns "VFOA" or "VFOB". */
  resolveVfo(vfo: VfoName): VfoName {
    if (vfo === 'TX' && this.getState().isSplit) return this.unselectedVfo;
    return vfo === 'TX' || vfo === 'RX' ? this.selectedVfo : vfo;
  }

  get unselectedVfo(): 'VFOA' | 'VFOB' {
    return this.selectedVfo === 'VFOA' ? 'VFOB' : 'VFOA';
  }

  isSelected(vfo: VfoName): boolean {
    return this.resolveVfo(vfo) === this.selectedVfo;
  }

  async selectVfo(vfo: VfoName): Promise<void> {
    if (this.isSelected(vfo)) return;
    await this.swapVfos();
    this.selectedVfo = this.unselectedVfo;
  }

  swapVfos(): Promise<void> {
    this.requireParameter('frequencyHz');
    return this.dependencies.tuning.swapVfos();
  }

  equalizeVfos(): Promise<void> {
    this.requireParameter('frequencyHz');
    return this.dependencies.tuning.equalizeVfos();
  }

  getFrequencyHz(vfo: VfoName): number {
    const { frequencyHz, frequencyBHz } = this.getState();
    return this.isSelected(vfo) ? frequencyHz : frequencyBHz;
  }

  setFrequency(vfo: VfoName, frequencyHz: number): Promise<void> {
    const { parameters, tuning } = this.dependencies;
    const isBandChange = findBand(frequencyHz) !== findBand(this.getFrequencyHz(vfo));
    if (!tuning.canTuneTo(frequencyHz)) {
      throw new RigctlError('invalidParameter', `frequencyHz ${frequencyHz} is not covered`);
    }
    if (this.isSelected(vfo))
      return requireAccepted(tuning.setFrequency(frequencyHz), 'frequencyHz');
    if (isBandChange) this.stopSplitTransmission();
    return requireAccepted(
      parameters.write('frequencyBHz', Math.round(frequencyHz)),
      'frequencyBHz',
    );
  }

  getMode(vfo: VfoName): ModeSetting {
    const { mode, modeB } = this.getState();
    return this.isSelected(vfo) ? mode : modeB;
  }

  /** Returns 0, Hamlib's normal width, when the radio does not report the width of that filter. */
  getPassbandHz(vfo: VfoName): number {
    const { mode, filterWidthIndex } = this.getState();
    const { name, filterNumber } = this.getMode(vfo);
    const isSelectedFilter = name === mode.name && filterNumber === mode.filterNumber;
    return isSelectedFilter ? getFilterWidthHz(mode, filterWidthIndex) : 0;
  }

  setMode(vfo: VfoName, changes: Pick<ModeSetting, 'name' | 'isData'>): Promise<void> {
    const { parameters, tuning } = this.dependencies;
    const current = this.getMode(vfo);
    if (this.isSelected(vfo)) return requireAccepted(tuning.setMode(changes), 'mode');
    if (changes.name !== current.name || changes.isData !== current.isData)
      this.stopSplitTransmission();
    return requireAccepted(parameters.write('modeB', { ...current, ...changes }), 'modeB');
  }

  /** Sets the selected VFO to the nearest width, or to the nearest of a mode's fixed filters. */
  setPassband(widthHz: number): Promise<void> {
    const { mode } = this.getState();
    const widthsHz = getFilterWidthsHz(mode.name);
    if (widthsHz.length > 0) {
      return this.setParameter('filterWidthIndex', findNearestIndex(widthsHz, widthHz));
    }
    const modes = FILTER_NUMBERS.map((filterNumber) => ({ ...mode, filterNumber }));
    const fixedWidthsHz = modes.map((candidate) => getFilterWidthHz(candidate, 0));
    return this.setParameter('mode', modes[findNearestIndex(fixedWidthsHz, widthHz)]);
  }

  async setSplit(isSplit: boolean): Promise<void> {
    // Clients turn split off as they connect: also on a receiver, and where it would end duplex.
    if (isSplit === this.getState().isSplit) return;
    this.requireParameter('isSplit');
    await requireAccepted(this.dependencies.tuning.retune('isSplit', isSplit), 'isSplit');
  }

  /** The request has no audio source, so the radio transmits from its own modulation input. */
  keyTransmitter(): Promise<void> {
    this.requireParameter('isTransmitting');
    const { transmit } = this.dependencies;
    return new Promise((resolve, reject) => {
      if (this.isTransmitOwner) return resolve();
      const rejectPtt = (reason: string): void =>
        reject(new RigctlError('rejected', `PTT was not keyed: ${reason}`));
      const refusal = transmit.start({ owner: 'cat', onKeyed: resolve, onRelease: rejectPtt });
      if (refusal) rejectPtt(refusal);
    });
  }

  /** Leaves the transmission of another owner running. */
  async releaseTransmitter(): Promise<void> {
    const { transmit } = this.dependencies;
    transmit.finish('cat');
    await waitForState(transmit.store, ({ phase }) => phase !== 'releasing');
    if (transmit.store.getState().phase === 'unconfirmed') {
      throw new RigctlError('timeout', 'The radio has not confirmed the release');
    }
  }

  handleClientDisconnect(): void {
    if (this.isTransmitOwner) this.dependencies.transmit.stop('ownerDisconnected');
  }

  private get isTransmitOwner(): boolean {
    return this.dependencies.transmit.store.getState().owner === 'cat';
  }

  private stopSplitTransmission(): void {
    if (this.getState().isSplit) this.dependencies.transmit.stop('retuned');
  }

  private requireParameter(name: ParameterName): void {
    const model = this.getModel();
    if (!this.hasParameter(name)) {
      throw new RigctlError('notAvailable', `The ${model.name} has no parameter ${name}`);
    }
  }
}
