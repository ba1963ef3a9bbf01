import { z } from 'zod';
import type { WorkedIndex } from '../logbook/WorkedIndex';
import type { PreferenceStore, Storage } from '../storage/Storage';
import type { Spot } from './Spot';
import { getModeGroup, MODE_GROUPS } from './spotModes';

/** An empty list selects every band or mode group. */
const spotFilterSchema = z.object({
  bands: z.array(z.string()),
  modeGroups: z.array(z.enum(MODE_GROUPS)),
  isNeededOnly: z.boolean(),
});

export type SpotFilter = z.infer<typeof spotFilterSchema>;

export const EMPTY_SPOT_FILTER: SpotFilter = { bands: [], modeGroups: [], isNeededOnly: false };

export function openSpotFilter(storage: Storage): PreferenceStore<SpotFilter> {
  return storage.openPreferences({
    key: 'spotFilter',
    schema: spotFilterSchema,
    defaults: EMPTY_SPOT_FILTER,
  });
}

/** The decoders have lists of their own, so their spots are listed only when they match an alert. */
export function isListedSpot({ source, alertPattern }: Spot): boolean {
  return source === 'cluster' || alertPattern !== undefined;
}

/** A spot is needed when it matches an alert or is a new country, band or grid. */
export function filterSpots(
  spots: readonly Spot[],
  { bands, modeGroups, isNeededOnly }: SpotFilter,
  workedIndex: Pick<WorkedIndex, 'getStatus'>,
): Spot[] {
  const isNeeded = (spot: Spot): boolean => {
    const status = workedIndex.getStatus(spot);
    return status !== undefined && status !== 'worked';
  };
  return spots.filter(
    (spot) =>
      (bands.length === 0 || bands.includes(spot.band ?? '')) &&
      (modeGroups.length === 0 || modeGroups.includes(getModeGroup(spot.mode))) &&
      (!isNeededOnly || spot.alertPattern !== undefined || isNeeded(spot)),
  );
}
