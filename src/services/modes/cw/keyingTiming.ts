import { clamp } from '../../common/numbers';
import { TICK_RATE_HZ } from './KeyingEnvelope';
import { getDitSeconds } from './morse';

const { exp, log, max, PI, sqrt } = Math;

type Interval = 'dit' | 'dah' | 'elementGap' | 'characterGap' | 'wordGap';

/** What is known of one sender's timing. Durations are log-normal, so lengths are logarithms. */
export interface Timing {
  /** The mean of a dit and an element gap, in ticks. */
  logUnit: number;
  /** The uncertainty of logUnit, as in a Kalman filter. */
  unitVariance: number;
  /** By how much a dit is longer, and an element gap shorter, than the unit. */
  logWeight: number;
  logDahRatio: number;
  /** The uncertainty of logWeight and logDahRatio. */
  ratioVariance: number;
  logCharacterGapRatio: number;
  characterGapVariance: number;
  /** Scales the variance of every interval: small for a machine, and above 1 for a rough hand. */
  irregularity: number;
}

const getLogUnit = (speedWpm: number): number => log(getDitSeconds(speedWpm) * TICK_RATE_HZ);

export const UNKNOWN_TIMING: Timing = {
  logUnit: getLogUnit(21),
  unitVariance: 0.25,
  logWeight: 0,
  logDahRatio: log(3),
  ratioVariance: 0.03,
  logCharacterGapRatio: log(3.1),
  characterGapVariance: 0.1,
  irregularity: 0.8,
};

/** The variance of the logarithm of each duration, for an average hand. */
const VARIANCES: Record<Interval, number> = {
  dit: 0.05,
  dah: 0.02,
  elementGap: 0.07,
  characterGap: 0.05,
  wordGap: 0.08,
};
const MIN_LOG_UNIT = getLogUnit(60);
const MAX_LOG_UNIT = getLogUnit(4);
/** To a character gap. Most operators leave less than the standard 7 to 3. */
const LOG_WORD_GAP_RATIO = log(2.05);
const UNIT_DRIFT_VARIANCE = 0.0002;
const CHARACTER_GAP_DRIFT_VARIANCE = 0.0005;
const RATIO_DRIFT_VARIANCE = 0.00005;
const IRREGULARITY_GAIN = 0.04;
/** Of Student's t distribution, whose tails admit the occasional slip of a hand. */
const DEGREES_OF_FREEDOM = 8;
/** The log density, over the logarithm of its length, of a pause that exceeds a word gap. */
const PAUSE_LOG_DENSITY = -2;

export function getSpeedWpm({ logUnit }: Timing): number {
  return exp(getLogUnit(1) - logUnit);
}

function getExpectedLogLength(timing: Timing, interval: Interval): number {
  switch (interval) {
    case 'dit':
      return timing.logUnit + timing.logWeight;
    case 'dah':
      return timing.logUnit + timing.logDahRatio;
    case 'elementGap':
      return timing.logUnit - timing.logWeight;
    case 'characterGap':
      return timing.logUnit + timing.logCharacterGapRatio;
    case 'wordGap':
      return timing.logUnit + timing.logCharacterGapRatio + LOG_WORD_GAP_RATIO;
  }
}

function isSpacing(interval: Interval): boolean {
  return interval === 'characterGap' || interval === 'wordGap';
}

function getVariance(timing: Timing, interval: Interval): number {
  // An electronic keyer times the elements, but the hand still times the spacing.
  return isSpacing(interval)
    ? timing.unitVariance + timing.characterGapVariance + VARIANCES[interval]
    : timing.unitVariance + timing.ratioVariance + timing.irregularity * VARIANCES[interval];
}

/** Returns the log probability that interval lasts exp(logLength) ticks. */
export function scoreInterval(timing: Timing, interval: Interval, logLength: number): number {
  const error = logLength - getExpectedLogLength(timing, interval);
  const variance = getVariance(timing, interval);
  const logDensity =
    -0.5 * log(2 * PI * variance) -
    0.5 * (DEGREES_OF_FREEDOM + 1) * log(1 + (error * error) / (DEGREES_OF_FREEDOM * variance));
  const isPause = interval === 'wordGap' && error > 0;
  return (isPause ? max(logDensity, PAUSE_LOG_DENSITY) : logDensity) - logLength;
}

/** Returns what is known after interval has lasted exp(logLength) ticks. */
export function updateTiming(timing: Timing, interval: Interval, logLength: number): Timing {
  if (interval === 'wordGap') return timing;
  let { logUnit, unitVariance, logWeight, logDahRatio, ratioVariance, irregularity } = timing;
  let { logCharacterGapRatio, characterGapVariance } = timing;
  const variance = getVariance(timing, interval);
  const maxError = 3 * sqrt(variance);
  const error = clamp(logLength - getExpectedLogLength(timing, interval), -maxError, maxError);

  const unitGain = unitVariance / variance;
  logUnit = clamp(logUnit + unitGain * error, MIN_LOG_UNIT, MAX_LOG_UNIT);
  unitVariance = (1 - unitGain) * unitVariance + UNIT_DRIFT_VARIANCE;

  if (interval === 'characterGap') {
    const gain = characterGapVariance / variance;
    logCharacterGapRatio = max(log(2), logCharacterGapRatio + gain * error);
    characterGapVariance = (1 - gain) * characterGapVariance + CHARACTER_GAP_DRIFT_VARIANCE;
  } else {
    const gain = ratioVariance / variance;
    const ratioStep = gain * error;
    // Each interval measures only one of the two ratios.
    ratioVariance = (1 - gain / 2) * ratioVariance + RATIO_DRIFT_VARIANCE;
    if (interval === 'dah') logDahRatio = clamp(logDahRatio + ratioStep, log(2), log(5));
    else logWeight = clamp(logWeight + (interval === 'dit' ? ratioStep : -ratioStep), -0.5, 0.5);
    irregularity *= 1 + IRREGULARITY_GAIN * ((error * error) / variance - 1);
  }
  return {
    logUnit,
    unitVariance,
    logWeight,
    logDahRatio,
    ratioVariance,
    logCharacterGapRatio,
    characterGapVariance,
    irregularity: clamp(irregularity, 0.2, 1.5),
  };
}
