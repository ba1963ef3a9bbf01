import Papa from 'papaparse';

/** The characters parsed at once, which bounds both the length of a row and the time of a step. */
const WINDOW_LENGTH = 4_096;

export interface CsvDialect {
  delimiter: string;
  newline: '\n' | '\r';
}

export interface CsvRow {
  /** Not trimmed. */
  cells: string[];
  /** The row has an unbalanced quotation mark, or is longer than WINDOW_LENGTH. */
  isMalformed: boolean;
}

interface WindowRow extends CsvRow {
  endOffset: number;
}

/** Returns the rows of text up to the first malformed one. */
function parseWindow(text: string, dialect: CsvDialect): WindowRow[] {
  const rows: WindowRow[] = [];
  Papa.parse<string[]>(text, {
    ...dialect,
    step: ({ data, errors, meta }, parser) => {
      if (errors.length > 0) parser.abort();
      else rows.push({ cells: data, isMalformed: false, endOffset: meta.cursor });
    },
  });
  return rows;
}

/** Parses text lazily. A malformed row costs only its own line, never the rows after it. */
export function* readCsvRows(text: string, dialect: CsvDialect): Generator<CsvRow> {
  for (let offset = 0; offset < text.length;) {
    const isLastWindow = offset + WINDOW_LENGTH >= text.length;
    const rows = parseWindow(text.slice(offset, offset + WINDOW_LENGTH), dialect).filter(
      ({ endOffset }) => isLastWindow || endOffset < WINDOW_LENGTH,
    );
    const parsedLength = rows.length > 0 ? rows[rows.length - 1].endOffset : 0;
    if (parsedLength > 0) {
      yield* rows;
      offset += parsedLength;
    } else {
      const lineEndOffset = text.indexOf(dialect.newline, offset);
      const endOffset = lineEndOffset < 0 ? text.length : lineEndOffset + 1;
      yield { cells: text.slice(offset, endOffset).split(dialect.delimiter), isMalformed: true };
      offset = endOffset;
    }
  }
}
