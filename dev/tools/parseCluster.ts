import { readFile } from 'node:fs/promises';
import { decodeText } from '../../src/services/files/decodeText';
import { parseClusterTranscript } from '../spots/parseClusterTranscript';

/** Prints the spots in a Telnet transcript as JSON. */
export async function parseCluster([path]: string[]): Promise<void> {
  if (!path) throw new Error('Usage: npm run -s parse -- cluster FILE');
  const bytes = await readFile(path);
  // An editor may have saved the transcript as UTF-16, which no node sends.
  const isUtf16 = bytes[0] + bytes[1] === 0xff + 0xfe && bytes.subarray(2, 4).includes(0);
  const stream = isUtf16 ? Buffer.from(decodeText(bytes)) : bytes;
  console.log(JSON.stringify(parseClusterTranscript([stream], Date.now())));
}
