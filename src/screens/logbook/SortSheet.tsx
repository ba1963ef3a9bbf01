import type { ReactNode } from 'react';
import { OptionGrid, SegmentedControl, Sheet, type SheetProps } from '../../../components';
import { type QsoSort, SORT_KEYS, type SortKey } from '../../services/logbook/qsoQuery';

export const SORT_NAMES: Record<SortKey, string> = {
  date: 'Date',
  call: 'Callsign',
  band: 'Band',
  mode: 'Mode',
  rst: 'RST sent',
  state: 'State',
  confirmUploadStatus: 'LoTW status',
  dbLogUploadStatus: 'QRZ status',
};

const STATUS_DIRECTIONS = ['Not sent first', 'Accepted first'];
/** Ascending, then descending. */
const DIRECTION_NAMES: Partial<Record<SortKey, string[]>> = {
  date: ['Oldest first', 'Newest first'],
  band: ['Short waves first', 'Long waves first'],
  rst: ['Lowest first', 'Highest first'],
  confirmUploadStatus: STATUS_DIRECTIONS,
  dbLogUploadStatus: STATUS_DIRECTIONS,
};

const KEY_OPTIONS = SORT_KEYS.map((key) => ({ value: key, label: SORT_NAMES[key] }));

export function SortSheet({
  sort,
  onChange,
  onClose,
}: SheetProps & { sort: QsoSort; onChange: (sort: QsoSort) => void }): ReactNode {
  const directionNames = DIRECTION_NAMES[sort.key] ?? ['A to Z', 'Z to A'];
  return (
    <Sheet title="Sort by" onClose={onClose}>
      <OptionGrid
        label="Column"
        columnCount={2}
        options={KEY_OPTIONS}
        value={sort.key}
        onChange={(key) => onChange({ key, isDescending: key === 'date' })}
      />
      <SegmentedControl
        label="Direction"
        options={directionNames.map((label, index) => ({ value: index === 1, label }))}
        value={sort.isDescending}
        onChange={(isDescending) => onChange({ ...sort, isDescending })}
      />
    </Sheet>
  );
}
