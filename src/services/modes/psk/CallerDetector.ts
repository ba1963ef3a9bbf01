import { parseLogValue } from '../text/splitTokens';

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
      const logValue = parseLogValue(CALLER_PATTERN.exec(this.recentText)?.[1] ?? '');
      if (logValue?.field !== 'call') continue;
      callers.push({ call: logValue.value, isCallingCq: /\bCQ\b/i.test(this.recentText) });
      this.recentText = '';
    }
    return callers;
  }
}
