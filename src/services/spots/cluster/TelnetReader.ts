import { decodeText } from '../../files/decodeText';

export const MAX_LINE_BYTES = 1_024;

const TAB = 0x09;
const LINE_FEED = 0x0a;
const SPACE = 0x20;
const SUBNEGOTIATION_END = 0xf0;
const SUBNEGOTIATION_BEGIN = 0xfa;
const WILL = 0xfb;
const WONT = 0xfc;
const DO = 0xfd;
const DONT = 0xfe;
const IAC = 0xff;

type ParserState = 'data' | 'command' | 'option' | 'subnegotiation' | 'subnegotiationCommand';

interface TelnetListener {
  /** line is trimmed and has no control characters. */
  onLine(line: string): void;
  /** Called in place of onLine for a line of more than MAX_LINE_BYTES. */
  onLongLine?(): void;
  /** Gives the refusal of an option, to be written to the socket. */
  onReply?(bytes: Uint8Array): void;
}

/** Splits a Telnet stream into lines. A chunk may end anywhere, also inside a command. */
export class TelnetReader {
  private readonly lineBytes = new Uint8Array(MAX_LINE_BYTES);
  /** Exceeds MAX_LINE_BYTES while a long line is being discarded. */
  private lineLength = 0;
  private state: ParserState = 'data';
  private command = 0;

  constructor(private readonly listener: TelnetListener) {}

  pushBytes(bytes: Uint8Array): void {
    for (let index = 0; index < bytes.length; index++) {
      const byte = bytes[index];
      if (this.state !== 'data') this.state = this.readCommandByte(byte);
      else if (byte === IAC) this.state = 'command';
      else if (byte >= SPACE) this.appendByte(byte);
      else if (byte === TAB) this.appendByte(SPACE);
      else if (byte === LINE_FEED) this.finishLine();
    }
  }

  /** Returns the text after the last line end, which is where a prompt waits. */
  getPartialLine(): string {
    return decodeText(this.lineBytes.subarray(0, this.lineLength)).trim();
  }

  finishLine(): void {
    const line = this.lineLength <= MAX_LINE_BYTES ? this.getPartialLine() : undefined;
    this.lineLength = 0;
    if (line === undefined) this.listener.onLongLine?.();
    else this.listener.onLine(line);
  }

  private appendByte(byte: number): void {
    if (this.lineLength < MAX_LINE_BYTES) this.lineBytes[this.lineLength] = byte;
    this.lineLength++;
  }

  /** Returns the next state. */
  private readCommandByte(byte: number): ParserState {
    switch (this.state) {
      case 'option':
        if (this.command === WILL) this.listener.onReply?.(Uint8Array.of(IAC, DONT, byte));
        if (this.command === DO) this.listener.onReply?.(Uint8Array.of(IAC, WONT, byte));
        return 'data';
      case 'subnegotiation':
        return byte === IAC ? 'subnegotiationCommand' : 'subnegotiation';
      case 'subnegotiationCommand':
        return byte === SUBNEGOTIATION_END ? 'data' : 'subnegotiation';
      default:
        this.command = byte;
        if (byte === IAC) this.appendByte(IAC);
        if (byte === SUBNEGOTIATION_BEGIN) return 'subnegotiation';
        return byte >= WILL && byte <= DONT ? 'option' : 'data';
    }
  }
}
