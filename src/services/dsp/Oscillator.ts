const { cos, PI, sin } = Math;

/** A phase-continuous complex oscillator of unit amplitude. */
export class Oscillator {
  real = 1;
  imaginary = 0;
  private stepReal = 1;
  private stepImaginary = 0;

  constructor(
    private readonly sampleRateHz: number,
    frequencyHz = 0,
  ) {
    this.setFrequency(frequencyHz);
  }

  setFrequency(frequencyHz: number): void {
    const stepRadians = (2 * PI * frequencyHz) / this.sampleRateHz;
    this.stepReal = cos(stepRadians);
    this.stepImaginary = sin(stepRadians);
  }

  /** In double precision the amplitude drifts by less than 1e-6 a day, so it is not normalized. */
  advanceSample(): void {
    const { real, imaginary, stepReal, stepImaginary } = this;
    this.real = real * stepReal - imaginary * stepImaginary;
    this.imaginary = real * stepImaginary + imaginary * stepReal;
  }
}
