import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { addNoise, renderWaveform } from '../../dev/modes/channel';
import { decodeSamples } from '../../dev/modes/decodeSamples';
import { decodeWithFldigi } from '../../dev/modes/fldigi/decodeWithFldigi';
import { modulateText } from '../../dev/modes/modulateText';
import { readWavFile, writeWavFile } from '../../dev/node/wav';
import { Workspace } from './Workspace';

const PANGRAM = 'THE QUICK BROWN FOX JUMPS OVER THE LAZY DOG 0123456789';
const ASCII_TEXT = String.fromCharCode(...Array.from({ length: 94 }, (_, index) => 33 + index));
const RTTY_TEXT = `${PANGRAM} 599 599 100 WATTS (A/B), C-D: $1 & #2; "E" 'F'! OK?.`;
const CW_TEXT = `${PANGRAM} DL1XYZ/P, OK? 7.5`;

let workspace;
beforeEach(() => {
  workspace = new Workspace();
});
afterEach(() => workspace.close());

describe('fldigi', () => {
  const signals = [
    { mode: 'BPSK31', frequencyHz: 1_000, text: ASCII_TEXT },
    { mode: 'BPSK63', frequencyHz: 1_500, text: ASCII_TEXT },
    { mode: 'QPSK31', frequencyHz: 1_200, text: ASCII_TEXT },
    { mode: 'RTTY', frequencyHz: 1_500, text: RTTY_TEXT },
    { mode: 'CW', frequencyHz: 700, text: CW_TEXT },
  ];
  let decodedTexts;
  beforeAll(async () => {
    decodedTexts = await decodeWithFldigi(
      signals.map((signal) => {
        // fldigi loses the first CW words while its levels settle.
        const samples = renderWaveform(modulateText(`VVV VVV VVV ${signal.text} `, signal));
        return { ...signal, samples: addNoise(samples, { snrDb: 12 }) };
      }),
    );
  });

  it.each(signals)('decodes our $mode', (signal) => {
    expect(decodedTexts[signals.indexOf(signal)]).toContain(signal.text);
  });
});

describe.each([
  { baud: 45.45, markHz: 1_585, spaceHz: 1_415 },
  { baud: 50, markHz: 1_275, spaceHz: 1_725 },
  { baud: 100, markHz: 2_125, spaceHz: 1_275 },
])('minimodem at $baud Bd with tones $markHz and $spaceHz Hz', ({ baud, markHz, spaceHz }) => {
  const signal = {
    mode: 'RTTY',
    baud,
    frequencyHz: (markHz + spaceHz) / 2,
    shiftHz: Math.abs(markHz - spaceHz),
    isReversed: markHz < spaceHz,
  };
  const args = `--baudot -q -R 12000 -M ${markHz} -S ${spaceHz} -f rtty.wav ${baud}`.split(' ');

  it('decodes our RTTY', async () => {
    writeWavFile(workspace.getPath('rtty.wav'), renderWaveform(modulateText(RTTY_TEXT, signal)));

    const text = await workspace.runProgram('minimodem', ['--rx', '--stopbits', '1.5', ...args]);

    expect(text).toBe(RTTY_TEXT);
  });

  it.each(['1', '1.5', '2'])('is decoded with %s stop bits', async (stopBits) => {
    const minimodem = workspace.startProgram('minimodem', [
      '--tx',
      '--stopbits',
      stopBits,
      ...args,
    ]);
    minimodem.stdin.end(RTTY_TEXT);
    await once(minimodem, 'exit');

    expect(decodeSamples(readWavFile(workspace.getPath('rtty.wav')), signal)).toBe(RTTY_TEXT);
  });
});

it.each([14, 28, 48])('decodes ebook2cw at %d WPM', async (speedWpm) => {
  const text = `CQ ${CW_TEXT} = <SK>`;
  writeFileSync(workspace.getPath('cw.txt'), `${text}\n`);
  await workspace.runProgram('ebook2cw', `-O -p -w ${speedWpm} -f 730 -o cw cw.txt`.split(' '));
  await workspace.runProgram('sox', ['cw0000.ogg', '-r', '12000', 'cw.wav']);

  const decodedText = decodeSamples(readWavFile(workspace.getPath('cw.wav')), {
    mode: 'CW',
    frequencyHz: 700,
  });

  expect(decodedText).toBe(text);
});
