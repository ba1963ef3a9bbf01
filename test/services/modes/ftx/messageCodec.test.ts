import fc from 'fast-check';
import {
  CallsignHashTable,
  hashCallsign,
} from '../../../../src/services/modes/ftx/message/CallsignHashTable';
import {
  getMessageType,
  packMessage,
  unpackMessage,
} from '../../../../src/services/modes/ftx/message/messageCodec';
import { parseMessage } from '../../../../src/services/modes/ftx/message/parseMessage';

function createHashTable(...callsigns) {
  const hashTable = new CallsignHashTable();
  for (const callsign of callsigns) hashTable.addCallsign(callsign);
  return hashTable;
}

describe('packMessage', () => {
  it.each([
    ['CQ K1ABC FN42', '1'],
    ['CQ POTA K1ABC FN42', '1'],
    ['CQ 290 K1ABC', '1'],
    ['K1ABC W9XYZ R-09', '1'],
    ['K1ABC W9XYZ -50', '1'],
    ['K1ABC W9XYZ +49', '1'],
    ['K1ABC/R W9XYZ RR73', '1'],
    ['W9XYZ <PJ4/K1ABC> +03', '1'],
    ['G4ABC/P PA9XYZ JO22', '2'],
    ['CQ PJ4/K1ABC', '4'],
    ['<W9XYZ> 3DA0XYZ RRR', '4'],
    ['PJ4/K1ABC <W9XYZ> 73', '4'],
    ['TNX BOB 73 GL', '0.0'],
    ['K1ABC RR73; W9XYZ <PJ4/K1ABC> -08', '0.1'],
    ['K1ABC W9XYZ 6A WI', '0.3'],
    ['W9XYZ K1ABC R 32F NB', '0.4'],
    ['7FFFFFFFFFFFFFFFFF', '0.5'],
    ['TU; KA0DEF K1ABC R 569 X07', '3'],
    ['<W9XYZ> <PJ4/K1ABC> R 570007 JO22DB', '5'],
  ])('carries %s unchanged as type %s', (text, type) => {
    const payload = packMessage(text);

    expect(getMessageType(payload)).toBe(type);
    expect(unpackMessage(payload, createHashTable('W9XYZ', 'PJ4/K1ABC'))).toBe(text);
  });

  it('ignores case and spacing', () => {
    expect(packMessage('  cq  k1abc fn42 ')).toEqual(packMessage('CQ K1ABC FN42'));
  });

  it.each([
    '',
    'FOURTEEN CHARS',
    'GRÜSSE',
    'CQ PJ4/K1ABC FK52',
    'CQ DX PJ4/K1ABC',
    'CQ K1ABC/P R-09',
    'K1ABC/P W9XYZ/R EN37',
    'K1ABC W9XYZ +50',
    'K1ABC W9XYZ 33A WI',
    'K1ABC RR73; W9XYZ <KH1/KH7Z> -07',
    'PJ4/K1ABC YW18FIFA 73',
    '<...> W9XYZ -09',
  ])('refuses "%s", which no format carries unchanged', (text) => {
    expect(packMessage(text)).toBeUndefined();
  });
});

describe('unpackMessage', () => {
  it('rejects the all-zero payload of digital silence', () => {
    expect(unpackMessage(new Uint8Array(77), createHashTable())).toBeUndefined();
  });

  it('turns any payload into plain words or rejects it', () => {
    const payloads = fc.uint8Array({ min: 0, max: 1, minLength: 77, maxLength: 77 });

    fc.assert(
      fc.property(payloads, (payload) => {
        expect(unpackMessage(payload, createHashTable()) ?? 'REJECTED').toMatch(
          /^[A-Z\d +\-./?<>;]+$/,
        );
      }),
      { seed: 1, numRuns: 2_000 },
    );
  });
});

describe('CallsignHashTable', () => {
  const hash = hashCallsign('K1ABC', 10);
  const collidingCallsign = Array.from({ length: 9_999 }, (_, index) => `W${index}X`).find(
    (callsign) => hashCallsign(callsign, 10) === hash,
  );

  it.each([
    [10, 346],
    [12, 1_387],
    [22, 1_420_834],
  ])('computes the %i-bit hash of the protocol', (width, expected) => {
    expect(hashCallsign('PJ4/K1ABC', width)).toBe(expected);
  });

  it('shows an unknown hash as dots', () => {
    expect(createHashTable().formatHash(hash, 10, 'sender')).toBe('<...>');
  });

  it('resolves a collision to the newest callsign', () => {
    expect(createHashTable(collidingCallsign, 'K1ABC').formatHash(hash, 10, 'sender')).toBe(
      '<K1ABC>',
    );
  });

  it('prefers the partner as sender to a newer callsign', () => {
    const hashTable = createHashTable('K1ABC', collidingCallsign);

    hashTable.setQsoCallsigns('W9XYZ', 'K1ABC');

    expect(hashTable.formatHash(hash, 10, 'sender')).toBe('<K1ABC>');
  });

  it('evicts the oldest of more than 1,000 callsigns', () => {
    const hashTable = createHashTable(...Array.from({ length: 1_001 }, (_, index) => `W${index}X`));

    expect(['W0X', 'W1X'].map((callsign) => hashTable.hasCallsign(callsign))).toEqual([
      false,
      true,
    ]);
  });
});

describe('parseMessage', () => {
  it.each([
    ['', { type: 'call', hasRoger: false }],
    [' EN37', { type: 'call', grid: 'EN37', hasRoger: false }],
    [' R RE78', { type: 'call', grid: 'RE78', hasRoger: true }],
    [' +05', { type: 'report', reportDb: 5, hasRoger: false }],
    [' R-09', { type: 'report', reportDb: -9, hasRoger: true }],
    [' RR73', { type: 'RR73' }],
    [' R 17B EMA', { type: 'contest', hasRoger: true }],
  ])('reads the exchange of "K1ABC W9XYZ%s"', (rest, exchange) => {
    expect(parseMessage(`K1ABC W9XYZ${rest}`)).toEqual([
      { addressee: 'K1ABC', sender: 'W9XYZ', exchange },
    ]);
  });

  it('reads the modifier and locator of a CQ', () => {
    expect(parseMessage('CQ DX K1ABC FN42')).toEqual([
      { sender: 'K1ABC', exchange: { type: 'cq', modifier: 'DX', grid: 'FN42' } },
    ]);
  });

  it('leaves an unresolved callsign undefined', () => {
    expect(parseMessage('<...> PJ4/K1ABC 73')).toEqual([
      { sender: 'PJ4/K1ABC', exchange: { type: '73' } },
    ]);
  });

  it("splits a DXpedition's message in two", () => {
    expect(parseMessage('K1ABC RR73; W9XYZ <KH1/KH7Z> -08')).toEqual([
      { addressee: 'K1ABC', sender: 'KH1/KH7Z', exchange: { type: 'RR73' } },
      {
        addressee: 'W9XYZ',
        sender: 'KH1/KH7Z',
        exchange: { type: 'report', reportDb: -8, hasRoger: false },
      },
    ]);
  });

  it.each(['TNX BOB 73 GL', 'CQ CQ CQ', '123ABC'])('finds no station in "%s"', (text) => {
    expect(parseMessage(text)).toEqual([]);
  });
});
