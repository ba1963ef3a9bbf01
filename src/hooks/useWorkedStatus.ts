import { useStore } from 'zustand';
import type { WorkedQuery, WorkedStatus } from '../services/logbook/WorkedIndex';
import { useServices } from './useServices';

export function useWorkedStatus(query: WorkedQuery): WorkedStatus | undefined {
  const { workedIndex } = useServices();
  return useStore(workedIndex.store, () => workedIndex.getStatus(query));
}

/** Renders whenever the index changes, for a list that filters by workedIndex.getStatus. */
export function useWorkedRevision(): number {
  return useStore(useServices().workedIndex.store, ({ revision }) => revision);
}
