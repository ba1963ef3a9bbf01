import { Emitter } from '../../src/services/common/Emitter';
import { getDitSeconds, getMorseCode } from '../../src/services/modes/cw/morse';
import type { CancelTimer, Clock } from '../../src/services/platform/Clock';
import type { Rig } from './Rig';
import { REGISTER } from './rigSpecifications';

export const SEND_CW_COMMAND = 0x17;
const ABORT_CODE = 0xff;
const BUFFER_CAPACITY = 30;
const VALID_TEXT_PATTERN = /^[0-9A-Z/?.\-,:'()=+"@^ ]+$/;

/** The fake radio's memory keyer. Like the real one, it does not report its progress. */
export class RigKeyer {
  private readonly symbolEmitter = new Emitter<string>();
  /** Delivers each character or prosign, such as "^SK", once all of it has gone on the air. */
  readonly onSymbol = this.symbolEmitter.subscribe;
  private bufferedText = '';
  private cancelSymbol?: CancelTimer;

  constructor(
    private readonly clock: Clock,
    private readonly rig: Rig,
  ) {}

  /** Returns whether the data of command 17 was accepted. */
  handleCommand(data: Uint8Array): boolean {
    if (!this.rig.model.transmitter) return false;
    if (data[0] === ABORT_CODE) {
      this.cancelSymbol?.();
      this.cancelSymbol = undefined;
      this.bufferedText = '';
      return true;
    }
    const text = String.fromCharCode(...data).toUpperCase();
    if (
      !VALID_TEXT_PATTERN.test(text) ||
      this.bufferedText.length + text.length > BUFFER_CAPACITY
    ) {
      return false;
    }
    this.bufferedText += text;
    if (!this.cancelSymbol) this.sendNextSymbol();
    return true;
  }

  private get isRadiating(): boolean {
    const { isTransmitting, registers, transmitVfo } = this.rig;
    const hasBreakIn = registers.getValue(REGISTER.breakIn) > 0;
    return transmitVfo.mode.name.startsWith('CW') && (isTransmitting || hasBreakIn);
  }

  private sendNextSymbol(): void {
    const symbol = /^(\^\S+|.)/.exec(this.bufferedText)?.[0];
    this.cancelSymbol = undefined;
    if (!symbol) return;
    this.bufferedText = this.bufferedText.slice(symbol.length);

    const speedWpm = Math.round(6 + (this.rig.registers.getValue(REGISTER.keySpeed) * 42) / 255);
    const ditMs = 1000 * getDitSeconds(speedWpm);
    const elementLengths = Array.from(getMorseCode(symbol), (element) => (element === '.' ? 2 : 4));
    const keyedLength =
      symbol === ' ' ? 1 : elementLengths.reduce((sum, length) => sum + length, -1);
    this.cancelSymbol = this.clock.setTimeout(() => {
      if (this.isRadiating) this.symbolEmitter.emit(symbol);
      this.cancelSymbol = this.clock.setTimeout(() => this.sendNextSymbol(), 3 * ditMs);
    }, keyedLength * ditMs);
  }
}
