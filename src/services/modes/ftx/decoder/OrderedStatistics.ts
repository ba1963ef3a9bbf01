import { hasValidCrc } from '../coding/crc';
import { CODEWORD_BIT_COUNT } from '../coding/ldpcCode';
import { CheckMatrix, ROW_COUNT, WORD_COUNT } from './CheckMatrix';

const { abs, floor } = Math;

/** Every pair of inversions includes one of this many least reliable free bits. */
const PAIRED_BIT_COUNT = 30;
/** How many of the closest codewords are kept. */
const LIST_LENGTH = 3;
const BYTE_VALUE_COUNT = 256;
/** The resolution at which reliabilities are sorted. */
const SORT_STEPS_PER_LLR = 16;

/** The free bits to invert, as indices in CheckMatrix.freeBits, and the distance that results. */
interface Inversion {
  freeIndices: number[];
  distance: number;
}

/**
 * Ordered-statistics decoding: the most reliable bits determine a codeword, and inverting one or
 * two of them gives the other likely ones. It always finds codewords, so the caller must judge them.
 */
export class OrderedStatistics {
  private readonly matrix = new CheckMatrix();
  private readonly sortKeys = new Uint32Array(CODEWORD_BIT_COUNT);
  private readonly orderedBits = new Uint8Array(CODEWORD_BIT_COUNT);
  private readonly freeCosts = new Float32Array(CODEWORD_BIT_COUNT - ROW_COUNT);
  /** For each byte of a column and each of its values, the cost of inverting those pivot bits. */
  private readonly byteCosts = Array.from(
    { length: ROW_COUNT / 8 },
    () => new Float32Array(BYTE_VALUE_COUNT),
  );
  /** The rows whose pivot bits must be inverted when no free bit is. */
  private readonly syndrome = new Int32Array(WORD_COUNT);

  /** Returns the codewords with a valid CRC that are closest to llrs, closest first. */
  findCodewords(llrs: Float32Array): Uint8Array[] {
    this.sortBits(llrs);
    this.matrix.reduceRows(this.orderedBits);
    this.computeSyndrome(llrs);
    this.tabulateCosts(llrs);
    return this.searchInversions()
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

  private tabulateCosts(llrs: Float32Array): void {
    const { pivotBits, freeBits } = this.matrix;
    for (let index = 0; index < freeBits.length; index++)
      this.freeCosts[index] = abs(llrs[freeBits[index]]);
    for (let row = 0; row < ROW_COUNT; row++) {
      const costs = this.byteCosts[row >> 3];
      const cost = abs(llrs[pivotBits[row]]);
      const mask = 1 << (row & 7);
      for (let value = 0; value < mask; value++) costs[mask + value] = costs[value] + cost;
    }
  }

  private searchInversions(): Inversion[] {
    const { freeCosts, syndrome } = this;
    const { freeColumns } = this.matrix;
    const [
      costs0,
      costs1,
      costs2,
      costs3,
      costs4,
      costs5,
      costs6,
      costs7,
      costs8,
      costs9,
      costs10,
      costs11,
    ] = this.byteCosts;
    const freeCount = freeCosts.length;
    const closest: Inversion[] = [];
    let maxDistance = Infinity;
    // The index -1 stands for no inversion, which covers the single inversions.
    for (let first = -1; first < PAIRED_BIT_COUNT; first++) {
      const firstCost = first < 0 ? 0 : freeCosts[first];
      const word0 = syndrome[0] ^ (first < 0 ? 0 : freeColumns[WORD_COUNT * first]);
      const word1 = syndrome[1] ^ (first < 0 ? 0 : freeColumns[WORD_COUNT * first + 1]);
      const word2 = syndrome[2] ^ (first < 0 ? 0 : freeColumns[WORD_COUNT * first + 2]);
      for (let second = first + 1; second < freeCount; second++) {
        let distance = firstCost + freeCosts[second];
        if (distance >= FREE_SHARE * maxDistance) break;
        const offset = WORD_COUNT * second;
        let rows = word0 ^ freeColumns[offset];
        distance +=
          costs0[rows & 255] +
          costs1[(rows >> 8) & 255] +
          costs2[(rows >> 16) & 255] +
          costs3[rows >>> 24];
        if (distance >= maxDistance) continue;
        rows = word1 ^ freeColumns[offset + 1];
        distance +=
          costs4[rows & 255] +
          costs5[(rows >> 8) & 255] +
          costs6[(rows >> 16) & 255] +
          costs7[rows >>> 24];
        if (distance >= maxDistance) continue;
        rows = word2 ^ freeColumns[offset + 2];
        distance +=
          costs8[rows & 255] +
          costs9[(rows >> 8) & 255] +
          costs10[(rows >> 16) & 255] +
          costs11[rows >>> 24];
        if (distance >= maxDistance) continue;
        closest.push({ freeIndices: first < 0 ? [second] : [first, second], distance });
        closest.sort(compareDistances).splice(LIST_LENGTH);
        if (closest.length === LIST_LENGTH) maxDistance = closest[LIST_LENGTH - 1].distance;
      }
    }
    let distance = 0;
    this.byteCosts.forEach(
      (costs, index) => (distance += costs[(syndrome[index >> 2] >> (8 * (index & 3))) & 255]),
    );
    return [{ freeIndices: [], distance }, ...closest].sort(compareDistances).slice(0, LIST_LENGTH);
  }

  private buildCodeword(llrs: Float32Array, freeIndices: number[]): Uint8Array {
    const { pivotBits, freeBits } = this.matrix;
    const codeword = new Uint8Array(CODEWORD_BIT_COUNT);
    for (let bit = 0; bit < CODEWORD_BIT_COUNT; bit++) if (llrs[bit] < 0) codeword[bit] = 1;
    const rows = this.syndrome.slice();
    for (const index of freeIndices) {
      codeword[freeBits[index]] ^= 1;
      this.addFreeColumn(rows, index);
    }
    for (let row = 0; row < ROW_COUNT; row++)
      codeword[pivotBits[row]] ^= (rows[row >> 5] >> (row & 31)) & 1;
    return codeword;
  }
}

function compareDistances(first: Inversion, second: Inversion): number {
  return first.distance - second.distance;
}
const FREE_SHARE = 1;
