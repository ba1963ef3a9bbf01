interface Token {
  text: string;
  /** What the token can be copied into. Absent for ordinary text. */
  logField?: 'call' | 'rstRcvd' | 'grid';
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

/** Splits text into callsigns, reports, locators and the runs of text between them. */
export function splitTokens(text: string): Token[] {
  const tokens: Token[] = [];
  for (const part of text.match(/[A-Z\d/]+|[^A-Z\d/]+/gi) ?? []) {
    const logField = TOKEN_PATTERNS.find(([, pattern]) => pattern.test(part))?.[0];
    const previous = tokens[tokens.length - 1];
    if (previous && !previous.logField && !logField) previous.text += part;
    else tokens.push({ text: part, logField });
  }
  return tokens;
}

/** Returns the text of token as it is written in a log. */
export function getLogValue({ text, logField }: Token): string {
  if (logField === 'grid') return text.slice(0, 4).toUpperCase() + text.slice(4).toLowerCase();
  return logField === 'rstRcvd' ? text.replace(/n/gi, '9') : text.toUpperCase();
}
