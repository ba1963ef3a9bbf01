import { CodedError } from '../../common/CodedError';
import type { QsoRecord } from '../Qso';
import { AdifReader } from './AdifReader';
import { hasQsoFields } from './AdifRecord';
import { readQsoRecord, type RecordProblem } from './readQsoRecord';

export const MAX_ADIF_SIZE_BYTES = 100_000_000;

export class AdifError extends CodedError<'notAdif'> {}

/** recordNumber counts from 1, in the order of the file. */
export type SkippedRecord = RecordProblem & { recordNumber: number; call?: string };

export interface AdifBatch {
  records: QsoRecord[];
  skippedRecords: SkippedRecord[];
  /** How many characters of the file have been read. */
  characterCount: number;
}

/** Yields a batch for each piece of an ADI file. Throws AdifError at the end of any other file. */
export function* parseAdif(chunks: Iterator<string, void>): Generator<AdifBatch, void> {
  const reader = new AdifReader(chunks);
  let recordCount = 0;
  for (let adifRecords = reader.readBatch(); adifRecords; adifRecords = reader.readBatch()) {
    const records: QsoRecord[] = [];
    const skippedRecords: SkippedRecord[] = [];
    const isLotwReport = reader.header?.PROGRAMID?.toUpperCase() === 'LOTW';
    for (const adifRecord of adifRecords) {
      const result = readQsoRecord(adifRecord);
      if ('call' in result) {
        if (isLotwReport) result.confirmUploadStatus = 'accepted';
        records.push(result);
        recordCount++;
      } else if (hasQsoFields(adifRecord) || Object.keys(adifRecord.extraFields).length > 0) {
        const call = adifRecord.fields.CALL || undefined;
        skippedRecords.push({ recordNumber: ++recordCount, call, ...result });
      }
    }
    yield { records, skippedRecords, characterCount: reader.characterCount };
  }
  if (recordCount === 0 && !reader.header) {
    throw new AdifError('notAdif', 'The file is not ADIF: it has neither a header nor a record');
  }
}
