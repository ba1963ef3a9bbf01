import { createStore } from 'zustand/vanilla';
import { startAudioPacing } from '../audio/startAudioPacing';
import type { CivClient } from '../civ/CivClient';
import { COMMAND } from '../civ/commands';
import { Emitter } from '../common/Emitter';
import { waitForState } from '../common/stores';
import type { CancelTimer, Clock } from '../platform/Clock';
import type { Lifecycle } from '../platform/system';
import type { RadioConnection } from '../radio/RadioConnection';
import type { RadioParameters } from '../radio/RadioParameters';
import type { RadioProfile } from '../radio/RadioProfile';
import { getTransmitFrequencyHz } from '../radio/RadioState';
import { waitForDelay } from '../scheduling/waitForDelay';
import { StorageError } from '../storage/Storage';
import { ReleaseSender } from './ReleaseSender';
import { TransmitRanges } from './TransmitRanges';
import type { TransmitRecovery } from './TransmitRecovery';
import { TransmitSetup } from './TransmitSetup';
import type {
  RefusalReason,
  ReleaseReason,
  TransmitNotice,
  TransmitOwner,
  TransmitRequest,
  TransmitState,
} from './transmitTypes';

const MAX_TRANSMIT_MS = 180_000;
const CONFIRMATION_TIMEOUT_MS = 1_000;

interface TransmitDependencies {
  civ: CivClient;
  clock: Clock;
  connection: RadioConnection;
  lifecycle: Lifecycle;
  parameters: RadioParameters;
  recovery: TransmitRecovery;
}

/** The only code that keys the radio. It serves one owner at a time. */
export class TransmitController {
  readonly store = createStore<TransmitState>(() => ({ phase: 'idle' }));
  private readonly noticeEmitter = new Emitter<TransmitNotice>();
  private readonly stopEmitter = new Emitter<ReleaseReason>();
  /** Reports each refusal and release, so that the screen can say why. */
  readonly onNotice = this.noticeEmitter.subscribe;
  /** Fires on every stop, also between transmissions, where a sequence must end too. */
  readonly onStop = this.stopEmitter.subscribe;

  readonly ranges: TransmitRanges;
  private readonly setup: TransmitSetup;
  private readonly releaseSender: ReleaseSender;
  private readonly refusalChecks: (() => RefusalReason | undefined)[] = [];
  private request?: TransmitRequest;
  /** The timers of the current transmission or release. */
  private cancelTimers: CancelTimer[] = [];
  /** Resolves when the radio's buffer no longer holds audio of a stopped transmission. */
  private bufferFlush?: Promise<void>;

  constructor(private readonly dependencies: TransmitDependencies) {
    const { civ, clock, connection, recovery } = dependencies;
    this.ranges = new TransmitRanges(civ, connection);
    this.setup = new TransmitSetup(civ, recovery);
    this.releaseSender = new ReleaseSender(clock, civ, () => this.handleReleaseConfirmed());

    civ.onAttach(() => {
      if (this.profile && recovery.getRecord(this.profile.id).isReleasePending) this.sendRelease();
    });
    connection.onLinkChange((link, previousLink) => {
      if (link === 'lost') this.stop('linkLost');
      if (link === 'idle') this.abandonRelease();
      // Undoes what a crash or a lost link left behind.
      if (link === 'connected' && previousLink === 'connecting') void this.restoreAfterRelease();
    });
    connection.addDisconnectTask(() => {
      this.stop('disconnected');
      return this.restoreAfterRelease();
    });
  }

  /** Keys the radio, or returns why not. A repeated request by the owner changes nothing. */
  start(request: TransmitRequest): RefusalReason | undefined {
    const { owner, timeoutMs = MAX_TRANSMIT_MS } = request;
    const { profile } = this;
    if (this.request?.owner === owner) return undefined;
    const refusal = this.findRefusal(request.signalOffsetHz);
    if (refusal || !profile) return this.refuse(owner, refusal ?? 'notConnected');

    const { clock } = this.dependencies;
    const limitMs = Math.min(timeoutMs, MAX_TRANSMIT_MS);
    // A copy, so that each transmission has its own identity even if the caller reuses request.
    const activeRequest = { ...request };
    this.request = activeRequest;
    this.cancelTimers.push(clock.setTimeout(() => this.stop('timeout'), limitMs));
    this.store.setState({ phase: 'keying', owner, timeoutAtMs: clock.getMonotonicMs() + limitMs });
    this.keyRadio(activeRequest, profile).catch((error: unknown) => {
      if (this.request !== activeRequest) return;
      this.stop(error instanceof StorageError ? 'storageFailed' : 'keyingFailed');
    });
    return undefined;
  }

  /** Reports a refusal, also one that the owner has decided itself. */
  refuse(owner: TransmitOwner, reason: RefusalReason): RefusalReason {
    this.noticeEmitter.emit({ type: 'refused', reason, owner });
    return reason;
  }

  /** Registers a further condition under which start refuses. */
  addRefusalCheck(findRefusal: () => RefusalReason | undefined): void {
    this.refusalChecks.push(findRefusal);
  }

  /** Returns why start would now refuse a request with signalOffsetHz. */
  findRefusal(signalOffsetHz = 0): RefusalReason | undefined {
    const { connection, lifecycle, parameters } = this.dependencies;
    const { link, isUnstable, isDisconnecting } = connection.store.getState();
    const { phase, lockout } = this.store.getState();
    const frequencyHz = getTransmitFrequencyHz(parameters.store.getState());
    // The frequency is 0 until its first read.
    if (link !== 'connected' || isDisconnecting || frequencyHz === 0) return 'notConnected';
    if (!connection.model?.transmitter) return 'noTransmitter';
    if (lifecycle.getState() === 'background') return 'background';
    if (lockout) return 'lockedOut';
    if (isUnstable) return 'unstableLink';
    if (!this.ranges.containsFrequency(frequencyHz)) return 'outOfRange';
    if (!this.ranges.containsFrequency(frequencyHz + signalOffsetHz)) return 'outOfRange';
    if (phase !== 'idle') return 'busy';
    return this.refusalChecks.map((findRefusal) => findRefusal()).find(Boolean);
  }

  /** Ends the transmission of owner normally. One with audio finishes when its source ends. */
  finish(owner: TransmitOwner): void {
    if (this.request?.owner === owner) this.release('completed');
  }

  /** The safety release: stops at once, whoever the owner is, and ends every sequence. */
  stop(reason: Exclude<ReleaseReason, 'completed'>): void {
    if (reason === 'timeout' || reason === 'highSwr') this.store.setState({ lockout: reason });
    if (this.request) {
      this.release(reason);
    } else if (
      reason === 'stopped' &&
      this.dependencies.parameters.store.getState().isTransmitting
    ) {
      // The operator's Stop also releases a radio that was keyed at its own panel.
      this.sendRelease();
    }
    this.stopEmitter.emit(reason);
  }

  acknowledgeLockout(): void {
    this.store.setState({ lockout: undefined });
  }

  private get profile(): RadioProfile | undefined {
    return this.dependencies.connection.store.getState().profile;
  }

  private async keyRadio(request: TransmitRequest, profile: RadioProfile): Promise<void> {
    const { civ, clock, connection, parameters, recovery } = this.dependencies;
    const { audioSource, keyCommand = COMMAND.pttOn } = request;
    const isPrepared = await this.setup.prepareRadio(profile, audioSource !== undefined);
    await this.bufferFlush;
    if (this.request !== request) return;
    if (!isPrepared) return this.stop('setupFailed');

    recovery.updateRecord(profile.id, { isReleasePending: true });
    const result = await civ.write(keyCommand, { role: 'key' });
    if (this.request !== request) return;
    if (result.status !== 'ok') return this.stop('keyingFailed');

    if (audioSource) {
      const onDrained = (): void => this.finish(request.owner);
      this.cancelTimers.push(startAudioPacing(clock, audioSource, connection, onDrained));
    }
    parameters.applyReportedValue('isTransmitting', true);
    this.store.setState({ phase: 'transmitting' });
    request.onKeyed?.();
  }

  private release(reason: ReleaseReason): void {
    const { request } = this;
    if (!request) return;
    this.request = undefined;
    if (request.audioSource && reason !== 'completed') {
      const { clock, connection } = this.dependencies;
      this.bufferFlush = waitForDelay(clock, 2 * connection.transmitDelayMs);
    }
    this.sendRelease();
    request.onRelease?.(reason);
    this.noticeEmitter.emit({ type: 'released', reason, owner: request.owner });
  }

  private sendRelease(): void {
    const { clock, connection } = this.dependencies;
    this.clearTimers();
    this.releaseSender.start();
    this.cancelTimers.push(
      clock.setTimeout(
        () => this.store.setState({ phase: 'unconfirmed' }),
        CONFIRMATION_TIMEOUT_MS,
      ),
    );
    const phase = connection.store.getState().link === 'lost' ? 'unconfirmed' : 'releasing';
    this.store.setState({ phase, owner: undefined, timeoutAtMs: undefined });
  }

  private handleReleaseConfirmed(): void {
    const { parameters, recovery } = this.dependencies;
    this.clearTimers();
    if (this.profile) recovery.clearPendingRelease(this.profile.id);
    parameters.applyReportedValue('isTransmitting', false);
    this.store.setState({ phase: 'idle' });
  }

  /** Without a transport nothing can be sent. isReleasePending stays set for the next connection. */
  private abandonRelease(): void {
    this.stop('disconnected');
    this.clearTimers();
    this.releaseSender.stop();
    this.store.setState({ phase: 'idle' });
  }

  private async restoreAfterRelease(): Promise<void> {
    await waitForState(this.store, ({ phase }) => phase !== 'releasing');
    if (this.profile && !this.request) await this.setup.restoreRadio(this.profile);
  }

  private clearTimers(): void {
    this.cancelTimers.forEach((cancelTimer) => cancelTimer());
    this.cancelTimers = [];
  }
}
