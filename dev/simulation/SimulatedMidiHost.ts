import { Emitter } from '../../src/services/common/Emitter';
import type { Clock } from '../../src/services/platform/Clock';
import {
  BluetoothError,
  type BluetoothScanner,
  type MidiData,
  type MidiDevice,
  type MidiHost,
} from '../../src/services/platform/MidiHost';

export const USB_CONTROLLER = { id: 1, name: 'Desk controller' };
export const BLUETOOTH_CONTROLLER = { id: 2, name: 'Pocket dial', address: '00:00:5E:00:53:01' };
const BLUETOOTH_DELAY_MS = 600;

/** MIDI as on Android, with one controller to plug in and one within Bluetooth range. */
export class SimulatedMidiHost implements MidiHost {
  isSupported = true;
  bluetoothFault?: BluetoothError['code'] | 'outOfRange';
  isScanning = false;

  private readonly attachEmitter = new Emitter<MidiDevice>();
  private readonly detachEmitter = new Emitter<{ deviceId: number }>();
  private readonly dataEmitter = new Emitter<MidiData>();
  readonly onAttach = this.attachEmitter.subscribe;
  readonly onDetach = this.detachEmitter.subscribe;
  readonly onData = this.dataEmitter.subscribe;
  private readonly devices = new Set<MidiDevice>();
  private isOpen = false;

  readonly bluetooth: BluetoothScanner = {
    type: 'scanner',
    startScan: async (onResult) => {
      const fault = this.bluetoothFault;
      if (fault && fault !== 'outOfRange') throw new BluetoothError(fault, `Simulated ${fault}`);
      const cancelResults = this.clock.setInterval(
        () => !this.bluetoothFault && onResult(BLUETOOTH_CONTROLLER),
        BLUETOOTH_DELAY_MS,
      );
      this.isScanning = true;
      return () => {
        cancelResults();
        this.isScanning = false;
      };
    },
    connectDevice: () =>
      this.clock.setTimeout(
        () => !this.bluetoothFault && this.attachDevice(BLUETOOTH_CONTROLLER),
        BLUETOOTH_DELAY_MS,
      ),
  };

  constructor(private readonly clock: Clock) {}

  openDevices(): void {
    this.isOpen = true;
    for (const device of this.devices) this.attachEmitter.emit(device);
  }

  attachDevice(device: MidiDevice = USB_CONTROLLER): void {
    this.devices.add(device);
    if (this.isOpen) this.attachEmitter.emit(device);
  }

  detachDevice(device: MidiDevice = USB_CONTROLLER): void {
    this.devices.delete(device);
    if (this.isOpen) this.detachEmitter.emit({ deviceId: device.id });
  }

  sendBytes(bytes: readonly number[], device: MidiDevice = USB_CONTROLLER): void {
    if (this.isOpen && this.devices.has(device))
      this.dataEmitter.emit({ deviceId: device.id, bytes });
  }
}
