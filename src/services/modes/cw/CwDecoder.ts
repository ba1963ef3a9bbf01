import { DECODER_SAMPLE_RATE_HZ } from '../../audio/DecoderAudio';
import { SampleQueue } from '../../audio/SampleQueue';
import { Downconverter } from '../../dsp/Downconverter';
import type { Decoder, DecoderOptions, DecoderStatus } from '../text/modem';
import { Squelch } from '../text/Squelch';
import { KeyingEnvelope, TICK_RATE_HZ } from './KeyingEnvelope';
import { getSpeedWpm } from './keyingTiming';
import { type MorseCharacter, MorseSearch } from './MorseSearch';
import { PitchTracker } from './PitchTracker';

const { exp, max, min } = Math;

/** The audio is delayed, so that the pitch is known before the first element is demodulated. */
const LOOKAHEAD_SECONDS = 0.6;
const LOOKAHEAD_LENGTH = LOOKAHEAD_SECONDS * DECODER_SAMPLE_RATE_HZ;
const BLOCK_LENGTH = 240;
const CUTOFF_HZ = 50;

/** A character is printed when it is this old, in dit lengths and at least in ticks. */
const DECISION_DELAY_UNITS = 12;
const MIN_DECISION_DELAY_TICKS = 0.6 * TICK_RATE_HZ;
/** The first characters wait longer, until the speed is certain. */
const ACQUISITION_DELAY_TICKS = 1.8 * TICK_RATE_HZ;
const SQUELCH_HANG_TICKS = 2.5 * TICK_RATE_HZ;

/** A mark counts for a signal by what its score exceeds MIN_MARK_SCORE, up to MAX_MARK_EVIDENCE. */
const MIN_MARK_SCORE = 5;
const MAX_MARK_EVIDENCE = 10;
/** Three clear marks open the squelch, so that a static crash does not. */
const SQUELCH_THRESHOLD = 2.5 * MAX_MARK_EVIDENCE;

interface CwDecoderOptions extends DecoderOptions {
  /** How far from frequencyHz a signal is sought while there is none near it. */
  searchHalfWidthHz?: number;
}

export class CwDecoder implements Decoder {
  private readonly pitchTracker: PitchTracker;
  private readonly delayedAudio = new SampleQueue(LOOKAHEAD_LENGTH + DECODER_SAMPLE_RATE_HZ);
  private readonly block = new Float32Array(BLOCK_LENGTH);
  private readonly downconverter = new Downconverter({
    sampleRateHz: DECODER_SAMPLE_RATE_HZ,
    decimation: DECODER_SAMPLE_RATE_HZ / TICK_RATE_HZ,
    cutoffHz: CUTOFF_HZ,
    onSample: (real, imaginary) =>
      this.envelope.addSample(real, imaginary, this.pitchTracker.noiseDensity * TICK_RATE_HZ),
  });
  private readonly envelope: KeyingEnvelope = new KeyingEnvelope((edge) =>
    this.search.addEdge(edge),
  );
  private readonly search = new MorseSearch(this.envelope);
  private readonly squelch: Squelch;
  /** The end of the latest character that was passed to the squelch. */
  private decidedTick = -Infinity;

  constructor({ frequencyHz, searchHalfWidthHz, onText }: CwDecoderOptions) {
    this.pitchTracker = new PitchTracker(frequencyHz, searchHalfWidthHz);
    this.squelch = new Squelch(SQUELCH_THRESHOLD, onText);
  }

  addSamples(samples: Float32Array): void {
    const { pitchTracker, delayedAudio, downconverter, block } = this;
    pitchTracker.addSamples(samples);
    downconverter.setFrequency(pitchTracker.pitchHz);
    delayedAudio.write(samples);
    while (delayedAudio.length >= LOOKAHEAD_LENGTH + BLOCK_LENGTH) {
      delayedAudio.read(block);
      downconverter.addSamples(block);
    }

    const { character, timing } = this.search.bestHypothesis;
    const minDelayTicks = this.squelch.isOpen ? MIN_DECISION_DELAY_TICKS : ACQUISITION_DELAY_TICKS;
    const decisionTick =
      this.envelope.tick - max(minDelayTicks, DECISION_DELAY_UNITS * exp(timing.logUnit));
    this.decideCharacters(character, decisionTick);
    if (decisionTick - character.endTick > SQUELCH_HANG_TICKS) this.squelch.close();
  }

  getStatus(): DecoderStatus {
    return {
      isLocked: this.squelch.isOpen,
      frequencyHz: this.pitchTracker.pitchHz,
      speedWpm: getSpeedWpm(this.search.bestHypothesis.timing),
    };
  }

  /** Passes on, oldest first, the new characters up to character that ended before decisionTick. */
  private decideCharacters(character: MorseCharacter | undefined, decisionTick: number): void {
    if (!character || character.startTick <= this.decidedTick) return;
    this.decideCharacters(character.previous, decisionTick);
    const { node, endTick, isWordStart, markCount, signalScore } = character;
    if (endTick > decisionTick) return;

    this.decidedTick = endTick;
    // Frees the older characters.
    character.previous = undefined;
    const ageSeconds = LOOKAHEAD_SECONDS + (this.envelope.tick - endTick) / TICK_RATE_HZ;
    if (!this.pitchTracker.hasCarrierSince(ageSeconds)) return;
    this.squelch.addText(isWordStart ? ` ${node.symbol}` : node.symbol);
    this.squelch.addEvidence(
      min(signalScore - markCount * MIN_MARK_SCORE, markCount * MAX_MARK_EVIDENCE),
    );
  }
}
