import { z } from 'zod';
import { type Band, BANDS, findBand, getVoiceSideband } from '../bandPlan/bands';
import type { Region } from '../bandPlan/region';
import { findSegment } from '../bandPlan/segments';
import type { CivClient } from '../civ/CivClient';
import { clamp, containsFrequency, roundToStep } from '../common/numbers';
import type { PreferenceStore, Storage } from '../storage/Storage';
import type { TransmitController } from '../transmit/TransmitController';
import type { RadioModel } from './models';
import type { RadioConnection } from './RadioConnection';
import {
  getFilterWidthHz,
  getPassband,
  isVoiceMode,
  type ModeSetting,
  type RadioMode,
} from './radioModes';
import type { RadioParameters } from './RadioParameters';

export const TUNING_STEPS_HZ = [
  1, 10, 50, 100, 500, 1_000, 5_000, 9_000, 10_000, 12_500, 25_000, 100_000,
];

const FINE_RESOLUTION_HZ = 40;

const tuningPreferencesSchema = z.object({ stepHz: z.int().positive() });

export function isInCoverage(model: RadioModel, frequencyHz: number): boolean {
  return model.coverage.some((range) => containsFrequency(range, frequencyHz));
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

  constructor(private readonly dependencies: TuningDependencies) {
    this.preferences = dependencies.storage.openPreferences({
      key: 'tuning',
      schema: tuningPreferencesSchema,
      defaults: { stepHz: 100 },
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
    return parameters.write('frequencyHz', Math.round(frequencyHz));
  }

  /** Tunes to the step nearest to frequencyHz, stopping at the edge of the current coverage. */
  tuneNear(frequencyHz: number): void {
    const { connection, parameters } = this.dependencies;
    const currentHz = parameters.store.getState().frequencyHz;
    const range = connection.model?.coverage.find((item) => containsFrequency(item, currentHz));
    if (!range) return;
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
    const { stepHz } = this.preferences.getState();
    const position = this.dependencies.parameters.store.getState().frequencyHz / stepHz;
    // From between two steps, the first step goes to the neighbouring one.
    const startIndex = stepCount > 0 ? Math.floor(position) : Math.ceil(position);
    this.tuneNear((startIndex + stepCount) * stepHz);
  }

  setMode(changes: Partial<ModeSetting>): Promise<boolean> {
    const { parameters, transmit } = this.dependencies;
    const current = parameters.store.getState().mode;
    const mode = { ...current, ...changes };
    if (mode.name !== current.name || mode.isData !== current.isData) transmit.stop('retuned');
    return parameters.write('mode', mode);
  }

  /** Goes to another signal, such as a spot or a memory. Throws as setFrequency does. */
  tuneTo(frequencyHz: number, mode: RadioMode, isData = false): Promise<boolean> {
    const { connection, transmit } = this.dependencies;
    transmit.stop('retuned');
    const hasDataMode = connection.model?.transmitter !== undefined;
    const writes = [
      this.setFrequency(frequencyHz),
      this.setMode({ name: mode, isData: isData && hasDataMode }),
    ];
    return Promise.all(writes).then((results) => results.every(Boolean));
  }

  selectBand({ defaultHz, lowerHz }: Band, region: Region): void {
    const frequencyHz = defaultHz ?? lowerHz;
    const isCwSegment = findSegment(region, frequencyHz)?.type === 'CW';
    void this.tuneTo(frequencyHz, isCwSegment ? 'CW' : getVoiceSideband(frequencyHz));
  }

  async swapVfos(): Promise<void> {
    const { connection, parameters, transmit } = this.dependencies;
    transmit.stop('retuned');
    if (connection.model?.swapCommand) return this.runVfoCommand(connection.model.swapCommand);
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
      await this.runVfoCommand(connection.model.equalizeCommand);
    else this.copyToVfoB();
  }

  private copyToVfoB(): void {
    const { parameters } = this.dependencies;
    const { frequencyHz, mode } = parameters.store.getState();
    void parameters.write('frequencyBHz', frequencyHz);
    void parameters.write('modeB', mode);
  }

  private async runVfoCommand(command: readonly number[]): Promise<void> {
    const { civ, parameters } = this.dependencies;
    const names = ['frequencyHz', 'mode', 'frequencyBHz', 'modeB'] as const;
    await Promise.all([civ.write(command), ...names.map((name) => parameters.read(name))]);
  }
}
