import type { AudioDevice, AudioOutput } from '../platform/AudioDevice';
import type { RadioConnection } from '../radio/RadioConnection';
import type { PreferenceStore } from '../storage/Storage';
import type { AudioFrame } from '../transport/RadioTransport';
import type { AudioPreferences } from './audioPreferences';
import { mixReceivers, type StereoBlock } from './mixReceivers';

const PREFILL_MS = 100;
const MAX_QUEUED_MS = 300;

/** Plays the main receiver at the operator's volume. */
export class Speaker {
  /** While set, it adds a local tone to each block that is about to be played. */
  addSidetone?: (block: StereoBlock, sampleRateHz: number) => void;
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
    const { length } = channels[0];
    const block = { left: new Float32Array(length), right: new Float32Array(length) };
    mixReceivers(channels, this.preferences.getState(), block);
    this.addSidetone?.(block, sampleRateHz);
    output.enqueue(block.left, block.right);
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
