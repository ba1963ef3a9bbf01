import type { Subscribe } from '../common/Emitter';
import type { Endpoint } from './UdpSocket';

export interface TcpSocket {
  readonly remoteHost: string;
  /** Does nothing once the socket is closed. */
  write(bytes: Uint8Array): void;
  /** Sends finalBytes first. Earlier writes that are still queued may be dropped. */
  close(finalBytes?: Uint8Array): void;
  onData: Subscribe<Uint8Array>;
  /** Fires once, whichever side or error closed the socket. */
  onClose: Subscribe;
}

export interface TcpServer {
  readonly port: number;
  /** Also closes every accepted socket. */
  close(): void;
}

export interface TcpNetwork {
  connect(destination: Endpoint): Promise<TcpSocket>;
  /** Rejects when port is in use. */
  listen(port: number, onConnection: (socket: TcpSocket) => void): Promise<TcpServer>;
}
