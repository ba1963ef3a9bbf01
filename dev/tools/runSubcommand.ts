import { runTool } from './runTool';

/** Receives the arguments that follow its name. */
export type Subcommand = (args: string[], name: string) => Promise<void>;

/** Runs the subcommand that the first command-line argument names. */
export function runSubcommand(subcommands: Record<string, Subcommand>): void {
  runTool(async () => {
    const [name, ...args] = process.argv.slice(2);
    if (!Object.hasOwn(subcommands, name)) {
      throw new Error(`The first argument must be one of: ${Object.keys(subcommands).join(', ')}`);
    }
    await subcommands[name](args, name);
  });
}
