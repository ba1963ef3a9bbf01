import type { AdifFields } from '../Qso';
import { findValueEnd } from './findValueEnd';

/** This much text is decoded ahead of the field being read. No value can be longer. */
const LOOKAHEAD_LENGTH = 16_384;
const MAX_TAG_LENGTH = 100;
const MAX_CACHED_TAG_COUNT = 10_000;
const CALL_OR_END_PATTERN = /<(?:(call):|eor>)/i;

export interface AdifRecord {
  /** The fields whose names the reader was given. Empty fields are omitted. */
  fields: Partial<AdifFields>;
  /** Which of them are present. */
  knownBits: number;
  extraFields: AdifFields;
  /** The fields whose declared length cuts a word, overruns the next tag or is no number. */
  damagedNames: string[];
  /** Whether the record is closed by <EOR>. */
  hasEnd: boolean;
}

/**
 * A segment is the text from one "<" to the next. Records repeat their layout and many of their
 * values, so a tag remembers both, and most segments need only a comparison on Hermes.
 */
interface Tag {
  /** The start of its segment, such as "CALL:5>". */
  text: string;
  name: string;
  /** NaN when it is not a number, and undefined for a tag without a value. */
  length: number | undefined;
  /** A bit of its own for each known name, and 0 for any other. */
  knownBit: number;
  lastSuccessor: Tag | undefined;
  lastSegment: string | undefined;
  lastValue: string;
}

function createRecord(): AdifRecord {
  return { fields: {}, knownBits: 0, extraFields: {}, damagedNames: [], hasEnd: false };
}

/** Splits the text of an ADI file into records. A malformed field affects only its own record. */
export class AdifReader {
  header?: AdifFields;
  /** The text that has been appended but not read. */
  private text = '';
  private record = createRecord();
  private readonly tags = new Map<string, Tag>();

  /** knownNames has at most 31 elements. */
  constructor(private readonly knownNames: readonly string[]) {}

  /** Returns the records that chunk, the next piece of the file, completes. */
  readChunk(chunk: string): AdifRecord[] {
    this.text += chunk;
    return this.readTags(this.text.length - LOOKAHEAD_LENGTH);
  }

  /** Returns the remaining records at the end of the file. */
  readRemainder(): AdifRecord[] {
    const records = this.readTags(this.text.length);
    return Object.keys(this.record.fields).length > 0 ? [...records, this.record] : records;
  }

  /** Reads the tags that start before endIndex. */
  private readTags(endIndex: number): AdifRecord[] {
    const { text } = this;
    const remainderStart = text.indexOf('<', Math.max(0, endIndex));
    const segments = (remainderStart < 0 ? text : text.slice(0, remainderStart)).split('<');
    const records: AdifRecord[] = [];
    let { record } = this;
    let previousTag: Tag | undefined;
    let segmentEnd = segments[0].length;
    /** A value that contains "<" spans the segments up to this index. */
    let valueEnd = 0;

    for (let index = 1; index < segments.length; index++) {
      const segment = segments[index];
      const tagStart = segmentEnd;
      segmentEnd += 1 + segment.length;
      if (tagStart < valueEnd) continue;

      let tag = previousTag?.lastSuccessor;
      if (tag === undefined || segment !== tag.lastSegment) {
        if (tag === undefined || !segment.startsWith(tag.text)) tag = this.findTag(segment);
        if (tag === undefined) continue;
        if (previousTag) previousTag.lastSuccessor = tag;
        if (segment !== tag.lastSegment) {
          tag.lastSegment = segment;
          tag.lastValue = segment.slice(tag.text.length).trim();
          if (tag.lastValue.length !== tag.length)
            valueEnd = this.correctValue(tag, tagStart, record);
        }
      }
      previousTag = tag;

      const { name, lastValue: value } = tag;
      if (tag.length === undefined) {
        if (name !== 'EOR' && name !== 'EOH') continue;
        record.hasEnd = true;
        if (name === 'EOH') this.header = record.extraFields;
        else records.push(record);
        record = createRecord();
      } else if (value !== '' && tag.knownBit !== 0) {
        if (record.knownBits & tag.knownBit && this.isNextRecord(record, tagStart, value)) {
          records.push(record);
          record = createRecord();
        }
        record.fields[name] = value;
        record.knownBits |= tag.knownBit;
      } else if (value !== '') {
        record.extraFields[name] = value;
      }
    }
    this.text = text.slice(Math.max(segmentEnd, valueEnd));
    this.record = record;
    return records;
  }

  /** Corrects tag.lastValue where the value is not the whole rest of its segment. Returns its end. */
  private correctValue(tag: Tag, tagStart: number, record: AdifRecord): number {
    const { length, lastValue } = tag;
    const valueStart = tagStart + 1 + tag.text.length;
    if (length === undefined) return valueStart;
    const valueEnd =
      length < LOOKAHEAD_LENGTH ? findValueEnd(this.text, valueStart, length) : undefined;
    if (valueEnd !== undefined) {
      tag.lastValue = this.text.slice(valueStart, valueEnd).trim();
      // The result then depends on the following segments, so it cannot be used again.
      if (length > lastValue.length) tag.lastSegment = undefined;
    } else if (/^[\s,;|]/.test(lastValue.slice(length))) {
      // ADIF allows any text between fields.
      tag.lastValue = lastValue.slice(0, length);
    } else {
      record.damagedNames.push(tag.name);
      tag.lastSegment = undefined;
    }
    return valueEnd ?? valueStart;
  }

  private findTag(segment: string): Tag | undefined {
    const text = segment.slice(0, segment.indexOf('>') + 1);
    const cachedTag = this.tags.get(text);
    if (cachedTag) return cachedTag;

    if (text === '' || text.length > MAX_TAG_LENGTH) return undefined;
    const parts = text.slice(0, -1).split(':');
    // Object.keys returns the interned string, which Hermes need not hash at each use as a key.
    const name = Object.keys({ [parts[0].trim().toUpperCase()]: true })[0];
    const tag: Tag = {
      text,
      name,
      length: parts.length > 1 ? Math.abs(Number(parts[1])) : undefined,
      knownBit: this.knownNames.includes(name) ? 1 << this.knownNames.indexOf(name) : 0,
      lastSuccessor: undefined,
      lastSegment: undefined,
      lastValue: '',
    };
    if (this.tags.size < MAX_CACHED_TAG_COUNT) this.tags.set(text, tag);
    return tag;
  }

  /** A repeated field means a missing <EOR> when another call comes before the next one. */
  private isNextRecord({ fields }: AdifRecord, tagStart: number, value: string): boolean {
    if (fields.CALL === undefined || fields.CALL === value) return false;
    return (
      CALL_OR_END_PATTERN.exec(this.text.slice(tagStart, tagStart + LOOKAHEAD_LENGTH))?.[1] !==
      undefined
    );
  }
}
