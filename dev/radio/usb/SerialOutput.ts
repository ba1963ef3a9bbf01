import { Emitter } from '../../../src/services/common/Emitter';
import type { CancelTimer, Clock } from '../../../src/services/platform/Clock';

/** A start bit, 8 data bits and a stop bit. */
const BITS_PER_BYTE = 10;
/** Shorter than a scope division, so that the app has to join the chunks. */
const CHUNK_LENGTH = 32;
/** A slow clock sends every frame that is due, but not a backlog older than this. */
const MAX_BACKLOG_MS = 100;

/** The radio's transmit line, which takes as long as the baud rate says. */
export class SerialOutput {
  private readonly dataEmitter = new Emitter<Uint8Array>();
  readonly onData = this.dataEmitter.subscribe;

  private frames: Uint8Array[] = [];
  private divisions: Uint8Array[] = [];
  /** Set while a frame is on the line. */
  private cancelTransfer?: CancelTimer;

  constructor(
    private readonly clock: Clock,
    private readonly baudRate: number,
  ) {}

  /** The frame goes out between two divisions of a sweep. */
  sendFrame(frame: Uint8Array): void {
    this.frames.push(frame);
    if (!this.cancelTransfer) this.transferNextFrame(this.clock.getMonotonicMs());
  }

  /** Skips the sweep while the previous one is still being sent. */
  sendDivisions(divisions: Uint8Array[]): void {
    if (this.divisions.length > 0) return;
    this.divisions = divisions;
    if (!this.cancelTransfer) this.transferNextFrame(this.clock.getMonotonicMs());
  }

  close(): void {
    this.cancelTransfer?.();
    this.frames = [];
    this.divisions = [];
  }

  private transferNextFrame(startMs: number): void {
    const frame = this.frames.shift() ?? this.divisions.shift();
    if (!frame) {
      this.cancelTransfer = undefined;
      return;
    }
    const nowMs = this.clock.getMonotonicMs();
    const durationMs = (1000 * BITS_PER_BYTE * frame.length) / this.baudRate;
    const endMs = Math.max(startMs, nowMs - MAX_BACKLOG_MS) + durationMs;
    const finishTransfer = (): void => {
      for (let offset = 0; offset < frame.length; offset += CHUNK_LENGTH) {
        this.dataEmitter.emit(frame.subarray(offset, offset + CHUNK_LENGTH));
      }
      this.transferNextFrame(endMs);
    };
    if (endMs < nowMs && this.cancelTransfer) finishTransfer();
    else this.cancelTransfer = this.clock.setTimeout(finishTransfer, endMs - nowMs);
  }
}
