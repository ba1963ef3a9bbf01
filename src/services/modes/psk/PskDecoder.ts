import { DECODER_SAMPLE_RATE_HZ } from '../../audio/DecoderAudio';
import { AveragedSpectrum } from '../../dsp/AveragedSpectrum';
import { Downconverter } from '../../dsp/Downconverter';
import { SampleHistory } from '../../dsp/SampleHistory';
import type { Decoder, DecoderOptions, DecoderStatus, PskMode } from '../text/modem';
import { Squelch } from '../text/Squelch';
import { mirrorPhaseSteps, PSK_FORMATS, type PskFormat } from './pskFormats';
import { SequenceDetector } from './SequenceDetector';
import { SAMPLES_PER_SYMBOL, SymbolSampler } from './SymbolSampler';
import { VaricodeDecoder } from './varicode';

const { abs, log10, min, PI } = Math;

/** One detector for a stable path, and one for Doppler spread and mistuning. */
const TRACKING_GAINS = [0.16, 0.6];
/** Between the mean fit of noise and that of the weakest readable signal. */
const MIN_SIGNAL_FIT = 0.42;
const SQUELCH_THRESHOLD = 8;
const MIN_PREAMBLE_LENGTH = 9;
const SPECTRUM_SECONDS = 1.5;
const NOISE_HALF_WIDTH_HZ = 250;
/** The least energy per symbol, relative to the noise density, that attracts the AFC. */
const MIN_SYMBOL_SNR_DB = 3;
const JUMP_SCORE_RATIO = 2.5;
const LOCKED_JUMP_SCORE_RATIO = 7;
const COARSE_AFC_GAIN = 0.3;
const FINE_AFC_GAIN = 0.025;
/** How fast the search range follows a locked signal, per spectrum. */
const SEARCH_CENTER_GAIN = 0.02;

// Widths in multiples of the symbol rate.
const SIGNAL_HALF_WIDTH = 0.7;
const SEARCH_HALF_WIDTH = 1;
/** Below half the symbol rate, at which error the detectors also lock, with inverted bits. */
const MIN_JUMP = 0.3;

interface PskDecoderOptions extends DecoderOptions {
  mode: PskMode;
  hasAfc: boolean;
}

export class PskDecoder implements Decoder {
  private readonly format: PskFormat;
  private readonly spectrum = new AveragedSpectrum(DECODER_SAMPLE_RATE_HZ, SPECTRUM_SECONDS);
  private readonly downconverter: Downconverter;
  private readonly detectors: SequenceDetector[];
  private readonly fits: SampleHistory;
  private readonly varicode = new VaricodeDecoder();
  private readonly squelch: Squelch;
  private frequencyHz = 0;
  private searchCenterHz: number;
  private snrDb = 0;
  private hasCarrier = false;
  private recentFit = 0;
  private zeroCount = 0;

  constructor(private readonly options: PskDecoderOptions) {
    this.format = PSK_FORMATS[options.mode];
    const { baud, phaseSteps, decisionDelay } = this.format;
    const sampler = new SymbolSampler((real, imaginary) => this.detectSymbol(real, imaginary));
    this.downconverter = new Downconverter({
      sampleRateHz: DECODER_SAMPLE_RATE_HZ,
      decimation: DECODER_SAMPLE_RATE_HZ / (baud * SAMPLES_PER_SYMBOL),
      cutoffHz: 3 * baud,
      onSample: (real, imaginary) => sampler.addSample(real, imaginary),
    });
    // QPSK is heard in the sense of either sideband.
    const senses =
      options.mode === 'QPSK31' ? [phaseSteps, mirrorPhaseSteps(phaseSteps)] : [phaseSteps];
    this.detectors = senses.flatMap((steps) =>
      TRACKING_GAINS.map((gain) => new SequenceDetector(steps, gain)),
    );
    this.fits = new SampleHistory(decisionDelay + 1);
    this.squelch = new Squelch(SQUELCH_THRESHOLD, options.onText);
    this.searchCenterHz = options.frequencyHz;
    this.shiftFrequency(options.frequencyHz);
  }

  addSamples(samples: Float32Array): void {
    this.spectrum.addSamples(samples, () => this.followSpectrum());
    this.downconverter.addSamples(samples);
  }

  getStatus(): DecoderStatus {
    return { isLocked: this.squelch.isOpen, frequencyHz: this.frequencyHz, snrDb: this.snrDb };
  }

  private detectSymbol(real: number, imaginary: number): void {
    const { baud, decisionDelay } = this.format;
    let best = this.detectors[0];
    for (const detector of this.detectors) {
      detector.addSymbol(real, imaginary);
      if (detector.meanFit > best.meanFit) best = detector;
    }
    this.fits.addValue(best.fit);
    const bit = best.getBit(decisionDelay);
    this.zeroCount = bit === 0 ? this.zeroCount + 1 : 0;
    if (this.zeroCount === MIN_PREAMBLE_LENGTH) this.squelch.markPreamble();
    this.squelch.addText(this.varicode.addBit(bit));
    this.squelch.addEvidence(this.fits.getDelayedValue(decisionDelay) - MIN_SIGNAL_FIT);

    this.recentFit += (best.fit - this.recentFit) / 16;
    this.hasCarrier = this.recentFit > MIN_SIGNAL_FIT;
    if (this.options.hasAfc && this.hasCarrier) {
      this.shiftFrequency((FINE_AFC_GAIN * best.phaseCorrectionRadians * baud) / (2 * PI));
    }
  }

  /** Measures the SNR, and brings the signal within the range of the detectors' own AFC. */
  private followSpectrum(): void {
    const { spectrum, frequencyHz } = this;
    const { baud } = this.format;
    const otherSignalHz = this.options.hasAfc ? this.findOtherSignalHz() : undefined;
    const { centroidHz, snrDb } = spectrum.measureSignal(
      otherSignalHz ?? frequencyHz,
      SIGNAL_HALF_WIDTH * baud,
      spectrum.getQuantile(frequencyHz, NOISE_HALF_WIDTH_HZ, 0.45),
    );
    this.snrDb = snrDb;
    const symbolSnrDb = snrDb + 10 * log10((spectrum.fillFraction * 2_500) / baud);
    if (!this.options.hasAfc || symbolSnrDb < MIN_SYMBOL_SNR_DB) return;

    if (otherSignalHz !== undefined) {
      this.shiftFrequency(otherSignalHz - frequencyHz);
    } else if (this.hasCarrier || this.squelch.isOpen) {
      this.searchCenterHz += SEARCH_CENTER_GAIN * (frequencyHz - this.searchCenterHz);
    } else if (abs(centroidHz - this.searchCenterHz) < SEARCH_HALF_WIDTH * baud) {
      this.shiftFrequency(COARSE_AFC_GAIN * (centroidHz - frequencyHz));
    }
  }

  /** Returns a centre frequency that is clearly more likely than the present one. */
  private findOtherSignalHz(): number | undefined {
    const { spectrum, frequencyHz } = this;
    const { baud } = this.format;
    const getScore = (bin: number): number => this.getSymmetricPower(bin);
    const peakHz = spectrum.findPeakHz(this.searchCenterHz, SEARCH_HALF_WIDTH * baud, getScore);
    if (peakHz === undefined || abs(peakHz - frequencyHz) < MIN_JUMP * baud) return undefined;
    const minRatio = this.squelch.isOpen ? LOCKED_JUMP_SCORE_RATIO : JUMP_SCORE_RATIO;
    const minScore = minRatio * getScore(spectrum.getBin(frequencyHz));
    return getScore(spectrum.getBin(peakHz)) > minScore ? peakHz : undefined;
  }

  /** Returns the power that is mirrored about centerBin, which excludes a neighbouring signal. */
  private getSymmetricPower(centerBin: number): number {
    const { spectrum } = this;
    const halfWidth = spectrum.getBin(SIGNAL_HALF_WIDTH * this.format.baud);
    let power = 0;
    // The middle bins are left out, or each of the two tones of an idle signal would be a centre.
    for (let offset = 2; offset < halfWidth; offset++) {
      power += min(spectrum.getPower(centerBin - offset), spectrum.getPower(centerBin + offset));
    }
    return power;
  }

  private shiftFrequency(shiftHz: number): void {
    this.frequencyHz += shiftHz;
    this.downconverter.setFrequency(this.frequencyHz);
  }
}
