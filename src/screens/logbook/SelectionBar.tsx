import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import {
  ConfirmSheet,
  createStyles,
  Icon,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
  useBackButton,
  useToast,
} from '../../../components';
import { useServices } from '../../hooks/useServices';
import { UploadSheet } from '../uploads/UploadSheet';
import { MassChangeSheet } from './MassChangeSheet';
import { DELETION_TEXT, formatQsoCount, WRITE_FAILURE_TEXT } from './qsoText';
import { useExport } from './useExport';
import type { Selection } from './useSelection';

interface SelectionBarProps {
  selection: Selection;
  qsoCount: number;
  /** Whether every match is selected. */
  isComplete: boolean;
}

export function SelectionBar({ selection, qsoCount, isComplete }: SelectionBarProps): ReactNode {
  const { logbook } = useServices();
  const styles = useStyles();
  const showToast = useToast();
  const startExport = useExport();
  const [sheetName, setSheetName] = useState<'change' | 'upload' | 'delete'>();
  const { filter, endSelection } = selection;
  useBackButton(endSelection);

  const closeSheet = (): void => setSheetName(undefined);
  const deleteQsos = async (): Promise<void> => {
    try {
      showToast(`${formatQsoCount(await logbook.deleteQsos(filter))} deleted`);
      endSelection();
    } catch {
      showToast(WRITE_FAILURE_TEXT, 'error');
    }
  };
  const toggleAll = (): void => selection.selectAll(!isComplete);
  const actions = [
    {
      label: isComplete ? 'Deselect' : 'Select all',
      icon: ListChecks,
      color: 'accent',
      onPress: toggleAll,
    },
    { label: 'Change', icon: Pencil, color: 'text', onPress: () => setSheetName('change') },
    { label: 'Upload', icon: CloudUpload, color: 'text', onPress: () => setSheetName('upload') },
    { label: 'Export', icon: Share, color: 'text', onPress: () => startExport(filter) },
    { label: 'Delete', icon: Trash, color: 'danger', onPress: () => setSheetName('delete') },
  ] as const;

  return (
    <Row gap="none" role="toolbar" style={styles.bar}>
      {actions.map(({ label, icon, color, onPress }) => (
        <Touchable
          key={label}
          label={label}
          isDisabled={qsoCount === 0 && onPress !== toggleAll}
          onPress={onPress}
          style={styles.action}
        >
          <Icon glyph={icon} color={color} />
          <Text variant="label" weight="medium" color={color} align="center">
            {label}
          </Text>
        </Touchable>
      ))}
      {sheetName === 'change' && (
        <MassChangeSheet
          filter={filter}
          qsoCount={qsoCount}
          onChanged={endSelection}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'upload' && <UploadSheet selection={filter} onClose={closeSheet} />}
      {sheetName === 'delete' && (
        <ConfirmSheet
          title={`Delete ${formatQsoCount(qsoCount)}?`}
          message={DELETION_TEXT}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => void deleteQsos()}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { margin: SPACING.sm, borderRadius: RADIUS.card, backgroundColor: colors.surfaceRaised },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
}));
