import { parseCallsign } from '@ham2k/lib-callsigns';
import type { CFIndexes } from '@ham2k/lib-country-files';
import type { Coordinates } from '../geo/locator';

/** A DXCC entity, with the coordinates of its centre. */
export interface Country extends Coordinates {
  name: string;
  dxccId: number;
}

const MAX_PREFIX_LENGTH = 5;
const UNITED_STATES_CALL_PATTERN = /^([KNW]|A[A-L])/;
/** By entity prefix, for entities that the country file lists under a formal name. */
const COMMON_NAMES: Partial<Record<string, string>> = {
  '3DA': 'Eswatini',
  DL: 'Germany',
  Z6: 'Kosovo',
  Z8: 'South Sudan',
};

let countryFile: CFIndexes | undefined;
const countriesByEntityPrefix = new Map<string, Country>();

/** The first call is one indivisible step. */
export function loadCountryFile(): CFIndexes {
  // Metro evaluates an import at start-up, and a require at its first call.
  return (countryFile ??= require('@ham2k/lib-country-files').BIGCTY as CFIndexes);
}

function matchLongestPrefix(text: string): string | undefined {
  const { prefix } = loadCountryFile();
  for (let length = Math.min(text.length, MAX_PREFIX_LENGTH); length > 0; length--) {
    const match = prefix[text.slice(0, length)];
    if (match) return match.p;
  }
  return undefined;
}

function matchCall(call: string): string | undefined {
  const exactMatch = loadCountryFile().exact[call];
  if (exactMatch) return exactMatch.p;
  if (call.includes('/')) return matchPortableCall(call);
  const entityPrefix = matchLongestPrefix(call);
  // Guantanamo Bay has only the KG4 calls with a two-letter suffix.
  return entityPrefix === 'KG4' && call.length !== 5 ? 'K' : entityPrefix;
}

function matchPortableCall(call: string): string | undefined {
  const { baseCall, prefix, prefixOverride, postindicators = [] } = parseCallsign(call);
  if (!baseCall || postindicators.includes('MM') || postindicators.includes('AM')) return undefined;
  if (prefixOverride) return matchLongestPrefix(prefixOverride);
  const hasCallArea = postindicators.some((indicator) => /^\d$/.test(indicator));
  if (!hasCallArea || !prefix) return matchCall(baseCall);
  if (UNITED_STATES_CALL_PATTERN.test(baseCall)) return 'K';
  return matchLongestPrefix(prefix) ?? matchCall(baseCall);
}

/**
 * Returns the country that call suggests, as one shared object per country. A ship (/MM) or an
 * aircraft (/AM) has none. The first call loads the country file.
 */
export function findCountry(call: string): Country | undefined {
  const entityPrefix = matchCall(call.toUpperCase());
  if (entityPrefix === undefined) return undefined;
  let country = countriesByEntityPrefix.get(entityPrefix);
  if (!country) {
    const { name, dxccCode, lat, lon } = loadCountryFile().entities[entityPrefix];
    country = {
      name: COMMON_NAMES[entityPrefix] ?? name,
      dxccId: dxccCode,
      latitude: lat,
      longitude: lon,
    };
    countriesByEntityPrefix.set(entityPrefix, country);
  }
  return country;
}
