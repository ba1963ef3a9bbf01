import type { ModeSetting } from './radioModes';

export type AgcSpeed = 'fast' | 'mid' | 'slow';

/** The app's copy of the radio's settings and meters. VFO A is the selected VFO. */
export interface RadioState {
  frequencyHz: number;
  mode: ModeSetting;
  frequencyBHz: number;
  modeB: ModeSetting;
  isSplit: boolean;
  filterWidthIndex: number;
  agcSpeed: AgcSpeed;
  squelchPercent: number;
  rfPowerPercent: number;
  scopeHalfSpanHz: number;
  /** As the radio reports it, whoever keyed it. */
  isTransmitting: boolean;
  /** Relative to S9; one S unit is 6 dB. */
  signalDb: number;
  /** Of the rated power. */
  outputPowerPercent: number;
  swr: number;
  alcPercent: number;
}

export type ParameterName = keyof RadioState;

export const S0_SIGNAL_DB = -54;

export const INITIAL_RADIO_STATE: RadioState = {
  frequencyHz: 0,
  mode: { name: 'USB', isData: false, filterNumber: 1 },
  frequencyBHz: 0,
  modeB: { name: 'USB', isData: false, filterNumber: 1 },
  isSplit: false,
  filterWidthIndex: 28,
  agcSpeed: 'mid',
  squelchPercent: 0,
  rfPowerPercent: 0,
  scopeHalfSpanHz: 25_000,
  isTransmitting: false,
  signalDb: S0_SIGNAL_DB,
  outputPowerPercent: 0,
  swr: 1,
  alcPercent: 0,
};

export function getTransmitFrequencyHz(state: RadioState): number {
  return state.isSplit ? state.frequencyBHz : state.frequencyHz;
}
