import { type Band, BANDS } from '../bandPlan/bands';
import { containsFrequency } from '../common/numbers';

const MICROWAVE_BANDS_MHZ: [name: string, lowerMhz: number, upperMhz: number][] = [
  ['9cm', 3_300, 3_500],
  ['6cm', 5_650, 5_925],
  ['3cm', 10_000, 10_500],
  ['1.25cm', 24_000, 24_250],
  ['6mm', 47_000, 47_200],
  ['4mm', 75_500, 81_000],
  ['2.5mm', 119_980, 123_000],
  ['2mm', 134_000, 149_000],
  ['1mm', 241_000, 250_000],
  ['submm', 300_000, 7_500_000],
];

/** Every ADIF band. A log also holds contacts on bands that no supported radio covers. */
export const QSO_BANDS: readonly Band[] = [
  ...BANDS,
  ...MICROWAVE_BANDS_MHZ.map(([name, lowerMhz, upperMhz]) => ({
    name,
    lowerHz: lowerMhz * 1e6,
    upperHz: upperMhz * 1e6,
  })),
];

export function findBandName(frequencyHz: number): string | undefined {
  return QSO_BANDS.find((band) => containsFrequency(band, frequencyHz))?.name;
}
