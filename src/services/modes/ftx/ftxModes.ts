export const FTX_SAMPLE_RATE_HZ = 12_000;
/** An SNR compares a signal with the noise in this bandwidth. */
export const SNR_BANDWIDTH_HZ = 2_500;

export type FtxModeName = 'FT8' | 'FT4';

/** A Costas array: known tones at a fixed position of every transmission. */
export interface SyncArray {
  firstSymbolIndex: number;
  tones: readonly number[];
}

export interface FtxMode {
  name: FtxModeName;
  slotMs: number;
  /** Within the slot. It puts the first sync symbol at 500 ms, which is a time offset (DT) of 0. */
  waveformStartMs: number;
  waveformDurationMs: number;
  /** Includes the two ramp symbols of FT4. */
  symbolCount: number;
  /** At FTX_SAMPLE_RATE_HZ. */
  samplesPerSymbol: number;
  /** Also the symbol rate. */
  toneSpacingHz: number;
  bandwidthHz: number;
  toneCount: number;
  bitsPerSymbol: number;
  /** The tone for each value of a symbol's bits. */
  grayCode: readonly number[];
  syncArrays: readonly SyncArray[];
  /** The bandwidth-time product of the Gaussian frequency pulse. */
  bandwidthTimeProduct: number;
  /** The length of the amplitude ramp at each end of the waveform, in symbols. */
  rampSymbols: number;
  /** Whether the payload is XORed with a fixed sequence before coding. */
  isScrambled: boolean;
}

const FT8_COSTAS_TONES = [3, 1, 4, 0, 6, 5, 2];

export const FTX_MODES: Record<FtxModeName, FtxMode> = {
  FT8: {
    name: 'FT8',
    slotMs: 15_000,
    waveformStartMs: 500,
    waveformDurationMs: 12_640,
    symbolCount: 79,
    samplesPerSymbol: 1_920,
    toneSpacingHz: 6.25,
    bandwidthHz: 50,
    toneCount: 8,
    bitsPerSymbol: 3,
    grayCode: [0, 1, 3, 2, 5, 6, 4, 7],
    syncArrays: [
      { firstSymbolIndex: 0, tones: FT8_COSTAS_TONES },
      { firstSymbolIndex: 36, tones: FT8_COSTAS_TONES },
      { firstSymbolIndex: 72, tones: FT8_COSTAS_TONES },
    ],
    bandwidthTimeProduct: 2,
    rampSymbols: 1 / 8,
    isScrambled: false,
  },
  FT4: {
    name: 'FT4',
    slotMs: 7_500,
    waveformStartMs: 452,
    waveformDurationMs: 5_040,
    symbolCount: 105,
    samplesPerSymbol: 576,
    toneSpacingHz: 125 / 6,
    bandwidthHz: 250 / 3,
    toneCount: 4,
    bitsPerSymbol: 2,
    grayCode: [0, 1, 3, 2],
    syncArrays: [
      { firstSymbolIndex: 1, tones: [0, 1, 3, 2] },
      { firstSymbolIndex: 34, tones: [1, 0, 2, 3] },
      { firstSymbolIndex: 67, tones: [2, 3, 1, 0] },
      { firstSymbolIndex: 100, tones: [3, 2, 0, 1] },
    ],
    bandwidthTimeProduct: 1,
    rampSymbols: 1,
    isScrambled: true,
  },
};
