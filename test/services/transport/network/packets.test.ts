import fc from 'fast-check';
import {
  decodeControlMessage,
  encodeLogin,
  encodeStreamRelease,
  encodeStreamRequest,
  encodeTokenPacket,
  REQUEST_TYPE,
} from '../../../../src/services/transport/network/controlPackets';
import { obfuscateCredential } from '../../../../src/services/transport/network/credentials';
import {
  decodeAudioPacket,
  decodeCivData,
  encodeCivClose,
  encodeCivData,
  encodeCivOpen,
} from '../../../../src/services/transport/network/dataPackets';
import {
  decodeHeader,
  decodePing,
  decodeRetransmitRequest,
  encodePing,
  writeHeader,
} from '../../../../src/services/transport/network/packets';
import { formatHex, parseBytes } from '../../../support/events';
import { FROM_CLIENT, FROM_RADIO } from './capturedPackets';

const IDS = { senderId: 0x87a17866, receiverId: 0xcdd54a26 };
const OTHER_IDS = { senderId: 0x0c7fc351, receiverId: 0x070488e9 };
const { capabilities } = decodeControlMessage(FROM_RADIO.capabilities);
const createHeader = (innerSequence, token = 0x025ecdc9) => ({
  innerSequence,
  tokenRequestId: 0x4edd,
  token,
});
const createEmptyPacket = () => new Uint8Array(16);

const STREAM_REQUEST = {
  capabilities,
  username: 'user',
  receiveFormat: { encoding: 'pcm16', channelCount: 2, sampleRateHz: 16_000 },
  transmitFormat: { encoding: 'pcm16', channelCount: 1, sampleRateHz: 8_000 },
  localCivPort: 50_002,
  localAudioPort: 50_003,
  transmitBufferMs: 100,
};

// prettier-ignore
it.each([
  ['areYouThere', createEmptyPacket(), { type: 3, sequence: 0, receiverId: 0 }],
  ['areYouReady', createEmptyPacket(), { type: 6, sequence: 1 }],
  ['login', encodeLogin(createHeader(0, 0), { username: 'user', password: 'password' }, 'POWERSPEC'), { sequence: 1 }],
  ['tokenRequest', encodeTokenPacket(createHeader(1), REQUEST_TYPE.tokenRequest), { sequence: 2 }],
  ['streamRequest', encodeStreamRequest(createHeader(2), STREAM_REQUEST), { sequence: 0x49 }],
  ['renewal', encodeTokenPacket(createHeader(3), REQUEST_TYPE.tokenRenewal), { sequence: 0x25a }],
  ['release', encodeStreamRelease(createHeader(5), capabilities.radioIdentity), { sequence: 0x512 }],
  ['idle', createEmptyPacket(), { sequence: 4 }],
  ['pingRequest', encodePing({ isReply: false, timestampMs: 0x02138c5e }), { type: 7, sequence: 2 }],
  ['pingReply', encodePing({ isReply: true, timestampMs: 0x0050f8c3 }), { type: 7, sequence: 0x614c }],
  ['removal', encodeTokenPacket({ innerSequence: 8, tokenRequestId: 0x6d37, token: 0x2b8e7430 }, REQUEST_TYPE.tokenRemoval), { ...OTHER_IDS, sequence: 0x85 }],
  ['disconnect', createEmptyPacket(), { ...OTHER_IDS, type: 5, sequence: 0 }],
  ['civClose', encodeCivClose(0x0574), { sequence: 0x576, senderId: 0xf5e80000, receiverId: 0xc8dc0d15 }],
  ['civReadFrequency', encodeCivData(parseBytes('fefe98e003fd'), 0x0300), { sequence: 0x7a, senderId: 0x0c7fc352, receiverId: 0xc5ad823e }],
])('reproduces the captured %s packet', (name, datagram, header) => {
  expect(writeHeader(datagram, { type: 0, ...IDS, ...header })).toEqual(FROM_CLIENT[name]);
});

it('reproduces the captured CI-V open, with open value 04 in place of 05', () => {
  const header = { type: 0, sequence: 1, senderId: 0x0c7fc352, receiverId: 0x4b8b186c };

  expect(writeHeader(encodeCivOpen(0), header)).toEqual(FROM_CLIENT.civOpen.with(-1, 0x04));
});

it.each([
  ['loginResponse', { type: 'loginResponse', result: 0, token: 0x025ecdc9 }],
  [
    'capabilities',
    { capabilities: { radioName: 'IC-7610', civAddress: 0x98, hasTransmitAudio: true } },
  ],
  ['noticeFree', { type: 'notice', isBusy: false }],
  [
    'status',
    { type: 'status', result: 0, isSessionEnded: false, civPort: 50_002, audioPort: 50_003 },
  ],
  ['noticeBusy', { type: 'notice', isBusy: true, holderName: '' }],
  ['renewal', { type: 'acknowledgement', requestType: 5, result: 0 }],
  ['release', { type: 'acknowledgement', requestType: 4, result: 0 }],
  ['removal', { type: 'acknowledgement', requestType: 1, result: 0 }],
  ['ic705LoginResponse', { type: 'loginResponse', token: 0x12823bde }],
  ['ic705Capabilities', { capabilities: { radioName: 'IC-705', civAddress: 0xa4 } }],
  ['ic705StatusRefused', { type: 'status', result: 0xffffffff, civPort: 0 }],
  ['ic705NoticeBusy', { isBusy: true, holderName: 'icom-pc', holderAddress: '192.168.3.3' }],
])('decodes the captured %s packet', (name, expected) => {
  expect(decodeControlMessage(FROM_RADIO[name])).toMatchObject(expected);
});

it.each([
  ['iAmHere', 4],
  ['iAmReady', 6],
  ['pingRequest', 7],
])('decodes the header of the captured %s packet', (name, type) => {
  expect(decodeHeader(FROM_RADIO[name])).toMatchObject({ type, senderId: 0xcdd54a26 });
});

it('decodes the captured ping reply', () => {
  expect(decodePing(FROM_RADIO.pingReply)).toEqual({ isReply: true, timestampMs: 0x02138c5e });
});

it.each([
  ['civEcho', 'FE FE 98 E0 03 FD'],
  ['civFrequency', 'FE FE E0 98 03 00 50 81 03 00 FD'],
  ['civOk', 'FE FE E0 98 FB FD'],
])('extracts the frame of the captured %s packet', (name, expected) => {
  expect(formatHex(decodeCivData(FROM_RADIO[name]))).toBe(expected);
});

it.each([
  ['audioHeader0', 1364],
  ['audioHeader1', 1364],
  ['audioHeader2', 1112],
  ['audioHeader3', 1364],
])('extracts the samples that follow the captured %s', (name, byteCount) => {
  expect(
    decodeAudioPacket(Uint8Array.of(...FROM_RADIO[name], ...new Uint8Array(byteCount))),
  ).toHaveLength(byteCount);
});

it.each([
  ['~~~~', '52 47 5D 4C'],
  ['0123456789abcdef', '62 59 68 7C 7D 29 73 21 5A 4A 77 26 6A 53 69 5C'],
])('obfuscates the credential %s', (credential, expected) => {
  expect(formatHex(obfuscateCredential(credential))).toBe(expected);
});

it('expands a retransmit range across the wraparound', () => {
  const datagram = parseBytes('14000000 0100 0000 00000001 00000002 feff 0100');

  expect(decodeRetransmitRequest(datagram, decodeHeader(datagram))).toEqual([0xfffe, 0xffff, 0, 1]);
});

it.each([decodeHeader, decodePing, decodeControlMessage, decodeCivData, decodeAudioPacket])(
  '%p accepts random bytes',
  (decode) => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), (datagram) => {
        expect(() => decode(datagram)).not.toThrow();
      }),
      { seed: 1, numRuns: 500 },
    );
  },
);
