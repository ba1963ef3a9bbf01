import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { watchStore } from '../common/stores';
import type { CancelTimer } from '../platform/Clock';
import type { Platform } from '../platform/Platform';
import type { TcpServer, TcpSocket } from '../platform/TcpSocket';
import type { PreferenceStore, Storage } from '../storage/Storage';
import { type CatApproval, type CatPreferences, openCatPreferences } from './catPreferences';
import { CatRadio, type CatRadioDependencies } from './CatRadio';
import { CatSession } from './CatSession';

const LISTEN_RETRY_MS = 2_000;
/** The native close is asynchronous, so the same port is not free at once. */
const REOPEN_DELAY_MS = 250;
/** Programs poll about once a second, so a client that is silent this long has probably vanished. */
const CLIENT_SILENCE_TIMEOUT_MS = 30_000;

export interface CatDependencies extends CatRadioDependencies {
  platform: Pick<Platform, 'clock' | 'lifecycle' | 'networkStatus' | 'tcp'>;
  storage: Storage;
}

export interface CatState {
  status: 'off' | 'listening' | 'portInUse';
  /** The address of the connected client, once it is approved. */
  clientHost?: string;
  /** The address that the operator is asked about. The question outlasts the connection. */
  pendingHost?: string;
  /** The last address that was refused because of the connected client. */
  refusedHost?: string;
}

/** Serves Hamlib's rigctld protocol to one approved client at a time. */
export class CatServer {
  readonly store = createStore<CatState>(() => ({ status: 'off' }));
  readonly preferences: PreferenceStore<CatPreferences>;

  private server?: TcpServer;
  private session?: CatSession;
  /** They are not asked about again until the server is switched off and on. */
  private readonly deniedHosts = new Set<string>();
  /** Chains the changes of the listening socket, so that two never overlap. */
  private pendingChange = Promise.resolve();
  private cancelRetry?: CancelTimer;

  constructor(private readonly dependencies: CatDependencies) {
    const { lifecycle, networkStatus } = dependencies.platform;
    this.preferences = openCatPreferences(dependencies.storage);
    watchStore(
      this.preferences,
      ({ catEnabled, catPort }) => catEnabled && catPort,
      () => this.handleSettingsChange(),
    );
    watchStore(
      networkStatus,
      (state) => state.localAddress,
      (_, previousAddress) => this.handleNetworkChange(previousAddress),
    );
    // iOS takes the listening socket from a suspended app without telling it.
    lifecycle.onChange((state) => {
      if (state !== 'active' || !this.server || this.session) return;
      this.stopListening();
      this.scheduleListening(REOPEN_DELAY_MS);
    });
    if (this.preferences.getState().catEnabled) this.restartListening();
  }

  approveHost(host: string): void {
    if (!this.isApproved(host)) {
      const { approvals } = this.preferences.getState();
      this.preferences.update({
        approvals: [...approvals, { host, localAddress: this.localAddress }],
      });
    }
    this.store.setState({ pendingHost: undefined });
    this.authorizeSession();
  }

  denyHost(host: string): void {
    this.deniedHosts.add(host);
    this.disconnectHost(host);
    this.store.setState({ pendingHost: undefined });
    this.authorizeSession();
  }

  /** The operator is asked again when the host next connects. */
  revokeApproval(approval: CatApproval): void {
    const { approvals } = this.preferences.getState();
    this.preferences.update({ approvals: approvals.filter((item) => !shallow(item, approval)) });
    if (!this.isApproved(approval.host)) this.disconnectHost(approval.host);
  }

  private get localAddress(): string | undefined {
    return this.dependencies.platform.networkStatus.getState().localAddress;
  }

  private isApproved(host: string): boolean {
    const { approvals } = this.preferences.getState();
    return approvals.some((item) => item.host === host && item.localAddress === this.localAddress);
  }

  private disconnectHost(host: string): void {
    if (this.session?.socket.remoteHost === host) this.session.socket.close();
  }

  private handleNetworkChange(previousAddress: string | undefined): void {
    // A client on the previous network cannot close its socket any more, and may hold PTT.
    if (previousAddress || !this.session?.isApproved) this.session?.socket.close();
    this.store.setState({ pendingHost: undefined });
  }

  private handleSettingsChange(): void {
    this.stopListening();
    this.deniedHosts.clear();
    this.store.setState({ status: 'off' }, true);
    this.restartListening();
  }

  private stopListening(): void {
    this.cancelRetry?.();
    this.server?.close();
    this.server = undefined;
  }

  private scheduleListening(delayMs: number): void {
    const { clock } = this.dependencies.platform;
    this.cancelRetry = clock.setTimeout(() => this.restartListening(), delayMs);
  }

  private restartListening(): void {
    this.pendingChange = this.pendingChange.then(async () => {
      const { tcp } = this.dependencies.platform;
      const { catEnabled, catPort } = this.preferences.getState();
      this.stopListening();
      if (!catEnabled) return this.store.setState({ status: 'off' });
      try {
        this.server = await tcp.listen(catPort, (socket) => this.handleConnection(socket));
        this.store.setState({ status: 'listening' });
      } catch {
        this.store.setState({ status: 'portInUse' });
        this.scheduleListening(LISTEN_RETRY_MS);
      }
    });
  }

  private handleConnection(socket: TcpSocket): void {
    const host = socket.remoteHost;
    if (this.deniedHosts.has(host)) {
      socket.close();
    } else if (this.hasActiveClient()) {
      socket.close();
      this.store.setState({ refusedHost: host });
    } else if (this.session && !this.isApproved(host)) {
      // Only an approved client may take the place of another.
      socket.close();
      this.requestApproval(host);
    } else {
      this.session?.socket.close();
      this.startSession(socket);
    }
  }

  private hasActiveClient(): boolean {
    if (!this.session?.isApproved) return false;
    const silenceMs = this.dependencies.platform.clock.getMonotonicMs() - this.session.lastDataAtMs;
    return silenceMs < CLIENT_SILENCE_TIMEOUT_MS;
  }

  private startSession(socket: TcpSocket): void {
    const { dependencies } = this;
    this.session = new CatSession(dependencies.platform.clock, socket, new CatRadio(dependencies));
    socket.onClose(() => {
      this.session = undefined;
      this.store.setState({ clientHost: undefined, refusedHost: undefined });
    });
    this.authorizeSession();
  }

  private authorizeSession(): void {
    if (!this.session) return;
    const host = this.session.socket.remoteHost;
    if (!this.isApproved(host)) return this.requestApproval(host);
    this.session.approve();
    this.store.setState({ clientHost: host });
  }

  /** An open question keeps its address, which must not change under the operator's finger. */
  private requestApproval(host: string): void {
    this.store.setState(({ pendingHost = host }) => ({ pendingHost }));
  }
}
