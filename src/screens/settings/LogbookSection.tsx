import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListCard, ListRow, Section, SwitchRow, useDisclosure } from '../../../components';
import { useForwardingPreferences } from '../../hooks/useLogbook';
import { useServices } from '../../hooks/useServices';
import { useLotwAccount, useQrzStation } from '../../hooks/useUploads';
import { QrzSheet } from '../uploads/QrzSheet';
import { ForwardingSheet } from './ForwardingSheet';

export function LogbookSection(): ReactNode {
  const { logForwarder } = useServices();
  const navigation = useNavigation();
  const { certificate, location } = useLotwAccount();
  const qrzCallsign = useQrzStation()?.callsign;
  const { isEnabled, udpHost, udpPort } = useForwardingPreferences();
  const qrzSheet = useDisclosure();
  const forwardingSheet = useDisclosure();
  return (
    <Section title="Logbook">
      <ListCard>
        <ListRow
          label="Logbook of The World"
          value={(location && certificate?.callsign) ?? 'Not set up'}
          onPress={() => navigation.navigate('LotwSetup')}
        />
        <ListRow label="QRZ Logbook" value={qrzCallsign ?? 'Not set up'} onPress={qrzSheet.open} />
        <SwitchRow
          label="Forward by UDP"
          description="Sends each new QSO to your logging program."
          isOn={isEnabled}
          onChange={(isOn) =>
            udpHost === ''
              ? forwardingSheet.open()
              : logForwarder.preferences.update({ isEnabled: isOn })
          }
        />
        {isEnabled && (
          <ListRow
            label="Forward to"
            value={`${udpHost}:${udpPort}`}
            onPress={forwardingSheet.open}
          />
        )}
      </ListCard>
      {qrzSheet.isOpen && <QrzSheet onClose={qrzSheet.close} />}
      {forwardingSheet.isOpen && <ForwardingSheet onClose={forwardingSheet.close} />}
    </Section>
  );
}
