import type { Platform } from './platform/Platform';
import { createRadioServices, type RadioServices } from './radio/createRadioServices';
import { openSettings, type Settings } from './settings/settings';
import { type PreferenceStore, Storage } from './storage/Storage';

export interface Services extends RadioServices {
  platform: Platform;
  settings: PreferenceStore<Settings>;
  storage: Storage;
}

/** Builds and connects every service. */
export function createServices(platform: Platform): Services {
  const storage = new Storage(platform.keyValueStore);
  const settings = openSettings(storage);
  return { platform, settings, storage, ...createRadioServices(platform, storage, settings) };
}
