import { strToU8, Zlib } from 'fflate';
import { createDataView } from '../common/bytes';
import { concatenateBytes } from '../common/concatenateBytes';
import type { Task } from '../scheduling/TaskRunner';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const CRC_POLYNOMIAL = 0xedb88320;
const BIT_DEPTH = 8;

/** One byte per pixel, row by row. */
export interface GrayImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? CRC_POLYNOMIAL : 0);
  return crc;
});

function computeCrc32(bytes: Uint8Array): number {
  let crc = -1;
  for (let index = 0; index < bytes.length; index++) {
    crc = CRC_TABLE[(crc ^ bytes[index]) & 0xff] ^ (crc >>> 8);
  }
  return ~crc;
}

/** A chunk is the length of data, the type, data, and the CRC of the type and data. */
function encodeChunk(type: string, data: Uint8Array): Uint8Array {
  const chunk = new Uint8Array(data.length + 12);
  const view = createDataView(chunk);
  view.setUint32(0, data.length);
  chunk.set(strToU8(type), 4);
  chunk.set(data, 8);
  view.setInt32(chunk.length - 4, computeCrc32(chunk.subarray(4, -4)));
  return chunk;
}

function encodeHeader({ width, height }: GrayImage): Uint8Array {
  // The remaining fields are zero: greyscale, deflate, no interlacing.
  const header = new Uint8Array(13);
  const view = createDataView(header);
  view.setUint32(0, width);
  view.setUint32(4, height);
  view.setUint8(8, BIT_DEPTH);
  return encodeChunk('IHDR', header);
}

/** Stores the pixels uncompressed, because deflating one noisy row takes up to 9 ms on Hermes. */
export function* encodePng(image: GrayImage): Task<Uint8Array> {
  const { width, height, pixels } = image;
  const chunks = [SIGNATURE, encodeHeader(image)];
  const compressor = new Zlib({ level: 0 }, (data) => chunks.push(encodeChunk('IDAT', data)));
  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    // The first byte selects no filter.
    const scanline = new Uint8Array(1 + width);
    scanline.set(pixels.subarray(rowIndex * width, (rowIndex + 1) * width), 1);
    compressor.push(scanline);
    // Otherwise fflate collects up to 96 kB, whose CRC takes too long for one step.
    compressor.flush();
    yield;
  }
  compressor.push(new Uint8Array(0), true);
  return concatenateBytes([...chunks, encodeChunk('IEND', new Uint8Array(0))]);
}
