import { CONTROLLER_ADDRESS, encodeFrame, FrameSplitter } from '../../../src/services/civ/frames';
import { createDataView } from '../../../src/services/common/bytes';
import { Resampler } from '../../../src/services/dsp/Resampler';
import type { Clock } from '../../../src/services/platform/Clock';
import {
  type AudioFormat,
  decodeAudio,
  encodeAudio,
  getFrameSize,
} from '../../../src/services/transport/network/audioCodec';
import {
  decodeAudioPacket,
  decodeCivData,
  encodeAudioPacket,
  encodeCivData,
  MAX_AUDIO_PAYLOAD_SIZE,
} from '../../../src/services/transport/network/dataPackets';
import { BAND_SAMPLE_RATE_HZ } from '../band/BandSignal';
import type { RadioClient, RadioPort } from '../RadioPort';
import type { EncodedSweep } from '../RigOutput';
import type { ServerStream } from './ServerStream';

/** At 48,000 bytes a second, a radio accepts the request and sends no audio. */
const SILENT_FRAME_SIZE = 960;
const MAX_TRANSMIT_BUFFER_MS = 500;
const CIV_OPEN_OR_CLOSE_MARKER = 0xc0;

interface StreamSettings {
  receiveFormat: AudioFormat;
  transmitFormat: AudioFormat;
  transmitBufferMs: number;
  /** The radio sends to these ports of the client, whichever port the client sends from. */
  clientCivPort: number;
  clientAudioPort: number;
}

function decodeFormat(codecId: number, sampleRateHz: number): AudioFormat {
  return {
    encoding: codecId === 0x01 || codecId === 0x20 ? 'mulaw' : 'pcm16',
    channelCount: codecId >= 0x08 ? 2 : 1,
    sampleRateHz: sampleRateHz || BAND_SAMPLE_RATE_HZ,
  };
}

export function decodeStreamSettings(streamRequest: Uint8Array): StreamSettings {
  const view = createDataView(streamRequest);
  return {
    receiveFormat: decodeFormat(view.getUint8(0x72), view.getUint32(0x74)),
    transmitFormat: decodeFormat(view.getUint8(0x73), view.getUint32(0x78)),
    transmitBufferMs: view.getUint32(0x84),
    clientCivPort: view.getUint32(0x7c),
    clientAudioPort: view.getUint32(0x80),
  };
}

/** The CI-V and audio streams that one stream request was granted. */
export class DataSession implements RadioClient {
  /** While false, the CI-V stream sends idles and ignores commands. */
  isCivOpen = false;
  shouldIgnoreOpen = false;
  audioPayloadSize?: number;

  private readonly resamplers: Resampler[];
  private readonly detach: () => void;
  private civStream?: ServerStream;
  private audioStream?: ServerStream;
  private civSequence = 0;
  private audioSequence = 0;
  private unsentAudio: Uint8Array = new Uint8Array(0);

  constructor(
    private readonly clock: Clock,
    private readonly radio: RadioPort,
    private readonly civAddress: number,
    private readonly settings: StreamSettings,
  ) {
    const { channelCount, sampleRateHz } = settings.receiveFormat;
    this.resamplers = Array.from(
      { length: channelCount },
      () => new Resampler(BAND_SAMPLE_RATE_HZ, sampleRateHz),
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
    stream.destination = { ...stream.destination, port: this.settings.clientCivPort };
    stream.onData = (datagram) => {
      const bytes = decodeCivData(datagram);
      if (!bytes) return;
      if (datagram[0x10] === CIV_OPEN_OR_CLOSE_MARKER) {
        this.isCivOpen = bytes[0] !== 0 && !this.shouldIgnoreOpen;
        this.shouldIgnoreOpen = false;
      } else if (this.isCivOpen) {
        splitter.addBytes(bytes);
      }
    };
  }

  attachAudioStream(stream: ServerStream): void {
    const { clientAudioPort, transmitBufferMs, transmitFormat } = this.settings;
    const resampler = new Resampler(transmitFormat.sampleRateHz, BAND_SAMPLE_RATE_HZ);
    const validSizes = [
      MAX_AUDIO_PAYLOAD_SIZE,
      getFrameSize(transmitFormat) % MAX_AUDIO_PAYLOAD_SIZE,
    ];
    this.audioStream = stream;
    stream.destination = { ...stream.destination, port: clientAudioPort };
    stream.onData = (datagram) => {
      const payload = decodeAudioPacket(datagram);
      // With other framing or a longer buffer, a radio keys but is not modulated.
      const isFramed = payload && validSizes.includes(payload.length);
      if (!isFramed || transmitBufferMs > MAX_TRANSMIT_BUFFER_MS) return;
      const samples = resampler.process(decodeAudio(payload, transmitFormat)[0]).slice();
      this.clock.setTimeout(() => this.radio.receiveAudio(samples), transmitBufferMs);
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
    const { receiveFormat } = this.settings;
    if (!this.audioStream || getFrameSize(receiveFormat) === SILENT_FRAME_SIZE) return;
    const resampled = this.resamplers.map((resampler, index) =>
      resampler.process(channels[index] ?? new Float32Array(channels[0].length)),
    );
    const frame = encodeAudio(resampled, receiveFormat.encoding);
    let bytes = this.unsentAudio.length > 0 ? Uint8Array.of(...this.unsentAudio, ...frame) : frame;
    while (bytes.length >= (this.audioPayloadSize ?? 1)) {
      const payload = bytes.subarray(0, this.audioPayloadSize ?? MAX_AUDIO_PAYLOAD_SIZE);
      this.audioStream.sendTracked(encodeAudioPacket(payload, this.audioSequence++));
      bytes = bytes.subarray(payload.length);
    }
    this.unsentAudio = bytes;
  }

  /** The streams fall silent, but answer pings until the client disconnects them. */
  close(): void {
    this.detach();
    if (this.civStream) this.civStream.isStalled = true;
    if (this.audioStream) this.audioStream.isStalled = true;
  }
}
