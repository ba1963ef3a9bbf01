import { Emitter } from '../../src/services/common/Emitter';
import type { AudioDevice, AudioInput, AudioOutput } from '../../src/services/platform/AudioDevice';
import type { Clock } from '../../src/services/platform/Clock';
import { type BandSignal, createToneSignal } from '../radio/band/BandSignal';

/** Not a divisor of a frame, so that the app has to regroup the blocks. */
const CAPTURE_BLOCK_MS = 16;

export interface PlayedBlock {
  left: Float32Array;
  right: Float32Array;
  sampleRateHz: number;
  /** The monotonic time at which its first sample is heard. */
  startMs: number;
}

/** A speaker queue and a microphone that run on a Clock. */
export class SimulatedAudioDevice implements AudioDevice {
  readonly interruptionEmitter = new Emitter();
  private readonly playbackEmitter = new Emitter<PlayedBlock>();
  readonly onInterruption = this.interruptionEmitter.subscribe;
  /** The arrays of a block are valid only during the call. */
  readonly onPlayback = this.playbackEmitter.subscribe;

  microphoneSignal: Pick<BandSignal, 'renderAudio'> = createToneSignal(0, 1_000);
  microphoneGain = 0.5;
  isMicrophoneOpen = false;
  isMicrophoneBroken = false;
  isOutputBroken = false;
  /** How much faster than the clock the speaker plays. */
  outputDriftPpm = 0;
  /** How long a new output takes to start playing. */
  outputStartDelayMs = 0;

  constructor(private readonly clock: Clock) {}

  /** As on a phone, getQueuedMs counts each block in full until an event reports its end. */
  async openOutput(sampleRateHz: number): Promise<AudioOutput> {
    if (this.isOutputBroken) throw new Error('The simulated speaker is broken');
    const { clock } = this;
    let queueEndMs = clock.getMonotonicMs() + this.outputStartDelayMs;
    let queuedSampleCount = 0;
    return {
      enqueue: (left, right) => {
        const startMs = Math.max(queueEndMs, clock.getMonotonicMs());
        const { length } = left;
        queueEndMs = startMs + (1000 * length) / sampleRateHz / (1 + this.outputDriftPpm / 1e6);
        queuedSampleCount += length;
        clock.setTimeout(() => (queuedSampleCount -= length), queueEndMs - clock.getMonotonicMs());
        this.playbackEmitter.emit({ left, right, sampleRateHz, startMs });
      },
      getQueuedMs: () => (1000 * queuedSampleCount) / sampleRateHz,
      close: () => void (queueEndMs = 0),
    };
  }

  async openMicrophone(
    sampleRateHz: number,
    onSamples: (samples: Float32Array) => void,
  ): Promise<AudioInput> {
    if (this.isMicrophoneBroken) throw new Error('The simulated microphone is broken');
    const block = new Float32Array((sampleRateHz * CAPTURE_BLOCK_MS) / 1000);
    let capturedUntilMs = Math.floor(this.clock.getMonotonicMs());
    const cancelCapture = this.clock.setInterval(() => {
      for (
        ;
        capturedUntilMs + CAPTURE_BLOCK_MS <= this.clock.getMonotonicMs();
        capturedUntilMs += CAPTURE_BLOCK_MS
      ) {
        this.microphoneSignal.renderAudio(block.fill(0), capturedUntilMs);
        onSamples(block.map((sample) => sample * this.microphoneGain));
      }
    }, CAPTURE_BLOCK_MS);
    this.isMicrophoneOpen = true;
    return {
      close: () => {
        cancelCapture();
        this.isMicrophoneOpen = false;
      },
    };
  }
}
