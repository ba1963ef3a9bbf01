import { FTX_SAMPLE_RATE_HZ, type FtxMode, type FtxModeName } from './ftxModes';
import { getEnvelope, getPreviousToneWeight } from './gfskPulse';

const { floor, max, min, PI, sin } = Math;

const phaseTables: Partial<Record<FtxModeName, Float32Array>> = {};

/** Entry i is the phase in cycles that a previous tone, one step higher, adds in i samples. */
function getPhaseTable(mode: FtxMode): Float32Array {
  let table = phaseTables[mode.name];
  if (!table) {
    const { samplesPerSymbol } = mode;
    table = phaseTables[mode.name] = new Float32Array(samplesPerSymbol + 1);
    for (let index = 0; index < samplesPerSymbol; index++) {
      const weight = getPreviousToneWeight(mode, (index + 0.5) / samplesPerSymbol);
      table[index + 1] = table[index] + weight / samplesPerSymbol;
    }
  }
  return table;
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
    const phaseTable = getPhaseTable(mode);
    const transitionCycles = phaseTable[samplesPerSymbol];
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
          (tone * offset) / samplesPerSymbol +
          previousStep * (phaseTable[offset] - transitionCycles) +
          nextStep * (transitionCycles - phaseTable[samplesPerSymbol - offset]);
        const envelope = hasRamp ? getEnvelope(mode, index / samplesPerSymbol) : 1;
        output[index - startIndex] += amplitude * envelope * sin(2 * PI * cycles);
      }
    }
  }
}
