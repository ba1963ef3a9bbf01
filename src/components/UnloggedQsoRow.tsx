import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Chip,
  Column,
  ConfirmSheet,
  IconButton,
  Notice,
  Row,
  SPACING,
  useDisclosure,
} from '../../components';
import { useCompletedQsos } from '../hooks/useDigital';
import { useServices } from '../hooks/useServices';
import { isUnlogged } from '../services/modes/digital/FtxLogger';

/** Offers the oldest completed FT8 or FT4 QSO that is not in the log. */
export function UnloggedQsoRow(): ReactNode {
  const { ftxLogger } = useServices();
  const discardSheet = useDisclosure();
  const qso = useCompletedQsos().find(isUnlogged);
  if (!qso) return null;
  const { draft, status } = qso;
  return (
    <Row gap="xs" style={styles.row}>
      <Column isFlexible>
        {status === 'failed' ? (
          <Notice
            severity="error"
            text={`Couldn’t log ${draft.call}. The phone’s storage may be full.`}
          />
        ) : (
          <Notice severity="warning" text={`${draft.call} isn’t logged yet.`} />
        )}
      </Column>
      <Chip label="Log QSO" isSelected onPress={() => void ftxLogger.logQso(draft)} />
      <IconButton
        label="Discard QSO"
        icon={Trash}
        color="textSecondary"
        shape="plain"
        onPress={discardSheet.open}
      />
      {discardSheet.isOpen && (
        <ConfirmSheet
          title={`Discard the QSO with ${draft.call}?`}
          message="It won’t be in your log."
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => ftxLogger.discardQso(draft)}
          onClose={discardSheet.close}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm } });
