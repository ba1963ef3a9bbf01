import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../common/Emitter';
import type { CancelTimer, Clock } from '../platform/Clock';
import { type BluetoothDevice, BluetoothError, type BluetoothScanner } from '../platform/MidiHost';

const CONNECT_TIMEOUT_MS = 15_000;

export type BluetoothProblem = BluetoothError['code'] | 'connectTimeout';

export interface BluetoothSearchState {
  results: readonly BluetoothDevice[];
  connectingAddress?: string;
  problem?: BluetoothProblem;
}

/** Finds Bluetooth MIDI devices, and connects the one that the operator picks. */
export class BluetoothSearch {
  readonly store = createStore<BluetoothSearchState>(() => ({ results: [] }));
  /** Resolves to the function that stops the scan, once the permission prompt has been answered. */
  private scan: Promise<Unsubscribe | void> = Promise.resolve();
  private cancelConnectTimeout?: CancelTimer;

  constructor(
    private readonly clock: Clock,
    private readonly scanner: BluetoothScanner,
  ) {}

  startScan(): void {
    this.stopScan();
    this.store.setState({ results: [] }, true);
    this.scan = this.scan
      .then(() => this.scanner.startScan((device) => this.addResult(device)))
      .catch((error: unknown) =>
        this.store.setState({
          problem: error instanceof BluetoothError ? error.code : 'poweredOff',
        }),
      );
  }

  stopScan(): void {
    this.cancelConnectTimeout?.();
    this.scan = this.scan.then((stopScan) => stopScan?.());
  }

  connectDevice(address: string): void {
    this.cancelConnectTimeout?.();
    this.cancelConnectTimeout = this.clock.setTimeout(
      () => this.store.setState({ connectingAddress: undefined, problem: 'connectTimeout' }),
      CONNECT_TIMEOUT_MS,
    );
    this.store.setState({ connectingAddress: address, problem: undefined });
    this.scanner.connectDevice(address);
  }

  private addResult(device: BluetoothDevice): void {
    const { results } = this.store.getState();
    if (results.some(({ address }) => address === device.address)) return;
    this.store.setState({ results: [...results, device] });
  }
}
