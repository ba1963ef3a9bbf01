import type { TransmitAudioSource } from '../../transmit/transmitTypes';
import { encodeTones } from '../ftx/coding/channelCoding';
import { FTX_SAMPLE_RATE_HZ, type FtxMode } from '../ftx/ftxModes';
import { GfskModulator } from '../ftx/GfskModulator';
import { packMessage } from '../ftx/message/messageCodec';
import type { SentMessage } from './activity';

function createModulator(mode: FtxMode, { message, frequencyHz }: SentMessage): GfskModulator {
  const payload = packMessage(message);
  if (!payload) throw new RangeError(`message "${message}" fits no ${mode.name} format`);
  return new GfskModulator(mode, encodeTones(mode, payload), frequencyHz);
}

/** One message, aligned to its slot: an early start sends silence first, and a late one skips ahead. */
export class SlotAudioSource implements TransmitAudioSource {
  private modulator?: GfskModulator;
  private sampleIndex = 0;

  constructor(
    private readonly mode: FtxMode,
    private readonly getAmplitude: () => number,
  ) {}

  /** All messages start with the same sync symbols, so an early replacement costs nothing. */
  setMessage(message: SentMessage): void {
    this.modulator = createModulator(this.mode, message);
  }

  /** slotTimeMs is the time within the slot at which the first frame will be on the air. */
  alignToSlot(slotTimeMs: number): void {
    this.sampleIndex = Math.round(
      ((slotTimeMs - this.mode.waveformStartMs) * FTX_SAMPLE_RATE_HZ) / 1000,
    );
  }

  close(): void {
    this.modulator = undefined;
  }

  fillFrame(frame: Float32Array): boolean {
    if (!this.modulator) return false;
    this.modulator.addTo(frame, this.sampleIndex, this.getAmplitude());
    this.sampleIndex += frame.length;
    return this.sampleIndex < this.modulator.sampleCount;
  }
}
