import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListCard, ListRow, Section } from '../../../components';
import { useCatAddress, useCatState } from '../../hooks/useCat';
import { useMidiDevices } from '../../hooks/useMidi';
import { CAT_STATUSES } from '../cat/CatDiagram';

export function ExternalControlSection(): ReactNode {
  const navigation = useNavigation();
  const { status, clientHost } = useCatState();
  const address = useCatAddress();
  const midiDevices = useMidiDevices();
  return (
    <Section title="External control">
      <ListCard>
        <ListRow
          label="CAT server"
          description={status === 'listening' && address ? address : 'For programs on a computer'}
          value={clientHost ? 'Connected' : CAT_STATUSES[status].text}
          onPress={() => navigation.navigate('Cat')}
        />
        <ListRow
          label="MIDI controller"
          description="Real knobs, faders and buttons"
          value={midiDevices.length > 0 ? 'Connected' : undefined}
          onPress={() => navigation.navigate('Midi')}
        />
      </ListCard>
    </Section>
  );
}
