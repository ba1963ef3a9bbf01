import Crosshair from 'lucide-react-native/icons/crosshair';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Chip,
  ConfirmSheet,
  IconButton,
  Row,
  SPACING,
  Tag,
  Text,
  useDisclosure,
} from '../../../components';
import { useServices } from '../../hooks/useServices';
import { useActivityFrequencyHz, useDecoderStatus, useTextSender } from '../../hooks/useTextModes';
import type { DecoderStatus, ModeFamily } from '../../services/modes/text/modem';
import { formatSigned } from '../format';
import { formatActivityFrequency } from './formatActivityFrequency';

function describeSignal({ frequencyHz, snrDb, speedWpm }: DecoderStatus): string {
  if (speedWpm !== undefined) return `${speedWpm} WPM · ${frequencyHz} Hz`;
  return snrDb === undefined
    ? `${frequencyHz} Hz`
    : `${formatSigned(snrDb)} dB · ${frequencyHz} Hz`;
}

interface DecoderStatusRowProps {
  family: ModeFamily;
  isEmpty: boolean;
  tuningAction?: ReactNode;
}

export function DecoderStatusRow({
  family,
  isEmpty,
  tuningAction,
}: DecoderStatusRowProps): ReactNode {
  const { conversations } = useServices();
  const status = useDecoderStatus(family);
  const { isSending } = useTextSender();
  const confirmation = useDisclosure();
  // During a contact, a stray tap must not tune away. The empty transcript has its own button.
  const hasActivityChip = !isEmpty && !isSending && !status.isLocked;
  return (
    <Row gap="none" style={styles.row}>
      <Row isFlexible>
        {status.isLocked ? <Tag text="Locked" color="success" /> : <Tag text="Listening" />}
        <Text variant="caption" color="textSecondary" isTabular style={styles.readout}>
          {describeSignal(status)}
        </Text>
      </Row>
      {tuningAction ?? (hasActivityChip && <ActivityChip family={family} />)}
      <IconButton
        label="Clear text"
        icon={Eraser}
        shape="plain"
        color="textSecondary"
        isDisabled={isEmpty}
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title="Clear the text?"
          message="The received and sent text is removed. Your logbook doesn’t change."
          confirmLabel="Clear"
          isDestructive
          onConfirm={() => conversations[family].clearEntries()}
          onClose={confirmation.close}
        />
      )}
    </Row>
  );
}

function ActivityChip({ family }: { family: ModeFamily }): ReactNode {
  const { textReceiver } = useServices();
  const activityHz = useActivityFrequencyHz(family);
  if (activityHz === undefined) return null;
  const text = formatActivityFrequency(activityHz);
  return (
    <Chip
      label={`Tune to ${text} MHz`}
      text={text}
      icon={Crosshair}
      color="textSecondary"
      onPress={() => textReceiver.tuneToActivity(family, activityHz)}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  readout: { flex: 1 },
});
