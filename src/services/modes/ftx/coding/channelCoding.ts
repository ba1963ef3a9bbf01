import type { FtxMode } from '../ftxModes';
import { writeCrc } from './crc';
import { CODEWORD_BIT_COUNT, GENERATOR_ROWS, MESSAGE_BIT_COUNT } from './ldpcCode';

const SCRAMBLING_SEQUENCE =
  '01001010010111101000100110110100101100001000101001111001010101011011111000101';
const DATA_SYMBOLS_PER_BLOCK = 29;
/** A generator row is handled as four words of six hexadecimal digits. */
const WORD_COUNT = 4;
const DIGITS_PER_WORD = 6;
const BITS_PER_WORD = 24;

/** Scrambles or unscrambles a payload; the operation is its own inverse. */
export function applyScrambling(mode: FtxMode, payload: Uint8Array): Uint8Array {
  if (!mode.isScrambled) return payload;
  return payload.map((bit, index) => (SCRAMBLING_SEQUENCE[index] === '1' ? bit ^ 1 : bit));
}

function getParity(word: number): number {
  let folded = word;
  for (let shift = 16; shift > 0; shift >>= 1) folded ^= folded >> shift;
  return folded & 1;
}

function splitIntoWords(row: string): number[] {
  const digits = row.padEnd(WORD_COUNT * DIGITS_PER_WORD, '0');
  return Array.from({ length: WORD_COUNT }, (_, index) =>
    parseInt(digits.slice(index * DIGITS_PER_WORD, (index + 1) * DIGITS_PER_WORD), 16),
  );
}

let generatorWords: number[][] | undefined;

/** Returns the 174 transmitted bits: the scrambled payload, its CRC and the parity bits. */
export function encodeCodeword(mode: FtxMode, payload: Uint8Array): Uint8Array {
  const codeword = new Uint8Array(CODEWORD_BIT_COUNT);
  codeword.set(applyScrambling(mode, payload));
  writeCrc(codeword);

  const words = [0, 0, 0, 0];
  for (let index = 0; index < WORD_COUNT * BITS_PER_WORD; index++) {
    const wordIndex = (index / BITS_PER_WORD) | 0;
    words[wordIndex] = (words[wordIndex] << 1) | codeword[index];
  }
  generatorWords ??= GENERATOR_ROWS.map(splitIntoWords);
  generatorWords.forEach((row, rowIndex) => {
    codeword[MESSAGE_BIT_COUNT + rowIndex] = getParity(
      (row[0] & words[0]) ^ (row[1] & words[1]) ^ (row[2] & words[2]) ^ (row[3] & words[3]),
    );
  });
  return codeword;
}

/** Returns the index within the transmission of each data symbol. */
export function getDataSymbolIndices(mode: FtxMode): number[] {
  return mode.syncArrays
    .slice(0, -1)
    .flatMap(({ firstSymbolIndex, tones }) =>
      Array.from(
        { length: DATA_SYMBOLS_PER_BLOCK },
        (_, index) => firstSymbolIndex + tones.length + index,
      ),
    );
}

/** Returns the tone of each symbol of the transmission that carries codeword. */
export function mapCodewordToTones(mode: FtxMode, codeword: Uint8Array): Uint8Array {
  const tones = new Uint8Array(mode.symbolCount);
  for (const syncArray of mode.syncArrays) tones.set(syncArray.tones, syncArray.firstSymbolIndex);
  let bitIndex = 0;
  for (const symbolIndex of getDataSymbolIndices(mode)) {
    let value = 0;
    for (let bit = 0; bit < mode.bitsPerSymbol; bit++) value = (value << 1) | codeword[bitIndex++];
    tones[symbolIndex] = mode.grayCode[value];
  }
  return tones;
}

/** Returns the tone of each symbol of the transmission that carries a 77-bit payload. */
export function encodeTones(mode: FtxMode, payload: Uint8Array): Uint8Array {
  return mapCodewordToTones(mode, encodeCodeword(mode, payload));
}
