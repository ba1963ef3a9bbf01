import { hasValidCrc } from '../coding/crc';
import { CODEWORD_BIT_COUNT } from '../coding/ldpcCode';
import { decideBits } from './bitMetrics';
import { CheckMatrix, ROW_COUNT, WORD_COUNT } from './CheckMatrix';

const { abs, floor } = Math;

/** Every pair of inversions includes one of this many least reliable free bits. */
const PAIRED_BIT_COUNT = 16;
/** How many of the closest codewords are kept. */
const LIST_LENGTH = 3;
const BYTE_VALUE_COUNT = 256;
/** The resolution at which reliabilities are sorted. */
const SORT_STEPS_PER_LLR = 16;

interface Inversion {
  /** The free bits to invert, as indices in CheckMatrix.freeBits. */
  freeIndices: number[];
  /** The sum of the LLR magnitudes of all bits that change. */
  distance: number;
}

/**
 * Ordered-statistics decoding: the most reliable bits determine a codeword, and inverting one or
 * two of them gives the other likely ones. It finds codewords even in noise.
 */
export class OrderedStatistics {
  private readonly matrix = new CheckMatrix();
  private readonly sortKeys = new Uint32Array(CODEWORD_BIT_COUNT);
  private readonly orderedBits = new Uint8Array(CODEWORD_BIT_COUNT);
  private readonly freeCosts = new Float32Array(CODEWORD_BIT_COUNT - ROW_COUNT);
  /** For each byte of a column and each of its values, the cost of inverting those pivot bits. */
  private readonly byteCosts = new Float32Array((ROW_COUNT / 8) * BYTE_VALUE_COUNT);
  /** The rows whose pivot bits must be inverted when no free bit is. */
  private readonly syndrome = new Int32Array(WORD_COUNT);

  /** Returns the codewords with a valid CRC that are closest to llrs, closest first. */
  findCodewords(llrs: Float32Array): Uint8Array[] {
    this.sortBits(llrs);
    this.matrix.reduceRows(this.orderedBits);
    this.computeSyndrome(llrs);
    this.tabulateCosts(llrs);

    const distance = this.syndrome.reduce((sum, rows, word) => sum + this.getCost(rows, word), 0);
    const closest: Inversion[] = [{ freeIndices: [], distance }];
    this.tryExtensions([], closest);
    for (let index = 0; index < PAIRED_BIT_COUNT; index++) this.tryExtensions([index], closest);
    return closest
      .map(({ freeIndices }) => this.buildCodeword(llrs, freeIndices))
      .filter(hasValidCrc);
  }

  /** A key holds the reliability above the bit's index, which is its lowest byte. */
  private sortBits(llrs: Float32Array): void {
    const { sortKeys } = this;
    for (let bit = 0; bit < CODEWORD_BIT_COUNT; bit++) {
      sortKeys[bit] = floor(SORT_STEPS_PER_LLR * abs(llrs[bit])) * BYTE_VALUE_COUNT + bit;
    }
    this.orderedBits.set(sortKeys.sort());
  }

  private computeSyndrome(llrs: Float32Array): void {
    const { pivotBits, freeBits } = this.matrix;
    const syndrome = this.syndrome.fill(0);
    for (let row = 0; row < ROW_COUNT; row++) {
      if (llrs[pivotBits[row]] < 0) syndrome[row >> 5] ^= 1 << (row & 31);
    }
    for (let index = 0; index < freeBits.length; index++) {
      if (llrs[freeBits[index]] < 0) this.addFreeColumn(syndrome, index);
    }
  }

  private addFreeColumn(rows: Int32Array, freeIndex: number): void {
    for (let word = 0; word < WORD_COUNT; word++) {
      rows[word] ^= this.matrix.freeColumns[WORD_COUNT * freeIndex + word];
    }
  }

  private getInvertedRows(freeIndices: number[]): Int32Array {
    const rows = this.syndrome.slice();
    for (const index of freeIndices) this.addFreeColumn(rows, index);
    return rows;
  }

  private tabulateCosts(llrs: Float32Array): void {
    const { byteCosts, freeCosts } = this;
    const { pivotBits, freeBits } = this.matrix;
    for (let index = 0; index < freeBits.length; index++)
      freeCosts[index] = abs(llrs[freeBits[index]]);
    for (let row = 0; row < ROW_COUNT; row++) {
      const cost = abs(llrs[pivotBits[row]]);
      const mask = 1 << (row & 7);
      for (let index = (row >> 3) * BYTE_VALUE_COUNT, end = index + mask; index < end; index++) {
        byteCosts[index + mask] = byteCosts[index] + cost;
      }
    }
  }

  /** Returns the cost of inverting the pivot bits of rows, which is one word of a column. */
  private getCost(rows: number, word: number): number {
    const { byteCosts } = this;
    const offset = 4 * BYTE_VALUE_COUNT * word;
    return (
      byteCosts[offset + (rows & 0xff)] +
      byteCosts[offset + 0x100 + ((rows >> 8) & 0xff)] +
      byteCosts[offset + 0x200 + ((rows >> 16) & 0xff)] +
      byteCosts[offset + 0x300 + (rows >>> 24)]
    );
  }

  /** Tries freeIndices, which holds at most one index, together with each more reliable free bit. */
  private tryExtensions(freeIndices: number[], closest: Inversion[]): void {
    const { freeCosts } = this;
    const { freeColumns } = this.matrix;
    const rows = this.getInvertedRows(freeIndices);
    const baseCost = freeIndices.reduce((sum, index) => sum + freeCosts[index], 0);
    for (let index = (freeIndices[0] ?? -1) + 1, end = freeCosts.length; index < end; index++) {
      const maxDistance =
        closest.length < LIST_LENGTH ? Infinity : closest[LIST_LENGTH - 1].distance;
      let distance = baseCost + freeCosts[index];
      for (let word = 0; word < WORD_COUNT && distance < maxDistance; word++) {
        distance += this.getCost(rows[word] ^ freeColumns[WORD_COUNT * index + word], word);
      }
      if (distance >= maxDistance) continue;
      closest.push({ freeIndices: [...freeIndices, index], distance });
      closest.sort((first, second) => first.distance - second.distance).splice(LIST_LENGTH);
    }
  }

  private buildCodeword(llrs: Float32Array, freeIndices: number[]): Uint8Array {
    const { pivotBits, freeBits } = this.matrix;
    const codeword = decideBits(llrs);
    const rows = this.getInvertedRows(freeIndices);
    for (const index of freeIndices) codeword[freeBits[index]] ^= 1;
    for (let row = 0; row < ROW_COUNT; row++)
      codeword[pivotBits[row]] ^= (rows[row >> 5] >> (row & 31)) & 1;
    return codeword;
  }
}
