import { createServices, type Services } from '../../src/services/createServices';
import type { ModelName } from '../../src/services/radio/models';
import { SystemClock } from '../../src/services/scheduling/SystemClock';
import type { FakeRadio } from '../FakeRadio';
import { FakeLogServices } from '../logbook/FakeLogServices';
import { addFtxStations } from '../radio/band/addFtxStations';
import { createBusyBand } from '../radio/band/createBusyBand';
import { createVoiceSignal } from '../radio/band/createVoiceSignal';
import {
  createSimulatedPlatform,
  type SimulatedPlatform,
} from '../simulation/createSimulatedPlatform';
import { installFakeRadio } from '../simulation/installFakeRadio';
import { connectBrowserFiles } from './connectBrowserFiles';
import { addSampleSpotAccounts, createSpotStandIns, type SpotStandIns } from './createSpotStandIns';
import { playInBrowser } from './playInBrowser';
import { addSampleLog } from './sampleLog';
import { addSampleMemories } from './sampleMemories';
import { addSampleRadios, SAMPLE_RADIOS } from './sampleRadios';

export interface Preview extends SpotStandIns {
  platform: SimulatedPlatform;
  services: Services;
  logServices: FakeLogServices;
  fakeRadios: Partial<Record<ModelName, FakeRadio>>;
}

/** Builds a simulated phone with five fake radios. The scenario "empty" is a fresh install. */
export async function createPreview(scenario: string | null): Promise<Preview> {
  const platform = createSimulatedPlatform(new SystemClock(globalThis), Date.now());
  platform.audioDevice.microphoneSignal = createVoiceSignal(0, 'usb', 0);
  playInBrowser(platform);
  connectBrowserFiles(platform.files);

  const fakeRadios: Preview['fakeRadios'] = {};
  for (const location of SAMPLE_RADIOS) {
    fakeRadios[location.model] = await installFakeRadio(platform, location, createBusyBand());
  }
  for (const fakeRadio of Object.values(fakeRadios)) addFtxStations(fakeRadio, platform.clock);

  const spotStandIns = await createSpotStandIns(platform);
  const services = createServices(platform);
  if (scenario !== 'empty') {
    await addSampleRadios(services);
    await addSampleLog(services);
    await addSampleSpotAccounts(services);
    await addSampleMemories(services);
  }
  return {
    platform,
    services,
    logServices: new FakeLogServices(platform.internet),
    fakeRadios,
    ...spotStandIns,
  };
}
