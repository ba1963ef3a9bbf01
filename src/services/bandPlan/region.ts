import type { Coordinates } from '../geo/locator';

export const REGIONS = [1, 2, 3] as const;
export type Region = (typeof REGIONS)[number];

/** Approximates the IARU region with straight borders. The operator can correct it in Settings. */
export function estimateRegion({ latitude, longitude }: Coordinates): Region {
  const isSouthPacific = longitude < -120 && latitude < 10;
  if (isSouthPacific) return 3;
  if (longitude < -32) return 2;
  const isSouthAsia = longitude >= 60 && latitude < 37;
  const isEastAsia = longitude >= 80 && latitude < 45;
  return isSouthAsia || isEastAsia ? 3 : 1;
}
