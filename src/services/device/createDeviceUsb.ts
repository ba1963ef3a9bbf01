import { type NativeModule, requireOptionalNativeModule } from 'expo';
import { AudioManager, RecordingNotificationManager } from 'react-native-audio-api';
import { Emitter } from '../common/Emitter';
import type { AudioDevice } from '../platform/AudioDevice';
import type { Platform } from '../platform/Platform';
import type { SerialPort, SerialSettings, UsbAudio, UsbDevice, UsbHost } from '../platform/UsbHost';
import type { SystemClock } from '../scheduling/SystemClock';
import { type CapturedBlock, type RoutedAudioModule, UsbAudioRouter } from './UsbAudioRouter';

/** The functions and events of modules/usb-serial. */
declare class UsbSerialModule extends NativeModule<{
  usbAttach(): void;
  usbPermissionResult(): void;
  usbSerialData(event: { bytes: Uint8Array }): void;
  usbSerialError(): void;
}> {
  hasUsbHost(): boolean;
  listDevices(): UsbDevice[];
  hasPermission(deviceId: number): boolean;
  requestPermission(deviceId: number): void;
  openPort(deviceId: number, baudRate: number, dtr: boolean, rts: boolean): Promise<void>;
  writeBytes(bytes: Uint8Array): void;
  closePort(): Promise<void>;
}

declare class RoutedAudioEvents extends NativeModule<{
  routedAudioCapture(block: CapturedBlock): void;
}> {}

const CAPTURE_NOTIFICATION = {
  title: 'USB audio',
  contentText: 'Receiving from the radio',
  // The library always shows this action. Without a recorder of its own, it removes the notification.
  pauseActionTitle: 'Stop background audio',
};

function throwUnsupported(): never {
  throw new Error('The system has no USB host API');
}

const UNSUPPORTED_USB_HOST: UsbHost = {
  availability: 'unsupportedSystem',
  listDevices: throwUnsupported,
  requestPermission: throwUnsupported,
  openSerialPort: throwUnsupported,
  openAudio: throwUnsupported,
  onAttach: new Emitter().subscribe,
};

function requestPermission(native: UsbSerialModule, deviceId: number): Promise<boolean> {
  return new Promise((resolve) => {
    if (native.hasPermission(deviceId)) return resolve(true);
    const subscription = native.addListener('usbPermissionResult', () => {
      subscription.remove();
      resolve(native.hasPermission(deviceId));
    });
    native.requestPermission(deviceId);
  });
}

async function openSerialPort(
  native: UsbSerialModule,
  deviceId: number,
  { baudRate, isDtrAsserted, isRtsAsserted }: SerialSettings,
): Promise<SerialPort> {
  await native.openPort(deviceId, baudRate, isDtrAsserted, isRtsAsserted);
  const dataEmitter = new Emitter<Uint8Array>();
  const detachEmitter = new Emitter();
  const subscriptions = [
    native.addListener('usbSerialData', ({ bytes }) => dataEmitter.emit(bytes)),
    // Unplugging the cable makes the pending read fail.
    native.addListener('usbSerialError', () => detachEmitter.emit()),
  ];
  let isClosed = false;
  return {
    onData: dataEmitter.subscribe,
    onDetach: detachEmitter.subscribe,
    write(bytes) {
      if (!isClosed) native.writeBytes(bytes);
    },
    close() {
      isClosed = true;
      subscriptions.forEach((subscription) => subscription.remove());
      return native.closePort();
    },
  };
}

/** Holds the audio focus, so that a call releases PTT, and lets capture go on in the background. */
function holdAudioSession(audio: UsbAudio): UsbAudio {
  AudioManager.observeAudioInterruptions(true);
  // Without the notification, only the background capture is lost.
  RecordingNotificationManager.show(CAPTURE_NOTIFICATION).catch(() => undefined);
  return {
    ...audio,
    close() {
      audio.close();
      AudioManager.observeAudioInterruptions(false);
      RecordingNotificationManager.hide().catch(() => undefined);
    },
  };
}

/** Returns the USB host, and an AudioDevice that keeps working beside a USB codec. */
export function createDeviceUsb(
  clock: SystemClock,
  defaultAudio: AudioDevice,
): Pick<Platform, 'audioDevice' | 'usb'> {
  const serial = requireOptionalNativeModule<UsbSerialModule>('UsbSerial');
  const audio = requireOptionalNativeModule<RoutedAudioModule & RoutedAudioEvents>('RoutedAudio');
  if (!serial || !audio) return { audioDevice: defaultAudio, usb: UNSUPPORTED_USB_HOST };

  const router = new UsbAudioRouter(clock, audio, defaultAudio);
  audio.addListener('routedAudioCapture', (block) => {
    router.handleCapturedBlock(block);
    clock.runDueTimers();
  });
  const attachEmitter = new Emitter();
  serial.addListener('usbAttach', () => attachEmitter.emit());
  return {
    audioDevice: router,
    usb: {
      availability: serial.hasUsbHost() ? 'available' : 'noUsbHost',
      listDevices: () => serial.listDevices(),
      requestPermission: (deviceId) => requestPermission(serial, deviceId),
      openSerialPort: (deviceId, settings) => openSerialPort(serial, deviceId, settings),
      openAudio: (sampleRateHz, onSamples) =>
        holdAudioSession(router.openRadioAudio(sampleRateHz, onSamples)),
      onAttach: attachEmitter.subscribe,
    },
  };
}
