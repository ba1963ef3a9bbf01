import fc from 'fast-check';
import { TelnetReader } from '../../../src/services/spots/cluster/TelnetReader';
import { formatHex } from '../../support/events';

/** Each character of a chunk is one byte. */
function readChunks(...chunks) {
  const lines = [];
  const replies = [];
  const reader = new TelnetReader({
    onLine: (line) => lines.push(line),
    onReply: (bytes) => replies.push(formatHex(bytes)),
  });
  for (const chunk of chunks) reader.pushBytes(Uint8Array.from(Buffer.from(chunk, 'latin1')));
  return { lines, replies };
}

it.each([
  ['bells, NUL and CR', 'a\x07\x07\0b\r\n', 'ab'],
  ['a subnegotiation', 'a\xff\xfa\x18\x01\n\xff\xf0b\n', 'ab'],
  ['a two-byte command', 'a\xff\xf9b\n', 'ab'],
  ['an escaped FF', 'a\xff\xffb\n', 'aÿb'],
  ['UTF-8', 'J\xc3\xb6rg\n', 'Jörg'],
  ['Windows-1252', 'J\xf6rg\n', 'Jörg'],
])('reads a line with %s', (_name, chunk, expectedLine) => {
  expect(readChunks(chunk).lines).toEqual([expectedLine]);
});

it('refuses each offered or requested option, and does not answer a refusal', () => {
  const { replies } = readChunks('\xff\xfb\x01\xff\xfd\x18\xff\xfc\x03\xff\xfe\x03');

  expect(replies).toEqual(['FF FE 01', 'FF FC 18']);
});

it('discards a line above the length limit and reads the next one', () => {
  expect(readChunks('x'.repeat(100_000), '\nnext\n').lines).toEqual(['next']);
});

it('gives the same output wherever the stream is split', () => {
  const unit = fc.constantFrom(...'a \n\r\xc3\xb6\xff\xfa\xf0\xfb\xfd');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 80, size: 'max' }), (stream) => {
      expect(readChunks(...stream)).toEqual(readChunks(stream));
    }),
    { seed: 1 },
  );
});
