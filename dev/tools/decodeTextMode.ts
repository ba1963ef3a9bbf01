import { parseArgs } from 'node:util';
import { z } from 'zod';
import { DEFAULT_RTTY_FORMAT } from '../../src/services/modes/rtty/rttyFormat';
import { PSK_MODES, type TextMode } from '../../src/services/modes/text/modem';
import { decodeSamples } from '../modes/decodeSamples';
import { readWavFile } from '../node/wav';
import type { Subcommand } from './runSubcommand';

function createNumberSchema(minimum: number, maximum: number): z.ZodCoercedNumber {
  const error = `Expected a number from ${minimum} to ${maximum}`;
  return z.coerce.number({ error }).min(minimum, { error }).max(maximum, { error });
}

const optionsSchema = z.object({
  'frequency-hz': createNumberSchema(100, 3_900),
  baud: createNumberSchema(20, 300).default(DEFAULT_RTTY_FORMAT.baud),
  'shift-hz': createNumberSchema(20, 1_200).default(DEFAULT_RTTY_FORMAT.shiftHz),
  reverse: z.boolean().default(false),
});

async function decodeFile(mode: TextMode, args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'frequency-hz': { type: 'string' },
      baud: { type: 'string' },
      'shift-hz': { type: 'string' },
      reverse: { type: 'boolean' },
    },
  });
  if (positionals.length !== 1) {
    throw new Error(
      `Usage: decode ${mode.toLowerCase()} FILE.wav --frequency-hz N [--baud N --shift-hz N --reverse]`,
    );
  }
  const options = optionsSchema.parse(values);
  if (mode === 'RTTY' && options['frequency-hz'] <= options['shift-hz'] / 2) {
    throw new RangeError('--frequency-hz is the centre, and must exceed half of --shift-hz');
  }
  const text = decodeSamples(readWavFile(positionals[0]), {
    mode,
    frequencyHz: options['frequency-hz'],
    baud: options.baud,
    shiftHz: options['shift-hz'],
    isReversed: options.reverse,
  });
  console.log(JSON.stringify({ text }));
}

export const TEXT_MODE_SUBCOMMANDS: Record<string, Subcommand> = Object.fromEntries(
  ([...PSK_MODES, 'RTTY', 'CW'] as const).map((mode) => [
    mode.toLowerCase(),
    (args: string[]) => decodeFile(mode, args),
  ]),
);
