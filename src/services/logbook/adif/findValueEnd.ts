/** What may follow a value: a tag, a comment as in LoTW's reports, or the end of the file. */
const BOUNDARY_PATTERN = /^\s*(<([^<>:]+:\s*\d+[^<>]*|eo[rh]|app_lotw_eof)>|\/\/|$)/i;
const BOUNDARY_MAX_LENGTH = 100;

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

/** Returns the end of the value at start, by the first way of counting length that fits the text. */
export function findValueEnd(text: string, start: number, length: number): number | undefined {
  for (const getWidth of WIDTH_RULES) {
    let end = start;
    let width = 0;
    while (width < length && end < text.length) width += getWidth(text, end++);
    if (width === length && BOUNDARY_PATTERN.test(text.slice(end, end + BOUNDARY_MAX_LENGTH)))
      return end;
  }
  return undefined;
}
