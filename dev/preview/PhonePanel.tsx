import type { ReactNode } from 'react';
import { ListCard, ListRow, Section } from '../../components';
import type { Preview } from './createPreview';
import { FaultSwitch } from './FaultSwitch';

export function PhonePanel({ preview }: { preview: Preview }): ReactNode {
  const { audioDevice, keyValueStore, lifecycle, permissions } = preview.platform;
  return (
    <Section title="Phone">
      <ListCard>
        <FaultSwitch
          label="In the background"
          onChange={(isOn) => lifecycle.setState(isOn ? 'background' : 'active')}
        />
        <FaultSwitch
          label="Microphone refused"
          onChange={(isOn) => Object.assign(permissions, { isMicrophoneGranted: !isOn })}
        />
        <FaultSwitch
          label="Local network refused"
          onChange={(isOn) => Object.assign(permissions, { isLocalNetworkGranted: !isOn })}
        />
        <FaultSwitch
          label="Storage full"
          onChange={(isFull) => Object.assign(keyValueStore, { isFull })}
        />
        <ListRow
          label="Interrupt the audio"
          onPress={() => audioDevice.interruptionEmitter.emit()}
        />
      </ListCard>
    </Section>
  );
}
