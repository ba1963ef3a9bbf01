import type { CommandOptions } from '../civ/CommandQueue';
import { COMMAND } from '../civ/commands';
import type { RadioModel } from './models';
import type { ReceiverName } from './parameters';

/**
 * How a command reaches one of two receivers: "prefix" wraps it in command 29, and "selection"
 * selects the receiver for the duration of the command.
 */
export type ReceiverAddressing = 'none' | 'prefix' | 'selection';

export interface CommandRoute extends Pick<CommandOptions, 'selection'> {
  prefix: readonly number[];
}

/** Split and RIT, which a radio with command 29 has only once. */
const UNPREFIXED_COMMANDS = [0x0f, 0x21];
const PREFIXES = { main: COMMAND.mainPrefix, sub: COMMAND.subPrefix };
const SELECT_COMMANDS = { main: COMMAND.selectMain, sub: COMMAND.selectSub };

export function getReceiverAddressing({ features }: RadioModel): ReceiverAddressing {
  if (features.includes('subOnVfoB')) return 'prefix';
  return features.includes('subOnOtherBand') ? 'selection' : 'none';
}

export function getCommandRoute(
  addressing: ReceiverAddressing,
  { command, receiver }: { command: readonly number[]; receiver?: ReceiverName },
  selectedReceiver: ReceiverName,
): CommandRoute {
  if (receiver && addressing === 'prefix' && !UNPREFIXED_COMMANDS.includes(command[0])) {
    return { prefix: PREFIXES[receiver] };
  }
  if (receiver && addressing === 'selection' && receiver !== selectedReceiver) {
    const selectBody = SELECT_COMMANDS[receiver];
    return {
      prefix: [],
      selection: { selectBody, restoreBody: SELECT_COMMANDS[selectedReceiver] },
    };
  }
  return { prefix: [] };
}
