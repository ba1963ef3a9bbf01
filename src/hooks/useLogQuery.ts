import {
  QueryClient,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CallHistory, Logbook } from '../services/logbook/Logbook';
import { useServices } from './useServices';

/** A result that nothing shows is dropped after this time, so scrolling never accumulates the log. */
const UNUSED_RESULT_TIMEOUT_MS = 10_000;

const queryClients = new WeakMap<Logbook, QueryClient>();

/** The log has a cache of its own: it needs no network, and every write makes all of it stale. */
function getQueryClient(logbook: Logbook): QueryClient {
  const existingClient = queryClients.get(logbook);
  if (existingClient) return existingClient;
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: UNUSED_RESULT_TIMEOUT_MS,
      },
    },
  });
  logbook.onChange(() => void client.invalidateQueries());
  queryClients.set(logbook, client);
  return client;
}

/** Reads from the log, and again after every change to it. */
export function useLogQuery<TData>(options: UseQueryOptions<TData>): UseQueryResult<TData> {
  return useQuery(options, getQueryClient(useServices().logbook));
}

/** Returns the earlier contacts with call, or undefined while they load. */
export function useCallHistory(call: string): CallHistory | undefined {
  const { logbook } = useServices();
  return useLogQuery({ queryKey: ['history', call], queryFn: () => logbook.getCallHistory(call) })
    .data;
}
