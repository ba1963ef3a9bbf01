import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, SPACING, Tag, Text, Touchable } from '../../../components';
import { useMidiBindings } from '../../hooks/useMidi';
import { useMacros } from '../../hooks/useTextModes';
import { MIDI_ACTIONS, type MidiActionId } from '../../services/midi/midiActions';
import { ACTION_LABELS, formatBinding } from './midiLabels';

/** An action, with a tag for each control that is bound to it. */
export function ActionRow({
  actionId,
  onPress,
}: {
  actionId: MidiActionId;
  onPress: () => void;
}): ReactNode {
  const bindingTexts = useMidiBindings(actionId).map(formatBinding);
  const macro = useMacros('cw').find((_, index) => index === MIDI_ACTIONS[actionId].macroIndex);
  const label = macro ? `${ACTION_LABELS[actionId]} · ${macro.label}` : ACTION_LABELS[actionId];
  return (
    <Touchable
      label={`${label}: ${bindingTexts.join('; ') || 'Learn'}`}
      onPress={onPress}
      style={styles.row}
    >
      <Column gap="none" style={styles.label}>
        <Text>{ACTION_LABELS[actionId]}</Text>
        {macro && (
          <Text variant="caption" color="textSecondary">
            {macro.label}
          </Text>
        )}
      </Column>
      <Row gap="xs" justify="flex-end" isFlexible isWrapping>
        {bindingTexts.length === 0 && <Text color="textSecondary">Learn</Text>}
        {bindingTexts.map((text, index) => (
          <Tag key={index} text={text} color="accent" />
        ))}
      </Row>
      <Icon glyph={ChevronRight} color="textSecondary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: { maxWidth: '60%' },
});
