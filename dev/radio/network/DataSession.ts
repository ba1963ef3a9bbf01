import { CONTROLLER_ADDRESS, encodeFrame, FrameSplitter } from '../../../src/services/civ/frames';
import { createDataView } from '../../../src/services/common/bytes';
import { Resampler } from '../../../src/services/dsp/Resampler';
import type { Clock } from '../../../src/services/platform/Clock';
import {
  type AudioFormat,
  decodeAudio,
  encodeAudio,
} from '../../../src/services/transport/network/audioCodec';
import {
  decodeAudioPacket,
  decodeCivData,
  encodeAudioPacket,
  encodeCivData,
} from '../../../src/services/transport/network/dataPackets';
import { BAND_SAMPLE_RATE_HZ } from '../band/BandSignal';
import type { RadioClient, RadioPort } from '../RadioPort';
import type { EncodedSweep } from '../RigOutput';
import type { ServerStream } from './ServerStream';

const MAX_AUDIO_PAYLOAD_SIZE = 1364;
const CIV_OPEN_OR_CLOSE_MARKER = 0xc0;

function decodeFormat(codecId: number, sampleRateHz: number): AudioFormat {
  return {
    encoding: codecId === 0x01 || codecId === 0x20 ? 'mulaw' : 'pcm16',
    channelCount: codecId >= 0x08 ? 2 : 1,
    sampleRateHz: sampleRateHz || BAND_SAMPLE_RATE_HZ,
  };
}

/** The CI-V and audio streams that one stream request was granted. */
export class DataSession implements RadioClient {
  private readonly receiveFormat: AudioFormat;
  private readonly transmitFormat: AudioFormat;
  private readonly transmitBufferMs: number;
  private readonly resamplers: Resampler[];
  private readonly detach: () => void;
  private civStream?: ServerStream;
  private audioStream?: ServerStream;
  private isCivOpen = false;
  private civSequence = 0;
  private audioSequence = 0;

  constructor(
    private readonly clock: Clock,
    private readonly radio: RadioPort,
    private readonly civAddress: number,
    streamRequest: Uint8Array,
  ) {
    const view = createDataView(streamRequest);
    this.receiveFormat = decodeFormat(view.getUint8(0x72), view.getUint32(0x74));
    this.transmitFormat = decodeFormat(view.getUint8(0x73), view.getUint32(0x78));
    this.transmitBufferMs = view.getUint32(0x84);
    this.resamplers = Array.from(
      { length: this.receiveFormat.channelCount },
      () => new Resampler(BAND_SAMPLE_RATE_HZ, this.receiveFormat.sampleRateHz),
    );
    this.detach = radio.attachClient(this);
  }

  attachCivStream(stream: ServerStream): void {
    const splitter = new FrameSplitter((frame) => {
      // On the network a radio echoes each command.
      this.sendFrame(frame);
      this.radio.receiveFrame(frame);
    });
    this.civStream = stream;
    stream.onData = (datagram) => {
      const bytes = decodeCivData(datagram);
      if (!bytes) return;
      if (datagram[0x10] === CIV_OPEN_OR_CLOSE_MARKER) this.isCivOpen = bytes[0] !== 0;
      else if (this.isCivOpen) splitter.addBytes(bytes);
    };
  }

  attachAudioStream(stream: ServerStream): void {
    const resampler = new Resampler(this.transmitFormat.sampleRateHz, BAND_SAMPLE_RATE_HZ);
    stream.onReady = () => (this.audioStream = stream);
    stream.onData = (datagram) => {
      const payload = decodeAudioPacket(datagram);
      if (!payload) return;
      const samples = resampler.process(decodeAudio(payload, this.transmitFormat)[0]).slice();
      this.clock.setTimeout(() => this.radio.receiveAudio(samples), this.transmitBufferMs);
    };
  }

  sendFrame(frame: Uint8Array): void {
    if (this.isCivOpen) this.civStream?.sendTracked(encodeCivData(frame, this.civSequence++));
  }

  sendSweep({ header, points }: EncodedSweep): void {
    const prefix = [0x27, 0x00, 0x00, 0x01, 0x01, ...header];
    const body = new Uint8Array(prefix.length + points.length);
    body.set(prefix);
    body.set(points, prefix.length);
    this.sendFrame(encodeFrame(CONTROLLER_ADDRESS, this.civAddress, body));
  }

  sendAudio(channels: Float32Array[]): void {
    if (!this.audioStream) return;
    const resampled = this.resamplers.map((resampler, index) =>
      resampler.process(channels[index] ?? new Float32Array(channels[0].length)),
    );
    const payload = encodeAudio(resampled, this.receiveFormat.encoding);
    for (let offset = 0; offset < payload.length; offset += MAX_AUDIO_PAYLOAD_SIZE) {
      const part = payload.subarray(offset, offset + MAX_AUDIO_PAYLOAD_SIZE);
      this.audioStream.sendTracked(encodeAudioPacket(part, this.audioSequence++));
    }
  }

  close(): void {
    this.detach();
    this.civStream?.close();
    this.audioStream?.close();
  }
}
