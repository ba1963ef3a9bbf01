import type { ReactNode } from 'react';
import { Button, Column, Row, Text, useDisclosure } from '../../../components';
import { StationSheet } from '../../components/StationSheet';

export function LocatorPrompt({
  buttonVariant,
}: {
  buttonVariant: 'primary' | 'secondary';
}): ReactNode {
  const stationSheet = useDisclosure();
  return (
    <Row gap="md">
      <Column gap="none" isFlexible>
        <Text weight="semibold">Where is your station?</Text>
        <Text variant="caption" color="textSecondary">
          Headings and distances start from your locator.
        </Text>
      </Column>
      <Button label="Set locator" variant={buttonVariant} isCompact onPress={stationSheet.open} />
      {stationSheet.isOpen && <StationSheet onClose={stationSheet.close} />}
    </Row>
  );
}
