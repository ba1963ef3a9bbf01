import { COMMAND } from '../../civ/commands';
import { CONTROLLER_ADDRESS, decodeFrame, encodeFrame, FrameSplitter } from '../../civ/frames';
import { hasPrefix } from '../../common/bytes';
import type { CancelTimer } from '../../platform/Clock';
import { type FrameRole, UNSTABLE_SILENCE_MS } from '../RadioTransport';
import { decodeCivData, encodeCivClose, encodeCivData, encodeCivOpen } from './dataPackets';
import { wrapSequence } from './packets';
import { PacketStream, type StreamContext } from './PacketStream';

const STREAM_OPTIONS = { isOrdered: true, shouldSendIdles: true, maxResendAgeMs: 2_000 };
/** A shorter wait for an answer may be only a retransmission or a pause of the JS thread. */
const STALL_TIMEOUT_MS = 2_000;
const STALL_CHECK_INTERVAL_MS = 250;
/** The delay before each repeat of a release. The last one recurs while the radio is silent. */
const RELEASE_REPEAT_DELAYS_MS = [25, 25, 50, 50, 250];
const MAX_REPEATED_PACKET_COUNT = 48;

/** The CI-V stream. It reopens itself when the radio stops answering, and repeats a release. */
export class CivChannel {
  readonly stream: PacketStream;
  private nextCivSequence = 0;
  private hasReceivedFrame = false;
  /** The oldest command that was sent after the radio's last answer. */
  private unansweredCommand?: { sentAtMs: number; sequence: number };
  /** The radio executes in order, so it has every packet before this one. */
  private firstUnconfirmedSequence = 1;
  /** The frames of the release that is being repeated. */
  private readonly releaseFrames = new Set<string>();
  private cancelRepeat?: CancelTimer;
  private readonly cancelStallCheck: CancelTimer;

  constructor(
    private readonly context: StreamContext,
    private readonly civAddress: number,
    onFrame: (frame: Uint8Array) => void,
  ) {
    this.stream = new PacketStream(context, STREAM_OPTIONS);
    const splitter = new FrameSplitter((frame) => {
      this.recordFrame(frame);
      onFrame(frame);
    });
    this.stream.onPacket(({ datagram }) => {
      const bytes = decodeCivData(datagram);
      if (bytes) splitter.addBytes(bytes);
    });
    this.cancelStallCheck = context.clock.setInterval(
      () => this.reopenIfStalled(),
      STALL_CHECK_INTERVAL_MS,
    );
  }

  /** Unanswered commands count too: idles and sweeps go on when only the uplink has failed. */
  get silenceMs(): number {
    const nowMs = this.context.clock.getMonotonicMs();
    const unansweredMs = nowMs - (this.unansweredCommand?.sentAtMs ?? nowMs);
    return Math.max(this.stream.silenceMs, unansweredMs < STALL_TIMEOUT_MS ? 0 : unansweredMs);
  }

  send(frame: Uint8Array, role?: FrameRole): void {
    // The repeats already carry this frame, and a new number would lengthen the gap.
    if (role === 'release' && this.isSilent && this.releaseFrames.has(frame.join())) return;
    // An open is never acknowledged, and an IC-9700 can ignore the first one.
    if (!this.hasReceivedFrame) this.stream.sendTracked(encodeCivOpen(this.nextCivSequence++));

    const sequence = this.stream.identity.nextSequence;
    this.unansweredCommand ??= { sentAtMs: this.context.clock.getMonotonicMs(), sequence };
    this.stream.sendTracked(encodeCivData(frame, this.nextCivSequence++), role);
    if (role === 'key') this.stopRepeating();
    if (role === 'release') {
      this.releaseFrames.add(frame.join());
      this.scheduleRepeat(sequence, 0);
    }
  }

  async close(): Promise<void> {
    this.cancelStallCheck();
    this.stopRepeating();
    this.stream.sendTracked(encodeCivClose(this.nextCivSequence++));
    await this.stream.close();
  }

  private get isSilent(): boolean {
    return this.silenceMs >= UNSTABLE_SILENCE_MS;
  }

  private recordFrame(frame: Uint8Array): void {
    const { destination, source, body } = decodeFrame(frame);
    this.hasReceivedFrame = true;
    if (source === CONTROLLER_ADDRESS) {
      // An echo shows that the radio has the frame, which then needs no repeat.
      if (this.releaseFrames.size > 0) this.releaseFrames.delete(frame.join());
    } else if (destination === CONTROLLER_ADDRESS && !hasPrefix(body, COMMAND.scopeSweep)) {
      if (this.unansweredCommand) this.firstUnconfirmedSequence = this.unansweredCommand.sequence;
      this.unansweredCommand = undefined;
    }
  }

  /** Also repeats the packets before the release, because a gap among them would block it. */
  private scheduleRepeat(lastSequence: number, repeatIndex: number): void {
    const lastRepeatIndex = RELEASE_REPEAT_DELAYS_MS.length - 1;
    this.cancelRepeat?.();
    this.cancelRepeat = this.context.clock.setTimeout(() => {
      const isFinished = repeatIndex === lastRepeatIndex && !this.isSilent;
      if (isFinished || this.releaseFrames.size === 0) return this.stopRepeating();
      const firstSequence = Math.max(
        this.firstUnconfirmedSequence,
        lastSequence - MAX_REPEATED_PACKET_COUNT,
      );
      for (let sequence = firstSequence; sequence <= lastSequence; sequence++) {
        this.stream.resendPacket(wrapSequence(sequence));
      }
      this.scheduleRepeat(lastSequence, Math.min(repeatIndex + 1, lastRepeatIndex));
    }, RELEASE_REPEAT_DELAYS_MS[repeatIndex]);
  }

  private stopRepeating(): void {
    this.cancelRepeat?.();
    this.releaseFrames.clear();
  }

  /** An IC-9700 can stop answering while its stream stays alive, until it gets another open. */
  private reopenIfStalled(): void {
    if (!this.isSilent || this.stream.isSilent) return;
    this.stream.sendTracked(encodeCivOpen(this.nextCivSequence++));
    this.send(encodeFrame(this.civAddress, CONTROLLER_ADDRESS, COMMAND.identity));
  }
}
