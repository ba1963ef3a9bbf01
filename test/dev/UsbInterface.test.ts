import { createStation } from '../../dev/simulation/station';
import { FrameSplitter } from '../../src/services/civ/frames';
import { formatHex, parseBytes } from '../support/events';

const LINES_LOW = { baudRate: 115_200, isDtrAsserted: false, isRtsAsserted: false };
const READ_IDENTITY = 'FE FE 94 E0 19 00 FD';
const IDENTITY_REPLY = 'FE FE E0 94 19 00 94 FD';

async function openFakePort(menu = {}, settings = {}) {
  const { clock, fakeRadio, platform } = await createStation({ model: 'IC-7300' });
  const port = Object.assign(platform.usb.radio, menu).openSerialPort({
    ...LINES_LOW,
    ...settings,
  });
  const frames = [];
  const splitter = new FrameSplitter((frame) => frames.push(frame));
  port.onData((bytes) => splitter.addBytes(bytes));
  /** Resolves to the frames that follow within 100 ms. */
  const sendBytes = async (hex) => {
    port.write(parseBytes(hex));
    await clock.advanceTimeMs(100);
    return frames.splice(0);
  };
  return { fakeRadio, sendBytes };
}

it('echoes a command before its reply', async () => {
  const { sendBytes } = await openFakePort({ isEchoOn: true });

  expect((await sendBytes(READ_IDENTITY)).map(formatHex)).toEqual([READ_IDENTITY, IDENTITY_REPLY]);
});

it('answers only one of two back-to-back commands', async () => {
  const { sendBytes } = await openFakePort();

  expect((await sendBytes(READ_IDENTITY.repeat(2))).map(formatHex)).toEqual([IDENTITY_REPLY]);
});

it('sends a sweep in 11 divisions with the lengths of Icom’s guide', async () => {
  const { sendBytes } = await openFakePort();
  await sendBytes('FE FE 94 E0 27 10 01 FD');

  const [, ...divisions] = await sendBytes('FE FE 94 E0 27 11 01 FD');

  expect(divisions.slice(0, 11).map(({ length }) => length)).toEqual([
    22,
    ...Array(9).fill(60),
    35,
  ]);
});

it.each([
  ['DTR', { isDtrAsserted: true }],
  ['RTS', { isRtsAsserted: true }],
])('keys when USB SEND is %s and that line is asserted', async (sendLine, settings) => {
  const { fakeRadio } = await openFakePort({ sendLine }, settings);

  expect(fakeRadio.isTransmitting).toBe(true);
});
