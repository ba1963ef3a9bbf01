import { readAscii } from '../../../src/services/common/bytes';
import type { Endpoint, UdpSocket } from '../../../src/services/platform/UdpSocket';
import type { RadioModel } from '../../../src/services/radio/models';
import type { Credentials } from '../../../src/services/transport/network/controlPackets';
import { obfuscateCredential } from '../../../src/services/transport/network/credentials';
import { decodeHeader, PACKET_TYPE } from '../../../src/services/transport/network/packets';
import type { NetworkPlatform } from '../../../src/services/transport/network/PacketStream';
import type { RadioPort } from '../RadioPort';
import { type NetworkFaults, NO_FAULTS, type StreamName } from './NetworkFaults';
import { ServerStream } from './ServerStream';
import { SessionManager } from './SessionManager';

export const TEST_CREDENTIALS: Credentials = { username: 'operator', password: 'fardial-test' };

const STREAM_NAMES: readonly StreamName[] = ['control', 'civ', 'audio'];
/** A sequence number that an earlier client might have reached. */
const STALE_SEQUENCE = 9_000;

interface Port {
  name: StreamName;
  socket: UdpSocket;
  streamsByClientId: Map<number, ServerStream>;
}

/** The fake radio's network interface: three UDP ports that serve one client at a time. */
export class NetworkServer {
  /** While true, every datagram is lost in both directions. */
  isLinkDown = false;
  shouldRefuseLogin = false;
  loginCount = 0;
  readonly faults: NetworkFaults = { ...NO_FAULTS };
  readonly sessions: SessionManager;

  private readonly ports: Port[] = [];
  private holdOffEndMs = -Infinity;

  constructor(
    private readonly platform: NetworkPlatform,
    radio: RadioPort,
    model: RadioModel,
  ) {
    this.sessions = new SessionManager({
      platform,
      radio,
      model,
      faults: this.faults,
      isAuthorized: (request) => this.checkCredentials(request),
    });
  }

  get hasSession(): boolean {
    return this.sessions.dataSession !== undefined;
  }

  /** Listens on controlPort and the two ports after it. */
  async listen(controlPort: number): Promise<void> {
    this.sessions.controlPort = controlPort;
    for (const [offset, name] of STREAM_NAMES.entries()) {
      const socket = await this.platform.udp.openSocket(
        (datagram, source) => this.handleDatagram(this.ports[offset], datagram, source),
        controlPort + offset,
      );
      this.ports.push({ name, socket, streamsByClientId: new Map() });
    }
  }

  /** The current streams on one port stop carrying data, but still answer pings. */
  stallStream(name: StreamName): void {
    for (const stream of this.listStreams([name])) stream.isStalled = true;
  }

  /** Closes the current streams on one port with a disconnect packet. */
  disconnectStream(name: StreamName): void {
    for (const stream of this.listStreams([name])) stream.disconnect();
  }

  /** Forgets every client without a word, as a power cut does. */
  restart(): void {
    this.sessions.forgetTokens();
    this.sessions.releaseStreams();
    for (const stream of this.listStreams(STREAM_NAMES)) stream.close();
  }

  async close(): Promise<void> {
    this.restart();
    await Promise.all(this.ports.map(({ socket }) => socket.close()));
  }

  private listStreams(names: readonly StreamName[]): ServerStream[] {
    return this.ports
      .filter(({ name }) => names.includes(name))
      .flatMap(({ streamsByClientId }) => [...streamsByClientId.values()]);
  }

  private handleDatagram(port: Port, datagram: Uint8Array, source: Endpoint): void {
    const header = decodeHeader(datagram);
    if (!header || this.isLinkDown) return;
    if (header.type === PACKET_TYPE.areYouThere) this.acceptClient(port, header.senderId, source);
    const stream = port.streamsByClientId.get(header.senderId);
    if (!stream) return;
    const knownSource = stream.options.source;
    const hasMoved = knownSource.host !== source.host || knownSource.port !== source.port;
    if (!hasMoved || !this.faults.shouldIgnoreMovedClient) stream.handlePacket(header, datagram);
  }

  private acceptClient(port: Port, clientId: number, source: Endpoint): void {
    const { faults, platform } = this;
    const { name, socket, streamsByClientId } = port;
    const isBlocked =
      name === 'control'
        ? platform.clock.getMonotonicMs() < this.holdOffEndMs
        : faults.areDataPortsBlocked || !this.hasSession;
    if (isBlocked || streamsByClientId.has(clientId)) return;

    const send: UdpSocket['send'] = (bytes, destination) => {
      if (!this.isLinkDown) socket.send(bytes, destination);
    };
    const stream = new ServerStream({
      platform,
      socket: { send },
      source,
      clientId,
      shouldSendIdles: faults.streamsWithIdles.includes(name),
    });
    streamsByClientId.set(clientId, stream);
    stream.onClose(() => streamsByClientId.delete(clientId));
    if (name !== 'control') return this.serveDataStream(name, stream);
    stream.onClose(() => (this.holdOffEndMs = platform.clock.getMonotonicMs() + faults.holdOffMs));
    this.sessions.serveStream(stream);
  }

  private serveDataStream(name: StreamName, stream: ServerStream): void {
    const { faults, sessions } = this;
    stream.nextSendSequence = faults.firstDataSequence;
    if (faults.hasUndeliveredPackets) {
      stream.undeliveredSequences = [STALE_SEQUENCE, STALE_SEQUENCE + 1];
    }
    if (name === 'audio') return sessions.dataSession?.attachAudioStream(stream);
    if (faults.hasStaleCivSequence) {
      stream.nextReceiveSequence = STALE_SEQUENCE;
      stream.onClose(() => (faults.hasStaleCivSequence = false));
    }
    sessions.dataSession?.attachCivStream(stream);
  }

  private checkCredentials(request: Uint8Array): boolean {
    const hasCredential = (offset: number, expected: string): boolean =>
      readAscii(request, offset, 16) === String.fromCharCode(...obfuscateCredential(expected));
    const { username, password } = TEST_CREDENTIALS;
    this.loginCount++;
    return (
      !this.shouldRefuseLogin && hasCredential(0x40, username) && hasCredential(0x50, password)
    );
  }
}
