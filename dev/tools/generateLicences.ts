import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { PLATFORMS, readBundleSources } from './readBundleSources';
import { runTool } from './runTool';

const OUTPUT_PATH = 'assets/licences.json';
/** Notices for data and native libraries that no npm package carries. The first line is the licence. */
const EXTRA_NOTICE_DIRECTORY = 'assets/notices';

interface Licence {
  name: string;
  licence: string;
  text: string;
}

function readPackageLicence(directory: string): Licence {
  const { name, license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  const texts = readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8').trim());
  return {
    name,
    licence: license,
    text: texts.join('\n\n') || `Published under the ${license} licence.`,
  };
}

function readExtraNotice(fileName: string): Licence {
  const [licence, ...lines] = readFileSync(join(EXTRA_NOTICE_DIRECTORY, fileName), 'utf8').split(
    '\n',
  );
  return { name: fileName.replace(/\.txt$/, ''), licence, text: lines.join('\n').trim() };
}

// Run check:phone first: the list is the direct dependencies plus whatever its bundles contain.
runTool(async () => {
  const directories = new Set([
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...PLATFORMS.flatMap(readBundleSources).flatMap(
      (source) => /^\/(.*node_modules\/(@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
    ),
  ]);
  const licences = [
    ...[...directories].map(readPackageLicence),
    ...readdirSync(EXTRA_NOTICE_DIRECTORY).map(readExtraNotice),
  ];
  const uniqueLicences = [...new Map(licences.map((licence) => [licence.name, licence])).values()];
  uniqueLicences.sort((first, second) => first.name.localeCompare(second.name, 'en'));
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(uniqueLicences, undefined, 2)}\n`);
  console.log(`Wrote ${uniqueLicences.length} licences to ${OUTPUT_PATH}`);
});
