import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, SPACING, useToast } from '../../../components';
import { useServices } from '../../hooks/useServices';
import { useMacros } from '../../hooks/useTextModes';
import { getModeFamily, type TextMode } from '../../services/modes/text/modem';
import { ContactChip } from './ContactChip';
import { describeSendProblem } from './describeSendProblem';

/** The station being worked, a button for each macro, and the way to the macro editor. */
export function MacroBar({ mode }: { mode: TextMode }): ReactNode {
  const { textSender } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const family = getModeFamily(mode);
  const macros = useMacros(family);

  const sendMacro = (text: string): void => {
    const problem = textSender.sendText(mode, text);
    const message = problem && describeSendProblem(family, problem);
    if (message) showToast(message, 'warning');
  };

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      style={styles.bar}
    >
      <ContactChip mode={mode} />
      {macros.map(({ label, text }, index) => (
        <Chip key={index} label={`Send ${label}`} text={label} onPress={() => sendMacro(text)} />
      ))}
      <Chip
        label="Edit macros"
        icon={Pencil}
        color="textSecondary"
        onPress={() => navigation.navigate('Macros', { family })}
      />
    </ScrollView>
  );
}

/** Brings a chip's touch area, which a scroll view clips, to the size of a thumb. */
const TOUCH_MARGIN = 6;

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginBottom: -TOUCH_MARGIN },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: TOUCH_MARGIN },
});
