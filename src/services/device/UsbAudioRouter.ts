import { Emitter } from '../common/Emitter';
import type { AudioDevice, AudioInput, AudioOutput } from '../platform/AudioDevice';
import type { Clock } from '../platform/Clock';
import type { UsbAudio } from '../platform/UsbHost';
import { decodeAudio, encodeAudio } from '../transport/network/audioCodec';
import { type AudioDeviceInfo, type AudioRoute, selectAudioDevice } from './selectAudioDevice';

const ROUTE_CHECK_INTERVAL_MS = 500;
/** Android may need this long to move a stream to the requested device. */
const ROUTE_TIMEOUT_MS = 1_000;
const BYTES_PER_STEREO_SAMPLE = 4;

export interface CapturedBlock {
  /** The device that Android really captured from. */
  deviceId: number | null;
  bytes: Uint8Array;
}

/** The functions of modules/routed-audio. A start replaces the running capture or playback. */
export interface RoutedAudioModule {
  listDevices(): AudioDeviceInfo[];
  startCapture(deviceId: number, sampleRateHz: number): void;
  stopCapture(): void;
  startPlayback(deviceId: number, sampleRateHz: number): void;
  writePlayback(bytes: Uint8Array): void;
  getQueuedByteCount(): number;
  getPlaybackDeviceId(): number | null;
  stopPlayback(): void;
}

interface Stream {
  route: AudioRoute;
  sampleRateHz: number;
  onSamples?: (samples: Float32Array) => void;
}

interface ActiveStream {
  stream: Stream;
  deviceId: number;
  /** When it started, or was last seen on deviceId. */
  confirmedAtMs: number;
}

/**
 * The phone's AudioDevice on Android. An attached USB codec becomes the default device, which is
 * the only one that defaultAudio can use. So while the radio's audio is open, every stream goes to
 * a named device instead. Many phones route only one capture and one playback at a time, so the
 * microphone displaces the radio's capture, and the radio's playback displaces the speaker.
 */
export class UsbAudioRouter implements AudioDevice {
  private readonly interruptionEmitter = new Emitter();
  readonly onInterruption = this.interruptionEmitter.subscribe;

  private readonly streams: Partial<
    Record<'microphone' | 'fromRadio' | 'toRadio' | 'speaker', Stream>
  > = {};
  private capture?: ActiveStream;
  private playback?: ActiveStream;

  constructor(
    private readonly clock: Clock,
    private readonly native: RoutedAudioModule,
    private readonly defaultAudio: AudioDevice,
  ) {
    defaultAudio.onInterruption(this.interruptionEmitter.emit);
  }

  openRadioAudio(sampleRateHz: number, onSamples: (samples: Float32Array) => void): UsbAudio {
    const stopCapture = this.openStream('fromRadio', { route: 'radio', sampleRateHz, onSamples });
    const cancelChecks = this.clock.setInterval(() => this.checkRoutes(), ROUTE_CHECK_INTERVAL_MS);
    const stream: Stream = { route: 'radio', sampleRateHz };
    let stopPlayback: (() => void) | undefined;
    return {
      play: (samples) => {
        if (this.streams.toRadio !== stream) stopPlayback = this.openStream('toRadio', stream);
        if (this.playback?.stream === stream) this.writeSamples(samples, samples);
      },
      stopPlayback: () => stopPlayback?.(),
      close: () => {
        cancelChecks();
        stopPlayback?.();
        stopCapture();
      },
    };
  }

  async openMicrophone(
    sampleRateHz: number,
    onSamples: (samples: Float32Array) => void,
  ): Promise<AudioInput> {
    if (!this.streams.fromRadio) return this.defaultAudio.openMicrophone(sampleRateHz, onSamples);
    return { close: this.openStream('microphone', { route: 'phone', sampleRateHz, onSamples }) };
  }

  async openOutput(sampleRateHz: number): Promise<AudioOutput> {
    if (!this.streams.fromRadio) return this.defaultAudio.openOutput(sampleRateHz);
    const { clock, native } = this;
    const stream: Stream = { route: 'phone', sampleRateHz };
    // While it is displaced, the queue drains against the clock as though it were playing.
    let queueEndMs = 0;
    return {
      enqueue: (left, right) => {
        if (this.playback?.stream === stream) return this.writeSamples(left, right);
        queueEndMs =
          Math.max(queueEndMs, clock.getMonotonicMs()) + (1000 * left.length) / sampleRateHz;
      },
      getQueuedMs: () =>
        this.playback?.stream === stream
          ? (1000 * native.getQueuedByteCount()) / (BYTES_PER_STEREO_SAMPLE * sampleRateHz)
          : Math.max(0, queueEndMs - clock.getMonotonicMs()),
      close: this.openStream('speaker', stream),
    };
  }

  /** Drops a block from any other device: the receiver's audio must never go on the air as speech. */
  handleCapturedBlock({ deviceId, bytes }: CapturedBlock): void {
    if (this.capture?.deviceId !== deviceId) return;
    const { stream } = this.capture;
    const { sampleRateHz } = stream;
    this.capture.confirmedAtMs = this.clock.getMonotonicMs();
    const [samples] = decodeAudio(bytes, { encoding: 'pcm16', channelCount: 1, sampleRateHz });
    stream.onSamples?.(samples);

    // A transmitting radio sends silence, which keeps the timing of its stream.
    const { fromRadio } = this.streams;
    if (!fromRadio || fromRadio === stream) return;
    fromRadio.onSamples?.(
      new Float32Array(Math.round((samples.length * fromRadio.sampleRateHz) / sampleRateHz)),
    );
  }

  /** Returns the function that closes the stream. */
  private openStream(name: keyof typeof this.streams, stream: Stream): () => void {
    this.streams[name] = stream;
    this.updateRoutes();
    return () => {
      if (this.streams[name] !== stream) return;
      this.streams[name] = undefined;
      this.updateRoutes();
    };
  }

  private writeSamples(left: Float32Array, right: Float32Array): void {
    this.native.writePlayback(encodeAudio([left, right], 'pcm16'));
  }

  private updateRoutes(): void {
    const { native, streams } = this;
    const capture = this.resolveRoute(
      streams.microphone ?? streams.fromRadio,
      'source',
      this.capture,
    );
    if (capture !== this.capture) {
      this.capture = capture;
      if (capture) native.startCapture(capture.deviceId, capture.stream.sampleRateHz);
      else native.stopCapture();
    }
    const playback = this.resolveRoute(streams.toRadio ?? streams.speaker, 'sink', this.playback);
    if (playback !== this.playback) {
      this.playback = playback;
      if (playback) native.startPlayback(playback.deviceId, playback.stream.sampleRateHz);
      else native.stopPlayback();
    }
  }

  /** Returns active itself when it needs no change. */
  private resolveRoute(
    stream: Stream | undefined,
    direction: 'source' | 'sink',
    active: ActiveStream | undefined,
  ): ActiveStream | undefined {
    const deviceId =
      stream && selectAudioDevice(this.native.listDevices(), stream.route, direction);
    if (!stream || deviceId === undefined) return undefined;
    const isUnchanged = stream === active?.stream && deviceId === active.deviceId;
    return isUnchanged ? active : { stream, deviceId, confirmedAtMs: this.clock.getMonotonicMs() };
  }

  /** Follows headsets, restarts a stream that is not on its device, and stops a transmission without audio. */
  private checkRoutes(): void {
    const { capture, playback, streams } = this;
    const nowMs = this.clock.getMonotonicMs();
    if (playback && playback.deviceId === this.native.getPlaybackDeviceId())
      playback.confirmedAtMs = nowMs;
    if (capture && nowMs - capture.confirmedAtMs > ROUTE_TIMEOUT_MS) {
      this.native.stopCapture();
      this.capture = undefined;
    }
    if (playback && nowMs - playback.confirmedAtMs > ROUTE_TIMEOUT_MS) {
      this.native.stopPlayback();
      this.playback = undefined;
    }
    if ((streams.microphone && !this.capture) || (streams.toRadio && !this.playback)) {
      this.interruptionEmitter.emit();
    }
    this.updateRoutes();
  }
}
