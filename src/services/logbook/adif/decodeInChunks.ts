import { decodeText } from '../../files/decodeText';

const CHUNK_LENGTH = 8_192;
const MAX_UTF8_CONTINUATION_COUNT = 3;

export function* splitText(text: string): Generator<string, void> {
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    yield text.slice(start, start + CHUNK_LENGTH);
  }
}

/** Decodes piece by piece, because a large file in one call would interrupt the audio. */
export function* decodeInChunks(bytes: Uint8Array): Generator<string, void> {
  // UTF-16 is known only by its byte-order mark, which a second chunk would lack.
  if (bytes[0] >= 0xfe) return yield* splitText(decodeText(bytes));
  for (let start = 0; start < bytes.length;) {
    let end = start + CHUNK_LENGTH;
    const maxEnd = end + MAX_UTF8_CONTINUATION_COUNT;
    while (end < maxEnd && (bytes[end] & 0xc0) === 0x80) end++;
    yield decodeText(bytes.subarray(start, end));
    start = end;
  }
}
