export const PSK_MODES = ['BPSK31', 'BPSK63', 'QPSK31'] as const;
export type PskMode = (typeof PSK_MODES)[number];
export type TextMode = 'CW' | 'RTTY' | PskMode;

/** The PSK modes share one conversation and one set of macros. */
export type ModeFamily = 'cw' | 'rtty' | 'psk';

export function getModeFamily(mode: TextMode): ModeFamily {
  if (mode === 'CW') return 'cw';
  return mode === 'RTTY' ? 'rtty' : 'psk';
}

export interface DecoderStatus {
  /** The squelch is open. */
  isLocked: boolean;
  /** The audio frequency being decoded. In RTTY it is midway between the tones. */
  frequencyHz: number;
  /** In 2,500 Hz, for PSK and RTTY. */
  snrDb?: number;
  /** For CW. */
  speedWpm?: number;
}

export interface DecoderOptions {
  frequencyHz: number;
  onText: (text: string) => void;
}

/** Turns audio at DECODER_SAMPLE_RATE_HZ into text. */
export interface Decoder {
  addSamples(samples: Float32Array): void;
  getStatus(): DecoderStatus;
}

/** The audio of one message, as a function of time, so that it plays at any sample rate. */
export interface Waveform {
  durationSeconds: number;
  /** For each character of the text, the time at which it has been sent. */
  characterEndSeconds: readonly number[];
  /** Returns a value from -1 to 1, and 0 outside the message. */
  getSample(timeSeconds: number): number;
}

export interface TransmissionObserver {
  /** Reports the time of the waveform up to which it has been sent. */
  onProgress(timeSeconds: number): void;
  /** When true, a transmission that is still preparing the radio must not key it. */
  isCancelled(): boolean;
}

/** One message that is ready to go on the air. */
export interface Transmission {
  waveform: Waveform;
  /** Resolves to whether the whole message was sent. */
  start(observer: TransmissionObserver): Promise<boolean>;
}
