import type { AudioDevice, AudioInput } from '../platform/AudioDevice';
import type { TransmitAudioSource } from '../transmit/transmitTypes';
import { TRANSMIT_FRAME_LENGTH, TRANSMIT_SAMPLE_RATE_HZ } from '../transport/RadioTransport';
import { SampleQueue } from './SampleQueue';

const { abs, log10, max } = Math;

export const SILENCE_LEVEL_DB = -60;
/** Holds what is said while the radio is being keyed. */
const QUEUE_CAPACITY = TRANSMIT_SAMPLE_RATE_HZ / 2;
/** Capture blocks arrive with jitter, so reading starts only with a frame in reserve. */
const PREFILL_LENGTH = 2 * TRANSMIT_FRAME_LENGTH;
const FRAMES_PER_LEVEL_REPORT = 5;

/** Turns the microphone's blocks of any length into frames, for one transmission. */
export class MicrophoneSource implements TransmitAudioSource {
  private readonly queue = new SampleQueue(QUEUE_CAPACITY);
  private input?: AudioInput;
  private isClosed = false;
  private isPrefilled = false;
  private peak = 0;
  private frameCount = 0;

  constructor(
    private readonly getGainDb: () => number,
    private readonly onLevel: (levelDb: number) => void,
  ) {}

  async open(audioDevice: AudioDevice): Promise<void> {
    const input = await audioDevice.openMicrophone(TRANSMIT_SAMPLE_RATE_HZ, (samples) => {
      if (!this.isClosed) this.queue.write(samples);
    });
    if (this.isClosed) input.close();
    else this.input = input;
  }

  /** Stops capturing. The source ends when the queued samples have been read. */
  close(): void {
    this.isClosed = true;
    this.input?.close();
    this.input = undefined;
  }

  fillFrame(frame: Float32Array): boolean {
    this.isPrefilled = this.queue.length >= (this.isPrefilled ? frame.length : PREFILL_LENGTH);
    if (this.isPrefilled || this.isClosed) this.queue.read(frame);

    const gain = 10 ** (this.getGainDb() / 20);
    for (let index = 0; index < frame.length; index++) {
      frame[index] *= gain;
      this.peak = max(this.peak, abs(frame[index]));
    }
    if (++this.frameCount % FRAMES_PER_LEVEL_REPORT === 0) {
      this.onLevel(max(SILENCE_LEVEL_DB, 20 * log10(this.peak)));
      this.peak = 0;
    }
    return !this.isClosed || this.queue.length > 0;
  }
}
