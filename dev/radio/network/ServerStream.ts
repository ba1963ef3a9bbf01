import { createDataView } from '../../../src/services/common/bytes';
import { Emitter } from '../../../src/services/common/Emitter';
import type { CancelTimer } from '../../../src/services/platform/Clock';
import type { Endpoint, UdpSocket } from '../../../src/services/platform/UdpSocket';
import {
  decodePing,
  decodeRetransmitRequest,
  encodePing,
  getSequenceDelta,
  HEADER_SIZE,
  PACKET_TYPE,
  type PacketHeader,
  type Ping,
  wrapSequence,
  writeHeader,
} from '../../../src/services/transport/network/packets';
import type { NetworkPlatform } from '../../../src/services/transport/network/PacketStream';
import { SendHistory } from '../../../src/services/transport/network/SendHistory';

const KEEP_ALIVE_INTERVAL_MS = 100;
/** An IC-7610 keeps the state of a vanished client for up to this long. */
const CLIENT_TIMEOUT_MS = 150_000;

interface PeerOptions {
  platform: NetworkPlatform;
  socket: Pick<UdpSocket, 'send'>;
  /** Where the client's first packet came from. */
  source: Endpoint;
  clientId: number;
  shouldSendIdles: boolean;
}

/** The radio's side of one stream to one client. */
export class ServerStream {
  private readonly closeEmitter = new Emitter();
  readonly onClose = this.closeEmitter.subscribe;
  onData?: (datagram: Uint8Array) => void;

  destination: Endpoint;
  nextSendSequence = 1;
  /** A packet with a lower number is ignored, also a login numbered 0. */
  nextReceiveSequence = 1;
  /** A stalled stream exchanges pings and nothing else. */
  isStalled = false;
  /** The numbers of idles that precede the stream's own count. */
  undeliveredSequences: number[] = [];

  private readonly radioId: number;
  private readonly history: SendHistory;
  private readonly heldPackets = new Map<number, Uint8Array>();
  private lastPacketAtMs = 0;
  private cancelKeepAlive?: CancelTimer;

  constructor(readonly options: PeerOptions) {
    const { clock, random } = options.platform;
    this.destination = options.source;
    this.radioId = createDataView(random.getBytes(4)).getUint32(0);
    this.history = new SendHistory(clock, Infinity);
  }

  handlePacket(header: PacketHeader, datagram: Uint8Array): void {
    if (header.type === PACKET_TYPE.areYouThere) return this.sendPacket(PACKET_TYPE.iAmHere, 0);
    if (header.receiverId !== this.radioId) return;
    this.lastPacketAtMs = this.options.platform.clock.getMonotonicMs();
    switch (header.type) {
      case PACKET_TYPE.ready:
        this.sendPacket(PACKET_TYPE.ready, header.sequence);
        return this.startKeepAlive();
      case PACKET_TYPE.ping: {
        const ping = decodePing(datagram);
        if (ping && !ping.isReply) this.sendPing(header.sequence, { ...ping, isReply: true });
        return;
      }
      case PACKET_TYPE.retransmitRequest:
        return decodeRetransmitRequest(datagram, header).forEach((sequence) =>
          this.sendPacket(PACKET_TYPE.tracked, sequence, this.history.find(sequence)),
        );
      case PACKET_TYPE.tracked:
        return this.receiveTracked(header.sequence, datagram);
      case PACKET_TYPE.disconnect:
        return this.close();
    }
  }

  /** Does nothing before the handshake is complete, or after close. */
  sendTracked(datagram: Uint8Array): void {
    if (this.isStalled || !this.cancelKeepAlive) return;
    const sequence = wrapSequence(this.nextSendSequence++);
    this.history.add(sequence, datagram);
    this.sendPacket(PACKET_TYPE.tracked, sequence, datagram);
  }

  disconnect(): void {
    this.sendPacket(PACKET_TYPE.disconnect, 0);
    this.close();
  }

  close(): void {
    this.cancelKeepAlive?.();
    this.cancelKeepAlive = undefined;
    this.closeEmitter.emit();
  }

  private startKeepAlive(): void {
    if (this.cancelKeepAlive) return;
    const { platform, shouldSendIdles } = this.options;
    let pingSequence = 0;
    for (const sequence of this.undeliveredSequences) {
      this.sendPacket(PACKET_TYPE.tracked, sequence);
    }
    this.cancelKeepAlive = platform.clock.setInterval(() => {
      const timestampMs = platform.clock.getMonotonicMs();
      if (timestampMs - this.lastPacketAtMs > CLIENT_TIMEOUT_MS) return this.close();
      this.sendPing(wrapSequence(pingSequence++), { isReply: false, timestampMs });
      if (shouldSendIdles) this.sendTracked(new Uint8Array(HEADER_SIZE));
      for (const sequence of this.heldPackets.keys()) this.requestGapBefore(sequence);
    }, KEEP_ALIVE_INTERVAL_MS);
  }

  /** A radio requests a new gap twice, and executes nothing that follows it until it is filled. */
  private receiveTracked(sequence: number, datagram: Uint8Array): void {
    const isDuplicate =
      getSequenceDelta(sequence, this.nextReceiveSequence) < 0 || this.heldPackets.has(sequence);
    if (isDuplicate || this.isStalled) return;
    const isNewest = [...this.heldPackets.keys()].every(
      (heldSequence) => getSequenceDelta(sequence, heldSequence) > 0,
    );
    this.heldPackets.set(sequence, datagram);
    for (let count = 0; isNewest && count < 2; count++) this.requestGapBefore(sequence);
    for (let next; (next = this.heldPackets.get(this.nextReceiveSequence));) {
      this.heldPackets.delete(this.nextReceiveSequence);
      this.nextReceiveSequence = wrapSequence(this.nextReceiveSequence + 1);
      if (next.length > HEADER_SIZE) this.onData?.(next);
    }
  }

  /** Uses the single form for one missing packet, and the range form for more. */
  private requestGapBefore(sequence: number): void {
    const maxLength = getSequenceDelta(sequence, this.nextReceiveSequence);
    let length = 0;
    while (length < maxLength && !this.heldPackets.has(wrapSequence(sequence - length - 1))) {
      length++;
    }
    if (length === 0) return;
    const lastSequence = wrapSequence(sequence - 1);
    if (length === 1) return this.sendPacket(PACKET_TYPE.retransmitRequest, lastSequence);
    const request = new Uint8Array(HEADER_SIZE + 4);
    createDataView(request).setUint16(HEADER_SIZE, wrapSequence(sequence - length), true);
    createDataView(request).setUint16(HEADER_SIZE + 2, lastSequence, true);
    this.sendPacket(PACKET_TYPE.retransmitRequest, 0, request);
  }

  private sendPing(sequence: number, ping: Ping): void {
    this.sendPacket(PACKET_TYPE.ping, sequence, encodePing(ping));
  }

  private sendPacket(
    type: number,
    sequence: number,
    datagram: Uint8Array = new Uint8Array(HEADER_SIZE),
  ): void {
    const { socket, clientId } = this.options;
    writeHeader(datagram, { type, sequence, senderId: this.radioId, receiverId: clientId });
    // A radio leaves the length field of its pings zero.
    if (type === PACKET_TYPE.ping) datagram.fill(0, 0, 4);
    socket.send(datagram, this.destination);
  }
}
