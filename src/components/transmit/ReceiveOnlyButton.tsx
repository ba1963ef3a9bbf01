import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { Button, Row, Sheet, Text, useDisclosure } from '../../../components';
import { useServices } from '../../hooks/useServices';

/** Takes the place of PTT while the microphone permission is refused. */
export function ReceiveOnlyButton(): ReactNode {
  const { platform, voice } = useServices();
  const guidance = useDisclosure();
  const requestMicrophone = (): void => void voice.requestMicrophone().then(guidance.open);
  const openSettings = (): void => {
    guidance.close();
    platform.permissions.openSystemSettings();
  };
  return (
    <>
      <Button
        label="Receive only"
        icon={MicOff}
        variant="secondary"
        isFlexible
        onPress={requestMicrophone}
      />
      {guidance.isOpen && (
        <Sheet title="The microphone is off" onClose={guidance.close}>
          <Text color="textSecondary">
            You can listen, but not talk. Allow Microphone for Fardial in the phone’s settings, then
            tap “Receive only” again.
          </Text>
          <Row>
            <Button label="Not now" variant="secondary" isFlexible onPress={guidance.close} />
            <Button label="Open settings" isFlexible onPress={openSettings} />
          </Row>
        </Sheet>
      )}
    </>
  );
}
