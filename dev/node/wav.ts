import { readFileSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { DECODER_SAMPLE_RATE_HZ } from '../../src/services/audio/DecoderAudio';
import { Resampler } from '../../src/services/dsp/Resampler';

/** Returns the first channel of a WAV file at DECODER_SAMPLE_RATE_HZ. */
export function readWavFile(filePath: string): Float32Array {
  const wav = new WaveFile(readFileSync(filePath));
  wav.toBitDepth('32f');
  const { sampleRate, numChannels } = wav.fmt as { sampleRate: number; numChannels: number };
  const samples = Float32Array.from(wav.getSamples(true)).filter(
    (_, index) => index % numChannels === 0,
  );
  return new Resampler(sampleRate, DECODER_SAMPLE_RATE_HZ).process(samples);
}

/** Writes mono 16-bit PCM. */
export function writeWavFile(
  filePath: string,
  samples: ArrayLike<number>,
  sampleRateHz = DECODER_SAMPLE_RATE_HZ,
): void {
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRateHz, '32f', samples);
  wav.toBitDepth('16');
  writeFileSync(filePath, wav.toBuffer());
}
