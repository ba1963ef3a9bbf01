import { addNoise, createNoise, KEY_DOWN_POWER, renderWaveform } from '../../../dev/modes/channel';
import { decodeSamples, feedDecoder } from '../../../dev/modes/decodeSamples';
import { modulateText } from '../../../dev/modes/modulateText';
import { simulateHandKeying } from '../../../dev/modes/simulateHandKeying';
import { Biquad } from '../../../src/services/dsp/Biquad';
import { createDecoder } from '../../../src/services/modes/text/createDecoder';

const TEXT = 'CQ CQ DE VK3XQZ 599 K';
const AFTER_ACQUISITION = 'DE VK3XQZ 599 K';

const renderSignal = (settings, text = TEXT) =>
  renderWaveform(modulateText(text, { frequencyHz: 1_000, ...settings }));
const decode = (samples, settings) => decodeSamples(samples, { frequencyHz: 1_000, ...settings });

/** Returns the status when the decoder has heard the lead-in noise and three quarters of samples. */
function getStatusDuring(samples, settings, snrDb = 10) {
  const decoder = createDecoder({ frequencyHz: 1_000, ...settings, onText: () => undefined });
  feedDecoder(decoder, addNoise(samples, { snrDb }).subarray(0, 12_000 + 0.75 * samples.length));
  return decoder.getStatus();
}

describe.each([
  { mode: 'BPSK31', weakSnrDb: -10, mistuningHz: 25, neighbourHz: 70 },
  { mode: 'BPSK63', weakSnrDb: -7, mistuningHz: -45, neighbourHz: 140 },
  { mode: 'QPSK31', weakSnrDb: -11, mistuningHz: 16, neighbourHz: 70 },
  { mode: 'RTTY', weakSnrDb: -3, mistuningHz: 45, neighbourHz: 350 },
  { mode: 'CW', weakSnrDb: -9, mistuningHz: -50, neighbourHz: 120 },
])('$mode', ({ mode, weakSnrDb, mistuningHz, neighbourHz }) => {
  it('decodes a strong signal exactly, with nothing from the noise around it', () => {
    expect(decode(addNoise(renderSignal({ mode }), { snrDb: 15 }), { mode })).toBe(TEXT);
  });

  it('decodes a weak signal', () => {
    expect(decode(addNoise(renderSignal({ mode }), { snrDb: weakSnrDb }), { mode })).toContain(
      AFTER_ACQUISITION,
    );
  });

  it('finds a mistuned signal', () => {
    const samples = renderSignal({ mode, frequencyHz: 1_000 + mistuningHz });

    expect(decode(addNoise(samples, { snrDb: 3 }), { mode })).toContain(AFTER_ACQUISITION);
  });

  it('ignores a neighbour that is 12 dB stronger', () => {
    const neighbour = renderSignal(
      { mode, frequencyHz: 1_000 + neighbourHz },
      'TEST W1AW 14 '.repeat(4),
    );
    const samples = renderSignal({ mode }).map((sample, index) => sample / 4 + neighbour[index]);

    expect(decode(addNoise(samples, { snrDb: 20 }), { mode })).toContain(AFTER_ACQUISITION);
  });

  it('prints nothing for noise', () => {
    expect(decode(createNoise(30, 5), { mode })).toBe('');
  });
});

describe.each(['BPSK31', 'RTTY'])('%s status', (mode) => {
  it('reports the SNR within 2 dB', () => {
    expect(Math.abs(getStatusDuring(renderSignal({ mode }), { mode }, 3).snrDb - 3)).toBeLessThan(
      2,
    );
  });

  it('keeps its frequency with AFC off', () => {
    const samples = renderSignal({ mode, frequencyHz: 1_005 });

    expect(getStatusDuring(samples, { mode, hasAfc: false }).frequencyHz).toBe(1_000);
  });
});

describe('PSK', () => {
  it('decodes QPSK31 in the sense of the lower sideband', () => {
    expect(
      decode(renderSignal({ mode: 'QPSK31', isLowerSideband: true }), { mode: 'QPSK31' }),
    ).toBe(TEXT);
  });

  it('keeps case and line breaks', () => {
    expect(decode(renderSignal({ mode: 'BPSK63' }, 'Hi Tom\nbtu'), { mode: 'BPSK63' })).toBe(
      'Hi Tom\nbtu',
    );
  });
});

describe('RTTY', () => {
  it.each([
    { baud: 50, shiftHz: 85 },
    { baud: 50, shiftHz: 450, isReversed: true },
    { baud: 100, shiftHz: 850 },
  ])('decodes %j', (format) => {
    const settings = { mode: 'RTTY', ...format };

    expect(decode(renderSignal(settings), settings)).toBe(TEXT);
  });

  it('decodes a signal whose space tone is 20 dB weaker', () => {
    const markFilter = new Biquad(12_000).setResponse('bandpass', 1_425, 5);
    const settings = { mode: 'RTTY', shiftHz: 850 };
    const samples = renderSignal(settings).map((sample) => markFilter.processSample(sample));

    expect(decode(addNoise(samples, { snrDb: 10 }), settings)).toContain(AFTER_ACQUISITION);
  });
});

describe('CW', () => {
  const mode = 'CW';

  it.each([5, 13, 35, 50])('decodes %d WPM without being told the speed', (speedWpm) => {
    expect(decode(renderSignal({ mode, speedWpm }, 'HI TOM <SK>'), { mode })).toBe('HI TOM <SK>');
  });

  it('reports the speed and pitch', () => {
    const status = getStatusDuring(renderSignal({ mode, speedWpm: 27, frequencyHz: 1_200 }), {
      mode,
      searchHalfWidthHz: 280,
    });

    expect([status.speedWpm, status.frequencyHz].map(Math.round)).toEqual([27, 1_200]);
  });

  it.each([
    ['an uneven hand', { speedWpm: 16, jitter: 0.12 }],
    ['short dahs', { speedWpm: 22, dahLength: 2.2, jitter: 0.08 }],
    ['Farnsworth spacing', { speedWpm: 18, characterGapLength: 8 }],
  ])('decodes %s', (_, fist) => {
    const samples = simulateHandKeying(`VVV ${TEXT}`, { frequencyHz: 1_000, ...fist });

    expect(decode(addNoise(samples, { snrDb: 3 }), { mode })).toContain(AFTER_ACQUISITION);
  });

  it('does not move to a distant signal while the tuned station pauses', () => {
    const neighbour = renderSignal({ mode, frequencyHz: 1_200 }, 'TEST W1AW TEST W1AW TEST');
    const over = renderSignal({ mode }, 'R TU');
    const samples = Float32Array.from(
      [...over, ...new Float32Array(60_000), ...over],
      (sample, index) => sample + neighbour[index] / 4,
    );

    expect(decode(samples, { mode, searchHalfWidthHz: 280 })).toBe('R TU R TU');
  });

  it('follows an answer at another speed, pitch and strength', () => {
    const call = renderSignal({ mode, speedWpm: 32 }, 'CQ DE W1AW K');
    const answer = renderSignal({ mode, speedWpm: 14, frequencyHz: 1_030 }, 'DE DK5HH');
    const samples = Float32Array.from([
      ...call,
      ...new Float32Array(12_000),
      ...answer.map((sample) => sample / 6),
    ]);

    expect(decode(addNoise(samples, { snrDb: 20, signalPower: KEY_DOWN_POWER }), { mode })).toBe(
      'CQ DE W1AW K DE DK5HH',
    );
  });
});
