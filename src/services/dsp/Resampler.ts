const { ceil, cos, floor, min, PI, sin } = Math;

/** The filter length, in samples at the lower of the two rates. */
const KERNEL_LENGTH = 12;

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/** Returns one Hann-windowed sinc of unit gain for each fractional position. */
function createKernels(phaseCount: number, tapCount: number, bandwidth: number): Float32Array[] {
  return Array.from({ length: phaseCount }, (_, phase) => {
    const kernel = Float32Array.from({ length: tapCount }, (__, tapIndex) => {
      const distance = tapIndex - tapCount / 2 + 1 - phase / phaseCount;
      const angle = PI * bandwidth * distance;
      return (angle === 0 ? 1 : sin(angle) / angle) * (1 + cos((2 * PI * distance) / tapCount));
    });
    const gain = kernel.reduce((sum, tap) => sum + tap);
    return kernel.map((tap) => tap / gain);
  });
}

/** A streaming polyphase resampler, flat up to a third of the lower rate. */
export class Resampler {
  private readonly kernels: Float32Array[];
  private readonly tapCount: number;
  /** Positions count in input samples times the number of kernels. */
  private readonly positionStep: number;
  private position = 0;
  /** The last tapCount - 1 samples of the previous input, followed by the current input. */
  private history: Float32Array;
  private output = new Float32Array(0);

  constructor(
    readonly inputRateHz: number,
    readonly outputRateHz: number,
  ) {
    const divisor = getGreatestCommonDivisor(inputRateHz, outputRateHz);
    const bandwidth = min(1, outputRateHz / inputRateHz);
    this.positionStep = inputRateHz / divisor;
    this.tapCount = 2 * ceil(KERNEL_LENGTH / bandwidth / 2);
    this.kernels = createKernels(outputRateHz / divisor, this.tapCount, bandwidth);
    this.history = new Float32Array(this.tapCount - 1);
  }

  /** The result is valid until the next call. */
  process(input: Float32Array): Float32Array {
    if (this.inputRateHz === this.outputRateHz) return input;
    this.ensureCapacity(input.length);
    const { kernels, tapCount, positionStep, history, output } = this;
    const endPosition = input.length * kernels.length;
    history.set(input, tapCount - 1);

    let outputCount = 0;
    let { position } = this;
    for (; position < endPosition; position += positionStep) {
      const startIndex = floor(position / kernels.length);
      const kernel = kernels[position - startIndex * kernels.length];
      let sum = 0;
      for (let tap = 0; tap < tapCount; tap++) sum += kernel[tap] * history[startIndex + tap];
      output[outputCount++] = sum;
    }
    this.position = position - endPosition;
    history.copyWithin(0, input.length, input.length + tapCount - 1);
    return output.subarray(0, outputCount);
  }

  private ensureCapacity(inputLength: number): void {
    const historyLength = inputLength + this.tapCount - 1;
    if (historyLength <= this.history.length) return;
    const history = new Float32Array(historyLength);
    history.set(this.history);
    this.history = history;
    this.output = new Float32Array(ceil((inputLength * this.outputRateHz) / this.inputRateHz));
  }
}
