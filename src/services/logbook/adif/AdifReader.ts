import type { AdifFields } from '../Qso';
import { type AdifRecord, createAdifRecord, hasQsoFields, type QsoFieldName } from './AdifRecord';
import { BOUNDARY_MAX_LENGTH, findValueEnd } from './findValueEnd';

export const MAX_VALUE_LENGTH = 100_000;

const BATCH_LENGTH = 8_192;
const MAX_TAG_LENGTH = 100;
const MAX_CACHED_TAG_COUNT = 10_000;
const CALL_OR_END_PATTERN = /<(?:(call):|eor>)/i;
const SEPARATOR_PATTERN = /^[\s,;|]/;
const QSO_FIELD_BITS = new Map(
  Object.keys(createAdifRecord().fields).map((name, index) => [name, 1 << index]),
);

/**
 * A segment is the text from one "<" to the next. Records repeat their layout and many of their
 * values, so a tag caches both, and most segments need only a comparison on Hermes.
 */
interface Tag {
  /** The start of its segment, such as "CALL:5>". */
  text: string;
  name: string;
  /** NaN when it is not a number, and undefined for a tag without a value. */
  valueLength: number | undefined;
  /** From QSO_FIELD_BITS, and 0 for an extra field. */
  fieldBit: number;
  lastSuccessor: Tag | undefined;
  lastSegment: string | undefined;
  lastValue: string;
}

function createTag(text: string): Tag {
  const parts = text.slice(0, -1).split(':');
  // Object.keys returns the interned string, which Hermes need not hash at each use as a key.
  const name = Object.keys({ [parts[0].trim().toUpperCase()]: true })[0];
  return {
    text,
    name,
    valueLength: parts.length > 1 ? Math.abs(Number(parts[1])) : undefined,
    fieldBit: QSO_FIELD_BITS.get(name) ?? 0,
    lastSuccessor: undefined,
    lastSegment: undefined,
    lastValue: '',
  };
}

/** Splits the text of an ADI file into records. A malformed field affects only its own record. */
export class AdifReader {
  header?: AdifFields;
  /** How many characters of the file have been read. */
  characterCount = 0;
  /** The text that has been taken from chunks but not read. */
  private text = '';
  private record = createAdifRecord();
  /** The QSO_FIELD_BITS of the fields that record has. */
  private fieldBits = 0;
  private readonly tags = new Map<string, Tag>();

  constructor(private readonly chunks: Iterator<string, void>) {}

  /** Returns the records that end in the next BATCH_LENGTH characters, or undefined after the last. */
  readBatch(): AdifRecord[] | undefined {
    this.bufferText(BATCH_LENGTH + 1);
    if (this.text === '') {
      const { record } = this;
      this.record = createAdifRecord();
      return hasQsoFields(record) ? [record] : undefined;
    }
    // A segment that crosses BATCH_LENGTH belongs to the next batch, unless it is the only one.
    const batchEnd = this.text.length > BATCH_LENGTH ? this.text.lastIndexOf('<', BATCH_LENGTH) : 0;
    return this.readSegments(this.text.slice(0, batchEnd > 0 ? batchEnd : BATCH_LENGTH).split('<'));
  }

  private bufferText(minLength: number): void {
    while (this.text.length < minLength) {
      const chunk = this.chunks.next();
      if (chunk.done) return;
      this.text += chunk.value;
    }
  }

  private readSegments(segments: string[]): AdifRecord[] {
    const records: AdifRecord[] = [];
    let { record, fieldBits } = this;
    let previousTag = createTag('');
    let segmentEnd = segments[0].length;
    /** A value that contains "<" spans the segments up to this index. */
    let valueEnd = 0;

    for (let index = 1, count = segments.length; index < count; index++) {
      const segment = segments[index];
      const tagStart = segmentEnd;
      segmentEnd += 1 + segment.length;
      if (tagStart < valueEnd) continue;

      let tag = previousTag.lastSuccessor;
      if (tag === undefined || segment !== tag.lastSegment) {
        if (tag === undefined || !segment.startsWith(tag.text)) tag = this.findTag(segment);
        if (tag === undefined) continue;
        previousTag.lastSuccessor = tag;
        if (segment !== tag.lastSegment) {
          tag.lastSegment = segment;
          tag.lastValue = segment.slice(tag.text.length).trim();
          if (tag.lastValue.length !== tag.valueLength)
            valueEnd = this.correctValue(tag, tagStart, record);
        }
      }
      previousTag = tag;

      const { name, fieldBit, lastValue: value } = tag;
      if (tag.valueLength === undefined) {
        if (name !== 'EOR' && name !== 'EOH') continue;
        record.hasEnd = true;
        if (name === 'EOH') this.header = record.extraFields;
        else records.push(record);
        record = createAdifRecord();
        fieldBits = 0;
      } else if (value && fieldBit) {
        if (fieldBits & fieldBit && this.isNextRecord(record, tagStart, value)) {
          records.push(record);
          record = createAdifRecord();
          fieldBits = 0;
        }
        record.fields[name as QsoFieldName] = value;
        fieldBits |= fieldBit;
      } else if (value) {
        record.extraFields[name] = value;
      }
    }
    const readLength = Math.max(segmentEnd, valueEnd);
    this.text = this.text.slice(readLength);
    this.characterCount += readLength;
    this.record = record;
    this.fieldBits = fieldBits;
    return records;
  }

  /** Corrects tag.lastValue where the value is not the whole rest of its segment. Returns its end. */
  private correctValue(tag: Tag, tagStart: number, record: AdifRecord): number {
    const { valueLength, lastValue } = tag;
    const valueStart = tagStart + 1 + tag.text.length;
    if (valueLength === undefined) return valueStart;
    const valueEnd = lastValue.startsWith(' //', valueLength)
      ? undefined
      : this.findValueEnd(valueStart, valueLength);
    if (valueEnd !== undefined) {
      tag.lastValue = this.text.slice(valueStart, valueEnd).trim();
      // The result then depends on the following segments, so it cannot be used again.
      if (valueLength > lastValue.length) tag.lastSegment = undefined;
    } else if (SEPARATOR_PATTERN.test(lastValue.slice(valueLength))) {
      // ADIF allows any text between fields, such as the "//" comments in LoTW's reports.
      tag.lastValue = lastValue.slice(0, valueLength);
    } else {
      (record.wrongLengthNames ??= []).push(tag.name);
      if (valueLength > MAX_VALUE_LENGTH) record.oversizedName = tag.name;
      tag.lastSegment = undefined;
    }
    return valueEnd ?? valueStart;
  }

  private findValueEnd(valueStart: number, valueLength: number): number | undefined {
    if (Number.isNaN(valueLength) || valueLength > MAX_VALUE_LENGTH) return undefined;
    this.bufferText(valueStart + valueLength + BOUNDARY_MAX_LENGTH);
    return findValueEnd(this.text, valueStart, valueLength);
  }

  private findTag(segment: string): Tag | undefined {
    const text = segment.slice(0, segment.indexOf('>') + 1);
    let tag = this.tags.get(text);
    if (!tag && text !== '' && text.length <= MAX_TAG_LENGTH) {
      tag = createTag(text);
      if (this.tags.size < MAX_CACHED_TAG_COUNT) this.tags.set(text, tag);
    }
    return tag;
  }

  /** A repeated field means a missing <EOR> when another call comes before the next one. */
  private isNextRecord({ fields }: AdifRecord, tagStart: number, value: string): boolean {
    if (fields.CALL === '' || fields.CALL === value) return false;
    this.bufferText(tagStart + BATCH_LENGTH);
    const match = CALL_OR_END_PATTERN.exec(this.text.slice(tagStart, tagStart + BATCH_LENGTH));
    return match?.[1] !== undefined;
  }
}
