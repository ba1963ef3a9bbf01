import { FTX_SAMPLE_RATE_HZ, type FtxMode, type FtxModeName } from './ftxModes';
import { getEnvelope, getTransitionCycles } from './gfskPulse';

const { floor, max, min, PI, sin } = Math;

const transitionTables: Partial<Record<FtxModeName, Float32Array>> = {};

/** Entry i is getTransitionCycles at a distance of i samples. */
function getTransitionTable(mode: FtxMode): Float32Array {
  return (transitionTables[mode.name] ??= new Float32Array(mode.samplesPerSymbol + 1).map(
    (_, index) => getTransitionCycles(mode, index / mode.samplesPerSymbol),
  ));
}

/**
 * The waveform of one transmission at FTX_SAMPLE_RATE_HZ. Its phase has a closed form, so any part
 * can be rendered in any order.
 */
export class GfskModulator {
  readonly sampleCount: number;

  constructor(
    private readonly mode: FtxMode,
    private readonly tones: Uint8Array,
    /** The audio frequency of tone 0. */
    private readonly frequencyHz: number,
  ) {
    this.sampleCount = mode.symbolCount * mode.samplesPerSymbol;
  }

  /**
   * Adds the waveform to output, whose first element is the waveform's sample startIndex.
   * startIndex is an integer and may lie before or after the waveform.
   */
  addTo(output: Float32Array, startIndex: number, amplitude = 1): void {
    const { mode, tones } = this;
    const { samplesPerSymbol } = mode;
    const transitionTable = getTransitionTable(mode);
    const carrierCyclesPerSample = this.frequencyHz / FTX_SAMPLE_RATE_HZ;
    const endIndex = min(startIndex + output.length, this.sampleCount);

    for (let index = max(startIndex, 0); index < endIndex;) {
      const symbolIndex = floor(index / samplesPerSymbol);
      const symbolStartIndex = symbolIndex * samplesPerSymbol;
      const symbolEndIndex = min(symbolStartIndex + samplesPerSymbol, endIndex);
      const tone = tones[symbolIndex];
      const previousStep = tones[max(symbolIndex - 1, 0)] - tone;
      const nextStep = tones[min(symbolIndex + 1, tones.length - 1)] - tone;
      const hasRamp = symbolIndex === 0 || symbolIndex === tones.length - 1;
      // Earlier symbols add whole cycles, so only the two adjacent transitions affect the phase.
      for (; index < symbolEndIndex; index++) {
        const offset = index - symbolStartIndex;
        const cycles =
          carrierCyclesPerSample * index +
          (tone * offset) / samplesPerSymbol -
          previousStep * transitionTable[offset] +
          nextStep * transitionTable[samplesPerSymbol - offset];
        const envelope = hasRamp ? getEnvelope(mode, index / samplesPerSymbol) : 1;
        output[index - startIndex] += amplitude * envelope * sin(2 * PI * cycles);
      }
    }
  }
}
