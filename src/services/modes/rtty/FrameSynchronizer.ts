import { SampleHistory } from '../../dsp/SampleHistory';
import { DATA_BIT_COUNT } from './rttyFormat';
import { HISTORY_LENGTH } from './ToneDetector';

const { abs, round } = Math;

/** The start bit, the data bits and the first stop bit. */
const FRAME_BIT_COUNT = DATA_BIT_COUNT + 2;
const DECISION_DELAY_BITS = 24;

// Penalties, in units of the score of one clean bit.
const STOP_LENGTHS = [
  { extraBits: 0, penalty: 0.5 },
  { extraBits: 0.5, penalty: 0 },
  { extraBits: 1, penalty: 0.5 },
];
const SLIP_PENALTY = 0.35;
const PAUSE_PENALTY = 1.2;

export interface Frame {
  code: number;
  /** The sample index of each bit, from the start bit to the stop bit. */
  bitIndexes: number[];
}

/**
 * Finds the sequence of frames that best explains the soft bits, by dynamic programming. It favours
 * frames that follow each other directly, so a damaged start bit does not lose the character clock.
 */
export class FrameSynchronizer {
  private readonly softBits = new SampleHistory(HISTORY_LENGTH);
  /** For a frame that ends at each index: the score of its best path, and the preceding frame. */
  private readonly frameScores = new SampleHistory(HISTORY_LENGTH);
  private readonly previousFrameEnds = new SampleHistory(HISTORY_LENGTH);
  /** The same for a path that is between frames at each index. */
  private readonly idleScores = new SampleHistory(HISTORY_LENGTH);
  private readonly idleFrameEnds = new SampleHistory(HISTORY_LENGTH);
  /** The distance of each bit from the end of its frame. */
  private readonly bitDelays: number[];
  private readonly frameLength: number;
  private readonly periods: { length: number; extraBits: number; penalty: number }[];
  private reportedEndIndex = 0;

  constructor(
    private readonly samplesPerBit: number,
    private readonly onFrame: (frame: Frame) => void,
  ) {
    this.frameLength = round(FRAME_BIT_COUNT * samplesPerBit);
    this.bitDelays = Array.from({ length: FRAME_BIT_COUNT }, (_, bitIndex) =>
      round((FRAME_BIT_COUNT - 1 - bitIndex) * samplesPerBit),
    );
    this.periods = STOP_LENGTHS.flatMap(({ extraBits, penalty }) =>
      [-1, 0, 1].map((slip) => ({
        length: round((FRAME_BIT_COUNT + extraBits) * samplesPerBit) + slip,
        extraBits,
        penalty: penalty + abs(slip) * SLIP_PENALTY,
      })),
    );
  }

  /** The number of bits since the latest reported frame. */
  get idleBitCount(): number {
    const elapsedBits = (this.softBits.lastIndex - this.reportedEndIndex) / this.samplesPerBit;
    return elapsedBits - DECISION_DELAY_BITS;
  }

  addSoftBit(softBit: number): void {
    const { softBits, frameScores, idleScores, idleFrameEnds } = this;
    softBits.addValue(softBit);
    const index = softBits.lastIndex;
    this.scoreFrameEndingAt(index);

    const idleScore = idleScores.getValue(index - 1) + softBit / this.samplesPerBit;
    const isFrameBetter = frameScores.getValue(index) > idleScore;
    idleScores.addValue(isFrameBetter ? frameScores.getValue(index) : idleScore);
    idleFrameEnds.addValue(isFrameBetter ? index : idleFrameEnds.getValue(index - 1));
    if (index % this.frameLength === 0) this.reportFrames(idleFrameEnds.getValue(index));
  }

  private scoreFrameEndingAt(endIndex: number): void {
    const { softBits, frameScores, bitDelays, periods } = this;
    const startIndex = endIndex - this.frameLength;
    let pathScore = this.idleScores.getValue(startIndex) - PAUSE_PENALTY;
    let previousEndIndex = this.idleFrameEnds.getValue(startIndex);
    const precedingBit = softBits.getValue(startIndex);
    for (let index = 0; index < periods.length; index++) {
      const { length, extraBits, penalty } = periods[index];
      const score = frameScores.getValue(endIndex - length) + extraBits * precedingBit - penalty;
      if (score <= pathScore) continue;
      pathScore = score;
      previousEndIndex = endIndex - length;
    }

    let frameScore = softBits.getValue(endIndex) - softBits.getValue(endIndex - bitDelays[0]);
    for (let bitIndex = 1; bitIndex <= DATA_BIT_COUNT; bitIndex++) {
      frameScore += abs(softBits.getValue(endIndex - bitDelays[bitIndex]));
    }
    frameScores.addValue(pathScore + frameScore);
    this.previousFrameEnds.addValue(previousEndIndex);
  }

  /** Reports, oldest first, the new frames on the path to endIndex that are old enough to decide. */
  private reportFrames(endIndex: number): void {
    const { softBits, samplesPerBit, bitDelays } = this;
    const age = softBits.lastIndex - endIndex;
    if (endIndex - bitDelays[1] <= this.reportedEndIndex || age > HISTORY_LENGTH / 2) return;
    this.reportFrames(this.previousFrameEnds.getValue(endIndex));
    if (age < DECISION_DELAY_BITS * samplesPerBit) return;

    const bitIndexes = bitDelays.map((delay) => endIndex - delay);
    const code = bitIndexes
      .slice(1, -1)
      .reduceRight((bits, index) => 2 * bits + Number(softBits.getValue(index) > 0), 0);
    this.reportedEndIndex = endIndex;
    this.onFrame({ code, bitIndexes });
  }
}
