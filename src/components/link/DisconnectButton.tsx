import type { ReactNode } from 'react';
import { Button, ConfirmSheet, useDisclosure } from '../../../components';
import { useConnection } from '../../hooks/useConnection';
import { useServices } from '../../hooks/useServices';
import { useRecoveryRecord } from '../../hooks/useTransmit';

interface DisconnectButtonProps {
  variant: 'secondary' | 'destructive';
  isFlexible?: boolean;
}

/** Warns first when the radio may still be transmitting. */
export function DisconnectButton(props: DisconnectButtonProps): ReactNode {
  const { connection } = useServices();
  const isDisconnecting = useConnection((state) => state.isDisconnecting);
  const isReleasePending = useRecoveryRecord(
    useConnection((state) => state.profile?.id),
  )?.isReleasePending;
  const warning = useDisclosure();
  const disconnect = (): void => void connection.disconnect();
  return (
    <>
      <Button
        {...props}
        label="Disconnect"
        isBusy={isDisconnecting}
        onPress={isReleasePending ? warning.open : disconnect}
      />
      {warning.isOpen && (
        <ConfirmSheet
          title="The radio may still be transmitting"
          message="It hasn’t confirmed the PTT release. If you disconnect, only its own 3-minute time-out or your next connection can stop it."
          cancelLabel="Keep trying"
          confirmLabel="Disconnect anyway"
          isDestructive
          onConfirm={disconnect}
          onClose={warning.close}
        />
      )}
    </>
  );
}
