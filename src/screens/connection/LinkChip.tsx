import type { ReactNode } from 'react';
import { Chip, useDisclosure } from '../../../components';
import { useLinkStatus } from '../../components/link/useLinkStatus';
import { useConnection } from '../../hooks/useConnection';
import { ConnectionSheet } from './ConnectionSheet';

export function LinkChip(): ReactNode {
  const sheet = useDisclosure();
  const { label, color, icon } = useLinkStatus();
  const roundTripMs = useConnection((state) => state.roundTripMs);
  const text = label === 'Good' && roundTripMs !== undefined ? `${roundTripMs} ms` : label;
  return (
    <>
      <Chip
        label={`Connection: ${label}`}
        text={text}
        icon={icon}
        color={color}
        onPress={sheet.open}
      />
      {sheet.isOpen && <ConnectionSheet onClose={sheet.close} />}
    </>
  );
}
