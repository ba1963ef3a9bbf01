import {
  describeUnsendableCharacters,
  type VariableName,
} from '../../services/modes/text/messageText';
import type { ModeFamily } from '../../services/modes/text/modem';
import type { SendProblem } from '../../services/modes/text/TextSender';

const MISSING_VARIABLE_MESSAGES: Partial<Record<VariableName, string>> = {
  MYCALL: 'Enter your callsign in Settings first.',
  MYGRID: 'Enter your locator in Settings first.',
  CALL: 'Tap a callsign in the text first, or enter it under Log.',
};

/** Returns undefined for a problem that needs no message, or already has one. */
export function describeSendProblem(family: ModeFamily, problem: SendProblem): string | undefined {
  switch (problem.type) {
    case 'unsendableCharacters':
      return describeUnsendableCharacters(family, problem.characters);
    case 'missingVariable':
      return MISSING_VARIABLE_MESSAGES[problem.name];
    case 'tooLong':
      return 'This wouldn’t fit the 3-minute transmit limit. Send it in parts.';
    case 'wrongRadioMode':
      return `Set the transmit VFO to ${family === 'cw' ? 'CW' : 'USB-D'} first.`;
    case 'empty':
    case 'refused':
      return undefined;
  }
}
