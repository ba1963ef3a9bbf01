import { MAX_AUDIO_PAYLOAD_SIZE } from './dataPackets';

const FRAGMENT_CAPACITY = 256;
/** Loss alone does not keep this many consecutive packets from completing a frame. */
const MAX_PACKET_COUNT_WITHOUT_FRAME = 50;

/**
 * Joins the packets of each audio frame, in whatever order they arrive. It needs the usual layout:
 * each frame is cut into packets of MAX_AUDIO_PAYLOAD_SIZE and a remainder, with no idles between.
 */
export class FragmentJoiner {
  private readonly packetsPerFrame: number;
  private readonly fragments: ({ packetIndex: number; payload: Uint8Array } | undefined)[] = [];
  /** The index of some packet that starts a frame. */
  private frameStartIndex?: number;
  private newestPacketIndex?: number;
  private packetCountWithoutFrame = 0;

  constructor(
    private readonly frameSize: number,
    private readonly onFrame: (frameIndex: number, payload: Uint8Array) => void,
  ) {
    this.packetsPerFrame = Math.ceil(frameSize / MAX_AUDIO_PAYLOAD_SIZE);
  }

  /** An idle, whose payloadSize is 0, may only precede the audio or replace a lost packet. */
  matchesLayout(packetIndex: number, payloadSize: number): boolean {
    if (payloadSize === 0) return packetIndex < (this.newestPacketIndex ?? Infinity);
    const isExpectedSize =
      payloadSize === Math.min(this.frameSize, MAX_AUDIO_PAYLOAD_SIZE) ||
      payloadSize === this.frameSize % MAX_AUDIO_PAYLOAD_SIZE;
    return isExpectedSize && this.packetCountWithoutFrame < MAX_PACKET_COUNT_WITHOUT_FRAME;
  }

  addPacket(packetIndex: number, payload: Uint8Array): void {
    const { packetsPerFrame } = this;
    if (payload.length === 0) return;
    this.newestPacketIndex = Math.max(packetIndex, this.newestPacketIndex ?? 0);
    if (packetsPerFrame === 1) return this.onFrame(packetIndex, payload);

    this.packetCountWithoutFrame++;
    this.fragments[packetIndex % FRAGMENT_CAPACITY] = { packetIndex, payload };
    // Only the last packet of a frame is shorter than the maximum.
    if (payload.length < MAX_AUDIO_PAYLOAD_SIZE) {
      this.frameStartIndex = (packetIndex + 1) % packetsPerFrame;
    }
    if (this.frameStartIndex === undefined) return;

    const frameIndex = Math.floor((packetIndex - this.frameStartIndex) / packetsPerFrame);
    const framePayload = this.joinFragments(this.frameStartIndex + frameIndex * packetsPerFrame);
    if (!framePayload) return;
    this.packetCountWithoutFrame = 0;
    this.onFrame(frameIndex, framePayload);
  }

  /** Returns undefined while a packet of the frame is missing. */
  private joinFragments(firstPacketIndex: number): Uint8Array | undefined {
    const payload = new Uint8Array(this.frameSize);
    for (let offset = 0, packetIndex = firstPacketIndex; offset < payload.length; packetIndex++) {
      const fragment = this.fragments[packetIndex % FRAGMENT_CAPACITY];
      const size = Math.min(MAX_AUDIO_PAYLOAD_SIZE, payload.length - offset);
      if (fragment?.packetIndex !== packetIndex || fragment.payload.length !== size) {
        return undefined;
      }
      payload.set(fragment.payload, offset);
      offset += size;
    }
    return payload;
  }
}
