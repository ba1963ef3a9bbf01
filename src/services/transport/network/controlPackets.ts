import { createDataView, encodeAscii, readAscii } from '../../common/bytes';
import { type AudioFormat, CODEC_IDS } from './audioCodec';
import { obfuscateCredential } from './credentials';

export const REQUEST_TYPE = {
  login: 0,
  tokenRemoval: 1,
  tokenRequest: 2,
  streamRequest: 3,
  streamRelease: 4,
  tokenRenewal: 5,
} as const;

export const RESULT = {
  success: 0,
  heldByOtherHost: 0xfffffffd,
  wrongCredentials: 0xfffffffe,
  refused: 0xffffffff,
} as const;

const DIRECTION = { request: 1, notice: 3 } as const;
const PACKET_SIZE = {
  token: 64,
  status: 80,
  loginResponse: 96,
  login: 128,
  streamRequest: 144,
  notice: 144,
  capabilities: 168,
} as const;

export interface RequestHeader {
  innerSequence: number;
  /** Random for each login, and repeated in all later requests. */
  tokenRequestId: number;
  token: number;
}

export interface Credentials {
  username: string;
  password: string;
}

export interface Capabilities {
  radioIdentity: Uint8Array;
  /** The owner can edit it, so it does not identify the model. */
  radioName: string;
  civAddress: number;
  hasTransmitAudio: boolean;
}

export interface StreamRequest {
  capabilities: Capabilities;
  username: string;
  receiveFormat: AudioFormat;
  /** Mono only: the radio refuses a request with a stereo transmit codec. */
  transmitFormat: AudioFormat;
  localCivPort: number;
  localAudioPort: number;
  transmitBufferMs: number;
}

export type ControlMessage =
  | { type: 'loginResponse'; result: number; token: number }
  | { type: 'capabilities'; capabilities: Capabilities }
  | { type: 'status'; result: number; isSessionEnded: boolean; civPort: number; audioPort: number }
  | { type: 'notice'; isBusy: boolean; holderName: string; holderAddress: string }
  | { type: 'acknowledgement'; requestType: number; result: number };

function createRequest(size: number, requestType: number, header: RequestHeader): Uint8Array {
  const datagram = new Uint8Array(size);
  const view = createDataView(datagram);
  view.setUint32(0x10, size - 16);
  view.setUint8(0x14, DIRECTION.request);
  view.setUint8(0x15, requestType);
  view.setUint16(0x16, header.innerSequence);
  view.setUint16(0x1a, header.tokenRequestId);
  view.setUint32(0x1c, header.token);
  return datagram;
}

export function encodeLogin(
  header: RequestHeader,
  { username, password }: Credentials,
  clientName: string,
): Uint8Array {
  const datagram = createRequest(PACKET_SIZE.login, REQUEST_TYPE.login, header);
  datagram.set(obfuscateCredential(username), 0x40);
  datagram.set(obfuscateCredential(password), 0x50);
  datagram.set(encodeAscii(clientName), 0x60);
  return datagram;
}

/** Encodes a token request, renewal or removal. */
export function encodeTokenPacket(header: RequestHeader, requestType: number): Uint8Array {
  return createRequest(PACKET_SIZE.token, requestType, header);
}

export function encodeStreamRelease(header: RequestHeader, radioIdentity: Uint8Array): Uint8Array {
  const datagram = createRequest(PACKET_SIZE.token, REQUEST_TYPE.streamRelease, header);
  datagram.set(radioIdentity, 0x20);
  return datagram;
}

export function encodeStreamRequest(header: RequestHeader, request: StreamRequest): Uint8Array {
  const { capabilities, receiveFormat, transmitFormat } = request;
  const datagram = createRequest(PACKET_SIZE.streamRequest, REQUEST_TYPE.streamRequest, header);
  const view = createDataView(datagram);
  datagram.set(capabilities.radioIdentity, 0x20);
  datagram.set(encodeAscii(capabilities.radioName), 0x40);
  datagram.set(obfuscateCredential(request.username), 0x60);
  view.setUint8(0x70, 1); // Enables receive audio.
  view.setUint8(0x72, CODEC_IDS[receiveFormat.encoding][receiveFormat.channelCount]);
  view.setUint32(0x74, receiveFormat.sampleRateHz);
  if (capabilities.hasTransmitAudio) {
    view.setUint8(0x71, 1); // Enables transmit audio.
    view.setUint8(0x73, CODEC_IDS[transmitFormat.encoding][transmitFormat.channelCount]);
    view.setUint32(0x78, transmitFormat.sampleRateHz);
  }
  view.setUint32(0x7c, request.localCivPort);
  view.setUint32(0x80, request.localAudioPort);
  view.setUint32(0x84, request.transmitBufferMs);
  view.setUint8(0x88, 1); // Every known client sets this byte; its meaning is undocumented.
  return datagram;
}

/** Returns undefined for a truncated packet. */
export function decodeControlMessage(datagram: Uint8Array): ControlMessage | undefined {
  if (datagram.length < PACKET_SIZE.token) return undefined;
  const view = createDataView(datagram);
  const requestType = view.getUint8(0x15);
  const result = view.getUint32(0x30);

  // At power-off an IC-7610 sends a status under another request type, so only the size tells.
  if (datagram.length === PACKET_SIZE.status) {
    return {
      type: 'status',
      result,
      isSessionEnded: view.getUint8(0x40) === 1,
      civPort: view.getUint16(0x42),
      audioPort: view.getUint16(0x46),
    };
  }
  if (datagram.length === PACKET_SIZE.notice) {
    return {
      type: 'notice',
      isBusy: view.getUint32(0x60, true) !== 0,
      holderName: readAscii(datagram, 0x64, 16),
      holderAddress: view.getUint32(0x84) === 0 ? '' : datagram.subarray(0x84, 0x88).join('.'),
    };
  }
  if (view.getUint8(0x14) === DIRECTION.notice) return undefined;
  if (requestType === REQUEST_TYPE.login && datagram.length === PACKET_SIZE.loginResponse) {
    return { type: 'loginResponse', result, token: view.getUint32(0x1c) };
  }
  if (datagram.length >= PACKET_SIZE.capabilities) {
    const capabilities = {
      radioIdentity: datagram.slice(0x42, 0x52),
      radioName: readAscii(datagram, 0x52, 32),
      civAddress: view.getUint8(0x94),
      hasTransmitAudio: view.getUint16(0x97) !== 0,
    };
    return { type: 'capabilities', capabilities };
  }
  if (datagram.length !== PACKET_SIZE.token) return undefined;
  return { type: 'acknowledgement', requestType, result };
}
