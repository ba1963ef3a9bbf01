import { getBracketedCallsign, isCallsign } from './callsignField';
import { UNRESOLVED_CALLSIGN } from './CallsignHashTable';
import { isGrid } from './exchangeField';

const GENERAL_CALL_PATTERN = /^(?:CQ(?: (\d{3}|[A-Z]{1,4}))?|QRZ|DE) (\S+)(?: (\S+))?$/;
const DXPEDITION_PATTERN = /^(\S+) RR73; (\S+) (\S+) (\S+)$/;
const DIRECTED_PATTERN = /^(?:TU; )?(\S+) (\S+)(?: (.+))?$/;
const CONTEST_EXCHANGE_PATTERN = /^(\d+[A-H]|5\d9|5\d{5}) \S+$/;

export type Exchange =
  | { type: 'cq'; modifier?: string; grid?: string }
  /** The two callsigns, alone or with a locator. */
  | { type: 'call'; grid?: string; hasRoger: boolean }
  | { type: 'report'; reportDb: number; hasRoger: boolean }
  | { type: 'contest'; hasRoger: boolean }
  | { type: 'RRR' | 'RR73' | '73' };

/** What one station says to another. Callsigns have no angle brackets. */
export interface MessagePart {
  /** Undefined for an unresolved hash. */
  sender?: string;
  /** Undefined for a CQ or an unresolved hash. */
  addressee?: string;
  exchange: Exchange;
}

function parseCallsign(word: string): string | undefined {
  return isCallsign(word) ? word : getBracketedCallsign(word);
}

function parseExchange(text: string): Exchange | undefined {
  if (text === 'RRR' || text === 'RR73' || text === '73') return { type: text };
  const content = text.replace(/^R( |(?=[+-]))/, '');
  const hasRoger = content !== text;
  if (content === '') return { type: 'call', hasRoger };
  if (isGrid(content)) return { type: 'call', grid: content, hasRoger };
  if (/^[+-]\d\d$/.test(content)) return { type: 'report', reportDb: Number(content), hasRoger };
  return CONTEST_EXCHANGE_PATTERN.test(content) ? { type: 'contest', hasRoger } : undefined;
}

function parseDirectedPart(firstWord: string, secondWord: string, rest = ''): MessagePart[] {
  const exchange = parseExchange(rest);
  const hasCallsigns = [firstWord, secondWord].every(
    (word) => word === UNRESOLVED_CALLSIGN || parseCallsign(word),
  );
  if (!exchange || !hasCallsigns) return [];
  return [{ addressee: parseCallsign(firstWord), sender: parseCallsign(secondWord), exchange }];
}

/** Returns two parts for a DXpedition's combined message, none for free text, and otherwise one. */
export function parseMessage(text: string): MessagePart[] {
  const generalCall = GENERAL_CALL_PATTERN.exec(text);
  if (generalCall) {
    const [, modifier, sender, grid] = generalCall;
    const isValid = isCallsign(sender) && (grid === undefined || isGrid(grid));
    return isValid ? [{ sender, exchange: { type: 'cq', modifier, grid } }] : [];
  }
  const combined = DXPEDITION_PATTERN.exec(text);
  if (combined) {
    const [, firstAddressee, secondAddressee, sender, report] = combined;
    return [
      ...parseDirectedPart(firstAddressee, sender, 'RR73'),
      ...parseDirectedPart(secondAddressee, sender, report),
    ];
  }
  const directed = DIRECTED_PATTERN.exec(text);
  return directed ? parseDirectedPart(directed[1], directed[2], directed[3]) : [];
}
