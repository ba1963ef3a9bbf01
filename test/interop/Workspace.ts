import { execFile, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { SystemClock } from '../../src/services/scheduling/SystemClock';

function requireProgram(program) {
  if (spawnSync('which', [program]).status !== 0) {
    throw new Error(
      `The program ${program} is not on PATH. .ci/run lists the packages to install.`,
    );
  }
}

export async function waitUntil(isDone, timeoutMs = 20_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadlineMs)
      throw new Error(`Still false after timeoutMs ${timeoutMs}: ${isDone}`);
    await sleep(25);
  }
}

/** A temporary home directory for third-party programs, which close stops and removes. */
export class Workspace {
  readonly directory = mkdtempSync(join(tmpdir(), 'fardial-interop-'));
  readonly environment = { ...process.env, HOME: this.directory, XDG_RUNTIME_DIR: this.directory };
  /** A real-time clock whose timers end with the workspace. */
  readonly clock = new SystemClock({
    performance,
    Date,
    clearTimeout,
    setTimeout: (callback, delayMs) =>
      setTimeout(() => !this.isClosed && callback(), delayMs).unref(),
  });
  private readonly cleanups = [];
  private isClosed = false;

  getPath(fileName) {
    return join(this.directory, fileName);
  }

  /** Resolves to the standard output. */
  async runProgram(program, args) {
    requireProgram(program);
    const { stdout } = await promisify(execFile)(program, args, {
      cwd: this.directory,
      env: this.environment,
    });
    return stdout;
  }

  startProgram(program, args) {
    requireProgram(program);
    const child = spawn(program, args, {
      cwd: this.directory,
      env: this.environment,
      stdio: ['pipe', 'pipe', 'ignore'],
    });
    const exit = once(child, 'exit');
    child.stdin.on('error', () => undefined);
    this.addCleanup(async () => {
      child.kill('SIGKILL');
      await exit;
    });
    return child;
  }

  /** Cleanups run in reverse order. */
  addCleanup(cleanup) {
    this.cleanups.unshift(cleanup);
  }

  async close() {
    for (const cleanup of this.cleanups) await cleanup();
    this.isClosed = true;
    rmSync(this.directory, { recursive: true, force: true });
  }
}
