import { createStore } from 'zustand/vanilla';
import { Emitter } from '../../src/services/common/Emitter';
import type { Clock } from '../../src/services/platform/Clock';
import {
  type HttpClient,
  HttpError,
  type HttpRequest,
  type HttpResponse,
} from '../../src/services/platform/HttpClient';
import type { NetworkState } from '../../src/services/platform/NetworkStatus';
import type { TcpNetwork, TcpSocket } from '../../src/services/platform/TcpSocket';
import { waitForDelay } from '../../src/services/scheduling/waitForDelay';

const TCP_DELAY_MS = 1;
const HTTP_DELAY_MS = 150;

/** Returns undefined to let the request time out. */
export type HttpHandler = (request: HttpRequest) => HttpResponse | undefined;

class MemorySocket implements TcpSocket {
  private readonly dataEmitter = new Emitter<Uint8Array>();
  private readonly closeEmitter = new Emitter();
  readonly onData = this.dataEmitter.subscribe;
  readonly onClose = this.closeEmitter.subscribe;
  peer?: MemorySocket;

  constructor(
    private readonly clock: Clock,
    readonly remoteHost: string,
  ) {}

  write(bytes: Uint8Array): void {
    const { peer } = this;
    if (peer) this.clock.setTimeout(() => peer.peer && peer.dataEmitter.emit(bytes), TCP_DELAY_MS);
  }

  close(finalBytes?: Uint8Array): void {
    const { peer } = this;
    if (!peer) return;
    if (finalBytes) this.write(finalBytes);
    this.peer = undefined;
    this.clock.setTimeout(() => peer.close(), TCP_DELAY_MS);
    this.closeEmitter.emit();
  }
}

/** TCP and HTTP between simulated hosts. Going offline closes every connection. */
export class MemoryInternet implements HttpClient {
  readonly status = createStore<NetworkState>(() => ({ type: 'wifi', isOnline: true }));
  /** By host name. */
  readonly httpHandlers = new Map<string, HttpHandler>();
  private readonly tcpListeners = new Map<string, (socket: TcpSocket) => void>();

  constructor(private readonly clock: Clock) {}

  async sendRequest(request: HttpRequest): Promise<HttpResponse> {
    const { host } = new URL(request.url);
    const handler = this.httpHandlers.get(host);
    await waitForDelay(this.clock, HTTP_DELAY_MS);
    if (!handler || !this.status.getState().isOnline)
      throw new HttpError('unreachable', `No response from ${host}`);
    const response = handler(request);
    if (response) return response;
    await waitForDelay(this.clock, request.timeoutMs);
    throw new HttpError('timeout', `No response from ${host}`);
  }

  createTcpHost(localHost: string): TcpNetwork {
    return {
      connect: async ({ host, port }) => {
        await waitForDelay(this.clock, TCP_DELAY_MS);
        const acceptSocket = this.tcpListeners.get(`${host}:${port}`);
        if (!acceptSocket || !this.status.getState().isOnline)
          throw new Error(`Could not connect to ${host}:${port}`);
        const client = new MemorySocket(this.clock, host);
        client.peer = new MemorySocket(this.clock, localHost);
        client.peer.peer = client;
        client.onClose(this.status.subscribe(({ isOnline }) => !isOnline && client.close()));
        acceptSocket(client.peer);
        return client;
      },
      listen: async (port, onConnection) => {
        const address = `${localHost}:${port}`;
        if (this.tcpListeners.has(address)) throw new Error(`Address ${address} is in use`);
        const closeEmitter = new Emitter();
        this.tcpListeners.set(address, (socket) => {
          socket.onClose(closeEmitter.subscribe(() => socket.close()));
          onConnection(socket);
        });
        closeEmitter.subscribe(() => this.tcpListeners.delete(address));
        return { port, close: () => closeEmitter.emit() };
      },
    };
  }
}
