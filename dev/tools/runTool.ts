import { z } from 'zod';

/** Runs a command-line tool. A failure prints its message and sets exit code 1. */
export function runTool(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
    process.exitCode = 1;
  });
}
