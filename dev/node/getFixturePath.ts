import { join } from 'node:path';

/** Returns a path in the directory of third-party recordings and files, which is not committed. */
export function getFixturePath(...segments: string[]): string {
  const directory = process.env.FIXTURES_DIRECTORY;
  if (!directory) throw new Error('Set FIXTURES_DIRECTORY to the directory of recordings and logs');
  return join(directory, ...segments);
}
