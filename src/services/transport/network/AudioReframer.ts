import { type AudioFormat, getFrameSize, getSampleSize } from './audioCodec';

/** Cuts audio packets of any sizes into frames. It needs the packets in order. */
export class AudioReframer {
  private readonly frame: Uint8Array;
  private readonly sampleSize: number;
  /** In bytes, from the start of frame 0. */
  private position: number;
  /** A frame that starts before this position lacks some bytes, and is left out. */
  private gapEndPosition = 0;
  private nextPacketIndex?: number;
  private receivedPacketCount = 0;
  private receivedByteCount = 0;

  /** The payload that onFrame receives is valid only during the call. */
  constructor(
    format: AudioFormat,
    firstFrameIndex: number,
    private readonly onFrame: (frameIndex: number, payload: Uint8Array) => void,
  ) {
    this.frame = new Uint8Array(getFrameSize(format));
    this.sampleSize = getSampleSize(format);
    this.position = firstFrameIndex * this.frame.length;
  }

  addPacket(packetIndex: number, payload: Uint8Array): void {
    const lostPacketCount = packetIndex - (this.nextPacketIndex ?? packetIndex);
    this.nextPacketIndex = packetIndex + 1;
    this.receivedPacketCount++;
    this.receivedByteCount += payload.length;
    if (lostPacketCount > 0) this.skipPackets(lostPacketCount);

    const { frame } = this;
    for (let offset = 0; offset < payload.length;) {
      const frameOffset = this.position % frame.length;
      const framePosition = this.position - frameOffset;
      const part = payload.subarray(offset, offset + frame.length - frameOffset);
      frame.set(part, frameOffset);
      offset += part.length;
      this.position += part.length;
      if (frameOffset + part.length === frame.length && framePosition >= this.gapEndPosition) {
        this.onFrame(framePosition / frame.length, frame);
      }
    }
  }

  /** The size of a lost packet is unknown, so the mean size stands in for it. */
  private skipPackets(packetCount: number): void {
    const byteCount = (packetCount * this.receivedByteCount) / this.receivedPacketCount;
    this.position += Math.round(byteCount / this.sampleSize) * this.sampleSize;
    this.gapEndPosition = this.position;
  }
}
