import { findBand } from '../bandPlan/bands';
import type { FrequencyRange } from '../common/numbers';
import { waitForState } from '../common/stores';
import type { CoreServices } from '../createCoreServices';
import { getRatedPowerWatts, type RadioModel } from '../radio/models';
import { getFilterWidthHz, getFilterWidthsHz, type ModeSetting } from '../radio/radioModes';
import type { WritableParameterName } from '../radio/RadioParameters';
import { getTransmitFrequencyHz, type ParameterName, type RadioState } from '../radio/RadioState';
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
 * The radio as one CAT client sees it. Reads come from the app's state, and reach the radio only for
 * a value that the app has not read yet. Writes resolve when the radio has accepted them. Every
 * failure is a RigctlError.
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

  getRatedPowerWatts(): number {
    const state = this.dependencies.parameters.store.getState();
    return getRatedPowerWatts(this.getModel(), getTransmitFrequencyHz(state));
  }

  getTransmitRanges(): readonly FrequencyRange[] {
    return this.getModel().transmitter ? this.dependencies.transmit.ranges.getRanges() : [];
  }

  hasParameter(name: ParameterName): boolean {
    return this.dependencies.parameters.hasParameter(name);
  }

  async getParameter<Name extends ParameterName>(name: Name): Promise<RadioState[Name]> {
    this.requireParameter(name);
    return this.getValue(name);
  }

  /** For a model that lacks the parameter, it resolves to the value that the app keeps. */
  async getValue<Name extends ParameterName>(name: Name): Promise<RadioState[Name]> {
    const { parameters } = this.dependencies;
    if (await this.loadParameter(name)) return parameters.store.getState()[name];
    const code = parameters.getRefusalCount(name) > 0 ? 'rejected' : 'timeout';
    throw new RigctlError(code, `The radio has not reported ${name}`);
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

  async resolveVfo(vfo: VfoName): Promise<'VFOA' | 'VFOB'> {
    if (vfo === 'TX' && (await this.getValue('isSplit'))) return this.unselectedVfo;
    return vfo === 'TX' || vfo === 'RX' ? this.selectedVfo : vfo;
  }

  get unselectedVfo(): 'VFOA' | 'VFOB' {
    return this.selectedVfo === 'VFOA' ? 'VFOB' : 'VFOA';
  }

  async isSelected(vfo: VfoName): Promise<boolean> {
    return (await this.resolveVfo(vfo)) === this.selectedVfo;
  }

  async selectVfo(vfo: VfoName): Promise<void> {
    if (await this.isSelected(vfo)) return;
    await this.swapVfos();
    this.selectedVfo = this.unselectedVfo;
  }

  swapVfos(): Promise<void> {
    this.requireLink();
    return this.dependencies.tuning.swapVfos();
  }

  equalizeVfos(): Promise<void> {
    this.requireLink();
    return this.dependencies.tuning.equalizeVfos();
  }

  async getFrequencyHz(vfo: VfoName): Promise<number> {
    return this.getValue((await this.isSelected(vfo)) ? 'frequencyHz' : 'frequencyBHz');
  }

  async setFrequency(vfo: VfoName, frequencyHz: number): Promise<void> {
    const { parameters, tuning } = this.dependencies;
    const isBandChange = findBand(frequencyHz) !== findBand(await this.getFrequencyHz(vfo));
    if (!tuning.canTuneTo(frequencyHz)) {
      throw new RigctlError('invalidParameter', `frequencyHz ${frequencyHz} is not covered`);
    }
    if (await this.isSelected(vfo))
      return requireAccepted(tuning.setFrequency(frequencyHz), 'frequencyHz');
    if (isBandChange) await this.stopSplitTransmission();
    return requireAccepted(
      parameters.write('frequencyBHz', Math.round(frequencyHz)),
      'frequencyBHz',
    );
  }

  async getMode(vfo: VfoName): Promise<ModeSetting> {
    return this.getValue((await this.isSelected(vfo)) ? 'mode' : 'modeB');
  }

  /** Resolves to 0, Hamlib's normal width, when the radio does not report the width of that filter. */
  async getPassbandHz(vfo: VfoName): Promise<number> {
    const mode = await this.getValue('mode');
    const { name, filterNumber } = await this.getMode(vfo);
    if (name !== mode.name || filterNumber !== mode.filterNumber) return 0;
    if (getFilterWidthsHz(name).length === 0) return getFilterWidthHz(mode, 0);
    if (!(await this.loadParameter('filterWidthIndex'))) return 0;
    return getFilterWidthHz(mode, await this.getValue('filterWidthIndex'));
  }

  async setMode(vfo: VfoName, changes: Pick<ModeSetting, 'name' | 'isData'>): Promise<void> {
    const { parameters, tuning } = this.dependencies;
    const current = await this.getMode(vfo);
    const isChange = changes.name !== current.name || changes.isData !== current.isData;
    if (await this.isSelected(vfo)) {
      await requireAccepted(tuning.setMode(changes), 'mode');
      // Clients read the passband back at once, before the next poll.
      if (isChange) await parameters.read('filterWidthIndex');
    } else {
      if (isChange) await this.stopSplitTransmission();
      await requireAccepted(parameters.write('modeB', { ...current, ...changes }), 'modeB');
    }
  }

  /** Sets the selected VFO to the nearest width, or to the nearest of a mode's fixed filters. */
  async setPassband(widthHz: number): Promise<void> {
    const mode = await this.getValue('mode');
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
    if (isSplit === (await this.getValue('isSplit'))) return;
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

  handleClientLoss(): void {
    if (this.isTransmitOwner) this.dependencies.transmit.stop('ownerDisconnected');
  }

  get isTransmitOwner(): boolean {
    return this.dependencies.transmit.store.getState().owner === 'cat';
  }

  private async stopSplitTransmission(): Promise<void> {
    if (await this.getValue('isSplit')) this.dependencies.transmit.stop('retuned');
  }

  /** Resolves to whether the app has a real value. A refused parameter is left to the app's polls. */
  private async loadParameter(name: ParameterName): Promise<boolean> {
    const { parameters } = this.dependencies;
    this.requireLink();
    if (!this.hasValue(name) && parameters.getRefusalCount(name) === 0) await parameters.read(name);
    return this.hasValue(name);
  }

  private hasValue(name: ParameterName): boolean {
    const { knownNames } = this.dependencies.parameters.capabilities.getState();
    return knownNames.includes(name) || !this.hasParameter(name);
  }

  private requireLink(): void {
    this.getModel();
  }

  private requireParameter(name: ParameterName): void {
    const model = this.getModel();
    if (!this.hasParameter(name)) {
      throw new RigctlError('notAvailable', `The ${model.name} has no parameter ${name}`);
    }
  }
}
