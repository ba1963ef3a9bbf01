import { encodeBcd } from '../../../src/services/civ/bcd';
import { COMMAND } from '../../../src/services/civ/commands';
import {
  CONTROLLER_ADDRESS,
  decodeFrame,
  encodeFrame,
  FrameSplitter,
  REPLY_REFUSED,
} from '../../../src/services/civ/frames';
import { hasPrefix } from '../../../src/services/common/bytes';
import { Emitter } from '../../../src/services/common/Emitter';
import type { Clock } from '../../../src/services/platform/Clock';
import type { SerialPort, SerialSettings } from '../../../src/services/platform/UsbHost';
import type { RadioPort } from '../RadioPort';
import type { EncodedSweep } from '../RigOutput';
import { SerialOutput } from './SerialOutput';

const SCOPE_BAUD_RATE = 115_200;
const COMMAND_DURATION_MS = 3;
const POINTS_PER_DIVISION = 50;

/** The USB side of the fake radio: a serial port and an audio codec. */
export class UsbInterface {
  // The radio's menu items CI-V USB Echo Back, CI-V USB Baud Rate and USB SEND.
  isEchoOn = false;
  baudRate: number | 'auto' = SCOPE_BAUD_RATE;
  sendLine?: 'DTR' | 'RTS';
  /** The serial port stays attached but carries nothing, as with RF on the cable. */
  isLinkDown = false;

  private readonly audioEmitter = new Emitter<Float32Array>();
  /** Delivers the receiver's audio at BAND_SAMPLE_RATE_HZ, while the serial port is open. */
  readonly onAudio = this.audioEmitter.subscribe;

  constructor(
    private readonly clock: Clock,
    private readonly radio: RadioPort,
    private readonly civAddress: number,
    private readonly onSendAsserted: () => void,
  ) {}

  receiveAudio(samples: Float32Array): void {
    this.radio.receiveAudio(samples);
  }

  openSerialPort({
    baudRate,
    isDtrAsserted,
    isRtsAsserted,
  }: SerialSettings): Omit<SerialPort, 'onDetach'> {
    if (this.sendLine && (this.sendLine === 'DTR' ? isDtrAsserted : isRtsAsserted))
      this.onSendAsserted();
    const output = new SerialOutput(this.clock, baudRate);
    const canCommunicate = (): boolean =>
      !this.isLinkDown && (this.baudRate === 'auto' || this.baudRate === baudRate);
    const detachClient = this.radio.attachClient({
      sendFrame: (frame) => canCommunicate() && output.sendFrame(frame),
      sendSweep: (sweep) => canCommunicate() && output.sendDivisions(this.encodeDivisions(sweep)),
      sendAudio: ([samples]) => this.audioEmitter.emit(samples),
    });

    let isOpen = true;
    let isBusy = false;
    const splitter = new FrameSplitter((frame) => {
      if (this.isEchoOn) output.sendFrame(frame);
      // An IC-7300 answers only one of two back-to-back commands.
      if (isBusy) return;
      isBusy = true;
      this.clock.setTimeout(() => {
        isBusy = false;
        this.executeFrame(frame, output);
      }, COMMAND_DURATION_MS);
    });
    return {
      onData: output.onData,
      write: (bytes) => isOpen && canCommunicate() && splitter.addBytes(bytes),
      close: async () => {
        if (isOpen) detachClient();
        isOpen = false;
        output.close();
      },
    };
  }

  private executeFrame(frame: Uint8Array, output: SerialOutput): void {
    if (
      this.baudRate !== SCOPE_BAUD_RATE &&
      hasPrefix(decodeFrame(frame).body, COMMAND.scopeOutputOn)
    ) {
      output.sendFrame(encodeFrame(CONTROLLER_ADDRESS, this.civAddress, [REPLY_REFUSED]));
    } else {
      this.radio.receiveFrame(frame);
    }
  }

  /** The first division holds the header, and each of the others up to POINTS_PER_DIVISION points. */
  private encodeDivisions({ header, points }: EncodedSweep): Uint8Array[] {
    const payloads: Iterable<number>[] = [header];
    for (let offset = 0; offset < points.length; offset += POINTS_PER_DIVISION) {
      payloads.push(points.subarray(offset, offset + POINTS_PER_DIVISION));
    }
    return payloads.map((payload, index) => {
      const position = [...encodeBcd(index + 1, 1), ...encodeBcd(payloads.length, 1)];
      const body = [...COMMAND.scopeSweep, 0x00, ...position, ...payload];
      return encodeFrame(CONTROLLER_ADDRESS, this.civAddress, body);
    });
  }
}
