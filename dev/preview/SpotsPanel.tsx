import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ListCard, ListRow, Section } from '../../components';
import { FAKE_CALLBOOK_LOGIN } from '../spots/FakeCallbooks';
import { FAKE_NODE_ENDPOINT } from '../spots/FakeClusterNode';
import { SAMPLE_STATIONS } from '../spots/sampleStations';
import type { Preview } from './createPreview';
import { FaultSwitch } from './FaultSwitch';

export function SpotsPanel({ preview }: { preview: Preview }): ReactNode {
  const { fakeCallbooks, fakeClusterNode } = preview;
  const { notifications } = preview.platform;
  const tray = useStore(notifications.tray);
  return (
    <Section title="Cluster and lookup">
      <ListCard>
        <ListRow
          label="Node"
          description={`${FAKE_NODE_ENDPOINT.host}, port ${FAKE_NODE_ENDPOINT.port}`}
        />
        <ListRow
          label="QRZ and HamQTH login"
          description={`${FAKE_CALLBOOK_LOGIN.username}, password ${FAKE_CALLBOOK_LOGIN.password}`}
        />
        <ListRow
          label={`Spot ${SAMPLE_STATIONS[0].call}`}
          onPress={() => fakeClusterNode.announceSpot(SAMPLE_STATIONS[0])}
        />
        <ListRow
          label="Drop the cluster connection"
          onPress={() => fakeClusterNode.dropClients()}
        />
        <ListRow label="Log in from elsewhere" onPress={() => fakeClusterNode.replaceSession()} />
        <FaultSwitch
          label="Node refuses the login"
          onChange={(isLoginRefused) => Object.assign(fakeClusterNode, { isLoginRefused })}
        />
        <FaultSwitch
          label="Lookup refuses the login"
          onChange={(isLoginRefused) =>
            Object.assign(fakeCallbooks, { isLoginRefused }).expireSessions()
          }
        />
        <FaultSwitch
          label="Notifications refused"
          onChange={(isOn) => Object.assign(notifications, { isGranted: !isOn })}
        />
        {tray.map(({ id, title, body }) => (
          <ListRow
            key={id}
            label={`Notification: ${title}`}
            description={body}
            onPress={() => notifications.tapNotification(id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
