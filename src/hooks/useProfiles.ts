import { useStore } from 'zustand';
import type { RadioProfile } from '../services/radio/RadioProfile';
import { useServices } from './useServices';

export function useProfiles(): readonly RadioProfile[] {
  return useStore(useServices().profiles.store);
}
