const CODE_TABLE = `
  A .-      B -...    C -.-.    D -..     E .       F ..-.    G --.     H ....    I ..
  J .---    K -.-     L .-..    M --      N -.      O ---     P .--.    Q --.-    R .-.
  S ...     T -       U ..-     V ...-    W .--     X -..-    Y -.--    Z --..    0 -----
  1 .----   2 ..---   3 ...--   4 ....-   5 .....   6 -....   7 --...   8 ---..   9 ----.
  " .-..-.  ' .----.  ( -.--.   ) -.--.-  , --..--  - -....-  . .-.-.-  / -..-.   : ---...
  ? ..--..  @ .--.-.  = -...-   + .-.-.`;

/** The characters that an Icom keyer sends, with their dits and dahs. */
const MORSE_CODES: ReadonlyMap<string, string> = new Map(
  Array.from(CODE_TABLE.matchAll(/(\S) ([.-]+)/g), ([, character, code]) => [character, code]),
);

export const MIN_SPEED_WPM = 5;
export const MAX_SPEED_WPM = 50;

export function getDitSeconds(speedWpm: number): number {
  return 1.2 / speedWpm;
}

/** Splits text into symbols: single characters, and prosigns such as "<SK>". */
export function splitMorseSymbols(text: string): string[] {
  return text.match(/<[A-Z]{2,3}>|[^]/gu) ?? [];
}

function isProsign(symbol: string): boolean {
  return /^<.+>$/.test(symbol);
}

export function isMorseSymbol(symbol: string): boolean {
  return symbol === ' ' || isProsign(symbol) || MORSE_CODES.has(symbol);
}

/** A prosign is its letters without the gaps between them. */
export function getMorseCode(symbol: string): string {
  return Array.from(symbol, (character) => MORSE_CODES.get(character) ?? '').join('');
}
