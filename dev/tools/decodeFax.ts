import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { encodePng } from '../../src/services/files/encodePng';
import { DEFAULT_LINE_RATE_LPM, LINE_RATES_LPM } from '../../src/services/modes/fax/faxFormat';
import { SystemClock } from '../../src/services/scheduling/SystemClock';
import { TaskRunner } from '../../src/services/scheduling/TaskRunner';
import { decodeFaxAudio } from '../modes/decodeFaxAudio';
import { readWavFile } from '../node/wav';

const USAGE = `Usage: decode fax FILE.wav --output FILE.png [--lpm ${LINE_RATES_LPM.join('|')}]`;

/** Writes the longest chart of a recording. --lpm applies only if the recording has no phasing. */
export async function decodeFax(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    options: {
      output: { type: 'string' },
      lpm: { type: 'string', default: String(DEFAULT_LINE_RATE_LPM) },
    },
    allowPositionals: true,
  });
  const lineRateLpm = LINE_RATES_LPM.find((rate) => rate === Number(values.lpm));
  if (positionals.length !== 1 || !values.output || !lineRateLpm) throw new Error(USAGE);

  const chart = decodeFaxAudio(readWavFile(positionals[0]), lineRateLpm);
  const { width, height } = chart.image;
  if (height === 0) throw new Error(`${positionals[0]} does not hold a complete image line`);
  const taskRunner = new TaskRunner(new SystemClock(globalThis));
  writeFileSync(values.output, await taskRunner.runTask(encodePng(chart.image)));
  const slantPpm = Number(chart.automaticSlantPpm.toFixed(1));
  console.log(
    JSON.stringify({ filePath: values.output, width, height, lpm: chart.lineRateLpm, slantPpm }),
  );
}
