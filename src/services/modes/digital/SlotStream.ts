import type { Task, TaskRunner } from '../../scheduling/TaskRunner';
import type { FtxDecode, SlotDecoderOptions } from '../ftx/decoder/decoderTypes';
import { SlotDecoder } from '../ftx/decoder/SlotDecoder';
import { FTX_SAMPLE_RATE_HZ } from '../ftx/ftxModes';
import { getSlotIndex } from './slots';

const SAMPLES_PER_MS = FTX_SAMPLE_RATE_HZ / 1000;
/** Within a slot, drift of the timestamps is ignored: a dropped or doubled sample breaks the phase. */
const MAX_DRIFT_MS = 15;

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
  nextSampleIndex: number;
  decoder: SlotDecoder;
  decodes: FtxDecode[];
  isTaskRunning: boolean;
}

/** Cuts continuous audio into slots, and runs one decoder for each. */
export class SlotStream {
  /** The current slot, then the two before it. */
  private slots: Slot[] = [];
  private isClosed = false;

  constructor(private readonly options: SlotStreamOptions) {}

  addSamples(samples: Float32Array, startEpochMs: number): void {
    const { mode } = this.options;
    const index = getSlotIndex(mode, startEpochMs);
    const slot = this.slots[0]?.index === index ? this.slots[0] : this.startSlot(index);
    const sampleIndex = Math.round(SAMPLES_PER_MS * (startEpochMs - index * mode.slotMs));
    const isContinuous =
      Math.abs(sampleIndex - slot.nextSampleIndex) < SAMPLES_PER_MS * MAX_DRIFT_MS;
    if (!isContinuous) slot.nextSampleIndex = sampleIndex;
    slot.decoder.addSamples(samples, slot.nextSampleIndex);
    slot.nextSampleIndex += samples.length;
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
    const slot = { index, nextSampleIndex: -Infinity, decoder, decodes, isTaskRunning: false };
    this.slots = [slot, ...slots.slice(0, 2)];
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
