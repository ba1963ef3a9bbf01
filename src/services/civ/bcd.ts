/** Encodes a non-negative integer as two decimal digits per byte, most significant byte first. */
export function encodeBcd(value: number, byteCount: number): number[] {
  // Division, because bitwise operators corrupt frequencies above 2^31 Hz.
  return Array.from({ length: byteCount }, (_, index) => {
    const digitPair = Math.floor(value / 100 ** (byteCount - 1 - index)) % 100;
    return Math.floor(digitPair / 10) * 16 + (digitPair % 10);
  });
}

/** Returns undefined when bytes is empty or contains a nibble above 9. */
export function decodeBcd(bytes: ArrayLike<number>): number | undefined {
  if (bytes.length === 0) return undefined;
  let value = 0;
  for (let index = 0; index < bytes.length; index++) {
    const highDigit = bytes[index] >> 4;
    const lowDigit = bytes[index] & 0x0f;
    if (highDigit > 9 || lowDigit > 9) return undefined;
    value = value * 100 + highDigit * 10 + lowDigit;
  }
  return value;
}
