import type { ReactNode } from 'react';
import { ListCard, ListRow, Section, useDisclosure } from '../../../components';
import { LookupAccountSheet } from '../../components/LookupAccountSheet';
import { useLookupAccount } from '../../hooks/useLookup';

export function LookupSection(): ReactNode {
  const { callbookName, username } = useLookupAccount();
  const sheet = useDisclosure();
  return (
    <Section title="Callsign lookup">
      <ListCard>
        <ListRow
          label="Lookup service"
          description={
            callbookName ? `Signed in as ${username}` : 'Names and grids from QRZ or HamQTH'
          }
          value={callbookName ?? 'Not set'}
          onPress={sheet.open}
        />
      </ListCard>
      {sheet.isOpen && <LookupAccountSheet onClose={sheet.close} />}
    </Section>
  );
}
