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
import { useCatPreferences, useCatState, useLocalAddress } from '../../hooks/useCat';
import { useServices } from '../../hooks/useServices';
import type { CatApproval } from '../../services/cat/catPreferences';

export function ApprovedHostsSection(): ReactNode {
  const { cat } = useServices();
  const { approvals } = useCatPreferences();
  const [approvalToRevoke, setApprovalToRevoke] = useState<CatApproval>();
  return (
    <Section title="Allowed computers">
      <ListCard>
        {approvals.length === 0 && <ListRow icon={Laptop} label="None yet" color="textSecondary" />}
        {approvals.map((approval) => (
          <ApprovalRow
            key={`${approval.host} ${approval.localAddress}`}
            approval={approval}
            onRemove={() => setApprovalToRevoke(approval)}
          />
        ))}
      </ListCard>
      <Notice text="CAT has no password, so Fardial asks before a new address may control the radio. It asks again when this phone’s own address changes, as on another network." />
      {approvalToRevoke && (
        <ConfirmSheet
          title={`Remove ${approvalToRevoke.host}?`}
          message="It loses control of the radio, and Fardial asks you again the next time it connects."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => cat.revokeApproval(approvalToRevoke)}
          onClose={() => setApprovalToRevoke(undefined)}
        />
      )}
    </Section>
  );
}

interface ApprovalRowProps {
  approval: CatApproval;
  onRemove: () => void;
}

function ApprovalRow({ approval: { host, localAddress }, onRemove }: ApprovalRowProps): ReactNode {
  const { clientHost } = useCatState();
  const isOnThisNetwork = localAddress === useLocalAddress();
  const statusText = host === clientHost ? 'Connected now' : 'On this network';
  return (
    <Row>
      <Column isFlexible>
        <ListRow
          icon={Laptop}
          label={host}
          description={isOnThisNetwork ? statusText : 'Only on another network'}
        />
      </Column>
      <IconButton
        label={`Remove ${host}`}
        icon={Trash2}
        shape="plain"
        color="textSecondary"
        onPress={onRemove}
      />
    </Row>
  );
}
