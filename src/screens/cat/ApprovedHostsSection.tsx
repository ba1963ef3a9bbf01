import Laptop from 'lucide-react-native/icons/laptop';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import {
  Column,
  ConfirmSheet,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  Row,
  Section,
} from '../../../components';
import { useCatPreferences, useCatState } from '../../hooks/useCat';
import { useServices } from '../../hooks/useServices';

export function ApprovedHostsSection(): ReactNode {
  const { cat } = useServices();
  const { approvedHosts } = useCatPreferences();
  const { clientHost } = useCatState();
  const [hostToRevoke, setHostToRevoke] = useState<string>();
  return (
    <Section title="Allowed computers">
      <ListCard>
        {approvedHosts.length === 0 && (
          <ListRow icon={Laptop} label="None yet" color="textSecondary" />
        )}
        {approvedHosts.map((host) => (
          <Row key={host}>
            <Column isFlexible>
              <ListRow
                icon={Laptop}
                label={host}
                description={host === clientHost ? 'Connected now' : undefined}
              />
            </Column>
            <IconButton
              label={`Remove ${host}`}
              icon={Trash2}
              shape="plain"
              color="textSecondary"
              onPress={() => setHostToRevoke(host)}
            />
          </Row>
        ))}
      </ListCard>
      <Notice text="CAT has no password, so Fardial asks before a new address may control the radio. Switch the server off on networks that you don’t trust." />
      {hostToRevoke !== undefined && (
        <ConfirmSheet
          title={`Remove ${hostToRevoke}?`}
          message="It is disconnected, and Fardial asks you again the next time it connects."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => cat.revokeHost(hostToRevoke)}
          onClose={() => setHostToRevoke(undefined)}
        />
      )}
    </Section>
  );
}
