import { formatInAlphabet, parseInAlphabet } from './bitFields';
import { type CallsignHashTable, type CallsignRole, hashCallsign } from './CallsignHashTable';

const DIGITS = '0123456789';
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const SUFFIX_ALPHABET = ` ${LETTERS}`;
/** A standard callsign is padded to six characters, with its last digit at index 2. */
const POSITION_ALPHABETS = [
  ` ${DIGITS}${LETTERS}`,
  `${DIGITS}${LETTERS}`,
  DIGITS,
  SUFFIX_ALPHABET,
  SUFFIX_ALPHABET,
  SUFFIX_ALPHABET,
];
const STANDARD_CALLSIGN_PATTERN = /^(?!Q)([A-Z][A-Z\d]?|\d[A-Z])(\d[A-Z]{1,3})$/;
const CALLSIGN_PATTERN = /^(?=.*\d)(?=.*[A-Z])(?=.{3,11}$)[A-Z\d]+(\/[A-Z\d]+)*$/;

// The ranges of the 28-bit field, in ascending order.
const TOKENS = ['DE', 'QRZ', 'CQ'];
const FIRST_NUMBERED_CQ = 3;
const FIRST_LETTERED_CQ = 1_003;
const FIRST_HASH = 2_063_592;
const FIRST_STANDARD_CALLSIGN = 6_257_896;

/** Whether word can be sent as a callsign, in any message format. */
export function isCallsign(word: string): boolean {
  return CALLSIGN_PATTERN.test(word);
}

/** Whether callsign fits a message beside a locator or report. Any other has to be hashed there. */
export function isStandardCallsign(callsign: string): boolean {
  return STANDARD_CALLSIGN_PATTERN.test(callsign.replace(/\/[PR]$/, ''));
}

/** Returns the callsign of a word such as `<PJ4/K1ABC>`. */
export function getBracketedCallsign(word: string): string | undefined {
  const callsign = /^<(.+)>$/.exec(word)?.[1];
  return callsign && isCallsign(callsign) ? callsign : undefined;
}

/** Returns the 28-bit value of a standard callsign, or of a callsign in angle brackets. */
export function packCallsign(word: string): number | undefined {
  const hashedCallsign = getBracketedCallsign(word);
  if (hashedCallsign) return FIRST_HASH + hashCallsign(hashedCallsign, 22);
  const match = STANDARD_CALLSIGN_PATTERN.exec(word);
  if (!match) return undefined;
  const characters = match[1].padStart(2) + match[2].padEnd(4);
  return (
    FIRST_STANDARD_CALLSIGN +
    POSITION_ALPHABETS.reduce(
      (value, alphabet, index) => value * alphabet.length + alphabet.indexOf(characters[index]),
      0,
    )
  );
}

export function unpackCallsign(
  value: number,
  hashTable: CallsignHashTable,
  role: CallsignRole,
): string | undefined {
  if (value < FIRST_HASH) return undefined;
  if (value < FIRST_STANDARD_CALLSIGN) return hashTable.formatHash(value - FIRST_HASH, 22, role);
  let remainder = value - FIRST_STANDARD_CALLSIGN;
  let characters = '';
  for (let index = POSITION_ALPHABETS.length - 1; index >= 0; index--) {
    const alphabet = POSITION_ALPHABETS[index];
    characters = alphabet[remainder % alphabet.length] + characters;
    remainder = Math.floor(remainder / alphabet.length);
  }
  const callsign = characters.trim();
  return STANDARD_CALLSIGN_PATTERN.test(callsign) ? callsign : undefined;
}

/** Returns the 28-bit value of `DE`, `QRZ`, `CQ`, or `CQ` with a modifier such as `DX` or `290`. */
export function packGeneralCall(token: string): number | undefined {
  if (TOKENS.includes(token)) return TOKENS.indexOf(token);
  if (/^CQ \d{3}$/.test(token)) return FIRST_NUMBERED_CQ + Number(token.slice(3));
  if (!/^CQ [A-Z]{1,4}$/.test(token)) return undefined;
  return FIRST_LETTERED_CQ + Number(parseInAlphabet(token.slice(3), SUFFIX_ALPHABET));
}

export function unpackGeneralCall(value: number): string | undefined {
  if (value >= FIRST_HASH) return undefined;
  if (value < FIRST_NUMBERED_CQ) return TOKENS[value];
  if (value < FIRST_LETTERED_CQ) return `CQ ${String(value - FIRST_NUMBERED_CQ).padStart(3, '0')}`;
  const letters = formatInAlphabet(BigInt(value - FIRST_LETTERED_CQ), SUFFIX_ALPHABET, 4);
  return letters && /^ *[A-Z]+$/.test(letters) ? `CQ ${letters.trim()}` : undefined;
}
