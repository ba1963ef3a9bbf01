import fc from 'fast-check';
import { layoutSpotLabels } from '../../../src/services/spots/layoutSpotLabels';

const AREA = { lowerHz: 0, upperHz: 400, width: 400, rowCount: 2 };
const LABEL_WIDTH = 60;

function layoutLabels(spots) {
  return layoutSpotLabels(spots, AREA, () => LABEL_WIDTH);
}

it('centres a label on its frequency', () => {
  expect(layoutLabels([{ call: 'K1ABC', freqHz: 200 }])).toMatchObject([
    { left: 170, rowIndex: 0 },
  ]);
});

it('gives the first row to an alert when the labels do not all fit', () => {
  const labels = layoutLabels([
    { call: 'G4XCC', freqHz: 200 },
    { call: 'F5XMM', freqHz: 200 },
    { call: 'K1ABC', freqHz: 200, alertPattern: 'K1*' },
  ]);

  expect(labels.map(({ spot }) => spot.call)).toEqual(['K1ABC', 'G4XCC']);
});

it('labels a call once when two sources report it', () => {
  const spots = [100, 300].map((freqHz) => ({ call: 'K1ABC', freqHz }));

  expect(layoutLabels(spots)).toHaveLength(1);
});

it('keeps every label inside the area and clear of the others', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -50, max: 450 }), { minLength: 20 }),
      (frequenciesHz) => {
        const labels = layoutLabels(
          frequenciesHz.map((freqHz, index) => ({ call: `K${index}`, freqHz })),
        );
        for (const rowIndex of [0, 1]) {
          const leftEdges = labels
            .filter((label) => label.rowIndex === rowIndex)
            .map(({ left }) => left);
          const edges = [
            -LABEL_WIDTH,
            ...leftEdges.sort((first, second) => first - second),
            AREA.width,
          ];
          const spacings = edges.slice(1).map((edge, index) => edge - edges[index]);
          expect(Math.min(...spacings)).toBeGreaterThanOrEqual(LABEL_WIDTH);
        }
      },
    ),
    { seed: 1 },
  );
});
