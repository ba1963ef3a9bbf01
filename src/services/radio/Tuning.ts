import { z } from 'zod';
import { type Band, BANDS, findBand } from '../bandPlan/bands';
import type { Region } from '../bandPlan/region';
import { findSegment } from '../bandPlan/segments';
import type { CivClient } from '../civ/CivClient';
import { COMMAND } from '../civ/commands';
import { Emitter } from '../common/Emitter';
import { clamp, roundToStep } from '../common/numbers';
import type { PreferenceStore, Storage } from '../storage/Storage';
import type { TransmitController } from '../transmit/TransmitController';
import { BandStack } from './BandStack';
import { COMMON_MODES, findCoverageRange, isInCoverage, type RadioModel } from './models';
import type { RadioConnection } from './RadioConnection';
import {
  getFilterWidthHz,
  getPassband,
  isDataCapableMode,
  isRepeaterMode,
  isVoiceMode,
  type ModeSetting,
  type RadioMode,
} from './radioModes';
import type { RadioParameters, WritableParameterName } from './RadioParameters';
import { MAX_RIT_OFFSET_HZ, type RadioState } from './RadioState';

export const TUNING_STEPS_HZ = [
  1, 10, 50, 100, 500, 1_000, 5_000, 9_000, 10_000, 12_500, 25_000, 100_000,
];

const FINE_RESOLUTION_HZ = 40;
const VFO_PARAMETERS = ['frequencyHz', 'frequencyBHz', 'mode', 'modeB'] as const;
const MAIN_AND_SUB_PARAMETERS = ['frequencyHz', 'mode', 'frequencySubHz'] as const;

const tuningPreferencesSchema = z.object({ stepHz: z.int().positive(), isLocked: z.boolean() });

/** Returns the item stepCount positions after index, wrapping around at both ends. */
function getCyclicItem<TItem>(items: readonly TItem[], index: number, stepCount: number): TItem {
  return items[(((index + stepCount) % items.length) + items.length) % items.length];
}

/** Returns the amateur bands of region that model can receive. */
export function getAvailableBands(model: RadioModel, region: Region): Band[] {
  return BANDS.filter(
    ({ defaultHz }) =>
      defaultHz && isInCoverage(model, defaultHz) && findSegment(region, defaultHz),
  );
}

interface TuningDependencies {
  civ: CivClient;
  connection: RadioConnection;
  parameters: RadioParameters;
  storage: Storage;
  transmit: TransmitController;
}

/** Changes frequency, mode and VFO. A change of band, mode or VFO first stops any transmission. */
export class Tuning {
  readonly preferences: PreferenceStore<z.infer<typeof tuningPreferencesSchema>>;
  readonly bandStack: BandStack;
  private readonly lockedEmitter = new Emitter();
  /** Fires for each movement that the tuning lock has ignored. */
  readonly onLockedAttempt = this.lockedEmitter.subscribe;

  constructor(private readonly dependencies: TuningDependencies) {
    this.bandStack = new BandStack(dependencies.storage, dependencies.parameters);
    this.preferences = dependencies.storage.openPreferences({
      key: 'tuning',
      schema: tuningPreferencesSchema,
      defaults: { stepHz: 100, isLocked: false },
    });
  }

  /** Returns whether the connected radio covers frequencyHz. */
  canTuneTo(frequencyHz: number): boolean {
    const { model } = this.dependencies.connection;
    return model !== undefined && isInCoverage(model, frequencyHz);
  }

  /** Throws RangeError unless canTuneTo(frequencyHz). Resolves to whether the radio accepted it. */
  setFrequency(frequencyHz: number): Promise<boolean> {
    const { connection, parameters, transmit } = this.dependencies;
    if (!this.canTuneTo(frequencyHz)) {
      throw new RangeError(
        `frequencyHz ${frequencyHz} is outside the coverage of ${connection.model?.name}`,
      );
    }
    if (findBand(frequencyHz) !== findBand(parameters.store.getState().frequencyHz)) {
      transmit.stop('retuned');
    }
    if (this.isBandOfSub(frequencyHz)) void this.exchangeMainAndSub();
    return parameters.write('frequencyHz', Math.round(frequencyHz));
  }

  /** Unless locked, tunes to the step nearest to frequencyHz within the current coverage range. */
  tuneNear(frequencyHz: number): void {
    const { connection, parameters } = this.dependencies;
    const currentHz = parameters.store.getState().frequencyHz;
    const range = connection.model && findCoverageRange(connection.model, currentHz);
    if (!range || this.refuseIfLocked()) return;
    const roundedHz = roundToStep(frequencyHz, this.preferences.getState().stepHz);
    const targetHz = clamp(roundedHz, range.lowerHz, range.upperHz);
    if (targetHz !== currentHz) void this.setFrequency(targetHz);
  }

  /** Tunes to the signal at signalHz, a frequency picked on a display with resolutionHz. */
  centerPassbandOn(signalHz: number, resolutionHz: number): void {
    const { mode, filterWidthIndex } = this.dependencies.parameters.store.getState();
    const { lowerHz, upperHz } = getPassband(mode.name, getFilterWidthHz(mode, filterWidthIndex));
    const dialHz = signalHz - (lowerHz + upperHz) / 2;
    // Voice stations keep to whole kilohertz, which a finger cannot hit on a wide span.
    const shouldRound = isVoiceMode(mode.name) && resolutionHz > FINE_RESOLUTION_HZ;
    this.tuneNear(shouldRound ? roundToStep(dialHz, 1_000) : dialHz);
  }

  tuneBySteps(stepCount: number): void {
    const { frequencyHz } = this.dependencies.parameters.store.getState();
    this.tuneNear(this.addSteps(frequencyHz, stepCount));
  }

  /** From between two steps, the first step goes to the neighbouring one. */
  addSteps(frequencyHz: number, stepCount: number): number {
    const { stepHz } = this.preferences.getState();
    const position = frequencyHz / stepHz;
    return ((stepCount > 0 ? Math.floor(position) : Math.ceil(position)) + stepCount) * stepHz;
  }

  shiftRitOffset(changeHz: number): void {
    const { parameters } = this.dependencies;
    const offsetHz = parameters.store.getState().ritOffsetHz + changeHz;
    void parameters.write('ritOffsetHz', clamp(offsetHz, -MAX_RIT_OFFSET_HZ, MAX_RIT_OFFSET_HZ));
  }

  setMode(changes: Partial<ModeSetting>): Promise<boolean> {
    const { parameters, transmit } = this.dependencies;
    const current = parameters.store.getState().mode;
    const mode = { ...current, ...changes };
    if (mode.name !== current.name || mode.isData !== current.isData) transmit.stop('retuned');
    return parameters.write('mode', mode);
  }

  /** Goes to another signal, such as a spot or a memory. Throws as setFrequency does. */
  tuneTo(
    frequencyHz: number,
    mode: RadioMode,
    isData = false,
    { filterNumber, shouldKeepDuplex }: { filterNumber?: number; shouldKeepDuplex?: boolean } = {},
  ): Promise<boolean> {
    const { connection, parameters, transmit } = this.dependencies;
    transmit.stop('retuned');
    const state = parameters.store.getState();
    const hasDataMode = connection.model?.transmitter !== undefined && isDataCapableMode(mode);
    const writes = [
      this.setFrequency(frequencyHz),
      this.setMode({
        name: mode,
        isData: isData && hasDataMode,
        filterNumber: filterNumber ?? state.mode.filterNumber,
      }),
    ];
    // The split or duplex of the previous signal would put the reply on another frequency.
    if (state.isSplit && !state.isSatelliteMode) writes.push(parameters.write('isSplit', false));
    if (state.duplex !== 'simplex' && !shouldKeepDuplex) {
      writes.push(parameters.write('duplex', 'simplex'));
    }
    return Promise.all(writes).then((results) => results.every(Boolean));
  }

  /** Returns to the last frequency and mode used on band. */
  selectBand(band: Band, region: Region): void {
    const { model } = this.dependencies.connection;
    if (!model) return;
    const { frequencyHz, mode } = this.bandStack.getEntry(band, model, region);
    void this.tuneTo(frequencyHz, mode.name, mode.isData, {
      filterNumber: mode.filterNumber,
      // The radio keeps the duplex of each band.
      shouldKeepDuplex: isRepeaterMode(mode.name),
    });
  }

  /** Unless locked, selects the next band above or below, wrapping around. */
  stepBand(direction: 1 | -1, region: Region): void {
    const { connection, parameters } = this.dependencies;
    if (!connection.model || this.refuseIfLocked()) return;
    const { frequencyHz } = parameters.store.getState();
    const bands = getAvailableBands(connection.model, region);
    const band =
      direction > 0
        ? (bands.find(({ lowerHz }) => lowerHz > frequencyHz) ?? bands[0])
        : (bands.findLast(({ upperHz }) => upperHz < frequencyHz) ?? bands[bands.length - 1]);
    this.selectBand(band, region);
  }

  /** Selects the next or previous of the modes that every band offers, wrapping around. */
  stepMode(direction: 1 | -1): void {
    const index = COMMON_MODES.indexOf(this.dependencies.parameters.store.getState().mode.name);
    void this.setMode({ name: getCyclicItem(COMMON_MODES, index, direction), isData: false });
  }

  /** Selects the next larger or smaller tuning step, wrapping around. */
  stepTuningStep(direction: 1 | -1): void {
    const index = TUNING_STEPS_HZ.indexOf(this.preferences.getState().stepHz);
    this.preferences.update({ stepHz: getCyclicItem(TUNING_STEPS_HZ, index, direction) });
  }

  /** Stops any transmission, then writes a parameter that can make the transmit frequency jump. */
  retune<Name extends WritableParameterName>(
    name: Name,
    value: RadioState[Name],
  ): Promise<boolean> {
    this.dependencies.transmit.stop('retuned');
    return this.dependencies.parameters.write(name, value);
  }

  exchangeMainAndSub(): Promise<void> {
    const { parameters, transmit } = this.dependencies;
    const { frequencyHz, mode } = parameters.store.getState();
    transmit.stop('retuned');
    parameters.applyReportedValue('frequencySubHz', frequencyHz);
    parameters.applyReportedValue('modeSub', mode);
    return parameters.runCommand(COMMAND.exchangeMainAndSub, MAIN_AND_SUB_PARAMETERS);
  }

  async swapVfos(): Promise<void> {
    const { connection, parameters, transmit } = this.dependencies;
    transmit.stop('retuned');
    if (connection.model?.swapCommand)
      return parameters.runCommand(connection.model.swapCommand, VFO_PARAMETERS);
    const { frequencyBHz, modeB } = parameters.store.getState();
    this.copyToVfoB();
    // A VFO B that the app keeps is empty until something has been copied to it.
    if (frequencyBHz === 0) return;
    await Promise.all([this.setFrequency(frequencyBHz), this.setMode(modeB)]);
  }

  async equalizeVfos(): Promise<void> {
    const { connection, parameters, transmit } = this.dependencies;
    if (parameters.store.getState().isSplit) transmit.stop('retuned');
    if (connection.model?.equalizeCommand)
      await parameters.runCommand(connection.model.equalizeCommand, VFO_PARAMETERS);
    else this.copyToVfoB();
  }

  /** Returns whether the tuning lock is on, and if so fires onLockedAttempt. */
  refuseIfLocked(): boolean {
    const { isLocked } = this.preferences.getState();
    if (isLocked) this.lockedEmitter.emit();
    return isLocked;
  }

  /** Main can reach the band of an active Sub only by an exchange of the two. */
  private isBandOfSub(frequencyHz: number): boolean {
    const { frequencySubHz, isDualWatch, isSatelliteMode } =
      this.dependencies.parameters.store.getState();
    const isSubActive = frequencySubHz > 0 && (isDualWatch || isSatelliteMode);
    return isSubActive && findBand(frequencyHz) === findBand(frequencySubHz);
  }

  private copyToVfoB(): void {
    const { parameters } = this.dependencies;
    const { frequencyHz, mode } = parameters.store.getState();
    void parameters.write('frequencyBHz', frequencyHz);
    void parameters.write('modeB', mode);
  }
}
