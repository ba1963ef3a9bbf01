import { QueryClient, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { LookupResult } from '../services/lookup/Lookup';
import type { LookupAccountState } from '../services/lookup/LookupAccount';
import { useServices } from './useServices';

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

/** Looks call up, and again when the network or the account changes. An empty call has no result. */
export function useLookup(call: string): LookupQuery {
  const { lookup, platform } = useServices();
  const account = useLookupAccount();
  const isOnline = useStore(platform.networkStatus, (state) => state.isOnline);
  const getCachedResult = useCallback(
    () => (call ? lookup.getCachedResult(call) : undefined),
    [lookup, call],
  );
  const { data, isFetching, refetch } = useQuery(
    {
      queryKey: [call, account, isOnline],
      queryFn: () => lookup.lookUpCall(call),
      placeholderData: getCachedResult,
      enabled: call !== '',
    },
    queryClient,
  );
  return { result: data, isFetching, refetch: () => void (call && refetch()) };
}
