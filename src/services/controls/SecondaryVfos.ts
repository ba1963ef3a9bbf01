import { findBand } from '../bandPlan/bands';
import type { CoreServices } from '../createCoreServices';
import type { RadioMode } from '../radio/radioModes';
import type { RadioState } from '../radio/RadioState';

/** The parameters of each VFO besides A. "Sub" exists only where it is separate from B. */
export const SECONDARY_VFOS = {
  B: { frequencyName: 'frequencyBHz', modeName: 'modeB' },
  Sub: { frequencyName: 'frequencySubHz', modeName: 'modeSub' },
} as const;

export type SecondaryVfo = keyof typeof SECONDARY_VFOS;

export function getTransmitVfo({ isSatelliteMode, isSplit }: RadioState): 'A' | SecondaryVfo {
  if (isSatelliteMode) return 'Sub';
  return isSplit ? 'B' : 'A';
}

/** Tunes VFO B and the Sub receiver without disturbing VFO A. */
export class SecondaryVfos {
  constructor(private readonly dependencies: Pick<CoreServices, 'parameters' | 'tuning'>) {}

  /** Returns whether frequencyHz is in Main's band, which a separate Sub cannot share. */
  isBandTaken(vfo: SecondaryVfo, frequencyHz: number): boolean {
    const mainHz = this.dependencies.parameters.store.getState().frequencyHz;
    return vfo === 'Sub' && findBand(frequencyHz) === findBand(mainHz);
  }

  setFrequency(vfo: SecondaryVfo, frequencyHz: number): Promise<boolean> {
    return this.dependencies.tuning.retune(SECONDARY_VFOS[vfo].frequencyName, frequencyHz);
  }

  setMode(vfo: SecondaryVfo, name: RadioMode): Promise<boolean> {
    const { parameters, tuning } = this.dependencies;
    const { modeName } = SECONDARY_VFOS[vfo];
    return tuning.retune(modeName, {
      ...parameters.store.getState()[modeName],
      name,
      isData: false,
    });
  }

  tuneBySteps(vfo: SecondaryVfo, stepCount: number): void {
    const { parameters, tuning } = this.dependencies;
    const { frequencyName } = SECONDARY_VFOS[vfo];
    const frequencyHz = tuning.addSteps(parameters.store.getState()[frequencyName], stepCount);
    if (tuning.refuseIfLocked() || !tuning.canTuneTo(frequencyHz)) return;
    void parameters.write(frequencyName, frequencyHz);
  }

  /** Turns split on, with VFO B in the mode of VFO A and shiftHz above it. */
  async startSplit(shiftHz: number): Promise<boolean> {
    const { parameters, tuning } = this.dependencies;
    const { frequencyHz, mode } = parameters.store.getState();
    if (!tuning.canTuneTo(frequencyHz + shiftHz)) return false;
    const [isTuned, ...results] = await Promise.all([
      this.setFrequency('B', frequencyHz + shiftHz),
      tuning.retune('modeB', mode),
      tuning.retune('isSplit', true),
    ]);
    // Split would otherwise transmit on the previous frequency of VFO B.
    if (!isTuned) await tuning.retune('isSplit', false);
    return isTuned && results.every(Boolean);
  }
}
