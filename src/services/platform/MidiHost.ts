import { CodedError } from '../common/CodedError';
import type { Subscribe, Unsubscribe } from '../common/Emitter';

export interface MidiDevice {
  /** Changes at each attach. */
  id: number;
  name: string;
}

export interface MidiData {
  deviceId: number;
  /** A part of the device's byte stream, which need not start or end with a message. */
  bytes: readonly number[];
}

export interface BluetoothDevice {
  address: string;
  name: string;
}

export class BluetoothError extends CodedError<'permissionDenied' | 'poweredOff'> {}

/** iOS finds and connects Bluetooth devices on a screen of its own. */
export interface BluetoothPicker {
  type: 'picker';
  showPicker(): void;
}

export interface BluetoothScanner {
  type: 'scanner';
  /** Resolves to the function that stops the scan. Rejects with BluetoothError. */
  startScan(onResult: (device: BluetoothDevice) => void): Promise<Unsubscribe>;
  /** On success the device is attached. A failure is not reported. */
  connectDevice(address: string): void;
}

export interface MidiHost {
  readonly isSupported: boolean;
  readonly bluetooth: BluetoothPicker | BluetoothScanner;
  /** Attaches every device that is connected now or later. Call it once. */
  openDevices(): void;
  onAttach: Subscribe<MidiDevice>;
  onDetach: Subscribe<{ deviceId: number }>;
  onData: Subscribe<MidiData>;
}
