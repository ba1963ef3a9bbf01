import { createDataView } from '../../common/bytes';
import { Emitter } from '../../common/Emitter';
import type { CancelTimer } from '../../platform/Clock';
import type { Platform } from '../../platform/Platform';
import type { Endpoint, UdpSocket } from '../../platform/UdpSocket';
import {
  ConnectionError,
  type FrameRole,
  type TrafficCounters,
  UNSTABLE_SILENCE_MS,
} from '../RadioTransport';
import { ExchangeRunner } from './ExchangeRunner';
import {
  decodeHeader,
  decodePing,
  decodeRetransmitRequest,
  encodePing,
  HEADER_SIZE,
  IP_AND_UDP_HEADER_SIZE,
  PACKET_TYPE,
  type PacketHeader,
  wrapSequence,
  writeHeader,
} from './packets';
import { type ReceiveOptions, ReceiveWindow } from './ReceiveWindow';
import { SendHistory } from './SendHistory';

const HANDSHAKE_RETRY_INTERVAL_MS = 500;
const PING_INTERVAL_MS = 500;
/** The radio notices a lost packet only when a later one arrives, so this bounds the repair time. */
export const IDLE_INTERVAL_MS = 100;
/** A disconnect is never acknowledged. */
const DISCONNECT_COPY_COUNT = 3;
const ROUND_TRIP_SAMPLE_COUNT = 8;

export type NetworkPlatform = Pick<Platform, 'clock' | 'random' | 'udp'>;

/** What all the streams of one transport share. */
export interface StreamContext extends NetworkPlatform {
  traffic: TrafficCounters;
}

export interface StreamOptions extends ReceiveOptions {
  shouldSendIdles: boolean;
  /** A packet older than this is not resent. */
  maxResendAgeMs: number;
}

/** What the radio knows a stream by. */
export interface StreamIdentity {
  localPort: number;
  localId: number;
  remoteId: number;
  nextSequence: number;
}

/** One of the three UDP streams: its socket, handshake, keep-alive and retransmission. */
export class PacketStream {
  private readonly packetEmitter = new Emitter<{ datagram: Uint8Array; index: number }>();
  private readonly disconnectEmitter = new Emitter();
  private readonly handshakeEmitter = new Emitter<PacketHeader>();
  /** Delivers each tracked packet once, idles included. */
  readonly onPacket = this.packetEmitter.subscribe;
  readonly onDisconnect = this.disconnectEmitter.subscribe;

  private readonly history: SendHistory;
  private readonly receiveWindow: ReceiveWindow;
  private readonly exchanges: ExchangeRunner;
  private socket?: UdpSocket;
  private remote?: Endpoint;
  private localId: number;
  private remoteId = 0;
  private state: 'opening' | 'ready' | 'closed' = 'opening';
  // A radio never answers a login numbered 0.
  private nextSequence = 1;
  private nextPingSequence = 0;
  private isLastPacketIdle = false;
  private lastTrackedPacketAtMs = 0;
  private lastPingReplyAtMs = -Infinity;
  /** The newest comes first. */
  private roundTripsMs: number[] = [];
  private cancelPings?: CancelTimer;
  private cancelIdles?: CancelTimer;

  constructor(
    private readonly context: StreamContext,
    private readonly options: StreamOptions,
  ) {
    const { clock, random, traffic } = context;
    this.localId = createDataView(random.getBytes(4)).getUint32(0) || 1;
    this.history = new SendHistory(clock, options.maxResendAgeMs);
    this.exchanges = new ExchangeRunner(clock);
    this.receiveWindow = new ReceiveWindow({
      ...options,
      clock,
      traffic,
      // The minimum, because a ping that a stall held up says nothing about the next request.
      getRoundTripMs: () => Math.min(this.roundTripMs ?? 0, ...this.roundTripsMs),
      requestRetransmit: (sequence) => this.sendPacket(PACKET_TYPE.retransmitRequest, sequence),
      deliverPacket: (datagram, index) => this.packetEmitter.emit({ datagram, index }),
    });
  }

  get identity(): StreamIdentity {
    const { localId, remoteId, nextSequence } = this;
    return { localPort: this.socket?.localPort ?? 0, localId, remoteId, nextSequence };
  }

  get roundTripMs(): number | undefined {
    return this.roundTripsMs[0];
  }

  /** A radio answers pings after the session has expired, so only tracked packets count. */
  get silenceMs(): number {
    return this.context.clock.getMonotonicMs() - this.lastTrackedPacketAtMs;
  }

  get isSilent(): boolean {
    return this.silenceMs >= UNSTABLE_SILENCE_MS;
  }

  /** True when packets pass in both directions. */
  get isReachable(): boolean {
    return this.context.clock.getMonotonicMs() - this.lastPingReplyAtMs < UNSTABLE_SILENCE_MS;
  }

  async bind(remoteHost: string, localPort?: number): Promise<void> {
    const socket = await this.context.udp.openSocket(
      (datagram, sender) => this.handleDatagram(datagram, sender),
      localPort,
      remoteHost,
    );
    if (this.state === 'closed') {
      await socket.close();
      throw new ConnectionError('cancelled', 'The stream was closed while binding');
    }
    this.socket = socket;
  }

  /** Resolves to the radio's numeric address, or to undefined when it does not answer in time. */
  async performHandshake(remote: Endpoint, timeoutMs: number): Promise<string | undefined> {
    const exchangePackets = (type: number, sequence: number, replyType: number): Promise<unknown> =>
      this.exchanges.run({
        sendRequest: () => this.sendPacket(type, sequence),
        onEvent: this.handshakeEmitter.subscribe,
        selectReply: (header) => (header.type === replyType ? header : undefined),
        retryIntervalMs: HANDSHAKE_RETRY_INTERVAL_MS,
        timeoutMs,
      });

    this.remote = remote;
    if (!(await exchangePackets(PACKET_TYPE.areYouThere, 0, PACKET_TYPE.iAmHere))) return undefined;
    if (!(await exchangePackets(PACKET_TYPE.ready, 1, PACKET_TYPE.ready))) return undefined;
    return this.remote.host;
  }

  /** Continues a stream of an earlier session, instead of a handshake. */
  adoptIdentity(identity: StreamIdentity, remote: Endpoint): void {
    this.remote = remote;
    this.localId = identity.localId;
    this.remoteId = identity.remoteId;
    this.nextSequence = identity.nextSequence;
    this.startKeepAlive();
  }

  enableOrdering(): void {
    this.receiveWindow.enableOrdering();
  }

  /** Numbers and sends datagram, and keeps it for retransmission. Does nothing unless ready. */
  sendTracked(datagram: Uint8Array, role?: FrameRole): void {
    if (this.state !== 'ready') return;
    const sequence = wrapSequence(this.nextSequence++);
    this.history.add(sequence, datagram, role);
    this.sendPacket(PACKET_TYPE.tracked, sequence, datagram);
    this.isLastPacketIdle = datagram.length === HEADER_SIZE;
    this.restartIdles();
  }

  /** Sends an idle for a packet that is gone: until a gap is filled, the radio executes nothing. */
  resendPacket(sequence: number): void {
    this.sendPacket(PACKET_TYPE.tracked, sequence, this.history.find(sequence));
  }

  async close(): Promise<void> {
    if (this.state === 'closed') return;
    for (let count = 0; this.remoteId !== 0 && count < DISCONNECT_COPY_COUNT; count++) {
      this.sendPacket(PACKET_TYPE.disconnect, 0);
    }
    this.state = 'closed';
    this.cancelPings?.();
    this.cancelIdles?.();
    this.receiveWindow.clear();
    this.exchanges.abort();
    await this.socket?.close();
  }

  private sendPacket(
    type: number,
    sequence: number,
    datagram: Uint8Array = new Uint8Array(HEADER_SIZE),
  ): void {
    if (!this.remote || this.state === 'closed') return;
    writeHeader(datagram, { type, sequence, senderId: this.localId, receiverId: this.remoteId });
    this.context.traffic.byteCount += IP_AND_UDP_HEADER_SIZE + datagram.length;
    this.socket?.send(datagram, this.remote);
  }

  private startKeepAlive(): void {
    const { clock } = this.context;
    const sendPing = (): void => {
      const ping = encodePing({ isReply: false, timestampMs: clock.getMonotonicMs() });
      this.sendPacket(PACKET_TYPE.ping, wrapSequence(this.nextPingSequence++), ping);
    };
    this.state = 'ready';
    this.lastTrackedPacketAtMs = clock.getMonotonicMs();
    this.cancelPings = clock.setInterval(sendPing, PING_INTERVAL_MS);
    sendPing();
    this.restartIdles();
  }

  private restartIdles(): void {
    if (!this.options.shouldSendIdles) return;
    this.cancelIdles?.();
    this.cancelIdles = this.context.clock.setInterval(() => {
      // A new number during an outage would lengthen the gap that the radio must repair afterwards.
      if (this.isSilent && this.isLastPacketIdle) {
        this.resendPacket(wrapSequence(this.nextSequence - 1));
      } else {
        this.sendTracked(new Uint8Array(HEADER_SIZE));
      }
    }, IDLE_INTERVAL_MS);
  }

  private handleDatagram(datagram: Uint8Array, sender: Endpoint): void {
    const header = decodeHeader(datagram);
    if (this.state === 'closed' || !this.remote || header?.receiverId !== this.localId) return;
    if (header.type === PACKET_TYPE.iAmHere && this.remoteId === 0) {
      this.remoteId = header.senderId;
      // The socket would otherwise resolve a host name on every send.
      this.remote = { host: sender.host, port: this.remote.port };
    }
    if (header.senderId !== this.remoteId) return;
    this.context.traffic.byteCount += IP_AND_UDP_HEADER_SIZE + datagram.length;

    switch (header.type) {
      case PACKET_TYPE.tracked:
        this.lastTrackedPacketAtMs = this.context.clock.getMonotonicMs();
        return this.receiveWindow.addPacket(header.sequence, datagram);
      case PACKET_TYPE.retransmitRequest:
        return decodeRetransmitRequest(datagram, header).forEach((sequence) =>
          this.resendPacket(sequence),
        );
      case PACKET_TYPE.ping:
        return this.handlePing(datagram, header.sequence);
      case PACKET_TYPE.iAmHere:
        return this.handshakeEmitter.emit(header);
      case PACKET_TYPE.ready:
        if (this.state === 'opening') this.startKeepAlive();
        return this.handshakeEmitter.emit(header);
      case PACKET_TYPE.disconnect:
        return this.disconnectEmitter.emit();
    }
  }

  private handlePing(datagram: Uint8Array, sequence: number): void {
    const ping = decodePing(datagram);
    if (!ping) return;
    if (ping.isReply) {
      this.lastPingReplyAtMs = this.context.clock.getMonotonicMs();
      // The timestamp has 32 bits, so the difference is taken modulo 2^32.
      const roundTripMs = (this.lastPingReplyAtMs - ping.timestampMs) >>> 0;
      this.roundTripsMs = [roundTripMs, ...this.roundTripsMs].slice(0, ROUND_TRIP_SAMPLE_COUNT);
    } else {
      this.sendPacket(PACKET_TYPE.ping, sequence, encodePing({ ...ping, isReply: true }));
    }
  }
}
