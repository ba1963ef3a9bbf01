import { FrameSplitter } from '../../civ/frames';
import { Emitter } from '../../common/Emitter';
import { MODELS } from '../../radio/models';
import type { RadioProfile } from '../../radio/RadioProfile';
import {
  AUDIO_FRAME_MS,
  type AudioFrame,
  ConnectionError,
  type ConnectionStage,
  type FrameRole,
  type RadioTransport,
  TRANSMIT_SAMPLE_RATE_HZ,
} from '../RadioTransport';
import { type AudioFormat, decodeAudio, encodeAudio } from './audioCodec';
import { ControlSession } from './ControlSession';
import {
  decodeAudioPacket,
  decodeCivData,
  encodeAudioPacket,
  encodeCivClose,
  encodeCivData,
  encodeCivOpen,
} from './dataPackets';
import { type NetworkPlatform, PacketStream } from './PacketStream';

/** A radio may ignore a new client for about 10 s after a disconnect. */
const CONTROL_HANDSHAKE_TIMEOUT_MS = 15_000;
const DATA_HANDSHAKE_TIMEOUT_MS = 5_000;
/** The radio's own jitter buffer. Above 500 ms a radio transmits no audio. */
const TRANSMIT_BUFFER_MS = 150;
const RECEIVE_SAMPLE_RATE_HZ = 16_000;
const TRANSMIT_FORMAT: AudioFormat = {
  encoding: 'pcm16',
  channelCount: 1,
  sampleRateHz: TRANSMIT_SAMPLE_RATE_HZ,
};

/** Icom's UDP protocol, with its control, CI-V and audio streams. */
export class NetworkTransport implements RadioTransport {
  private readonly frameEmitter = new Emitter<Uint8Array>();
  private readonly audioEmitter = new Emitter<AudioFrame>();
  private readonly stageEmitter = new Emitter<ConnectionStage>();
  private readonly endEmitter = new Emitter<'closed' | 'expired'>();
  readonly onFrame = this.frameEmitter.subscribe;
  readonly onAudio = this.audioEmitter.subscribe;
  readonly onStage = this.stageEmitter.subscribe;
  readonly onEnd = this.endEmitter.subscribe;
  readonly transmitDelayMs = TRANSMIT_BUFFER_MS;

  private readonly control: PacketStream;
  private readonly civ: PacketStream;
  private readonly audio: PacketStream;
  private readonly session: ControlSession;
  private nextCivSequence = 0;
  private nextAudioSequence = 0;
  private hasReceivedCivData = false;
  private closePromise?: Promise<void>;

  constructor(
    private readonly platform: NetworkPlatform,
    private readonly password: string,
  ) {
    this.control = new PacketStream(platform, { shouldSendIdles: true });
    this.civ = new PacketStream(platform, { shouldSendIdles: true });
    this.audio = new PacketStream(platform, { shouldSendIdles: false });
    this.session = new ControlSession(platform, this.control);
    this.session.onEnd(() => this.endEmitter.emit('expired'));
    for (const stream of this.streams) stream.onDisconnect(() => this.endEmitter.emit('closed'));

    const frameSplitter = new FrameSplitter(this.frameEmitter.emit);
    this.civ.onData((datagram) => {
      const bytes = decodeCivData(datagram);
      if (!bytes) return;
      this.hasReceivedCivData = true;
      frameSplitter.addBytes(bytes);
    });
  }

  async connect(profile: RadioProfile): Promise<void> {
    const { host = '', controlPort, username = '' } = profile;
    this.stageEmitter.emit('findingRadio');
    const [, localCivPort, localAudioPort] = await Promise.all(
      this.streams.map((stream) => stream.bind()),
    );
    const address = await this.control.performHandshake(
      { host, port: controlPort },
      CONTROL_HANDSHAKE_TIMEOUT_MS,
    );
    if (!address)
      throw new ConnectionError('radioNotFound', `No reply from ${host}:${controlPort}`);

    this.stageEmitter.emit('signingIn');
    const capabilities = await this.session.logIn({ username, password: this.password });

    this.stageEmitter.emit('startingStreams');
    const receiveFormat: AudioFormat = {
      encoding: 'pcm16',
      channelCount: MODELS[profile.model].receiverCount,
      sampleRateHz: RECEIVE_SAMPLE_RATE_HZ,
    };
    const { civPort, audioPort } = await this.session.requestStreams({
      capabilities,
      username,
      receiveFormat,
      transmitFormat: TRANSMIT_FORMAT,
      localCivPort,
      localAudioPort,
      transmitBufferMs: TRANSMIT_BUFFER_MS,
    });
    this.forwardAudio(receiveFormat);
    const dataAddresses = await Promise.all([
      this.civ.performHandshake({ host: address, port: civPort }, DATA_HANDSHAKE_TIMEOUT_MS),
      this.audio.performHandshake({ host: address, port: audioPort }, DATA_HANDSHAKE_TIMEOUT_MS),
    ]);
    if (dataAddresses.includes(undefined)) {
      throw new ConnectionError('dataPortsSilent', `No reply on port ${civPort} or ${audioPort}`);
    }
  }

  send(frame: Uint8Array, role?: FrameRole): void {
    // An open is never acknowledged, and an IC-9700 can ignore the first one.
    if (!this.hasReceivedCivData) this.civ.sendTracked(encodeCivOpen(this.nextCivSequence++));
    this.civ.sendTracked(encodeCivData(frame, this.nextCivSequence++), role);
  }

  sendAudio(samples: Float32Array): void {
    const payload = encodeAudio([samples], TRANSMIT_FORMAT.encoding);
    this.audio.sendTracked(encodeAudioPacket(payload, this.nextAudioSequence++));
  }

  getSilenceMs(): number {
    const oldestMs = Math.min(...this.streams.map((stream) => stream.lastTrackedPacketAtMs));
    return this.platform.clock.getMonotonicMs() - oldestMs;
  }

  getRoundTripMs(): number | undefined {
    return this.control.roundTripMs;
  }

  close(): Promise<void> {
    this.closePromise ??= this.closeStreams();
    return this.closePromise;
  }

  private get streams(): PacketStream[] {
    return [this.control, this.civ, this.audio];
  }

  private forwardAudio(format: AudioFormat): void {
    const { sampleRateHz, channelCount } = format;
    let index = 0;
    this.audio.onData((datagram) => {
      const payload = decodeAudioPacket(datagram);
      if (payload)
        this.audioEmitter.emit({
          index: index++,
          sampleRateHz,
          channels: decodeAudio(payload, format),
        });
    });
    // Silence of the same length keeps the timing of the stream.
    const silence = new Float32Array((sampleRateHz * AUDIO_FRAME_MS) / 1000);
    const silentFrame = { sampleRateHz, channels: new Array(channelCount).fill(silence) };
    this.audio.onLoss(() => this.audioEmitter.emit({ ...silentFrame, index: index++ }));
  }

  private async closeStreams(): Promise<void> {
    this.control.abortExchanges();
    this.civ.sendTracked(encodeCivClose(this.nextCivSequence++));
    await Promise.all([this.civ.close(), this.audio.close()]);
    await this.session.logOut();
    await this.control.close();
  }
}
