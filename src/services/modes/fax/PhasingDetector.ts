import {
  getNominalLineLength,
  LINE_RATES_LPM,
  type LineRateLpm,
  MARGIN_RATIO,
  WHITE_LEVEL,
} from './faxFormat';

const { abs, round, sqrt } = Math;

const SMOOTHING_LENGTH = 24;
const EDGE_THRESHOLD = (SMOOTHING_LENGTH * WHITE_LEVEL) / 2;
const MIN_PULSE_LENGTH = 40;
const MAX_BACKGROUND_LEVEL = 0.35 * WHITE_LEVEL;
/** As shares of a line. */
const WIDTH_TOLERANCE = 0.015;
const POSITION_TOLERANCE = 0.005;
const LOCK_PULSE_COUNT = 6;
/** After the lock, a fade may hide the pulses for this many lines. */
const MAX_GAP_LINE_COUNT = 6;

/** Positions count video samples since the detector was created. */
export interface Phasing {
  lineRateLpm: LineRateLpm;
  slantPpm: number;
  /** The standard error of slantPpm. */
  slantErrorPpm: number;
  /** The start of the line that follows the last phasing line so far. */
  endPosition: number;
}

interface Pulse {
  lineIndex: number;
  centerPosition: number;
}

/** Fits a straight line to the pulse positions by least squares. */
function fitPhasing(pulses: readonly Pulse[], lineRateLpm: LineRateLpm): Phasing {
  const getMean = (getValue: (pulse: Pulse) => number): number =>
    pulses.reduce((sum, pulse) => sum + getValue(pulse), 0) / pulses.length;
  const meanIndex = getMean((pulse) => pulse.lineIndex);
  const meanPosition = getMean((pulse) => pulse.centerPosition);
  const indexVariance = getMean((pulse) => (pulse.lineIndex - meanIndex) ** 2);
  const lineLength =
    getMean((pulse) => (pulse.lineIndex - meanIndex) * (pulse.centerPosition - meanPosition)) /
    indexVariance;
  const getPosition = (lineIndex: number): number =>
    meanPosition + (lineIndex - meanIndex) * lineLength;
  const residualVariance = getMean(
    (pulse) => (pulse.centerPosition - getPosition(pulse.lineIndex)) ** 2,
  );
  const ppmPerSample = 1e6 / getNominalLineLength(lineRateLpm);
  return {
    lineRateLpm,
    slantPpm: ppmPerSample * lineLength - 1e6,
    slantErrorPpm: ppmPerSample * sqrt(residualVariance / (indexVariance * (pulses.length - 2))),
    endPosition: getPosition(pulses[pulses.length - 1].lineIndex + 1),
  };
}

/** Finds the line rate, slant and line start from the white pulses that precede a chart. */
export class PhasingDetector {
  private readonly recentLevels = new Uint8Array(SMOOTHING_LENGTH);
  private recentSum = 0;
  private position = 0;
  private risePosition = 0;
  private backgroundSum = 0;
  private backgroundLength = 0;
  private pulses: Pulse[] = [];
  private lineRateLpm?: LineRateLpm;

  /** onPhasing is called at every pulse from the lock on. */
  constructor(private readonly onPhasing: (phasing: Phasing) => void) {}

  addVideo(video: Uint8ClampedArray): void {
    const { recentLevels } = this;
    for (let index = 0; index < video.length; index++) {
      const ringIndex = this.position++ % SMOOTHING_LENGTH;
      const previousSum = this.recentSum;
      const sum = previousSum + video[index] - recentLevels[ringIndex];
      recentLevels[ringIndex] = video[index];
      this.recentSum = sum;
      const isWhite = sum > EDGE_THRESHOLD;
      if (!isWhite) {
        this.backgroundSum += video[index];
        this.backgroundLength++;
      }
      if (isWhite === previousSum > EDGE_THRESHOLD) continue;

      const overshoot = (sum - EDGE_THRESHOLD) / (sum - previousSum);
      const edgePosition = this.position - overshoot - SMOOTHING_LENGTH / 2;
      if (isWhite) this.risePosition = edgePosition;
      else this.addPulse(edgePosition - this.risePosition);
    }
  }

  private addPulse(length: number): void {
    if (length < MIN_PULSE_LENGTH) return;
    const centerPosition = this.risePosition + length / 2;
    const isAfterBlack = this.backgroundSum < MAX_BACKGROUND_LEVEL * this.backgroundLength;
    this.backgroundSum = 0;
    this.backgroundLength = 0;

    const lineRateLpm = LINE_RATES_LPM.find(
      (rate) => isAfterBlack && this.countElapsedLines(centerPosition, length, rate) > 0,
    );
    if (lineRateLpm === undefined) {
      if (!this.isLocked(centerPosition)) this.pulses = [{ lineIndex: 0, centerPosition }];
      return;
    }
    const lineIndex =
      this.pulses[this.pulses.length - 1].lineIndex +
      this.countElapsedLines(centerPosition, length, lineRateLpm);
    this.lineRateLpm = lineRateLpm;
    this.pulses.push({ lineIndex, centerPosition });
    if (this.isLocked(centerPosition)) this.onPhasing(fitPhasing(this.pulses, lineRateLpm));
  }

  private isLocked(position: number): boolean {
    const { pulses, lineRateLpm } = this;
    if (lineRateLpm === undefined || pulses.length < LOCK_PULSE_COUNT) return false;
    const distance = position - pulses[pulses.length - 1].centerPosition;
    return round(distance / getNominalLineLength(lineRateLpm)) <= MAX_GAP_LINE_COUNT;
  }

  /** Returns the lines since the last pulse, or 0 if this one does not continue the series. */
  private countElapsedLines(position: number, length: number, lineRateLpm: LineRateLpm): number {
    const { pulses } = this;
    if (pulses.length === 0 || (pulses.length > 1 && lineRateLpm !== this.lineRateLpm)) return 0;
    const lineLength = getNominalLineLength(lineRateLpm);
    const distance = (position - pulses[pulses.length - 1].centerPosition) / lineLength;
    const lineCount = round(distance);
    const isMatch =
      abs(distance - lineCount) < POSITION_TOLERANCE &&
      abs(length / lineLength - MARGIN_RATIO) < WIDTH_TOLERANCE &&
      (lineCount === 1 || this.isLocked(position));
    return isMatch ? lineCount : 0;
  }
}
