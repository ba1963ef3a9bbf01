import { DECODER_SAMPLE_RATE_HZ } from '../../audio/DecoderAudio';
import { AveragedSpectrum } from '../../dsp/AveragedSpectrum';

const SPECTRUM_SECONDS = 1.2;
/** Narrow enough to lie inside a CW filter. */
const NOISE_HALF_WIDTH_HZ = 60;
const MIN_PEAK_TO_NOISE_RATIO = 5;
/** A new carrier must also start suddenly, or be narrower than noise through the narrowest filter. */
const MIN_ONSET_RATIO = 15;
const SKIRT_HALF_WIDTH_HZ = 25;
const MIN_PEAK_TO_SKIRT_RATIO = 8.5;
const CARRIER_HANG_SECONDS = 1.5;
/** A signal this far from the present pitch needs twice the power to take over. */
const CAPTURE_DISTANCE_HZ = 25;
/** A peak within this distance is the same signal, whose pitch is smoothed. */
const TRACKING_RANGE_HZ = 5;
const TRACKING_GAIN = 0.4;
/** Chirp, clicks and AGC action scale with a strong signal, so part of it counts as noise. */
const DISTORTION_RATIO = 0.01;
const NOISE_DECAY_GAIN = 0.6;

/** Finds and follows the pitch of a keyed carrier, and measures the noise around it. */
export class PitchTracker {
  /** Two-sided, per hertz. */
  noiseDensity = 0;
  pitchHz: number;
  private readonly spectrum = new AveragedSpectrum(DECODER_SAMPLE_RATE_HZ, SPECTRUM_SECONDS);
  private samplesSinceCarrier = Infinity;

  constructor(
    private readonly searchCenterHz: number,
    private readonly searchHalfWidthHz: number,
  ) {
    this.pitchHz = searchCenterHz;
  }

  /** Returns whether a spectral line has stood out, which noise through no filter does. */
  hasCarrierSince(ageSeconds: number): boolean {
    return this.samplesSinceCarrier < (ageSeconds + CARRIER_HANG_SECONDS) * DECODER_SAMPLE_RATE_HZ;
  }

  addSamples(samples: Float32Array): void {
    this.samplesSinceCarrier += samples.length;
    this.spectrum.addSamples(samples, () => {
      this.followPeak();
      this.measureNoise();
    });
  }

  private followPeak(): void {
    const { spectrum } = this;
    const peakHz =
      this.findCarrierHz((bin) => {
        const distance = (bin * spectrum.binWidthHz - this.pitchHz) / CAPTURE_DISTANCE_HZ;
        return spectrum.getPower(bin) / (1 + distance * distance);
      }) ?? this.findCarrierHz((bin) => spectrum.getPower(bin));
    if (peakHz === undefined) return;
    this.samplesSinceCarrier = 0;
    const errorHz = peakHz - this.pitchHz;
    this.pitchHz += Math.abs(errorHz) < TRACKING_RANGE_HZ ? TRACKING_GAIN * errorHz : errorHz;
  }

  /** Returns the peak of getScore if it stands out from the noise around it. */
  private findCarrierHz(getScore: (bin: number) => number): number | undefined {
    const { spectrum } = this;
    const peakHz = spectrum.findPeakHz(this.searchCenterHz, this.searchHalfWidthHz, getScore);
    if (peakHz === undefined) return undefined;
    const peakBin = spectrum.getBin(peakHz);
    const power = Math.sqrt(spectrum.fillFraction) * spectrum.getPower(peakBin);
    const isLine =
      this.hasCarrierSince(0) ||
      power > MIN_ONSET_RATIO * spectrum.getEarlierPower(peakBin) ||
      power > MIN_PEAK_TO_SKIRT_RATIO * spectrum.getQuantile(peakHz, SKIRT_HALF_WIDTH_HZ, 0.4);
    return isLine && power > MIN_PEAK_TO_NOISE_RATIO * this.getNoisePower(peakHz)
      ? peakHz
      : undefined;
  }

  private measureNoise(): void {
    const { spectrum, pitchHz } = this;
    const distortionPower = DISTORTION_RATIO * spectrum.getPower(spectrum.getBin(pitchHz));
    const density = spectrum.getDensity(Math.max(this.getNoisePower(pitchHz), distortionPower));
    const gain = density > 2 * this.noiseDensity ? 1 : NOISE_DECAY_GAIN;
    this.noiseDensity += gain * (density - this.noiseDensity);
  }

  /** Takes the noisier side, because the other may lie on the skirt of the radio's filter. */
  private getNoisePower(frequencyHz: number): number {
    const offsetHz = NOISE_HALF_WIDTH_HZ / 2;
    return Math.max(
      this.spectrum.getQuantile(frequencyHz - offsetHz, offsetHz, 0.5),
      this.spectrum.getQuantile(frequencyHz + offsetHz, offsetHz, 0.5),
    );
  }
}
