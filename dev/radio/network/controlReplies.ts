import { createDataView, encodeAscii } from '../../../src/services/common/bytes';
import type { RadioModel } from '../../../src/services/radio/models';
import { parseHex } from '../Registers';

const RADIO_IDENTITY = parseHex('00000000000000 108000 0090c7000001');
/** 8, 12, 16, 24 and 48 kHz. */
const SAMPLE_RATE_MASK = 0x018b;

/** Starts a reply of size bytes that repeats the request header of request. */
export function createReply(request: Uint8Array, size: number, result = 0): Uint8Array {
  const reply = new Uint8Array(size);
  const view = createDataView(reply);
  reply.set(request.subarray(0x15, 0x30), 0x15);
  view.setUint32(0x10, size - 16);
  view.setUint8(0x14, 2);
  view.setUint32(0x30, result);
  return reply;
}

export function createLoginResponse(
  request: Uint8Array,
  result: number,
  token: number,
): Uint8Array {
  const reply = createReply(request, 96, result);
  createDataView(reply).setUint32(0x1c, token);
  reply.set(encodeAscii('FTTH'), 0x40);
  return reply;
}

export function createCapabilities(request: Uint8Array, model: RadioModel): Uint8Array {
  const reply = createReply(request, 168);
  const view = createDataView(reply);
  view.setUint16(0x40, 1);
  reply.set(RADIO_IDENTITY, 0x42);
  reply.set(encodeAscii(model.name), 0x52);
  reply.set(encodeAscii('ICOM_VAUDIO'), 0x72);
  reply.set([0x3f, 0x07, model.civAddress], 0x92);
  view.setUint16(0x95, SAMPLE_RATE_MASK);
  view.setUint16(0x97, SAMPLE_RATE_MASK);
  reply.set(parseHex('010101 00004b00 0150009001000000'), 0x99);
  return reply;
}

export function createStatus(
  request: Uint8Array,
  result: number,
  civPort = 0,
  audioPort = 0,
): Uint8Array {
  const reply = createReply(request, 80, result);
  createDataView(reply).setUint16(0x42, civPort);
  createDataView(reply).setUint16(0x46, audioPort);
  return reply;
}

/** The status that an IC-7610 sends at power-off, under the request type of a token removal. */
export function createSessionEnd(lastRequest: Uint8Array): Uint8Array {
  const status = createStatus(lastRequest, 0);
  status[0x15] = 1;
  status[0x40] = 1;
  return status;
}

/** Without a holder, the notice says that the radio is free. */
export function createNotice(
  request: Uint8Array,
  model: RadioModel,
  holder?: { name: string; address: string },
): Uint8Array {
  const notice = createReply(request, 144);
  notice.set([3, 0, 0, 0], 0x14);
  notice.set(RADIO_IDENTITY, 0x20);
  notice.set(encodeAscii(model.name), 0x40);
  if (holder) {
    notice[0x60] = 1;
    notice.set(encodeAscii(holder.name), 0x64);
    notice.set(holder.address.split('.').map(Number), 0x84);
  }
  return notice;
}
