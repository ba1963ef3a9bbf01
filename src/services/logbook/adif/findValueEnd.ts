/** What may follow a value: a tag, a comment as in LoTW's reports, or the end of the file. */
const BOUNDARY_PATTERN = /^\s*(<([^<>:]+:\s*\d+[^<>]*|eo[rh]|app_lotw_eof)>|\/\/|$)/i;
export const BOUNDARY_MAX_LENGTH = 100;
const RECORD_END_PATTERN = /<eor>\s*\n/i;
const AMBIGUOUS_WIDTH_PATTERN = /[\n\u0080-\uffff]/;

type GetWidth = (text: string, index: number) => number;

/** Programs count a length in UTF-8 bytes or in characters, or counted CR LF where LF is left. */
const WIDTH_RULES: GetWidth[] = [
  (text, index) => {
    const code = text.charCodeAt(index);
    if (code < 0x80) return 1;
    const isSurrogate = code >= 0xd800 && code < 0xe000;
    return code < 0x800 || isSurrogate ? 2 : 3;
  },
  () => 1,
  (text, index) => (text[index] === '\n' && text[index - 1] !== '\r' ? 2 : 1),
];

/** Returns the index that lies width after start, or Infinity when that is inside a character. */
function skipWidth(text: string, start: number, width: number, getWidth: GetWidth): number {
  let end = start;
  let skippedWidth = 0;
  while (skippedWidth < width && end < text.length) skippedWidth += getWidth(text, end++);
  return skippedWidth === width ? end : Infinity;
}

/** Returns the end of the value at start, by the first way of counting length that fits the text. */
export function findValueEnd(text: string, start: number, length: number): number | undefined {
  const candidate = text.slice(start, start + length);
  // A line that ends in <EOR> is a record's end that a wrong length has run over.
  if (RECORD_END_PATTERN.test(candidate)) return undefined;
  const ends = AMBIGUOUS_WIDTH_PATTERN.test(candidate)
    ? WIDTH_RULES.map((getWidth) => skipWidth(text, start, length, getWidth))
    : [start + length];
  return ends.find(
    (end) =>
      end <= text.length && BOUNDARY_PATTERN.test(text.slice(end, end + BOUNDARY_MAX_LENGTH)),
  );
}
