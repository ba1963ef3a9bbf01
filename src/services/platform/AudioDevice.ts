import type { Subscribe } from '../common/Emitter';

/** A stereo playback queue. It plays silence while it is empty. */
export interface AudioOutput {
  /** Copies both channels, which have equal lengths and values from -1 to 1. */
  enqueue(left: Float32Array, right: Float32Array): void;
  /** An upper bound: it counts whole blocks, until the JS thread has heard of their end. */
  getQueuedMs(): number;
  close(): void;
}

export interface AudioInput {
  close(): void;
}

export interface AudioDevice {
  openOutput(sampleRateHz: number): Promise<AudioOutput>;
  /** onSamples receives mono blocks of any length, valid only during the call. */
  openMicrophone(
    sampleRateHz: number,
    onSamples: (samples: Float32Array) => void,
  ): Promise<AudioInput>;
  /** A phone call, another app or an unplugged headset has taken the audio. */
  onInterruption: Subscribe;
}
