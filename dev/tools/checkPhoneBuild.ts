import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { EXPORT_DIRECTORY, PLATFORMS, readBundleSources } from './readBundleSources';
import { runExpo } from './runExpo';
import { runTool } from './runTool';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

function checkBundleSources(platform: string): void {
  const sources = readBundleSources(platform);
  if (!sources.includes('/src/services/device/createDevicePlatform.ts')) {
    throw new Error(`The ${platform} bundle lacks the device adapters`);
  }
  const forbiddenSources = sources.filter((source) => /^\/(dev|test|bench)\//.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}

/** Works on a copy, because prebuild rewrites package.json and any existing native projects. */
async function checkPrebuild(): Promise<void> {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'fardial-prebuild-'));
  try {
    for (const path of PREBUILD_INPUTS)
      cpSync(path, join(projectDirectory, path), { recursive: true });
    symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
    await runExpo(['prebuild', projectDirectory, '--no-install'], { CI: '1' });
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

runTool(async () => {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const bytecodeArguments = hasHermesCompiler ? [] : ['--no-bytecode'];
  await runExpo([
    'export',
    ...platformArguments,
    ...bytecodeArguments,
    '--source-maps',
    '--output-dir',
    EXPORT_DIRECTORY,
  ]);
  PLATFORMS.forEach(checkBundleSources);
  await checkPrebuild();
});
