import { hasPrefix } from '../common/bytes';
import { Emitter, type Unsubscribe } from '../common/Emitter';
import type { Clock } from '../platform/Clock';
import type { RadioTransport } from '../transport/RadioTransport';
import {
  type Command,
  type CommandOptions,
  CommandQueue,
  type CommandResult,
} from './CommandQueue';
import { COMMAND } from './commands';
import { BROADCAST_ADDRESS, CONTROLLER_ADDRESS, decodeFrame, encodeFrame } from './frames';

/** Sends CI-V commands over the attached transport and classifies what the radio sends. */
export class CivClient {
  private readonly attachEmitter = new Emitter();
  private readonly scopeEmitter = new Emitter<Uint8Array>();
  private readonly broadcastEmitter = new Emitter<Uint8Array>();
  /** Fires before any other command is sent on a new or recovered link. */
  readonly onAttach = this.attachEmitter.subscribe;
  /** Delivers the data that follows the scope sweep command. */
  readonly onScopeData = this.scopeEmitter.subscribe;
  /** Delivers the body of each frame that announces a change on the radio's panel. */
  readonly onBroadcast = this.broadcastEmitter.subscribe;

  private readonly queue: CommandQueue;
  private link?: { transport: RadioTransport; radioAddress: number; unsubscribe: Unsubscribe };

  constructor(clock: Clock) {
    this.queue = new CommandQueue(clock, ({ body, role }) => {
      this.link?.transport.send(
        encodeFrame(this.link.radioAddress, CONTROLLER_ADDRESS, body),
        role,
      );
    });
  }

  attach(transport: RadioTransport, radioAddress: number): void {
    this.detach();
    const unsubscribe = transport.onFrame((frame) => this.handleFrame(frame));
    this.link = { transport, radioAddress, unsubscribe };
    this.attachEmitter.emit();
  }

  detach(): void {
    this.link?.unsubscribe();
    this.link = undefined;
    this.queue.cancelAll();
  }

  read(body: readonly number[], options?: CommandOptions): Promise<CommandResult> {
    return this.enqueue({ ...options, body, isRead: true });
  }

  write(body: readonly number[], options?: CommandOptions): Promise<CommandResult> {
    return this.enqueue({ ...options, body, isRead: false });
  }

  private enqueue(command: Command): Promise<CommandResult> {
    return this.link ? this.queue.enqueue(command) : Promise.resolve({ status: 'cancelled' });
  }

  private handleFrame(frame: Uint8Array): void {
    const { destination, source, body } = decodeFrame(frame);
    // This also drops the echo of our own commands.
    if (source !== this.link?.radioAddress) return;
    if (hasPrefix(body, COMMAND.scopeSweep)) {
      this.scopeEmitter.emit(body.subarray(COMMAND.scopeSweep.length));
    } else if (destination === BROADCAST_ADDRESS) {
      this.broadcastEmitter.emit(body);
    } else if (destination === CONTROLLER_ADDRESS) {
      this.queue.handleReply(body);
    }
  }
}
