import Power from 'lucide-react-native/icons/power';
import type { ReactNode } from 'react';
import { Button, ConfirmSheet, useDisclosure, useToast } from '../../../components';
import { useConnection } from '../../hooks/useConnection';
import { useServices } from '../../hooks/useServices';
import type { RadioProfile } from '../../services/radio/RadioProfile';

export function PowerOffButton({ profile }: { profile: RadioProfile }): ReactNode {
  const { connection } = useServices();
  const showToast = useToast();
  const confirmation = useDisclosure();
  const isAvailable = useConnection(
    (state) => state.link === 'connected' && !state.isUnstable && !state.isDisconnecting,
  );
  const powerOff = async (): Promise<void> => {
    if (await connection.powerOff()) return;
    showToast('The radio didn’t confirm. It may still be on.', 'warning');
  };
  return (
    <>
      <Button
        label="Power off"
        icon={Power}
        variant="secondary"
        isFlexible
        isDisabled={!isAvailable}
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={`Power off ${profile.name}?`}
          message="Fardial can wake it again only if its Power OFF Setting is Standby/Shutdown. Otherwise someone has to switch it on by hand."
          confirmLabel="Power off"
          isDestructive
          onConfirm={() => void powerOff()}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
