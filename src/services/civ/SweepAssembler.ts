import type { FrequencyRange } from '../common/numbers';
import { decodeBcd } from './bcd';
import { FREQUENCY_CODEC } from './codecs';

const MAIN_SCOPE = 0x00;
const CENTER_MODE = 0x00;
const FIRST_DIVISION_HEADER_LENGTH = 15;
const DIVISION_HEADER_LENGTH = 3;
const MAX_POINT_COUNT = 1024;

export interface Sweep {
  range: FrequencyRange;
  /** Display heights from the lowest frequency up; one step is about 0.5 dB. */
  amplitudes: Uint8Array;
}

/** A negative edge has F in the high nibble of its last byte. */
function decodeEdgeHz(bytes: Uint8Array): number | undefined {
  if (bytes[4] >> 4 !== 0xf) return FREQUENCY_CODEC.decode(bytes);
  const magnitudeHz = FREQUENCY_CODEC.decode(
    Uint8Array.of(...bytes.subarray(0, 4), bytes[4] & 0xf),
  );
  return magnitudeHz === undefined ? undefined : -magnitudeHz;
}

function decodeRange(data: Uint8Array): FrequencyRange | undefined {
  const isInRange = data[14] === 0;
  const firstHz = decodeEdgeHz(data.subarray(4, 9));
  const secondHz = FREQUENCY_CODEC.decode(data.subarray(9, 14));
  if (!isInRange || firstHz === undefined || secondHz === undefined) return undefined;
  const range =
    data[3] === CENTER_MODE
      ? { lowerHz: firstHz - secondHz, upperHz: firstHz + secondHz }
      : { lowerHz: firstHz, upperHz: secondHz };
  return range.upperHz > range.lowerHz ? range : undefined;
}

/** Joins the divisions of the main scope's sweeps: one on the network, 11 or 15 on USB. */
export class SweepAssembler {
  private readonly points = new Uint8Array(MAX_POINT_COUNT);
  private pointCount = 0;
  private range?: FrequencyRange;
  private expectedDivision = 1;

  /** Returns the sweep that data completes. A sweep with a missing division is dropped. */
  addDivision(data: Uint8Array): Sweep | undefined {
    if (data[0] !== MAIN_SCOPE) return undefined;
    const division = decodeBcd(data.subarray(1, 2));
    if (division === 1) {
      this.range = decodeRange(data);
      this.pointCount = 0;
      this.expectedDivision = 1;
    }
    const points = data.subarray(
      division === 1 ? FIRST_DIVISION_HEADER_LENGTH : DIVISION_HEADER_LENGTH,
    );
    if (division !== this.expectedDivision || this.pointCount + points.length > MAX_POINT_COUNT) {
      this.range = undefined;
    }
    if (!this.range) return undefined;

    this.points.set(points, this.pointCount);
    this.pointCount += points.length;
    this.expectedDivision++;
    const isLastDivision = data[1] === data[2];
    if (!isLastDivision) return undefined;
    return { range: this.range, amplitudes: this.points.slice(0, this.pointCount) };
  }
}
