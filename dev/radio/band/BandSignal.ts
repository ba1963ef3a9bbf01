import type { FrequencyRange } from '../../../src/services/common/numbers';

/** Every signal and receiver of the simulated band runs at this rate. */
export const BAND_SAMPLE_RATE_HZ = 12_000;

/** A station on the simulated band, described by the audio that modulates it. */
export interface BandSignal {
  /** The carrier, or the suppressed carrier of a sideband signal. */
  frequencyHz: number;
  modulation: 'usb' | 'lsb' | 'am' | 'fm';
  /** The part of the audio spectrum that the signal occupies. */
  audioRange: FrequencyRange;
  /** The ratio to the noise in 2,500 Hz while the audio is a full-scale sine. */
  snrDb: number;
  /** Fills output, which is zeroed, with the audio that starts at epochMs. */
  renderAudio(output: Float32Array, epochMs: number): void;
  /** Returns the height on the scope, from 0 to 1, of one audio frequency. */
  getAmplitude(audioFrequencyHz: number, epochMs: number): number;
}

export interface Band {
  signals: BandSignal[];
  /** Tests leave it off, for exact audio and speed. */
  hasNoise: boolean;
}

/** Returns the radio frequencies that signal occupies. */
export function getOccupiedRange({
  frequencyHz,
  modulation,
  audioRange,
}: BandSignal): FrequencyRange {
  const { lowerHz, upperHz } = audioRange;
  if (modulation === 'usb')
    return { lowerHz: frequencyHz + lowerHz, upperHz: frequencyHz + upperHz };
  if (modulation === 'lsb')
    return { lowerHz: frequencyHz - upperHz, upperHz: frequencyHz - lowerHz };
  const halfWidthHz = modulation === 'fm' ? 2 * upperHz : upperHz;
  return { lowerHz: frequencyHz - halfWidthHz, upperHz: frequencyHz + halfWidthHz };
}

/** Returns a steady tone that a receiver in USB on frequencyHz hears at toneHz. */
export function createToneSignal(frequencyHz: number, toneHz: number, snrDb = 30): BandSignal {
  const { PI, sin } = Math;
  return {
    frequencyHz,
    modulation: 'usb',
    audioRange: { lowerHz: toneHz - 40, upperHz: toneHz + 40 },
    snrDb,
    renderAudio(output, epochMs) {
      const startSeconds = (epochMs % 1000) / 1000;
      for (let index = 0; index < output.length; index++) {
        output[index] = sin(2 * PI * toneHz * (startSeconds + index / BAND_SAMPLE_RATE_HZ));
      }
    },
    getAmplitude: () => 1,
  };
}
