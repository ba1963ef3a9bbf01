import type { ReactNode } from 'react';
import { Sheet, type SheetProps, Tag, Tile } from '../../../components';
import { DisconnectButton } from '../../components/link/DisconnectButton';
import { useLinkStatus } from '../../components/link/useLinkStatus';
import { useConnection } from '../../hooks/useConnection';

export function ConnectionSheet({ onClose }: SheetProps): ReactNode {
  const { label, color } = useLinkStatus();
  const host = useConnection((state) => state.profile?.host);
  const roundTripMs = useConnection((state) => state.roundTripMs);
  return (
    <Sheet
      title="Connection"
      subtitle={host}
      accessory={<Tag text={label} color={color} />}
      onClose={onClose}
    >
      {roundTripMs !== undefined && <Tile label="Round trip" value={`${roundTripMs} ms`} />}
      <DisconnectButton variant="destructive" />
    </Sheet>
  );
}
