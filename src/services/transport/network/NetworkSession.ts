import { DEFAULT_CONTROL_PORT, type RadioProfile } from '../../radio/RadioProfile';
import { waitForDelay } from '../../scheduling/waitForDelay';
import {
  type AudioFrame,
  ConnectionError,
  type ConnectionStage,
  UNSTABLE_SILENCE_MS,
} from '../RadioTransport';
import { AudioChannel, TRANSMIT_BUFFER_MS, TRANSMIT_FORMAT } from './AudioChannel';
import type { AudioFormat } from './audioCodec';
import { CivChannel } from './CivChannel';
import type { Capabilities } from './controlPackets';
import { ControlSession } from './ControlSession';
import type { PacketStream, StreamContext } from './PacketStream';
import type { SavedSession } from './SavedSession';

/** A radio may ignore a new client for about 10 s after a disconnect. */
const CONTROL_HANDSHAKE_TIMEOUT_MS = 15_000;
const DATA_HANDSHAKE_TIMEOUT_MS = 5_000;
const PROBE_TIMEOUT_MS = 1_500;
/** Once it is reachable again, an IC-7610 takes up to 2 s to serve the old session. */
const RESUME_TIMEOUT_MS = 2_500;

interface SessionOptions {
  profile: RadioProfile;
  password: string;
  receiveFormat: AudioFormat;
  savedSession: SavedSession;
  onStage(stage: ConnectionStage): void;
  onFrame(frame: Uint8Array): void;
  onAudio(frame: AudioFrame): void;
  onEnd(reason: 'closed' | 'expired'): void;
}

/** One login to a radio, with its control, CI-V and audio streams. */
export class NetworkSession {
  readonly control: ControlSession;
  readonly civ: CivChannel;
  readonly audio: AudioChannel;
  capabilities?: Capabilities;
  private hasEnded = false;
  private closePromise?: Promise<void>;

  constructor(
    private readonly context: StreamContext,
    private readonly options: SessionOptions,
  ) {
    this.control = new ControlSession(context);
    this.civ = new CivChannel(context, options.profile.civAddress, options.onFrame);
    this.audio = new AudioChannel(context, options.receiveFormat, options.onAudio);
    this.control.onRecord((record) => options.savedSession.save(record));
    this.control.onEnd((reason) => this.reportEnd(reason));
    for (const stream of this.streams) stream.onDisconnect(() => this.reportEnd('closed'));
  }

  get silenceMs(): number {
    if (this.hasEnded) return Infinity;
    return Math.max(this.control.silenceMs, this.civ.silenceMs, this.audio.stream.silenceMs);
  }

  /** Rejects with ConnectionError. */
  async open(): Promise<void> {
    const { profile, password, receiveFormat, savedSession, onStage } = this.options;
    const { host = '', controlPort: port, username = '' } = profile;
    const { control, civ, audio } = this;

    onStage('findingRadio');
    await Promise.all(this.streams.map((stream) => stream.bind(host)));
    const address = await control.stream.performHandshake(
      { host, port },
      CONTROL_HANDSHAKE_TIMEOUT_MS,
    );
    if (!address) throw new ConnectionError('radioNotFound', `No reply from ${host}:${port}`);

    onStage('signingIn');
    await savedSession.logOut({ host: address, port });
    this.capabilities = await control.logIn({ username, password });

    onStage('startingStreams');
    const { civPort, audioPort } = await control.requestStreams({
      capabilities: this.capabilities,
      username,
      receiveFormat,
      transmitFormat: TRANSMIT_FORMAT,
      localCivPort: civ.stream.identity.localPort,
      localAudioPort: audio.stream.identity.localPort,
      transmitBufferMs: TRANSMIT_BUFFER_MS,
    });
    await Promise.all([
      openDataStream(civ.stream, address, listDataPorts(port, 1, civPort, profile.civPort)),
      openDataStream(audio.stream, address, listDataPorts(port, 2, audioPort, profile.audioPort)),
    ]);
  }

  /**
   * A silent session is given up when it has ended or expired, or when the radio is reachable and
   * still does not serve it: the radio restarted, one stream stalled or the phone's address changed.
   */
  async canResume(): Promise<boolean> {
    if (this.hasEnded || this.control.isExpired) return false;
    if (!this.control.stream.isReachable && !(await this.probeRadio())) return true;
    await waitForDelay(this.context.clock, RESUME_TIMEOUT_MS);
    return this.silenceMs < UNSTABLE_SILENCE_MS;
  }

  close(): Promise<void> {
    this.closePromise ??= this.closeStreams();
    return this.closePromise;
  }

  private get streams(): PacketStream[] {
    return [this.control.stream, this.civ.stream, this.audio.stream];
  }

  private reportEnd(reason: 'closed' | 'expired'): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    this.options.onEnd(reason);
  }

  /** Resolves to whether the radio answers a handshake from a new socket. It does not log in. */
  private async probeRadio(): Promise<boolean> {
    const { host = '', controlPort: port } = this.options.profile;
    const { stream } = new ControlSession(this.context);
    try {
      await stream.bind(host);
      return (await stream.performHandshake({ host, port }, PROBE_TIMEOUT_MS)) !== undefined;
    } finally {
      await stream.close();
    }
  }

  private async closeStreams(): Promise<void> {
    this.hasEnded = true;
    this.control.abortRequests();
    await Promise.all([this.civ.close(), this.audio.stream.close()]);
    const isLoggedOut = await this.control.logOut();
    await this.control.stream.close();
    if (isLoggedOut) await this.options.savedSession.remove();
  }
}

/**
 * The radio reports its own port numbers. When the control port differs from the default and the
 * reported one does not, a router translates them, most likely to the ports after the control port.
 */
function listDataPorts(
  controlPort: number,
  offset: number,
  reportedPort: number,
  overridePort: number | undefined,
): number[] {
  if (overridePort) return [overridePort];
  const isTranslated =
    controlPort !== DEFAULT_CONTROL_PORT && reportedPort === DEFAULT_CONTROL_PORT + offset;
  const adjacentPort = controlPort + offset;
  return isTranslated && adjacentPort <= 0xffff ? [adjacentPort, reportedPort] : [reportedPort];
}

async function openDataStream(stream: PacketStream, host: string, ports: number[]): Promise<void> {
  for (const port of ports) {
    if (await stream.performHandshake({ host, port }, DATA_HANDSHAKE_TIMEOUT_MS)) return;
  }
  throw new ConnectionError('dataPortsSilent', `No reply on port ${ports.join(' or ')}`);
}
