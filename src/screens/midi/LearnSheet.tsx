import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Column,
  ConfirmSheet,
  IconButton,
  ListRow,
  Notice,
  Row,
  SectionTitle,
  Sheet,
  type SheetProps,
  useToast,
} from '../../../components';
import { useMidiBindings, useMidiLearner } from '../../hooks/useMidi';
import { useServices } from '../../hooks/useServices';
import { isButtonAction, type MidiActionId } from '../../services/midi/midiActions';
import type { MidiBinding } from '../../services/midi/MidiBinding';
import type { LearnProblem } from '../../services/midi/MidiLearner';
import { BindingOptions } from './BindingOptions';
import { ControlMonitor } from './ControlMonitor';
import {
  ACTION_LABELS,
  ENCODINGS,
  formatBinding,
  formatControl,
  formatControlSource,
} from './midiLabels';

const PROBLEM_MESSAGES: Record<LearnProblem, string> = {
  notButton: 'That is a knob or a fader. This action needs a button.',
  notReleased: 'Now let the button go. PTT needs a button that reports its release.',
};

export function LearnSheet({
  actionId,
  onClose,
}: SheetProps & { actionId: MidiActionId }): ReactNode {
  const { midi } = useServices();
  const showToast = useToast();
  const savedBindings = useMidiBindings(actionId);
  const { learner, binding, value, problem } = useMidiLearner(actionId);
  const [bindingToRemove, setBindingToRemove] = useState<MidiBinding>();
  const actionLabel = ACTION_LABELS[actionId];
  const currentActionId = binding && midi.findBinding(binding.control)?.actionId;
  const hasConflict = currentActionId !== undefined && currentActionId !== actionId;

  const applyChange = (change: () => void, message: string): void => {
    try {
      change();
      showToast(message);
      onClose();
    } catch {
      showToast('Couldn’t save. The phone’s storage may be full.', 'error');
    }
  };

  return (
    <Sheet
      title={actionLabel}
      subtitle="The radio ignores your controller meanwhile."
      onClose={onClose}
    >
      <ControlMonitor actionId={actionId} binding={binding} value={value} />
      {binding && (
        <>
          {!isButtonAction(actionId) && <BindingOptions binding={binding} learner={learner} />}
          {problem && <Notice severity="warning" text={PROBLEM_MESSAGES[problem]} />}
          {hasConflict && !problem && (
            <Notice
              severity="warning"
              text={`This control is assigned to ${ACTION_LABELS[currentActionId]}. Reassign moves it to ${actionLabel}.`}
            />
          )}
          <Row>
            <Button
              label="Start again"
              variant="secondary"
              isFlexible
              onPress={() => learner.clearRecordings()}
            />
            <Button
              label={hasConflict ? 'Reassign' : 'Assign'}
              isDisabled={problem !== undefined}
              isFlexible
              onPress={() =>
                applyChange(() => midi.saveBinding(binding), `${actionLabel} assigned`)
              }
            />
          </Row>
        </>
      )}
      {!binding && savedBindings.length > 0 && (
        <SavedBindings bindings={savedBindings} onRemove={setBindingToRemove} />
      )}
      {bindingToRemove && (
        <ConfirmSheet
          title={`Remove ${formatControl(bindingToRemove.control)}?`}
          message={`It will no longer operate ${actionLabel}.`}
          confirmLabel="Remove"
          isDestructive
          onConfirm={() =>
            applyChange(() => midi.removeBinding(bindingToRemove.control), 'Control removed')
          }
          onClose={() => setBindingToRemove(undefined)}
        />
      )}
    </Sheet>
  );
}

interface SavedBindingsProps {
  bindings: readonly MidiBinding[];
  onRemove: (binding: MidiBinding) => void;
}

function SavedBindings({ bindings, onRemove }: SavedBindingsProps): ReactNode {
  return (
    <Column gap="none">
      <SectionTitle title="Assigned" />
      {bindings.map((binding, index) => (
        <Row key={index}>
          <Column isFlexible>
            <ListRow
              icon={ENCODINGS[binding.encoding].icon}
              label={formatBinding(binding)}
              description={formatControlSource(binding.control)}
            />
          </Column>
          <IconButton
            label={`Remove ${formatControl(binding.control)}`}
            icon={Trash2}
            shape="plain"
            color="textSecondary"
            onPress={() => onRemove(binding)}
          />
        </Row>
      ))}
    </Column>
  );
}
