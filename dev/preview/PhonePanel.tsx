import type { ReactNode } from 'react';
import { ListCard, ListRow, Section } from '../../components';
import type { Preview } from './createPreview';
import { FaultSwitch } from './FaultSwitch';

export function PhonePanel({ preview }: { preview: Preview }): ReactNode {
  const { audioDevice, database, files, internet, keyValueStore, lifecycle, permissions } =
    preview.platform;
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
          onChange={(isFull) =>
            [keyValueStore, database, files].forEach((store) => Object.assign(store, { isFull }))
          }
        />
        <FaultSwitch
          label="No Internet"
          onChange={(isOn) => internet.status.setState({ isOnline: !isOn })}
        />
        <ListRow
          label="Interrupt the audio"
          onPress={() => audioDevice.interruptionEmitter.emit()}
        />
      </ListCard>
    </Section>
  );
}
