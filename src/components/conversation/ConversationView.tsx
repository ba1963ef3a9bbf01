import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Column, Row, SPACING } from '../../../components';
import { useHasTransmitter } from '../../hooks/useConnection';
import { useRadioState } from '../../hooks/useRadioState';
import { useConversation, useTextSender } from '../../hooks/useTextModes';
import { getModeFamily, type TextMode } from '../../services/modes/text/modem';
import { canSendIn } from '../../services/modes/text/signalTuning';
import { ContactChip } from './ContactChip';
import { DecoderStatusRow } from './DecoderStatusRow';
import { EmptyTranscript } from './EmptyTranscript';
import { KeyboardAvoidingPane } from './KeyboardAvoidingPane';
import { MacroBar } from './MacroBar';
import { RadioModePrompt } from './RadioModePrompt';
import { SendBox } from './SendBox';
import { StopButton } from './StopButton';
import { Transcript } from './Transcript';

interface ConversationViewProps {
  mode: TextMode;
  /** Replaces the chip that tunes to the centre of activity. */
  tuningAction?: ReactNode;
  /** The mode's own controls, for the bottom row. */
  children: ReactNode;
}

/** The received and sent text of CW, RTTY or PSK, with the macros and the send box. */
export function ConversationView({
  mode,
  tuningAction,
  children,
}: ConversationViewProps): ReactNode {
  const family = getModeFamily(mode);
  const hasTransmitter = useHasTransmitter();
  const isTyping = useKeyboardState((state) => state.isVisible);
  const isEmpty = useConversation(family, ({ entries }) => entries.length === 0);
  const isRadioModeSet = useRadioState((state) => canSendIn(family, state.mode));
  const canSend = useTextSender().isSending || isRadioModeSet;
  return (
    <KeyboardAvoidingPane>
      {!isTyping && (
        <DecoderStatusRow family={family} isEmpty={isEmpty} tuningAction={tuningAction} />
      )}
      <Column isFlexible>
        {isEmpty ? <EmptyTranscript mode={mode} /> : <Transcript mode={mode} />}
      </Column>
      <Column style={styles.composer}>
        {hasTransmitter && !canSend && !isEmpty && (
          <Row style={styles.controls}>
            <ContactChip mode={mode} />
          </Row>
        )}
        {hasTransmitter &&
          (canSend ? <MacroBar mode={mode} /> : <RadioModePrompt family={family} />)}
        {hasTransmitter && canSend && <SendBox mode={mode} hasStop={isTyping} />}
        {!isTyping && (
          <Row style={styles.controls}>
            <Row isFlexible isWrapping>
              {!hasTransmitter && <ContactChip mode={mode} />}
              {children}
            </Row>
            {hasTransmitter && <StopButton />}
          </Row>
        )}
      </Column>
    </KeyboardAvoidingPane>
  );
}

const styles = StyleSheet.create({
  composer: { paddingBottom: SPACING.sm },
  controls: { paddingHorizontal: SPACING.lg },
});
