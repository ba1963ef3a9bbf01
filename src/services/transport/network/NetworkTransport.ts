import { Emitter } from '../../common/Emitter';
import type { Platform } from '../../platform/Platform';
import { MODELS } from '../../radio/models';
import type { RadioProfile } from '../../radio/RadioProfile';
import {
  type AudioFrame,
  ConnectionError,
  type ConnectionStage,
  type FrameRole,
  getErrorCode,
  NO_TRAFFIC,
  type RadioHolder,
  type RadioTransport,
} from '../RadioTransport';
import { TRANSMIT_BUFFER_MS } from './AudioChannel';
import type { AudioFormat } from './audioCodec';
import { getReceiveFormat } from './audioQuality';
import { TOKEN_LIFETIME_MS } from './ControlSession';
import { NetworkSession } from './NetworkSession';
import type { NetworkPlatform } from './PacketStream';
import { SavedSession } from './SavedSession';

/** A radio that refuses the login itself sends no notice when it becomes free. */
const BUSY_RETRY_INTERVAL_MS = 15_000;
const UNKNOWN_HOLDER: RadioHolder = { name: '', address: '' };

/** Icom's UDP protocol. It opens sessions until the radio grants one, or a refusal is final. */
export class NetworkTransport implements RadioTransport {
  private readonly frameEmitter = new Emitter<Uint8Array>();
  private readonly audioEmitter = new Emitter<AudioFrame>();
  private readonly stageEmitter = new Emitter<ConnectionStage>();
  private readonly busyEmitter = new Emitter<RadioHolder>();
  private readonly endEmitter = new Emitter<'closed' | 'expired'>();
  readonly onFrame = this.frameEmitter.subscribe;
  readonly onAudio = this.audioEmitter.subscribe;
  readonly onStage = this.stageEmitter.subscribe;
  readonly onBusy = this.busyEmitter.subscribe;
  readonly onEnd = this.endEmitter.subscribe;
  readonly transmitDelayMs = TRANSMIT_BUFFER_MS;
  readonly traffic = { ...NO_TRAFFIC };

  private session?: NetworkSession;
  private isClosed = false;

  constructor(
    private readonly platform: NetworkPlatform & Pick<Platform, 'secureStore'>,
    private readonly password: string,
  ) {}

  get announcedCivAddress(): number | undefined {
    return this.session?.capabilities?.civAddress;
  }

  /** A stale session ends with its token, so a holder that outlasts one is a live client. */
  async connect(profile: RadioProfile): Promise<void> {
    const { clock } = this.platform;
    let deadlineMs: number | undefined;
    for (;;) {
      try {
        return await this.openWithFallback(profile);
      } catch (error) {
        deadlineMs ??= clock.getMonotonicMs() + TOKEN_LIFETIME_MS;
        if (getErrorCode(error) !== 'radioBusy' || clock.getMonotonicMs() >= deadlineMs)
          throw error;
      }
      this.busyEmitter.emit(this.session?.control.holder ?? UNKNOWN_HOLDER);
      await this.session?.control.waitUntilFree(BUSY_RETRY_INTERVAL_MS);
    }
  }

  send(frame: Uint8Array, role?: FrameRole): void {
    this.session?.civ.send(frame, role);
  }

  sendAudio(samples: Float32Array): void {
    this.session?.audio.send(samples);
  }

  getSilenceMs(): number {
    return this.session?.silenceMs ?? Infinity;
  }

  getRoundTripMs(): number | undefined {
    return this.session?.control.stream.roundTripMs;
  }

  async canResume(): Promise<boolean> {
    return (await this.session?.canResume()) ?? false;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.session?.close();
  }

  private async openWithFallback(profile: RadioProfile): Promise<void> {
    const format = getReceiveFormat(profile.audioQuality, MODELS[profile.model]);
    try {
      await this.openSession(profile, format);
    } catch (error) {
      const code = getErrorCode(error);
      // The clean disconnect clears what a stale session has left on the data ports.
      if (code === 'dataPortsSilent') return this.openSession(profile, format);
      // A radio refuses a format with the same result as when it is taken, but names no holder.
      const isFormatRefused =
        code === 'radioBusy' && this.session?.capabilities && !this.session.control.holder;
      if (!isFormatRefused || format.channelCount === 1) throw error;
      await this.openSession(profile, { ...format, channelCount: 1 });
    }
  }

  /** A refused token is never used again, so each try is a new login. */
  private async openSession(profile: RadioProfile, receiveFormat: AudioFormat): Promise<void> {
    await this.session?.close();
    if (this.isClosed) throw new ConnectionError('cancelled', 'The transport was closed');
    const { clock, random, secureStore, udp } = this.platform;
    const context = { clock, random, udp, traffic: this.traffic };
    this.session = new NetworkSession(context, {
      profile,
      password: this.password,
      receiveFormat,
      savedSession: new SavedSession(context, secureStore, profile.id),
      onStage: this.stageEmitter.emit,
      onFrame: this.frameEmitter.emit,
      onAudio: this.audioEmitter.emit,
      onEnd: this.endEmitter.emit,
    });
    await this.session.open();
  }
}
