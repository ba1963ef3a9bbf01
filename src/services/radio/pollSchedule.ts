import { findBand } from '../bandPlan/bands';
import {
  INITIAL_RADIO_STATE,
  isSquelchInUse,
  type ParameterName,
  type RadioState,
} from './RadioState';

type PollIntervalsMs = Partial<Record<ParameterName, number>>;

export const PARAMETER_NAMES = Object.keys(INITIAL_RADIO_STATE) as ParameterName[];
export const TRANSMIT_METERS: readonly ParameterName[] = [
  'outputPowerPercent',
  'swr',
  'alcPercent',
];

const SETTING_INTERVAL_MS = 6_000;
const RECEIVE_INTERVALS_MS: PollIntervalsMs = {
  signalDb: 120,
  isSquelchOpen: 100,
  isTransmitting: 400,
  frequencyHz: 1_000,
  mode: 1_000,
  isSubSelected: 1_000,
  isSatelliteMode: 2_000,
  frequencyBHz: 2_000,
  isSplit: 2_000,
};
/** The list is short, so that the meters keep their share of a slow link. */
const TRANSMIT_INTERVALS_MS: PollIntervalsMs = {
  swr: 150,
  outputPowerPercent: 150,
  alcPercent: 300,
  isTransmitting: 400,
  frequencyHz: 1_500,
  supplyVolts: 2_000,
  tunerState: 3_000,
  mode: SETTING_INTERVAL_MS,
  rfPowerPercent: SETTING_INTERVAL_MS,
};
const TUNER_CYCLE_INTERVAL_MS = 150;

/** When the selected value changes, the radio may have changed the named parameters with it. */
export const DEPENDENCIES: [(state: RadioState) => unknown, readonly ParameterName[]][] = [
  [
    (state) => state.mode,
    ['filterWidthIndex', 'agcSpeed', 'pbt1Percent', 'pbt2Percent', 'isCompressorOn'],
  ],
  [
    (state) => findBand(state.frequencyHz),
    [
      'duplex',
      'duplexOffsetHz',
      'rfPowerPercent',
      'tunerState',
      'preampIndex',
      'attenuatorDb',
      'antennaIndex',
    ],
  ],
  [(state) => state.isSplit, ['duplex', 'frequencyBHz']],
  [(state) => state.duplex, ['isSplit']],
  [(state) => state.isDualWatch, ['frequencySubHz', 'modeSub', 'subSquelchPercent']],
  [(state) => state.isTransmitting, [...TRANSMIT_METERS, 'tunerState']],
  [(state) => state.isSubSelected, PARAMETER_NAMES],
  [(state) => state.isSatelliteMode, PARAMETER_NAMES],
];

/** Returns undefined for a parameter that is not polled in state. */
export function getPollIntervalMs(name: ParameterName, state: RadioState): number | undefined {
  if (name === 'tunerState' && state.tunerState === 'tuning') return TUNER_CYCLE_INTERVAL_MS;
  if (state.isTransmitting) return TRANSMIT_INTERVALS_MS[name];
  if (TRANSMIT_METERS.includes(name)) return undefined;
  if (name === 'isSquelchOpen' && !isSquelchInUse(state)) return undefined;
  const isOfSub = name === 'frequencySubHz' || name === 'modeSub' || name === 'subSquelchPercent';
  if (isOfSub && !state.isDualWatch && !state.isSatelliteMode) return undefined;
  return RECEIVE_INTERVALS_MS[name] ?? SETTING_INTERVAL_MS;
}

/** Returns the meter that goes ahead of every other parameter once it is older than maxAgeMs. */
export function getPriorityMeter(state: RadioState): { name: ParameterName; maxAgeMs: number } {
  return state.isTransmitting
    ? { name: 'swr', maxAgeMs: 150 }
    : { name: 'signalDb', maxAgeMs: 500 };
}
