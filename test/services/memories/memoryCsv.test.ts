import fc from 'fast-check';
import { exportMemoryCsv } from '../../../src/services/memories/exportMemoryCsv';
import { importCsv } from '../../support/memories';

const CHIRP_HEADER =
  'Location,Name,Frequency,Mode,Duplex,Offset,Tone,rToneFreq,cToneFreq,DtcsCode,DtcsPolarity,CrossMode';
const CHANNEL = {
  group: 'General',
  number: 1,
  name: 'Calling',
  freqHz: 145_500_000,
  mode: 'USB',
  isData: false,
  duplex: 'simplex',
  offsetHz: 0,
  toneMode: 'off',
};

const importRows = (...rows) => importCsv([CHIRP_HEADER, ...rows].join('\n'));

function exportCsv(channels) {
  const parts = [];
  Array.from(exportMemoryCsv(channels, (text) => parts.push(text)));
  return parts.join('').slice(1);
}

it.each([
  ['FM,,0.6,,88.5,88.5', { duplex: 'simplex', offsetHz: 0, toneMode: 'off' }],
  [
    'FM,-,0.6,Tone,100.0,88.5',
    { duplex: 'minus', offsetHz: 600_000, toneMode: 'tone', toneHz: 100 },
  ],
  ['FM,,,TSQL,100.0,123.0', { toneMode: 'tsql', toneHz: 123 }],
  ['FM,,,DTCS,88.5,88.5,032,RN', { toneMode: 'dtcs', dtcs: { code: 32, polarity: 'RN' } }],
  ['FM,,,Cross,100.0,123.0,023,NN,Tone->DTCS', { toneMode: 'tone', toneHz: 100 }],
  ['FM,,,Tone,Hz', { toneMode: 'off' }],
  ['FM,split,435.5', { duplex: 'plus', offsetHz: 290_000_000 }],
  ['FM,off', { duplex: 'simplex', isReceiveOnly: true }],
  ['NFM', { mode: 'FM', filterNumber: 2 }],
  ['cwr', { mode: 'CW-R' }],
])('reads the CHIRP settings %s', (settings, expected) => {
  expect(importRows(`1,A,145.5,${settings}`).records).toMatchObject([expected]);
});

it('reads an Icom file with semicolons, decimal commas and a blank channel', () => {
  const text =
    'CH No;Name;Frequency;Dup;Offset;Mode;TONE;Repeater Tone\r\n07;Hill;438,825;DUP-;7,6;FM;TSQL;103,5Hz\r\n08;;;;;;;\r\n';

  expect(importCsv(text)).toMatchObject({
    records: [{ number: 7, freqHz: 438_825_000, offsetHz: 7_600_000, toneHz: 103.5 }],
    skippedRecords: [],
  });
});

it.each([
  ['1,A,abc,FM', 'invalidFrequency', 'abc'],
  ['1,A,145500,FM', 'invalidFrequency', '145500'],
  ['1,A,,FM', 'invalidFrequency', ''],
  ['1,A,145.5,DMR', 'unknownMode', 'DMR'],
  ['1,A,145.5,FM,up', 'unknownDuplex', 'up'],
  ['1,A,145.5,FM,-,600', 'invalidOffset', '600'],
  ['1,A,145.5,FM,,,Burst', 'unknownToneMode', 'Burst'],
  ['1,A,145.5,FM,,,Tone,1750', 'invalidTone', '1750'],
  ['1,A,145.5,FM,,,DTCS,,,999', 'invalidDtcs', '999'],
  ['1,A,"145.5,FM', 'malformedRow', ''],
])('skips the row %s as %s and keeps the next', (row, reason, value) => {
  expect(importRows(row, '2,"B",145.6,FM')).toMatchObject({
    records: [{ name: 'B' }],
    skippedRecords: [{ rowNumber: 2, name: 'A', reason, value }],
  });
});

it('refuses a file without a header', () => {
  expect(() => importCsv('1,A,145.5,FM')).toThrow(
    'no header row with the columns Frequency and Mode',
  );
});

it('shortens and counts a long name', () => {
  expect(importRows('1,Harbour approach control,156.6,FM')).toMatchObject({
    records: [{ name: 'Harbour approach' }],
    shortenedNameCount: 1,
  });
});

it('fills further groups from a long file with quoted line breaks', () => {
  const rows = Array.from(
    { length: 1_000 },
    (_, index) => `${index + 1},"Ch\n${index + 1}",145.5,FM`,
  );

  const { records } = importRows(...rows);

  expect([records.length, records[999]]).toMatchObject([
    1_000,
    { group: 'General (11)', number: 10, name: 'Ch\n1000' },
  ]);
});

it('numbers around a saved channel', () => {
  const { records } = importCsv(`${CHIRP_HEADER}\n1,A,145.6,FM\n2,B,145.7,FM`, [CHANNEL]);

  expect(records.map(({ number }) => number)).toEqual([3, 2]);
});

it('does not add a saved channel again', () => {
  expect(importCsv(exportCsv([CHANNEL]), [CHANNEL])).toMatchObject({
    records: [],
    duplicateCount: 1,
  });
});

it.each(['=1+1', '+49', '-600', '@SUM(A1)'])('exports the name %s as text', (name) => {
  expect(exportCsv([{ ...CHANNEL, name }])).toContain(`,"'${name}",`);
});

it('keeps every setting through an export and an import', () => {
  const channels = [
    { ...CHANNEL, isData: true, filterNumber: 3, freqHz: 2_400_000_001, isReceiveOnly: true },
    { ...CHANNEL, number: 2, duplex: 'minus', offsetHz: 7_600_000, toneMode: 'tsql', toneHz: 67 },
    { ...CHANNEL, group: '#2 München', toneMode: 'dtcs', dtcs: { code: 23, polarity: 'NR' } },
  ];

  expect(importCsv(exportCsv(channels)).records).toEqual(channels);
});

it('keeps any name through an export and an import', () => {
  const names = fc
    .string({ unit: fc.constantFrom(...`=+-@'",;# aÜ`), maxLength: 16 })
    .map((text) => text.trim());

  fc.assert(
    fc.property(names, (name) => {
      const channels = [{ ...CHANNEL, name, group: `${name}g` }];
      expect(importCsv(exportCsv(channels)).records).toEqual(channels);
    }),
    { seed: 1 },
  );
});
