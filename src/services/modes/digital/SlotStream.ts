import type { Task, TaskRunner } from '../../scheduling/TaskRunner';
import type { FtxDecode, SlotDecoderOptions } from '../ftx/decoder/decoderTypes';
import { SlotDecoder } from '../ftx/decoder/SlotDecoder';
import { FTX_SAMPLE_RATE_HZ } from '../ftx/ftxModes';
import { getSlotIndex } from './slots';

/** Audio that is earlier than its slot by more than this means that the clock was set back. */
const MAX_EARLY_MS = 1_500;

interface SlotStreamOptions extends Pick<
  SlotDecoderOptions,
  'mode' | 'hashTable' | 'getQsoContext'
> {
  taskRunner: TaskRunner;
  isUrgent: boolean;
  onDecode(decode: FtxDecode, slotIndex: number): void;
  onSlotStart?(): void;
}

interface Slot {
  index: number;
  timestampErrorMs: number;
  decoder: SlotDecoder;
  decodes: FtxDecode[];
  isTaskRunning: boolean;
}

/** Cuts continuous audio into slots, and runs one decoder for each. */
export class SlotStream {
  /** The current slot, then the two before it. */
  private slots: Slot[] = [];
  private minLagMs = Infinity;
  private isClosed = false;

  constructor(private readonly options: SlotStreamOptions) {}

  /**
   * startEpochMs counts samples, so it drifts with the radio's clock. lagMs is how much later than
   * that the samples arrived: its minimum over a slot is the drift, free of network jitter.
   */
  addSamples(samples: Float32Array, startEpochMs: number, lagMs: number): void {
    const { mode } = this.options;
    const getSlotTimeMs = (slot: Slot): number =>
      startEpochMs + slot.timestampErrorMs - slot.index * mode.slotMs;
    this.minLagMs = Math.min(this.minLagMs, lagMs);

    let slot: Slot | undefined = this.slots[0];
    if (!slot || getSlotTimeMs(slot) >= mode.slotMs || getSlotTimeMs(slot) < -MAX_EARLY_MS) {
      slot = this.startSlot(getSlotIndex(mode, startEpochMs + (slot?.timestampErrorMs ?? lagMs)));
    }
    slot.decoder.addSamples(samples, Math.round((getSlotTimeMs(slot) * FTX_SAMPLE_RATE_HZ) / 1000));
    this.runDecoder(slot);
  }

  close(): void {
    this.isClosed = true;
  }

  private startSlot(index: number): Slot {
    const { options, slots } = this;
    if (slots.length > 0) {
      slots[0].decoder.endAudio();
      this.runDecoder(slots[0]);
    }
    const decodes: FtxDecode[] = [];
    const decoder = new SlotDecoder({
      ...options,
      earlierDecodes: slots.find((slot) => slot.index === index - 2)?.decodes,
      onDecode: (decode) => {
        decodes.push(decode);
        options.onDecode(decode, index);
      },
    });
    const slot = { index, timestampErrorMs: this.minLagMs, decoder, decodes, isTaskRunning: false };
    this.slots = [slot, ...slots.slice(0, 2)];
    this.minLagMs = Infinity;
    options.onSlotStart?.();
    return slot;
  }

  private runDecoder(slot: Slot): void {
    if (slot.isTaskRunning || !slot.decoder.hasPendingWork) return;
    slot.isTaskRunning = true;
    void this.options.taskRunner.runTask(this.decodePendingAudio(slot), this.options);
  }

  private *decodePendingAudio(slot: Slot): Task<void> {
    const work = slot.decoder.runPendingWork();
    while (!this.isClosed && !work.next().done) yield;
    slot.isTaskRunning = false;
  }
}
