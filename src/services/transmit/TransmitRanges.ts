import { BANDS } from '../bandPlan/bands';
import { decodeBcd, encodeBcd } from '../civ/bcd';
import type { CivClient } from '../civ/CivClient';
import { FREQUENCY_CODEC } from '../civ/codecs';
import { COMMAND } from '../civ/commands';
import { containsFrequency, type FrequencyRange } from '../common/numbers';
import type { RadioConnection } from '../radio/RadioConnection';

/** The transmit ranges of the connected radio, which depend on its regional version. */
export class TransmitRanges {
  private ranges?: readonly FrequencyRange[];

  constructor(
    private readonly civ: CivClient,
    connection: RadioConnection,
  ) {
    connection.onLinkChange(async (link) => {
      if (link === 'connecting') this.ranges = undefined;
      if (link === 'connected') this.ranges ??= await this.readRanges();
    });
  }

  /** Until the radio has reported its ranges, the amateur bands apply. */
  getRanges(): readonly FrequencyRange[] {
    return this.ranges ?? BANDS;
  }

  containsFrequency(frequencyHz: number): boolean {
    return this.getRanges().some((range) => containsFrequency(range, frequencyHz));
  }

  private async readRanges(): Promise<FrequencyRange[] | undefined> {
    const countResult = await this.civ.read(COMMAND.transmitRangeCount, { isPoll: true });
    const rangeCount = countResult.status === 'ok' ? decodeBcd(countResult.data) : undefined;
    if (!rangeCount) return undefined;
    const ranges: FrequencyRange[] = [];
    for (let rangeNumber = 1; rangeNumber <= rangeCount; rangeNumber++) {
      const command = [...COMMAND.transmitRange, ...encodeBcd(rangeNumber, 1)];
      const result = await this.civ.read(command, { isPoll: true });
      if (result.status !== 'ok') return undefined;
      const lowerHz = FREQUENCY_CODEC.decode(result.data.subarray(0, 5));
      const upperHz = FREQUENCY_CODEC.decode(result.data.subarray(6, 11));
      if (lowerHz !== undefined && upperHz !== undefined) ranges.push({ lowerHz, upperHz });
    }
    return ranges;
  }
}
