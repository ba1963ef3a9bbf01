import { QueryClient, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { LookupResult } from '../services/lookup/Lookup';
import type { LookupAccountState } from '../services/lookup/LookupAccount';
import { useServices } from './useServices';
import { useSubscription } from './useSubscription';

/** The lookup service handles being offline and has the lasting cache. */
const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', gcTime: 0, refetchOnWindowFocus: false } },
});

export interface LookupQuery {
  /** While isFetching, it is what the cache holds. */
  result: LookupResult | undefined;
  isFetching: boolean;
  refetch: () => void;
}

export function useLookupAccount(): LookupAccountState {
  return useStore(useServices().lookup.account.store);
}

/** Looks call up, and again when the network, the account or its QSOs change. call may be empty. */
export function useLookup(call: string): LookupQuery {
  const { logbook, lookup, platform } = useServices();
  const isOnline = useStore(platform.networkStatus, (state) => state.isOnline);
  const getCachedResult = useCallback(
    () => (call ? lookup.getCachedResult(call) : undefined),
    [lookup, call],
  );
  const { data, isFetching, refetch } = useQuery(
    {
      queryKey: [call, isOnline],
      queryFn: () => lookup.lookUpCall(call),
      placeholderData: getCachedResult,
      enabled: call !== '',
    },
    queryClient,
  );
  const repeatLookup = (): void => void (call && refetch());
  useSubscription(lookup.account.store.subscribe, repeatLookup);
  useSubscription(logbook.onQsoLogged, (qso) => qso.call === call && repeatLookup());
  return { result: data, isFetching, refetch: repeatLookup };
}
