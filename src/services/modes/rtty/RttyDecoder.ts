import { DECODER_SAMPLE_RATE_HZ } from '../../audio/DecoderAudio';
import { AveragedSpectrum } from '../../dsp/AveragedSpectrum';
import type { Decoder, DecoderOptions, DecoderStatus } from '../text/modem';
import { Squelch } from '../text/Squelch';
import { BaudotDecoder, LETTERS_CODE } from './baudot';
import { type Frame, FrameSynchronizer } from './FrameSynchronizer';
import { getMarkOffsetHz, type RttyFormat } from './rttyFormat';
import { MIN_MAGNITUDE, ThresholdCorrector } from './ThresholdCorrector';
import { ToneDetector } from './ToneDetector';

const { abs, log10, max, round, sqrt } = Math;

const NOMINAL_SAMPLES_PER_BIT = 12;
const LEVEL_HALF_WINDOW_BITS = 14;

/** The contrast between the tones is 0.55 in noise, and 0.8 in the weakest readable signal. */
const MIN_SIGNAL_CONTRAST = 0.68;
const SQUELCH_THRESHOLD = 5;
/** A larger change between frames suggests the start or the end of a transmission. */
const MAX_LEVEL_CHANGE_DB = 4;
const EVIDENCE_PER_DB = 0.4;
const MAX_IDLE_BITS = 150;

const SPECTRUM_SECONDS = 1.5;
const SEARCH_HALF_WIDTH_HZ = 60;
const NOISE_MARGIN_HZ = 200;
/** The least power around both tones, relative to the noise, that attracts the AFC. */
const MIN_TONE_POWER_RATIO = 2;
const ACQUISITION_GAIN = 0.6;
const TRACKING_GAIN = 0.15;
/** How fast the search range follows a locked signal, per spectrum. */
const SEARCH_CENTER_GAIN = 0.02;

interface RttyDecoderOptions extends DecoderOptions, RttyFormat {
  hasAfc: boolean;
}

export class RttyDecoder implements Decoder {
  private readonly spectrum = new AveragedSpectrum(DECODER_SAMPLE_RATE_HZ, SPECTRUM_SECONDS);
  private readonly mark: ToneDetector;
  private readonly space: ToneDetector;
  private readonly corrector: ThresholdCorrector;
  private readonly synchronizer: FrameSynchronizer;
  private readonly baudot = new BaudotDecoder();
  private readonly squelch: Squelch;
  private frequencyHz = 0;
  private searchCenterHz: number;
  private snrDb = 0;
  private frameLevelDb = 0;

  constructor(private readonly options: RttyDecoderOptions) {
    const { baud, frequencyHz, onText } = options;
    const decimation = round(DECODER_SAMPLE_RATE_HZ / baud / NOMINAL_SAMPLES_PER_BIT);
    const samplesPerBit = DECODER_SAMPLE_RATE_HZ / baud / decimation;
    this.mark = new ToneDetector(baud, decimation);
    this.space = new ToneDetector(baud, decimation);
    this.corrector = new ThresholdCorrector(
      this.mark.magnitudes,
      this.space.magnitudes,
      round(LEVEL_HALF_WINDOW_BITS * samplesPerBit),
    );
    this.synchronizer = new FrameSynchronizer(samplesPerBit, (frame) => this.decodeFrame(frame));
    this.squelch = new Squelch(SQUELCH_THRESHOLD, onText);
    this.searchCenterHz = frequencyHz;
    this.shiftFrequency(frequencyHz);
  }

  addSamples(samples: Float32Array): void {
    this.spectrum.addSamples(samples, () => this.followSpectrum());
    this.mark.downconverter.addSamples(samples);
    this.space.downconverter.addSamples(samples);
    this.corrector.readSoftBits((softBit) => this.synchronizer.addSoftBit(softBit));
    if (this.synchronizer.idleBitCount > MAX_IDLE_BITS) this.squelch.close();
  }

  getStatus(): DecoderStatus {
    return { isLocked: this.squelch.isOpen, frequencyHz: this.frequencyHz, snrDb: this.snrDb };
  }

  private decodeFrame({ code, bitIndexes }: Frame): void {
    const { squelch, baudot } = this;
    let evidence = 0;
    let framePower = 0;
    const frameBits = (code << 1) | (1 << (bitIndexes.length - 1));
    for (const [position, index] of bitIndexes.entries()) {
      const markPower = this.mark.magnitudes.getValue(index) ** 2;
      const spacePower = this.space.magnitudes.getValue(index) ** 2;
      const power = markPower + spacePower + MIN_MAGNITUDE ** 2;
      const contrast = (((frameBits >> position) & 1 ? 1 : -1) * (markPower - spacePower)) / power;
      // Opening needs both tones, as noise may fill only one. Once open, either tone may fade.
      evidence += (squelch.isOpen ? abs(contrast) : contrast) - MIN_SIGNAL_CONTRAST;
      framePower += power;
    }
    const levelDb = 10 * log10(framePower);
    const excessChangeDb = max(0, abs(levelDb - this.frameLevelDb) - MAX_LEVEL_CHANGE_DB);
    this.frameLevelDb = levelDb;

    squelch.addEvidence(-EVIDENCE_PER_DB * excessChangeDb);
    if (squelch.isIdle) baudot.resetShift();
    if (code === LETTERS_CODE) squelch.markPreamble();
    squelch.addText(baudot.decodeCode(code));
    squelch.addEvidence(evidence);
  }

  private followSpectrum(): void {
    const { spectrum, squelch, frequencyHz } = this;
    const { baud, shiftHz, hasAfc } = this.options;
    const noisePower = spectrum.getQuantile(frequencyHz, shiftHz / 2 + NOISE_MARGIN_HZ, 0.35);
    this.snrDb = spectrum.measureSignal(frequencyHz, shiftHz / 2 + baud, noisePower).snrDb;
    if (!hasAfc) return;

    const toneOffset = spectrum.getBin(shiftHz / 2);
    const getPairPower = (bin: number): number =>
      sqrt(this.getTonePower(bin - toneOffset) * this.getTonePower(bin + toneOffset));
    const peakHz = spectrum.findPeakHz(this.searchCenterHz, SEARCH_HALF_WIDTH_HZ, getPairPower);
    if (peakHz === undefined) return;
    const peakBin = spectrum.getBin(peakHz);
    const hasBothTones = [peakBin - toneOffset, peakBin + toneOffset].every(
      (bin) => spectrum.fillFraction * this.getTonePower(bin) > MIN_TONE_POWER_RATIO * noisePower,
    );
    if (!hasBothTones) return;
    this.shiftFrequency(
      (squelch.isOpen ? TRACKING_GAIN : ACQUISITION_GAIN) * (peakHz - frequencyHz),
    );
    if (squelch.isOpen) this.searchCenterHz += SEARCH_CENTER_GAIN * (peakHz - this.searchCenterHz);
  }

  /** Returns the mean power in a triangular window as wide as a keyed tone. */
  private getTonePower(centerBin: number): number {
    const { spectrum } = this;
    const halfWidth = spectrum.getBin(0.75 * this.options.baud);
    let power = 0;
    for (let offset = 1 - halfWidth; offset < halfWidth; offset++) {
      power += (halfWidth - abs(offset)) * spectrum.getPower(centerBin + offset);
    }
    return power / halfWidth ** 2;
  }

  private shiftFrequency(shiftHz: number): void {
    const markOffsetHz = getMarkOffsetHz(this.options);
    this.frequencyHz += shiftHz;
    this.mark.downconverter.setFrequency(this.frequencyHz + markOffsetHz);
    this.space.downconverter.setFrequency(this.frequencyHz - markOffsetHz);
  }
}
