import type { FtxMode } from '../ftx/ftxModes';
import type { ActivityEntry } from './activity';

/** Inside the passband of the narrowest filters that other stations use. */
const SEARCH_RANGE = { lowerHz: 500, upperHz: 2_500, stepHz: 10 };
const RECENT_SLOT_COUNT = 4;

/** Returns the TX offset that is farthest from every station decoded in the last few slots. */
export function findClearOffsetHz(
  entries: readonly ActivityEntry[],
  { bandwidthHz }: FtxMode,
): number {
  const { lowerHz, upperHz, stepHz } = SEARCH_RANGE;
  const occupiedHz = entries
    .filter(
      ({ direction, slotIndex }) =>
        direction === 'received' && entries[0].slotIndex - slotIndex < RECENT_SLOT_COUNT,
    )
    .map(({ frequencyHz }) => frequencyHz);
  const obstaclesHz = [lowerHz - bandwidthHz, upperHz + bandwidthHz, ...occupiedHz];
  const clearancesHz = Array.from({ length: (upperHz - lowerHz) / stepHz + 1 }, (_, index) =>
    Math.min(...obstaclesHz.map((obstacleHz) => Math.abs(lowerHz + index * stepHz - obstacleHz))),
  );
  return lowerHz + stepHz * clearancesHz.indexOf(Math.max(...clearancesHz));
}
