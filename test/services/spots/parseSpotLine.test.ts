import { parseClusterTranscript } from '../../../dev/spots/parseClusterTranscript';
import { parseSpotLine } from '../../../src/services/spots/cluster/parseSpotLine';

const NOW_MS = Date.UTC(2027, 0, 8, 0, 1);

it.each([
  [
    'DX de DL1XYZ:    14025.0  JA1ABC       up 2                           1901Z',
    { spotter: 'DL1XYZ', freqHz: 14_025_000, call: 'JA1ABC', comment: 'up 2' },
  ],
  [
    'DX de EA8/DL1XYZ:21025.0  K1ABC                                       1532Z',
    { spotter: 'EA8/DL1XYZ', freqHz: 21_025_000, comment: undefined },
  ],
  [
    'DX de VE6XAO-#:   14072.5  VA3XYZ       PSK31 22 DB CQ              ON 2134Z AB',
    { spotter: 'VE6XAO-#', snr: 22, comment: 'PSK31 22 DB CQ ON' },
  ],
  [
    'DX de K3XPA-1-#:  7075.45  DL1XYZ        FT8   -9 dB  JO62    CQ      2240Z',
    { freqHz: 7_075_450, snr: -9, grid: 'JO62' },
  ],
  ['DX de G4XCC: 7010.0 K1ABC QRV until 2200Z tnx2130Z', { comment: 'QRV until 2200Z tnx' }],
  [
    '10368100.0 EA8/G4ABC/P  7-Jan-2027 1901Z JO62<TR>IL18 is longer tha<DL1XYZ>',
    { freqHz: 10_368_100_000, spotter: 'DL1XYZ', at: Date.UTC(2027, 0, 7, 19, 1) },
  ],
])('parses %s', (line, expectedFields) => {
  expect(parseSpotLine(line, NOW_MS).report).toMatchObject(expectedFields);
});

it('dates a spot from just before midnight to the previous day', () => {
  const { report } = parseSpotLine('DX de G4XCC: 7010.0 K1ABC 2359Z', NOW_MS);

  expect(report.at).toBe(Date.UTC(2027, 0, 7, 23, 59));
});

it.each([
  'To ALL de G4XCC <1435Z> : DX de G4XCC: 7010.0 K1ABC 1435Z',
  'WWV de VE7XCC <21>:   SFI=70, A=12, K=3, No Storms -> No Storms',
  '12-Dec-2014   18   148   6   4 Minor w/G1 -> Minor w/G1              <VE7XCC>',
  'DX Spot Orig Cty Filter/All set OFF',
])('ignores %s', (line) => {
  expect(parseSpotLine(line, NOW_MS)).toBeUndefined();
});

it('counts a malformed spot in a transcript as skipped, but not a banner', () => {
  const text = 'Welcome\nDX de G4XCC: 7010.0 K1ABC 2599Z\nDX de G4XCC: 7010.0 K1ABC 2359Z';

  expect(parseClusterTranscript([new TextEncoder().encode(text)], NOW_MS)).toMatchObject({
    records: [{ call: 'K1ABC', at: '2027-01-07T23:59:00.000Z' }],
    skippedRecords: [{ lineNumber: 2 }],
  });
});
