import type { CoreServices } from '../createCoreServices';
import { isRepeaterMode } from '../radio/radioModes';
import { type Duplex, getDuplexShiftHz, type RadioState } from '../radio/RadioState';
import type { SecondaryVfos } from './SecondaryVfos';
import { TONE_SWITCHES, type ToneSetting } from './tones';

export const MAX_DUPLEX_OFFSET_HZ = 99_999_900;

export interface DuplexSetting {
  duplex: Duplex;
  offsetHz: number;
}

export function createDuplexSetting(shiftHz: number): DuplexSetting {
  if (shiftHz === 0) return { duplex: 'simplex', offsetHz: 0 };
  return { duplex: shiftHz < 0 ? 'minus' : 'plus', offsetHz: Math.abs(shiftHz) };
}

/** Returns the transmit frequency minus the dial frequency, by split or by duplex. */
export function getShiftHz(state: RadioState): number {
  if (state.isSplit) return state.frequencyBHz - state.frequencyHz;
  return getDuplexShiftHz(state.duplex, state.duplexOffsetHz);
}

interface RepeaterDependencies extends Pick<CoreServices, 'parameters' | 'tuning'> {
  secondaryVfos: SecondaryVfos;
}

/**
 * Sets the shift and the tone of a repeater. Every value is sent even when it looks unchanged,
 * because the radio keeps them per band and the app's copy lags a band change.
 */
export class Repeater {
  constructor(private readonly dependencies: RepeaterDependencies) {}

  /** Uses split where the radio's duplex cannot give shiftHz. Resolves to whether it applies. */
  async setShift(shiftHz: number): Promise<boolean> {
    const { parameters, secondaryVfos, tuning } = this.dependencies;
    if (!parameters.hasParameter('isSplit')) return shiftHz === 0;
    const { duplex, offsetHz } = createDuplexSetting(shiftHz);
    const hasDuplex = parameters.hasParameter('duplex');
    const canUseDuplex =
      hasDuplex &&
      offsetHz <= MAX_DUPLEX_OFFSET_HZ &&
      isRepeaterMode(parameters.store.getState().mode.name);
    if (shiftHz !== 0 && !canUseDuplex) return secondaryVfos.startSplit(shiftHz);

    const writes = [tuning.retune('isSplit', false)];
    if (shiftHz !== 0) writes.push(parameters.write('duplexOffsetHz', offsetHz));
    if (hasDuplex) writes.push(parameters.write('duplex', duplex));
    return (await Promise.all(writes)).every(Boolean);
  }

  /** Resolves to false when the radio lacks or refuses the tone mode. */
  async setTone({ toneMode, toneHz, dtcs }: ToneSetting): Promise<boolean> {
    const { parameters } = this.dependencies;
    const selectedSwitch = TONE_SWITCHES.find((item) => item.toneMode === toneMode);
    const writes = TONE_SWITCHES.filter(
      (item) => item !== selectedSwitch && parameters.hasParameter(item.name),
    ).map(({ name }) => parameters.write(name, false));
    if (toneMode === 'tone' && toneHz) writes.push(parameters.write('toneHz', toneHz));
    if (toneMode === 'tsql' && toneHz) writes.push(parameters.write('toneSquelchHz', toneHz));
    if (toneMode === 'dtcs' && dtcs) writes.push(parameters.write('dtcs', dtcs));
    if (selectedSwitch) writes.push(parameters.write(selectedSwitch.name, true));
    return (await Promise.all(writes)).every(Boolean);
  }
}
