import { WaterfallHistory } from '../../../src/services/dsp/WaterfallHistory';

const RANGE = { lowerHz: 0, upperHz: 400 };

it.each([10, 90])('draws a noise floor of amplitude %i at the same level', (noise) => {
  const row = new WaterfallHistory(4, 2).addRow(
    Uint8Array.of(noise, noise, noise + 100, noise),
    RANGE,
    100,
  );

  expect([...row]).toEqual([36, 36, 255, 36]);
});

it('keeps the past of a signal under it when the range moves', () => {
  const history = new WaterfallHistory(4, 2);
  const firstRow = history.addRow(Uint8Array.of(0, 0, 100, 0), RANGE, 100);

  history.addRow(Uint8Array.of(0, 100, 0, 0), { lowerHz: 100, upperHz: 500 }, 100);

  expect([...firstRow]).toEqual([36, 255, 36, 36]);
});
