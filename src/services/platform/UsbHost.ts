import type { Subscribe } from '../common/Emitter';

export interface UsbDevice {
  /** Changes at each attach. */
  id: number;
  vendorId: number;
  productId: number;
}

/** The format is always 8 data bits, no parity, 1 stop bit and no flow control. */
export interface SerialSettings {
  baudRate: number;
  isDtrAsserted: boolean;
  isRtsAsserted: boolean;
}

export interface SerialPort {
  /** Sends in call order. Does nothing once the port is closed. */
  write(bytes: Uint8Array): void;
  /** Resolves after the queued bytes have been sent. */
  close(): Promise<void>;
  /** Delivers chunks that need not start or end with a frame. */
  onData: Subscribe<Uint8Array>;
  /** The device was unplugged or has failed. The port must still be closed. */
  onDetach: Subscribe;
}

/** Mono audio from and to the radio's codec. The AudioDevice stays the phone's own meanwhile. */
export interface UsbAudio {
  /** Copies and queues samples. From the first call until stopPlayback, the speaker is silent. */
  play(samples: Float32Array): void;
  /** Discards the samples that are still queued. */
  stopPlayback(): void;
  close(): void;
}

export interface UsbHost {
  /** iOS is "unsupportedSystem". The other members work only when it is "available". */
  readonly availability: 'available' | 'noUsbHost' | 'unsupportedSystem';
  listDevices(): UsbDevice[];
  /** Resolves to whether access is granted, and prompts only if needed. */
  requestPermission(deviceId: number): Promise<boolean>;
  /** One port is open at a time. Rejects when the device is gone or in use. */
  openSerialPort(deviceId: number, settings: SerialSettings): Promise<SerialPort>;
  /** onSamples receives blocks of any length, valid only during the call, and none without a codec. */
  openAudio(sampleRateHz: number, onSamples: (samples: Float32Array) => void): UsbAudio;
  onAttach: Subscribe;
}
