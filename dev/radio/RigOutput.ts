import { FREQUENCY_CODEC } from '../../src/services/civ/codecs';
import type { Band } from './band/BandSignal';
import { Receiver } from './band/Receiver';
import { renderSweep } from './band/renderSweep';
import { getSignalMeterLevel } from './executeCommand';
import type { Rig } from './Rig';
import { REGISTER } from './rigSpecifications';

export interface EncodedSweep {
  /** The scope mode, centre frequency, half span and range flag. */
  header: number[];
  points: Uint8Array;
}

/** Renders the audio and the scope that follow from the state of a Rig. */
export class RigOutput {
  private readonly receiver: Receiver;

  constructor(
    private readonly rig: Rig,
    private readonly band: Band,
  ) {
    this.receiver = new Receiver(band, 1);
  }

  /** Returns one frame per active receiver at BAND_SAMPLE_RATE_HZ, valid until the next call. */
  renderAudio(epochMs: number): Float32Array[] {
    const { rig, receiver } = this;
    const samples = receiver.renderFrame(rig.getTuning(rig.selectedVfo), epochMs);
    rig.signalLevelDb = receiver.levelDb;
    const isSquelched =
      getSignalMeterLevel(receiver.levelDb) < rig.registers.getValue(REGISTER.squelch);
    return [rig.isTransmitting || isSquelched ? samples.fill(0) : samples];
  }

  /** Returns undefined while the scope's output is off. */
  renderSweep(epochMs: number): EncodedSweep | undefined {
    const { registers, selectedVfo, scopeHalfSpanHz, model } = this.rig;
    if (!registers.getValue(REGISTER.scopeOn) || !registers.getValue(REGISTER.scopeOutput))
      return undefined;
    const centerHz = selectedVfo.frequencyHz;
    const range = { lowerHz: centerHz - scopeHalfSpanHz, upperHz: centerHz + scopeHalfSpanHz };
    return {
      header: [
        0x00,
        ...FREQUENCY_CODEC.encode(centerHz),
        ...FREQUENCY_CODEC.encode(scopeHalfSpanHz),
        0x00,
      ],
      points: renderSweep(this.band, range, model.scope, epochMs),
    };
  }
}
