import { createDataView } from '../../common/bytes';
import { Emitter, type Subscribe } from '../../common/Emitter';
import type { CancelTimer } from '../../platform/Clock';
import type { Platform } from '../../platform/Platform';
import type { Endpoint, UdpSocket } from '../../platform/UdpSocket';
import { ConnectionError, type FrameRole } from '../RadioTransport';
import {
  decodeHeader,
  decodePing,
  decodeRetransmitRequest,
  encodePing,
  HEADER_SIZE,
  PACKET_TYPE,
  type PacketHeader,
  wrapSequence,
  writeHeader,
} from './packets';
import { ReceiveWindow } from './ReceiveWindow';
import { SendHistory } from './SendHistory';

const HANDSHAKE_RETRY_INTERVAL_MS = 500;
const PING_INTERVAL_MS = 500;
/** The radio notices a lost packet only when a later one arrives, so this bounds the repair time. */
const IDLE_INTERVAL_MS = 100;
/** A disconnect is never acknowledged. */
const DISCONNECT_COPY_COUNT = 3;

export type NetworkPlatform = Pick<Platform, 'clock' | 'random' | 'udp'>;

export interface Exchange<TEvent, TReply> {
  sendRequest(): void;
  onEvent: Subscribe<TEvent>;
  /** Returns undefined for an event that is not the reply. */
  selectReply(event: TEvent): TReply | undefined;
  timeoutMs: number;
  retryIntervalMs?: number;
}

/** One of the three UDP streams: its socket, handshake, keep-alive and retransmission. */
export class PacketStream {
  private readonly dataEmitter = new Emitter<Uint8Array>();
  private readonly lossEmitter = new Emitter();
  private readonly disconnectEmitter = new Emitter();
  private readonly handshakeEmitter = new Emitter<PacketHeader>();
  private readonly abortEmitter = new Emitter();
  /** Delivers each data packet once, in order. */
  readonly onData = this.dataEmitter.subscribe;
  /** Reports, in order with onData, a packet that retransmission did not recover. */
  readonly onLoss = this.lossEmitter.subscribe;
  readonly onDisconnect = this.disconnectEmitter.subscribe;

  roundTripMs?: number;
  /** A radio answers pings after the session has expired, so only tracked packets count. */
  lastTrackedPacketAtMs = 0;

  private readonly localId: number;
  private readonly history = new SendHistory();
  private readonly receiveWindow: ReceiveWindow;
  private socket?: UdpSocket;
  private remote?: Endpoint;
  private remoteId = 0;
  private state: 'opening' | 'ready' | 'closed' = 'opening';
  // A radio never answers a login numbered 0.
  private nextSequence = 1;
  private nextPingSequence = 0;
  private cancelPings?: CancelTimer;
  private cancelIdle?: CancelTimer;

  constructor(
    private readonly platform: NetworkPlatform,
    private readonly options: { shouldSendIdles: boolean },
  ) {
    this.localId = createDataView(platform.random.getBytes(4)).getUint32(0) || 1;
    this.receiveWindow = new ReceiveWindow({
      clock: platform.clock,
      requestRetransmit: (sequence) => this.sendPacket(PACKET_TYPE.retransmitRequest, sequence),
      deliverPacket: (datagram) => {
        if (!datagram) this.lossEmitter.emit();
        else if (datagram.length > HEADER_SIZE) this.dataEmitter.emit(datagram);
      },
    });
  }

  /** Opens the socket and returns its local port. */
  async bind(): Promise<number> {
    const socket = await this.platform.udp.openSocket((datagram, sender) =>
      this.handleDatagram(datagram, sender),
    );
    if (this.state === 'closed') {
      await socket.close();
      throw new ConnectionError('cancelled', 'The stream was closed while binding');
    }
    this.socket = socket;
    return socket.localPort;
  }

  /** Resolves to the radio's numeric address, or to undefined when it does not answer in time. */
  async performHandshake(remote: Endpoint, timeoutMs: number): Promise<string | undefined> {
    const exchangePackets = (type: number, sequence: number, replyType: number): Promise<unknown> =>
      this.runExchange({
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

  /** Resolves to the reply, or to undefined on timeout. Rejects after abortExchanges or close. */
  runExchange<TEvent, TReply>(exchange: Exchange<TEvent, TReply>): Promise<TReply | undefined> {
    const { clock } = this.platform;
    const { sendRequest, timeoutMs, retryIntervalMs = Infinity } = exchange;
    return new Promise((resolve, reject) => {
      const abortError = new ConnectionError('cancelled', 'The exchange was aborted');
      if (this.state === 'closed') return reject(abortError);
      const finish = (settle: () => void): void => {
        disposers.forEach((dispose) => dispose());
        settle();
      };
      const disposers = [
        exchange.onEvent((event) => {
          const reply = exchange.selectReply(event);
          if (reply !== undefined) finish(() => resolve(reply));
        }),
        clock.setTimeout(() => finish(() => resolve(undefined)), timeoutMs),
        clock.setInterval(sendRequest, retryIntervalMs),
        this.abortEmitter.subscribe(() => finish(() => reject(abortError))),
      ];
      sendRequest();
    });
  }

  abortExchanges(): void {
    this.abortEmitter.emit();
  }

  /** Numbers and sends datagram, and keeps it for retransmission. Does nothing unless ready. */
  sendTracked(datagram: Uint8Array, role?: FrameRole): void {
    if (this.state !== 'ready') return;
    const sequence = wrapSequence(this.nextSequence++);
    this.history.add(sequence, datagram, role);
    this.sendPacket(PACKET_TYPE.tracked, sequence, datagram);
    this.scheduleIdle();
  }

  async close(): Promise<void> {
    if (this.state === 'closed') return;
    for (let count = 0; this.remoteId !== 0 && count < DISCONNECT_COPY_COUNT; count++) {
      this.sendPacket(PACKET_TYPE.disconnect, 0);
    }
    this.state = 'closed';
    this.cancelPings?.();
    this.cancelIdle?.();
    this.receiveWindow.clear();
    this.abortExchanges();
    await this.socket?.close();
  }

  private sendPacket(
    type: number,
    sequence: number,
    datagram: Uint8Array = new Uint8Array(HEADER_SIZE),
  ): void {
    if (!this.remote || this.state === 'closed') return;
    writeHeader(datagram, { type, sequence, senderId: this.localId, receiverId: this.remoteId });
    this.socket?.send(datagram, this.remote);
  }

  private startKeepAlive(): void {
    const { clock } = this.platform;
    const sendPing = (): void => {
      const ping = encodePing({ isReply: false, timestampMs: clock.getMonotonicMs() });
      this.sendPacket(PACKET_TYPE.ping, wrapSequence(this.nextPingSequence++), ping);
    };
    this.state = 'ready';
    this.lastTrackedPacketAtMs = clock.getMonotonicMs();
    this.cancelPings = clock.setInterval(sendPing, PING_INTERVAL_MS);
    sendPing();
    this.scheduleIdle();
  }

  private scheduleIdle(): void {
    if (!this.options.shouldSendIdles) return;
    this.cancelIdle?.();
    this.cancelIdle = this.platform.clock.setTimeout(
      () => this.sendTracked(new Uint8Array(HEADER_SIZE)),
      IDLE_INTERVAL_MS,
    );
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

    switch (header.type) {
      case PACKET_TYPE.tracked:
        this.lastTrackedPacketAtMs = this.platform.clock.getMonotonicMs();
        return this.receiveWindow.addPacket(header.sequence, datagram);
      case PACKET_TYPE.retransmitRequest:
        // Always answer: until a gap is filled, if only by an idle, the radio executes nothing.
        return decodeRetransmitRequest(datagram, header).forEach((sequence) =>
          this.sendPacket(PACKET_TYPE.tracked, sequence, this.history.find(sequence)),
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
      // The timestamp has 32 bits, so the difference is taken modulo 2^32.
      this.roundTripMs = (this.platform.clock.getMonotonicMs() - ping.timestampMs) >>> 0;
    } else {
      this.sendPacket(PACKET_TYPE.ping, sequence, encodePing({ ...ping, isReply: true }));
    }
  }
}
