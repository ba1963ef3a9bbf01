import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactNode } from 'react';
import { Button, Card, Column, Row, Tag, Text, useDisclosure } from '../../../components';
import { useMidiDevices } from '../../hooks/useMidi';
import { useServices } from '../../hooks/useServices';
import { BluetoothSheet } from './BluetoothSheet';
import { ControllerDrawing } from './ControllerDrawing';

export function DevicesCard(): ReactNode {
  const { bluetooth } = useServices().platform.midi;
  const devices = useMidiDevices();
  const sheet = useDisclosure();
  const isConnected = devices.length > 0;
  return (
    <Card>
      <Row gap="lg">
        <ControllerDrawing isConnected={isConnected} />
        <Column gap="xs" align="flex-start" aria-live="polite" isFlexible>
          <Text variant="subheading">
            {isConnected ? devices.map(({ name }) => name).join(', ') : 'No controller'}
          </Text>
          {isConnected && <Tag text="Connected" color="success" />}
          <Text variant="caption" color="textSecondary">
            {isConnected
              ? 'Choose an action below, then move a control.'
              : 'Plug one in by USB, or connect one by Bluetooth.'}
          </Text>
        </Column>
      </Row>
      <Button
        label="Connect by Bluetooth"
        icon={Bluetooth}
        variant="secondary"
        isCompact
        onPress={bluetooth.type === 'picker' ? bluetooth.showPicker : sheet.open}
      />
      {sheet.isOpen && bluetooth.type === 'scanner' && (
        <BluetoothSheet scanner={bluetooth} onClose={sheet.close} />
      )}
    </Card>
  );
}
