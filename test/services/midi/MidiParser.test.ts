import fc from 'fast-check';
import { MidiParser } from '../../../src/services/midi/MidiParser';
import { parseBytes } from '../../support/events';

function parseChunks(...chunks) {
  const messages = [];
  const parser = new MidiParser(({ type, channel, number, value }) =>
    messages.push(`${type} ${channel} ${number} ${value}`),
  );
  for (const chunk of chunks) parser.addBytes(chunk);
  return messages;
}

it.each([
  ['a note on', '90 24 7F', ['note 1 36 127']],
  ['a note off with a release velocity', '8F 24 40', ['note 16 36 0']],
  ['a control change', 'B1 10 01', ['controlChange 2 16 1']],
  ['the high byte of a pitch bend', 'E0 7F 40', ['pitchBend 1 0 64']],
  [
    'a program change as a press and release',
    'C0 05',
    ['programChange 1 5 127', 'programChange 1 5 0'],
  ],
  ['running status', '90 24 7F 24 00', ['note 1 36 127', 'note 1 36 0']],
  [
    'around real-time bytes',
    'B0 F8 10 FE 01 F8 10 7F',
    ['controlChange 1 16 1', 'controlChange 1 16 127'],
  ],
  ['past channel pressure', 'D0 10 11 90 24 7F', ['note 1 36 127']],
  ['past a truncated message', 'B0 10 90 24 7F', ['note 1 36 127']],
  ['nothing from system exclusive', '90 F0 24 7F F7', []],
  ['no running status after a system message', '90 F3 01 24 7F', []],
  ['nothing from data without a status', '24 7F', []],
])('parses %s', (_, hex, expected) => {
  expect(parseChunks(parseBytes(hex))).toEqual(expected);
});

it('gives the same messages however the stream is split', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.nat(255))), (chunks) => {
      expect(parseChunks(...chunks)).toEqual(parseChunks(chunks.flat()));
    }),
    { seed: 1 },
  );
});
