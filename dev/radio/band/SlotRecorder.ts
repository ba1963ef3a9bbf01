import type { FtxMode } from '../../../src/services/modes/ftx/ftxModes';
import { BAND_SAMPLE_RATE_HZ } from './BandSignal';

const SAMPLES_PER_MS = BAND_SAMPLE_RATE_HZ / 1000;
/** A radio is keyed at most this long before the slot in which it transmits. */
const MAX_KEYING_LEAD_MS = 1_500;
const TRANSMISSION_GAP_MS = 500;

/** Records the latest transmission as a distant receiver would: in a buffer that starts with the slot. */
export class SlotRecorder {
  private recording?: { slotIndex: number; samples: Float32Array; nextIndex: number };
  private lastEpochMs = -Infinity;

  constructor(private readonly mode: FtxMode) {}

  /** The first frame of a transmission is placed by epochMs, and the others follow it without gaps. */
  addFrame(frame: Float32Array, epochMs: number): void {
    const { slotMs } = this.mode;
    if (!this.recording || epochMs - this.lastEpochMs > TRANSMISSION_GAP_MS) {
      const slotIndex = Math.floor((epochMs + MAX_KEYING_LEAD_MS) / slotMs);
      const nextIndex = Math.round(SAMPLES_PER_MS * (epochMs - slotIndex * slotMs));
      this.recording = { slotIndex, samples: new Float32Array(SAMPLES_PER_MS * slotMs), nextIndex };
    }
    this.lastEpochMs = epochMs;
    // A typed array ignores writes before and after the slot.
    for (const sample of frame) this.recording.samples[this.recording.nextIndex++] = sample;
  }

  getRecording(slotIndex: number): Float32Array | undefined {
    return this.recording?.slotIndex === slotIndex ? this.recording.samples : undefined;
  }
}
