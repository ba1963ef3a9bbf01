import { useStore } from 'zustand';
import type { StorageProblem } from '../services/storage/Storage';
import { useServices } from './useServices';

export function useStorageProblem(): StorageProblem | undefined {
  return useStore(useServices().storage.store, (state) => state.problem);
}
