import { createDataView } from '../../common/bytes';

export const HEADER_SIZE = 16;
export const IP_AND_UDP_HEADER_SIZE = 28;
const PING_SIZE = 21;
const MAX_RETRANSMIT_COUNT = 512;

export const PACKET_TYPE = {
  /** Data, or an idle when the packet has no body. */
  tracked: 0,
  retransmitRequest: 1,
  areYouThere: 3,
  iAmHere: 4,
  disconnect: 5,
  /** Are-you-ready from the client, I-am-ready from the radio. */
  ready: 6,
  ping: 7,
} as const;

export interface PacketHeader {
  type: number;
  sequence: number;
  senderId: number;
  receiverId: number;
}

export interface Ping {
  isReply: boolean;
  /** The requester's clock, which a reply copies. */
  timestampMs: number;
}

/** Fills the first HEADER_SIZE bytes, which every encoder in this directory leaves zero. */
export function writeHeader(datagram: Uint8Array, header: PacketHeader): Uint8Array {
  const view = createDataView(datagram);
  view.setUint32(0x00, datagram.length, true);
  view.setUint16(0x04, header.type, true);
  view.setUint16(0x06, header.sequence, true);
  view.setUint32(0x08, header.senderId);
  view.setUint32(0x0c, header.receiverId);
  return datagram;
}

/** Ignores the length field, which is zero in a radio's pings. */
export function decodeHeader(datagram: Uint8Array): PacketHeader | undefined {
  if (datagram.length < HEADER_SIZE) return undefined;
  const view = createDataView(datagram);
  return {
    type: view.getUint16(0x04, true),
    sequence: view.getUint16(0x06, true),
    senderId: view.getUint32(0x08),
    receiverId: view.getUint32(0x0c),
  };
}

export function encodePing({ isReply, timestampMs }: Ping): Uint8Array {
  const datagram = new Uint8Array(PING_SIZE);
  datagram[0x10] = isReply ? 1 : 0;
  createDataView(datagram).setUint32(0x11, timestampMs, true);
  return datagram;
}

export function decodePing(datagram: Uint8Array): Ping | undefined {
  if (datagram.length < PING_SIZE) return undefined;
  const timestampMs = createDataView(datagram).getUint32(0x11, true);
  return { isReply: datagram[0x10] === 1, timestampMs };
}

/** Returns the requested sequence numbers: the header's own, or inclusive ranges in the body. */
export function decodeRetransmitRequest(datagram: Uint8Array, header: PacketHeader): number[] {
  if (datagram.length === HEADER_SIZE) return [header.sequence];
  const view = createDataView(datagram);
  const sequences: number[] = [];
  for (let offset = HEADER_SIZE; offset + 4 <= datagram.length; offset += 4) {
    const first = view.getUint16(offset, true);
    const lastIndex = getSequenceDelta(view.getUint16(offset + 2, true), first);
    for (let index = 0; index <= lastIndex && sequences.length < MAX_RETRANSMIT_COUNT; index++) {
      sequences.push(wrapSequence(first + index));
    }
  }
  return sequences;
}

export function wrapSequence(sequence: number): number {
  return sequence & 0xffff;
}

/** Returns how far sequence is ahead of reference, from -32768 to 32767, across the wraparound. */
export function getSequenceDelta(sequence: number, reference: number): number {
  return wrapSequence(sequence - reference + 0x8000) - 0x8000;
}
