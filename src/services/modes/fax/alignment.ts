import { clamp } from '../../common/numbers';
import type { Task } from '../../scheduling/TaskRunner';
import { WHITE_LEVEL } from './faxFormat';

const { abs, ceil, floor, max, min, round } = Math;

/** A profile is the mean level of each column over a group of lines. */
const PROFILE_LENGTH = 1_000;
const LINES_PER_PROFILE = 8;
const PROFILES_PER_STEP = 8;
/** Wide edges find the margin among the slanted lines of a chart; narrow ones locate it exactly. */
const WIDE_EDGE_WIDTH = 16;
const NARROW_EDGE_WIDTH = 4;
/** A high power lets one edge that runs through every line outweigh many that run through some. */
const EDGE_EXPONENT = 8;
/** The black bar of some stations is narrower than the whole margin. */
const BAR_WIDTH = 40;
const MAX_BAR_LEVEL = 0.25 * WHITE_LEVEL;
const PLATEAU_TOLERANCE = 3;

export interface SlantRange {
  centerPpm: number;
  radiusPpm: number;
}

function* createProfiles(video: Uint8Array, lineLength: number): Task<Float32Array[]> {
  const columnLength = lineLength / PROFILE_LENGTH;
  const profiles: Float32Array[] = [];
  while ((profiles.length + 1) * LINES_PER_PROFILE * lineLength <= video.length) {
    const profile = new Float32Array(PROFILE_LENGTH);
    for (let lineIndex = 0; lineIndex < LINES_PER_PROFILE; lineIndex++) {
      const start = (profiles.length * LINES_PER_PROFILE + lineIndex) * lineLength;
      for (let column = 0; column < PROFILE_LENGTH; column++) {
        profile[column] += video[floor(start + column * columnLength)] / LINES_PER_PROFILE;
      }
    }
    profiles.push(profile);
    yield;
  }
  return profiles;
}

/** Adds profile to sums, moved left by shift columns with wrap-around. */
function addShiftedProfile(sums: Float32Array, profile: Float32Array, shift: number): void {
  const fraction = shift - floor(shift);
  let sourceColumn = ((floor(shift) % PROFILE_LENGTH) + PROFILE_LENGTH) % PROFILE_LENGTH;
  let left = profile[sourceColumn];
  for (let column = 0; column < PROFILE_LENGTH; column++) {
    if (++sourceColumn === PROFILE_LENGTH) sourceColumn = 0;
    const right = profile[sourceColumn];
    sums[column] += left + fraction * (right - left);
    left = right;
  }
}

function* sumProfiles(profiles: readonly Float32Array[], slantPpm: number): Task<Float32Array> {
  const shiftPerProfile = 1e-6 * slantPpm * PROFILE_LENGTH * LINES_PER_PROFILE;
  const sums = new Float32Array(PROFILE_LENGTH);
  for (let index = 0; index < profiles.length; index++) {
    addShiftedProfile(sums, profiles[index], index * shiftPerProfile);
    if (index % PROFILES_PER_STEP === 0) yield;
  }
  return sums;
}

/** Returns, for each column, the mean of the width columns that start there. */
function getStripMeans(profile: Float32Array, width: number): Float32Array {
  let stripSum = profile.subarray(0, width).reduce((sum, level) => sum + level);
  return profile.map((level, column) => {
    const mean = stripSum / width;
    stripSum += profile[(column + width) % PROFILE_LENGTH] - level;
    return mean;
  });
}

function getEdgeEnergy(profile: Float32Array, width: number): number {
  const means = getStripMeans(profile, width);
  return means.reduce((energy, mean, column) => {
    const difference = means[(column + width) % PROFILE_LENGTH] - mean;
    return energy + difference ** EDGE_EXPONENT;
  }, 0);
}

/** Returns the error of the line period that makes the vertical edges of video sharpest. */
export function* estimateSlantPpm(
  video: Uint8Array,
  nominalLineLength: number,
  { centerPpm, radiusPpm }: SlantRange,
): Task<number> {
  const profiles = yield* createProfiles(video, nominalLineLength);
  if (profiles.length < 2) return centerPpm;
  // One step moves the last line by one column.
  const stepPpm = 1e6 / (PROFILE_LENGTH * LINES_PER_PROFILE * profiles.length);
  const stepCount = ceil(radiusPpm / stepPpm);
  const wideEnergies: number[] = [];
  const energies: number[] = [];
  for (let step = -stepCount; step <= stepCount; step++) {
    const sums = yield* sumProfiles(profiles, centerPpm + step * stepPpm);
    wideEnergies.push(getEdgeEnergy(sums, WIDE_EDGE_WIDTH));
    yield;
    energies.push(getEdgeEnergy(sums, NARROW_EDGE_WIDTH));
  }

  let peakIndex = wideEnergies.indexOf(max(...wideEnergies));
  while (energies[peakIndex + 1] > energies[peakIndex]) peakIndex++;
  while (energies[peakIndex - 1] > energies[peakIndex]) peakIndex--;
  if (peakIndex === 0 || peakIndex === energies.length - 1) return centerPpm;
  const [before, peak, after] = energies.slice(peakIndex - 1);
  const vertexOffset = (after - before) / (2 * (2 * peak - before - after)) || 0;
  return centerPpm + clamp((peakIndex - stepCount + vertexOffset) * stepPpm, -radiusPpm, radiusPpm);
}

/** Returns the middle of the columns around column that have about its level. It may be negative. */
function findPlateauCenter(levels: Float32Array, column: number): number {
  const getExtent = (direction: number): number =>
    levels.findIndex((_, distance) => {
      const level = levels[(column + direction * distance + PROFILE_LENGTH) % PROFILE_LENGTH];
      return abs(level - levels[column]) > PLATEAU_TOLERANCE;
    });
  return column + (getExtent(1) - getExtent(-1)) / 2;
}

/**
 * Returns the position of the margin's centre in the first line of video that has no phasing.
 * The margin is a black bar if there is one, and otherwise the whitest strip.
 */
export function* findMarginPosition(video: Uint8Array, lineLength: number): Task<number> {
  const profiles = yield* createProfiles(video, lineLength);
  if (profiles.length === 0) return 0;
  const sums = yield* sumProfiles(profiles, 0);
  const stripLevels = getStripMeans(sums, BAR_WIDTH).map((sum) => sum / profiles.length);
  const darkestLevel = min(...stripLevels);
  const marginLevel = darkestLevel < MAX_BAR_LEVEL ? darkestLevel : max(...stripLevels);
  const centerColumn =
    (findPlateauCenter(stripLevels, stripLevels.indexOf(marginLevel)) +
      BAR_WIDTH / 2 +
      PROFILE_LENGTH) %
    PROFILE_LENGTH;
  return round((centerColumn * lineLength) / PROFILE_LENGTH);
}
