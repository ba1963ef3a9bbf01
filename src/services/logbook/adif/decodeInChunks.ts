import { decodeText } from '../../files/decodeText';

const CHUNK_SIZE_BYTES = 16_384;
const MAX_UTF8_CONTINUATION_COUNT = 3;

/** Decodes piece by piece, because a large file in one call would interrupt the audio. */
export function* decodeInChunks(bytes: Uint8Array): Generator<string, void> {
  // UTF-16 is known only by its byte-order mark, which a second chunk would lack.
  const chunkSize = bytes[0] >= 0xfe ? bytes.length : CHUNK_SIZE_BYTES;
  for (let start = 0; start < bytes.length;) {
    let end = start + chunkSize;
    const maxEnd = end + MAX_UTF8_CONTINUATION_COUNT;
    while (end < maxEnd && (bytes[end] & 0xc0) === 0x80) end++;
    yield decodeText(bytes.subarray(start, end));
    start = end;
  }
}
