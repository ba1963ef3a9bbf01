import type { FieldReader } from './bitFields';
import type { CallsignHashTable } from './CallsignHashTable';

/** One layout of the 77-bit payload. */
export interface MessageFormat {
  /** The protocol's names for the layout: the type, and after a point the subtype of type 0. */
  types: readonly string[];
  /** Returns undefined if text does not fit the layout. */
  pack(text: string): Uint8Array | undefined;
  /** Returns undefined if a field holds an unassigned value. */
  unpack(reader: FieldReader, hashTable: CallsignHashTable, type: string): string | undefined;
}

/** Skips empty words. Returns undefined if any word is undefined. */
export function joinWords(...words: (string | undefined)[]): string | undefined {
  return words.includes(undefined) ? undefined : words.filter(Boolean).join(' ');
}
