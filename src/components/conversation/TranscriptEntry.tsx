import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Column, ProgressBar, Row, Text } from '../../../components';
import { useServices } from '../../hooks/useServices';
import { formatUtcTime } from '../../services/logbook/utcTime';
import type { ConversationEntry, SendStatus } from '../../services/modes/text/Conversation';
import { getModeFamily, type TextMode } from '../../services/modes/text/modem';
import { ReceivedEntry } from './ReceivedEntry';
import { TranscriptSpan } from './TranscriptSpan';

const STATUS_LABELS: Record<SendStatus, string> = {
  queued: 'You · queued',
  sending: 'You · sending',
  sent: 'You',
  stopped: 'You · stopped',
};

interface EntryProps {
  mode: TextMode;
  entry: ConversationEntry;
}

export const TranscriptEntry = memo(function TranscriptEntry({
  mode,
  entry,
  isReceiving,
}: EntryProps & { isReceiving: boolean }): ReactNode {
  const { startEpochMs, sendStatus, text } = entry;
  const time = formatUtcTime(startEpochMs).slice(0, 'HH:MM'.length);
  const heading = (
    <Text variant="label" color="textSecondary" isMono>
      {sendStatus ? `${time} · ${STATUS_LABELS[sendStatus]}` : time}
    </Text>
  );
  if (!sendStatus)
    return <ReceivedEntry mode={mode} heading={heading} text={text} isReceiving={isReceiving} />;
  return (
    <Column gap="xs">
      {heading}
      <SentText mode={mode} entry={entry} />
    </Column>
  );
});

function SentText({ mode, entry: { text, sendStatus, sentLength = 0 } }: EntryProps): ReactNode {
  const conversation = useServices().conversations[getModeFamily(mode)];
  const isStopped = sendStatus === 'stopped';
  return (
    <>
      <TranscriptSpan color="accent">
        {text.slice(0, sentLength)}
        <TranscriptSpan color="textSecondary" style={isStopped && styles.unsent}>
          {text.slice(sentLength)}
        </TranscriptSpan>
      </TranscriptSpan>
      {sendStatus === 'sending' && (
        <ProgressBar label="Sending" fraction={sentLength / text.length} />
      )}
      {isStopped && (
        <Row>
          <Chip label="Copy to send box" onPress={() => conversation.appendToDraft(text)} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ unsent: { textDecorationLine: 'line-through' } });
