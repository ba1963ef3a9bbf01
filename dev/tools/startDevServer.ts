import { parseArgs } from 'node:util';
import { copyPreviewWasm } from './copyPreviewWasm';
import { runExpo } from './runExpo';
import { runTool } from './runTool';

const PUBLIC_DIRECTORY = 'dev/public';

runTool(async () => {
  const { port } = parseArgs({ options: { port: { type: 'string', default: '8081' } } }).values;
  copyPreviewWasm(PUBLIC_DIRECTORY);
  console.log(`Preview with five fake radios: http://localhost:${port}`);
  console.log(`Preview of a fresh install:    http://localhost:${port}/?scenario=empty\n`);
  await runExpo(['start', '--dev-client', '--port', port], {
    EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY,
  });
});
