import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Chip,
  Grid,
  OptionGrid,
  Row,
  Section,
  Sheet,
  type SheetProps,
  Spinner,
} from '../../../components';
import { DateField } from '../../components/DateField';
import { formatBandName } from '../../components/format';
import { useLoggedValues, useQsoCount, useUtcToday } from '../../hooks/useLogbook';
import {
  createDayRange,
  type DateRange,
  findPresetName,
  getDatePresets,
} from '../../services/logbook/dateRanges';
import type { QsoFilter } from '../../services/logbook/qsoQuery';
import { formatUtcDate, parseUtcDate } from '../../services/logbook/utcTime';
import { STATUS_FIELDS, UPLOAD_SERVICES } from '../../services/uploads/UploadProvider';
import { StatusField } from '../uploads/StatusField';
import { SERVICE_NAMES, STATUS_OPTIONS } from '../uploads/uploadText';
import { formatQsoCount } from './qsoText';

export interface FilterProps {
  filter: QsoFilter;
  onChange: (changes: QsoFilter) => void;
}

export type FilterSheetProps = FilterProps & SheetProps;

function ShowMatchesButton({ filter, onClose }: FilterSheetProps): ReactNode {
  const { data: matchCount = 0 } = useQsoCount(filter);
  return <Button label={`Show ${formatQsoCount(matchCount)}`} onPress={onClose} />;
}

export function DateFilterSheet({ filter, onChange, onClose }: FilterSheetProps): ReactNode {
  const todayMs = useUtcToday();
  const presets = getDatePresets(todayMs);
  const [firstDate, setFirstDate] = useState(formatUtcDate(filter.fromMs ?? todayMs));
  const [lastDate, setLastDate] = useState(
    formatUtcDate(filter.untilMs ? filter.untilMs - 1 : todayMs),
  );
  const applyRange = (range: DateRange): void => {
    onChange(range);
    onClose();
  };
  return (
    <Sheet title="Date" onClose={onClose}>
      <OptionGrid
        label="Date range"
        columnCount={2}
        options={Object.keys(presets).map((name) => ({ value: name, label: name }))}
        value={findPresetName(filter, todayMs)}
        onChange={(name) => applyRange(presets[name])}
      />
      <Section title="Custom range (UTC)">
        <Grid columnCount={2}>
          <DateField label="From" value={firstDate} onChange={setFirstDate} />
          <DateField label="To" value={lastDate} onChange={setLastDate} />
        </Grid>
        <Button
          label="Use these dates"
          variant="secondary"
          onPress={() =>
            applyRange(createDayRange(parseUtcDate(firstDate), parseUtcDate(lastDate)))
          }
        />
      </Section>
    </Sheet>
  );
}

interface ValueChipsProps {
  column: 'band' | 'modeName';
  selectedValues?: readonly string[];
  onChange: (values: string[] | undefined) => void;
}

function ValueChips({ column, selectedValues = [], onChange }: ValueChipsProps): ReactNode {
  const values = useLoggedValues(column);
  if (!values) return <Spinner />;
  const toggleValue = (toggledValue: string): void => {
    const nextValues = values.filter(
      (value) => selectedValues.includes(value) !== (value === toggledValue),
    );
    onChange(nextValues.length > 0 ? nextValues : undefined);
  };
  return (
    <Row gap="md" isWrapping>
      {values.map((value) => (
        <Chip
          key={value}
          role="checkbox"
          label={column === 'band' ? formatBandName(value) : value}
          aria-checked={selectedValues.includes(value)}
          isSelected={selectedValues.includes(value)}
          icon={selectedValues.includes(value) ? Check : Plus}
          onPress={() => toggleValue(value)}
        />
      ))}
    </Row>
  );
}

export function BandFilterSheet(props: FilterSheetProps): ReactNode {
  return (
    <Sheet title="Bands" onClose={props.onClose}>
      <ValueChips
        column="band"
        selectedValues={props.filter.bands}
        onChange={(bands) => props.onChange({ bands })}
      />
      <ShowMatchesButton {...props} />
    </Sheet>
  );
}

export function ModeFilterSheet(props: FilterSheetProps): ReactNode {
  return (
    <Sheet title="Modes" onClose={props.onClose}>
      <ValueChips
        column="modeName"
        selectedValues={props.filter.modeNames}
        onChange={(modeNames) => props.onChange({ modeNames })}
      />
      <ShowMatchesButton {...props} />
    </Sheet>
  );
}

export function UploadFilterSheet(props: FilterSheetProps): ReactNode {
  return (
    <Sheet title="Upload status" onClose={props.onClose}>
      {UPLOAD_SERVICES.map((service) => (
        <StatusField
          key={service}
          label={SERVICE_NAMES[service]}
          options={[{ value: undefined, label: 'Any' }, ...STATUS_OPTIONS]}
          value={props.filter[STATUS_FIELDS[service]]}
          onChange={(status) => props.onChange({ [STATUS_FIELDS[service]]: status })}
        />
      ))}
      <ShowMatchesButton {...props} />
    </Sheet>
  );
}
