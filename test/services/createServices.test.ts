import { createSimulatedPlatform } from '../../dev/simulation/createSimulatedPlatform';
import { VirtualClock } from '../../dev/simulation/VirtualClock';

const DATA_MODULES = [
  '@ham2k/lib-country-files',
  'world-atlas/countries-110m.json',
  'world-atlas/countries-50m.json',
];

let loadedModules;
for (const name of DATA_MODULES) {
  jest.doMock(name, () => {
    loadedModules.push(name);
    return jest.requireActual(name);
  });
}

function resetLoadedModules() {
  loadedModules = [];
  jest.resetModules();
}

beforeEach(resetLoadedModules);

async function startServices(platform) {
  const services = jest.requireActual('../../src/services/createServices').createServices(platform);
  await platform.clock.advanceTimeMs(5_000);
  return services;
}

describe('start-up', () => {
  it('loads no map or country data on a fresh install', async () => {
    await startServices(createSimulatedPlatform(new VirtualClock()));

    expect(loadedModules).toEqual([]);
  });

  it('loads no map or country data to restore spots and alerts', async () => {
    const platform = createSimulatedPlatform(new VirtualClock());
    const { alerts, spots } = await startServices(platform);
    alerts.addAlert('K1*');
    spots.addSpot({
      source: 'cluster',
      call: 'K1ABC',
      freqHz: 14_025_000,
      at: platform.clock.getEpochMs(),
    });
    await platform.clock.advanceTimeMs(2_000);
    platform.lifecycle.setState('background');
    resetLoadedModules();

    const restarted = await startServices(platform);

    expect(restarted.spots.store.getState()).toHaveLength(1);
    expect(loadedModules).toEqual([]);
  });

  it('leaves the country file to the first callsign', async () => {
    await startServices(createSimulatedPlatform(new VirtualClock()));

    jest.requireActual('../../src/services/lookup/countries').findCountry('K1ABC');

    expect(loadedModules).toEqual(['@ham2k/lib-country-files']);
  });

  it('leaves the outlines to the first map', async () => {
    await startServices(createSimulatedPlatform(new VirtualClock()));

    jest.requireActual('../../src/services/map/outlines').loadOutlines('coarse').next();

    expect(loadedModules).toEqual(['world-atlas/countries-110m.json']);
  });
});
