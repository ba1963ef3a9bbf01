import { z } from 'zod';
import type { PreferenceStore, Storage } from '../../storage/Storage';
import {
  describeUnsendableCharacters,
  findUnsendableCharacters,
  MAX_MESSAGE_LENGTH,
} from './messageText';
import type { ModeFamily } from './modem';

export const MAX_MACRO_COUNT = 12;
const MAX_LABEL_LENGTH = 14;

const macroSchema = z.object({ label: z.string(), text: z.string() });
const macroListSchema = z.array(macroSchema).readonly();
const macroSetsSchema = z.object({
  cw: macroListSchema,
  rtty: macroListSchema,
  psk: macroListSchema,
});

export type Macro = z.infer<typeof macroSchema>;
type MacroSets = z.infer<typeof macroSetsSchema>;

const DEFAULT_MACROS: MacroSets = {
  cw: [
    { label: 'CQ', text: 'CQ CQ DE {MYCALL} {MYCALL} K' },
    { label: 'Answer', text: '{CALL} DE {MYCALL} K' },
    { label: 'Report', text: '{CALL} DE {MYCALL} TNX UR RST {RST} {RST} <BK>' },
    { label: 'My call', text: '{MYCALL}' },
    { label: '73', text: 'TNX QSO 73 {CALL} DE {MYCALL} <SK>' },
    { label: 'AGN?', text: 'AGN?' },
  ],
  rtty: [
    { label: 'CQ', text: 'CQ CQ CQ DE {MYCALL} {MYCALL} K' },
    { label: 'Answer', text: '{CALL} DE {MYCALL} {MYCALL} K' },
    { label: 'Report', text: '{CALL} DE {MYCALL} TNX UR RST {RST} {RST} K' },
    { label: 'My call', text: '{MYCALL} {MYCALL}' },
    { label: '73', text: 'TNX QSO 73 {CALL} DE {MYCALL} SK' },
    { label: 'AGN?', text: 'AGN? AGN?' },
  ],
  psk: [
    { label: 'CQ', text: 'CQ CQ CQ de {MYCALL} {MYCALL} pse k' },
    { label: 'Answer', text: '{CALL} de {MYCALL} {MYCALL} pse k' },
    {
      label: 'Report',
      text: '{CALL} de {MYCALL} Thanks. Your RSQ is {RST} {RST}, my locator is {MYGRID}. btu k',
    },
    { label: 'My call', text: '{MYCALL} {MYCALL}' },
    { label: '73', text: 'Thanks for the QSO, 73. {CALL} de {MYCALL} sk' },
    { label: 'AGN?', text: 'pse again? de {MYCALL} k' },
  ],
};

export function createMacroFormSchema(family: ModeFamily): z.ZodType<Macro, Macro> {
  return z.object({
    label: z
      .string()
      .trim()
      .min(1, 'Enter a name for the button.')
      .max(MAX_LABEL_LENGTH, `Use at most ${MAX_LABEL_LENGTH} characters.`),
    text: z
      .string()
      .trim()
      .min(1, 'Enter the text to send.')
      .max(MAX_MESSAGE_LENGTH, `Use at most ${MAX_MESSAGE_LENGTH} characters.`)
      .superRefine((text, context) => {
        const characters = findUnsendableCharacters(family, text);
        if (characters.length > 0)
          context.addIssue(describeUnsendableCharacters(family, characters));
      }),
  });
}

/** The macro buttons of each mode family. A change throws StorageError if it cannot be written. */
export class Macros {
  readonly store: PreferenceStore<MacroSets>;

  constructor(storage: Storage) {
    this.store = storage.openPreferences({
      key: 'macros',
      schema: macroSetsSchema,
      defaults: DEFAULT_MACROS,
    });
  }

  /** An index after the last macro adds one. */
  saveMacro(family: ModeFamily, index: number, macro: Macro): void {
    this.replaceMacro(family, index, [macro]);
  }

  deleteMacro(family: ModeFamily, index: number): void {
    this.replaceMacro(family, index, []);
  }

  private replaceMacro(family: ModeFamily, index: number, replacements: Macro[]): void {
    const macroSets = this.store.getState();
    const macros = [...macroSets[family]];
    macros.splice(index, 1, ...replacements);
    this.store.save({ ...macroSets, [family]: macros });
  }
}
