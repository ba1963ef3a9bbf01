import { hasPrefix } from '../../common/bytes';
import { concatenateBytes } from '../../common/concatenateBytes';
import { decodeText } from '../../files/decodeText';

const CHUNK_LENGTH = 8_192;
const MAX_UTF8_CONTINUATION_COUNT = 3;
const UTF16_LITTLE_ENDIAN_MARK = [0xff, 0xfe];
const UTF16_BIG_ENDIAN_MARK = [0xfe, 0xff];

export function isUtf16(bytes: Uint8Array): boolean {
  return hasPrefix(bytes, UTF16_LITTLE_ENDIAN_MARK) || hasPrefix(bytes, UTF16_BIG_ENDIAN_MARK);
}

export function* splitText(text: string): Generator<string, void> {
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    yield text.slice(start, start + CHUNK_LENGTH);
  }
}

/** Each chunk starts with the byte-order mark, and none ends inside a surrogate pair. */
function* splitUtf16(bytes: Uint8Array): Generator<Uint8Array, void> {
  const mark = bytes.subarray(0, 2);
  const highByteOffset = hasPrefix(mark, UTF16_LITTLE_ENDIAN_MARK) ? 1 : 0;
  for (let start = mark.length; start < bytes.length;) {
    const isLowSurrogateNext = (bytes[start + CHUNK_LENGTH + highByteOffset] & 0xfc) === 0xdc;
    const end = start + CHUNK_LENGTH + (isLowSurrogateNext ? 2 : 0);
    yield concatenateBytes([mark, bytes.subarray(start, end)]);
    start = end;
  }
}

/** No chunk ends inside a UTF-8 sequence. Windows-1252 can be split anywhere. */
function* splitUtf8(bytes: Uint8Array): Generator<Uint8Array, void> {
  for (let start = 0; start < bytes.length;) {
    let end = start + CHUNK_LENGTH;
    const maxEnd = end + MAX_UTF8_CONTINUATION_COUNT;
    while (end < maxEnd && (bytes[end] & 0xc0) === 0x80) end++;
    yield bytes.subarray(start, end);
    start = end;
  }
}

/** Decodes chunk by chunk, because a large file in one call would interrupt the audio. */
export function* decodeInChunks(bytes: Uint8Array): Generator<string, void> {
  for (const chunk of isUtf16(bytes) ? splitUtf16(bytes) : splitUtf8(bytes))
    yield decodeText(chunk);
}
