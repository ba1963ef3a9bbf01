export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function hasPrefix(bytes: ArrayLike<number>, prefix: readonly number[]): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

/** Reads a NUL-padded ASCII field of at most maxLength bytes. */
export function readAscii(bytes: Uint8Array, offset: number, maxLength: number): string {
  const field = bytes.subarray(offset, offset + maxLength);
  const terminatorIndex = field.indexOf(0);
  return String.fromCharCode(...(terminatorIndex < 0 ? field : field.subarray(0, terminatorIndex)));
}

export function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}
