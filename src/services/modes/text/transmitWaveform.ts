import type { TransmitController } from '../../transmit/TransmitController';
import { TRANSMIT_SAMPLE_RATE_HZ } from '../../transport/RadioTransport';
import type { ModeFamily, Waveform } from './modem';

/** Leaves headroom, because ALC action widens a PSK signal. */
const PEAK_AMPLITUDE = 0.5;

interface WaveformRequest {
  owner: ModeFamily;
  waveform: Waveform;
  onKeyed?(): void;
  /** Reports the time of waveform up to which it has been sent. */
  onProgress(timeSeconds: number): void;
}

/** Transmits waveform as audio. Resolves, when the release starts, to whether all of it was sent. */
export function transmitWaveform(
  transmit: TransmitController,
  { owner, waveform, onKeyed, onProgress }: WaveformRequest,
): Promise<boolean> {
  let sampleIndex = 0;
  const fillFrame = (frame: Float32Array): boolean => {
    for (let index = 0; index < frame.length; index++) {
      frame[index] = PEAK_AMPLITUDE * waveform.getSample(sampleIndex++ / TRANSMIT_SAMPLE_RATE_HZ);
    }
    const timeSeconds = sampleIndex / TRANSMIT_SAMPLE_RATE_HZ;
    onProgress(timeSeconds);
    return timeSeconds < waveform.durationSeconds;
  };
  return new Promise((resolve) => {
    const refusal = transmit.start({
      owner,
      audioSource: { fillFrame },
      onKeyed,
      onRelease: (reason) => resolve(reason === 'completed'),
    });
    if (refusal) resolve(false);
  });
}
