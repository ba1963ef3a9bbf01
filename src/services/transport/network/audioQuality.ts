import type { RadioModel } from '../../radio/models';
import type { AudioQuality } from '../../radio/RadioProfile';
import { AUDIO_FRAME_MS } from '../RadioTransport';
import { type AudioFormat, getFrameSize } from './audioCodec';
import { AUDIO_PAYLOAD_OFFSET, MAX_AUDIO_PAYLOAD_SIZE } from './dataPackets';
import { IP_AND_UDP_HEADER_SIZE } from './packets';

const FRAMES_PER_HOUR = 3_600_000 / AUDIO_FRAME_MS;

/** None makes exactly 48,000 bytes a second, at which an IC-7610 or IC-9700 sends no audio. */
const QUALITY_FORMATS: Record<AudioQuality, Omit<AudioFormat, 'channelCount'>> = {
  dataSaver: { encoding: 'mulaw', sampleRateHz: 8_000 },
  standard: { encoding: 'pcm16', sampleRateHz: 16_000 },
  wide: { encoding: 'pcm16', sampleRateHz: 48_000 },
};

/** Two receivers need stereo from the start, because a stream cannot change its codec. */
export function getReceiveFormat(quality: AudioQuality, model: RadioModel): AudioFormat {
  return { ...QUALITY_FORMATS[quality], channelCount: model.receiverCount };
}

/** Includes the headers of each packet. */
export function getAudioBytesPerHour(format: AudioFormat): number {
  const frameSize = getFrameSize(format);
  const packetCount = Math.ceil(frameSize / MAX_AUDIO_PAYLOAD_SIZE);
  const headerSize = IP_AND_UDP_HEADER_SIZE + AUDIO_PAYLOAD_OFFSET;
  return FRAMES_PER_HOUR * (frameSize + packetCount * headerSize);
}
