import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { IconButton } from '../../components';
import { usePendingCall } from '../hooks/useQuickLog';
import { useServices } from '../hooks/useServices';

export function QuickLogButton({
  shape = 'square',
}: {
  shape?: 'square' | 'round' | 'plain';
}): ReactNode {
  const { quickLog } = useServices();
  const pendingCall = usePendingCall();
  return (
    <IconButton
      label="Log QSO"
      accessibilityHint={pendingCall && `Filled in for ${pendingCall}`}
      icon={SquarePen}
      color={pendingCall ? 'accent' : 'text'}
      shape={shape}
      onPress={() => quickLog.open()}
    />
  );
}
