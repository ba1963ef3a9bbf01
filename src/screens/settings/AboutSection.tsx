import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListCard, ListRow, Section } from '../../../components';

export function AboutSection(): ReactNode {
  const navigation = useNavigation();
  return (
    <Section title="Fardial">
      <ListCard>
        <ListRow
          label="About"
          description="Version, privacy and licences"
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Section>
  );
}
