import { CodedError } from '../../common/CodedError';
import type { QsoRecord } from '../Qso';
import { AdifReader, type AdifRecord } from './AdifReader';
import { QSO_FIELD_NAMES, readQsoRecord, type RecordProblem } from './readQsoRecord';

export const MAX_ADIF_SIZE_BYTES = 100_000_000;

export class AdifError extends CodedError<'notAdif'> {}

/** recordNumber counts from 1, in the order of the file. */
export type SkippedRecord = RecordProblem & { recordNumber: number; call?: string };

export interface AdifBatch {
  records: QsoRecord[];
  skippedRecords: SkippedRecord[];
  /** How many characters of the file have been received. */
  characterCount: number;
}

function isEmpty({ fields, extraFields }: AdifRecord): boolean {
  return Object.keys(fields).length + Object.keys(extraFields).length === 0;
}

/** Yields a batch for each piece of an ADI file. Throws AdifError at the end of any other file. */
export function* parseAdif(chunks: Iterable<string>): Generator<AdifBatch, void> {
  const reader = new AdifReader(QSO_FIELD_NAMES);
  let recordCount = 0;
  let characterCount = 0;

  const createBatch = (adifRecords: AdifRecord[]): AdifBatch => {
    const batch: AdifBatch = { records: [], skippedRecords: [], characterCount };
    const isLotwReport = reader.header?.PROGRAMID?.toUpperCase() === 'LOTW';
    for (const adifRecord of adifRecords) {
      const result = readQsoRecord(adifRecord);
      if ('call' in result) {
        if (isLotwReport) result.confirmUploadStatus = 'accepted';
        batch.records.push(result);
        recordCount++;
      } else if (!isEmpty(adifRecord)) {
        batch.skippedRecords.push({
          recordNumber: ++recordCount,
          call: adifRecord.fields.CALL,
          ...result,
        });
      }
    }
    return batch;
  };

  for (const chunk of chunks) {
    characterCount += chunk.length;
    yield createBatch(reader.readChunk(chunk));
  }
  yield createBatch(reader.readRemainder());
  if (recordCount === 0 && !reader.header) {
    throw new AdifError('notAdif', 'The file is not ADIF: it has neither a header nor a record');
  }
}
