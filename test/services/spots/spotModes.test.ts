import { EMPTY_SPOT_FILTER, filterSpots } from '../../../src/services/spots/spotFilter';
import { getSpotTuning, inferMode } from '../../../src/services/spots/spotModes';

it.each([
  [14_025, 'up 2', 'CW'],
  [14_238, '', 'SSB'],
  [14_238, 'tnx fm Berlin', 'SSB'],
  [14_238, 'I AM QRV', 'SSB'],
  [3_705, 'AM net', 'AM'],
  [50_150, 'FM19 to JO62', 'SSB'],
  [7_075.2, '', 'FT8'],
  [14_081, 'rtty contest', 'RTTY'],
  [14_095, '', 'DATA'],
  [145_500, '', 'FM'],
])('reads a spot on %d kHz with comment "%s" as %s', (kilohertz, comment, expectedMode) => {
  expect(inferMode({ freqHz: kilohertz * 1000, comment }, 1)).toBe(expectedMode);
});

it.each([
  [{ freqHz: 7_158_000, mode: 'SSB' }, [7_158_000, 'LSB', false]],
  [{ freqHz: 14_025_000, mode: 'CW' }, [14_025_000, 'CW', false]],
  [{ freqHz: 14_083_000, mode: 'RTTY' }, [14_083_000, 'RTTY', false]],
  [{ freqHz: 7_075_450, mode: 'FT8' }, [7_074_000, 'USB', true]],
  [{ freqHz: 3_575_400, mode: 'FT8' }, [3_573_000, 'USB', true]],
  [{ freqHz: 14_090_000, mode: 'FT8' }, [14_090_000, 'USB', true]],
  [{ freqHz: 14_091_300, mode: 'FT8' }, [14_090_000, 'USB', true]],
  [{ freqHz: 14_090_400, mode: 'FT8', dialHz: 14_090_000 }, [14_090_000, 'USB', true]],
  [{ freqHz: 14_071_200, mode: 'BPSK31' }, [14_070_000, 'USB', true]],
])('tunes %j to %j', (spot, [frequencyHz, mode, isData]) => {
  expect(getSpotTuning(spot)).toEqual({ frequencyHz, mode, isData });
});

it.each([
  [{ bands: ['20m'] }, ['K1ABC', 'JA1XEE']],
  [{ modeGroups: ['CW', 'Digital'] }, ['JA1XEE', '5H3XJJ']],
  [{ isNeededOnly: true }, ['K1ABC', '5H3XJJ']],
])('filters by %j', (filter, expectedCalls) => {
  const spots = [
    { call: 'K1ABC', band: '20m', mode: 'SSB', alertPattern: 'K1*' },
    { call: 'JA1XEE', band: '20m', mode: 'FT8' },
    { call: '5H3XJJ', band: '15m', mode: 'CW' },
  ];
  const workedIndex = { getStatus: ({ call }) => (call === '5H3XJJ' ? 'newCountry' : 'worked') };

  const filteredSpots = filterSpots(spots, { ...EMPTY_SPOT_FILTER, ...filter }, workedIndex);

  expect(filteredSpots.map(({ call }) => call)).toEqual(expectedCalls);
});
