import { execFile, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { DECODER_SAMPLE_RATE_HZ } from '../../../src/services/audio/DecoderAudio';
import { Resampler } from '../../../src/services/dsp/Resampler';
import type { TextMode } from '../../../src/services/modes/text/modem';

const FLDIGI_SAMPLE_RATE_HZ = 8_000;
const SOURCE_DIRECTORY = 'dev/modes/fldigi';
const PROGRAMS = ['fldigi', 'gcc', 'ip', 'unshare', 'xvfb-run'];

export interface Recording {
  mode: TextMode;
  frequencyHz: number;
  /** At DECODER_SAMPLE_RATE_HZ. */
  samples: Float32Array;
}

/** Returns a program that decodeWithFldigi needs and that is not on PATH. */
export function findMissingProgram(): string | undefined {
  return PROGRAMS.find((program) => spawnSync('which', [program]).status !== 0);
}

/** Returns what fldigi prints for each recording, with AFC on, squelch off and CW set to 20 WPM. */
export async function decodeWithFldigi(recordings: readonly Recording[]): Promise<string[]> {
  const missingProgram = findMissingProgram();
  if (missingProgram) throw new Error(`The program ${missingProgram} is not on PATH`);
  const runProgram = promisify(execFile);
  const directory = mkdtempSync(join(tmpdir(), 'fardial-fldigi-'));
  try {
    const jobs = recordings.map(({ mode, frequencyHz, samples }, index) => {
      const resampler = new Resampler(DECODER_SAMPLE_RATE_HZ, FLDIGI_SAMPLE_RATE_HZ);
      writeFileSync(join(directory, `${index}.raw`), resampler.process(samples));
      return { mode, frequencyHz };
    });
    const libraryPath = join(directory, 'fileAudio.so');
    await runProgram('gcc', [
      '-shared',
      '-fPIC',
      `${SOURCE_DIRECTORY}/fileAudio.c`,
      '-o',
      libraryPath,
    ]);
    // fldigi's XML-RPC server listens on every interface, so it gets a namespace with only loopback.
    await runProgram('unshare', [
      ...[
        '--map-root-user',
        '--net',
        'sh',
        '-c',
        'ip link set lo up && exec xvfb-run -a "$@"',
        'sh',
      ],
      ...[process.execPath, '--import', 'tsx', require.resolve('./driveFldigi.ts')],
      ...[directory, JSON.stringify(jobs)],
    ]);
    return jobs.map((_, index) => readFileSync(join(directory, `${index}.txt`), 'utf8'));
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
