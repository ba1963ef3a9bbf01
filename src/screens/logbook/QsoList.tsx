import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, SectionTitle, SPACING, Text } from '../../../components';
import { useListedQso, useUtcToday } from '../../hooks/useLogbook';
import { PAGE_SIZE } from '../../services/logbook/Logbook';
import type { QsoFilter, QsoSort } from '../../services/logbook/qsoQuery';
import { DAY_MS, getUtcDayStart } from '../../services/logbook/utcTime';
import { QsoRow, QsoRowSkeleton, STATE_COLUMN_WIDTH } from './QsoRow';
import { formatDay, formatQsoCount } from './qsoText';
import { SORT_NAMES } from './SortSheet';
import type { Selection } from './useSelection';

function formatDayHeading(dayMs: number, todayMs: number): string {
  if (dayMs === todayMs) return 'Today';
  if (dayMs === todayMs - DAY_MS) return 'Yesterday';
  const isThisYear = new Date(dayMs).getUTCFullYear() === new Date(todayMs).getUTCFullYear();
  return formatDay(dayMs, isThisYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

function ColumnHeadings({ title }: { title: string }): ReactNode {
  return (
    <Row style={styles.headings}>
      <Column isFlexible>
        <SectionTitle title={title} />
      </Column>
      <Row aria-hidden>
        <SectionTitle title="RST" />
        <Column align="flex-end" style={styles.stateHeading}>
          <SectionTitle title="State" />
        </Column>
      </Row>
    </Row>
  );
}

interface ListProps {
  filter: QsoFilter;
  sort: QsoSort;
  selection: Selection;
}

function ListItem({
  filter,
  sort,
  selection,
  index,
  todayMs,
}: ListProps & { index: number; todayMs: number }): ReactNode {
  const navigation = useNavigation();
  const { qso, previousQso } = useListedQso(filter, sort, index);
  if (!qso) return <QsoRowSkeleton />;
  const isByDate = sort.key === 'date';
  const dayMs = getUtcDayStart(qso.startAt);
  const hasHeading = !previousQso || (isByDate && getUtcDayStart(previousQso.startAt) !== dayMs);
  return (
    <>
      {hasHeading && (
        <ColumnHeadings
          title={isByDate ? formatDayHeading(dayMs, todayMs) : `By ${SORT_NAMES[sort.key]}`}
        />
      )}
      <QsoRow
        qso={qso}
        hasDate={!isByDate}
        isSelected={selection.isActive ? selection.hasQso(qso.id) : undefined}
        onPress={() =>
          selection.isActive
            ? selection.toggleQso(qso.id)
            : navigation.navigate('QsoEditor', { qsoId: qso.id })
        }
        onLongPress={() => selection.toggleQso(qso.id)}
      />
    </>
  );
}

/** The list holds only row numbers. Each visible row reads the page that it is on. */
export function QsoList({
  matchCount,
  ...listProps
}: ListProps & { matchCount: number }): ReactNode {
  const todayMs = useUtcToday();
  const [reachedCount, setReachedCount] = useState(PAGE_SIZE);
  const rowCount = Math.min(matchCount, reachedCount);
  const indexes = useMemo(() => Array.from({ length: rowCount }, (_, index) => index), [rowCount]);
  return (
    <FlashList
      data={indexes}
      keyExtractor={String}
      renderItem={({ index }) => <ListItem {...listProps} index={index} todayMs={todayMs} />}
      onEndReached={() => setReachedCount(rowCount + 4 * PAGE_SIZE)}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={
        <Text variant="caption" color="textSecondary" align="center" style={styles.footer}>
          {formatQsoCount(matchCount)} · Times in UTC
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  headings: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  stateHeading: { minWidth: STATE_COLUMN_WIDTH },
  footer: { padding: SPACING.lg },
});
