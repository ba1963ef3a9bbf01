import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ComponentType, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, SPACING, useDisclosure } from '../../../components';
import { formatBandName } from '../../components/format';
import { useUtcToday } from '../../hooks/useLogbook';
import { findPresetName } from '../../services/logbook/dateRanges';
import type { QsoFilter } from '../../services/logbook/qsoQuery';
import { STATUS_FIELDS, UPLOAD_SERVICES } from '../../services/uploads/UploadProvider';
import { describeStatus } from '../uploads/uploadText';
import {
  BandFilterSheet,
  DateFilterSheet,
  type FilterProps,
  type FilterSheetProps,
  ModeFilterSheet,
  UploadFilterSheet,
} from './filterSheets';
import { formatDay } from './qsoText';

interface Criterion {
  name: string;
  keys: (keyof QsoFilter)[];
  FilterSheet: ComponentType<FilterSheetProps>;
  /** Returns nothing while the criterion is not set. */
  describeValues: (filter: QsoFilter, todayMs: number) => readonly string[] | undefined;
}

function describeDates(filter: QsoFilter, todayMs: number): string[] {
  const { fromMs, untilMs } = filter;
  if (fromMs === undefined) return [];
  return [
    findPresetName(filter, todayMs) ??
      `${formatDay(fromMs)} – ${formatDay(untilMs ? untilMs - 1 : todayMs)}`,
  ];
}

function describeStatuses(filter: QsoFilter): string[] {
  return UPLOAD_SERVICES.flatMap((service) => {
    const status = filter[STATUS_FIELDS[service]];
    return status ? describeStatus(service, status) : [];
  });
}

const CRITERIA: Criterion[] = [
  {
    name: 'Date',
    keys: ['fromMs', 'untilMs'],
    FilterSheet: DateFilterSheet,
    describeValues: describeDates,
  },
  {
    name: 'Band',
    keys: ['bands'],
    FilterSheet: BandFilterSheet,
    describeValues: ({ bands }) => bands?.map(formatBandName),
  },
  {
    name: 'Mode',
    keys: ['modeNames'],
    FilterSheet: ModeFilterSheet,
    describeValues: ({ modeNames }) => modeNames,
  },
  {
    name: 'Upload',
    keys: Object.values(STATUS_FIELDS),
    FilterSheet: UploadFilterSheet,
    describeValues: describeStatuses,
  },
];

function FilterChip({
  name,
  keys,
  FilterSheet,
  describeValues,
  ...filterProps
}: Criterion & FilterProps): ReactNode {
  const sheet = useDisclosure();
  const summary = describeValues(filterProps.filter, useUtcToday())?.join(', ');
  const removeCriterion = (): void =>
    filterProps.onChange(Object.fromEntries(keys.map((key) => [key, undefined])));
  return (
    <>
      {summary ? (
        <Chip
          label={`Remove filter: ${summary}`}
          text={summary}
          trailingIcon={X}
          isSelected
          onPress={removeCriterion}
        />
      ) : (
        <Chip
          label={`Filter by ${name.toLowerCase()}`}
          text={name}
          trailingIcon={ChevronDown}
          onPress={sheet.open}
        />
      )}
      {sheet.isOpen && <FilterSheet {...filterProps} onClose={sheet.close} />}
    </>
  );
}

export function FilterChips(props: FilterProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {CRITERIA.map((criterion) => (
        <FilterChip key={criterion.name} {...criterion} {...props} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
