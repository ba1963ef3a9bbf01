import { FREQUENCY_CODEC } from '../../src/services/civ/codecs';
import type { Band } from './band/BandSignal';
import { Receiver } from './band/Receiver';
import { renderSweep } from './band/renderSweep';
import { isSquelchOpen } from './executeCommand';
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
  private readonly subReceiver: Receiver;
  private sweepRequestCount = 0;

  constructor(
    private readonly rig: Rig,
    private readonly band: Band,
  ) {
    this.receiver = new Receiver(band, 1);
    this.subReceiver = new Receiver(band, 2);
  }

  /** Returns one frame per active receiver at BAND_SAMPLE_RATE_HZ, valid until the next call. */
  renderAudio(epochMs: number): Float32Array[] {
    const { rig, receiver, subReceiver } = this;
    const tuning = rig.getTuning(rig.mainVfo);
    if (rig.model.transmitter && rig.registers.getValue(REGISTER.rit)) {
      tuning.frequencyHz += rig.ritOffsetHz;
    }
    const channels = [receiver.renderFrame(tuning, epochMs)];
    if (rig.isDualWatch) channels.push(subReceiver.renderFrame(rig.getTuning(rig.subVfo), epochMs));
    rig.signalLevelDb = receiver.levelDb;
    rig.subSignalLevelDb = subReceiver.levelDb;
    return channels.map((samples, index) =>
      this.isMuted(index === 1) ? samples.fill(0) : samples,
    );
  }

  /** Returns undefined while the scope's output is off, and between the sweeps of a slower speed. */
  renderSweep(epochMs: number): EncodedSweep | undefined {
    const { registers, mainVfo, scopeHalfSpanHz, model } = this.rig;
    if (!registers.getValue(REGISTER.scopeOn) || !registers.getValue(REGISTER.scopeOutput))
      return undefined;
    if (this.sweepRequestCount++ % 2 ** registers.getValue(REGISTER.scopeSpeed) !== 0)
      return undefined;
    const centerHz = mainVfo.frequencyHz;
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

  /** The squelch reaches the stream only while the menu item AF SQL is on. */
  private isMuted(isSub: boolean): boolean {
    const { rig } = this;
    const { menu } = rig.specification;
    const isStreamSquelched =
      menu !== undefined && rig.registers.getValue(menu.streamSquelch) === 1;
    return rig.isTransmitting || (isStreamSquelched && !isSquelchOpen(rig, isSub));
  }
}
