import type { ReactNode } from 'react';
import {
  DetailScreen,
  ListCard,
  ListRow,
  Notice,
  ScrollContent,
  Section,
  SwitchRow,
  useDisclosure,
} from '../../../components';
import { useCatAddress, useCatPreferences } from '../../hooks/useCat';
import { useRadioModel } from '../../hooks/useConnection';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../root/routes';
import { ApprovedHostsSection } from './ApprovedHostsSection';
import { CatPortSheet } from './CatPortSheet';
import { CatStatusCard } from './CatStatusCard';

export function CatScreen({ navigation }: RootScreenProps<'Cat'>): ReactNode {
  const { cat } = useServices();
  const { catEnabled, catPort } = useCatPreferences();
  const address = useCatAddress();
  const model = useRadioModel();
  const isReceiver = model !== undefined && !model.transmitter;
  const portSheet = useDisclosure();
  return (
    <DetailScreen title="CAT server" onBack={navigation.goBack}>
      <ScrollContent>
        <ListCard>
          <SwitchRow
            label="CAT server"
            description="Lets a logger, WSJT-X or fldigi on a computer control the radio."
            isOn={catEnabled}
            onChange={(isOn) => cat.preferences.update({ catEnabled: isOn })}
          />
          <ListRow label="Port" value={String(catPort)} onPress={portSheet.open} />
        </ListCard>
        <CatStatusCard onChangePort={portSheet.open} />
        <Section title="In the program, choose">
          <ListCard>
            <ListRow label="Rig" value="Hamlib NET rigctl" />
            {address !== undefined && <ListRow label="Network server" value={address} />}
            {!isReceiver && <ListRow label="PTT method" value="CAT" />}
          </ListCard>
          <Notice
            text={
              isReceiver
                ? 'CAT carries no audio.'
                : 'CAT carries no audio. Its PTT never opens the phone’s microphone: the radio transmits from its own modulation input.'
            }
          />
        </Section>
        <ApprovedHostsSection />
      </ScrollContent>
      {portSheet.isOpen && <CatPortSheet onClose={portSheet.close} />}
    </DetailScreen>
  );
}
