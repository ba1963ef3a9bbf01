import { type Edge, type KeyingEnvelope, type Mark, TICK_RATE_HZ } from './KeyingEnvelope';
import { scoreInterval, type Timing, UNKNOWN_TIMING, updateTiming } from './keyingTiming';
import { createMorseTree, getChildNode, type MorseNode } from './morseTree';

const { abs, log, max } = Math;

const BEAM_SIZE = 12;
/** A hypothesis this far below the best is dropped. Scores are log likelihood ratios to noise. */
const BEAM_MARGIN = 18;
const MAX_MARKS_PER_EDGE = 6;
const MIN_DISTINCT_TICKS = 4;
const MIN_INTERVAL_TICKS = 3;
const MAX_MARK_TICKS = TICK_RATE_HZ;
const GAPS = ['elementGap', 'characterGap', 'wordGap'] as const;
const ELEMENTS = ['dit', 'dah'] as const;
const GAP_LOG_PRIORS = { elementGap: 0, characterGap: log(0.75), wordGap: log(0.25) };
/** The score of a gap after which another station sends, with its own timing and strength. */
const NEW_SENDER_SCORE = -14;
const MIN_NEW_SENDER_GAP_TICKS = 0.15 * TICK_RATE_HZ;
/** The variance of the amplitude between marks, relative to its square. */
const FADING_VARIANCE = 0.04;
/** Of Student's t distribution, whose tails admit a fast fade. */
const FADING_DEGREES_OF_FREEDOM = 6;
/** A proposed edge also stands for the ticks next to it. */
const EDGE_TOLERANCE_SCORE = 1;
const MIN_MARK_SCORE = -2;
const AMPLITUDE_GAIN = 0.55;

/** A character, linked to those before it. */
export interface MorseCharacter {
  node: MorseNode;
  startTick: number;
  /** The end of its latest mark. */
  endTick: number;
  isWordStart: boolean;
  markCount: number;
  /** The sum of its marks' scores. */
  signalScore: number;
  previous?: MorseCharacter;
}

/** One reading of the signal so far. */
interface Hypothesis {
  score: number;
  timing: Timing;
  /** Of the recent marks, or 0 before a sender's first. */
  amplitude: number;
  /** The latest character, which further elements may still extend. */
  character: MorseCharacter;
}

/** Returns the log likelihood ratio of mark, from a sender of expectedAmplitude, to noise. */
function scoreMark({ amplitude, variance }: Mark, expectedAmplitude: number): number {
  const reference = expectedAmplitude || amplitude;
  const spread = variance + FADING_VARIANCE * reference * max(reference, amplitude);
  const error = amplitude - reference;
  const snr = (amplitude * amplitude) / variance;
  const mismatch =
    (FADING_DEGREES_OF_FREEDOM + 1) *
    log(1 + (error * error) / (FADING_DEGREES_OF_FREEDOM * spread));
  return 0.5 * (snr - mismatch - log(spread / variance)) + EDGE_TOLERANCE_SCORE;
}

/** Keeps the best hypotheses, and only one of those that would continue alike. */
function pruneHypotheses(hypotheses: Hypothesis[]): Hypothesis[] {
  hypotheses.sort((first, second) => second.score - first.score);
  const survivors: Hypothesis[] = [];
  for (const hypothesis of hypotheses) {
    if (survivors.length === BEAM_SIZE || hypothesis.score < hypotheses[0].score - BEAM_MARGIN)
      break;
    if (!survivors.some((survivor) => isEquivalent(survivor, hypothesis)))
      survivors.push(hypothesis);
  }
  return survivors;
}

function isEquivalent(first: Hypothesis, second: Hypothesis): boolean {
  return (
    first.character.node === second.character.node &&
    abs(first.character.endTick - second.character.endTick) < MIN_DISTINCT_TICKS &&
    (first.amplitude === 0) === (second.amplitude === 0) &&
    abs(first.timing.logUnit - second.timing.logUnit) < log(1.13) &&
    abs(first.timing.logCharacterGapRatio - second.timing.logCharacterGapRatio) < log(1.28)
  );
}

/**
 * A beam search for the Morse text that best explains the signal. It joins proposed edges into marks
 * and gaps. Every hypothesis learns its own speed, rhythm and amplitude, so no threshold is involved.
 */
export class MorseSearch {
  private readonly root = createMorseTree();
  /** The hypotheses in which the key is up now, best first. */
  private keyUpHypotheses: Hypothesis[] = [
    {
      score: 0,
      timing: UNKNOWN_TIMING,
      amplitude: 0,
      character: this.startCharacter(-Infinity, true),
    },
  ];
  /** For each recent rising edge, the hypotheses in which the key went down there, best first. */
  private keyDowns: { tick: number; hypotheses: Hypothesis[] }[] = [];

  constructor(private readonly envelope: Pick<KeyingEnvelope, 'measureMark'>) {}

  get bestHypothesis(): Hypothesis {
    return this.keyUpHypotheses[0];
  }

  addEdge({ type, tick }: Edge): void {
    this.keyDowns = this.keyDowns.filter((keyDown) => tick - keyDown.tick <= MAX_MARK_TICKS);
    if (type === 'rising') this.endGaps(tick);
    else this.endMarks(tick);
  }

  private endGaps(tick: number): void {
    const successors: Hypothesis[] = [];
    let minScore = -Infinity;
    for (const { score, timing, amplitude, character } of this.keyUpHypotheses) {
      const gapTicks = tick - character.endTick;
      if (gapTicks < MIN_INTERVAL_TICKS) continue;
      const { node, markCount } = character;
      const completedScore =
        markCount === 0 ? score : score + log(node.symbolWeight / node.prefixWeight);
      if (gapTicks >= MIN_NEW_SENDER_GAP_TICKS && completedScore + NEW_SENDER_SCORE > minScore) {
        successors.push({
          score: completedScore + NEW_SENDER_SCORE,
          timing: UNKNOWN_TIMING,
          amplitude: 0,
          character: this.startCharacter(tick, true, character),
        });
      }
      if (markCount === 0) continue;

      const logLength = log(gapTicks);
      for (const gap of GAPS) {
        const successorScore =
          (gap === 'elementGap' ? score : completedScore) +
          GAP_LOG_PRIORS[gap] +
          scoreInterval(timing, gap, logLength);
        if (successorScore < minScore) continue;
        minScore = max(minScore, successorScore - BEAM_MARGIN);
        successors.push({
          score: successorScore,
          timing: updateTiming(timing, gap, logLength),
          amplitude,
          character:
            gap === 'elementGap'
              ? character
              : this.startCharacter(tick, gap === 'wordGap', character),
        });
      }
    }
    if (successors.length > 0)
      this.keyDowns.push({ tick, hypotheses: pruneHypotheses(successors) });
  }

  private endMarks(endTick: number): void {
    const successors = [...this.keyUpHypotheses];
    let minScore = this.bestHypothesis.score - BEAM_MARGIN;
    const candidates = this.keyDowns
      .filter(({ tick }) => endTick - tick >= MIN_INTERVAL_TICKS)
      .map(({ tick, hypotheses }) => {
        const mark = this.envelope.measureMark(tick, endTick);
        const maxScore = hypotheses[0].score + scoreMark(mark, 0);
        return { hypotheses, mark, maxScore, logLength: log(endTick - tick) };
      })
      .sort((first, second) => second.maxScore - first.maxScore);

    for (const { hypotheses, mark, maxScore, logLength } of candidates.slice(
      0,
      MAX_MARKS_PER_EDGE,
    )) {
      if (maxScore < minScore) break;
      for (const { score, timing, amplitude, character } of hypotheses) {
        const markScore = scoreMark(mark, amplitude);
        if (markScore < MIN_MARK_SCORE || score + markScore < minScore) continue;
        for (const element of ELEMENTS) {
          const node = getChildNode(character.node, element);
          const successorScore =
            score +
            markScore +
            log(node.prefixWeight / character.node.prefixWeight) +
            scoreInterval(timing, element, logLength);
          if (successorScore < minScore) continue;
          minScore = max(minScore, successorScore - BEAM_MARGIN);
          successors.push({
            score: successorScore,
            timing: updateTiming(timing, element, logLength),
            amplitude: amplitude + (amplitude ? AMPLITUDE_GAIN : 1) * (mark.amplitude - amplitude),
            character: {
              node,
              startTick: character.startTick,
              endTick,
              isWordStart: character.isWordStart,
              markCount: character.markCount + 1,
              signalScore: character.signalScore + markScore,
              previous: character.previous,
            },
          });
        }
      }
    }
    this.keyUpHypotheses = pruneHypotheses(successors);
  }

  private startCharacter(
    tick: number,
    isWordStart: boolean,
    previous?: MorseCharacter,
  ): MorseCharacter {
    return {
      node: this.root,
      startTick: tick,
      endTick: tick,
      isWordStart,
      markCount: 0,
      signalScore: 0,
      previous,
    };
  }
}
