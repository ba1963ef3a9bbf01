export interface WifiRouting {
  /** Such as "192.168.59.2/24", while the phone is on a Wi-Fi that is not its default network. */
  getSecondaryWifiSubnet(): string | null;
  /** Applies to each socket that the process creates meanwhile, for the life of that socket. */
  setBoundToSecondaryWifi(isBound: boolean): void;
}

function parseAddress(address: string): number {
  return address.split('.').reduce((value, octet) => value * 256 + Number(octet), 0);
}

/** A host name parses to NaN, and so is in no subnet. */
function containsHost(subnet: string, host: string): boolean {
  const [address, prefixLength] = subnet.split('/');
  const size = 2 ** (32 - Number(prefixLength));
  return Math.floor(parseAddress(host) / size) === Math.floor(parseAddress(address) / size);
}

/**
 * Android keeps routing over mobile data while its Wi-Fi has no Internet, as on an IC-705's own
 * access point. This puts the sockets for such a radio on the Wi-Fi, and leaves all others alone.
 */
export class WifiBinder {
  private pendingCount = 0;

  constructor(private readonly routing: WifiRouting | null) {}

  async openSocketTo<TSocket>(
    host: string | undefined,
    openSocket: () => Promise<TSocket>,
  ): Promise<TSocket> {
    const { routing } = this;
    if (!routing || host === undefined) return openSocket();
    const subnet = routing.getSecondaryWifiSubnet();
    if (!subnet || !containsHost(subnet, host)) return openSocket();

    if (this.pendingCount++ === 0) routing.setBoundToSecondaryWifi(true);
    try {
      return await openSocket();
    } finally {
      if (--this.pendingCount === 0) routing.setBoundToSecondaryWifi(false);
    }
  }
}
