import { parseAdifFile } from './parseAdifFile';
import { parseMemories } from './parseMemories';
import { runSubcommand } from './runSubcommand';

runSubcommand({ adif: parseAdifFile, memories: parseMemories });
