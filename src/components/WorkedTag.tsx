import type { ReactNode } from 'react';
import { type ColorName, Tag } from '../../components';
import { useWorkedStatus } from '../hooks/useWorkedStatus';
import type { WorkedQuery, WorkedStatus } from '../services/logbook/WorkedIndex';

export const WORKED_TAGS: Record<WorkedStatus, { text: string; color: ColorName }> = {
  newCountry: { text: 'New country', color: 'alert' },
  newBand: { text: 'New band', color: 'info' },
  newGrid: { text: 'New grid', color: 'info' },
  worked: { text: 'Worked', color: 'textSecondary' },
};

/** Says what a station would add to the log. It shows nothing for an ordinary new call. */
export function WorkedTag(query: WorkedQuery): ReactNode {
  const status = useWorkedStatus(query);
  return status && <Tag {...WORKED_TAGS[status]} />;
}
