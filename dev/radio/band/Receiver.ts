import { containsFrequency, type FrequencyRange } from '../../../src/services/common/numbers';
import { getPassband, type RadioMode } from '../../../src/services/radio/radioModes';
import { AUDIO_FRAME_MS } from '../../../src/services/transport/RadioTransport';
import { SeededRandom } from '../../simulation/SeededRandom';
import { type Band, BAND_SAMPLE_RATE_HZ, type BandSignal, getOccupiedRange } from './BandSignal';
import { FrequencyTranslator, type Translation } from './FrequencyTranslator';

const { abs, log10, max, min, sqrt } = Math;

const FRAME_LENGTH = (BAND_SAMPLE_RATE_HZ * AUDIO_FRAME_MS) / 1000;
/** Gives the noise in 2,500 Hz the power of a sine of unit amplitude. */
const NOISE_AMPLITUDE = sqrt(BAND_SAMPLE_RATE_HZ / 2 / 2_500 / 2);
const AGC_TARGET_PEAK = 0.6;
const AGC_MAX_GAIN = 0.05;
const AGC_RECOVERY_PER_FRAME = 1.03;

/** For each mode with a beat oscillator: its sideband, and the pitch of the dial frequency. */
const BEAT_OSCILLATORS: Partial<Record<RadioMode, { direction: number; pitchHz: number }>> = {
  USB: { direction: 1, pitchHz: 0 },
  LSB: { direction: -1, pitchHz: 0 },
  CW: { direction: -1, pitchHz: 600 },
  'CW-R': { direction: 1, pitchHz: 600 },
  RTTY: { direction: -1, pitchHz: 2_125 },
  'RTTY-R': { direction: 1, pitchHz: 2_125 },
  PSK: { direction: 1, pitchHz: 1_500 },
  'PSK-R': { direction: -1, pitchHz: 1_500 },
};

export interface ReceiverTuning {
  frequencyHz: number;
  mode: RadioMode;
  filterWidthHz: number;
}

/** Demodulates the simulated band. */
export class Receiver {
  /** The recent peak power in the passband, relative to the noise in 2,500 Hz. */
  levelDb = 0;

  private readonly output = new Float32Array(FRAME_LENGTH);
  private readonly source = new Float32Array(FRAME_LENGTH);
  private readonly translators = new WeakMap<BandSignal, FrequencyTranslator>();
  private readonly noiseTranslator = new FrequencyTranslator();
  private readonly random: SeededRandom;
  private agcGain = AGC_MAX_GAIN;

  constructor(
    private readonly band: Band,
    seed: number,
  ) {
    this.random = new SeededRandom(seed);
  }

  /** Returns one frame at BAND_SAMPLE_RATE_HZ, valid until the next call. */
  renderFrame(tuning: ReceiverTuning, epochMs: number): Float32Array {
    const offsets = getPassband(tuning.mode, tuning.filterWidthHz);
    const passband = {
      lowerHz: tuning.frequencyHz + offsets.lowerHz,
      upperHz: tuning.frequencyHz + offsets.upperHz,
    };
    this.output.fill(0);
    if (this.band.hasNoise) this.addNoise(tuning, passband);
    for (const signal of this.band.signals) {
      const { lowerHz, upperHz } = getOccupiedRange(signal);
      if (upperHz > passband.lowerHz && lowerHz < passband.upperHz) {
        this.addSignal(signal, tuning, passband, epochMs);
      }
    }
    this.applyAgc();
    return this.output;
  }

  private addNoise(tuning: ReceiverTuning, passband: FrequencyRange): void {
    const widthHz = min(tuning.filterWidthHz, 3_600);
    const centerHz = abs(getAudioFrequencyHz(tuning, getCenterHz(passband)) ?? widthHz / 2);
    for (let index = 0; index < FRAME_LENGTH; index++)
      this.source[index] = this.random.getGaussian();
    this.noiseTranslator.translate(this.source, {
      inputCenterHz: 3_000,
      outputCenterHz: centerHz,
      widthHz,
    });
    this.addSource(NOISE_AMPLITUDE);
  }

  private addSignal(
    signal: BandSignal,
    tuning: ReceiverTuning,
    passband: FrequencyRange,
    epochMs: number,
  ): void {
    this.source.fill(0);
    signal.renderAudio(this.source, epochMs);
    const translation = getTranslation(signal, tuning, passband);
    if (translation) {
      const translator = this.translators.get(signal) ?? new FrequencyTranslator();
      this.translators.set(signal, translator);
      translator.translate(this.source, translation);
    } else if (
      !isMatchingDetector(signal, tuning) ||
      !containsFrequency(passband, signal.frequencyHz)
    ) {
      return;
    }
    this.addSource(10 ** (signal.snrDb / 20));
  }

  private addSource(gain: number): void {
    for (let index = 0; index < FRAME_LENGTH; index++)
      this.output[index] += gain * this.source[index];
  }

  private applyAgc(): void {
    const { output } = this;
    let peak = 0;
    let energy = 0;
    for (let index = 0; index < FRAME_LENGTH; index++) {
      peak = max(peak, abs(output[index]));
      energy += output[index] ** 2;
    }
    this.levelDb = max(0, this.levelDb - 0.3, 10 * log10((2 * energy) / FRAME_LENGTH));
    this.agcGain = min(AGC_MAX_GAIN, this.agcGain * AGC_RECOVERY_PER_FRAME, AGC_TARGET_PEAK / peak);
    for (let index = 0; index < FRAME_LENGTH; index++) output[index] *= this.agcGain;
  }
}

function getCenterHz({ lowerHz, upperHz }: FrequencyRange): number {
  return (lowerHz + upperHz) / 2;
}

function isMatchingDetector(signal: BandSignal, tuning: ReceiverTuning): boolean {
  return tuning.mode.includes(signal.modulation.toUpperCase());
}

/** Returns the pitch at which frequencyHz is heard; undefined in a mode without a beat oscillator. */
function getAudioFrequencyHz(tuning: ReceiverTuning, frequencyHz: number): number | undefined {
  const oscillator = BEAT_OSCILLATORS[tuning.mode];
  return (
    oscillator && oscillator.pitchHz + oscillator.direction * (frequencyHz - tuning.frequencyHz)
  );
}

function getTranslation(
  signal: BandSignal,
  tuning: ReceiverTuning,
  passband: FrequencyRange,
): Translation | undefined {
  const centerHz = getCenterHz(passband);
  const outputCenterHz = getAudioFrequencyHz(tuning, centerHz);
  if (outputCenterHz === undefined || signal.modulation === 'fm') return undefined;
  const signalDirection = signal.modulation === 'lsb' ? -1 : 1;
  const isInverted = signalDirection !== BEAT_OSCILLATORS[tuning.mode]?.direction;
  return {
    inputCenterHz: signalDirection * (centerHz - signal.frequencyHz),
    outputCenterHz: isInverted ? -outputCenterHz : outputCenterHz,
    widthHz: tuning.filterWidthHz,
  };
}
