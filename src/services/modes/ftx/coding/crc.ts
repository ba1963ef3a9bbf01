import { MESSAGE_BIT_COUNT, PAYLOAD_BIT_COUNT } from './ldpcCode';

const CRC_BIT_COUNT = 14;
const CRC_POLYNOMIAL = 0x2757;
/** The CRC covers the payload and five zeros. */
const CRC_INPUT_BIT_COUNT = 82;

function computeCrc(bits: Uint8Array): number {
  let register = 0;
  for (let index = 0; index < CRC_INPUT_BIT_COUNT; index++) {
    const inputBit = index < PAYLOAD_BIT_COUNT ? bits[index] : 0;
    const feedback = (register >> (CRC_BIT_COUNT - 1)) ^ inputBit;
    register = ((register << 1) & ((1 << CRC_BIT_COUNT) - 1)) ^ (feedback * CRC_POLYNOMIAL);
  }
  return register;
}

/** Writes the CRC directly after the payload with which codeword starts. */
export function writeCrc(codeword: Uint8Array): void {
  const crc = computeCrc(codeword);
  for (let index = PAYLOAD_BIT_COUNT; index < MESSAGE_BIT_COUNT; index++) {
    codeword[index] = (crc >> (MESSAGE_BIT_COUNT - 1 - index)) & 1;
  }
}

export function hasValidCrc(codeword: Uint8Array): boolean {
  let crc = 0;
  for (let index = PAYLOAD_BIT_COUNT; index < MESSAGE_BIT_COUNT; index++) {
    crc = (crc << 1) | codeword[index];
  }
  return crc === computeCrc(codeword);
}
