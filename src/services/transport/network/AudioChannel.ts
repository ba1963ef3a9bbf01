import { type AudioFrame, TRANSMIT_SAMPLE_RATE_HZ } from '../RadioTransport';
import { type AudioFormat, decodeAudio, encodeAudio, getFrameSize } from './audioCodec';
import { decodeAudioPacket, encodeAudioPacket, MAX_AUDIO_PAYLOAD_SIZE } from './dataPackets';
import { PacketStream, type StreamContext } from './PacketStream';

/** The radio's own jitter buffer. Above 500 ms a radio transmits no audio. */
export const TRANSMIT_BUFFER_MS = 150;
export const TRANSMIT_FORMAT: AudioFormat = {
  encoding: 'pcm16',
  channelCount: 1,
  sampleRateHz: TRANSMIT_SAMPLE_RATE_HZ,
};
const STREAM_OPTIONS = {
  isOrdered: false,
  shouldSendIdles: false,
  maxResendAgeMs: 2 * TRANSMIT_BUFFER_MS,
};
const FRAGMENT_CAPACITY = 256;

/** The audio stream. It joins the packets of each frame, in whatever order they arrive. */
export class AudioChannel {
  readonly stream: PacketStream;
  private readonly frameSize: number;
  private readonly packetsPerFrame: number;
  private readonly fragments: ({ packetIndex: number; payload: Uint8Array } | undefined)[] = [];
  /** The index of some packet that starts a frame. */
  private frameStartIndex?: number;
  private nextAudioSequence = 0;

  constructor(
    context: StreamContext,
    private readonly receiveFormat: AudioFormat,
    private readonly onFrame: (frame: AudioFrame) => void,
  ) {
    this.frameSize = getFrameSize(receiveFormat);
    this.packetsPerFrame = Math.ceil(this.frameSize / MAX_AUDIO_PAYLOAD_SIZE);
    this.stream = new PacketStream(context, STREAM_OPTIONS);
    this.stream.onData(({ datagram, index }) => {
      const payload = decodeAudioPacket(datagram);
      if (payload?.length === this.frameSize) this.emitFrame(index, payload);
      else if (payload && this.packetsPerFrame > 1) this.addFragment(index, payload);
    });
  }

  send(samples: Float32Array): void {
    const payload = encodeAudio([samples], TRANSMIT_FORMAT.encoding);
    this.stream.sendTracked(encodeAudioPacket(payload, this.nextAudioSequence++));
  }

  private addFragment(packetIndex: number, payload: Uint8Array): void {
    const { packetsPerFrame } = this;
    this.fragments[packetIndex % FRAGMENT_CAPACITY] = { packetIndex, payload };
    // Only the last packet of a frame is shorter than the maximum.
    if (payload.length < MAX_AUDIO_PAYLOAD_SIZE) {
      this.frameStartIndex = (packetIndex + 1) % packetsPerFrame;
    }
    if (this.frameStartIndex === undefined) return;

    const frameIndex = Math.floor((packetIndex - this.frameStartIndex) / packetsPerFrame);
    const framePayload = this.joinFragments(this.frameStartIndex + frameIndex * packetsPerFrame);
    if (framePayload) this.emitFrame(frameIndex, framePayload);
  }

  /** Returns undefined while a packet of the frame is missing. */
  private joinFragments(firstPacketIndex: number): Uint8Array | undefined {
    const payload = new Uint8Array(this.frameSize);
    for (let offset = 0, packetIndex = firstPacketIndex; offset < payload.length; packetIndex++) {
      const fragment = this.fragments[packetIndex % FRAGMENT_CAPACITY];
      const size = Math.min(MAX_AUDIO_PAYLOAD_SIZE, payload.length - offset);
      if (fragment?.packetIndex !== packetIndex || fragment.payload.length !== size)
        return undefined;
      payload.set(fragment.payload, offset);
      offset += size;
    }
    return payload;
  }

  private emitFrame(index: number, payload: Uint8Array): void {
    const { sampleRateHz } = this.receiveFormat;
    this.onFrame({ index, sampleRateHz, channels: decodeAudio(payload, this.receiveFormat) });
  }
}
