import { useStore } from 'zustand';
import type { AudioPreferences } from '../services/audio/audioPreferences';
import { useServices } from './useServices';

export function useAudioPreferences(): AudioPreferences {
  return useStore(useServices().audioPreferences);
}
