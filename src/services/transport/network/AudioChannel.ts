import { type AudioFrame, TRANSMIT_SAMPLE_RATE_HZ } from '../RadioTransport';
import {
  type AudioFormat,
  decodeAudio,
  encodeAudio,
  getFrameSize,
  getSampleSize,
} from './audioCodec';
import { AudioReframer } from './AudioReframer';
import { decodeAudioPacket, encodeAudioPacket } from './dataPackets';
import { FragmentJoiner } from './FragmentJoiner';
import { HEADER_SIZE } from './packets';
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
const IDLE_PAYLOAD = new Uint8Array(0);

/**
 * The audio stream. With the usual packet layout, a frame never waits for an earlier one. Any other
 * layout hides where a packet belongs, so from then on the packets are put in order and reframed.
 */
export class AudioChannel {
  readonly stream: PacketStream;
  private readonly joiner: FragmentJoiner;
  private reframer?: AudioReframer;
  private nextFrameIndex = 0;
  private nextAudioSequence = 0;

  constructor(
    context: StreamContext,
    private readonly receiveFormat: AudioFormat,
    private readonly onFrame: (frame: AudioFrame) => void,
  ) {
    this.joiner = new FragmentJoiner(getFrameSize(receiveFormat), this.emitFrame);
    this.stream = new PacketStream(context, STREAM_OPTIONS);
    this.stream.onPacket(({ datagram, index }) => {
      const payload = datagram.length === HEADER_SIZE ? IDLE_PAYLOAD : decodeAudioPacket(datagram);
      // A partial sample would shift all later ones, which sounds as noise at full scale.
      if (payload && payload.length % getSampleSize(receiveFormat) === 0) {
        this.addPacket(index, payload);
      }
    });
  }

  send(samples: Float32Array): void {
    const payload = encodeAudio([samples], TRANSMIT_FORMAT.encoding);
    this.stream.sendTracked(encodeAudioPacket(payload, this.nextAudioSequence++));
  }

  private addPacket(packetIndex: number, payload: Uint8Array): void {
    if (!this.reframer && !this.joiner.matchesLayout(packetIndex, payload.length)) {
      this.stream.enableOrdering();
      this.reframer = new AudioReframer(this.receiveFormat, this.nextFrameIndex, this.emitFrame);
    }
    (this.reframer ?? this.joiner).addPacket(packetIndex, payload);
  }

  private readonly emitFrame = (index: number, payload: Uint8Array): void => {
    const { sampleRateHz } = this.receiveFormat;
    this.nextFrameIndex = Math.max(this.nextFrameIndex, index + 1);
    this.onFrame({ index, sampleRateHz, channels: decodeAudio(payload, this.receiveFormat) });
  };
}
