export const CONTROLLER_ADDRESS = 0xe0;
export const BROADCAST_ADDRESS = 0x00;
export const REPLY_OK = 0xfb;
export const REPLY_REFUSED = 0xfa;

const PREAMBLE = 0xfe;
const TERMINATOR = 0xfd;
const COLLISION = 0xfc;
const PREAMBLE_LENGTH = 2;
const MIN_FRAME_LENGTH = 6;
/** The longest frame, an IC-7610 scope sweep, has 711 bytes. */
const MAX_FRAME_LENGTH = 1024;

export interface CivFrame {
  destination: number;
  source: number;
  /** The command, sub-command and data. */
  body: Uint8Array;
}

export function encodeFrame(
  destination: number,
  source: number,
  body: ArrayLike<number>,
): Uint8Array {
  const frame = new Uint8Array(body.length + 5);
  frame.set([PREAMBLE, PREAMBLE, destination, source]);
  frame.set(body, 4);
  frame[frame.length - 1] = TERMINATOR;
  return frame;
}

/** Decodes a complete frame, as FrameSplitter delivers it. */
export function decodeFrame(frame: Uint8Array): CivFrame {
  return { destination: frame[2], source: frame[3], body: frame.subarray(4, -1) };
}

/** Cuts a byte stream into frames, dropping whatever is truncated, collided or oversized. */
export class FrameSplitter {
  private readonly buffer = new Uint8Array(MAX_FRAME_LENGTH).fill(PREAMBLE);
  private length = 0;

  constructor(private readonly onFrame: (frame: Uint8Array) => void) {}

  addBytes(bytes: Uint8Array): void {
    const { buffer } = this;
    let { length } = this;
    for (let index = 0; index < bytes.length; index++) {
      const byte = bytes[index];
      if (byte === PREAMBLE) {
        // A preamble inside a frame starts a new frame; one beyond the second is padding.
        length = length === 1 || length === PREAMBLE_LENGTH ? PREAMBLE_LENGTH : 1;
      } else if (length < PREAMBLE_LENGTH || length === MAX_FRAME_LENGTH || byte === COLLISION) {
        length = 0;
      } else {
        buffer[length++] = byte;
        if (byte !== TERMINATOR) continue;
        if (length >= MIN_FRAME_LENGTH) this.onFrame(buffer.slice(0, length));
        length = 0;
      }
    }
    this.length = length;
  }
}
