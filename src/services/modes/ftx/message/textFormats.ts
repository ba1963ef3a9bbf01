import { formatInAlphabet, packFields, parseInAlphabet } from './bitFields';
import type { MessageFormat } from './MessageFormat';

const FREE_TEXT_ALPHABET = ' 0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ+-./?';
const MAX_FREE_TEXT_LENGTH = 13;
/** Hexadecimal without leading zeros, below 2 to the power of 71. */
const TELEMETRY_PATTERN = /^([1-7][\dA-F]{17}|[1-9A-F][\dA-F]{0,16})$/;

/** `TNX BOB 73 GL`. */
export const FREE_TEXT_FORMAT: MessageFormat = {
  types: ['0.0'],
  pack(text) {
    const isInAlphabet = text
      .split('')
      .every((character) => FREE_TEXT_ALPHABET.includes(character));
    if (!isInAlphabet || text.length > MAX_FREE_TEXT_LENGTH) return undefined;
    return packFields([parseInAlphabet(text, FREE_TEXT_ALPHABET), 71], [0, 3], [0, 3]);
  },
  unpack(reader) {
    const text = formatInAlphabet(reader.readBigInt(71), FREE_TEXT_ALPHABET, MAX_FREE_TEXT_LENGTH);
    // Digital silence decodes as the all-zero codeword, whose text is empty.
    return text?.trim() || undefined;
  },
};

/** `123456789ABCDEF012`. */
export const TELEMETRY_FORMAT: MessageFormat = {
  types: ['0.5'],
  pack: (text) =>
    TELEMETRY_PATTERN.test(text)
      ? packFields([BigInt(`0x${text}`), 71], [5, 3], [0, 3])
      : undefined,
  unpack: (reader) => reader.readBigInt(71).toString(16).toUpperCase(),
};
