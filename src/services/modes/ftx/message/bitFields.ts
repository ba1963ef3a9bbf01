import { PAYLOAD_BIT_COUNT } from '../coding/ldpcCode';

export type BitField = readonly [value: number | bigint | boolean, width: number];

/** Returns a payload, one bit an element, with each field's most significant bit first. */
export function packFields(...fields: BitField[]): Uint8Array {
  const digits = fields
    .map(([value, width]) =>
      (typeof value === 'boolean' ? Number(value) : value).toString(2).padStart(width, '0'),
    )
    .join('');
  const payload = new Uint8Array(PAYLOAD_BIT_COUNT);
  for (let index = 0; index < payload.length; index++)
    payload[index] = digits[index] === '1' ? 1 : 0;
  return payload;
}

/** Reads consecutive fields of a payload. */
export class FieldReader {
  constructor(
    private readonly payload: Uint8Array,
    private bitIndex = 0,
  ) {}

  /** width is at most 53. */
  readNumber(width: number): number {
    let value = 0;
    for (let count = 0; count < width; count++) value = 2 * value + this.payload[this.bitIndex++];
    return value;
  }

  readFlag(): boolean {
    return this.readNumber(1) === 1;
  }

  /** width is from 32 to 85. */
  readBigInt(width: number): bigint {
    return (BigInt(this.readNumber(width - 32)) << 32n) | BigInt(this.readNumber(32));
  }
}

/** Reads text as a number whose digits are the characters of alphabet. */
export function parseInAlphabet(text: string, alphabet: string): bigint {
  const radix = BigInt(alphabet.length);
  return text
    .split('')
    .reduce((value, character) => value * radix + BigInt(alphabet.indexOf(character)), 0n);
}

/** The inverse of parseInAlphabet. Returns undefined if value needs more than length characters. */
export function formatInAlphabet(
  value: bigint,
  alphabet: string,
  length: number,
): string | undefined {
  const radix = BigInt(alphabet.length);
  let remainder = value;
  let text = '';
  for (; text.length < length; remainder /= radix)
    text = alphabet[Number(remainder % radix)] + text;
  return remainder === 0n ? text : undefined;
}
