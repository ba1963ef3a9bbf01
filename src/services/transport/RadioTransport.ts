import { CodedError } from '../common/CodedError';
import type { Subscribe } from '../common/Emitter';
import type { RadioProfile } from '../radio/RadioProfile';

/** Audio travels in frames of this duration in both directions. */
export const AUDIO_FRAME_MS = 20;
export const TRANSMIT_SAMPLE_RATE_HZ = 12_000;
export const TRANSMIT_FRAME_LENGTH = (TRANSMIT_SAMPLE_RATE_HZ * AUDIO_FRAME_MS) / 1000;
export const UNSTABLE_SILENCE_MS = 1_000;

/** AUDIO_FRAME_MS of received audio. Listeners may keep it, so its arrays are never reused. */
export interface AudioFrame {
  /** Rises by one per frame that the radio sent. Frames may arrive out of order, or never. */
  index: number;
  sampleRateHz: number;
  /** The main receiver, then the sub receiver of a radio that has one. */
  channels: Float32Array[];
}

/** A network radio has the stage "signingIn" where a USB radio has "requestingAccess". */
export type ConnectionStage = 'findingRadio' | 'signingIn' | 'requestingAccess' | 'startingStreams';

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
  | 'standby'
  | 'wakeFailed'
  | 'wrongModel'
  | 'usbUnavailable'
  | 'usbDeviceNotFound'
  | 'usbPermissionDenied'
  | 'usbOpenFailed'
  | 'usbUnsupportedSystem'
  | 'usbMicrophoneDenied'
  | 'usbWrongBaudRate'
  | 'usbAudioFailed'
  | 'unexpected';

export class ConnectionError extends CodedError<ConnectionErrorCode> {}

export function getErrorCode(error: unknown): ConnectionErrorCode {
  return error instanceof ConnectionError ? error.code : 'unexpected';
}

/** Marks the frames that start and stop a transmission. A release supersedes every earlier key. */
export type FrameRole = 'key' | 'release';

/** The client that has the radio's streams. The radio may leave either field empty. */
export interface RadioHolder {
  name: string;
  address: string;
}

/** Totals since the transport was created. */
export interface TrafficCounters {
  /** In both directions, with IP and UDP headers. */
  byteCount: number;
  expectedPacketCount: number;
  missedPacketCount: number;
  recoveredPacketCount: number;
}

export const NO_TRAFFIC: Readonly<TrafficCounters> = {
  byteCount: 0,
  expectedPacketCount: 0,
  missedPacketCount: 0,
  recoveredPacketCount: 0,
};

/** One connection to a radio. After close, create a new transport. */
export interface RadioTransport {
  /** The time between sendAudio and the modulation of that audio. */
  readonly transmitDelayMs: number;
  /** Rejects with ConnectionError. Call close after a failure too, or to cancel. */
  connect(profile: RadioProfile): Promise<void>;
  /** Sends one complete CI-V frame. */
  send(frame: Uint8Array, role?: FrameRole): void;
  /** Sends TRANSMIT_FRAME_LENGTH mono samples. The caller paces the calls. */
  sendAudio(samples: Float32Array): void;
  /** Delivers complete CI-V frames. */
  onFrame: Subscribe<Uint8Array>;
  onAudio: Subscribe<AudioFrame>;
  onStage: Subscribe<ConnectionStage>;
  /** The session is over. After "expired" the radio accepts a new one at once. */
  onEnd: Subscribe<'closed' | 'expired'>;
  /** Returns how long the quietest stream has been silent. */
  getSilenceMs(): number;
  close(): Promise<void>;

  // Only a network transport has the remaining members.

  /** The CI-V address that the radio announced at login. */
  readonly announcedCivAddress?: number;
  readonly traffic?: TrafficCounters;
  /** Fires while connect waits for another session to end. */
  onBusy?: Subscribe<RadioHolder>;
  getRoundTripMs?(): number | undefined;
  /** Resolves to whether the silent session may still recover, so that no login should replace it. */
  canResume?(): Promise<boolean>;
}
