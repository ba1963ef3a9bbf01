import { createDataView } from '../../common/bytes';

const CIV_PAYLOAD_OFFSET = 0x15;
export const AUDIO_PAYLOAD_OFFSET = 0x18;
/** A longer frame is cut into several packets. */
export const MAX_AUDIO_PAYLOAD_SIZE = 1364;
const CIV_MARKER = { openOrClose: 0xc0, data: 0xc1 } as const;
const CIV_OPEN = 0x04;
const CIV_CLOSE = 0x00;

function encodeCivPacket(marker: number, payload: ArrayLike<number>, sequence: number): Uint8Array {
  const datagram = new Uint8Array(CIV_PAYLOAD_OFFSET + payload.length);
  const view = createDataView(datagram);
  view.setUint8(0x10, marker);
  view.setUint16(0x11, payload.length, true);
  view.setUint16(0x13, sequence);
  datagram.set(payload, CIV_PAYLOAD_OFFSET);
  return datagram;
}

export function encodeCivOpen(streamSequence: number): Uint8Array {
  return encodeCivPacket(CIV_MARKER.openOrClose, [CIV_OPEN], streamSequence);
}

export function encodeCivClose(streamSequence: number): Uint8Array {
  return encodeCivPacket(CIV_MARKER.openOrClose, [CIV_CLOSE], streamSequence);
}

export function encodeCivData(frame: Uint8Array, streamSequence: number): Uint8Array {
  return encodeCivPacket(CIV_MARKER.data, frame, streamSequence);
}

export function encodeAudioPacket(payload: Uint8Array, audioSequence: number): Uint8Array {
  const datagram = new Uint8Array(AUDIO_PAYLOAD_OFFSET + payload.length);
  const view = createDataView(datagram);
  view.setUint8(0x10, 0x80);
  view.setUint16(0x12, audioSequence);
  view.setUint16(0x16, payload.length);
  datagram.set(payload, AUDIO_PAYLOAD_OFFSET);
  return datagram;
}

/** Returns the CI-V bytes, or undefined when the declared and actual lengths differ. */
export function decodeCivData(datagram: Uint8Array): Uint8Array | undefined {
  if (datagram.length <= CIV_PAYLOAD_OFFSET) return undefined;
  const payload = datagram.subarray(CIV_PAYLOAD_OFFSET);
  return createDataView(datagram).getUint16(0x11, true) === payload.length ? payload : undefined;
}

/** Returns the encoded samples, or undefined when there are fewer than the packet declares. */
export function decodeAudioPacket(datagram: Uint8Array): Uint8Array | undefined {
  if (datagram.length <= AUDIO_PAYLOAD_OFFSET) return undefined;
  const payload = datagram.subarray(AUDIO_PAYLOAD_OFFSET);
  return createDataView(datagram).getUint16(0x16) <= payload.length ? payload : undefined;
}
