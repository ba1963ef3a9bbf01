import { createDataView } from '../../common/bytes';
import { Emitter } from '../../common/Emitter';
import type { CancelTimer } from '../../platform/Clock';
import { ConnectionError } from '../RadioTransport';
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
import type { NetworkPlatform, PacketStream } from './PacketStream';

const CLIENT_NAME = 'Fardial';
const REPLY_TIMEOUT_MS = 5_000;
const TOKEN_REQUEST_RETRY_INTERVAL_MS = 1_000;
/** The radio ends a session 90 s after the last renewal that it accepted. */
const RENEWAL_INTERVAL_MS = 30_000;
const RENEWAL_RETRY_INTERVAL_MS = 3_000;
const LOGOUT_TIMEOUT_MS = 600;

export interface StreamPorts {
  civPort: number;
  audioPort: number;
}

/** The conversation on the control stream: login, token, stream request and logout. */
export class ControlSession {
  private readonly messageEmitter = new Emitter<ControlMessage>();
  private readonly endEmitter = new Emitter();
  /** The radio has withdrawn the token or the streams. */
  readonly onEnd = this.endEmitter.subscribe;

  private readonly tokenRequestId: number;
  private token?: number;
  private nextInnerSequence = 0;
  private grantedIdentity?: Uint8Array;
  private cancelRenewal?: CancelTimer;

  constructor(
    private readonly platform: NetworkPlatform,
    private readonly stream: PacketStream,
  ) {
    this.tokenRequestId = createDataView(platform.random.getBytes(2)).getUint16(0) || 1;
    stream.onData((datagram) => {
      const message = decodeControlMessage(datagram);
      if (!message) return;
      if (this.grantedIdentity) this.handleSessionMessage(message);
      this.messageEmitter.emit(message);
    });
  }

  async logIn(credentials: Credentials): Promise<Capabilities> {
    const response = await this.stream.runExchange({
      sendRequest: () =>
        this.stream.sendTracked(encodeLogin(this.createHeader(), credentials, CLIENT_NAME)),
      onEvent: this.messageEmitter.subscribe,
      selectReply: (message) => (message.type === 'loginResponse' ? message : undefined),
      timeoutMs: REPLY_TIMEOUT_MS,
    });
    if (!response) throw new ConnectionError('loginTimeout', 'No login response');
    if (response.result !== RESULT.success) {
      const code = response.result === RESULT.wrongCredentials ? 'loginRefused' : 'radioBusy';
      throw new ConnectionError(code, `Login result 0x${response.result.toString(16)}`);
    }
    this.token = response.token;

    const capabilities = await this.stream.runExchange({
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
    const status = await this.stream.runExchange({
      sendRequest: () => this.stream.sendTracked(encodeStreamRequest(this.createHeader(), request)),
      onEvent: this.messageEmitter.subscribe,
      selectReply: (message) => (message.type === 'status' ? message : undefined),
      timeoutMs: REPLY_TIMEOUT_MS,
    });
    if (!status) throw new ConnectionError('loginTimeout', 'No reply to the stream request');
    if (status.result !== RESULT.success || status.civPort === 0) {
      throw new ConnectionError('radioBusy', `Stream result 0x${status.result.toString(16)}`);
    }
    this.grantedIdentity = request.capabilities.radioIdentity;
    this.scheduleRenewal(RENEWAL_INTERVAL_MS);
    return status;
  }

  /** Releases the streams and the token, so that the radio keeps no stale session. */
  async logOut(): Promise<void> {
    this.cancelRenewal?.();
    if (this.grantedIdentity) {
      this.stream.sendTracked(encodeStreamRelease(this.createHeader(), this.grantedIdentity));
      this.grantedIdentity = undefined;
    }
    if (this.token === undefined) return;
    await this.stream.runExchange({
      sendRequest: () => this.sendTokenPacket(REQUEST_TYPE.tokenRemoval),
      onEvent: this.messageEmitter.subscribe,
      selectReply: (message) =>
        message.type === 'acknowledgement' && message.requestType === REQUEST_TYPE.tokenRemoval
          ? message
          : undefined,
      timeoutMs: LOGOUT_TIMEOUT_MS,
    });
  }

  private handleSessionMessage(message: ControlMessage): void {
    if (message.type === 'acknowledgement' && message.requestType === REQUEST_TYPE.tokenRenewal) {
      if (message.result === RESULT.success) this.scheduleRenewal(RENEWAL_INTERVAL_MS);
      else this.endEmitter.emit();
    }
    if (message.type === 'status' && message.isSessionEnded) this.endEmitter.emit();
    if (message.type === 'notice' && !message.isBusy) this.endEmitter.emit();
  }

  private scheduleRenewal(delayMs: number): void {
    this.cancelRenewal?.();
    this.cancelRenewal = this.platform.clock.setTimeout(() => {
      this.sendTokenPacket(REQUEST_TYPE.tokenRenewal);
      this.scheduleRenewal(RENEWAL_RETRY_INTERVAL_MS);
    }, delayMs);
  }

  private sendTokenPacket(requestType: number): void {
    this.stream.sendTracked(encodeTokenPacket(this.createHeader(), requestType));
  }

  private createHeader(): RequestHeader {
    const { tokenRequestId, token = 0 } = this;
    return { innerSequence: this.nextInnerSequence++, tokenRequestId, token };
  }
}
