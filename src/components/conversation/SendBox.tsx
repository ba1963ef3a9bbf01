import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useState } from 'react';
import { Column, createStyles, Field, IconButton, RADIUS, Row, SPACING } from '../../../components';
import { useServices } from '../../hooks/useServices';
import { useConversation, useTextSender } from '../../hooks/useTextModes';
import {
  findUnsendableCharacters,
  MAX_MESSAGE_LENGTH,
} from '../../services/modes/text/messageText';
import { getModeFamily, type TextMode } from '../../services/modes/text/modem';
import type { SendProblem } from '../../services/modes/text/TextSender';
import { describeSendProblem } from './describeSendProblem';
import { StopButton } from './StopButton';

/** hasStop adds a Stop button during a transmission, for when the keyboard covers the usual one. */
export function SendBox({ mode, hasStop }: { mode: TextMode; hasStop: boolean }): ReactNode {
  const styles = useStyles();
  const { conversations, textSender } = useServices();
  const family = getModeFamily(mode);
  const draft = useConversation(family, (state) => state.draft);
  const { isSending } = useTextSender();
  const [sendProblem, setSendProblem] = useState<SendProblem>();
  const characters = findUnsendableCharacters(family, draft);
  const problem: SendProblem | undefined =
    characters.length > 0 ? { type: 'unsendableCharacters', characters } : sendProblem;

  const canSend = draft.trim() !== '' && characters.length === 0;

  const handleChange = (text: string): void => {
    conversations[family].setDraft(text);
    setSendProblem(undefined);
  };
  const sendDraft = (): void => {
    const result = textSender.sendText(mode, draft);
    if (result) setSendProblem(result);
    else handleChange('');
  };

  return (
    <Row align="flex-start" style={styles.row}>
      <Column isFlexible>
        <Field
          label="Text to send"
          isLabelHidden
          placeholder="Type to send"
          isMono={draft !== ''}
          autoCapitalize={family === 'psk' ? 'none' : 'characters'}
          autoComplete="off"
          enterKeyHint="send"
          submitBehavior="submit"
          maxLength={MAX_MESSAGE_LENGTH}
          value={draft}
          error={problem && describeSendProblem(family, problem)}
          onChangeText={handleChange}
          onSubmitEditing={sendDraft}
        />
      </Column>
      {hasStop && isSending && <StopButton />}
      <IconButton
        label="Send"
        icon={ArrowUp}
        color={canSend ? 'onPrimaryFill' : 'text'}
        isDisabled={!canSend}
        onPress={sendDraft}
        style={[styles.sendButton, canSend && styles.enabled]}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingHorizontal: SPACING.lg },
  sendButton: {
    width: 46,
    height: 46,
    borderRadius: RADIUS.field,
    backgroundColor: colors.border,
  },
  enabled: { backgroundColor: colors.primaryFill },
}));
