import { useState } from 'react';
import type { QsoFilter } from '../../services/logbook/qsoQuery';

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

interface SelectionState {
  listFilter: QsoFilter;
  isInverted: boolean;
  /** The selected QSOs or, while isInverted, the matches that are not selected. */
  ids: number[];
}

/** "Select all" is kept as a filter, so it costs the same for any log. Another listFilter selects none. */
export function useSelection(listFilter: QsoFilter): Selection {
  const [state, setState] = useState<SelectionState>();
  const { isInverted = false, ids = [] }: Partial<SelectionState> =
    state?.listFilter === listFilter ? state : {};
  return {
    isActive: state !== undefined,
    filter: isInverted ? { ...listFilter, excludedIds: ids } : { ids },
    hasQso: (qsoId) => ids.includes(qsoId) !== isInverted,
    toggleQso: (qsoId) =>
      setState({
        listFilter,
        isInverted,
        ids: ids.includes(qsoId) ? ids.filter((id) => id !== qsoId) : [...ids, qsoId],
      }),
    selectAll: (isSelected) => setState({ listFilter, isInverted: isSelected, ids: [] }),
    endSelection: () => setState(undefined),
  };
}
