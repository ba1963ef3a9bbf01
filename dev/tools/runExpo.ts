import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs the Expo CLI without network access, and rejects when it fails. */
export async function runExpo(
  args: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [exitCode] = await once(expo, 'exit');
  if (exitCode) throw new Error(`expo ${args[0]} exited with code ${exitCode}`);
}
