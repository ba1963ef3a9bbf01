import type { Clock } from '../platform/Clock';
import type { Endpoint, UdpSocket } from '../platform/UdpSocket';

const CALLBACK_TIMEOUT_MS = 500;

export interface NativeUdpSocket {
  send(bytes: Uint8Array, destination: Endpoint, onSent: () => void): void;
  close(onClosed: () => void): void;
}

/**
 * Works around react-native-udp. Android sends from two threads, so each datagram waits for the
 * previous callback. On iOS a send error closes the socket and its callback never comes, so a
 * missing callback replaces the socket with a new one on the same port.
 */
export class OrderedUdpSocket implements UdpSocket {
  private queue: { bytes: Uint8Array; destination: Endpoint }[] = [];
  private flushPromise?: Promise<void>;
  private closePromise?: Promise<void>;

  constructor(
    private readonly clock: Clock,
    readonly localPort: number,
    private socket: NativeUdpSocket | undefined,
    private readonly bindSocket: () => Promise<NativeUdpSocket>,
  ) {}

  send(bytes: Uint8Array, destination: Endpoint): void {
    if (this.closePromise) return;
    this.queue.push({ bytes, destination });
    this.flushPromise ??= this.flushQueue();
  }

  close(): Promise<void> {
    // The native close drops queued datagrams, and fails when it is called twice.
    this.closePromise ??= Promise.resolve(this.flushPromise).then(() => this.closeNativeSocket());
    return this.closePromise;
  }

  private async flushQueue(): Promise<void> {
    for (let datagram = this.queue.shift(); datagram; datagram = this.queue.shift()) {
      if (await this.sendDatagram(datagram.bytes, datagram.destination)) continue;
      await this.closeNativeSocket();
      // They count as lost: the protocol repeats what matters, and the queue stays bounded.
      this.queue = [];
    }
    this.flushPromise = undefined;
  }

  private async sendDatagram(bytes: Uint8Array, destination: Endpoint): Promise<boolean> {
    this.socket ??= await this.bindSocket().catch(() => undefined);
    const { socket } = this;
    if (!socket) return false;
    return this.waitForCallback((onSent) => socket.send(bytes, destination, onSent));
  }

  private async closeNativeSocket(): Promise<void> {
    const { socket } = this;
    this.socket = undefined;
    if (socket) await this.waitForCallback((onClosed) => socket.close(onClosed));
  }

  /** Resolves to whether the operation called back in time. */
  private waitForCallback(startOperation: (callback: () => void) => void): Promise<boolean> {
    return new Promise((resolve) => {
      const cancelTimeout = this.clock.setTimeout(() => resolve(false), CALLBACK_TIMEOUT_MS);
      startOperation(() => {
        cancelTimeout();
        resolve(true);
      });
    });
  }
}
