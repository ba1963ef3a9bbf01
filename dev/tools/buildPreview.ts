import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { copyPreviewWasm } from './copyPreviewWasm';
import { runExpo } from './runExpo';
import { runTool } from './runTool';

const OUTPUT_DIRECTORY = 'dist/preview';

runTool(async () => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await runExpo([
    'export:embed',
    ...['--platform', 'web', '--entry-file', 'dev/index.tsx'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', `${OUTPUT_DIRECTORY}/preview.js`, '--assets-dest', OUTPUT_DIRECTORY],
  ]);
  copyPreviewWasm(OUTPUT_DIRECTORY);
  const page = readFileSync('dev/public/index.html', 'utf8');
  writeFileSync(
    `${OUTPUT_DIRECTORY}/index.html`,
    page.replace(/\/dev\/index\.bundle[^"]*/, '/preview.js'),
  );
});
