import Signal from 'lucide-react-native/icons/signal';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ColorName, IconGlyph } from '../../../components';
import { useConnection, useDisplayedLink, useHasSpeakerFailed } from '../../hooks/useConnection';

export interface LinkStatus {
  label: 'Good' | 'No sound' | 'Unstable' | 'Reconnecting' | 'Lost';
  color: ColorName;
  icon: IconGlyph;
}

export function useLinkStatus(): LinkStatus {
  const link = useDisplayedLink();
  const isUnstable = useConnection((state) => state.isUnstable);
  const hasSpeakerFailed = useHasSpeakerFailed();
  if (link === 'restarting') return { label: 'Reconnecting', color: 'accent', icon: SignalMedium };
  if (link === 'lost') return { label: 'Lost', color: 'danger', icon: WifiOff };
  if (isUnstable) return { label: 'Unstable', color: 'accent', icon: SignalMedium };
  if (hasSpeakerFailed) return { label: 'No sound', color: 'accent', icon: VolumeOff };
  return { label: 'Good', color: 'success', icon: Signal };
}
