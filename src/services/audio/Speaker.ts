import type { AudioDevice, AudioOutput } from '../platform/AudioDevice';
import type { RadioConnection } from '../radio/RadioConnection';
import type { PreferenceStore } from '../storage/Storage';
import type { AudioFrame } from '../transport/RadioTransport';
import type { AudioPreferences } from './audioPreferences';

const PREFILL_MS = 100;
const MAX_QUEUED_MS = 300;

/** Plays the main receiver at the operator's volume. */
export class Speaker {
  private stream?: { sampleRateHz: number; output?: AudioOutput };

  constructor(
    private readonly audioDevice: AudioDevice,
    private readonly preferences: PreferenceStore<AudioPreferences>,
    connection: RadioConnection,
  ) {
    connection.onAudio((frame) => this.playFrame(frame));
    connection.onLinkChange((link) => link === 'idle' && this.closeOutput());
  }

  private playFrame({ sampleRateHz, channels }: AudioFrame): void {
    if (this.stream?.sampleRateHz !== sampleRateHz) void this.openOutput(sampleRateHz);
    const output = this.stream?.output;
    if (!output || output.getQueuedMs() > MAX_QUEUED_MS) return;
    if (output.getQueuedMs() === 0) {
      const silence = new Float32Array((sampleRateHz * PREFILL_MS) / 1000);
      output.enqueue(silence, silence);
    }
    // Muting plays silence, because iOS suspends a background app whose audio stops.
    const { volumePercent, isMuted } = this.preferences.getState();
    const gain = isMuted ? 0 : (volumePercent / 100) ** 2;
    const samples = channels[0].map((sample) => sample * gain);
    output.enqueue(samples, samples);
  }

  private async openOutput(sampleRateHz: number): Promise<void> {
    this.closeOutput();
    const stream = { sampleRateHz };
    this.stream = stream;
    const output = await this.audioDevice.openOutput(sampleRateHz);
    if (this.stream === stream) this.stream.output = output;
    else output.close();
  }

  private closeOutput(): void {
    this.stream?.output?.close();
    this.stream = undefined;
  }
}
