import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Column, EmptyState, SectionTitle, SPACING, Spinner } from '../../../components';
import { formatCount } from '../../components/format';
import { useDigitalPreferences, useFtxReceiver } from '../../hooks/useDigital';
import { useServices } from '../../hooks/useServices';
import { useWorkedRevision } from '../../hooks/useWorkedStatus';
import { findBand } from '../../services/bandPlan/bands';
import { formatUtcTime } from '../../services/logbook/utcTime';
import type { WorkedStatus } from '../../services/logbook/WorkedIndex';
import {
  type ActivityEntry,
  filterEntries,
  type ReceivedMessage,
} from '../../services/modes/digital/activity';
import type { FtxChannel } from '../../services/modes/digital/DigitalTuning';
import { DecodeRow, SentRow } from './DecodeRow';
import { DecodeSheet } from './DecodeSheet';
import { NewestFirstList } from './NewestFirstList';

/** An item without a direction is the heading of a slot. */
type ListItem = ActivityEntry | { direction?: undefined; slotIndex: number; message: string };

function addSlotHeadings(entries: readonly ActivityEntry[], slotMs: number): ListItem[] {
  return entries.flatMap((entry, index) => {
    const { slotIndex } = entry;
    if (entries[index - 1]?.slotIndex === slotIndex) return entry;
    const decodeCount = entries.filter(
      (other) => other.slotIndex === slotIndex && other.direction === 'received',
    ).length;
    const summary = decodeCount > 0 ? formatCount(decodeCount, 'decode') : 'you';
    return [{ slotIndex, message: `${formatUtcTime(slotIndex * slotMs)} UTC · ${summary}` }, entry];
  });
}

export function DecodeList({ channel: { mode, dialHz } }: { channel: FtxChannel }): ReactNode {
  const { digitalPreferences, workedIndex } = useServices();
  const entries = useFtxReceiver((state) => state.entries);
  const filter = useDigitalPreferences((state) => state.decodeFilter);
  const [selected, setSelected] = useState<ReceivedMessage>();
  useWorkedRevision();

  const band = findBand(dialHz)?.name;
  const getStatus = ({ sender, grid }: ReceivedMessage): WorkedStatus | undefined =>
    sender === undefined ? undefined : workedIndex.getStatus({ call: sender, band, grid });
  const isNew = (entry: ReceivedMessage): boolean => (getStatus(entry) ?? 'worked') !== 'worked';
  const items = addSlotHeadings(filterEntries(entries, filter, isNew), mode.slotMs);

  const renderItem = ({ item }: { item: ListItem }): ReactElement => {
    if (item.direction === 'received')
      return <DecodeRow entry={item} workedStatus={getStatus(item)} onShowDetails={setSelected} />;
    if (item.direction === 'sent') return <SentRow entry={item} />;
    return (
      <View style={styles.heading}>
        <SectionTitle title={item.message} />
      </View>
    );
  };

  return (
    <Column isFlexible>
      {entries.length === 0 && (
        <EmptyState
          title="Listening"
          drawing={<Spinner color="accent" />}
          message="Decodes appear as each slot ends."
        />
      )}
      {entries.length > 0 && items.length === 0 && (
        <EmptyState
          title="Nothing matches"
          message={`The filter hides ${formatCount(entries.length, 'decode')}.`}
        >
          <Button
            isCompact
            variant="link"
            label="Show all"
            onPress={() => digitalPreferences.update({ decodeFilter: 'all' })}
          />
        </EmptyState>
      )}
      {items.length > 0 && (
        <NewestFirstList
          data={items}
          renderItem={renderItem}
          getItemType={({ direction = 'heading' }) => direction}
          keyExtractor={({ slotIndex, direction, message }) =>
            direction ? `${slotIndex} ${direction} ${message}` : `${slotIndex}`
          }
        />
      )}
      {selected && (
        <DecodeSheet entry={selected} slotMs={mode.slotMs} onClose={() => setSelected(undefined)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
