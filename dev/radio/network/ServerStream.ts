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
  wrapSequence,
  writeHeader,
} from '../../../src/services/transport/network/packets';
import type { NetworkPlatform } from '../../../src/services/transport/network/PacketStream';
import { SendHistory } from '../../../src/services/transport/network/SendHistory';

const KEEP_ALIVE_INTERVAL_MS = 100;

interface PeerOptions {
  platform: NetworkPlatform;
  socket: Pick<UdpSocket, 'send'>;
  endpoint: Endpoint;
  clientId: number;
  shouldSendIdles: boolean;
}

/** The radio's side of one stream to one client. */
export class ServerStream {
  onReady?: () => void;
  onData?: (datagram: Uint8Array) => void;
  onClose?: () => void;

  private readonly radioId: number;
  private readonly history = new SendHistory();
  private readonly heldPackets = new Map<number, Uint8Array>();
  private nextSendSequence = 1;
  private nextReceiveSequence = 1;
  private cancelKeepAlive?: CancelTimer;

  constructor(readonly options: PeerOptions) {
    this.radioId = new DataView(options.platform.random.getBytes(4).buffer).getUint32(0);
  }

  handlePacket(header: PacketHeader, datagram: Uint8Array): void {
    if (header.type === PACKET_TYPE.areYouThere) return this.sendPacket(PACKET_TYPE.iAmHere, 0);
    if (header.receiverId !== this.radioId) return;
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

  sendTracked(datagram: Uint8Array): void {
    const sequence = wrapSequence(this.nextSendSequence++);
    this.history.add(sequence, datagram);
    this.sendPacket(PACKET_TYPE.tracked, sequence, datagram);
  }

  close(): void {
    this.cancelKeepAlive?.();
    this.onClose?.();
  }

  private startKeepAlive(): void {
    if (this.cancelKeepAlive) return;
    const { platform, shouldSendIdles } = this.options;
    let pingSequence = 0;
    this.cancelKeepAlive = platform.clock.setInterval(() => {
      const timestampMs = platform.clock.getMonotonicMs();
      this.sendPing(wrapSequence(pingSequence++), { isReply: false, timestampMs });
      if (shouldSendIdles) this.sendTracked(new Uint8Array(HEADER_SIZE));
      this.requestMissingPackets();
    }, KEEP_ALIVE_INTERVAL_MS);
    this.onReady?.();
  }

  /** A radio executes nothing that follows a gap until the gap is filled. */
  private receiveTracked(sequence: number, datagram: Uint8Array): void {
    if (getSequenceDelta(sequence, this.nextReceiveSequence) < 0) return;
    const isNewGap =
      sequence !== this.nextReceiveSequence && !this.heldPackets.has(wrapSequence(sequence - 1));
    this.heldPackets.set(sequence, datagram);
    if (isNewGap) this.requestMissingPackets();
    for (let next; (next = this.heldPackets.get(this.nextReceiveSequence));) {
      this.heldPackets.delete(this.nextReceiveSequence);
      this.nextReceiveSequence = wrapSequence(this.nextReceiveSequence + 1);
      if (next.length > HEADER_SIZE) this.onData?.(next);
    }
  }

  private requestMissingPackets(): void {
    let remainingCount = this.heldPackets.size;
    for (
      let sequence = this.nextReceiveSequence;
      remainingCount > 0;
      sequence = wrapSequence(sequence + 1)
    ) {
      if (this.heldPackets.has(sequence)) remainingCount--;
      else this.sendPacket(PACKET_TYPE.retransmitRequest, sequence);
    }
  }

  private sendPing(sequence: number, ping: Parameters<typeof encodePing>[0]): void {
    this.sendPacket(PACKET_TYPE.ping, sequence, encodePing(ping));
  }

  private sendPacket(
    type: number,
    sequence: number,
    datagram: Uint8Array = new Uint8Array(HEADER_SIZE),
  ): void {
    const { socket, endpoint, clientId } = this.options;
    writeHeader(datagram, { type, sequence, senderId: this.radioId, receiverId: clientId });
    // A radio leaves the length field of its pings zero.
    if (type === PACKET_TYPE.ping) datagram.fill(0, 0, 4);
    socket.send(datagram, endpoint);
  }
}
