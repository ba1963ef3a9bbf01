import { readFileSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { DECODER_SAMPLE_RATE_HZ } from '../../src/services/audio/DecoderAudio';
import { Resampler } from '../../src/services/dsp/Resampler';

function parseWavFile(filePath: string): WaveFile {
  try {
    return new WaveFile(readFileSync(filePath));
  } catch (cause) {
    throw new Error(`Could not read ${filePath} as a WAV file: ${cause}`, { cause });
  }
}

/** Returns the first channel of a WAV file at DECODER_SAMPLE_RATE_HZ. */
export function readWavFile(filePath: string): Float32Array {
  const wav = parseWavFile(filePath);
  // toBitDepth would expand these two and then scale them as 8-bit samples.
  if (wav.bitDepth === '8m') wav.fromMuLaw();
  if (wav.bitDepth === '8a') wav.fromALaw();
  if (wav.bitDepth !== '16') wav.toBitDepth('16');
  const { sampleRate, numChannels } = wav.fmt as { sampleRate: number; numChannels: number };
  // getSamples unpacks byte by byte, which takes seconds for a minute of audio.
  const bytes = new Uint8Array((wav.data as { samples: Uint8Array }).samples);
  const pcm = new Int16Array(bytes.buffer, 0, Math.floor(bytes.length / 2));
  const samples = new Float32Array(pcm.length / numChannels).map(
    (_, index) => pcm[index * numChannels] / 0x8000,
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
