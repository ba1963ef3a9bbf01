import fc from 'fast-check';
import { recordCommands } from '../../support/events';
import { createCatStation } from './catClient';

describe('replies that change nothing', () => {
  let client;
  beforeAll(async () => ({ client } = await createCatStation()));

  it.each([
    ['f', '14225000\n'],
    ['\\get_freq', '14225000\n'],
    ['f VFOB', '7141000\n'],
    ['f Sub\r', '7141000\n'],
    ['f TX', '14225000\n'],
    ['m currVFO', 'USB\n2400\n'],
    ['v', 'VFOA\n'],
    ['t', '0\n'],
    ['s VFOA', '0\nVFOA\n'],
    ['i VFOA', '7141000\n'],
    ['x', 'LSB\n0\n'],
    ['l VFOA RFPOWER', '0.800000\n'],
    ['l SWR', '1.000000\n'],
    ['l STRENGTH', '-41\n'],
    ['_', 'IC-705\n'],
    ['\\chk_vfo', '1\n'],
    ['\\get_powerstat', '1\n'],
    ['\\get_lock_mode', '0\nRPRT 0\n'],
    ['\n# comment\nf', '14225000\n'],
  ])('answers %j', async (line, expected) => {
    expect(await client.sendRequests(line)).toBe(expected);
  });

  it.each([
    ['+f', 'get_freq:\nFrequency: 14225000\nRPRT 0\n'],
    ['+f VFOA', 'get_freq: VFOA\nFrequency: 14225000\nRPRT 0\n'],
    [';m', 'get_mode:;Mode: USB;Passband: 2400;RPRT 0\n'],
    ['|s', 'get_split_vfo:|Split: 0|TX VFO: VFOA|RPRT 0\n'],
    ['+F 14225000', 'set_freq: 14225000\nRPRT 0\n'],
    ['+l SWR', 'get_level: SWR\n1.000000\nRPRT 0\n'],
    ['+l BAD', 'get_level: BAD\nRPRT -1\n'],
    ['+\\chk_vfo', 'ChkVFO: 1\n'],
    [
      '+\\get_vfo_info VFOA',
      'get_vfo_info: VFOA\nFreq: 14225000\nMode: USB\nWidth: 2400\nSplit: 0\nSatMode: 0\nRPRT 0\n',
    ],
  ])('gives an extended response to %j', async (line, expected) => {
    expect(await client.sendRequests(line)).toBe(expected);
  });

  it.each([
    'F',
    'F abc',
    'F 0x10',
    'F 250000000',
    'F VFOB 250000000',
    'F -7074000',
    'M USB',
    'M P25 0',
    'M USB wide',
    'V VFOC',
    'T 4',
    'T 0.5',
    'S 2 VFOB',
    'S 1 VFOA',
    'L RFPOWER 1.5',
    'L SWR 1',
  ])('reports an invalid parameter in %j', async (line) => {
    expect(await client.sendRequests(line)).toBe('RPRT -1\n');
  });

  it.each(['hello', '\\reset 1', '\\constructor', 'w FE FE', 'G TUNE', '+'])(
    'reports %j as not available',
    async (line) => {
      expect(await client.sendRequests(line)).toBe('RPRT -11\n');
    },
  );

  it('reports no internal error for any arguments', async () => {
    const argument = fc.oneof(
      fc.stringMatching(/^[!-~]{2,8}$/),
      fc.constantFrom('VFOB', 'TX', '-1', '0', '1e99', 'NaN', '__proto__', 'SQL', 'NB'),
    );
    const request = fc.tuple(fc.constantFrom(...'FMVSIXLlUuGJZROC'), argument, argument);

    await fc.assert(
      fc.asyncProperty(
        request,
        async (tokens) => void (await client.sendRequests(tokens.join(' '))),
      ),
      { seed: 1 },
    );

    expect(client.replies).not.toContain('RPRT -7\n');
  });
});

it.each([
  [['F 7074000.400000'], { frequencyHz: 7_074_000 }],
  [['F VFOA 7074000,000000'], { frequencyHz: 7_074_000 }],
  [['M CW 500'], { mode: 'CW', filterWidthHz: 500 }],
  [['M PKTUSB -1'], { mode: 'USB', filterWidthHz: 2_400 }],
  [['M USB 2760'], { filterWidthHz: 2_800 }],
  [['M FM 15000'], { mode: 'FM', filterWidthHz: 15_000 }],
  [['V VFOB'], { frequencyHz: 7_141_000 }],
  [['V VFOB', 'F VFOB 7074000'], { frequencyHz: 7_074_000 }],
  [['V VFOB', 'F 7074000', 'V VFOA'], { frequencyHz: 14_225_000 }],
  [['G XCHG'], { frequencyHz: 7_141_000 }],
])('tunes the receiver with %j', async (lines, expected) => {
  const { client, fakeRadio } = await createCatStation();

  await client.sendRequests(...lines);

  expect(fakeRadio.rig.getTuning(fakeRadio.rig.selectedVfo)).toMatchObject(expected);
});

it('sets up split as WSJT-X does', async () => {
  const { client, fakeRadio } = await createCatStation();

  await client.sendRequests('S VFOA 1 VFOB', 'I VFOA 14080000.000000', 'X VFOA PKTUSB -1');

  expect(fakeRadio.rig.transmitVfo).toMatchObject({
    frequencyHz: 14_080_000,
    mode: { name: 'USB', isData: true },
  });
});

it.each([
  ['M PKTFM -1', 'm', 'FM-D\n10000\n'],
  ['V VFOB', 'v', 'VFOB\n'],
  ['V VFOB', 'f VFOA', '14225000\n'],
  ['S 1 VFOB', 's', '1\nVFOB\n'],
  ['G CPY', 'f VFOB', '14225000\n'],
  ['L RFPOWER 0.25', 'l RFPOWER', '0.250000\n'],
  ['L SQL 0.1', 'l SQL', '0.100000\n'],
  ['L AF 1', 'l AF', '1.000000\n'],
  ['L KEYSPD 28', 'l KEYSPD', '28\n'],
  ['U NB 1', 'u NB', '1\n'],
  ['J -1200', 'j', '-1200\n'],
  ['T 1', 't', '1\n'],
])('after %j, still answers %j once the radio has been polled', async (change, read, expected) => {
  const { client, clock } = await createCatStation();
  await client.sendRequests(change);
  await clock.advanceTimeMs(3_000);

  expect(await client.sendRequests(read)).toBe(expected);
});

it('reports a change made at the radio’s panel', async () => {
  const { client, clock, fakeRadio } = await createCatStation();
  fakeRadio.rig.turnDial(14_300_000);
  await clock.advanceTimeMs(200);

  expect(await client.sendRequests('f')).toBe('14300000\n');
});

it('answers in order, with one write for each reply', async () => {
  const { client, clock } = await createCatStation();

  await client.sendText('F 7074000\nf m\n');
  await clock.advanceTimeMs(100);

  expect(client.replies).toEqual(['RPRT 0\n', '7074000\n', 'USB\n2400\n']);
});

it('joins a line that arrives in parts', async () => {
  const { client } = await createCatStation();
  await client.sendText('f VF');

  expect(await client.sendRequests('OB')).toBe('7141000\n');
});

describe('just after the radio has connected', () => {
  async function createConnectingStation() {
    const station = await createCatStation('IC-7300');
    const { clock, connection, fakeRadio, profile } = station;
    await clock.waitForPromise(connection.disconnect());
    fakeRadio.rig.isSplit = true;
    await clock.waitForPromise(connection.connect(profile));
    return station;
  }

  it.each([
    ['f', '14225000\n'],
    ['f VFOB', '7141000\n'],
    ['m', 'USB\n2400\n'],
    ['x', 'LSB\n0\n'],
    ['s', '1\nVFOB\n'],
    ['l RFPOWER', '0.800000\n'],
  ])('answers %j with the radio’s value', async (line, expected) => {
    const { client } = await createConnectingStation();

    expect(await client.sendRequests(line)).toBe(expected);
  });

  it('turns off a split that the app has not read yet', async () => {
    const { client, fakeRadio } = await createConnectingStation();

    await client.sendRequests('S 0 VFOA');

    expect(fakeRadio.rig.isSplit).toBe(false);
  });
});

it('reports the passband of a new mode at once', async () => {
  const { client, clock } = await createCatStation('IC-7300');

  await client.sendText('m\nM CW -1\nm\n');
  await clock.advanceTimeMs(1_000);

  expect(client.replies).toEqual(['USB\n2400\n', 'RPRT 0\n', 'CW\n500\n']);
});

it('adds no traffic to the radio link by polling', async () => {
  const recordTraffic = async (text) => {
    const { client, fakeRadio } = await createCatStation();
    const commands = recordCommands(fakeRadio);
    for (let pollIndex = 0; pollIndex < 100; pollIndex++) await client.sendText(text);
    return commands;
  };

  expect(await recordTraffic('v\ns\nf\nm\nt\nl STRENGTH\n')).toEqual(await recordTraffic('\n'));
});

it.each(['f', 'F 7074000', 'T 1', '\\dump_state'])(
  'answers %j with an I/O error without a radio',
  async (line) => {
    const { client, clock, connection } = await createCatStation();
    await clock.waitForPromise(connection.disconnect());

    expect(await client.sendRequests(line)).toBe('RPRT -6\n');
  },
);

describe('the state dump', () => {
  it.each([
    ['IC-705', '400000000.000000 470000000.000000 0x1401dff -1 -1 0x3 0x1'],
    ['IC-705', '7000000.000000 7200000.000000 0x1401dbf 100 10000 0x3 0x1'],
    ['IC-7300', '70000000.000000 70500000.000000 0x401dbf 500 50000 0x3 0x1'],
    ['IC-7610', '30000.000000 60000000.000000 0xc0401dbf -1 -1 0x3 0x1'],
    ['IC-9700', '430000000.000000 440000000.000000 0x1401dbf 750 75000 0x3 0x1'],
    ['IC-R8600', '10000.000000 3000000000.000000 0x1f8701ff -1 -1 0x3 0x1'],
  ])('of an %s has the range %s', async (model, expected) => {
    const { client } = await createCatStation(model);

    expect((await client.sendRequests('\\dump_state')).split('\n')).toContain(expected);
  });

  it('ends with "done" for a client that has asked about VFO mode', async () => {
    const { client } = await createCatStation();

    expect(await client.sendRequests('\\chk_vfo', '\\dump_state')).toMatch(/\ndone\n$/);
  });

  it('ends with the masks for an older client', async () => {
    const { client } = await createCatStation();

    expect(await client.sendRequests('\\dump_state')).toMatch(/\n0x0\n0x0\n$/);
  });
});
