import {
  encodeCodeword,
  encodeTones,
} from '../../../../src/services/modes/ftx/coding/channelCoding';
import { hasValidCrc } from '../../../../src/services/modes/ftx/coding/crc';
import { PARITY_CHECKS } from '../../../../src/services/modes/ftx/coding/ldpcCode';
import { BeliefPropagation } from '../../../../src/services/modes/ftx/decoder/BeliefPropagation';
import { OrderedStatistics } from '../../../../src/services/modes/ftx/decoder/OrderedStatistics';
import { rateConfidence } from '../../../../src/services/modes/ftx/decoder/rateConfidence';
import { FTX_MODES } from '../../../../src/services/modes/ftx/ftxModes';
import { packMessage } from '../../../../src/services/modes/ftx/message/messageCodec';

const PAYLOAD = packMessage('CQ K1ABC FN42');
const CODEWORD = encodeCodeword(FTX_MODES.FT8, PAYLOAD);

describe('the encoder', () => {
  it('produces the published FT8 tones', () => {
    expect(encodeTones(FTX_MODES.FT8, PAYLOAD).join('')).toBe(
      '3140652000000001005476704606021533433140652736011047517007334745455133543140652',
    );
  });

  it('satisfies every parity check', () => {
    const failedChecks = PARITY_CHECKS.filter((bits) =>
      bits.reduce((parity, bit) => parity ^ CODEWORD[bit], 0),
    );

    expect(failedChecks).toEqual([]);
  });

  it('adds a CRC that detects an inverted bit', () => {
    const corrupted = CODEWORD.map((bit, index) => (index === 40 ? bit ^ 1 : bit));

    expect([CODEWORD, corrupted].map(hasValidCrc)).toEqual([true, false]);
  });
});

describe.each([2, 3])('BeliefPropagation with %i bits per symbol', (bitsPerSymbol) => {
  const valueCount = 2 ** bitsPerSymbol;

  /** getReceivedValue maps the sent value of each symbol to the likeliest one, or to undefined. */
  function findCodeword(getReceivedValue) {
    const metrics = new Float32Array((174 / bitsPerSymbol) * valueCount).map((_, index) => {
      const symbol = Math.floor(index / valueCount);
      const bits = CODEWORD.slice(symbol * bitsPerSymbol, (symbol + 1) * bitsPerSymbol);
      return index % valueCount === getReceivedValue(parseInt(bits.join(''), 2), symbol) ? 4 : 0;
    });
    return new BeliefPropagation(bitsPerSymbol).findCodeword(metrics, new Float32Array(174));
  }

  it('corrects an error in every tenth symbol', () => {
    expect(findCodeword((value, symbol) => (symbol % 10 === 0 ? value ^ 1 : value))).toEqual(
      CODEWORD,
    );
  });

  it('restores every fourth symbol when it is missing', () => {
    expect(findCodeword((value, symbol) => (symbol % 4 === 0 ? undefined : value))).toEqual(
      CODEWORD,
    );
  });

  it('finds nothing in unrelated symbols', () => {
    expect(findCodeword((_, symbol) => (symbol * symbol + 1) % valueCount)).toBeUndefined();
  });
});

describe('OrderedStatistics', () => {
  /** A negative reliability makes a bit wrong. */
  function findClosest(getReliability) {
    const llrs = Float32Array.from(
      CODEWORD,
      (bit, index) => (bit ? -1 : 1) * getReliability(index),
    );
    return new OrderedStatistics().findCodewords(llrs)[0];
  }

  it('corrects 44 errors in the least reliable bits', () => {
    expect(findClosest((index) => (index % 4 === 0 ? -0.5 : 5))).toEqual(CODEWORD);
  });

  it('corrects an error in the most reliable bit', () => {
    expect(findClosest((index) => (index === 100 ? -6 : 5))).toEqual(CODEWORD);
  });
});

describe('rateConfidence', () => {
  const surprisal = { addressee: 3, sender: 8, remainder: 11 };

  it.each([
    ['ample evidence', [10, 10, 30], false, 'high'],
    ['barely enough evidence', [5, 9, 18], false, 'low'],
    ['too little evidence', [4, 8, 16], false, 'rejected'],
    ['too little evidence for a converged codeword', [4, 8, 16], true, 'high'],
    ['clear callsigns followed by noise', [20, 20, 12], false, 'rejected'],
  ])('rates %s', (_, [addressee, sender, remainder], hasConverged, expected) => {
    expect(rateConfidence({ addressee, sender, remainder }, surprisal, hasConverged)).toBe(
      expected,
    );
  });
});
