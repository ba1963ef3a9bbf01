import { Emitter } from '../../src/services/common/Emitter';
import { Resampler } from '../../src/services/dsp/Resampler';
import type { Clock } from '../../src/services/platform/Clock';
import type {
  SerialPort,
  SerialSettings,
  UsbAudio,
  UsbDevice,
  UsbHost,
} from '../../src/services/platform/UsbHost';
import { BAND_SAMPLE_RATE_HZ } from '../radio/band/BandSignal';
import type { UsbInterface } from '../radio/usb/UsbInterface';

const AUDIO_CODEC = { vendorId: 0x08bb, productId: 0x2901 };
const SERIAL_BRIDGE = { vendorId: 0x10c4, productId: 0xea60 };
/** Not a divisor of a frame, so that the app has to regroup the blocks. */
const CAPTURE_BLOCK_LENGTH = 100;

/** The phone's USB port, with a cable to the fake radio. */
export class SimulatedUsbHost implements UsbHost {
  availability: UsbHost['availability'] = 'available';
  isPermissionGranted = true;
  isPortInUse = false;
  isAudioRoutingDisabled = false;
  radio?: UsbInterface;

  private readonly attachEmitter = new Emitter();
  private readonly detachEmitter = new Emitter();
  readonly onAttach = this.attachEmitter.subscribe;
  private isCablePluggedIn = true;
  private serialDeviceId = 1_002;

  constructor(private readonly clock: Clock) {}

  get isPortOpen(): boolean {
    return this.detachEmitter.hasListeners;
  }

  setCablePluggedIn(isPluggedIn: boolean): void {
    if (isPluggedIn === this.isCablePluggedIn) return;
    this.isCablePluggedIn = isPluggedIn;
    this.serialDeviceId += 2;
    (isPluggedIn ? this.attachEmitter : this.detachEmitter).emit();
  }

  listDevices(): UsbDevice[] {
    if (!this.radio || !this.isCablePluggedIn) return [];
    return [
      { id: this.serialDeviceId - 1, ...AUDIO_CODEC },
      { id: this.serialDeviceId, ...SERIAL_BRIDGE },
    ];
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async openSerialPort(deviceId: number, settings: SerialSettings): Promise<SerialPort> {
    if (!this.radio || deviceId !== this.serialDeviceId || this.isPortInUse || this.isPortOpen) {
      throw new Error(`Could not open deviceId ${deviceId}`);
    }
    const port = this.radio.openSerialPort(settings);
    const portDetachEmitter = new Emitter();
    const unsubscribe = this.detachEmitter.subscribe(() => {
      void port.close();
      portDetachEmitter.emit();
    });
    const close = (): Promise<void> => {
      unsubscribe();
      return port.close();
    };
    return { ...port, close, onDetach: portDetachEmitter.subscribe };
  }

  openAudio(sampleRateHz: number, onSamples: (samples: Float32Array) => void): UsbAudio {
    const { clock } = this;
    const radio = this.isAudioRoutingDisabled ? undefined : this.radio;
    const captureResampler = new Resampler(BAND_SAMPLE_RATE_HZ, sampleRateHz);
    const playbackResampler = new Resampler(sampleRateHz, BAND_SAMPLE_RATE_HZ);
    const stopCapture = radio?.onAudio((frame) => {
      const samples = captureResampler.process(frame);
      for (let offset = 0; offset < samples.length; offset += CAPTURE_BLOCK_LENGTH) {
        onSamples(samples.subarray(offset, offset + CAPTURE_BLOCK_LENGTH));
      }
    });

    // Replacing the queue discards its samples.
    let queue = { endMs: 0 };
    const stopPlayback = (): void => void (queue = { endMs: 0 });
    return {
      stopPlayback,
      play: (block) => {
        const blockQueue = queue;
        const samples = playbackResampler.process(block).slice();
        const startMs = Math.max(queue.endMs, clock.getMonotonicMs());
        queue.endMs = startMs + (1000 * block.length) / sampleRateHz;
        clock.setTimeout(
          () => queue === blockQueue && radio?.receiveAudio(samples),
          startMs - clock.getMonotonicMs(),
        );
      },
      close: () => {
        stopCapture?.();
        stopPlayback();
      },
    };
  }
}
