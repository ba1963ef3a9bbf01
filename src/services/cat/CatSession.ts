import { encodeAscii } from '../common/bytes';
import type { CancelTimer, Clock } from '../platform/Clock';
import type { TcpSocket } from '../platform/TcpSocket';
import { waitForDelay } from '../scheduling/waitForDelay';
import type { CatRadio } from './CatRadio';
import { PttWatchdog } from './PttWatchdog';
import { findCommand, type RigctlCommand } from './rigctlCommands';
import { RigctlError } from './RigctlError';
import { formatError, formatReply, parseLine, type RigctlRequest } from './rigctlProtocol';

const LINE_FEED = 0x0a;
const MAX_LINE_LENGTH = 1_024;
const MAX_QUEUED_REQUEST_COUNT = 1_024;
/** Promises do not yield the JS thread, so a long batch of reads would interrupt the audio. */
const REPLIES_PER_STEP = 16;
/** Hamlib waits 10 s for a reply, and would take a later one as the reply to its next request. */
const APPROVAL_TIMEOUT_MS = 8_000;
/** A web page on an approved computer can make the browser send HTTP, or a TLS handshake (0x16). */
const BROWSER_REQUEST_PATTERN =
  /^(\x16|(GET|HEAD|POST|PUT|DELETE|CONNECT|OPTIONS|TRACE|PATCH|PRI) )| HTTP\/\d/;

interface QueuedRequest {
  request: RigctlRequest<RigctlCommand>;
  wasSentAfterApproval: boolean;
}

/**
 * Answers the requests of one client, in order. Until approve is called, replies are held and then
 * refused. A change that was requested before the approval is never carried out.
 */
export class CatSession {
  isApproved = false;
  lastDataAtMs: number;

  private partialLine = '';
  private queue: QueuedRequest[] = [];
  private isAnswering = false;
  private isHoldingReplies = true;
  private readonly cancelApprovalTimer: CancelTimer;

  constructor(
    private readonly clock: Clock,
    readonly socket: TcpSocket,
    private readonly radio: CatRadio,
  ) {
    this.lastDataAtMs = clock.getMonotonicMs();
    this.cancelApprovalTimer = clock.setTimeout(() => this.releaseReplies(), APPROVAL_TIMEOUT_MS);
    const watchdog = new PttWatchdog(clock, radio);
    socket.onData((bytes) => {
      watchdog.handleClientData();
      this.handleData(bytes);
    });
    socket.onClose(() => {
      this.queue = [];
      this.cancelApprovalTimer();
      watchdog.close();
      radio.handleClientLoss();
    });
  }

  approve(): void {
    this.isApproved = true;
    this.releaseReplies();
  }

  private releaseReplies(): void {
    this.cancelApprovalTimer();
    this.isHoldingReplies = false;
    void this.answerRequests();
  }

  private handleData(bytes: Uint8Array): void {
    this.lastDataAtMs = this.clock.getMonotonicMs();
    if (this.enqueueRequests(bytes)) void this.answerRequests();
    else this.socket.close();
  }

  /** Returns false when the bytes exceed a limit or come from a browser. */
  private enqueueRequests(bytes: Uint8Array): boolean {
    for (let startIndex = 0; startIndex < bytes.length;) {
      const lineFeedIndex = bytes.indexOf(LINE_FEED, startIndex);
      const part = bytes.subarray(startIndex, lineFeedIndex < 0 ? bytes.length : lineFeedIndex);
      if (this.partialLine.length + part.length > MAX_LINE_LENGTH) return false;
      this.partialLine += String.fromCharCode(...part);
      if (BROWSER_REQUEST_PATTERN.test(this.partialLine)) return false;
      if (lineFeedIndex < 0) break;

      for (const request of parseLine(this.partialLine, findCommand)) {
        this.queue.push({ request, wasSentAfterApproval: this.isApproved });
      }
      if (this.queue.length > MAX_QUEUED_REQUEST_COUNT) return false;
      this.partialLine = '';
      startIndex = lineFeedIndex + 1;
    }
    return true;
  }

  private async answerRequests(): Promise<void> {
    if (this.isAnswering || this.isHoldingReplies) return;
    this.isAnswering = true;
    let replyCount = 0;
    for (let next = this.queue.shift(); next; next = this.queue.shift()) {
      const reply = Uint8Array.from(encodeAscii(await this.executeRequest(next)));
      if (next.request.command?.shouldClose) this.socket.close(reply);
      else this.socket.write(reply);
      if (++replyCount % REPLIES_PER_STEP === 0) await waitForDelay(this.clock, 0);
    }
    this.isAnswering = false;
  }

  private async executeRequest({ request, wasSentAfterApproval }: QueuedRequest): Promise<string> {
    const { command, args, vfo } = request;
    if (!command) return formatError(request, 'notAvailable');
    const isRead = command.valueLabels !== undefined;
    if (!(isRead ? this.isApproved : wasSentAfterApproval)) return formatError(request, 'rejected');
    if (args.length < (command.argumentCount ?? 0)) return formatError(request, 'invalidParameter');
    try {
      return formatReply(request, (await command.execute(this.radio, args, vfo)) ?? []);
    } catch (error) {
      return formatError(request, error instanceof RigctlError ? error.code : 'internal');
    }
  }
}
