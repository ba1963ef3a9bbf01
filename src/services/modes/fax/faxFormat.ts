/** The subcarrier is frequency-modulated: black is 1,500 Hz and white is 2,300 Hz. */
export const FAX_CENTER_HZ = 1_900;
export const FAX_DEVIATION_HZ = 400;

/** The rates at which black and white alternate before and after a chart. */
export const START_TONE_HZ = 300;
export const STOP_TONE_HZ = 450;

/** The share of a line that the margin takes, and the white pulse of a phasing line. */
export const MARGIN_RATIO = 0.05;

/** Square pixels at an index of cooperation of 576: π × 576. */
export const FAX_WIDTH = 1_809;

export const LINE_RATES_LPM = [60, 90, 120, 240] as const;
export type LineRateLpm = (typeof LINE_RATES_LPM)[number];
export const DEFAULT_LINE_RATE_LPM: LineRateLpm = 120;

/** Video is the demodulated signal, in levels from 0 (black) to WHITE_LEVEL. */
export const VIDEO_SAMPLE_RATE_HZ = 6_000;
export const WHITE_LEVEL = 255;

/** Returns the video samples per line when both sample clocks are exact. */
export function getNominalLineLength(lineRateLpm: LineRateLpm): number {
  return (60 * VIDEO_SAMPLE_RATE_HZ) / lineRateLpm;
}
