import type { GrayImage } from '../../files/encodePng';
import type { Task } from '../../scheduling/TaskRunner';
import { estimateSlantPpm, findMarginPosition, type SlantRange } from './alignment';
import {
  FAX_WIDTH,
  getNominalLineLength,
  type LineRateLpm,
  VIDEO_SAMPLE_RATE_HZ,
} from './faxFormat';
import type { Phasing } from './PhasingDetector';

const { floor, max, min } = Math;

const MAX_VIDEO_LENGTH = 25 * 60 * VIDEO_SAMPLE_RATE_HZ;
const MAX_ROW_COUNT = 3_000;
const UNKNOWN_SLANT: SlantRange = { centerPpm: 0, radiusPpm: 400 };
/** The image may refine the slant of the phasing lines by this many standard errors. */
const PHASING_TOLERANCE = 4;
/** The alignment is repeated whenever the video has grown by this factor, between these limits. */
const ALIGNMENT_GROWTH = 1.5;
const MIN_ALIGNMENT_LINE_COUNT = 24;
const MAX_ALIGNMENT_LINE_COUNT = 640;

/** The operator's correction, on top of the automatic alignment. */
export interface FaxAdjustment {
  slantPpm: number;
  /** Moves the image to the right, with wrap-around. */
  shiftPercent: number;
}

export const NO_ADJUSTMENT: FaxAdjustment = { slantPpm: 0, shiftPercent: 0 };

/** One chart. It keeps its video, so that the image can be redrawn when the alignment changes. */
export class FaxChart {
  adjustment = NO_ADJUSTMENT;
  /** Increases whenever rows that were already drawn have changed. */
  revision = 0;

  private readonly video = new Uint8Array(MAX_VIDEO_LENGTH);
  private readonly pixels = new Uint8Array(FAX_WIDTH * MAX_ROW_COUNT);
  private videoLength = 0;
  private rowCount = 0;
  private phasing?: Phasing;
  /** What the video looked like at the last estimate, and the result. */
  private estimate = { lineCount: 0, slantPpm: 0, marginPosition: 0 };
  private drawnGeometry = { startPosition: 0, lineLength: 0 };

  constructor(public lineRateLpm: LineRateLpm) {}

  /** The rows that updateImage has drawn. */
  get image(): GrayImage {
    const pixels = this.pixels.subarray(0, FAX_WIDTH * this.rowCount);
    return { width: FAX_WIDTH, height: this.rowCount, pixels };
  }

  get automaticSlantPpm(): number {
    return this.estimate.slantPpm;
  }

  get lineCount(): number {
    return floor(this.videoLength / getNominalLineLength(this.lineRateLpm));
  }

  get isFull(): boolean {
    return this.videoLength === MAX_VIDEO_LENGTH || this.lineCount >= MAX_ROW_COUNT;
  }

  addVideo(video: Uint8ClampedArray): void {
    const accepted = video.subarray(0, MAX_VIDEO_LENGTH - this.videoLength);
    this.video.set(accepted, this.videoLength);
    this.videoLength += accepted.length;
  }

  trimVideo(sampleCount: number): void {
    this.videoLength = max(0, this.videoLength - sampleCount);
  }

  /** The position in phasing counts from the start of this chart's video. */
  setPhasing(phasing: Phasing): void {
    this.phasing = phasing;
    this.lineRateLpm = phasing.lineRateLpm;
    this.estimate = { lineCount: this.lineCount, slantPpm: phasing.slantPpm, marginPosition: 0 };
  }

  setLineRate(lineRateLpm: LineRateLpm): void {
    if (lineRateLpm === this.lineRateLpm) return;
    this.lineRateLpm = lineRateLpm;
    this.estimate = { lineCount: 0, slantPpm: 0, marginPosition: 0 };
  }

  /** Draws the new rows, or all rows after a change of alignment. Run one such task at a time. */
  *updateImage(isComplete: boolean): Task<void> {
    const lineCount = min(this.lineCount, MAX_ALIGNMENT_LINE_COUNT);
    const growth = isComplete ? 1 : ALIGNMENT_GROWTH;
    if (lineCount > max(MIN_ALIGNMENT_LINE_COUNT, growth * this.estimate.lineCount)) {
      yield* this.alignVideo(lineCount);
    }
    yield* this.drawRows();
  }

  /** Phasing does not apply while the operator has selected another line rate. */
  private get activePhasing(): Phasing | undefined {
    return this.phasing?.lineRateLpm === this.lineRateLpm ? this.phasing : undefined;
  }

  private *alignVideo(lineCount: number): Task<void> {
    const { activePhasing: phasing, estimate: previousEstimate } = this;
    const nominalLength = getNominalLineLength(this.lineRateLpm);
    const video = this.video.subarray(0, lineCount * nominalLength);
    const range = phasing
      ? { centerPpm: phasing.slantPpm, radiusPpm: PHASING_TOLERANCE * phasing.slantErrorPpm }
      : UNKNOWN_SLANT;
    const slantPpm = yield* estimateSlantPpm(video, nominalLength, range);
    const lineLength = nominalLength * (1 + 1e-6 * slantPpm);
    const marginPosition = phasing ? 0 : yield* findMarginPosition(video, lineLength);
    // Phasing or a change of line rate during the search supersedes its result.
    if (this.estimate === previousEstimate) this.estimate = { lineCount, slantPpm, marginPosition };
  }

  private *drawRows(): Task<void> {
    const { adjustment, estimate, drawnGeometry } = this;
    const slantPpm = estimate.slantPpm + adjustment.slantPpm;
    const lineLength = getNominalLineLength(this.lineRateLpm) * (1 + 1e-6 * slantPpm);
    const shiftedPosition =
      (this.activePhasing?.endPosition ?? estimate.marginPosition) -
      (lineLength * adjustment.shiftPercent) / 100;
    const startPosition = shiftedPosition < 1 ? shiftedPosition + lineLength : shiftedPosition;
    const completeRowCount = floor((this.videoLength - 1 - startPosition) / lineLength);
    const rowCount = min(max(0, completeRowCount), MAX_ROW_COUNT);
    const hasMoved =
      startPosition !== drawnGeometry.startPosition || lineLength !== drawnGeometry.lineLength;

    for (let rowIndex = hasMoved ? 0 : this.rowCount; rowIndex < rowCount; rowIndex++) {
      this.drawRow(rowIndex, startPosition + rowIndex * lineLength, lineLength / FAX_WIDTH);
      yield;
    }
    this.rowCount = rowCount;
    this.drawnGeometry = { startPosition, lineLength };
    if (hasMoved) this.revision++;
  }

  private drawRow(rowIndex: number, startPosition: number, pixelLength: number): void {
    const { video, pixels } = this;
    const rowOffset = rowIndex * FAX_WIDTH;
    // A sample's centre is half a position after its index.
    let position = startPosition + pixelLength / 2 - 0.5;
    for (let column = 0; column < FAX_WIDTH; column++, position += pixelLength) {
      const index = floor(position);
      const level = video[index];
      pixels[rowOffset + column] = level + (position - index) * (video[index + 1] - level) + 0.5;
    }
  }
}
