import type { Settings } from '../services/settings/settings';
import { formatInteger } from './format';

const KILOMETERS_PER_MILE = 1.609344;

/** 6043.2 becomes "6,043 km" or "3,755 mi". */
export function formatDistance(distanceKm: number, units: Settings['units']): string {
  const distance = units === 'mi' ? distanceKm / KILOMETERS_PER_MILE : distanceKm;
  return `${formatInteger(distance)} ${units}`;
}
