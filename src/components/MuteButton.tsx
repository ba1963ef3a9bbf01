import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { IconButton } from '../../components';
import { useAudioPreferences } from '../hooks/useAudioPreferences';
import { useServices } from '../hooks/useServices';

export function MuteButton({ shape }: { shape: 'square' | 'plain' }): ReactNode {
  const { audioPreferences } = useServices();
  const { isMuted } = useAudioPreferences();
  return (
    <IconButton
      label={isMuted ? 'Unmute' : 'Mute'}
      icon={isMuted ? VolumeX : Volume2}
      color={isMuted ? 'accent' : 'text'}
      shape={shape}
      onPress={() => audioPreferences.update({ isMuted: !isMuted })}
    />
  );
}
