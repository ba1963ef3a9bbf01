import { CodedError } from '../common/CodedError';
import type { Subscribe } from '../common/Emitter';
import type { RadioProfile } from '../radio/RadioProfile';

/** Audio travels in frames of this duration in both directions. */
export const AUDIO_FRAME_MS = 20;
export const TRANSMIT_SAMPLE_RATE_HZ = 12_000;
export const TRANSMIT_FRAME_LENGTH = (TRANSMIT_SAMPLE_RATE_HZ * AUDIO_FRAME_MS) / 1000;

export interface AudioFrame {
  sampleRateHz: number;
  /** The main receiver, then the sub receiver of a radio that has one. */
  channels: Float32Array[];
}

export type ConnectionStage = 'findingRadio' | 'signingIn' | 'startingStreams';

export type ConnectionErrorCode =
  | 'cancelled'
  | 'localNetworkDenied'
  | 'passwordMissing'
  | 'radioNotFound'
  | 'loginRefused'
  | 'loginTimeout'
  | 'radioBusy'
  | 'dataPortsSilent'
  | 'civSilent'
  | 'wrongModel'
  | 'usbUnavailable'
  | 'unexpected';

export class ConnectionError extends CodedError<ConnectionErrorCode> {}

/** Marks the frames that start and stop a transmission. A release supersedes every earlier key. */
export type FrameRole = 'key' | 'release';

/** One connection to a radio. After close, create a new transport. */
export interface RadioTransport {
  /** The time between sendAudio and the modulation of that audio. */
  readonly transmitDelayMs: number;
  /** Rejects with ConnectionError. Call close after a failure too. */
  connect(profile: RadioProfile): Promise<void>;
  /** Sends one complete CI-V frame. */
  send(frame: Uint8Array, role?: FrameRole): void;
  /** Sends TRANSMIT_FRAME_LENGTH mono samples. The caller paces the calls. */
  sendAudio(samples: Float32Array): void;
  /** Delivers complete CI-V frames. */
  onFrame: Subscribe<Uint8Array>;
  onAudio: Subscribe<AudioFrame>;
  onStage: Subscribe<ConnectionStage>;
  /** The radio has ended the session, which cannot be resumed. */
  onEnd: Subscribe;
  /** Returns how long the quietest stream has been silent. */
  getSilenceMs(): number;
  getRoundTripMs(): number | undefined;
  close(): Promise<void>;
}
