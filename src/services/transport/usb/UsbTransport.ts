import { COMMAND } from '../../civ/commands';
import { CONTROLLER_ADDRESS, encodeFrame } from '../../civ/frames';
import { Emitter, type Subscribe } from '../../common/Emitter';
import type { Platform } from '../../platform/Platform';
import type { RadioProfile } from '../../radio/RadioProfile';
import {
  type AudioFrame,
  ConnectionError,
  type ConnectionStage,
  type FrameRole,
  type RadioTransport,
} from '../RadioTransport';
import { findSerialDevice } from './findSerialDevice';
import { SerialLink } from './SerialLink';
import { TRANSMIT_PREFILL_MS, UsbAudioStream } from './UsbAudioStream';

/** The radio sends its scope only at this rate. */
const BAUD_RATE = 115_200;
const OTHER_BAUD_RATES = [19_200, 9_600, 4_800, 38_400, 57_600];
const REPLY_TIMEOUT_MS = 300;
const AUDIO_START_TIMEOUT_MS = 3_000;
/** An upper estimate for Android's mixer and USB driver. */
const OUTPUT_LATENCY_MS = 60;

export type UsbPlatform = Pick<Platform, 'clock' | 'permissions' | 'usb'>;

/** CI-V on the radio's USB serial port, and audio on its USB codec. */
export class UsbTransport implements RadioTransport {
  private readonly frameEmitter = new Emitter<Uint8Array>();
  private readonly audioEmitter = new Emitter<AudioFrame>();
  private readonly stageEmitter = new Emitter<ConnectionStage>();
  private readonly endEmitter = new Emitter<'closed'>();
  readonly onFrame = this.frameEmitter.subscribe;
  readonly onAudio = this.audioEmitter.subscribe;
  readonly onStage = this.stageEmitter.subscribe;
  readonly onEnd = this.endEmitter.subscribe;
  readonly transmitDelayMs = TRANSMIT_PREFILL_MS + OUTPUT_LATENCY_MS;

  private serial?: SerialLink;
  private audio?: UsbAudioStream;
  private isClosed = false;

  /** With isReleasePending the radio may still be keyed, so no audio check may block the release. */
  constructor(
    private readonly platform: UsbPlatform,
    private readonly isReleasePending: boolean,
  ) {}

  async connect({ civAddress }: RadioProfile): Promise<void> {
    const { permissions, usb } = this.platform;
    this.enterStage('findingRadio');
    const deviceId = this.findDeviceId();

    this.enterStage('requestingAccess');
    if (!(await usb.requestPermission(deviceId))) {
      // Unplugging the cable also dismisses the system's prompt.
      const code = findSerialDevice(usb) ? 'usbPermissionDenied' : 'usbDeviceNotFound';
      throw new ConnectionError(code, `Access to deviceId ${deviceId} is denied`);
    }
    if (!this.isReleasePending && !(await permissions.requestMicrophone())) {
      throw new ConnectionError(
        'usbMicrophoneDenied',
        'USB capture needs the microphone permission',
      );
    }

    this.enterStage('startingStreams');
    await this.openSerialPort(deviceId, BAUD_RATE);
    await this.checkBaudRate(deviceId, civAddress);
    this.openAudio();
    if (!this.isReleasePending) await this.checkAudio();
  }

  send(frame: Uint8Array, role?: FrameRole): void {
    this.serial?.send(frame, role);
    if (role === 'release') this.audio?.endTransmission();
  }

  sendAudio(samples: Float32Array): void {
    this.audio?.sendFrame(samples);
  }

  getSilenceMs(): number {
    const { serial, audio } = this;
    if (!serial || !audio) return Infinity;
    return (
      this.platform.clock.getMonotonicMs() - Math.min(serial.lastFrameAtMs, audio.lastFrameAtMs)
    );
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.closeAudio();
    await this.serial?.close();
  }

  private throwIfClosed(): void {
    if (this.isClosed) throw new ConnectionError('cancelled', 'The transport was closed');
  }

  private enterStage(stage: ConnectionStage): void {
    this.throwIfClosed();
    this.stageEmitter.emit(stage);
  }

  private findDeviceId(): number {
    const { usb } = this.platform;
    if (usb.availability !== 'available') {
      const code = usb.availability === 'noUsbHost' ? 'usbUnavailable' : 'usbUnsupportedSystem';
      throw new ConnectionError(code, `USB availability is ${usb.availability}`);
    }
    const device = findSerialDevice(usb);
    if (!device) throw new ConnectionError('usbDeviceNotFound', 'No CP210x device is attached');
    return device.id;
  }

  private async openSerialPort(deviceId: number, baudRate: number): Promise<void> {
    const { clock, usb } = this.platform;
    await this.serial?.close();
    this.throwIfClosed();
    // The radio's menu can map either line to PTT or to the CW key.
    const settings = { baudRate, isDtrAsserted: false, isRtsAsserted: false };
    const port = await usb.openSerialPort(deviceId, settings).catch((cause: unknown) => {
      throw new ConnectionError('usbOpenFailed', `Could not open deviceId ${deviceId}`, { cause });
    });
    if (this.isClosed) await port.close();
    this.throwIfClosed();

    this.serial = new SerialLink(clock, port);
    this.serial.onFrame(this.frameEmitter.emit);
    port.onDetach(() => {
      this.closeAudio();
      this.endEmitter.emit('closed');
    });
  }

  /** Rejects unless the radio answers at BAUD_RATE. The other rates only explain a silence. */
  private async checkBaudRate(deviceId: number, civAddress: number): Promise<void> {
    // The first command is lost when the radio's buffer holds part of a frame.
    if ((await this.probeRadio(civAddress)) || (await this.probeRadio(civAddress))) return;
    throw await this.diagnoseSilence(deviceId, civAddress);
  }

  private async diagnoseSilence(deviceId: number, civAddress: number): Promise<ConnectionError> {
    for (const baudRate of OTHER_BAUD_RATES) {
      await this.openSerialPort(deviceId, baudRate);
      if (await this.probeRadio(civAddress)) {
        return new ConnectionError('usbWrongBaudRate', `The radio answers at baudRate ${baudRate}`);
      }
    }
    return new ConnectionError('civSilent', `No reply from civAddress ${civAddress} at any rate`);
  }

  /** Resolves to whether the radio replies. A pending release is the probe, so it arrives at any rate. */
  private async probeRadio(civAddress: number): Promise<boolean> {
    if (!this.isReleasePending) return this.sendCommand(civAddress, COMMAND.identity);
    await this.sendCommand(civAddress, COMMAND.abortCw);
    return this.sendCommand(civAddress, COMMAND.pttOff);
  }

  private async sendCommand(civAddress: number, body: readonly number[]): Promise<boolean> {
    this.throwIfClosed();
    this.send(encodeFrame(civAddress, CONTROLLER_ADDRESS, body));
    return this.serial !== undefined && this.waitForEvent(this.serial.onReply, REPLY_TIMEOUT_MS);
  }

  private openAudio(): void {
    this.throwIfClosed();
    this.audio = new UsbAudioStream(this.platform.clock, this.platform.usb);
    this.audio.onFrame(this.audioEmitter.emit);
  }

  private async checkAudio(): Promise<void> {
    if (await this.waitForEvent(this.onAudio, AUDIO_START_TIMEOUT_MS)) return;
    throw new ConnectionError('usbAudioFailed', `No USB audio within ${AUDIO_START_TIMEOUT_MS} ms`);
  }

  private closeAudio(): void {
    this.audio?.close();
    this.audio = undefined;
  }

  /** Resolves to whether an event occurs within timeoutMs. */
  private waitForEvent(subscribe: Subscribe<unknown>, timeoutMs: number): Promise<boolean> {
    return new Promise((resolve) => {
      const settle = (hasOccurred: boolean): void => {
        cancelTimeout();
        unsubscribe();
        resolve(hasOccurred);
      };
      const cancelTimeout = this.platform.clock.setTimeout(() => settle(false), timeoutMs);
      const unsubscribe = subscribe(() => settle(true));
    });
  }
}
