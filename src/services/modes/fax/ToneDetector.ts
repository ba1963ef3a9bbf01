import { clamp } from '../../common/numbers';
import { VIDEO_SAMPLE_RATE_HZ, WHITE_LEVEL } from './faxFormat';

/** 20 ms: whole cycles of both tones, and short enough to accept a tone that is 7% off. */
const BLOCK_LENGTH = 120;
const REQUIRED_BLOCK_COUNT = 125;
/** A hatched area of a chart matches in part of each line, so a miss outweighs a match. */
const MISS_PENALTY = 3;
const MIN_POWER_RATIO = 0.2;
const MIN_TONE_POWER = (0.15 * WHITE_LEVEL) ** 2;

/** The video samples between the start of a clean tone and its detection. */
export const TONE_DETECTION_LENGTH = BLOCK_LENGTH * REQUIRED_BLOCK_COUNT;

/** Detects a sustained alternation of black and white in video, with the Goertzel algorithm. */
export class ToneDetector {
  private readonly coefficient: number;
  private readonly block = new Uint8Array(BLOCK_LENGTH);
  private sampleCount = 0;
  private score = 0;

  constructor(frequencyHz: number) {
    this.coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / VIDEO_SAMPLE_RATE_HZ);
  }

  get isDetected(): boolean {
    return this.score === REQUIRED_BLOCK_COUNT;
  }

  addVideo(video: Uint8ClampedArray): void {
    for (let index = 0; index < video.length; index++) {
      this.block[this.sampleCount++] = video[index];
      if (this.sampleCount < BLOCK_LENGTH) continue;
      this.sampleCount = 0;
      const change = this.isToneInBlock() ? 1 : -MISS_PENALTY;
      this.score = clamp(this.score + change, 0, REQUIRED_BLOCK_COUNT);
    }
  }

  private isToneInBlock(): boolean {
    const { block, coefficient } = this;
    let sum = 0;
    let squareSum = 0;
    let state1 = 0;
    let state2 = 0;
    for (let index = 0; index < BLOCK_LENGTH; index++) {
      const level = block[index];
      const state0 = level + coefficient * state1 - state2;
      state2 = state1;
      state1 = state0;
      sum += level;
      squareSum += level * level;
    }
    const variance = squareSum / BLOCK_LENGTH - (sum / BLOCK_LENGTH) ** 2;
    const tonePower =
      (2 * (state1 ** 2 + state2 ** 2 - coefficient * state1 * state2)) / BLOCK_LENGTH ** 2;
    return tonePower > Math.max(MIN_TONE_POWER, MIN_POWER_RATIO * variance);
  }
}
