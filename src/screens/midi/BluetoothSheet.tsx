import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactNode } from 'react';
import {
  Button,
  Column,
  ListRow,
  Notice,
  Row,
  Sheet,
  type SheetProps,
  Spinner,
  Text,
  useToast,
} from '../../../components';
import { useBluetoothSearch } from '../../hooks/useMidi';
import { useServices } from '../../hooks/useServices';
import { useSubscription } from '../../hooks/useSubscription';
import type { BluetoothProblem } from '../../services/midi/BluetoothSearch';
import type { BluetoothScanner } from '../../services/platform/MidiHost';

const PROBLEM_MESSAGES: Record<BluetoothProblem, string> = {
  permissionDenied:
    'Allow Nearby devices for Fardial in the phone’s settings. Up to Android 11, allow Location.',
  poweredOff: 'Bluetooth is off. Switch it on, then search again.',
  connectTimeout:
    'The controller didn’t answer. Disconnect it from other devices and bring it closer.',
};

export function BluetoothSheet({
  scanner,
  onClose,
}: SheetProps & { scanner: BluetoothScanner }): ReactNode {
  const { midi, permissions } = useServices().platform;
  const { search, results, connectingAddress, problem } = useBluetoothSearch(scanner);
  const showToast = useToast();
  useSubscription(midi.onAttach, ({ name }) => {
    showToast(`${name} connected`);
    onClose();
  });
  return (
    <Sheet
      title="Bluetooth controllers"
      subtitle="Switch the controller on and put it in pairing mode."
      onClose={onClose}
    >
      {results.length > 0 && (
        <Column gap="none">
          {results.map(({ address, name }) => (
            <ListRow
              key={address}
              icon={Bluetooth}
              label={name}
              value={address === connectingAddress ? 'Connecting…' : 'Connect'}
              onPress={() => search.connectDevice(address)}
            />
          ))}
        </Column>
      )}
      {problem ? (
        <>
          <Notice severity="error" text={PROBLEM_MESSAGES[problem]} />
          <Row>
            {problem === 'permissionDenied' && (
              <Button
                label="Open settings"
                variant="secondary"
                isFlexible
                onPress={() => permissions.openSystemSettings()}
              />
            )}
            <Button label="Search again" isFlexible onPress={() => search.startScan()} />
          </Row>
        </>
      ) : (
        <Row gap="md">
          <Spinner />
          <Text color="textSecondary">Searching…</Text>
        </Row>
      )}
    </Sheet>
  );
}
