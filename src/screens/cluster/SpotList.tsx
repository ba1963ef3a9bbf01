import { FlashList } from '@shopify/flash-list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useState } from 'react';
import { Button, EmptyState } from '../../../components';
import { useEpochMs } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { useSpotFilter } from '../../hooks/useSpots';
import { useWorkedRevision } from '../../hooks/useWorkedStatus';
import type { Spot } from '../../services/spots/Spot';
import { EMPTY_SPOT_FILTER, filterSpots } from '../../services/spots/spotFilter';
import { SpotRow } from './SpotRow';

const AGE_RESOLUTION_MS = 10_000;
/** At the top, new spots push the list down. Once it is scrolled, the visible rows stay put. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 8 };

export function SpotList({ spots }: { spots: readonly Spot[] }): ReactNode {
  const { spotFilter, workedIndex } = useServices();
  const nowMs = useEpochMs(AGE_RESOLUTION_MS);
  // Rows must not move, or be recycled for another spot, between a touch and its release.
  const [frozenSpots, setFrozenSpots] = useState<readonly Spot[]>();
  useWorkedRevision();
  const filteredSpots = filterSpots(frozenSpots ?? spots, useSpotFilter(), workedIndex);

  if (filteredSpots.length === 0) {
    return (
      <EmptyState
        icon={ListFilter}
        title="No spots match"
        message="New spots that match your filters will appear here."
      >
        <Button
          label="Clear filters"
          variant="secondary"
          onPress={() => spotFilter.update(EMPTY_SPOT_FILTER)}
        />
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={filteredSpots}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <SpotRow spot={item} ageMinutes={Math.max(0, Math.floor((nowMs - item.at) / 60_000))} />
      )}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onTouchStart={() => setFrozenSpots(spots)}
      onTouchEnd={() => setFrozenSpots(undefined)}
      onTouchCancel={() => setFrozenSpots(undefined)}
      onScrollBeginDrag={() => setFrozenSpots(undefined)}
    />
  );
}
