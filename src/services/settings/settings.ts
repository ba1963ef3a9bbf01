import { z } from 'zod';
import { estimateRegion, type Region, REGIONS } from '../bandPlan/region';
import { optionalCallsignField, optionalLocatorField } from '../common/formFields';
import { getLocatorCenter } from '../geo/locator';
import type { PreferenceStore, Storage } from '../storage/Storage';

/** Either field is empty when it is unknown. */
export interface Station {
  callsign: string;
  locator: string;
}

export const stationFormSchema = z.object({
  callsign: optionalCallsignField,
  locator: optionalLocatorField,
});

/** The settings that several features share. A feature keeps its own in a store of its own. */
const settingsSchema = z.object({
  theme: z.enum(['system', 'dark', 'light']),
  units: z.enum(['km', 'mi']),
  /** When absent, the region follows the locator. */
  region: z.literal(REGIONS).optional(),
  /** The station that applies while no radio is connected. */
  callsign: z.string(),
  locator: z.string(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function openSettings(storage: Storage): PreferenceStore<Settings> {
  return storage.openPreferences({
    key: 'settings',
    schema: settingsSchema,
    defaults: { theme: 'system', units: 'km', callsign: '', locator: '' },
  });
}

/** Fills an empty default callsign or locator from station. */
export function adoptStation(settings: PreferenceStore<Settings>, station: Station): void {
  const { callsign, locator } = settings.getState();
  settings.update({ callsign: callsign || station.callsign, locator: locator || station.locator });
}

/** Returns the station of the connected profile, with the defaults for what it leaves empty. */
export function resolveStation(profile: Station | undefined, defaults: Station): Station {
  return {
    callsign: profile?.callsign || defaults.callsign,
    locator: profile?.locator || defaults.locator,
  };
}

export function getRegion({ region, locator }: Settings): Region {
  const coordinates = getLocatorCenter(locator);
  return region ?? (coordinates ? estimateRegion(coordinates) : 1);
}
