import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const EXPORT_DIRECTORY = 'dist/phone';
export const PLATFORMS = ['android', 'ios'];

/** Returns the project-relative path, with a leading slash, of each module in an exported bundle. */
export function readBundleSources(platform: string): string[] {
  const directory = join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}
