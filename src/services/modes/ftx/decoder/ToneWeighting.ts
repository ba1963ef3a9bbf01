import type { FtxMode } from '../ftxModes';
import { SILENCE_POWER } from './Spectrogram';
import { selectQuantile } from './statistics';

const { max, sqrt } = Math;

// The limits of the assumed ratio of signal to noise in one tone.
const MIN_SIGNAL_TO_NOISE = 2;
const MAX_SIGNAL_TO_NOISE = 8;
/** A symbol or tone counts as disturbed when its noise exceeds the typical noise by this factor. */
const SYMBOL_NOISE_TOLERANCE = 1.4;
const TONE_NOISE_TOLERANCE = 1.3;
/** A value with more than this multiple of the expected power is taken to hold interference. */
const OUTLIER_POWER_RATIO = 2.5;
const OUTLIER_NOISE_SHARE = 0.2;
const SYNC_QUANTILE = 0.5;
const TONE_QUANTILE = 0.3;
const TONE_SHARE = 1;

/**
 * Weights each tone value by the noise and interference in it. The log-likelihood that a tone was
 * sent at the phase of a unit vector u is then Re(value × conj(u)) - penalty.
 */
export class ToneWeighting {
  /** Interleaved real and imaginary parts, for each tone of each symbol. */
  readonly values: Float32Array;
  readonly penalties: Float32Array;

  private readonly powers: Float32Array;
  /** For each symbol, the mean power of all tones but the strongest. 0 if it was not received. */
  private readonly symbolNoises: Float32Array;
  private readonly toneNoises: Float32Array;

  constructor(private readonly mode: FtxMode) {
    const cellCount = mode.symbolCount * mode.toneCount;
    this.values = new Float32Array(2 * cellCount);
    this.penalties = new Float32Array(cellCount);
    this.powers = new Float32Array(cellCount);
    this.symbolNoises = new Float32Array(mode.symbolCount);
    this.toneNoises = new Float32Array(mode.toneCount);
  }

  weighTones(toneValues: Float32Array): void {
    const { values, penalties, powers, symbolNoises, toneNoises } = this;
    const { symbolCount, toneCount } = this.mode;
    this.measurePowers(toneValues);
    const receivedNoises = symbolNoises.filter(Boolean);
    const noise = NOISE_SCALE * selectQuantile(receivedNoises, 0.5);
    const signal = max(SIGNAL_SCALE * this.measureSyncPower() - noise, MIN_SIGNAL_TO_NOISE * noise);
    const baseNoise = max(noise, signal / MAX_SIGNAL_TO_NOISE);
    const outlierPower = OUTLIER_POWER_RATIO * (signal + noise);
    const typicalToneSum = selectQuantile(toneNoises.slice(), TONE_QUANTILE);
    for (let tone = 0; tone < toneCount; tone++) {
      const excess = toneNoises[tone] - TONE_NOISE_TOLERANCE * typicalToneSum;
      toneNoises[tone] =
        TONE_SHARE * max(excess / receivedNoises.length - (TONE_SIGNAL * signal) / toneCount, 0);
    }

    const doubleAmplitude = 2 * sqrt(signal);
    for (let symbol = 0, cell = 0; symbol < symbolCount; symbol++) {
      const symbolNoise =
        symbolNoises[symbol] > 0
          ? max(symbolNoises[symbol] / SYMBOL_NOISE_TOLERANCE, baseNoise)
          : Infinity;
      for (let tone = 0; tone < toneCount; tone++, cell++) {
        const excess = powers[cell] - outlierPower;
        const cellNoise =
          symbolNoise + toneNoises[tone] + (excess > 0 ? OUTLIER_NOISE_SHARE * excess : 0);
        const weight = doubleAmplitude / cellNoise;
        values[2 * cell] = weight * toneValues[2 * cell];
        values[2 * cell + 1] = weight * toneValues[2 * cell + 1];
        penalties[cell] = signal / cellNoise;
      }
    }
  }

  private measurePowers(toneValues: Float32Array): void {
    const { powers, symbolNoises } = this;
    const { symbolCount, toneCount } = this.mode;
    const toneSums = this.toneNoises.fill(0);
    for (let symbol = 0, cell = 0; symbol < symbolCount; symbol++) {
      let sum = 0;
      let strongest = 0;
      for (let tone = 0; tone < toneCount; tone++, cell++) {
        const real = toneValues[2 * cell];
        const imaginary = toneValues[2 * cell + 1];
        const power = real * real + imaginary * imaginary;
        powers[cell] = power;
        toneSums[tone] += power;
        sum += power;
        if (power > strongest) strongest = power;
      }
      symbolNoises[symbol] =
        sum > SILENCE_POWER ? (sum - strongest + SILENCE_POWER) / (toneCount - 1) : 0;
    }
  }

  private measureSyncPower(): number {
    const { syncArrays, toneCount } = this.mode;
    const syncPowers = syncArrays.flatMap(({ firstSymbolIndex, tones }) =>
      tones.map((tone, index) => this.powers[(firstSymbolIndex + index) * toneCount + tone]),
    );
    return selectQuantile(
      new Float32Array(syncPowers.filter((power) => power > SILENCE_POWER)),
      SYNC_QUANTILE,
    );
  }
}
const NOISE_SCALE = 1.15;
const SIGNAL_SCALE = 1.1;
const TONE_SIGNAL = 0.5;
