import { VirtualClock } from '../../../dev/simulation/VirtualClock';
import { CallerDetector } from '../../../src/services/modes/psk/CallerDetector';
import { Conversation } from '../../../src/services/modes/text/Conversation';
import {
  expandMessage,
  findUnsendableCharacters,
} from '../../../src/services/modes/text/messageText';
import { findLogValues, splitTokens } from '../../../src/services/modes/text/splitTokens';

const VARIABLES = { MYCALL: 'DL1XYZ', MYGRID: 'JO62', CALL: 'K1ABC', RST: '579', NAME: '' };

it.each([
  ['cw', '{call} de {MYCALL}\nk', 'K1ABC DE DL1XYZ K'],
  ['cw', '73 <sk>ee', '73 <SK> EE'],
  ['rtty', 'it’s “ok” – 73…', 'IT\'S "OK" - 73...'],
  ['psk', 'Hi {NAME} from {MYGRID}', 'Hi from JO62'],
])('expands the %s message %j', (family, template, expected) => {
  expect(expandMessage(family, template, VARIABLES)).toBe(expected);
});

it.each([
  ['cw', '{MYCALL} <AR> 5/9?', []],
  ['cw', 'a < b; {FOO}', ['<', ';', '{', '}']],
  ['rtty', 'a_b@c=d', ['_', '@', '=']],
  ['psk', 'café 👍', ['é', '👍']],
])('finds what %s cannot send in %j', (family, template, expected) => {
  expect(findUnsendableCharacters(family, template)).toEqual(expected);
});

it.each([
  ['de sm5xhh,', 'call', 'SM5XHH'],
  ['=9A2XJW=', 'call', '9A2XJW'],
  ['QRZ VP2V/W9XYZ/P K', 'call', 'VP2V/W9XYZ/P'],
  ['dl1xyz de K1ABC', 'call', 'K1ABC'],
  ['CQ K1ABC k1abc', 'call', 'K1ABC'],
  ['UR 5NN TU', 'rstRcvd', '599'],
  ['loc jo62QM.', 'grid', 'JO62qm'],
])('finds one log value in %j', (text, field, value) => {
  const tokens = splitTokens(text, 'DL1XYZ');

  expect(findLogValues(tokens)).toEqual([{ field, value }]);
});

it('finds no log value in ordinary words and numbers', () => {
  const text = 'RIG IC7300 100W 40M RR73 73 2 EL';

  expect(splitTokens(text, 'DL1XYZ')).toEqual([{ text }]);
});

it.each([
  ['CQ CQ de K1ABC K1ABC k', [{ call: 'K1ABC', isCallingCq: true }]],
  ['G4XCC de k1abc K1ABC\n', [{ call: 'K1ABC', isCallingCq: false }]],
  ['CQ CQ de K1ABC K1ABD k', []],
  ['CQ CQ CQ CQ ', []],
])('detects the callers in %j', (text, expected) => {
  expect(new CallerDetector().addText(text)).toEqual(expected);
});

describe('Conversation', () => {
  it('shows CR LF as one line break, also when they arrive separately', () => {
    const conversation = new Conversation(new VirtualClock());

    for (const character of '\r\nA\r\r\nB') conversation.addReceivedText(character);

    expect(conversation.store.getState().entries).toMatchObject([{ text: 'A\nB' }]);
  });

  it('keeps only the newest 100 entries of an endless transmission', () => {
    const conversation = new Conversation(new VirtualClock());

    for (let count = 0; count < 1_000; count++) conversation.addReceivedText('RY'.repeat(50));

    expect(conversation.store.getState().entries).toHaveLength(100);
  });
});
