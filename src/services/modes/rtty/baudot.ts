// Indexed by code. "_" marks a code that prints nothing. The figures are the US teleprinter set.
const LETTERS = '_E\nA SIU\rDRJNFCKTZLWHYPQOBG_MXV_';
const FIGURES = '_3\n- _87\r$4\',!:(5")2#6019?&_./;_';
const UNPRINTABLE = '_';

const SPACE_CODE = 4;
const FIGURES_CODE = 27;
export const LETTERS_CODE = 31;

export function isRttyCharacter(character: string): boolean {
  return character !== UNPRINTABLE && (LETTERS + FIGURES).includes(character);
}

/** Encodes a message that starts in the letters shift. */
export class BaudotEncoder {
  /** Undefined after a space in figures, where receivers differ. */
  private shiftCode?: number = LETTERS_CODE;

  /** Returns the codes of one character, after a shift code if it needs one. */
  encodeCharacter(character: string): number[] {
    if (character === '\n') return [LETTERS.indexOf('\r'), LETTERS.indexOf('\n')];
    if (character === ' ') {
      if (this.shiftCode === FIGURES_CODE) this.shiftCode = undefined;
      return [SPACE_CODE];
    }
    const isLetter = LETTERS.includes(character);
    const shiftCode = isLetter ? LETTERS_CODE : FIGURES_CODE;
    const code = (isLetter ? LETTERS : FIGURES).indexOf(character);
    if (shiftCode === this.shiftCode) return [code];
    this.shiftCode = shiftCode;
    return [shiftCode, code];
  }
}

/** Decodes with unshift-on-space. */
export class BaudotDecoder {
  private characters = LETTERS;

  /** Returns an empty string for a code that prints nothing. */
  decodeCode(code: number): string {
    if (code === FIGURES_CODE) this.characters = FIGURES;
    if (code === LETTERS_CODE || code === SPACE_CODE) this.resetShift();
    return this.characters[code] === UNPRINTABLE ? '' : this.characters[code];
  }

  resetShift(): void {
    this.characters = LETTERS;
  }
}
