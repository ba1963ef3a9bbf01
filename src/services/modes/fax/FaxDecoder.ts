import { FaxChart } from './FaxChart';
import { FaxDemodulator } from './FaxDemodulator';
import {
  getNominalLineLength,
  type LineRateLpm,
  START_TONE_HZ,
  STOP_TONE_HZ,
  VIDEO_SAMPLE_RATE_HZ,
} from './faxFormat';
import { type Phasing, PhasingDetector } from './PhasingDetector';
import { TONE_DETECTION_LENGTH, ToneDetector } from './ToneDetector';

/** After the start tone, the image is shown without phasing if none has locked in this time. */
const PHASING_TIMEOUT_LENGTH = 8 * VIDEO_SAMPLE_RATE_HZ;
/** Later than this in a chart, lines that resemble phasing are a dark picture with a margin. */
const PHASING_WINDOW_LENGTH = 45 * VIDEO_SAMPLE_RATE_HZ;

interface FaxDecoderOptions {
  /** The rate of a new chart, until its phasing shows the real one. */
  getLineRateLpm(): LineRateLpm;
  onChartStart(chart: FaxChart): void;
  onChartEnd?(hasStopTone: boolean): void;
}

/** Divides receive audio into charts, by their start tone, phasing and stop tone. */
export class FaxDecoder {
  private readonly demodulator = new FaxDemodulator();
  private readonly startTone = new ToneDetector(START_TONE_HZ);
  private readonly stopTone = new ToneDetector(STOP_TONE_HZ);
  private readonly phasingDetector = new PhasingDetector((phasing) => this.applyPhasing(phasing));
  private chart?: FaxChart;
  /** Positions count video samples since the decoder was created. */
  private position = 0;
  private chartStartPosition = 0;
  private imageStartPosition = 0;

  constructor(private readonly options: FaxDecoderOptions) {}

  /** True during the start tone and the phasing lines. */
  get isPhasing(): boolean {
    return this.position < this.imageStartPosition;
  }

  /** Tones take effect between calls, so pass blocks that are much shorter than a line. */
  addSamples(samples: Float32Array): void {
    const video = this.demodulator.process(samples);
    this.position += video.length;
    this.chart?.addVideo(video);
    this.startTone.addVideo(video);
    this.stopTone.addVideo(video);
    this.phasingDetector.addVideo(video);

    if (this.startTone.isDetected) {
      if (!this.isPhasing) {
        this.chart?.trimVideo(TONE_DETECTION_LENGTH);
        this.startChart();
      }
      this.imageStartPosition = this.position + PHASING_TIMEOUT_LENGTH;
    } else if (this.stopTone.isDetected) {
      this.chart?.trimVideo(TONE_DETECTION_LENGTH);
      this.endChart(true);
    } else if (this.chart?.isFull) {
      this.endChart();
    }
  }

  /** Ends the current chart, if any, and starts another. */
  startChart(): void {
    this.endChart();
    this.chart = new FaxChart(this.options.getLineRateLpm());
    this.chartStartPosition = this.position;
    this.options.onChartStart(this.chart);
  }

  endChart(hasStopTone = false): void {
    if (!this.chart) return;
    this.chart = undefined;
    this.options.onChartEnd?.(hasStopTone);
  }

  private applyPhasing(phasing: Phasing): void {
    // A chart that the operator stopped during its phasing must not start again.
    if (!this.chart && !this.isPhasing) this.startChart();
    const endPosition = phasing.endPosition - this.chartStartPosition;
    if (this.chart && endPosition > PHASING_WINDOW_LENGTH) return;
    this.chart?.setPhasing({ ...phasing, endPosition });
    this.imageStartPosition = phasing.endPosition + 2 * getNominalLineLength(phasing.lineRateLpm);
  }
}
