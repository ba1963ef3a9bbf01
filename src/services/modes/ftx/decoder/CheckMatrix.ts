import { writeCrc } from '../coding/crc';
import {
  CHECK_COUNT,
  CODEWORD_BIT_COUNT,
  MESSAGE_BIT_COUNT,
  PARITY_CHECKS,
  PAYLOAD_BIT_COUNT,
} from '../coding/ldpcCode';

const { clz32 } = Math;

/** A column of the matrix is three 32-bit words. */
export const WORD_COUNT = 3;
/** The 83 parity checks, and as many of the 14 CRC bits as fit. */
export const ROW_COUNT = 32 * WORD_COUNT;

let rowsByBit: number[][] | undefined;

/** The CRC is linear, so each of its bits is one more parity check. */
function listRowsByBit(): number[][] {
  const rows = Array.from({ length: CODEWORD_BIT_COUNT }, (): number[] => []);
  PARITY_CHECKS.forEach((bits, row) => bits.forEach((bit) => rows[bit].push(row)));
  const getCrcBit = (row: number): number => PAYLOAD_BIT_COUNT + row - CHECK_COUNT;
  for (let row = CHECK_COUNT; row < ROW_COUNT; row++) rows[getCrcBit(row)].push(row);
  for (let bit = 0; bit < PAYLOAD_BIT_COUNT; bit++) {
    const message = new Uint8Array(MESSAGE_BIT_COUNT);
    message[bit] = 1;
    writeCrc(message);
    for (let row = CHECK_COUNT; row < ROW_COUNT; row++) {
      if (message[getCrcBit(row)]) rows[bit].push(row);
    }
  }
  return rows;
}

/**
 * Row-reduces the checks of the code, so that ROW_COUNT pivot bits follow from the other, free,
 * bits. Only the row operations are tracked, which is cheaper than updating every column.
 */
export class CheckMatrix {
  /** The bit that each row determines. */
  readonly pivotBits = new Uint8Array(ROW_COUNT);
  /** In the order given to reduceRows. */
  readonly freeBits = new Uint8Array(CODEWORD_BIT_COUNT - ROW_COUNT);
  /** For each free bit, the rows whose pivot bits change with it. */
  readonly freeColumns = new Int32Array(WORD_COUNT * this.freeBits.length);

  private readonly rowsByBit = (rowsByBit ??= listRowsByBit());
  /** For each original row, the reduced rows that contain it. */
  private readonly operations = new Int32Array(WORD_COUNT * ROW_COUNT);
  /** The offsets in operations of the rows that have a pivot. */
  private readonly pivotOffsets = new Int32Array(ROW_COUNT);
  private readonly unusedRows = new Int32Array(WORD_COUNT);
  private readonly column = new Int32Array(WORD_COUNT);

  /** Takes the pivots from as early in orderedBits as possible. */
  reduceRows(orderedBits: Uint8Array): void {
    const { operations, unusedRows, column, freeBits } = this;
    operations.fill(0);
    for (let row = 0; row < ROW_COUNT; row++)
      operations[WORD_COUNT * row + (row >> 5)] = 1 << (row & 31);
    unusedRows.fill(-1);

    for (let index = 0, pivotCount = 0; index < CODEWORD_BIT_COUNT; index++) {
      const bit = orderedBits[index];
      let word = WORD_COUNT;
      if (pivotCount < ROW_COUNT) {
        this.computeColumn(bit, column, 0);
        for (word = 0; word < WORD_COUNT && (column[word] & unusedRows[word]) === 0;) word++;
      }
      if (word < WORD_COUNT) this.addPivot(bit, word, pivotCount++);
      else freeBits[index - pivotCount] = bit;
    }
    for (let index = 0; index < freeBits.length; index++) {
      this.computeColumn(freeBits[index], this.freeColumns, WORD_COUNT * index);
    }
  }

  private computeColumn(bit: number, output: Int32Array, outputOffset: number): void {
    const { operations } = this;
    const rows = this.rowsByBit[bit];
    let word0 = 0;
    let word1 = 0;
    let word2 = 0;
    for (let index = rows.length - 1; index >= 0; index--) {
      const offset = WORD_COUNT * rows[index];
      word0 ^= operations[offset];
      word1 ^= operations[offset + 1];
      word2 ^= operations[offset + 2];
    }
    output[outputOffset] = word0;
    output[outputOffset + 1] = word1;
    output[outputOffset + 2] = word2;
  }

  /** Picks an unused row of column within word, and adds it to the column's other rows. */
  private addPivot(bit: number, word: number, pivotIndex: number): void {
    const { operations, pivotOffsets, column } = this;
    const position = 31 - clz32(column[word] & this.unusedRows[word]);
    const mask = 1 << position;
    const row = 32 * word + position;
    this.pivotBits[row] = bit;
    this.unusedRows[word] ^= mask;
    pivotOffsets[pivotIndex] = WORD_COUNT * row;
    column[word] ^= mask;
    const word0 = column[0];
    const word1 = column[1];
    const word2 = column[2];
    for (let index = 0; index <= pivotIndex; index++) {
      const offset = pivotOffsets[index];
      if ((operations[offset + word] & mask) === 0) continue;
      operations[offset] ^= word0;
      operations[offset + 1] ^= word1;
      operations[offset + 2] ^= word2;
    }
  }
}
