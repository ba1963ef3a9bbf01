import { createDataView } from '../../src/services/common/bytes';
import { DEFAULT_CONTROL_PORT } from '../../src/services/radio/RadioProfile';
import { decodeAudioPacket } from '../../src/services/transport/network/dataPackets';
import type { Datagram } from './MemoryNetwork';
import type { Station } from './station';

const AUDIO_PORT = DEFAULT_CONTROL_PORT + 2;
const PCM_FULL_SCALE = 32_767;

export interface TracedFrame {
  /** From 1 to 32,767. It rises by one per frame that the radio sends. */
  label: number;
  /** Monotonic times. */
  arrivedAtMs: number;
  startMs: number;
  endMs: number;
}

/** Returns the samples of an audio packet from the radio, or undefined for any other datagram. */
export function findAudioPayload({ source, bytes }: Datagram): Uint8Array | undefined {
  return source.port === AUDIO_PORT ? decodeAudioPacket(bytes) : undefined;
}

/**
 * Reports each received frame that reaches the speaker, without asking the jitter buffer. It replaces
 * the audio on the wire by a constant that labels the packet; concealment fades, so it has no label.
 */
export function traceAudioFrames(
  { audioPreferences, clock, connection, platform }: Station,
  onFrame: (frame: TracedFrame) => void,
): void {
  const arrivalTimesMs = new Map<number, number>();
  const readLabel = (sample: number): number => Math.round(sample * PCM_FULL_SCALE);
  audioPreferences.update({ volumePercent: 100 });
  platform.network.onSend((datagram) => {
    const payload = findAudioPayload(datagram);
    if (!payload) return;
    const label = 1 + (createDataView(datagram.bytes).getUint16(6, true) % PCM_FULL_SCALE);
    new Int16Array(payload.buffer, payload.byteOffset).fill(label);
  });
  connection.onAudio(({ channels }) => {
    arrivalTimesMs.set(readLabel(channels[0][0]), clock.getMonotonicMs());
  });
  platform.audioDevice.onPlayback(({ left, sampleRateHz, startMs }) => {
    const lastSample = left[left.length - 1];
    const label = readLabel(lastSample);
    if (label === 0 || left[left.length >> 1] !== lastSample) return;
    // A frame that is queued on arrival gets here before the listener above has seen it.
    const arrivedAtMs = arrivalTimesMs.get(label) ?? clock.getMonotonicMs();
    onFrame({ label, arrivedAtMs, startMs, endMs: startMs + (1000 * left.length) / sampleRateHz });
  });
}
