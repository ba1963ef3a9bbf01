import { crc32, inflateSync } from 'node:zlib';

/** Returns the scanlines, after checking the CRC of every chunk. */
export function inflatePng(bytes) {
  const png = Buffer.from(bytes);
  const parts = [];
  for (let offset = 8; offset < png.length; offset += png.readUInt32BE(offset) + 12) {
    const body = png.subarray(offset + 4, offset + 8 + png.readUInt32BE(offset));
    expect(png.readUInt32BE(offset + 4 + body.length)).toBe(crc32(body));
    if (body.toString('latin1', 0, 4) === 'IDAT') parts.push(body.subarray(4));
  }
  return inflateSync(Buffer.concat(parts));
}
