import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { type ReactNode, useEffect, useState } from 'react';
import { DetailScreen, EmptyState, ListCard, ScrollContent, Section } from '../../../components';
import { useRadioModel } from '../../hooks/useConnection';
import { useCwMacroActionIds } from '../../hooks/useMidi';
import { useServices } from '../../hooks/useServices';
import { isActionAvailable, type MidiActionId } from '../../services/midi/midiActions';
import type { RootScreenProps } from '../root/routes';
import { ActionRow } from './ActionRow';
import { DevicesCard } from './DevicesCard';
import { LearnSheet } from './LearnSheet';
import { ACTION_GROUPS } from './midiLabels';

export function MidiScreen({ navigation }: RootScreenProps<'Midi'>): ReactNode {
  const { midi, platform } = useServices();
  const [learnedActionId, setLearnedActionId] = useState<MidiActionId>();
  const macroActionIds = useCwMacroActionIds();
  useEffect(() => midi.openDevices(), [midi]);
  return (
    <DetailScreen title="MIDI controller" onBack={navigation.goBack}>
      {platform.midi.isSupported ? (
        <ScrollContent>
          <DevicesCard />
          {ACTION_GROUPS.map((group) => (
            <ActionSection key={group.title} {...group} onSelect={setLearnedActionId} />
          ))}
          <ActionSection
            title="CW macros"
            actionIds={macroActionIds}
            onSelect={setLearnedActionId}
          />
        </ScrollContent>
      ) : (
        <EmptyState
          icon={SlidersVertical}
          title="No MIDI on this phone"
          message="Its maker has left Android’s MIDI support out, so no app can use a controller."
        />
      )}
      {learnedActionId && (
        <LearnSheet
          key={learnedActionId}
          actionId={learnedActionId}
          onClose={() => setLearnedActionId(undefined)}
        />
      )}
    </DetailScreen>
  );
}

interface ActionSectionProps {
  title: string;
  actionIds: readonly MidiActionId[];
  onSelect: (actionId: MidiActionId) => void;
}

function ActionSection({ title, actionIds, onSelect }: ActionSectionProps): ReactNode {
  const model = useRadioModel();
  const availableIds = actionIds.filter((actionId) => isActionAvailable(actionId, model));
  if (availableIds.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {availableIds.map((actionId) => (
          <ActionRow key={actionId} actionId={actionId} onPress={() => onSelect(actionId)} />
        ))}
      </ListCard>
    </Section>
  );
}
