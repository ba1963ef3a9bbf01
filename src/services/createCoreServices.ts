import type { Platform } from './platform/Platform';
import { createRadioServices, type RadioServices } from './radio/createRadioServices';
import { TaskRunner } from './scheduling/TaskRunner';
import { openSettings, resolveStation, type Settings, type Station } from './settings/settings';
import { type PreferenceStore, Storage } from './storage/Storage';

/** The services that every feature builds on. */
export interface CoreServices extends RadioServices {
  /** Returns the callsign and locator in use: the connected radio's, or else the defaults. */
  getStation(): Station;
  platform: Platform;
  settings: PreferenceStore<Settings>;
  storage: Storage;
  taskRunner: TaskRunner;
}

export function createCoreServices(platform: Platform): CoreServices {
  const storage = new Storage(platform.keyValueStore);
  const settings = openSettings(storage);
  const radio = createRadioServices(platform, storage, settings);
  return {
    ...radio,
    getStation: () =>
      resolveStation(radio.connection.store.getState().profile, settings.getState()),
    platform,
    settings,
    storage,
    taskRunner: new TaskRunner(platform.clock),
  };
}
