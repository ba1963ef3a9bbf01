import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { ForwardingPreferences } from '../services/logbook/forwarding/LogForwarder';
import { PAGE_SIZE } from '../services/logbook/Logbook';
import type { ExportProgress } from '../services/logbook/LogExporter';
import type { ImportState } from '../services/logbook/LogImporter';
import type { Qso } from '../services/logbook/Qso';
import type { QsoFilter, QsoSort } from '../services/logbook/qsoQuery';
import { getUtcDayStart } from '../services/logbook/utcTime';
import { useClock } from './useClock';
import { useLogQuery } from './useLogQuery';
import { useServices } from './useServices';

/** Returns the epoch time of the last UTC midnight. */
export function useUtcToday(): number {
  return useClock((clock) => getUtcDayStart(clock.getEpochMs()), 60_000);
}

export function useQsoCount(filter: QsoFilter = {}): UseQueryResult<number> {
  const { logbook } = useServices();
  return useLogQuery({
    queryKey: ['count', filter],
    queryFn: () => logbook.countQsos(filter),
    placeholderData: keepPreviousData,
  });
}

export function useLastQsoId(): number {
  const { logbook } = useServices();
  return useLogQuery({ queryKey: ['lastId'], queryFn: () => logbook.getLastId() }).data ?? 0;
}

/** Returns the QSO at index of a list, and the one before it. Only pages with a visible row stay in memory. */
export function useListedQso(
  filter: QsoFilter,
  sort: QsoSort,
  index: number,
): { qso?: Qso; previousQso?: Qso } {
  const { logbook } = useServices();
  const offset = Math.max(0, index - (index % PAGE_SIZE) - 1);
  const { data: page } = useLogQuery({
    queryKey: ['page', filter, sort, offset],
    queryFn: () => logbook.listQsos({ filter, sort, offset, limit: PAGE_SIZE + 1 }),
  });
  return { qso: page?.[index - offset], previousQso: page?.[index - offset - 1] };
}

export function useLoggedValues(column: 'band' | 'modeName'): string[] | undefined {
  const { logbook } = useServices();
  return useLogQuery({ queryKey: ['values', column], queryFn: () => logbook.listValues(column) })
    .data;
}

/** Reads a QSO once, as the starting point of an edit. data is null when there is none. */
export function useQso(qsoId: number): UseQueryResult<Qso | null> {
  const { logbook } = useServices();
  return useLogQuery({
    queryKey: ['qso', qsoId],
    queryFn: async () => (await logbook.findQso(qsoId)) ?? null,
    gcTime: 0,
    staleTime: 'static',
  });
}

export function useImportState(): ImportState {
  return useStore(useServices().logImporter.store);
}

export function useExportProgress(): ExportProgress | undefined {
  return useStore(useServices().logExporter.store).progress;
}

export function useLastExportAt(): number | undefined {
  return useStore(useServices().logExporter.history).lastExportAt;
}

export function useForwardingPreferences(): ForwardingPreferences {
  return useStore(useServices().logForwarder.preferences);
}
