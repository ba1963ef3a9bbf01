import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import appConfig from '../../../app.json';
import {
  Column,
  DetailScreen,
  ListCard,
  ListRow,
  RADIUS,
  ScrollContent,
  Section,
  Text,
} from '../../../components';
import type { RootScreenProps } from '../root/routes';

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactNode {
  return (
    <DetailScreen title="About" onBack={navigation.goBack}>
      <ScrollContent>
        <Column align="center">
          <Image source={require('../../../assets/icon.png')} aria-hidden style={styles.icon} />
          <Column gap="none" align="center">
            <Text variant="heading">Fardial</Text>
            <Text color="textSecondary">Version {appConfig.expo.version}</Text>
          </Column>
        </Column>
        <Section title="Privacy">
          <ListCard>
            <ListRow
              icon={ShieldCheck}
              label="Nothing is collected"
              description="Fardial has no account, no server, no analytics and no advertising. Your radios, log and settings stay on this phone and in its backups."
            />
            <ListRow
              icon={KeyRound}
              label="Passwords are locked away"
              description="They are kept in the phone’s secure storage, and each goes only to the radio or service that it belongs to."
            />
            <ListRow
              icon={Mic}
              label="The microphone is on only while you talk"
              description="Your voice goes to your radio and is never recorded."
            />
            <ListRow
              icon={Globe}
              label="You choose every connection"
              description="A cluster node, a lookup service or a log service hears from Fardial only after you set it up."
            />
          </ListCard>
        </Section>
        <Section title="Legal">
          <ListCard>
            <ListRow
              label="Licences"
              description="The software and data that Fardial is built on"
              onPress={() => navigation.navigate('Licences')}
            />
          </ListCard>
          <Text variant="caption" color="textSecondary">
            Icom is a trademark of Icom Inc., which has no part in Fardial. To transmit, you need an
            amateur radio licence.
          </Text>
        </Section>
      </ScrollContent>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ icon: { width: 88, height: 88, borderRadius: RADIUS.sheet } });
