const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
const PROGRAM_CHANGE = 0xc0;
const CHANNEL_PRESSURE = 0xd0;
const PITCH_BEND = 0xe0;
const FIRST_STATUS = 0x80;
const FIRST_SYSTEM_STATUS = 0xf0;
const FIRST_REAL_TIME_STATUS = 0xf8;

export const MAX_MIDI_VALUE = 127;
export const MESSAGE_TYPES = ['note', 'controlChange', 'programChange', 'pitchBend'] as const;

export interface MidiMessage {
  type: (typeof MESSAGE_TYPES)[number];
  /** 1 to 16. */
  channel: number;
  /** Of the note, controller or program; 0 for pitch bend. */
  number: number;
  /** 0 to MAX_MIDI_VALUE. A released button has 0. */
  value: number;
}

/** Turns the MIDI 1.0 byte stream of one device into the messages that a control can send. */
export class MidiParser {
  /** The running status, which applies until the next status byte. */
  private status?: number;
  private data: number[] = [];

  constructor(private readonly onMessage: (message: MidiMessage) => void) {}

  addBytes(bytes: readonly number[]): void {
    for (const byte of bytes) {
      // A real-time byte may occur anywhere, even inside a message.
      if (byte >= FIRST_REAL_TIME_STATUS) continue;
      if (byte >= FIRST_STATUS) {
        // A system message ends the running status, so its data bytes are dropped.
        this.status = byte < FIRST_SYSTEM_STATUS ? byte : undefined;
        this.data = [];
      } else if (this.status !== undefined) {
        this.addDataByte(this.status, byte);
      }
    }
  }

  private addDataByte(status: number, byte: number): void {
    const command = status & 0xf0;
    const channel = (status & 0x0f) + 1;
    const dataLength = command === PROGRAM_CHANGE || command === CHANNEL_PRESSURE ? 1 : 2;
    this.data.push(byte);
    if (this.data.length < dataLength) return;
    const [number, value] = this.data;
    this.data = [];

    switch (command) {
      case NOTE_OFF:
        return this.onMessage({ type: 'note', channel, number, value: 0 });
      case NOTE_ON:
        return this.onMessage({ type: 'note', channel, number, value });
      case CONTROL_CHANGE:
        return this.onMessage({ type: 'controlChange', channel, number, value });
      case PITCH_BEND:
        return this.onMessage({ type: 'pitchBend', channel, number: 0, value });
      case PROGRAM_CHANGE:
        // A program button reports no release, so it counts as pressed and released at once.
        this.onMessage({ type: 'programChange', channel, number, value: MAX_MIDI_VALUE });
        return this.onMessage({ type: 'programChange', channel, number, value: 0 });
    }
  }
}
