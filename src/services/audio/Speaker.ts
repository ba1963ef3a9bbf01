import { createStore } from 'zustand/vanilla';
import type { CancelTimer } from '../platform/Clock';
import type { Platform } from '../platform/Platform';
import type { RadioConnection } from '../radio/RadioConnection';
import type { RadioState } from '../radio/RadioState';
import type { PreferenceStore } from '../storage/Storage';
import type { AudioFrame } from '../transport/RadioTransport';
import type { AudioPreferences } from './audioPreferences';
import { JitterBuffer, type PlaybackSink, type PlaybackStatistics } from './JitterBuffer';
import { mixReceivers, type StereoBlock } from './mixReceivers';
import { OutputQueue } from './OutputQueue';

const OPEN_RETRY_DELAY_MS = 2_000;
const INITIAL_STATISTICS = { delayMs: 0, concealedFrameCount: 0, dropoutCount: 0 };

/** Plays the radio's audio through a jitter buffer, at the operator's volume. */
export class Speaker {
  /** hasFailed is true while the phone refuses to open its audio output. */
  readonly store = createStore(() => ({ hasFailed: false }));
  /** While set, it adds a local tone to each block that is about to be played. */
  addSidetone?: (block: StereoBlock, sampleRateHz: number) => void;
  /** Since the operator connected. */
  statistics: PlaybackStatistics = { ...INITIAL_STATISTICS };

  private output?: { sampleRateHz: number; queue?: OutputQueue; cancelRetry?: CancelTimer };
  private jitterBuffer?: JitterBuffer;

  constructor(
    private readonly platform: Pick<Platform, 'audioDevice' | 'clock'>,
    private readonly preferences: PreferenceStore<AudioPreferences>,
    private readonly getRadioState: () => RadioState,
    connection: RadioConnection,
  ) {
    connection.onAudio((frame) => this.addFrame(frame));
    connection.onAudioEnd(() => this.closeJitterBuffer());
    connection.onLinkChange((link) => {
      if (link !== 'idle') return;
      this.closeOutput();
      this.statistics = { ...INITIAL_STATISTICS };
      this.store.setState({ hasFailed: false });
    });
  }

  private addFrame(frame: AudioFrame): void {
    const { sampleRateHz } = frame;
    if (this.output?.sampleRateHz !== sampleRateHz) void this.openOutput(sampleRateHz);
    if (!this.output?.queue) return;
    this.jitterBuffer ??= new JitterBuffer(
      this.platform.clock,
      this.createSink(this.output.queue, sampleRateHz),
      this.statistics,
      frame,
    );
    this.jitterBuffer.addFrame(frame);
  }

  private createSink(queue: OutputQueue, sampleRateHz: number): PlaybackSink {
    return {
      getQueuedMs: () => queue.getQueuedMs(),
      play: (channels) => {
        const { length } = channels[0];
        const block = { left: new Float32Array(length), right: new Float32Array(length) };
        mixReceivers(channels, this.preferences.getState(), block, this.getRadioState());
        this.addSidetone?.(block, sampleRateHz);
        queue.enqueue(block);
      },
    };
  }

  private async openOutput(sampleRateHz: number): Promise<void> {
    const { audioDevice, clock } = this.platform;
    this.closeOutput();
    const output = { sampleRateHz };
    this.output = output;
    const deviceOutput = await audioDevice.openOutput(sampleRateHz).catch(() => undefined);
    if (this.output !== output) return deviceOutput?.close();

    this.store.setState({ hasFailed: !deviceOutput });
    if (deviceOutput) this.output.queue = new OutputQueue(clock, deviceOutput, sampleRateHz);
    // The first frame after that opens the output again.
    else this.output.cancelRetry = clock.setTimeout(() => this.closeOutput(), OPEN_RETRY_DELAY_MS);
  }

  private closeJitterBuffer(): void {
    this.jitterBuffer?.close();
    this.jitterBuffer = undefined;
  }

  private closeOutput(): void {
    this.closeJitterBuffer();
    this.output?.cancelRetry?.();
    this.output?.queue?.close();
    this.output = undefined;
  }
}
