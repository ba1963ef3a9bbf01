import { Emitter } from '../common/Emitter';
import type { TcpNetwork, TcpSocket } from '../platform/TcpSocket';

/** iOS truncates it to whole seconds. */
const CONNECT_TIMEOUT_MS = 10_000;

interface NetSocket {
  remoteAddress?: string;
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  on(event: 'end' | 'error' | 'close', listener: (cause?: unknown) => void): unknown;
  write(bytes: Uint8Array): unknown;
  end(bytes: Uint8Array): unknown;
  destroy(): unknown;
}

interface NetServer {
  on(event: 'error', listener: (error: Error) => void): unknown;
  listen(options: { port: number; host: string }, onListening: () => void): unknown;
  address(): { port: number } | string | null;
  close(): unknown;
}

/** The part of Node's net module that react-native-tcp-socket implements too. */
export interface NetModule {
  createConnection(
    options: { host: string; port: number; connectTimeout: number },
    onConnect: () => void,
  ): NetSocket;
  createServer(options: { noDelay: boolean }, onConnection: (socket: NetSocket) => void): NetServer;
}

function wrapSocket(socket: NetSocket): TcpSocket {
  const dataEmitter = new Emitter<Uint8Array>();
  const closeEmitter = new Emitter();
  // On Android, a call on a closed socket throws in native code and ends the app.
  let isClosed = false;
  const markClosed = (): void => {
    if (isClosed) return;
    isClosed = true;
    closeEmitter.emit();
  };
  for (const event of ['end', 'error', 'close'] as const) socket.on(event, markClosed);
  socket.on('data', (data) => {
    if (!isClosed && typeof data !== 'string') dataEmitter.emit(new Uint8Array(data));
  });
  return {
    remoteHost: socket.remoteAddress ?? '',
    onData: dataEmitter.subscribe,
    onClose: closeEmitter.subscribe,
    write(bytes) {
      if (!isClosed) socket.write(bytes);
    },
    close(finalBytes) {
      if (isClosed) return;
      if (finalBytes) socket.end(finalBytes);
      else socket.destroy();
      markClosed();
    },
  };
}

/** Servers listen on the local address listenHost. */
export function createTcpNetwork(net: NetModule, listenHost: string): TcpNetwork {
  return {
    connect: (destination) =>
      new Promise((resolve, reject) => {
        const socket = net.createConnection(
          { ...destination, connectTimeout: CONNECT_TIMEOUT_MS },
          () => resolve(wrapSocket(socket)),
        );
        socket.on('error', reject);
      }),

    listen: (port, onConnection) =>
      new Promise((resolve, reject) => {
        const clients = new Set<TcpSocket>();
        const server = net.createServer({ noDelay: true }, (socket) => {
          const client = wrapSocket(socket);
          clients.add(client);
          client.onClose(() => clients.delete(client));
          onConnection(client);
        });
        // On Android a second close throws in native code, and closing leaves the clients open.
        let isClosed = false;
        const close = (): void => {
          if (isClosed) return;
          isClosed = true;
          clients.forEach((client) => client.close());
          server.close();
        };
        server.on('error', reject);
        server.listen({ port, host: listenHost }, () => {
          resolve({ port: (server.address() as { port: number }).port, close });
        });
      }),
  };
}
