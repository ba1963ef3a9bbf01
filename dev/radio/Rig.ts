import { FREQUENCY_CODEC } from '../../src/services/civ/codecs';
import { Emitter } from '../../src/services/common/Emitter';
import type { RadioModel } from '../../src/services/radio/models';
import {
  getFilterWidthHz,
  MODE_CODES,
  type ModeSetting,
  type RadioMode,
} from '../../src/services/radio/radioModes';
import type { TunerState } from '../../src/services/radio/RadioState';
import type { ReceiverTuning } from './band/Receiver';
import { getReceiverRegisters, getSharedRegisters } from './registerDefinitions';
import { Registers } from './Registers';
import { REGISTER, RIG_SPECIFICATIONS, type RigSpecification } from './rigSpecifications';

const TUNING_POWER_RATIO = 0.1;

export interface Vfo {
  frequencyHz: number;
  mode: ModeSetting;
}

/** The factory width indexes of FIL1 to FIL3. */
function getDefaultWidthIndexes(mode: RadioMode): number[] {
  if (mode.startsWith('CW')) return [16, 9, 4];
  if (mode.startsWith('RTTY')) return [28, 9, 4];
  return mode.includes('AM') ? [44, 29, 14] : [34, 28, 22];
}

/** The state of the fake radio, whatever it is connected by. */
export class Rig {
  readonly specification: RigSpecification;
  /** Those of the main receiver, and those that the radio has once. */
  readonly registers: Registers;
  readonly subRegisters: Registers;
  /** Carries the body of each transceive frame. */
  readonly broadcastEmitter = new Emitter<number[]>();
  readonly pttEmitter = new Emitter<boolean>();

  /** VFO A, VFO B, and a Sub receiver that is on another band. */
  vfos: Vfo[];
  selectedVfoIndex = 0;
  isSubSelected = false;
  isDualWatch = false;
  /** False for the early IC-7610 firmware, and for every other model. */
  hasReceiverPrefix: boolean;
  isSplit = false;
  /** -1, 0 or 1. */
  duplexSign = 0;
  duplexOffsetHz = 600_000;
  ritOffsetHz = 0;
  antennaData: number[];
  hasTuner: boolean;
  tunerState: TunerState = 'off';
  tunerCycleMs = 2_500;
  scopeHalfSpanHz = 25_000;
  isTransmitting = false;
  /** The SWR meter's reading while transmitting: 0 is 1.0 and 120 is 3.0. */
  swrLevel = 20;
  /** The receive level above the noise. */
  signalLevelDb = 0;
  subSignalLevelDb = 0;
  /** The recent peak of the transmit audio, from 0 to 1. */
  modulationPeak = 0;

  private readonly widthIndexes = new Map<string, number>();

  constructor(readonly model: RadioModel) {
    this.specification = RIG_SPECIFICATIONS[model.name];
    const { hasTuner = false, maxAntennaData = [], subReceiver } = this.specification;
    const receiverRegisters = getReceiverRegisters(this.specification);
    this.registers = new Registers([
      ...receiverRegisters,
      ...getSharedRegisters(this.specification),
    ]);
    this.subRegisters = new Registers(subReceiver ? receiverRegisters : []);
    this.hasReceiverPrefix = subReceiver === 'vfoB';
    this.antennaData = maxAntennaData.map(() => 0);
    this.hasTuner = hasTuner;
    this.vfos = this.specification.initialFrequenciesHz.map((frequencyHz) => ({
      frequencyHz,
      mode: { name: frequencyHz < 10_000_000 ? 'LSB' : 'USB', isData: false, filterNumber: 2 },
    }));
  }

  get mainVfo(): Vfo {
    return this.vfos[this.selectedVfoIndex];
  }

  get subVfo(): Vfo {
    return this.vfos[this.vfos.length - 1];
  }

  /** The VFO that the dial and commands 03 to 06 act on. */
  get selectedVfo(): Vfo {
    return this.isSubSelected ? this.subVfo : this.mainVfo;
  }

  get unselectedVfo(): Vfo {
    return this.vfos[1 - this.selectedVfoIndex];
  }

  get transmitVfo(): Vfo {
    if (this.isSatelliteMode) return this.subVfo;
    return this.isSplit ? this.unselectedVfo : this.mainVfo;
  }

  get transmitFrequencyHz(): number {
    const duplexShiftHz = this.isSatelliteMode ? 0 : this.duplexSign * this.duplexOffsetHz;
    const isXitOn = this.specification.hasXit && this.registers.getValue(REGISTER.xit) === 1;
    return this.transmitVfo.frequencyHz + duplexShiftHz + (isXitOn ? this.ritOffsetHz : 0);
  }

  get isSatelliteMode(): boolean {
    const hasSatelliteMode = this.specification.subReceiver === 'otherBand';
    return hasSatelliteMode && this.registers.getValue(REGISTER.satelliteMode) === 1;
  }

  /** With another modulation input, the radio keys but does not transmit the app's audio. */
  get isStreamModulating(): boolean {
    const { menu } = this.specification;
    if (!menu || !this.isTransmitting) return false;
    const { name, isData } = this.transmitVfo.mode;
    if (name.startsWith('CW') || name.startsWith('RTTY')) return false;
    return (
      this.registers.getValue(isData ? menu.dataInput : menu.voiceInput) === menu.streamInputCode
    );
  }

  /** From 0 to 1. */
  get outputPowerRatio(): number {
    if (!this.isTransmitting) return 0;
    if (this.tunerState === 'tuning') return TUNING_POWER_RATIO;
    const isSideband = this.transmitVfo.mode.name.endsWith('SB');
    const drive = isSideband ? Math.min(1, 2 * this.modulationPeak) ** 2 : 1;
    return (drive * this.registers.getValue(REGISTER.rfPower)) / 255;
  }

  getWidthIndex({ name, filterNumber }: ModeSetting): number {
    return (
      this.widthIndexes.get(name + filterNumber) ?? getDefaultWidthIndexes(name)[filterNumber - 1]
    );
  }

  setWidthIndex({ name, filterNumber }: ModeSetting, widthIndex: number): void {
    this.widthIndexes.set(name + filterNumber, widthIndex);
  }

  getTuning({ frequencyHz, mode }: Vfo): ReceiverTuning {
    return {
      frequencyHz,
      mode: mode.name,
      filterWidthHz: getFilterWidthHz(mode, this.getWidthIndex(mode)),
    };
  }

  /** Returns false when the radio refuses to key on its transmit frequency. */
  setPtt(isKeyed: boolean): boolean {
    const frequencyKhz = this.transmitFrequencyHz / 1000;
    const isAllowed = this.specification.transmitRangesKhz.some(
      ([lowerKhz, upperKhz]) => frequencyKhz >= lowerKhz && frequencyKhz <= upperKhz,
    );
    if (isKeyed && !isAllowed) return false;
    // No guide says that PTT-off ends a tuner cycle, so the fake assumes the worse.
    if (!isKeyed && this.tunerState === 'tuning') return true;
    if (isKeyed !== this.isTransmitting) {
      this.isTransmitting = isKeyed;
      this.modulationPeak = 0;
      this.pttEmitter.emit(isKeyed);
    }
    return true;
  }

  /** A cycle transmits a carrier. Returns false when the radio refuses to key. */
  setTunerState(state: TunerState): boolean {
    const previousState = this.tunerState;
    this.tunerState = state;
    if (state !== 'tuning' && previousState !== 'tuning') return true;
    const isAccepted = this.setPtt(state === 'tuning');
    if (!isAccepted) this.tunerState = previousState;
    return isAccepted;
  }

  /** Acts as the main dial on the front panel does. */
  turnDial(frequencyHz: number): void {
    this.selectedVfo.frequencyHz = frequencyHz;
    this.broadcastEmitter.emit([0x00, ...FREQUENCY_CODEC.encode(frequencyHz)]);
  }

  /** Acts as a mode key on the front panel does. */
  pressModeKey(name: RadioMode): void {
    const { filterNumber } = this.selectedVfo.mode;
    this.selectedVfo.mode = { name, isData: false, filterNumber };
    this.broadcastEmitter.emit([0x01, MODE_CODES[name], filterNumber]);
  }
}
