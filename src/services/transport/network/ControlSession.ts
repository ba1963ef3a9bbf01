import { createDataView } from '../../common/bytes';
import { Emitter } from '../../common/Emitter';
import type { CancelTimer } from '../../platform/Clock';
import { ConnectionError, type RadioHolder, UNSTABLE_SILENCE_MS } from '../RadioTransport';
import {
  type Capabilities,
  type ControlMessage,
  type Credentials,
  decodeControlMessage,
  encodeLogin,
  encodeStreamRelease,
  encodeStreamRequest,
  encodeTokenPacket,
  REQUEST_TYPE,
  type RequestHeader,
  RESULT,
  type StreamRequest,
} from './controlPackets';
import { ExchangeRunner } from './ExchangeRunner';
import { PacketStream, type StreamContext, type StreamIdentity } from './PacketStream';

const CLIENT_NAME = 'Fardial';
const STREAM_OPTIONS = {
  isOrdered: true,
  firstSequence: 1,
  shouldSendIdles: true,
  maxResendAgeMs: Infinity,
};
const REPLY_TIMEOUT_MS = 5_000;
const TOKEN_REQUEST_RETRY_INTERVAL_MS = 1_000;
const STREAM_REQUEST_RETRY_INTERVAL_MS = 3_000;
const STREAM_REQUEST_TIMEOUT_MS = 14_000;
/** The radio ends a session this long after the last renewal that it accepted. */
export const TOKEN_LIFETIME_MS = 90_000;
/** Leaves at least 70 s of the lifetime, so that a session outlasts a one-minute outage. */
export const RENEWAL_INTERVAL_MS = 20_000;
const RENEWAL_RETRY_INTERVAL_MS = 3_000;
const RENEWAL_CHECK_INTERVAL_MS = 250;
const PROBE_SILENCE_MS = 3_000;
const LOGOUT_TIMEOUT_MS = 600;

export interface StreamPorts {
  civPort: number;
  audioPort: number;
}

/** Everything that is needed to log out of a session after its socket is gone. */
export interface SessionRecord {
  stream: StreamIdentity;
  header: RequestHeader;
  radioIdentity: number[];
}

/** The conversation on the control stream: login, token, stream request and logout. */
export class ControlSession {
  private readonly messageEmitter = new Emitter<ControlMessage>();
  private readonly endEmitter = new Emitter<'closed' | 'expired'>();
  private readonly recordEmitter = new Emitter<SessionRecord>();
  /** The radio has withdrawn the token or the streams. */
  readonly onEnd = this.endEmitter.subscribe;
  /** Fires when the streams are granted, and at each renewal. */
  readonly onRecord = this.recordEmitter.subscribe;

  readonly stream: PacketStream;
  /** Set while the radio says that its streams are taken. */
  holder?: RadioHolder;

  private readonly exchanges: ExchangeRunner;
  private header: RequestHeader;
  private isLoggedIn = false;
  private grantedIdentity?: Uint8Array;
  private renewedAtMs = 0;
  private nextRenewalAtMs = 0;
  /** When the oldest unanswered renewal was sent. */
  private renewalSentAtMs?: number;
  private cancelRenewals?: CancelTimer;

  constructor(private readonly context: StreamContext) {
    const tokenRequestId = createDataView(context.random.getBytes(2)).getUint16(0) || 1;
    this.header = { innerSequence: 0, tokenRequestId, token: 0 };
    this.exchanges = new ExchangeRunner(context.clock);
    this.stream = new PacketStream(context, STREAM_OPTIONS);
    this.stream.onPacket(({ datagram }) => {
      const message = decodeControlMessage(datagram);
      if (message) this.handleMessage(message);
    });
  }

  get isExpired(): boolean {
    return this.context.clock.getMonotonicMs() - this.renewedAtMs >= TOKEN_LIFETIME_MS;
  }

  /** A radio need not send idles here, as long as it answers pings and renewals. */
  get silenceMs(): number {
    const nowMs = this.context.clock.getMonotonicMs();
    const isRenewalOverdue = nowMs - (this.renewalSentAtMs ?? nowMs) >= UNSTABLE_SILENCE_MS;
    return this.stream.isReachable && !isRenewalOverdue ? 0 : this.stream.silenceMs;
  }

  async logIn(credentials: Credentials): Promise<Capabilities> {
    const response = await this.exchanges.run({
      sendRequest: () =>
        this.stream.sendTracked(encodeLogin(this.takeHeader(), credentials, CLIENT_NAME)),
      onEvent: this.messageEmitter.subscribe,
      selectReply: (message) => (message.type === 'loginResponse' ? message : undefined),
      timeoutMs: REPLY_TIMEOUT_MS,
    });
    if (!response) throw new ConnectionError('loginTimeout', 'No login response');
    if (response.result !== RESULT.success) {
      const code = response.result === RESULT.wrongCredentials ? 'loginRefused' : 'radioBusy';
      throw new ConnectionError(code, `Login result 0x${response.result.toString(16)}`);
    }
    this.header.token = response.token;
    this.isLoggedIn = true;

    const capabilities = await this.exchanges.run({
      sendRequest: () => this.sendTokenPacket(REQUEST_TYPE.tokenRequest),
      onEvent: this.messageEmitter.subscribe,
      selectReply: (message) =>
        message.type === 'capabilities' ? message.capabilities : undefined,
      retryIntervalMs: TOKEN_REQUEST_RETRY_INTERVAL_MS,
      timeoutMs: REPLY_TIMEOUT_MS,
    });
    if (!capabilities) throw new ConnectionError('loginTimeout', 'No reply to the token request');
    return capabilities;
  }

  async requestStreams(request: StreamRequest): Promise<StreamPorts> {
    const status = await this.exchanges.run({
      sendRequest: () => this.stream.sendTracked(encodeStreamRequest(this.takeHeader(), request)),
      onEvent: this.messageEmitter.subscribe,
      selectReply: (message) => {
        if (message.type !== 'status') return undefined;
        const isRadioStarting = message.result === RESULT.success && message.civPort === 0;
        return isRadioStarting ? undefined : message;
      },
      retryIntervalMs: STREAM_REQUEST_RETRY_INTERVAL_MS,
      timeoutMs: STREAM_REQUEST_TIMEOUT_MS,
    });
    if (!status) throw new ConnectionError('loginTimeout', 'No ports for the stream request');
    if (status.result !== RESULT.success) {
      throw new ConnectionError('radioBusy', `Stream result 0x${status.result.toString(16)}`);
    }
    this.grantedIdentity = request.capabilities.radioIdentity;
    this.recordRenewal(this.grantedIdentity);
    this.cancelRenewals = this.context.clock.setInterval(
      () => this.renewIfDue(),
      RENEWAL_CHECK_INTERVAL_MS,
    );
    return status;
  }

  /** Resolves when the radio announces that its streams are free, or after timeoutMs. */
  async waitUntilFree(timeoutMs: number): Promise<void> {
    await this.exchanges.run({
      onEvent: this.messageEmitter.subscribe,
      selectReply: (message) => (message.type === 'notice' && !message.isBusy) || undefined,
      timeoutMs,
    });
  }

  /** Takes over the login of an earlier session, so that logOut ends it. */
  adoptLogin({ header, radioIdentity }: SessionRecord): void {
    this.header = header;
    this.grantedIdentity = Uint8Array.from(radioIdentity);
    this.isLoggedIn = true;
  }

  /** Rejects the pending and all later requests, except logOut. */
  abortRequests(): void {
    this.cancelRenewals?.();
    this.exchanges.abort();
  }

  /** Releases the streams and the token, and resolves to whether the radio confirmed that. */
  async logOut(): Promise<boolean> {
    if (!this.isLoggedIn) return false;
    if (this.grantedIdentity) {
      this.stream.sendTracked(encodeStreamRelease(this.takeHeader(), this.grantedIdentity));
      this.grantedIdentity = undefined;
    }
    const reply = await new ExchangeRunner(this.context.clock).run({
      sendRequest: () => this.sendTokenPacket(REQUEST_TYPE.tokenRemoval),
      onEvent: this.messageEmitter.subscribe,
      selectReply: (message) => findResult(message, REQUEST_TYPE.tokenRemoval),
      timeoutMs: LOGOUT_TIMEOUT_MS,
    });
    return reply !== undefined;
  }

  private handleMessage(message: ControlMessage): void {
    if (message.type === 'notice') {
      const holder = { name: message.holderName, address: message.holderAddress };
      this.holder = message.isBusy ? holder : undefined;
    }
    this.messageEmitter.emit(message);
    if (!this.grantedIdentity) return;

    // Once the streams are open, any other status is a late or duplicated reply.
    if (message.type === 'status' && message.isSessionEnded) return this.endEmitter.emit('closed');
    if (message.type === 'notice' && !message.isBusy) return this.endEmitter.emit('expired');
    const renewalResult = findResult(message, REQUEST_TYPE.tokenRenewal);
    if (renewalResult === RESULT.success) this.recordRenewal(this.grantedIdentity);
    else if (renewalResult !== undefined) this.endEmitter.emit('expired');
  }

  private recordRenewal(radioIdentity: Uint8Array): void {
    this.renewedAtMs = this.context.clock.getMonotonicMs();
    this.nextRenewalAtMs = this.renewedAtMs + RENEWAL_INTERVAL_MS;
    this.renewalSentAtMs = undefined;
    this.recordEmitter.emit({
      stream: this.stream.identity,
      header: { ...this.header },
      radioIdentity: Array.from(radioIdentity),
    });
  }

  private renewIfDue(): void {
    const nowMs = this.context.clock.getMonotonicMs();
    const { isReachable, isSilent, silenceMs } = this.stream;
    // Only a request tells a stalled stream from one that has no idles.
    const shouldProbe = silenceMs >= PROBE_SILENCE_MS && this.renewalSentAtMs === undefined;
    if (isSilent && !isReachable) {
      // Renewing as soon as the radio is heard again tells whether the session has survived.
      this.nextRenewalAtMs = nowMs;
    } else if (shouldProbe || nowMs >= this.nextRenewalAtMs) {
      this.renewalSentAtMs ??= nowMs;
      this.nextRenewalAtMs = nowMs + RENEWAL_RETRY_INTERVAL_MS;
      this.sendTokenPacket(REQUEST_TYPE.tokenRenewal);
    }
  }

  private sendTokenPacket(requestType: number): void {
    this.stream.sendTracked(encodeTokenPacket(this.takeHeader(), requestType));
  }

  private takeHeader(): RequestHeader {
    return { ...this.header, innerSequence: this.header.innerSequence++ };
  }
}

/** Returns the result in message, if it acknowledges a request of requestType. */
function findResult(message: ControlMessage, requestType: number): number | undefined {
  const isMatch = message.type === 'acknowledgement' && message.requestType === requestType;
  return isMatch ? message.result : undefined;
}
