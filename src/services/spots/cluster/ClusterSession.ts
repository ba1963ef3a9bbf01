import { encodeAscii } from '../../common/bytes';
import type { CancelTimer, Clock } from '../../platform/Clock';
import type { TcpSocket } from '../../platform/TcpSocket';
import type { SpotReport } from '../Spot';
import { parseSpotLine } from './parseSpotLine';
import { TelnetReader } from './TelnetReader';

const LOGIN_TIMEOUT_MS = 30_000;
/** Nodes have no heartbeat. Only a write reveals that an idle connection is dead. */
const KEEP_ALIVE_INTERVAL_MS = 150_000;

const LOGIN_PROMPT_PATTERN = /(login|call|callsign):$/i;
const PASSWORD_PROMPT_PATTERN = /^(login: ?)?((please )?enter (your )?)?password:$/i;
const COMMAND_PROMPT_PATTERN = /^(?!DX de )(login: ?)?\S+ de [^<>]+>\s*/i;
const REFUSAL_PATTERN = /\bSorry\b|not a valid call|(invalid|incorrect|wrong) (call|password)/i;
const REPLACEMENT_PATTERN = /^(Another authenticated session for|Reconnected as) /;

/** Why a connection ended in a way that reconnecting would not fix. */
export interface ClusterFailure {
  code: 'unreachable' | 'loginTimeout' | 'loginRefused' | 'passwordRequired' | 'replaced';
  /** The node's refusal. Never a line after the password, which a node may echo. */
  reply?: string;
}

interface SessionOptions {
  login: string;
  password: string | undefined;
  onReady(): void;
  onSpot(report: SpotReport): void;
  /** Gives each line after the login that is neither a spot nor a prompt. */
  onMessage(line: string): void;
  /** Fires once, also after close. */
  onEnd(failure: ClusterFailure | undefined): void;
}

/** Anything but printable ASCII becomes a space, so text cannot end the line or form a Telnet command. */
function encodeLine(text: string): Uint8Array {
  return Uint8Array.from(encodeAscii(`${text.replace(/[^ -~]/g, ' ')}\r\n`));
}

/** The login and the traffic on one socket to a node. */
export class ClusterSession {
  private readonly reader: TelnetReader;
  private phase: 'greeting' | 'loginSent' | 'passwordSent' | 'ready' | 'closed' = 'greeting';
  private failure?: ClusterFailure;
  private cancelTimer: CancelTimer;
  private hasReceivedData = false;

  constructor(
    private readonly socket: TcpSocket,
    private readonly clock: Clock,
    private readonly options: SessionOptions,
  ) {
    this.reader = new TelnetReader({
      onLine: (line) => this.handleLine(line),
      onReply: (bytes) => socket.write(bytes),
    });
    this.cancelTimer = clock.setTimeout(
      () => this.abort(this.failure ?? { code: 'loginTimeout' }),
      LOGIN_TIMEOUT_MS,
    );
    socket.onData((bytes) => this.handleData(bytes));
    socket.onClose(() => {
      this.phase = 'closed';
      this.cancelTimer();
      options.onEnd(this.failure);
    });
  }

  sendLine(text: string): void {
    this.socket.write(encodeLine(text));
  }

  close(): void {
    this.socket.close(this.phase === 'ready' ? encodeLine('bye') : undefined);
  }

  private abort(failure: ClusterFailure): void {
    this.failure = failure;
    this.socket.close();
  }

  private handleData(bytes: Uint8Array): void {
    this.hasReceivedData = true;
    this.reader.pushBytes(bytes);
    if (this.phase === 'ready') return;
    const partialLine = this.reader.getPartialLine();
    const promptPatterns = [LOGIN_PROMPT_PATTERN, PASSWORD_PROMPT_PATTERN, COMMAND_PROMPT_PATTERN];
    if (promptPatterns.some((pattern) => pattern.test(partialLine))) this.reader.finishLine();
  }

  private handleLine(line: string): void {
    if (this.phase === 'closed') return;
    // A prompt without a line end precedes the next line.
    const text = line.replace(COMMAND_PROMPT_PATTERN, '');
    const nowMs = this.clock.getEpochMs();
    const spot = parseSpotLine(text, nowMs);
    const isLoggedIn = spot !== undefined || (text !== line && this.phase !== 'greeting');
    if (this.phase !== 'ready' && isLoggedIn) this.finishLogin();

    if (spot) {
      // The arrival time is finer than the minute on the line, and needs no agreement of clocks.
      const at = spot.isHistory ? Math.min(spot.report.at, nowMs) : nowMs;
      this.options.onSpot({ ...spot.report, at });
    } else if (this.phase !== 'ready') this.handleLoginLine(line);
    else if (REPLACEMENT_PATTERN.test(text)) this.abort({ code: 'replaced' });
    else if (text !== '') this.options.onMessage(text);
  }

  private handleLoginLine(line: string): void {
    const { login, password } = this.options;
    if (this.phase === 'greeting') {
      if (!LOGIN_PROMPT_PATTERN.test(line)) return;
      this.phase = 'loginSent';
      this.sendLine(login);
    } else if (PASSWORD_PROMPT_PATTERN.test(line)) {
      // From here on, any end before the command prompt counts as a refused password.
      this.failure = { code: 'passwordRequired' };
      if (!password || this.phase === 'passwordSent') return this.abort(this.failure);
      this.phase = 'passwordSent';
      this.sendLine(password);
    } else if (this.phase === 'loginSent' && REFUSAL_PATTERN.test(line)) {
      // A banner can hold the same words, so it counts only if the login does not complete.
      this.failure = { code: 'loginRefused', reply: line };
    } else if (this.failure && LOGIN_PROMPT_PATTERN.test(line)) this.abort(this.failure);
  }

  private finishLogin(): void {
    this.phase = 'ready';
    this.failure = undefined;
    this.cancelTimer();
    this.cancelTimer = this.clock.setInterval(() => {
      if (!this.hasReceivedData) this.sendLine('');
      this.hasReceivedData = false;
    }, KEEP_ALIVE_INTERVAL_MS);
    this.options.onReady();
  }
}
