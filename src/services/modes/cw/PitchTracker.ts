import { DECODER_SAMPLE_RATE_HZ } from '../../audio/DecoderAudio';
import { AveragedSpectrum } from '../../dsp/AveragedSpectrum';

const SPECTRUM_SECONDS = 1.2;
/** A signal this near the centre has priority, also through a pause of CENTER_HOLD_SECONDS. */
const CENTER_HALF_WIDTH_HZ = 60;
const CENTER_HOLD_SECONDS = 15;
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
  private samplesSinceCenterCarrier = Infinity;

  constructor(
    private readonly centerHz: number,
    private readonly searchHalfWidthHz?: number,
  ) {
    this.pitchHz = centerHz;
  }

  /** Returns whether a spectral line has stood out. Noise has none, however narrow the filter. */
  hasCarrierSince(ageSeconds: number): boolean {
    return this.samplesSinceCarrier < (ageSeconds + CARRIER_HANG_SECONDS) * DECODER_SAMPLE_RATE_HZ;
  }

  addSamples(samples: Float32Array): void {
    this.samplesSinceCarrier += samples.length;
    this.samplesSinceCenterCarrier += samples.length;
    this.spectrum.addSamples(samples, () => {
      this.followPeak();
      this.measureNoise();
    });
  }

  private followPeak(): void {
    let peakHz = this.findCarrierHz(CENTER_HALF_WIDTH_HZ);
    const isCenterIdle =
      this.samplesSinceCenterCarrier > CENTER_HOLD_SECONDS * DECODER_SAMPLE_RATE_HZ;
    if (peakHz !== undefined) this.samplesSinceCenterCarrier = 0;
    else if (isCenterIdle && this.searchHalfWidthHz)
      peakHz = this.findCarrierHz(this.searchHalfWidthHz);
    if (peakHz === undefined) return;
    this.samplesSinceCarrier = 0;
    const errorHz = peakHz - this.pitchHz;
    this.pitchHz += Math.abs(errorHz) < TRACKING_RANGE_HZ ? TRACKING_GAIN * errorHz : errorHz;
  }

  /** Prefers a carrier near the present pitch to a stronger one. */
  private findCarrierHz(halfWidthHz: number): number | undefined {
    const { spectrum } = this;
    const getPower = (bin: number): number => spectrum.getPower(bin);
    const getWeightedPower = (bin: number): number => {
      const distance = (bin * spectrum.binWidthHz - this.pitchHz) / CAPTURE_DISTANCE_HZ;
      return getPower(bin) / (1 + distance * distance);
    };
    return [getWeightedPower, getPower]
      .flatMap((getScore) => spectrum.findPeakHz(this.centerHz, halfWidthHz, getScore) ?? [])
      .find((peakHz) => this.isCarrier(peakHz));
  }

  private isCarrier(peakHz: number): boolean {
    const { spectrum } = this;
    const peakBin = spectrum.getBin(peakHz);
    const power = Math.sqrt(spectrum.fillFraction) * spectrum.getPower(peakBin);
    const isLine =
      this.hasCarrierSince(0) ||
      power > MIN_ONSET_RATIO * spectrum.getEarlierPower(peakBin) ||
      power > MIN_PEAK_TO_SKIRT_RATIO * spectrum.getQuantile(peakHz, SKIRT_HALF_WIDTH_HZ, 0.4);
    return isLine && power > MIN_PEAK_TO_NOISE_RATIO * this.getNoisePower(peakHz);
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
