import { encodeTones } from '../../../src/services/modes/ftx/coding/channelCoding';
import type { FtxMode } from '../../../src/services/modes/ftx/ftxModes';
import { GfskModulator } from '../../../src/services/modes/ftx/GfskModulator';
import { packMessage } from '../../../src/services/modes/ftx/message/messageCodec';
import { hashToFraction } from '../../simulation/SeededRandom';
import { BAND_SAMPLE_RATE_HZ, type BandSignal } from './BandSignal';
import { decodeFtxSlot } from './decodeFtxSlot';
import type { FtxStation } from './ftxStations';
import { SlotRecorder } from './SlotRecorder';

const { abs, floor, round } = Math;

const FADING_DB = 4;
/** A point of the scope is wider than a signal. */
const SCOPE_HALF_WIDTH_HZ = 60;
/** A point of the scope holds far less noise than the 2,500 Hz to which an SNR refers. */
const NARROWBAND_GAIN = 20;

interface Transmission {
  station: FtxStation;
  modulator: GfskModulator;
  startEpochMs: number;
  amplitude: number;
}

/** All the stations on one FT8 or FT4 dial frequency. It does no work until somebody tunes near it. */
export class FtxBandActivity implements BandSignal {
  readonly modulation = 'usb';
  readonly audioRange = { lowerHz: 200, upperHz: 2_800 };
  readonly snrDb = 0;
  /** What the stations hear of the fake radio's transmitter. */
  readonly recorder: SlotRecorder;

  private slot = { index: -Infinity, transmissions: [] as Transmission[] };

  constructor(
    private readonly mode: FtxMode,
    readonly frequencyHz: number,
    private readonly stations: readonly FtxStation[],
  ) {
    this.recorder = new SlotRecorder(mode);
  }

  renderAudio(output: Float32Array, epochMs: number): void {
    for (const { modulator, startEpochMs, amplitude } of this.getTransmissions(epochMs)) {
      modulator.addTo(
        output,
        round(((epochMs - startEpochMs) * BAND_SAMPLE_RATE_HZ) / 1000),
        amplitude,
      );
    }
  }

  getAmplitude(audioFrequencyHz: number, epochMs: number): number {
    const { bandwidthHz, waveformDurationMs } = this.mode;
    const transmission = this.getTransmissions(epochMs).find(
      ({ station, startEpochMs }) =>
        abs(station.offsetHz + bandwidthHz / 2 - audioFrequencyHz) < SCOPE_HALF_WIDTH_HZ &&
        epochMs >= startEpochMs &&
        epochMs < startEpochMs + waveformDurationMs,
    );
    return NARROWBAND_GAIN * (transmission?.amplitude ?? 0);
  }

  private getTransmissions(epochMs: number): Transmission[] {
    const index = floor(epochMs / this.mode.slotMs);
    if (index > this.slot.index) this.slot = { index, transmissions: this.planSlot(index) };
    return this.slot.transmissions;
  }

  private planSlot(slotIndex: number): Transmission[] {
    const { mode } = this;
    const recording = this.recorder.getRecording(slotIndex - 1);
    const heardMessage = recording && decodeFtxSlot(mode, recording)[0]?.message;
    return this.stations.flatMap((station) => {
      const message = station.getMessage(slotIndex, heardMessage);
      const payload = message === undefined ? undefined : packMessage(message);
      if (!payload) return [];
      const snrDb = station.snrDb + FADING_DB * (hashToFraction(station.offsetHz, slotIndex) - 0.5);
      return {
        station,
        modulator: new GfskModulator(mode, encodeTones(mode, payload), station.offsetHz),
        startEpochMs: slotIndex * mode.slotMs + mode.waveformStartMs + (station.timeOffsetMs ?? 0),
        amplitude: 10 ** (snrDb / 20),
      };
    });
  }
}
