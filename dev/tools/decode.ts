import { runSubcommand } from './runSubcommand';

runSubcommand({});
