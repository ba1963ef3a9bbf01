import { useStore } from 'zustand';
import type { MemoryChannel } from '../services/memories/MemoryChannel';
import { useServices } from './useServices';

export function useMemoryChannels(): readonly MemoryChannel[] {
  return useStore(useServices().memories.store);
}
