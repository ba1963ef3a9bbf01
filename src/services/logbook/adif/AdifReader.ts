import type { AdifFields } from '../Qso';
import { findValueEnd } from './findValueEnd';

/** This much text is decoded ahead of the field being read. No value can be longer. */
const LOOKAHEAD_LENGTH = 16_384;
const MAX_TAG_LENGTH = 100;
const MAX_CACHED_TAG_COUNT = 10_000;
const TAG_PATTERN = /^<\s*([^<>:,{}]+?)\s*(?::\s*([^<>:]*?)\s*(?::[^<>:]*)?)?>$/;
const CALL_OR_END_PATTERN = /<(?:(call):|eor>)/i;

export interface AdifRecord {
  /** The fields whose names the reader was given. Empty fields are omitted. */
  fields: Partial<AdifFields>;
  extraFields: AdifFields;
  /** The fields whose declared length cuts a word, overruns the next tag or is no number. */
  damagedNames: string[];
  /** Whether the record is closed by <EOR>. */
  hasEnd: boolean;
}

interface Tag {
  /** Includes both angle brackets. */
  text: string;
  name: string;
  /** NaN when it is not a number, and undefined for a tag without a value. */
  length?: number;
  isKnown: boolean;
  /** The tag that followed last time. Records repeat their layout, so it is usually next again. */
  successor?: Tag;
}

function createRecord(): AdifRecord {
  return { fields: {}, extraFields: {}, damagedNames: [], hasEnd: false };
}

/** Splits the text of an ADI file into records. A malformed field affects only its own record. */
export class AdifReader {
  header?: AdifFields;
  /** The text that has been appended but not read. */
  private text = '';
  private record = createRecord();
  private readonly tags = new Map<string, Tag>();

  constructor(private readonly knownNames: ReadonlySet<string>) {}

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
    const records: AdifRecord[] = [];
    let { record } = this;
    let previousTag: Tag | undefined;
    let index = text.indexOf('<');
    while (index >= 0 && index < endIndex) {
      const tagStart = index;
      index = text.indexOf('<', tagStart + 1);
      let tag = previousTag?.successor;
      if (!tag || !text.startsWith(tag.text, tagStart)) {
        tag = this.findTag(tagStart);
        if (!tag) continue;
        if (previousTag) previousTag.successor = tag;
      }
      previousTag = tag;

      const { name, length } = tag;
      if (length === undefined) {
        if (name !== 'EOR' && name !== 'EOH') continue;
        record.hasEnd = true;
        if (name === 'EOH') this.header = record.extraFields;
        else records.push(record);
        record = createRecord();
        continue;
      }

      const valueStart = tagStart + tag.text.length;
      let value = text.slice(valueStart, index < 0 ? text.length : index).trim();
      if (value.length !== length) {
        const valueEnd =
          length < LOOKAHEAD_LENGTH ? findValueEnd(text, valueStart, length) : undefined;
        if (valueEnd !== undefined) {
          value = text.slice(valueStart, valueEnd).trim();
          index = text.indexOf('<', valueEnd);
        } else if (/^[\s,;|]/.test(value.slice(length))) {
          // ADIF allows any text between fields.
          value = value.slice(0, length);
        } else {
          record.damagedNames.push(name);
        }
      }
      if (value === '') continue;

      if (!tag.isKnown) {
        record.extraFields[name] = value;
        continue;
      }
      if (record.fields[name] !== undefined && this.isNextRecord(record, tagStart, value)) {
        records.push(record);
        record = createRecord();
      }
      record.fields[name] = value;
    }
    this.text = index < 0 ? '' : text.slice(index);
    this.record = record;
    return records;
  }

  private findTag(tagStart: number): Tag | undefined {
    const candidate = this.text.slice(tagStart, tagStart + MAX_TAG_LENGTH);
    const text = candidate.slice(0, candidate.indexOf('>') + 1);
    const cachedTag = this.tags.get(text);
    if (cachedTag) return cachedTag;

    const match = TAG_PATTERN.exec(text);
    if (!match) return undefined;
    const name = match[1].toUpperCase();
    const tag: Tag = {
      text,
      name,
      length: undefined,
      isKnown: this.knownNames.has(name),
      successor: undefined,
    };
    if (match[2] !== undefined) tag.length = /^\d+$/.test(match[2]) ? Number(match[2]) : NaN;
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
