import { readFileSync, statSync } from 'node:fs';
import { decodeInChunks } from '../../src/services/logbook/adif/decodeInChunks';
import { MAX_ADIF_SIZE_BYTES, parseAdif } from '../../src/services/logbook/adif/parseAdif';

/** Prints the records that the app's importer reads from an ADIF file, and those that it skips. */
export async function parseAdifFile(args: string[]): Promise<void> {
  if (args.length !== 1) throw new Error('Usage: npm run -s parse -- adif FILE');
  const [path] = args;
  if (statSync(path).size > MAX_ADIF_SIZE_BYTES) {
    throw new Error(`${path} is larger than the limit of ${MAX_ADIF_SIZE_BYTES / 1e6} MB`);
  }
  const batches = [...parseAdif(decodeInChunks(readFileSync(path)))];
  const records = batches
    .flatMap((batch) => batch.records)
    .map((record) => ({
      ...record,
      startAt: new Date(record.startAt),
      endAt: new Date(record.endAt),
    }));
  const skippedRecords = batches.flatMap((batch) => batch.skippedRecords);
  console.log(JSON.stringify({ records, skippedRecords }));
}
