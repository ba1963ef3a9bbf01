import { isMorseSymbol, splitMorseSymbols } from '../cw/morse';
import { isPskCharacter } from '../psk/varicode';
import { isRttyCharacter } from '../rtty/baudot';
import type { ModeFamily } from './modem';

export const MAX_MESSAGE_LENGTH = 1_000;
export const VARIABLE_NAMES = ['MYCALL', 'MYGRID', 'CALL', 'RST', 'NAME'] as const;
export type VariableName = (typeof VARIABLE_NAMES)[number];
/** An unknown value is an empty string. */
export type Variables = Record<VariableName, string>;

const VARIABLE_PATTERN = new RegExp(`\\{(${VARIABLE_NAMES.join('|')})\\}`, 'gi');

/** Returns the first variable of template that has no value. A greeting can do without NAME. */
export function findMissingVariable(
  template: string,
  variables: Variables,
): VariableName | undefined {
  return VARIABLE_NAMES.find(
    (name) =>
      name !== 'NAME' && variables[name] === '' && template.toUpperCase().includes(`{${name}}`),
  );
}

/** Returns the text that goes on the air. Without variables, they are left out. */
export function expandMessage(family: ModeFamily, template: string, variables?: Variables): string {
  const text = template
    .replace(
      VARIABLE_PATTERN,
      (_, name: string) => variables?.[name.toUpperCase() as VariableName] ?? '',
    )
    // Phone keyboards substitute typographic punctuation as it is typed.
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/…/g, '...')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
  if (family === 'psk') return text;
  if (family === 'rtty') return text.toUpperCase();
  // The radio's keyer joins everything up to the next space into a prosign.
  return text
    .toUpperCase()
    .replace(/<[A-Z]+>/g, '$& ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns each character of template that family has no code for, once. */
export function findUnsendableCharacters(family: ModeFamily, template: string): string[] {
  const text = expandMessage(family, template);
  const symbols = family === 'cw' ? splitMorseSymbols(text) : Array.from(text);
  const isSendable = { cw: isMorseSymbol, rtty: isRttyCharacter, psk: isPskCharacter }[family];
  return [...new Set(symbols.filter((symbol) => !isSendable(symbol)))];
}

/** The message appears beside the send box and in the macro editor. */
export function describeUnsendableCharacters(
  family: ModeFamily,
  characters: readonly string[],
): string {
  return `${family.toUpperCase()} can’t send ${characters.join(' ')}`;
}
