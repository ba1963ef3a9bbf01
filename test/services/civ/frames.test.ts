import fc from 'fast-check';
import { createConnectedStation } from '../../../dev/simulation/station';
import { FREQUENCY_CODEC } from '../../../src/services/civ/codecs';
import { encodeFrame, FrameSplitter } from '../../../src/services/civ/frames';
import { SweepAssembler } from '../../../src/services/civ/SweepAssembler';
import { formatHex, parseBytes } from '../../support/events';

function splitFrames(chunks) {
  const frames = [];
  const splitter = new FrameSplitter((frame) => frames.push(formatHex(frame)));
  chunks.forEach((chunk) => splitter.addBytes(parseBytes(chunk)));
  return frames;
}

it.each([
  ['split across chunks', ['FE', 'FE E0 A4', 'FB FD']],
  ['after a long preamble', ['FE FE FE FE FE E0 A4 FB FD']],
  ['after a truncated frame', ['FE FE E0 A4 03 00 FE FE E0 A4 FB FD']],
  ['after a collision', ['FE FE E0 A4 FC FD FE FE E0 A4 FB FD']],
  ['after a frame without a command', ['FE FE E0 A4 FD FE FE E0 A4 FB FD']],
  ['after an oversized frame', [`FE FE ${'00'.repeat(2000)} FD FE FE E0 A4 FB FD`]],
])('finds a frame %s', (_, chunks) => {
  expect(splitFrames(chunks)).toEqual(['FE FE E0 A4 FB FD']);
});

it.each([
  [14_074_000, '00 40 07 14 00'],
  [1_296_174_000, '00 40 17 96 12'],
  [2_999_999_999, '99 99 99 99 29'],
])('encodes the frequency %i', (frequencyHz, expected) => {
  expect(formatHex(FREQUENCY_CODEC.encode(frequencyHz))).toBe(expected);
});

it('reads a negative lower scope edge', () => {
  const sweep = new SweepAssembler().addDivision(
    parseBytes('00 01 01 01 00 00 02 00 F0 00 00 08 00 00 00 10'),
  );

  expect(sweep.range).toEqual({ lowerHz: -20_000, upperHz: 80_000 });
});

it('keeps working after frames with random bodies', async () => {
  const { fakeRadio, parameters, clock } = await createConnectedStation();
  const prefixes = fc.constantFrom(
    [],
    [0x27, 0x00, 0x00, 0x01, 0x01],
    [0x25, 0x00],
    [0x26, 0x00],
    [0x15, 0x02],
  );
  for (const [prefix, data] of fc.sample(fc.tuple(prefixes, fc.uint8Array({ maxLength: 20 })), {
    seed: 1,
    numRuns: 1_000,
  })) {
    fakeRadio.replayFrames([encodeFrame(0xe0, 0xa4, [...prefix, ...data]), data]);
    await clock.advanceTimeMs(3);
  }

  fakeRadio.rig.turnDial(14_100_000);
  await clock.advanceTimeMs(300);

  expect(parameters.store.getState().frequencyHz).toBe(14_100_000);
});
