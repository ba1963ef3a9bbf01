import { Emitter } from '../../src/services/common/Emitter';
import type { Clock } from '../../src/services/platform/Clock';
import type { DatagramListener, Endpoint, UdpNetwork } from '../../src/services/platform/UdpSocket';
import { SeededRandom } from './SeededRandom';

const FIRST_EPHEMERAL_PORT = 52_000;

/** Applies to each direction. */
export interface NetworkProfile {
  delayMs: number;
  /** The mean of an exponential extra delay, which also reorders datagrams. */
  jitterMs: number;
  lossRatio: number;
  /** Datagrams sent during a stall are held until it ends. */
  stall?: { intervalMs: number; durationMs: number };
}

export const NETWORK_PROFILES = {
  lan: { delayMs: 2, jitterMs: 1, lossRatio: 0 },
  wifi: { delayMs: 4, jitterMs: 4, lossRatio: 0.02 },
  lte: {
    delayMs: 50,
    jitterMs: 15,
    lossRatio: 0.03,
    stall: { intervalMs: 20_000, durationMs: 300 },
  },
} satisfies Record<string, NetworkProfile>;

export interface Datagram {
  bytes: Uint8Array;
  source: Endpoint;
  destination: Endpoint;
}

/** UDP between simulated hosts, with seeded loss, delay and reordering. */
export class MemoryNetwork {
  private readonly sendEmitter = new Emitter<Datagram>();
  /** A listener may rewrite the datagram, as a router does. */
  readonly onSend = this.sendEmitter.subscribe;

  profile: NetworkProfile = NETWORK_PROFILES.lan;
  /** Sees each datagram as it is sent, and returns true to drop it. */
  shouldDrop?: (datagram: Datagram) => boolean;

  private readonly listeners = new Map<string, DatagramListener>();
  /** By the name that createHost was given. */
  private readonly addresses = new Map<string, string>();
  private readonly random: SeededRandom;
  private nextPort = FIRST_EPHEMERAL_PORT;

  constructor(
    private readonly clock: Clock,
    seed = 1,
  ) {
    this.random = new SeededRandom(seed);
  }

  createHost(host: string): UdpNetwork {
    const getAddress = (): string => this.addresses.get(host) ?? host;
    return {
      openSocket: async (onDatagram, localPort = this.nextPort++) => {
        const getSource = (): Endpoint => ({ host: getAddress(), port: localPort });
        const key = getEndpointKey(getSource());
        if (this.listeners.has(key)) throw new Error(`Address ${key} is in use`);
        this.listeners.set(key, onDatagram);
        return {
          localPort,
          send: (bytes, destination) =>
            this.sendDatagram({ bytes: bytes.slice(), source: getSource(), destination }),
          close: async () => void this.listeners.delete(getEndpointKey(getSource())),
        };
      },
    };
  }

  /** Gives host a new address, as another network does. Its sockets stay open. */
  moveHost(host: string, address: string): void {
    const oldPrefix = `${this.addresses.get(host) ?? host}:`;
    this.addresses.set(host, address);
    for (const [key, listener] of [...this.listeners]) {
      if (!key.startsWith(oldPrefix)) continue;
      this.listeners.delete(key);
      this.listeners.set(key.replace(oldPrefix, `${address}:`), listener);
    }
  }

  sendDatagram(datagram: Datagram): void {
    const { delayMs, jitterMs, lossRatio } = this.profile;
    this.sendEmitter.emit(datagram);
    if (this.shouldDrop?.(datagram) || this.random.getFraction() < lossRatio) return;
    this.clock.setTimeout(
      () =>
        this.listeners.get(getEndpointKey(datagram.destination))?.(datagram.bytes, datagram.source),
      this.getRemainingStallMs() + delayMs + this.random.getExponential(jitterMs),
    );
  }

  countOpenSockets(host: string): number {
    return [...this.listeners.keys()].filter((key) => key.startsWith(`${host}:`)).length;
  }

  private getRemainingStallMs(): number {
    const { stall } = this.profile;
    if (!stall) return 0;
    const remainingMs = stall.intervalMs - (this.clock.getMonotonicMs() % stall.intervalMs);
    return remainingMs <= stall.durationMs ? remainingMs : 0;
  }
}

function getEndpointKey({ host, port }: Endpoint): string {
  return `${host}:${port}`;
}
