import { createConnectedStation } from '../../../dev/simulation/station';
import { findCountry } from '../../../src/services/lookup/countries';

function getLoadedDataPackages() {
  const modulePaths = Object.keys(require.cache);
  return ['lib-country-files', 'world-atlas'].filter((packageName) =>
    modulePaths.some((path) => path.includes(packageName)),
  );
}

it('evaluates no country or map data before its first use', async () => {
  await createConnectedStation();
  expect(getLoadedDataPackages()).toEqual([]);

  findCountry('K1ABC');

  expect(getLoadedDataPackages()).toEqual(['lib-country-files']);
});
