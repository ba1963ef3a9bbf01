import { AudioSpectrogram } from '../../../src/services/audio/AudioSpectrogram';

it('draws a tone at its frequency', () => {
  const spectrogram = new AudioSpectrogram({
    lowerHz: 0,
    upperHz: 3_000,
    durationSeconds: 8,
    fftSize: 1024,
  });
  const tone = Float32Array.from(
    { length: 12_000 },
    (_, index) => 1e-5 * Math.sin((2 * Math.PI * 750 * index) / 12_000),
  );

  spectrogram.addSamples(tone, () => undefined);

  const { levels, newestRowIndex, columnCount } = spectrogram.history;
  const row = levels.subarray(newestRowIndex * columnCount, (newestRowIndex + 1) * columnCount);
  expect((row.indexOf(Math.max(...row)) + 0.5) / columnCount).toBeCloseTo(0.25, 2);
});
