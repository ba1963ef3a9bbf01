import { decodeFax } from './decodeFax';
import { runSubcommand } from './runSubcommand';

runSubcommand({ fax: decodeFax });
