import * as fc from 'fast-check';
import { createSampleQso } from '../../../dev/logbook/createSampleQso';
import { decodeInChunks } from '../../../src/services/logbook/adif/decodeInChunks';
import { formatAdifRecord } from '../../../src/services/logbook/adif/formatAdif';
import { parseAdif } from '../../../src/services/logbook/adif/parseAdif';
import { UPLOAD_STATUSES } from '../../../src/services/logbook/Qso';
import { createAdifRecord, createAdifRecords } from './logbookSupport';

function parseContent(content) {
  const batches = [...parseAdif(decodeInChunks(new Uint8Array(Buffer.from(content))))];
  return {
    records: batches.flatMap(({ records }) => records),
    skippedRecords: batches.flatMap(({ skippedRecords }) => skippedRecords),
  };
}

it.each([
  [{ CALL: 'ea8/g4abc' }, { call: 'EA8/G4ABC' }],
  [{ TIME_ON: '0304' }, { startAt: Date.UTC(2024, 0, 2, 3, 4) }],
  [{ QSO_DATE: '2024-01-02', TIME_ON: '03:04:05' }, { startAt: Date.UTC(2024, 0, 2, 3, 4, 5) }],
  [{ TIME_ON: '2359', TIME_OFF: '0001' }, { endAt: Date.UTC(2024, 0, 3, 0, 1) }],
  [{ BAND: '20M' }, { band: '20m', freqHz: undefined }],
  [
    { BAND: '', FREQ: '10368.1' },
    { band: '3cm', freqHz: 10_368_100_000 },
  ],
  [
    { BAND: '', FREQ: '14,074' },
    { band: '20m', freqHz: 14_074_000 },
  ],
  [{ FREQ: '14241.00000' }, { freqHz: 14_241_000 }],
  [{ FREQ: '14241000' }, { freqHz: 14_241_000 }],
  [{ MODE: 'ft4' }, { mode: 'MFSK', submode: 'FT4' }],
  [{ OPERATOR: 'dl1xyz' }, { stationCallsign: 'DL1XYZ', extraFields: { OPERATOR: 'dl1xyz' } }],
  [{ QSL_SENT: 'Y' }, { confirmUploadStatus: 'notSent' }],
  [{ LOTW_QSL_SENT: 'Y' }, { confirmUploadStatus: 'sent' }],
  [{ LOTW_QSL_RCVD: 'V' }, { confirmUploadStatus: 'accepted' }],
  [{ QRZCOM_QSO_UPLOAD_STATUS: 'Y' }, { dbLogUploadStatus: 'accepted' }],
  [{ QRZCOM_QSO_UPLOAD_STATUS: 'M' }, { dbLogUploadStatus: 'notSent' }],
])('reads %j', (fields, expected) => {
  expect(parseContent(createAdifRecord(fields)).records).toMatchObject([expected]);
});

it.each([
  ['UTF-8 with a length in bytes', '<name:5>Jörg', 'utf8'],
  ['UTF-8 with a length in characters', '<name:4>Jörg', 'utf8'],
  ['Windows-1252', '<name:4>Jörg', 'latin1'],
  ['UTF-16', '\ufeff<name:4>Jörg', 'utf16le'],
  ['a field with a type and a comment', '<NAME:4:S>Jörg // first name\r\n', 'utf8'],
])('reads a name from %s', (_, nameField, encoding) => {
  expect(parseContent(Buffer.from(nameField + createAdifRecord(), encoding)).records).toMatchObject(
    [{ name: 'Jörg' }],
  );
});

it.each([
  ['no call', createAdifRecord({ CALL: '' }), { reason: 'missingField', fieldName: 'CALL' }],
  [
    '30 February',
    createAdifRecord({ QSO_DATE: '20240230' }),
    { reason: 'invalidValue', value: '20240230' },
  ],
  [
    'an ambiguous date',
    createAdifRecord({ QSO_DATE: '01/02/2024' }),
    { reason: 'invalidValue', fieldName: 'QSO_DATE' },
  ],
  [
    'minute 61',
    createAdifRecord({ TIME_ON: '1261' }),
    { reason: 'invalidValue', fieldName: 'TIME_ON' },
  ],
  [
    'neither band nor frequency',
    createAdifRecord({ BAND: '' }),
    { reason: 'missingField', fieldName: 'BAND' },
  ],
  ['too short a length', createAdifRecord().replace('CALL:5', 'CALL:4'), { reason: 'wrongLength' }],
  [
    'a length beyond the file',
    createAdifRecord().replace('CALL:5', 'CALL:9999'),
    { reason: 'wrongLength' },
  ],
  [
    'a length that ends at a tag of the next record',
    createAdifRecord().replace('MODE:2', 'MODE:9'),
    { reason: 'wrongLength' },
  ],
  [
    'a length that is no number',
    createAdifRecord().replace('CALL:5', 'CALL:x'),
    { reason: 'wrongLength' },
  ],
  [
    'a value over 100,000 characters',
    createAdifRecord({ NOTES: 'x'.repeat(100_001) }),
    { reason: 'valueTooLong', fieldName: 'NOTES' },
  ],
  ['no <EOR>', createAdifRecord().replace('<EOR>', ''), { reason: 'missingEnd', call: 'K1ABC' }],
])('skips only the record with %s', (_, malformedRecord, expected) => {
  const validRecords = createAdifRecords(9);

  const { records, skippedRecords } = parseContent(
    [...validRecords.slice(0, 4), malformedRecord, ...validRecords.slice(4)].join(''),
  );

  expect(records).toEqual(parseContent(validRecords.join('')).records);
  expect(skippedRecords).toMatchObject([{ recordNumber: 5, ...expected }]);
});

it('skips the last record of a truncated file', () => {
  expect(parseContent(createAdifRecords(2).join('').slice(0, -20)).skippedRecords).toMatchObject([
    { recordNumber: 2, reason: 'missingEnd' },
  ]);
});

it.each(['', 'call,date\nK1ABC,20240102', '<?xml version="1.0"?><ADX><CALL>K1ABC</CALL></ADX>'])(
  'refuses %j as not ADIF',
  (text) => {
    expect(() => parseContent(text)).toThrow('not ADIF');
  },
);

it.each([
  ['UTF-8', (text) => Buffer.from(text)],
  ['UTF-16LE', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['UTF-16BE', (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
])('reads multi-byte characters across chunk boundaries in %s', (_, encodeText) => {
  const name = '𠮷田'.repeat(100);

  const { records } = parseContent(encodeText(createAdifRecords(200, { NAME: name }).join('')));

  expect(records.map((record) => record.name)).toEqual(Array(200).fill(name));
});

it.each([
  ['plain text', 'x'.repeat(100_000)],
  ['markup', '<b>73</b>.'.repeat(10_000)],
])('reads a comment of 100,000 characters of %s whole', (_, comment) => {
  const { records } = parseContent(createAdifRecords(2, { COMMENT: comment }).join(''));

  expect(records.map((record) => record.comment)).toEqual([comment, comment]);
});

it('reads back any text and any upload status that it writes', () => {
  const textArbitrary = fc
    .array(
      fc.oneof(
        fc.string({ unit: 'grapheme' }),
        fc.constantFrom('<EOR>.', '<CALL:4>W1AW', '\r\n', '\n', ' // '),
      ),
    )
    .map((parts) => parts.join('').trim() || undefined);
  const statusArbitrary = fc.constantFrom(...UPLOAD_STATUSES);
  const changesArbitrary = fc.record({
    name: textArbitrary,
    comment: textArbitrary,
    confirmUploadStatus: statusArbitrary,
    dbLogUploadStatus: statusArbitrary,
  });
  const importedFieldsArbitrary = fc.constantFrom(
    {},
    { LOTW_QSL_SENT: 'Y', LOTW_QSL_RCVD: 'Y', QRZCOM_QSO_UPLOAD_STATUS: 'Y' },
  );

  fc.assert(
    fc.property(changesArbitrary, importedFieldsArbitrary, (changes, extraFields) => {
      const text = formatAdifRecord({ ...createSampleQso(0, 0), ...changes, extraFields });
      expect(parseContent(text).records).toMatchObject([{ ...changes }]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
