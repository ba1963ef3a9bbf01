import { memo, type ReactNode } from 'react';
import {
  Chip,
  Column,
  createStyles,
  ProgressBar,
  Row,
  Text,
  type TextProps,
  useToast,
} from '../../../components';
import { useOpenLookup } from '../../hooks/useOpenLookup';
import { useServices } from '../../hooks/useServices';
import { useStation } from '../../hooks/useSettings';
import { formatUtcTime } from '../../services/logbook/utcTime';
import type { ConversationEntry, SendStatus } from '../../services/modes/text/Conversation';
import { getModeFamily, type TextMode } from '../../services/modes/text/modem';
import { getLogValue, splitTokens } from '../../services/modes/text/splitTokens';
import { spellCallsign } from '../Callsign';

const STATUS_LABELS: Record<SendStatus, string> = {
  queued: 'You · queued',
  sending: 'You · sending',
  sent: 'You',
  stopped: 'You · stopped',
};
const FIELD_LABELS = { call: 'Callsign', rstRcvd: 'Report', grid: 'Locator' };

interface EntryProps {
  mode: TextMode;
  entry: ConversationEntry;
  isReceiving: boolean;
}

export const TranscriptEntry = memo(function TranscriptEntry(props: EntryProps): ReactNode {
  const { startEpochMs, sendStatus } = props.entry;
  const time = formatUtcTime(startEpochMs).slice(0, 'HH:MM'.length);
  return (
    <Column gap="xs">
      <Text variant="label" color="textSecondary" isMono>
        {sendStatus ? `${time} · ${STATUS_LABELS[sendStatus]}` : time}
      </Text>
      {sendStatus ? <SentText {...props} /> : <ReceivedText {...props} />}
    </Column>
  );
});

function Span({ style, ...props }: TextProps): ReactNode {
  return <Text isMono {...props} style={[useStyles().span, style]} />;
}

function ReceivedText({ mode, entry, isReceiving }: EntryProps): ReactNode {
  const styles = useStyles();
  const { quickLog, textReceiver } = useServices();
  const { callsign } = useStation();
  const openLookup = useOpenLookup();
  const showToast = useToast();
  return (
    <Span>
      {splitTokens(entry.text.trimEnd()).map((token, index) => {
        const value = getLogValue(token);
        const { logField } = token;
        if (!logField || value === callsign) return token.text;
        const fieldLabel = FIELD_LABELS[logField];
        const handlePress = (): void => {
          if (value === quickLog.store.getState().pendingEntry.call) return openLookup(value);
          quickLog.prefill({ ...textReceiver.getLogFields(mode), [logField]: value });
          const hint = logField === 'call' ? ' Tap it again to look it up.' : '';
          showToast(`${fieldLabel} ${value} is in the log form.${hint}`);
        };
        return (
          <Span
            key={index}
            role="link"
            aria-label={`${fieldLabel} ${spellCallsign(value)}`}
            weight="bold"
            color="info"
            onPress={handlePress}
          >
            {token.text}
          </Span>
        );
      })}
      {isReceiving && (
        <Span aria-hidden style={styles.cursor}>
          {'\u00a0'}
        </Span>
      )}
    </Span>
  );
}

function SentText({ mode, entry: { text, sendStatus, sentLength = 0 } }: EntryProps): ReactNode {
  const styles = useStyles();
  const conversation = useServices().conversations[getModeFamily(mode)];
  const isStopped = sendStatus === 'stopped';
  return (
    <>
      <Span color="accent">
        {text.slice(0, sentLength)}
        <Span color="textSecondary" style={isStopped && styles.unsent}>
          {text.slice(sentLength)}
        </Span>
      </Span>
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

const useStyles = createStyles((colors) => ({
  span: { lineHeight: 26 },
  cursor: { backgroundColor: colors.primaryFill },
  unsent: { textDecorationLine: 'line-through' },
}));
