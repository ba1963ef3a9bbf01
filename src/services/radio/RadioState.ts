import type { ModeSetting } from './radioModes';

export type AgcSpeed = 'fast' | 'mid' | 'slow';
export type ScopeSpeed = 'fast' | 'mid' | 'slow';
export type BreakIn = 'off' | 'semi' | 'full';
export type TunerState = 'off' | 'on' | 'tuning';

export const DUPLEX_DIRECTIONS = ['simplex', 'minus', 'plus'] as const;
export type Duplex = (typeof DUPLEX_DIRECTIONS)[number];

/**
 * The app's copy of the radio's settings and meters. VFO A is the selected VFO of the main
 * receiver. On an IC-7610, A is Main and B is Sub.
 */
export interface RadioState {
  /** Main receives the downlink, and Sub transmits the uplink. */
  isSatelliteMode: boolean;
  frequencyHz: number;
  mode: ModeSetting;
  /** As the radio reports it, whoever keyed it. */
  isTransmitting: boolean;
  frequencyBHz: number;
  modeB: ModeSetting;
  isSplit: boolean;
  duplex: Duplex;
  duplexOffsetHz: number;
  isXitOn: boolean;
  isRitOn: boolean;
  /** Shared by RIT and XIT. */
  ritOffsetHz: number;

  isDualWatch: boolean;
  isSubSelected: boolean;
  /** Only for a Sub receiver that is separate from VFO B. */
  frequencySubHz: number;
  modeSub: ModeSetting;
  subSquelchPercent: number;

  filterWidthIndex: number;
  /** Passband tuning, from -100 to 100. */
  pbt1Percent: number;
  pbt2Percent: number;
  agcSpeed: AgcSpeed;
  squelchPercent: number;
  isSquelchOpen: boolean;
  rfGainPercent: number;
  /** Indexes into the model's preamps and antennas. */
  preampIndex: number;
  antennaIndex: number;
  attenuatorDb: number;
  isNoiseBlankerOn: boolean;
  noiseBlankerPercent: number;
  isNoiseReductionOn: boolean;
  noiseReductionPercent: number;
  isAutoNotchOn: boolean;
  isManualNotchOn: boolean;
  notchPositionPercent: number;

  isToneOn: boolean;
  toneHz: number;
  isToneSquelchOn: boolean;
  toneSquelchHz: number;
  isDtcsOn: boolean;
  dtcs: DtcsSetting;

  rfPowerPercent: number;
  isCompressorOn: boolean;
  /** 0 to 10. */
  compressorLevel: number;
  tunerState: TunerState;
  keySpeedWpm: number;
  cwPitchHz: number;
  breakIn: BreakIn;

  scopeHalfSpanHz: number;
  scopeSpeed: ScopeSpeed;

  /** Relative to S9; one S unit is 6 dB. */
  signalDb: number;
  /** Of the rated power. */
  outputPowerPercent: number;
  swr: number;
  alcPercent: number;
  /** 0 until the radio has reported it. */
  supplyVolts: number;
}

export const DTCS_POLARITIES = ['NN', 'NR', 'RN', 'RR'] as const;

export interface DtcsSetting {
  /** The number that the three digits spell: 23 for code 023. */
  code: number;
  /** Normal or reversed, for transmit and then for receive. */
  polarity: (typeof DTCS_POLARITIES)[number];
}

export type ParameterName = keyof RadioState;
export type ParameterNameOf<TValue> = {
  [Name in ParameterName]: RadioState[Name] extends TValue ? Name : never;
}[ParameterName];

export const S0_SIGNAL_DB = -54;
export const MAX_RIT_OFFSET_HZ = 9_999;

const INITIAL_MODE: ModeSetting = { name: 'USB', isData: false, filterNumber: 1 };

/** The parameters are first read in this order: what Operate shows, then what its sheets show. */
export const INITIAL_RADIO_STATE: RadioState = {
  isSatelliteMode: false,
  frequencyHz: 0,
  mode: INITIAL_MODE,
  frequencyBHz: 0,
  modeB: INITIAL_MODE,
  filterWidthIndex: 28,
  agcSpeed: 'mid',
  rfPowerPercent: 0,
  squelchPercent: 0,
  tunerState: 'off',
  isTransmitting: false,
  isSplit: false,
  duplex: 'simplex',
  duplexOffsetHz: 0,
  isXitOn: false,
  ritOffsetHz: 0,
  isDualWatch: false,
  frequencySubHz: 0,
  modeSub: INITIAL_MODE,
  scopeHalfSpanHz: 25_000,
  isRitOn: false,
  isSubSelected: false,
  keySpeedWpm: 20,
  cwPitchHz: 600,
  breakIn: 'off',
  subSquelchPercent: 0,
  isSquelchOpen: true,
  isNoiseReductionOn: false,
  isNoiseBlankerOn: false,
  isAutoNotchOn: false,
  isManualNotchOn: false,
  preampIndex: 0,
  attenuatorDb: 0,
  isCompressorOn: false,
  isToneOn: false,
  isToneSquelchOn: false,
  isDtcsOn: false,
  toneHz: 88.5,
  toneSquelchHz: 88.5,
  dtcs: { code: 23, polarity: 'NN' },
  rfGainPercent: 100,
  antennaIndex: 0,
  pbt1Percent: 0,
  pbt2Percent: 0,
  noiseReductionPercent: 50,
  noiseBlankerPercent: 50,
  notchPositionPercent: 50,
  compressorLevel: 5,
  scopeSpeed: 'fast',
  supplyVolts: 0,
  signalDb: S0_SIGNAL_DB,
  swr: 1,
  outputPowerPercent: 0,
  alcPercent: 0,
};

/** Returns the transmit frequency minus the receive frequency. */
export function getDuplexShiftHz(duplex: Duplex, offsetHz: number): number {
  return { simplex: 0, minus: -offsetHz, plus: offsetHz }[duplex];
}

export function getReceiveFrequencyHz(state: RadioState): number {
  return state.frequencyHz + (state.isRitOn ? state.ritOffsetHz : 0);
}

export function getTransmitFrequencyHz(state: RadioState): number {
  if (state.isSatelliteMode) return state.frequencySubHz;
  const xitOffsetHz = state.isXitOn ? state.ritOffsetHz : 0;
  if (state.isSplit) return state.frequencyBHz + xitOffsetHz;
  return state.frequencyHz + getDuplexShiftHz(state.duplex, state.duplexOffsetHz) + xitOffsetHz;
}

export function isSquelchInUse(state: RadioState): boolean {
  return (
    state.squelchPercent > 0 ||
    state.isToneSquelchOn ||
    state.isDtcsOn ||
    (state.isDualWatch && state.subSquelchPercent > 0)
  );
}
