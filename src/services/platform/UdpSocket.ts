export interface Endpoint {
  host: string;
  port: number;
}

export interface UdpSocket {
  readonly localPort: number;
  /** Sends in call order. A failure is indistinguishable from loss. Do not modify bytes afterwards. */
  send(bytes: Uint8Array, destination: Endpoint): void;
  /** Resolves after the queued datagrams have been sent. */
  close(): Promise<void>;
}

/** sender.host is a numeric address. The listener owns bytes. */
export type DatagramListener = (bytes: Uint8Array, sender: Endpoint) => void;

export interface UdpNetwork {
  /** Binds to localPort, or else to a free port, on the network that reaches remoteHost. */
  openSocket(
    onDatagram: DatagramListener,
    localPort?: number,
    remoteHost?: string,
  ): Promise<UdpSocket>;
}
