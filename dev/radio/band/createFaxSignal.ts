import {
  FAX_CENTER_HZ,
  FAX_DEVIATION_HZ,
  FAX_WIDTH,
  MARGIN_RATIO,
  START_TONE_HZ,
  STOP_TONE_HZ,
  WHITE_LEVEL,
} from '../../../src/services/modes/fax/faxFormat';
import { FAX_STATIONS, getFaxDialHz } from '../../../src/services/modes/fax/faxStations';
import { BAND_SAMPLE_RATE_HZ, type BandSignal } from './BandSignal';
import { drawWeatherChartRow } from './drawWeatherChart';

const { abs, floor, PI, sin } = Math;

const TONE_SECONDS = 5;
const PAUSE_SECONDS = 10;
const LISTENER_TIMEOUT_MS = 30_000;

const DEFAULT_BROADCAST = {
  seed: 1,
  lineRateLpm: 120,
  phasingLineCount: 20,
  rowCount: 1_000,
  slantPpm: 60,
  startToneHz: START_TONE_HZ,
  /** How far the broadcast has progressed when it is first heard. */
  elapsedSeconds: 0,
};

export type FaxBroadcastOptions = Partial<typeof DEFAULT_BROADCAST>;

/** The audio of a station that repeats one chart: start tone, phasing, image, stop tone, pause. */
export class FaxBroadcast {
  readonly durationSeconds: number;
  private readonly options: typeof DEFAULT_BROADCAST;
  private readonly lineSeconds: number;
  private sampleCount = 0;
  private phase = 0;
  private row?: { index: number; pixels: Uint8Array };

  constructor(options?: FaxBroadcastOptions) {
    this.options = { ...DEFAULT_BROADCAST, ...options };
    const { lineRateLpm, slantPpm, phasingLineCount, rowCount } = this.options;
    this.lineSeconds = (60 / lineRateLpm) * (1 + 1e-6 * slantPpm);
    this.durationSeconds = 2 * TONE_SECONDS + (phasingLineCount + rowCount) * this.lineSeconds;
  }

  /** Fills output with the next samples, and returns it. */
  renderAudio(output: Float32Array): Float32Array {
    for (let index = 0; index < output.length; index++) {
      const seconds = this.options.elapsedSeconds + this.sampleCount++ / BAND_SAMPLE_RATE_HZ;
      const brightness = this.getBrightness(seconds % (this.durationSeconds + PAUSE_SECONDS));
      const frequencyHz = FAX_CENTER_HZ + FAX_DEVIATION_HZ * (2 * brightness - 1);
      this.phase = (this.phase + frequencyHz / BAND_SAMPLE_RATE_HZ) % 1;
      output[index] = sin(2 * PI * this.phase);
    }
    return output;
  }

  getRow(index: number): Uint8Array {
    const { seed, rowCount } = this.options;
    if (this.row?.index !== index) {
      this.row = { index, pixels: drawWeatherChartRow(seed, rowCount, index) };
    }
    return this.row.pixels;
  }

  private getBrightness(seconds: number): number {
    const { startToneHz, phasingLineCount, rowCount } = this.options;
    if (seconds < TONE_SECONDS) return floor(2 * seconds * startToneHz) % 2;
    if (seconds >= this.durationSeconds) return 0;
    const linePosition = (seconds - TONE_SECONDS) / this.lineSeconds;
    const rowIndex = floor(linePosition) - phasingLineCount;
    const fraction = linePosition % 1;
    if (rowIndex < 0) return abs(fraction - 0.5) > (1 - MARGIN_RATIO) / 2 ? 1 : 0;
    if (rowIndex >= rowCount) return floor(2 * seconds * STOP_TONE_HZ) % 2;
    return this.getRow(rowIndex)[floor(fraction * FAX_WIDTH)] / WHITE_LEVEL;
  }
}

/** Returns a station whose broadcast begins when a receiver tunes to it. */
export function createFaxSignal(frequencyKhz: number, options?: FaxBroadcastOptions): BandSignal {
  const whiteHz = FAX_CENTER_HZ + FAX_DEVIATION_HZ;
  let broadcast: FaxBroadcast;
  let lastHeardEpochMs = -Infinity;
  return {
    frequencyHz: getFaxDialHz(frequencyKhz),
    modulation: 'usb',
    audioRange: { lowerHz: 1_400, upperHz: 2_400 },
    snrDb: 26,
    renderAudio(output, epochMs) {
      if (epochMs - lastHeardEpochMs > LISTENER_TIMEOUT_MS) broadcast = new FaxBroadcast(options);
      lastHeardEpochMs = epochMs;
      broadcast.renderAudio(output);
    },
    getAmplitude: (audioFrequencyHz) => (abs(audioFrequencyHz - whiteHz) < 100 ? 1 : 0.2),
  };
}

/** Returns a signal on every frequency of the station presets. */
export function createFaxSignals(): BandSignal[] {
  return FAX_STATIONS.flatMap(({ frequenciesKhz }, index) =>
    frequenciesKhz.map((frequencyKhz) => createFaxSignal(frequencyKhz, { seed: 3 * index })),
  );
}
