export type TransmitOwner = 'voice' | 'tuner' | 'ftx' | 'psk' | 'rtty' | 'cw' | 'cat' | 'midi';

/** "releasing" and "unconfirmed" end only when the radio reports receive. */
export type TransmitPhase = 'idle' | 'keying' | 'transmitting' | 'releasing' | 'unconfirmed';

/** Why a request did not key the radio. */
export type RefusalReason =
  | 'notConnected'
  | 'noTransmitter'
  | 'background'
  | 'unstableLink'
  | 'outOfRange'
  | 'receiveOnlyMemory'
  | 'busy'
  | 'lockedOut'
  | 'notCwMode'
  | 'invalidMacro'
  | 'microphoneDenied'
  | 'notVoiceMode';

/** Why a transmission ended. Every reason but "completed" is a safety release. */
export type ReleaseReason =
  | 'completed'
  | 'stopped'
  | 'retuned'
  | 'background'
  | 'linkLost'
  | 'disconnected'
  | 'timeout'
  | 'highSwr'
  | 'outOfRange'
  | 'audioInterrupted'
  | 'touchCancelled'
  | 'screenCrashed'
  | 'ownerDisconnected'
  | 'radioStopped'
  | 'setupFailed'
  | 'storageFailed'
  | 'keyingFailed'
  | 'microphoneFailed';

/** Mono audio at TRANSMIT_SAMPLE_RATE_HZ. */
export interface TransmitAudioSource {
  /** Writes the next samples into frame, which is zeroed. Returns false after the last sample. */
  fillFrame(frame: Float32Array): boolean;
}

export interface TransmitRequest {
  owner: TransmitOwner;
  /**
   * The transmission finishes when the source ends. Without a source, the radio transmits from its
   * own modulation input.
   */
  audioSource?: TransmitAudioSource;
  /** How far above the dial frequency the signal lies, for the check of the transmit ranges. */
  signalOffsetHz?: number;
  /** Replaces PTT-on, for a command that keys the radio by itself. */
  keyCommand?: readonly number[];
  /** Shortens the limit of MAX_TRANSMIT_MS. */
  timeoutMs?: number;
  /** The radio has accepted the key command. The first audio frame is read next. */
  onKeyed?(): void;
  /** Called once, when the release starts. The owner must then drop whatever it has queued. */
  onRelease?(reason: ReleaseReason): void;
}

export type TransmitNotice =
  | { type: 'refused'; reason: RefusalReason; owner: TransmitOwner }
  | { type: 'released'; reason: ReleaseReason; owner: TransmitOwner };

export interface TransmitState {
  phase: TransmitPhase;
  /** Set during "keying" and "transmitting". */
  owner?: TransmitOwner;
  /** The monotonic time at which the transmission times out. */
  timeoutAtMs?: number;
  /** Nothing keys until the operator acknowledges it. */
  lockout?: 'timeout' | 'highSwr';
}
