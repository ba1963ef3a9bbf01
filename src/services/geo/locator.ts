export interface Coordinates {
  latitude: number;
  longitude: number;
}

const LOCATOR_PATTERN = /^[A-R]{2}\d{2}([A-X]{2}(\d{2})?)?$/i;

/** Each character pair divides the previous cell into divisionCount parts on both axes. */
const PAIRS = [
  { firstCharacter: 'A', divisionCount: 18 },
  { firstCharacter: '0', divisionCount: 10 },
  { firstCharacter: 'A', divisionCount: 24 },
  { firstCharacter: '0', divisionCount: 10 },
];

/** Returns the centre of a Maidenhead locator of 4, 6 or 8 characters; otherwise undefined. */
export function getLocatorCenter(locator: string): Coordinates | undefined {
  if (!LOCATOR_PATTERN.test(locator)) return undefined;
  const characters = locator.toUpperCase();
  let cellHeight = 180;
  let latitude = -90;
  let longitude = -180;
  PAIRS.slice(0, locator.length / 2).forEach(({ firstCharacter, divisionCount }, pairIndex) => {
    const firstCode = firstCharacter.charCodeAt(0);
    cellHeight /= divisionCount;
    longitude += (characters.charCodeAt(2 * pairIndex) - firstCode) * 2 * cellHeight;
    latitude += (characters.charCodeAt(2 * pairIndex + 1) - firstCode) * cellHeight;
  });
  return { latitude: latitude + cellHeight / 2, longitude: longitude + cellHeight };
}
