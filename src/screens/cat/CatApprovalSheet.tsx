import { type ReactNode, useEffect, useState } from 'react';
import { Button, Row, Sheet, Text } from '../../../components';
import { useCatState } from '../../hooks/useCat';
import { useServices } from '../../hooks/useServices';
import { useIsOnAir } from '../../hooks/useTransmit';

const ENABLE_DELAY_MS = 1_000;

/** Asks, on any screen, whether a CAT client at a new address may control the radio. */
export function CatApprovalSheet(): ReactNode {
  const { cat } = useServices();
  const { pendingHost } = useCatState();
  // The sheet would cover the button that ends the transmission.
  const isOnAir = useIsOnAir();
  if (pendingHost === undefined || isOnAir) return null;
  const denyHost = (): void => cat.denyHost(pendingHost);
  return (
    <Sheet
      key={pendingHost}
      title="Allow this computer?"
      subtitle="A program wants to use the CAT server."
      onClose={denyHost}
    >
      <Text variant="heading" color="accent" isMono>
        {pendingHost}
      </Text>
      <Text color="textSecondary">
        On this network, every program at this address gets full control of your radios, until you
        remove it in Settings. Allow it only if it is your own computer.
      </Text>
      <Row>
        <Button label="Don’t allow" variant="secondary" isFlexible onPress={denyHost} />
        <AllowButton onPress={() => cat.approveHost(pendingHost)} />
      </Row>
    </Sheet>
  );
}

/** The sheet opens unasked over PTT and the dial, so a tap meant for them must not approve. */
function AllowButton({ onPress }: { onPress: () => void }): ReactNode {
  const { clock } = useServices().platform;
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => clock.setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS), [clock]);
  return <Button label="Allow" isDisabled={!isEnabled} isFlexible onPress={onPress} />;
}
