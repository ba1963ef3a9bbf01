import { encodeTones } from '../../../../src/services/modes/ftx/coding/channelCoding';
import { FTX_MODES } from '../../../../src/services/modes/ftx/ftxModes';
import { GfskModulator } from '../../../../src/services/modes/ftx/GfskModulator';
import { packMessage } from '../../../../src/services/modes/ftx/message/messageCodec';
import { measureTone } from '../../../support/audio';

describe.each(Object.values(FTX_MODES))('GfskModulator in $name', (mode) => {
  const tones = encodeTones(mode, packMessage('CQ K1ABC FN42'));
  const modulator = new GfskModulator(mode, tones, 1_000);

  function renderSamples(startIndex, length) {
    const samples = new Float32Array(length);
    modulator.addTo(samples, startIndex);
    return samples;
  }

  it("sends a symbol at its tone's frequency", () => {
    const samples = renderSamples(37 * mode.samplesPerSymbol, mode.samplesPerSymbol);

    expect(measureTone(samples, 12_000, 1_000 + tones[37] * mode.toneSpacingHz)).toBeCloseTo(1, 1);
  });

  it('renders a part exactly as in the whole waveform', () => {
    expect(renderSamples(5_000, 2_400)).toEqual(renderSamples(0, 7_400).slice(5_000));
  });

  it('is silent before and after the waveform', () => {
    expect([...renderSamples(-2, 2), ...renderSamples(modulator.sampleCount, 2)]).toEqual([
      0, 0, 0, 0,
    ]);
  });

  it('stays 90 dB down at 200 Hz below the signal', () => {
    expect(measureTone(renderSamples(0, modulator.sampleCount), 12_000, 800)).toBeLessThan(
      10 ** (-90 / 20),
    );
  });
});
