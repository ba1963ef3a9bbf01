import {
  BROADCAST_ADDRESS,
  decodeFrame,
  encodeFrame,
  REPLY_OK,
  REPLY_REFUSED,
} from '../src/services/civ/frames';
import { hasPrefix } from '../src/services/common/bytes';
import { Emitter, type Unsubscribe } from '../src/services/common/Emitter';
import { type ModelName, MODELS } from '../src/services/radio/models';
import type { NetworkPlatform } from '../src/services/transport/network/PacketStream';
import { AUDIO_FRAME_MS } from '../src/services/transport/RadioTransport';
import type { Band } from './radio/band/BandSignal';
import { executeCommand } from './radio/executeCommand';
import { NetworkServer } from './radio/network/NetworkServer';
import type { RadioClient, RadioPort } from './radio/RadioPort';
import { Rig } from './radio/Rig';
import { RigKeyer, SEND_CW_COMMAND } from './radio/RigKeyer';
import { RigOutput } from './radio/RigOutput';
import { startRigTimers } from './radio/startRigTimers';

const SWEEP_INTERVAL_MS = 1000 / 30;
const MODULATION_PEAK_DECAY = 0.9;
const POWER_OFF_COMMAND = [0x18, 0x00];
const POWER_ON_COMMAND = [0x18, 0x01];

/** A simulated Icom radio that speaks the real wire protocols. */
export class FakeRadio implements RadioPort {
  readonly rig: Rig;
  readonly keyer: RigKeyer;
  readonly network: NetworkServer;
  private readonly commandEmitter = new Emitter<Uint8Array>();
  private readonly transmitAudioEmitter = new Emitter<Float32Array>();
  /** Delivers the body of each command, before it is executed. */
  readonly onCommand = this.commandEmitter.subscribe;
  /** Delivers the audio that really goes on the air, at BAND_SAMPLE_RATE_HZ. */
  readonly onTransmitAudio = this.transmitAudioEmitter.subscribe;

  /** In standby the network interface works, and the radio obeys only the power-on command. */
  isInStandby = false;
  wakeDelayMs = 1_500;
  /** How much faster than the platform's clock the audio of the next client runs. */
  clockDriftPpm = 0;

  private readonly output: RigOutput;
  private client?: RadioClient;

  constructor(
    private readonly platform: NetworkPlatform,
    modelName: ModelName,
    readonly band: Band = { signals: [], hasNoise: false },
  ) {
    this.rig = new Rig(MODELS[modelName]);
    this.keyer = new RigKeyer(platform.clock, this.rig);
    this.output = new RigOutput(this.rig, band);
    this.network = new NetworkServer(platform, this, this.rig.model);
    startRigTimers(this.rig, platform.clock);
    this.rig.broadcastEmitter.subscribe((body) =>
      this.replayFrames([encodeFrame(BROADCAST_ADDRESS, this.rig.model.civAddress, body)]),
    );
  }

  get isTransmitting(): boolean {
    return this.rig.isTransmitting;
  }

  /** Sends scripted bytes to the client, exactly as given. */
  replayFrames(frames: readonly Uint8Array[]): void {
    for (const frame of frames) this.client?.sendFrame(frame);
  }

  enterStandby(): void {
    this.rig.setPtt(false);
    this.isInStandby = true;
    this.network.sessions.endSession();
  }

  attachClient(client: RadioClient): Unsubscribe {
    const { clock } = this.platform;
    const startEpochMs = Math.round(clock.getEpochMs());
    const startMs = clock.getMonotonicMs();
    const intervalMs = AUDIO_FRAME_MS / (1 + this.clockDriftPpm / 1e6);
    let frameCount = 0;
    const cancelAudio = clock.setInterval(() => {
      const dueFrameCount = Math.round((clock.getMonotonicMs() - startMs) / intervalMs);
      if (this.isInStandby) frameCount = dueFrameCount;
      for (; frameCount < dueFrameCount; frameCount++) {
        client.sendAudio(this.output.renderAudio(startEpochMs + frameCount * AUDIO_FRAME_MS));
      }
    }, intervalMs);
    const cancelSweeps = clock.setInterval(() => {
      const sweep = this.output.renderSweep(clock.getEpochMs());
      if (sweep && !this.isInStandby) client.sendSweep(sweep);
    }, SWEEP_INTERVAL_MS);

    this.client = client;
    return () => {
      cancelAudio();
      cancelSweeps();
      this.client = undefined;
    };
  }

  receiveFrame(frame: Uint8Array): void {
    const { civAddress } = this.rig.model;
    const { destination, source, body } = decodeFrame(frame);
    if (destination !== civAddress && destination !== BROADCAST_ADDRESS) return;
    this.commandEmitter.emit(body);
    if (this.isInStandby) {
      const wake = (): void => void (this.isInStandby = false);
      if (hasPrefix(body, POWER_ON_COMMAND)) this.platform.clock.setTimeout(wake, this.wakeDelayMs);
    } else if (hasPrefix(body, POWER_OFF_COMMAND)) {
      this.client?.sendFrame(encodeFrame(source, civAddress, [REPLY_OK]));
      this.enterStandby();
    } else if (body[0] === SEND_CW_COMMAND) {
      const reply = this.keyer.handleCommand(body.subarray(1)) ? REPLY_OK : REPLY_REFUSED;
      this.client?.sendFrame(encodeFrame(source, civAddress, [reply]));
    } else {
      this.client?.sendFrame(encodeFrame(source, civAddress, executeCommand(this.rig, body)));
    }
  }

  receiveAudio(samples: Float32Array): void {
    const { rig } = this;
    if (!rig.isStreamModulating) return;
    const decayedPeak = rig.modulationPeak * MODULATION_PEAK_DECAY;
    rig.modulationPeak = samples.reduce((peak, sample) => Math.max(peak, sample), decayedPeak);
    this.transmitAudioEmitter.emit(samples);
  }
}
