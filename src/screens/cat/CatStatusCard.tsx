import type { ReactNode } from 'react';
import { Button, Card, Column, Divider, Notice, Text } from '../../../components';
import { useCatAddress, useCatPreferences, useCatState } from '../../hooks/useCat';
import { useHasSession } from '../../hooks/useConnection';
import { CatDiagram } from './CatDiagram';

export function CatStatusCard({ onChangePort }: { onChangePort: () => void }): ReactNode {
  const { status } = useCatState();
  const { catPort } = useCatPreferences();
  return (
    <Card>
      <CatDiagram />
      {status !== 'off' && <Divider />}
      {status === 'listening' && <ListeningDetails />}
      {status === 'portInUse' && (
        <>
          <Notice
            severity="error"
            text={`Another app on this phone uses port ${catPort}. Close it, or choose another port.`}
          />
          <Button label="Change port" isCompact onPress={onChangePort} />
        </>
      )}
    </Card>
  );
}

function ListeningDetails(): ReactNode {
  const { refusedHost } = useCatState();
  const address = useCatAddress();
  const hasSession = useHasSession();
  return (
    <>
      {address === undefined ? (
        <Notice
          severity="warning"
          text="This phone isn’t on Wi-Fi. Join the computer’s network to get an address."
        />
      ) : (
        <Column gap="none" align="center">
          <Text variant="caption" color="textSecondary">
            Address to type
          </Text>
          <Text variant="heading" color="accent" isMono selectable>
            {address}
          </Text>
        </Column>
      )}
      {refusedHost !== undefined && (
        <Notice
          severity="warning"
          text={`A second program, at ${refusedHost}, was refused. Only one can connect at a time.`}
        />
      )}
      {!hasSession && <Notice text="Programs get an error until you connect a radio." />}
    </>
  );
}
