import { type NativeModule, requireNativeModule } from 'expo';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Unsubscribe } from '../common/Emitter';
import {
  type BluetoothDevice,
  BluetoothError,
  type BluetoothScanner,
  type MidiData,
  type MidiDevice,
  type MidiHost,
} from '../platform/MidiHost';

const ANDROID_12_API_LEVEL = 31;

type MidiEvents = {
  midiAttach(device: MidiDevice): void;
  midiDetach(event: { deviceId: number }): void;
  midiData(data: MidiData): void;
  midiBluetoothResult(device: BluetoothDevice): void;
};

/** The functions of modules/midi-input. */
declare class MidiInputModule extends NativeModule<MidiEvents> {
  isSupported(): boolean;
  openDevices(): Promise<void>;
  // On iOS only.
  showBluetoothPicker(): Promise<void>;
  // On Android only.
  isBluetoothOn(): boolean;
  startBluetoothScan(): void;
  stopBluetoothScan(): void;
  connectBluetooth(address: string): void;
}

function addListener<Name extends keyof MidiEvents>(
  native: MidiInputModule,
  name: Name,
  listener: MidiEvents[Name],
): Unsubscribe {
  const subscription = native.addListener(name, listener);
  return () => subscription.remove();
}

async function requestScanPermissions(): Promise<boolean> {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple(
    Number(Platform.Version) >= ANDROID_12_API_LEVEL
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : [ACCESS_FINE_LOCATION],
  );
  return Object.values(results).every((result) => result === 'granted');
}

function createBluetoothScanner(native: MidiInputModule): BluetoothScanner {
  return {
    type: 'scanner',
    async startScan(onResult) {
      if (!(await requestScanPermissions())) {
        throw new BluetoothError('permissionDenied', 'The Bluetooth permissions are denied');
      }
      if (!native.isBluetoothOn()) throw new BluetoothError('poweredOff', 'Bluetooth is off');
      const unsubscribe = addListener(native, 'midiBluetoothResult', onResult);
      native.startBluetoothScan();
      return () => {
        unsubscribe();
        native.stopBluetoothScan();
      };
    },
    connectDevice: (address) => native.connectBluetooth(address),
  };
}

export function createDeviceMidi(): MidiHost {
  const native = requireNativeModule<MidiInputModule>('MidiInput');
  return {
    isSupported: native.isSupported(),
    bluetooth:
      Platform.OS === 'ios'
        ? { type: 'picker', showPicker: () => void native.showBluetoothPicker() }
        : createBluetoothScanner(native),
    openDevices: () => void native.openDevices(),
    onAttach: (listener) => addListener(native, 'midiAttach', listener),
    onDetach: (listener) => addListener(native, 'midiDetach', listener),
    onData: (listener) => addListener(native, 'midiData', listener),
  };
}
