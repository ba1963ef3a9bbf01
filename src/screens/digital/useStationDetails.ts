import { formatDistance } from '../../components/formatDistance';
import { useSettings, useStation } from '../../hooks/useSettings';
import { getDistanceKm, getHeadingDegrees } from '../../services/geo/greatCircle';
import { getLocatorCenter } from '../../services/geo/locator';
import { findCountry } from '../../services/lookup/countries';

interface StationDetails {
  country?: string;
  distance?: string;
  heading?: string;
}

/** Returns display texts. The distance and heading need both locators. */
export function useStationDetails(callsign: string | undefined, grid = ''): StationDetails {
  const { units } = useSettings();
  const origin = getLocatorCenter(useStation().locator);
  const target = getLocatorCenter(grid);
  const country = callsign && findCountry(callsign)?.name;
  if (!origin || !target) return { country };
  return {
    country,
    distance: formatDistance(getDistanceKm(origin, target), units),
    heading: `${getHeadingDegrees(origin, target)}°`,
  };
}
