import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  type ColorName,
  Column,
  createStyles,
  IconButton,
  Row,
  SPACING,
  Tag,
  Text,
  Touchable,
  withOpacity,
} from '../../../components';
import { WORKED_TAGS } from '../../components/WorkedTag';
import { useHasTransmitter } from '../../hooks/useConnection';
import { useServices } from '../../hooks/useServices';
import { useStation } from '../../hooks/useSettings';
import type { WorkedStatus } from '../../services/logbook/WorkedIndex';
import {
  invitesReply,
  type ReceivedMessage,
  type SentMessage,
} from '../../services/modes/digital/activity';
import { formatReport } from '../../services/modes/ftx/message/exchangeField';
import { formatSignedSeconds } from './ftxText';
import { useStartProblemToast } from './useStartProblemToast';
import { useStationDetails } from './useStationDetails';

const HIGHLIGHT_OPACITY = 0.08;

interface DecodeRowProps {
  entry: ReceivedMessage;
  workedStatus: WorkedStatus | undefined;
  onShowDetails: (entry: ReceivedMessage) => void;
}

/** A tap answers a CQ or a call. For any other message it opens the details, as the side button does. */
export const DecodeRow = memo(function DecodeRow({
  entry,
  workedStatus,
  onShowDetails,
}: DecodeRowProps): ReactNode {
  const styles = useStyles();
  const { ftxOperator } = useServices();
  const showProblem = useStartProblemToast();
  const canAnswer = useHasTransmitter() && invitesReply(entry);
  const { country, distance } = useStationDetails(entry.sender, entry.grid);
  const details = [country, distance].filter(Boolean).join(' · ');
  return (
    <Row gap="none" style={[styles.row, entry.isForOperator && styles.highlighted]}>
      <Touchable
        label={`${canAnswer ? 'Answer ' : ''}${entry.message}, ${entry.snrDb} dB, ${details}`}
        onPress={() => (canAnswer ? showProblem(ftxOperator.replyTo(entry)) : onShowDetails(entry))}
        style={styles.content}
      >
        <Figures top={formatReport(entry.snrDb)} frequencyHz={entry.frequencyHz} />
        <Column gap="none" isFlexible>
          <MessageText entry={entry} isDimmed={workedStatus === 'worked' && !entry.isForOperator} />
          <Text variant="label" color="textSecondary" numberOfLines={1}>
            {details || (entry.parts.length === 0 ? 'Free text' : 'Unknown country')}
          </Text>
        </Column>
        <Column gap="none" align="flex-end">
          <EntryTag entry={entry} workedStatus={workedStatus} />
          <Text variant="micro" color="textSecondary" isTabular>
            DT {formatSignedSeconds(entry.timeOffsetSeconds)}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        label={`Details of ${entry.message}`}
        icon={EllipsisVertical}
        color="textSecondary"
        shape="plain"
        onPress={() => onShowDetails(entry)}
      />
    </Row>
  );
});

export function SentRow({ entry }: { entry: SentMessage }): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible aria-label={`You sent ${entry.message}`} style={[styles.row, styles.content]}>
      <Figures top="TX" frequencyHz={entry.frequencyHz} />
      <Column isFlexible>
        <Text variant="caption" isMono color="accent">
          {entry.message}
        </Text>
      </Column>
    </Row>
  );
}

function Figures({ top, frequencyHz }: { top: string; frequencyHz: number }): ReactNode {
  return (
    <Column gap="none" align="flex-end">
      <Text variant="label" isMono>
        {top}
      </Text>
      <Text variant="micro" isMono color="textSecondary">
        {String(frequencyHz).padStart(4, '\u00a0')}
      </Text>
    </Column>
  );
}

function EntryTag({
  entry,
  workedStatus,
}: Pick<DecodeRowProps, 'entry' | 'workedStatus'>): ReactNode {
  if (entry.isLowConfidence) return <Tag text="Unsure" />;
  if (entry.isForOperator) return <Tag text="For you" color="accent" />;
  return workedStatus && <Tag {...WORKED_TAGS[workedStatus]} />;
}

function MessageText({
  entry,
  isDimmed,
}: {
  entry: ReceivedMessage;
  isDimmed: boolean;
}): ReactNode {
  const { callsign } = useStation();
  const getColor = (word: string): ColorName => {
    if (isDimmed) return 'textSecondary';
    if (word === 'CQ') return 'success';
    if (word === callsign) return 'accent';
    return word === entry.parts[0]?.addressee ? 'textSecondary' : 'text';
  };
  return (
    <Text variant="caption" isMono>
      {entry.message.split(' ').map((text, index) => {
        const word = text.replace(/[<>]/g, '');
        const isBold = !isDimmed && (word === entry.sender || word === callsign);
        return (
          <Text
            key={index}
            variant="caption"
            isMono
            color={getColor(word)}
            weight={isBold ? 'bold' : 'regular'}
          >
            {index > 0 ? ` ${text}` : text}
          </Text>
        );
      })}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  row: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
  highlighted: { backgroundColor: withOpacity(colors.primaryFill, HIGHLIGHT_OPACITY) },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 46,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
}));
