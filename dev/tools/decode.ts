import { decodeFax } from './decodeFax';
import { decodeFtx } from './decodeFtx';
import { TEXT_MODE_SUBCOMMANDS } from './decodeTextMode';
import { runSubcommand } from './runSubcommand';

runSubcommand({ ...TEXT_MODE_SUBCOMMANDS, fax: decodeFax, ft8: decodeFtx, ft4: decodeFtx });
