import { mulaw } from 'alawmulaw';
import { createDataView } from '../../common/bytes';

const { max, min, round } = Math;
const PCM_FULL_SCALE = 32_767;

export interface AudioFormat {
  encoding: 'pcm16' | 'mulaw';
  channelCount: 1 | 2;
  sampleRateHz: number;
}

export const CODEC_IDS = {
  mulaw: { 1: 0x01, 2: 0x20 },
  pcm16: { 1: 0x04, 2: 0x10 },
} as const;

const BYTES_PER_SAMPLE = { mulaw: 1, pcm16: 2 } as const;

/** Splits interleaved samples into one array per channel. */
export function decodeAudio(payload: Uint8Array, format: AudioFormat): Float32Array[] {
  const sampleSize = BYTES_PER_SAMPLE[format.encoding];
  const stride = sampleSize * format.channelCount;
  const isPcm = format.encoding === 'pcm16';
  const view = createDataView(payload);
  return Array.from({ length: format.channelCount }, (_, channelIndex) => {
    const samples = new Float32Array(Math.floor(payload.length / stride));
    let offset = channelIndex * sampleSize;
    for (let index = 0; index < samples.length; index++, offset += stride) {
      const pcm = isPcm ? view.getInt16(offset, true) : mulaw.decodeSample(payload[offset]);
      samples[index] = pcm / PCM_FULL_SCALE;
    }
    return samples;
  });
}

/** Interleaves the channels, clipping each sample to the range -1 to 1. */
export function encodeAudio(
  channels: readonly Float32Array[],
  encoding: AudioFormat['encoding'],
): Uint8Array {
  const sampleSize = BYTES_PER_SAMPLE[encoding];
  const stride = sampleSize * channels.length;
  const payload = new Uint8Array(channels[0].length * stride);
  const view = createDataView(payload);
  channels.forEach((samples, channelIndex) => {
    let offset = channelIndex * sampleSize;
    for (let index = 0; index < samples.length; index++, offset += stride) {
      const pcm = round(max(-1, min(1, samples[index])) * PCM_FULL_SCALE);
      if (encoding === 'pcm16') view.setInt16(offset, pcm, true);
      else payload[offset] = mulaw.encodeSample(pcm);
    }
  });
  return payload;
}
