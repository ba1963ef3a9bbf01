import Signal from 'lucide-react-native/icons/signal';
import SignalLow from 'lucide-react-native/icons/signal-low';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ColorName, IconGlyph } from '../../../components';
import { useConnection } from '../../hooks/useConnection';

export interface LinkStatus {
  label: 'Good' | 'Unstable' | 'Lost';
  color: ColorName;
  icon: IconGlyph;
}

export function useLinkStatus(): LinkStatus {
  const isLost = useConnection((state) => state.link === 'lost');
  const isUnstable = useConnection((state) => state.isUnstable);
  if (isLost) return { label: 'Lost', color: 'danger', icon: WifiOff };
  if (isUnstable) return { label: 'Unstable', color: 'accent', icon: SignalLow };
  return { label: 'Good', color: 'success', icon: Signal };
}
