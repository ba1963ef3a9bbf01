import { createServices, type Services } from '../../src/services/createServices';
import { type ModelName } from '../../src/services/radio/models';
import type { RadioProfile } from '../../src/services/radio/RadioProfile';
import type { FakeRadio } from '../FakeRadio';
import type { Band } from '../radio/band/BandSignal';
import { createSimulatedPlatform, type SimulatedPlatform } from './createSimulatedPlatform';
import { createFakeRadioForm, installFakeRadio } from './installFakeRadio';
import { loadSqlite } from './MemoryDatabase';
import { VirtualClock } from './VirtualClock';

export const RADIO_HOST = '192.0.2.10';
const SETTLE_MS = 500;

export interface StationOptions {
  model?: ModelName;
  /** The default has no signals and no noise. */
  band?: Band;
  seed?: number;
}

/** The app's services on a simulated phone, with one fake radio, in virtual time. */
export interface Station extends Services {
  platform: SimulatedPlatform;
  clock: VirtualClock;
  fakeRadio: FakeRadio;
  profile: RadioProfile;
}

/** Returns a station whose profile is saved but not connected. */
export async function createStation({
  model = 'IC-705',
  band,
  seed,
}: StationOptions = {}): Promise<Station> {
  // Hermes has no WebAssembly, so a station has no logbook there.
  if ('WebAssembly' in globalThis) await loadSqlite();
  const clock = new VirtualClock();
  const platform = createSimulatedPlatform(clock, seed);
  const fakeRadio = await installFakeRadio(platform, { model, host: RADIO_HOST }, band);
  const services = createServices(platform);
  const profile = await services.profiles.saveProfile(
    createFakeRadioForm({ model, host: RADIO_HOST }),
  );
  return { ...services, platform, clock, fakeRadio, profile };
}

/** Connects, and waits until the radio's state has been read. */
export async function connectStation(station: Station): Promise<Station> {
  await station.clock.waitForPromise(station.connection.connect(station.profile));
  await station.clock.advanceTimeMs(SETTLE_MS);
  return station;
}

export async function createConnectedStation(options?: StationOptions): Promise<Station> {
  return connectStation(await createStation(options));
}

/** Returns a station that is transmitting its microphone. */
export async function createTransmittingStation(options?: StationOptions): Promise<Station> {
  const station = await createConnectedStation(options);
  station.voice.startTalking();
  await station.clock.waitUntil(
    () => station.transmit.store.getState().phase === 'transmitting',
    2_000,
  );
  await station.clock.advanceTimeMs(SETTLE_MS);
  return station;
}
