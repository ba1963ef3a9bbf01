import { COMMAND } from '../../civ/commands';
import { CONTROLLER_ADDRESS, decodeFrame, FrameSplitter } from '../../civ/frames';
import { hasPrefix } from '../../common/bytes';
import { Emitter } from '../../common/Emitter';
import type { CancelTimer, Clock } from '../../platform/Clock';
import type { SerialPort } from '../../platform/UsbHost';
import type { FrameRole } from '../RadioTransport';

/** The radio needs about 3 ms for a command. Waiting longer than this would only delay a release. */
const FRAME_SPACING_MS = 20;

/**
 * CI-V frames on a serial port. The radio ignores a command that arrives while it handles another,
 * so each frame waits for the reply to the previous one, or for FRAME_SPACING_MS.
 */
export class SerialLink {
  private readonly frameEmitter = new Emitter<Uint8Array>();
  private readonly replyEmitter = new Emitter();
  private readonly drainEmitter = new Emitter();
  /** Delivers the radio's frames, without the echo of our own. */
  readonly onFrame = this.frameEmitter.subscribe;
  /** Fires for each frame that answers a command. */
  readonly onReply = this.replyEmitter.subscribe;
  lastFrameAtMs: number;

  private queue: { frame: Uint8Array; role?: FrameRole }[] = [];
  /** Set while the last frame is unanswered. */
  private cancelSpacing?: CancelTimer;
  private closePromise?: Promise<void>;

  constructor(
    private readonly clock: Clock,
    private readonly port: SerialPort,
  ) {
    this.lastFrameAtMs = clock.getMonotonicMs();
    const splitter = new FrameSplitter((frame) => this.handleFrame(frame));
    port.onData((bytes) => splitter.addBytes(bytes));
  }

  send(frame: Uint8Array, role?: FrameRole): void {
    if (role === 'release') this.queue = this.queue.filter((queued) => queued.role !== 'key');
    this.queue.push({ frame, role });
    if (!this.cancelSpacing) this.writeNextFrame();
  }

  /** Sends the queued frames first, because they may hold a release. */
  close(): Promise<void> {
    const drained = this.cancelSpacing
      ? new Promise(this.drainEmitter.subscribe)
      : Promise.resolve();
    this.closePromise ??= drained.then(() => this.port.close());
    return this.closePromise;
  }

  private writeNextFrame(): void {
    this.cancelSpacing?.();
    this.cancelSpacing = undefined;
    const next = this.queue.shift();
    if (!next) return this.drainEmitter.emit();
    this.cancelSpacing = this.clock.setTimeout(() => this.writeNextFrame(), FRAME_SPACING_MS);
    this.port.write(next.frame);
  }

  private handleFrame(frame: Uint8Array): void {
    const { destination, source, body } = decodeFrame(frame);
    if (source === CONTROLLER_ADDRESS) return;
    this.lastFrameAtMs = this.clock.getMonotonicMs();
    if (destination === CONTROLLER_ADDRESS && !hasPrefix(body, COMMAND.scopeSweep)) {
      this.writeNextFrame();
      this.replyEmitter.emit();
    }
    this.frameEmitter.emit(frame);
  }
}
