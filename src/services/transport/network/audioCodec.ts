import { mulaw } from 'alawmulaw';
import { createDataView } from '../../common/bytes';
import { AUDIO_FRAME_MS } from '../RadioTransport';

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

/** Returns the number of bytes in one sample of every channel. */
export function getSampleSize({ encoding, channelCount }: AudioFormat): number {
  return BYTES_PER_SAMPLE[encoding] * channelCount;
}

/** Returns the number of bytes in one frame. */
export function getFrameSize(format: AudioFormat): number {
  return (getSampleSize(format) * format.sampleRateHz * AUDIO_FRAME_MS) / 1000;
}

/** Splits interleaved samples into one array per channel. payload holds whole samples. */
export function decodeAudio(payload: Uint8Array, format: AudioFormat): Float32Array[] {
  const { encoding, channelCount } = format;
  // The copy aligns the samples. Every phone is little-endian, like the radio.
  const pcm = encoding === 'pcm16' ? new Int16Array(payload.slice().buffer) : mulaw.decode(payload);
  const sampleCount = pcm.length / channelCount;
  const scale = 1 / PCM_FULL_SCALE;
  const channels: Float32Array[] = [];
  for (let channelIndex = 0; channelIndex < channelCount; channelIndex++) {
    const samples = new Float32Array(sampleCount);
    for (let index = 0; index < sampleCount; index++) {
      samples[index] = pcm[index * channelCount + channelIndex] * scale;
    }
    channels.push(samples);
  }
  return channels;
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
