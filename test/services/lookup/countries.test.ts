import { findCountry } from '../../../src/services/lookup/countries';

it.each([
  ['DL1XYZ', 'Germany'],
  ['k1abc', 'United States'],
  ['KH6XYZ', 'Hawaii'],
  ['EA8/G4XCC/P', 'Canary Islands'],
  ['K1ABC/KH6', 'Hawaii'],
  ['G4XCC/QRP', 'England'],
  ['MM/DL1XYZ', 'Scotland'],
  ['UA3XYZ/9', 'Asiatic Russia'],
  ['KH6XYZ/4', 'United States'],
  ['KG4XY', 'Guantanamo Bay'],
  ['KG4XYZ', 'United States'],
  ['9M4SDX', 'Spratly Islands'],
  ['IT9XYZ', 'Italy'],
  ['DL1XYZ/MM', undefined],
  ['Q1XYZ', undefined],
  ['', undefined],
])('resolves "%s" to %s', (call, expectedName) => {
  expect(findCountry(call)?.name).toBe(expectedName);
});

it('gives the DXCC number and an east-positive longitude', () => {
  expect(findCountry('DL1XYZ')).toEqual({
    name: 'Germany',
    dxccId: 230,
    latitude: 51,
    longitude: 10,
  });
});
