import { parseAdifFile } from './parseAdifFile';
import { parseCluster } from './parseCluster';
import { parseMemories } from './parseMemories';
import { runSubcommand } from './runSubcommand';

runSubcommand({ cluster: parseCluster, adif: parseAdifFile, memories: parseMemories });
