/** A value for the log form, as it is written in a log. */
export interface LogValue {
  field: 'call' | 'rstRcvd' | 'grid';
  value: string;
}

interface Token {
  text: string;
  /** Absent for ordinary text. */
  logValue?: LogValue;
}

const TOKEN_PATTERNS = [
  // A six-character locator also has the form of a callsign, so it is tested first.
  ['grid', /^(?!RR73)[A-R]{2}\d{2}([A-X]{2})?$/i],
  [
    'call',
    /^([A-Z\d]{1,4}\/)?([A-Z]{1,2}|[A-Z]\d|[2-9][A-Z]{1,2})\d{1,4}[A-Z]{1,4}(\/[A-Z\d]{1,4})?$/i,
  ],
  // In CW, N stands for 9.
  ['rstRcvd', /^[2-5][1-9N][5-9N]$/i],
] as const;

export function parseLogValue(word: string): LogValue | undefined {
  const field = TOKEN_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0];
  switch (field) {
    case 'grid':
      return { field, value: word.slice(0, 4).toUpperCase() + word.slice(4).toLowerCase() };
    case 'call':
      return { field, value: word.toUpperCase() };
    case 'rstRcvd':
      return { field, value: word.replace(/n/gi, '9') };
    case undefined:
      return undefined;
  }
}

/** Splits text into callsigns, reports, locators and ordinary text, which includes ownCallsign. */
export function splitTokens(text: string, ownCallsign: string): Token[] {
  const tokens: Token[] = [];
  for (const part of text.match(/[A-Z\d/]+|[^A-Z\d/]+/gi) ?? []) {
    const logValue = part.toUpperCase() === ownCallsign ? undefined : parseLogValue(part);
    const previous = tokens[tokens.length - 1];
    if (previous && !previous.logValue && !logValue) previous.text += part;
    else tokens.push({ text: part, logValue });
  }
  return tokens;
}

/** Returns each log value of tokens once, in the order of first appearance. */
export function findLogValues(tokens: readonly Token[]): LogValue[] {
  const logValues = tokens.flatMap(({ logValue }) => logValue ?? []);
  return [...new Map(logValues.map((logValue) => [logValue.value, logValue])).values()];
}
