import { useStore } from 'zustand';
import type { QuickLogEntry } from '../services/logbook/QuickLog';
import { useServices } from './useServices';

export function usePendingCall(): string | undefined {
  return useStore(useServices().quickLog.store, ({ pendingEntry }) => pendingEntry.call);
}

/** Returns the initial values of the quick log sheet while it is open. */
export function useOpenQuickLogEntry(): QuickLogEntry | undefined {
  return useStore(useServices().quickLog.store, ({ openEntry }) => openEntry);
}
