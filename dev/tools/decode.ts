import { decodeFax } from './decodeFax';
import { TEXT_MODE_SUBCOMMANDS } from './decodeTextMode';
import { runSubcommand } from './runSubcommand';

runSubcommand({ ...TEXT_MODE_SUBCOMMANDS, fax: decodeFax });
