import { readFileSync, statSync } from 'node:fs';
import { decodeText } from '../../src/services/files/decodeText';
import {
  importMemoryCsv,
  MAX_MEMORY_FILE_BYTES,
} from '../../src/services/memories/importMemoryCsv';
import { DEFAULT_GROUP } from '../../src/services/memories/MemoryChannel';

/** Prints the channels and the skipped rows of a CSV file as one JSON object. */
export async function parseMemories(args: string[]): Promise<void> {
  if (args.length !== 1) throw new Error('Usage: npm run -s parse -- memories FILE');
  const [path] = args;
  const { size } = statSync(path);
  if (size > MAX_MEMORY_FILE_BYTES) {
    throw new Error(`${path} has ${size} bytes; the limit is ${MAX_MEMORY_FILE_BYTES / 1e6} MB`);
  }
  const task = importMemoryCsv(decodeText(readFileSync(path)), DEFAULT_GROUP);
  let step = task.next();
  while (!step.done) step = task.next();
  const { records, skippedRecords } = step.value;
  console.log(JSON.stringify({ records, skippedRecords }));
}
