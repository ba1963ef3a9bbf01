import { parseMemories } from './parseMemories';
import { runSubcommand } from './runSubcommand';

runSubcommand({ memories: parseMemories });
