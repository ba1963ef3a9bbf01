import type { CivClient } from '../civ/CivClient';
import { CONTROLLER_ADDRESS, encodeFrame } from '../civ/frames';
import type { Unsubscribe } from '../common/Emitter';
import type { Clock } from '../platform/Clock';
import { ConnectionError, type RadioTransport } from '../transport/RadioTransport';
import { identifyRadio } from './identifyRadio';
import type { RadioProfile } from './RadioProfile';

const IDENTITY_TIMEOUT_MS = 2_500;
const WAKE_TIMEOUT_MS = 10_000;
const POWER_ON_COMMAND = [0x18, 0x01];
/** An IC-9700 may need this many preamble bytes before the command to notice it. */
const WAKE_PREAMBLE = new Uint8Array(150).fill(0xfe);

export interface AttemptDependencies {
  clock: Clock;
  civ: CivClient;
  createTransport(profile: RadioProfile): Promise<RadioTransport>;
}

/** Opens a transport up to the radio's first answer, and owns that transport until close. */
export class ConnectionAttempt {
  transport?: RadioTransport;
  private subscriptions: Unsubscribe[] = [];
  private pendingClose = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly dependencies: AttemptDependencies,
    private readonly profile: RadioProfile,
    private readonly subscribe: (transport: RadioTransport) => Unsubscribe[],
  ) {}

  /** Rejects with ConnectionError. With shouldWake, it switches on a radio that is in standby. */
  async open(shouldWake: boolean): Promise<RadioTransport> {
    const { civAddress } = this.profile;
    const wakeFrame = shouldWake
      ? encodeFrame(civAddress, CONTROLLER_ADDRESS, POWER_ON_COMMAND)
      : undefined;
    const firstTransport = await this.openTransport(wakeFrame);
    if (firstTransport) return firstTransport;
    if (this.transport?.announcedCivAddress !== civAddress) {
      throw new ConnectionError('civSilent', `No reply from civAddress ${civAddress}`);
    }

    // CI-V state left by a stale session looks like standby too, until a clean disconnect clears it.
    await this.closeTransport();
    const secondTransport = await this.openTransport(
      wakeFrame && Uint8Array.of(...WAKE_PREAMBLE, ...wakeFrame),
    );
    if (secondTransport) return secondTransport;
    throw new ConnectionError(shouldWake ? 'wakeFailed' : 'standby', 'No identity after a login');
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.closeTransport();
  }

  /** Resolves to undefined when the transport connects but the radio does not identify itself. */
  private async openTransport(wakeFrame?: Uint8Array): Promise<RadioTransport | undefined> {
    const { civ, clock, createTransport } = this.dependencies;
    const { profile } = this;
    const transport = await createTransport(profile);
    this.throwIfClosed();
    this.transport = transport;
    this.subscriptions = this.subscribe(transport);
    await transport.connect(profile);
    this.throwIfClosed();
    civ.attach(transport, profile.civAddress);
    if (wakeFrame) transport.send(wakeFrame);
    const timeoutMs = wakeFrame ? WAKE_TIMEOUT_MS : IDENTITY_TIMEOUT_MS;
    return (await identifyRadio(clock, civ, profile, timeoutMs)) ? transport : undefined;
  }

  private closeTransport(): Promise<void> {
    const { transport } = this;
    if (transport) {
      this.transport = undefined;
      this.subscriptions.forEach((unsubscribe) => unsubscribe());
      this.dependencies.civ.detach();
      this.pendingClose = transport.close();
    }
    return this.pendingClose;
  }

  private throwIfClosed(): void {
    if (this.isClosed) throw new ConnectionError('cancelled', 'The attempt was closed');
  }
}
