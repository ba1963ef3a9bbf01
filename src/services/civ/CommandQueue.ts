import { hasPrefix } from '../common/bytes';
import type { CancelTimer, Clock } from '../platform/Clock';
import type { FrameRole } from '../transport/RadioTransport';
import { COMMAND } from './commands';
import { REPLY_OK, REPLY_REFUSED } from './frames';

const REPLY_TIMEOUT_MS = 1_000;
/** Longer, so that commands still reach the radio while the round trip exceeds REPLY_TIMEOUT_MS. */
const SYNC_TIMEOUT_MS = 2_000;
/** Far longer than the few milliseconds in which a radio executes a command. */
const PIPELINE_INTERVAL_MS = 50;
const MAX_PIPELINE_LENGTH = 8;

interface Selection {
  selectBody: readonly number[];
  restoreBody: readonly number[];
}

export interface CommandOptions {
  /** A poll waits for every other command. */
  isPoll?: boolean;
  /** A queued command with the same key is replaced and reports "cancelled". */
  replacementKey?: string;
  /** A release is sent at once, and cancels the queued commands that would key the radio. */
  role?: FrameRole;
  /** Writes that directly precede and follow the command. Only a release can come between them. */
  selection?: Selection;
}

export interface Command extends CommandOptions {
  body: readonly number[];
  /** A read is answered by its body followed by data; a write is answered by OK. */
  isRead: boolean;
}

export type CommandResult =
  { status: 'ok'; data: Uint8Array } | { status: 'refused' | 'timeout' | 'cancelled' };

interface Entry {
  command: Command;
  resolve(result: CommandResult): void;
  cancelTimeout?: CancelTimer;
}

/** The radio answers in order, so the reply to this read follows every late reply. */
const SYNC_COMMAND: Command = { body: COMMAND.identity, isRead: true };

/** Commands with the same key may be outstanding together. Returns undefined for all others. */
function getPipelineKey({ isRead, replacementKey, selection }: Command): string | undefined {
  if (selection) return undefined;
  return isRead ? 'read' : replacementKey;
}

/**
 * Keeps one command outstanding, because the OK and refused replies do not name their command. It
 * pipelines only reads, whose data names them, and the successive values of one dragged control.
 */
export class CommandQueue {
  private queued: Entry[] = [];
  /** In the order sent. */
  private outstanding: Entry[] = [];
  /** Set for PIPELINE_INTERVAL_MS after each command. */
  private cancelPipelineDelay?: CancelTimer;
  /** False while the reply to an abandoned command may still arrive and be taken for another's. */
  private isSynchronized = true;

  constructor(
    private readonly clock: Clock,
    private readonly sendCommand: (command: Command) => void,
  ) {}

  enqueue(command: Command): Promise<CommandResult> {
    return new Promise((resolve) => {
      const entry = { command, resolve };
      if (command.role === 'release') {
        this.dropQueued('cancelled', (queuedCommand) => queuedCommand.role === 'key');
        this.send(entry);
      } else {
        this.insert(entry);
        this.sendNext();
      }
    });
  }

  handleReply(body: Uint8Array): void {
    const index = this.outstanding.findIndex(({ command }) => isReplyTo(command, body));
    if (index < 0) return;
    const entry = this.outstanding[index];
    // The radio answers in order, so the earlier commands will get no reply.
    for (const earlier of this.outstanding.slice(0, index)) {
      this.settle(earlier, { status: 'timeout' });
    }
    const data = body.subarray(entry.command.isRead ? entry.command.body.length : 1);
    this.settle(entry, body[0] === REPLY_REFUSED ? { status: 'refused' } : { status: 'ok', data });
  }

  cancelAll(): void {
    this.dropQueued('cancelled', () => true);
    for (const entry of this.outstanding) this.settle(entry, { status: 'cancelled' });
  }

  private insert(entry: Entry): void {
    const { replacementKey, isPoll } = entry.command;
    if (replacementKey !== undefined) {
      // A write without a key, such as PTT or a swap, depends on the values queued before it.
      const barrierIndex = this.queued.findLastIndex(
        ({ command }) => !command.isRead && command.replacementKey === undefined,
      );
      this.dropQueued(
        'cancelled',
        (command, index) => index > barrierIndex && command.replacementKey === replacementKey,
      );
    }
    const firstPollIndex = this.queued.findIndex(({ command }) => command.isPoll);
    this.queued.splice(
      isPoll || firstPollIndex < 0 ? this.queued.length : firstPollIndex,
      0,
      entry,
    );
  }

  private dropQueued(
    status: 'cancelled' | 'timeout',
    shouldDrop: (command: Command, index: number) => boolean,
  ): void {
    const dropped = this.queued.filter(({ command }, index) => shouldDrop(command, index));
    this.queued = this.queued.filter((entry) => !dropped.includes(entry));
    for (const entry of dropped) entry.resolve({ status });
  }

  private sendNext(): void {
    if (this.queued.length === 0) return;
    const [entry] = this.queued;
    if (this.outstanding.length > 0 && !this.canPipeline(entry.command)) return;
    if (!this.isSynchronized) return this.sendSyncCommand();
    this.queued.shift();
    if (entry.command.selection) this.sendWithSelection(entry, entry.command.selection);
    else this.send(entry);
  }

  private canPipeline(next: Command): boolean {
    const pipelineKey = getPipelineKey(next);
    if (!pipelineKey || !this.isSynchronized || this.cancelPipelineDelay) return false;
    return (
      this.outstanding.length < MAX_PIPELINE_LENGTH &&
      this.outstanding.every(({ command }) => getPipelineKey(command) === pipelineKey)
    );
  }

  /** If it gets no reply either, the commands that have waited for it time out unsent. */
  private sendSyncCommand(): void {
    const waitingCommands = this.queued.map(({ command }) => command);
    this.send({
      command: SYNC_COMMAND,
      resolve: ({ status }) => {
        if (status === 'ok') this.isSynchronized = true;
        else this.dropQueued('timeout', (command) => waitingCommands.includes(command));
      },
    });
  }

  private restartPipelineDelay(): void {
    this.cancelPipelineDelay?.();
    this.cancelPipelineDelay = this.clock.setTimeout(() => {
      this.cancelPipelineDelay = undefined;
      this.sendNext();
    }, PIPELINE_INTERVAL_MS);
  }

  /** Without a confirmed selection the command is not sent: it would reach the wrong receiver. */
  private sendWithSelection(entry: Entry, { selectBody, restoreBody }: Selection): void {
    const restoreSelection = (result: CommandResult): void => {
      if (result.status === 'cancelled') return entry.resolve(result);
      this.send({
        command: { body: restoreBody, isRead: false },
        resolve: () => entry.resolve(result),
      });
    };
    this.send({
      command: { body: selectBody, isRead: false },
      resolve: (result) => {
        if (result.status === 'ok')
          this.send({ command: entry.command, resolve: restoreSelection });
        else restoreSelection(result);
      },
    });
  }

  private send(entry: Entry): void {
    this.outstanding = [...this.outstanding, entry];
    entry.cancelTimeout = this.clock.setTimeout(
      () => this.settle(entry, { status: 'timeout' }),
      entry.command === SYNC_COMMAND ? SYNC_TIMEOUT_MS : REPLY_TIMEOUT_MS,
    );
    this.restartPipelineDelay();
    this.sendCommand(entry.command);
  }

  private settle(entry: Entry, result: CommandResult): void {
    entry.cancelTimeout?.();
    this.outstanding = this.outstanding.filter((candidate) => candidate !== entry);
    if (result.status === 'timeout' || result.status === 'cancelled') this.isSynchronized = false;
    entry.resolve(result);
    this.sendNext();
  }
}

function isReplyTo(command: Command, replyBody: Uint8Array): boolean {
  if (replyBody[0] === REPLY_REFUSED) return command !== SYNC_COMMAND;
  return command.isRead ? hasPrefix(replyBody, command.body) : replyBody[0] === REPLY_OK;
}
