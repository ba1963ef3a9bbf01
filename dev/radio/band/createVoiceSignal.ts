import { Biquad } from '../../../src/services/dsp/Biquad';
import { hashToFraction } from '../../simulation/SeededRandom';
import { BAND_SAMPLE_RATE_HZ, type BandSignal } from './BandSignal';

const { floor, PI, sin, sqrt } = Math;

const SYLLABLE_MS = 210;
const SYLLABLES_PER_PHRASE = 7;
const VOWEL_FORMANTS_HZ = [
  [730, 1090],
  [530, 1840],
  [390, 2200],
  [570, 840],
  [440, 1020],
];

interface Articulation {
  loudness: number;
  pitchHz: number;
  formantsHz: number[];
}

function getArticulation(seed: number, epochMs: number): Articulation {
  const position = epochMs / SYLLABLE_MS + hashToFraction(seed, 0) * SYLLABLES_PER_PHRASE;
  const syllableIndex = floor(position);
  const progress = position - syllableIndex;
  const phraseIndex = floor(syllableIndex / SYLLABLES_PER_PHRASE);
  const isPause =
    hashToFraction(seed + 1, phraseIndex) < 0.15 || hashToFraction(seed + 2, syllableIndex) < 0.1;
  const stress = hashToFraction(seed + 3, syllableIndex);
  const vowelIndex = floor(hashToFraction(seed + 4, syllableIndex) * VOWEL_FORMANTS_HZ.length);
  return {
    loudness: isPause ? 0 : sqrt(sin(PI * progress)) * (0.4 + 0.6 * stress),
    pitchHz: 95 + 60 * hashToFraction(seed, 1) + 30 * stress - 15 * progress,
    formantsHz: VOWEL_FORMANTS_HZ[vowelIndex],
  };
}

/** Returns speech-like audio: a sawtooth through two formant filters, in syllables and phrases. */
export function createVoiceSignal(
  frequencyHz: number,
  modulation: BandSignal['modulation'],
  snrDb: number,
): BandSignal {
  const formantFilters = [new Biquad(BAND_SAMPLE_RATE_HZ), new Biquad(BAND_SAMPLE_RATE_HZ)];
  let phase = 0;
  let envelope = 0;
  return {
    frequencyHz,
    modulation,
    audioRange: { lowerHz: 250, upperHz: 2_750 },
    snrDb,
    renderAudio(output, epochMs) {
      const { loudness, pitchHz, formantsHz } = getArticulation(frequencyHz, epochMs);
      formantFilters.forEach((filter, index) =>
        filter.setResponse('bandpass', formantsHz[index], 6),
      );
      for (let index = 0; index < output.length; index++) {
        phase = (phase + pitchHz / BAND_SAMPLE_RATE_HZ) % 1;
        envelope += 0.01 * (loudness - envelope);
        const excitation = 8 * (phase - 0.5) * envelope;
        output[index] =
          formantFilters[0].processSample(excitation) + formantFilters[1].processSample(excitation);
      }
    },
    getAmplitude(audioFrequencyHz, epochMs) {
      const { loudness, formantsHz } = getArticulation(frequencyHz, epochMs);
      const getResonance = (formantHz: number): number =>
        1 / (1 + ((audioFrequencyHz - formantHz) / 300) ** 2);
      return (
        loudness * (0.08 + 0.7 * getResonance(formantsHz[0]) + 0.22 * getResonance(formantsHz[1]))
      );
    },
  };
}
