import { Emitter } from '../../common/Emitter';
import type { Clock } from '../../platform/Clock';
import type { UsbAudio, UsbHost } from '../../platform/UsbHost';
import { type AudioFrame, TRANSMIT_FRAME_LENGTH, TRANSMIT_SAMPLE_RATE_HZ } from '../RadioTransport';

/** Silence before a transmission's first sample, so that a late frame causes no gap on the air. */
export const TRANSMIT_PREFILL_MS = 100;

/** Audio frames over the radio's USB codec, at the transmit rate in both directions. */
export class UsbAudioStream {
  private readonly frameEmitter = new Emitter<AudioFrame>();
  readonly onFrame = this.frameEmitter.subscribe;
  lastFrameAtMs: number;

  private readonly audio: UsbAudio;
  private samples = new Float32Array(TRANSMIT_FRAME_LENGTH);
  private sampleCount = 0;
  private nextFrameIndex = 0;
  private isPlaying = false;

  constructor(
    private readonly clock: Clock,
    usb: UsbHost,
  ) {
    this.lastFrameAtMs = clock.getMonotonicMs();
    this.audio = usb.openAudio(TRANSMIT_SAMPLE_RATE_HZ, (block) => this.handleBlock(block));
  }

  sendFrame(samples: Float32Array): void {
    if (!this.isPlaying) {
      this.audio.play(new Float32Array((TRANSMIT_SAMPLE_RATE_HZ * TRANSMIT_PREFILL_MS) / 1000));
    }
    this.isPlaying = true;
    this.audio.play(samples);
  }

  endTransmission(): void {
    if (this.isPlaying) this.audio.stopPlayback();
    this.isPlaying = false;
  }

  close(): void {
    this.audio.close();
  }

  private handleBlock(block: Float32Array): void {
    for (let offset = 0; offset < block.length;) {
      const part = block.subarray(offset, offset + TRANSMIT_FRAME_LENGTH - this.sampleCount);
      this.samples.set(part, this.sampleCount);
      this.sampleCount += part.length;
      offset += part.length;
      if (this.sampleCount === TRANSMIT_FRAME_LENGTH) this.emitFrame();
    }
  }

  private emitFrame(): void {
    const channels = [this.samples];
    this.samples = new Float32Array(TRANSMIT_FRAME_LENGTH);
    this.sampleCount = 0;
    this.lastFrameAtMs = this.clock.getMonotonicMs();
    this.frameEmitter.emit({
      index: this.nextFrameIndex++,
      sampleRateHz: TRANSMIT_SAMPLE_RATE_HZ,
      channels,
    });
  }
}
