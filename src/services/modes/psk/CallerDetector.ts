import { getLogValue, splitTokens } from '../text/splitTokens';

const CONTEXT_LENGTH = 80;
/** The callsign must come twice, so that a bit error does not become a spot. */
const CALLER_PATTERN = /\b(?:CQ|DE)\s+(\S+)\s+\1\s$/i;

interface Caller {
  call: string;
  isCallingCq: boolean;
}

/** Recognizes a station that identifies itself in a stream of text. */
export class CallerDetector {
  private recentText = '';

  /** Returns the callers that text completes. */
  addText(text: string): Caller[] {
    const callers: Caller[] = [];
    for (const character of text) {
      this.recentText = (this.recentText + character).slice(-CONTEXT_LENGTH);
      const [token] = splitTokens(CALLER_PATTERN.exec(this.recentText)?.[1] ?? '');
      if (token?.logField !== 'call') continue;
      callers.push({ call: getLogValue(token), isCallingCq: /\bCQ\b/i.test(this.recentText) });
      this.recentText = '';
    }
    return callers;
  }
}
