import { createDataView, readAscii } from '../../../src/services/common/bytes';
import type { UdpSocket } from '../../../src/services/platform/UdpSocket';
import type { RadioModel } from '../../../src/services/radio/models';
import {
  type Credentials,
  REQUEST_TYPE,
  RESULT,
} from '../../../src/services/transport/network/controlPackets';
import { obfuscateCredential } from '../../../src/services/transport/network/credentials';
import { decodeHeader, PACKET_TYPE } from '../../../src/services/transport/network/packets';
import type { NetworkPlatform } from '../../../src/services/transport/network/PacketStream';
import type { RadioPort } from '../RadioPort';
import {
  createCapabilities,
  createLoginResponse,
  createNotice,
  createReply,
  createStatus,
} from './controlReplies';
import { DataSession } from './DataSession';
import { ServerStream } from './ServerStream';

export const TEST_CREDENTIALS: Credentials = { username: 'operator', password: 'fardial-test' };

interface Login {
  token: number;
  name: string;
  address: string;
}

/** The fake radio's network interface: three UDP ports that serve one client at a time. */
export class NetworkServer {
  /** While true, every datagram is lost in both directions. */
  isLinkDown = false;
  shouldRefuseLogin = false;
  loginCount = 0;

  private readonly sockets: UdpSocket[] = [];
  private readonly streams = new Set<ServerStream>();
  private grant?: { login: Login; session: DataSession };

  constructor(
    private readonly platform: NetworkPlatform,
    private readonly radio: RadioPort,
    private readonly model: RadioModel,
  ) {}

  get hasSession(): boolean {
    return this.grant !== undefined;
  }

  /** Listens on controlPort and the two ports after it. */
  async listen(controlPort: number): Promise<void> {
    await this.openPort(controlPort, true, (stream) => this.serveControl(stream, controlPort));
    await this.openPort(controlPort + 1, true, (stream) =>
      this.grant?.session.attachCivStream(stream),
    );
    await this.openPort(controlPort + 2, false, (stream) =>
      this.grant?.session.attachAudioStream(stream),
    );
  }

  async close(): Promise<void> {
    this.releaseStreams();
    this.streams.forEach((stream) => stream.close());
    await Promise.all(this.sockets.map((socket) => socket.close()));
  }

  private async openPort(
    port: number,
    shouldSendIdles: boolean,
    onStream: (stream: ServerStream) => void,
  ): Promise<void> {
    const { platform } = this;
    const streamsByClientId = new Map<number, ServerStream>();
    const send: UdpSocket['send'] = (bytes, destination) => {
      if (!this.isLinkDown) socket.send(bytes, destination);
    };
    const socket = await platform.udp.openSocket((datagram, endpoint) => {
      const header = decodeHeader(datagram);
      if (!header || this.isLinkDown) return;
      const clientId = header.senderId;
      if (header.type === PACKET_TYPE.areYouThere && !streamsByClientId.has(clientId)) {
        const stream = new ServerStream({
          platform,
          socket: { send },
          endpoint,
          clientId,
          shouldSendIdles,
        });
        stream.onClose = () => {
          streamsByClientId.delete(clientId);
          this.streams.delete(stream);
        };
        streamsByClientId.set(clientId, stream);
        this.streams.add(stream);
        onStream(stream);
      }
      streamsByClientId.get(clientId)?.handlePacket(header, datagram);
    }, port);
    this.sockets.push(socket);
  }

  private serveControl(stream: ServerStream, controlPort: number): void {
    let login: Login | undefined;
    stream.onData = (request) => {
      if (request.length < 64) return;
      const requestType = request[0x15];
      if (requestType === REQUEST_TYPE.login) {
        login = this.logIn(request, stream.options.endpoint.host);
        const result = login ? RESULT.success : RESULT.wrongCredentials;
        stream.sendTracked(createLoginResponse(request, result, login?.token ?? 0));
      } else if (login?.token !== createDataView(request).getUint32(0x1c)) {
        stream.sendTracked(createReply(request, 64, RESULT.refused));
      } else if (requestType === REQUEST_TYPE.tokenRequest) {
        stream.sendTracked(createCapabilities(request, this.model));
        stream.sendTracked(createNotice(request, this.model, this.grant?.login));
      } else if (requestType === REQUEST_TYPE.streamRequest) {
        this.releaseStreams();
        const session = new DataSession(
          this.platform.clock,
          this.radio,
          this.model.civAddress,
          request,
        );
        this.grant = { login, session };
        stream.sendTracked(createStatus(request, RESULT.success, controlPort + 1, controlPort + 2));
        stream.sendTracked(createNotice(request, this.model, login));
      } else {
        if (requestType !== REQUEST_TYPE.tokenRenewal && this.grant?.login === login)
          this.releaseStreams();
        stream.sendTracked(createReply(request, 64));
      }
    };
  }

  private logIn(request: Uint8Array, address: string): Login | undefined {
    const hasCredential = (offset: number, expected: string): boolean =>
      readAscii(request, offset, 16) === String.fromCharCode(...obfuscateCredential(expected));
    this.loginCount++;
    const { username, password } = TEST_CREDENTIALS;
    if (this.shouldRefuseLogin || !hasCredential(0x40, username) || !hasCredential(0x50, password))
      return undefined;
    const token = createDataView(this.platform.random.getBytes(4)).getUint32(0);
    return { token, name: readAscii(request, 0x60, 16), address };
  }

  private releaseStreams(): void {
    this.grant?.session.close();
    this.grant = undefined;
  }
}
