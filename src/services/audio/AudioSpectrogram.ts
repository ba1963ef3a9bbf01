import type { FrequencyRange } from '../common/numbers';
import { SpectrumAnalyzer } from '../dsp/SpectrumAnalyzer';
import { WaterfallHistory } from '../dsp/WaterfallHistory';
import { DECODER_SAMPLE_RATE_HZ } from './DecoderAudio';

const { log10, max, min, round } = Math;

const ROW_COUNT = 96;
const AMPLITUDE_STEPS_PER_DB = 2;
const DYNAMIC_RANGE_DB = 36;

export interface SpectrogramOptions extends FrequencyRange {
  /** The time from the top to the bottom row. */
  durationSeconds: number;
  /** A power of two. A larger size resolves frequency better, and keying worse. */
  fftSize: number;
}

/** The waterfall of the receive audio. */
export class AudioSpectrogram {
  readonly history: WaterfallHistory;
  private readonly analyzer: SpectrumAnalyzer;
  private readonly firstBin: number;
  private readonly spectraPerRow: number;
  private readonly powerSums: Float32Array;
  private readonly amplitudes: Uint8Array;
  private spectrumCount = 0;

  constructor(private readonly options: SpectrogramOptions) {
    const { lowerHz, upperHz, durationSeconds, fftSize } = options;
    const binWidthHz = DECODER_SAMPLE_RATE_HZ / fftSize;
    const rowLength = round((durationSeconds * DECODER_SAMPLE_RATE_HZ) / ROW_COUNT);
    const columnCount = round((upperHz - lowerHz) / binWidthHz);
    this.analyzer = new SpectrumAnalyzer(fftSize, min(fftSize, rowLength));
    this.spectraPerRow = max(1, round(rowLength / fftSize));
    this.firstBin = round(lowerHz / binWidthHz + 0.5);
    this.powerSums = new Float32Array(columnCount);
    this.amplitudes = new Uint8Array(columnCount);
    this.history = new WaterfallHistory(columnCount, ROW_COUNT);
  }

  addSamples(samples: Float32Array, onRow: () => void): void {
    const { powerSums, amplitudes, firstBin, spectraPerRow } = this;
    this.analyzer.addSamples(samples, (powers) => {
      for (let index = 0; index < powerSums.length; index++)
        powerSums[index] += powers[firstBin + index];
      if (++this.spectrumCount % spectraPerRow !== 0) return;
      for (let index = 0; index < powerSums.length; index++) {
        const levelDb = 10 * log10(powerSums[index] / spectraPerRow);
        amplitudes[index] = max(0, 255 + AMPLITUDE_STEPS_PER_DB * min(0, levelDb));
      }
      powerSums.fill(0);
      this.history.addRow(amplitudes, this.options, AMPLITUDE_STEPS_PER_DB * DYNAMIC_RANGE_DB);
      onRow();
    });
  }
}
