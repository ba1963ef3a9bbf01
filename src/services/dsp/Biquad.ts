const { cos, PI, sin } = Math;

/** A second-order IIR section. */
export class Biquad {
  private feedforward0 = 1;
  private feedforward1 = 0;
  private feedforward2 = 0;
  private feedback1 = 0;
  private feedback2 = 0;
  private state1 = 0;
  private state2 = 0;

  constructor(private readonly sampleRateHz: number) {}

  /** Keeps the filter's state, so the response can change without a click. */
  setResponse(type: 'lowpass' | 'bandpass', frequencyHz: number, qualityFactor: number): this {
    const radians = (2 * PI * frequencyHz) / this.sampleRateHz;
    const alpha = sin(radians) / (2 * qualityFactor);
    const scale = 1 / (1 + alpha);
    const isLowpass = type === 'lowpass';
    this.feedforward0 = scale * (isLowpass ? (1 - cos(radians)) / 2 : alpha);
    this.feedforward1 = isLowpass ? 2 * this.feedforward0 : 0;
    this.feedforward2 = isLowpass ? this.feedforward0 : -this.feedforward0;
    this.feedback1 = -2 * cos(radians) * scale;
    this.feedback2 = (1 - alpha) * scale;
    return this;
  }

  processSample(input: number): number {
    const output = this.feedforward0 * input + this.state1;
    this.state1 = this.feedforward1 * input - this.feedback1 * output + this.state2;
    this.state2 = this.feedforward2 * input - this.feedback2 * output;
    return output;
  }
}
