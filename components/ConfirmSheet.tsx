import type { ReactNode } from 'react';
import { Button } from './Button';
import { Row } from './layout';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after onClose. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const handleConfirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <Row>
        <Button label={cancelLabel} variant="secondary" isFlexible onPress={onClose} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isFlexible
          onPress={handleConfirm}
        />
      </Row>
    </Sheet>
  );
}
