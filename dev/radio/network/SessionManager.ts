import { createDataView, readAscii } from '../../../src/services/common/bytes';
import type { CancelTimer } from '../../../src/services/platform/Clock';
import type { RadioModel } from '../../../src/services/radio/models';
import { REQUEST_TYPE, RESULT } from '../../../src/services/transport/network/controlPackets';
import type { NetworkPlatform } from '../../../src/services/transport/network/PacketStream';
import type { RadioHolder } from '../../../src/services/transport/RadioTransport';
import type { RadioPort } from '../RadioPort';
import {
  createCapabilities,
  createLoginResponse,
  createNotice,
  createReply,
  createSessionEnd,
  createStatus,
} from './controlReplies';
import { DataSession, decodeStreamSettings } from './DataSession';
import type { NetworkFaults } from './NetworkFaults';
import type { ServerStream } from './ServerStream';

interface Login extends RadioHolder {
  token: number;
  stream: ServerStream;
  /** The header of each notice repeats this request. */
  lastRequest: Uint8Array;
  cancelExpiry?: CancelTimer;
  /** Whether its expiry releases the streams, whoever holds them by then. */
  hasHeldStreams?: boolean;
}

interface SessionManagerOptions {
  platform: NetworkPlatform;
  radio: RadioPort;
  model: RadioModel;
  faults: NetworkFaults;
  isAuthorized(loginRequest: Uint8Array): boolean;
}

/** The fake radio's side of the control stream: logins, tokens and the one grant of the streams. */
export class SessionManager {
  /** Counted from the last token request or renewal. Pings and idles do not extend it. */
  tokenLifetimeMs = 90_000;
  /** The data ports are the two that follow it. */
  controlPort = 0;
  private readonly logins = new Set<Login>();
  private grant?: { login: Login; session: DataSession };
  private otherClient?: RadioHolder;

  constructor(private readonly options: SessionManagerOptions) {}

  get dataSession(): DataSession | undefined {
    return this.grant?.session;
  }

  serveStream(stream: ServerStream): void {
    stream.onData = (request) => {
      if (request.length < 64) return;
      if (request[0x15] === REQUEST_TYPE.login) return this.logIn(stream, request);
      const token = createDataView(request).getUint32(0x1c);
      const login = [...this.logins].find((candidate) => candidate.token === token);
      if (login) this.handleRequest(login, request);
      else this.sendReply(stream, createReply(request, 64, RESULT.refused));
    };
  }

  /** Stands for a live client on another host that takes the streams, or gives them up. */
  setOtherClient(otherClient: RadioHolder | undefined): void {
    this.otherClient = otherClient;
    if (otherClient && this.grant) this.releaseStreams();
    else this.announceHolder();
  }

  /** Lets every token expire now. */
  expireTokens(): void {
    for (const login of this.logins) this.removeLogin(login);
  }

  /** Forgets every token without telling anyone, so that only a renewal finds out. */
  forgetTokens(): void {
    for (const login of this.logins) login.cancelExpiry?.();
    this.logins.clear();
  }

  /** Tells the holder that the session is over, as a radio does when it is switched off. */
  endSession(): void {
    const login = this.grant?.login;
    if (!login) return;
    login.stream.sendTracked(createSessionEnd(login.lastRequest));
    this.removeLogin(login);
  }

  releaseStreams(): void {
    if (!this.grant) return;
    this.grant.login.hasHeldStreams = false;
    this.grant.session.close();
    this.grant = undefined;
    this.announceHolder();
  }

  private get holder(): RadioHolder | undefined {
    const login = this.grant?.login;
    return login && this.logins.has(login) ? login : this.otherClient;
  }

  private logIn(stream: ServerStream, request: Uint8Array): void {
    const { faults, isAuthorized, platform } = this.options;
    const refuse = (result: number): void =>
      this.sendReply(stream, createLoginResponse(request, result, 0));
    if (!isAuthorized(request)) return refuse(RESULT.wrongCredentials);
    if (this.grant && faults.staleSessionResponse === 'refuseLogin') return refuse(RESULT.refused);

    const token = createDataView(platform.random.getBytes(4)).getUint32(0);
    const name = readAscii(request, 0x60, 16);
    const login = { token, name, address: stream.destination.host, stream, lastRequest: request };
    this.logins.add(login);
    this.renewToken(login);
    this.sendReply(stream, createLoginResponse(request, RESULT.success, token));
  }

  private handleRequest(login: Login, request: Uint8Array): void {
    const { model } = this.options;
    login.lastRequest = request;
    switch (request[0x15]) {
      case REQUEST_TYPE.tokenRequest:
        this.renewToken(login);
        this.sendReply(login.stream, createCapabilities(request, model));
        return this.sendReply(login.stream, createNotice(request, model, this.holder));
      case REQUEST_TYPE.streamRequest:
        return this.handleStreamRequest(login, request);
      case REQUEST_TYPE.tokenRenewal:
        this.sendReply(login.stream, createReply(request, 64));
        return this.renewToken(login);
      case REQUEST_TYPE.streamRelease:
        this.sendReply(login.stream, createReply(request, 64));
        if (this.grant?.login === login) this.releaseStreams();
        return;
      case REQUEST_TYPE.tokenRemoval:
        this.sendReply(login.stream, createReply(request, 64));
        return this.removeLogin(login);
    }
  }

  private handleStreamRequest(login: Login, request: Uint8Array): void {
    const { faults, model, platform, radio } = this.options;
    const { controlPort } = this;
    const { stream } = login;
    const refusal = this.findRefusal(login, request);
    if (refusal !== undefined) return this.sendReply(stream, createStatus(request, refusal));
    if (faults.unreadyRequestCount > 0) {
      faults.unreadyRequestCount--;
      return this.sendReply(stream, createStatus(request, RESULT.success));
    }

    this.grant?.session.close();
    const settings = decodeStreamSettings(request);
    const session = new DataSession(platform.clock, radio, model.civAddress, settings);
    session.shouldIgnoreOpen = faults.shouldIgnoreFirstOpen;
    session.audioPayloadSize = faults.audioPayloadSize;
    this.grant = { login, session };
    login.hasHeldStreams = true;
    this.sendReply(stream, createStatus(request, RESULT.success, controlPort + 1, controlPort + 2));
    this.announceHolder();
    if (faults.shouldDuplicateReplies) stream.sendTracked(createStatus(request, RESULT.refused));
  }

  private findRefusal(login: Login, request: Uint8Array): number | undefined {
    const { shouldRefuseStereo, staleSessionResponse } = this.options.faults;
    const { receiveFormat, transmitFormat } = decodeStreamSettings(request);
    const { holder } = this;
    if (holder && holder.address !== login.address) return RESULT.heldByOtherHost;
    if (holder && staleSessionResponse !== 'grantThenCut') return RESULT.refused;
    if (transmitFormat.channelCount === 2) return RESULT.refused;
    return shouldRefuseStereo && receiveFormat.channelCount === 2 ? RESULT.refused : undefined;
  }

  private renewToken(login: Login): void {
    const { clock } = this.options.platform;
    login.cancelExpiry?.();
    login.cancelExpiry = clock.setTimeout(() => this.removeLogin(login), this.tokenLifetimeMs);
  }

  private removeLogin(login: Login): void {
    if (login.hasHeldStreams) this.releaseStreams();
    login.cancelExpiry?.();
    this.logins.delete(login);
  }

  private announceHolder(): void {
    for (const { stream, lastRequest } of this.logins) {
      stream.sendTracked(createNotice(lastRequest, this.options.model, this.holder));
    }
  }

  private sendReply(stream: ServerStream, reply: Uint8Array): void {
    stream.sendTracked(reply);
    if (this.options.faults.shouldDuplicateReplies) stream.sendTracked(reply.slice());
  }
}
