import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { Button } from '../../../components';
import { useServices } from '../../hooks/useServices';
import { useTextSender } from '../../hooks/useTextModes';
import { useIsOnAir } from '../../hooks/useTransmit';

export function StopButton(): ReactNode {
  const { transmit } = useServices();
  const isOnAir = useIsOnAir();
  const isActive = useTextSender().isSending || isOnAir;
  return (
    <Button
      label="Stop"
      icon={Square}
      variant={isActive ? 'danger' : 'destructive'}
      isCompact
      isDisabled={!isActive}
      onPress={() => transmit.stop('stopped')}
    />
  );
}
