import { useState } from 'react';
import { useLastQsoId } from '../../hooks/useLogbook';
import type { QsoFilter, QsoSelection } from '../../services/logbook/qsoQuery';

export interface Selection {
  isActive: boolean;
  /** Matches exactly the selected QSOs. */
  filter: QsoFilter;
  hasQso: (qsoId: number) => boolean;
  toggleQso: (qsoId: number) => void;
  /** Enters the selection mode with every match, or with none. */
  selectAll: (isSelected: boolean) => void;
  endSelection: () => void;
}

const EMPTY_SELECTION: QsoSelection = { lastId: 0, toggledIds: [] };

/** A QSO logged after "Select all" is not selected. Another listFilter selects none. */
export function useSelection(listFilter: QsoFilter): Selection {
  const lastQsoId = useLastQsoId();
  const [state, setState] = useState<QsoSelection & { listFilter: QsoFilter }>();
  const { lastId, toggledIds } = state?.listFilter === listFilter ? state : EMPTY_SELECTION;
  return {
    isActive: state !== undefined,
    filter: { ...listFilter, selection: { lastId, toggledIds } },
    hasQso: (qsoId) => (toggledIds.includes(qsoId) ? qsoId > lastId : qsoId <= lastId),
    toggleQso: (qsoId) =>
      setState({
        listFilter,
        lastId,
        toggledIds: toggledIds.includes(qsoId)
          ? toggledIds.filter((id) => id !== qsoId)
          : [...toggledIds, qsoId],
      }),
    selectAll: (isSelected) =>
      setState({ listFilter, lastId: isSelected ? lastQsoId : 0, toggledIds: [] }),
    endSelection: () => setState(undefined),
  };
}
