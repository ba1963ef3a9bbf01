import { Resampler } from '../../../src/services/dsp/Resampler';
import { measureTone } from '../../support/audio';

function resampleTone(inputRateHz, outputRateHz, toneHz) {
  const resampler = new Resampler(inputRateHz, outputRateHz);
  const input = Float32Array.from({ length: inputRateHz }, (_, index) =>
    Math.sin((2 * Math.PI * toneHz * index) / inputRateHz),
  );
  const output = [];
  for (let offset = 0; offset < input.length; offset += 317)
    output.push(...resampler.process(input.subarray(offset, offset + 317)));
  return output;
}

describe.each([8_000, 16_000, 24_000, 44_100, 48_000])('from %i Hz to 12 kHz', (inputRateHz) => {
  it('gives 12,000 samples for one second', () => {
    expect(resampleTone(inputRateHz, 12_000, 1_000)).toHaveLength(12_000);
  });

  it('keeps the amplitude of a 2.6 kHz tone', () => {
    expect(measureTone(resampleTone(inputRateHz, 12_000, 2_600), 12_000, 2_600)).toBeCloseTo(1, 1);
  });
});

it('attenuates by 50 dB a tone that would alias into the passband', () => {
  expect(measureTone(resampleTone(48_000, 12_000, 10_000), 12_000, 2_000)).toBeLessThan(0.003);
});
