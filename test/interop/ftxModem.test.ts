import { writeFileSync } from 'node:fs';
import { getJt9Arguments, indexByMessage, parseJt9Output } from '../../dev/node/jt9Output';
import { readWavFile, writeWavFile } from '../../dev/node/wav';
import { decodeFtxSlot } from '../../dev/radio/band/decodeFtxSlot';
import { SeededRandom } from '../../dev/simulation/SeededRandom';
import { synthesizeFtxSlot } from '../../dev/simulation/synthesizeFtxSlot';
import { FTX_MODES } from '../../src/services/modes/ftx/ftxModes';
import { Workspace } from './Workspace';

const { FT8, FT4 } = FTX_MODES;
const SIMULATOR_OUTPUT = '000000_000001.wav';
const MESSAGES = [
  'CQ POTA DL1XYZ JO62',
  'G4ABC/P PA9XYZ R-07',
  'CQ PJ4/K1ABC',
  '<DL1XYZ> YW18FIFA RR73',
  'TNX BOB 73 GL',
  'K1ABC RR73; W9XYZ <KH1/KH7Z> -08',
  'W9XYZ K1ABC R 17B EMA',
  'TU; KA0DEF K1ABC R 569 MA',
];
const SIGNALS = MESSAGES.map((message, index) => ({
  message,
  frequencyHz: 500 + 300 * index,
  snrDb: -8,
}));

let workspace;
beforeEach(() => {
  workspace = new Workspace();
});
afterEach(() => workspace.close());

/** Lists decodes or signals by frequency, to the nearest 10 Hz. */
function summarize(decodes) {
  return [...indexByMessage(decodes)]
    .map(([message, { frequencyHz }]) => `${Math.round(frequencyHz / 10)} ${message}`)
    .sort();
}

function sumProducts(first, second) {
  return first.reduce((sum, sample, index) => sum + sample * second[index], 0);
}

function correlateSamples(first, second) {
  return (
    sumProducts(first, second) / Math.sqrt(sumProducts(first, first) * sumProducts(second, second))
  );
}

async function runFt8sim(...args) {
  await workspace.runProgram('ft8sim', args.map(String));
  return readWavFile(workspace.getPath(SIMULATOR_OUTPUT));
}

describe.each([FT8, FT4])('our $name audio', (mode) => {
  it('is decoded by jt9 in every message format, on time', async () => {
    writeWavFile(
      workspace.getPath('slot.wav'),
      synthesizeFtxSlot(mode, SIGNALS, new SeededRandom(1)),
    );

    const decodes = parseJt9Output(
      await workspace.runProgram('jt9', getJt9Arguments(mode, workspace.getPath('slot.wav'))),
    );

    expect(summarize(decodes)).toEqual(summarize(SIGNALS));
    expect(decodes.filter(({ timeOffsetSeconds }) => timeOffsetSeconds !== 0)).toEqual([]);
  });
});

it('has the SNR scale of ft8sim to within 0.2 dB', async () => {
  const signal = { message: 'CQ DL1XYZ JO62', frequencyHz: 1500, snrDb: 0 };
  const waveform = synthesizeFtxSlot(FT8, [signal]);
  const measureSnrDb = (samples) => -10 * Math.log10(correlateSamples(samples, waveform) ** -2 - 1);
  const expectedDb = measureSnrDb(await runFt8sim(signal.message, 1500, 0, 0, 0, 1, 0));

  const actualDb = measureSnrDb(synthesizeFtxSlot(FT8, [signal], new SeededRandom(1)));

  expect(Math.abs(actualDb - expectedDb)).toBeLessThan(0.2);
});

it('has the waveform of ft8sim to within 1%', async () => {
  const expected = await runFt8sim('CQ DL1XYZ JO62', 1500, 0, 0, 0, 1, 99);

  const actual = synthesizeFtxSlot(FT8, [
    { message: 'CQ DL1XYZ JO62', frequencyHz: 1500, snrDb: 0 },
  ]);

  expect(Math.sqrt(1 - correlateSamples(actual, expected) ** 2)).toBeLessThan(0.01);
});

it.each([
  { path: 'white noise', dopplerHz: 0, delayMs: 0, snrDb: -18 },
  { path: 'a fading path', dopplerHz: 1, delayMs: 2, snrDb: -10 },
])('decodes and measures ft8sim in $path', async ({ dopplerHz, delayMs, snrDb }) => {
  const samples = await runFt8sim('VK2XYZ DL1XYZ R-15', 1234, 0.7, dopplerHz, delayMs, 1, snrDb);

  const [decode] = decodeFtxSlot(FT8, samples);

  expect(decode.message).toBe('VK2XYZ DL1XYZ R-15');
  expect(decode.timeOffsetSeconds).toBeCloseTo(0.7, 1);
  expect(Math.abs(decode.frequencyHz - 1234)).toBeLessThanOrEqual(1);
  expect(Math.abs(decode.snrDb - snrDb)).toBeLessThanOrEqual(2);
});

it('decodes every message format from ft4sim_mult', async () => {
  // The simulator reads fixed columns, and multiplies each frequency by 5/3.
  const lines = SIGNALS.map(
    ({ message, frequencyHz }) =>
      `${' '.repeat(34)} -8  0.0${String((3 * frequencyHz) / 5).padStart(5)} ${message}`,
  );
  writeFileSync(workspace.getPath('messages.txt'), ['File 1', ...lines, 'File 2', ''].join('\n'));
  await workspace.runProgram('ft4sim_mult', [String(lines.length), '1']);

  const decodes = decodeFtxSlot(FT4, readWavFile(workspace.getPath(SIMULATOR_OUTPUT)));

  expect(summarize(decodes)).toEqual(summarize(SIGNALS));
});
