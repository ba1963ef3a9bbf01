import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  ConfirmSheet,
  FormField,
  Row,
  Sheet,
  type SheetProps,
  useDisclosure,
  useToast,
} from '../../../components';
import { CALLSIGN_FIELD_PROPS } from '../../components/fieldProps';
import { useServices } from '../../hooks/useServices';
import { type Alert, alertFormSchema } from '../../services/spots/Alerts';

export const SAVE_FAILURE_MESSAGE = 'Couldn’t save the alerts. The phone’s storage may be full.';

interface AlertSheetProps extends SheetProps {
  /** Absent for a new alert. */
  alert?: Alert;
  onSaved: () => void;
}

export function AlertSheet({ alert, onSaved, onClose }: AlertSheetProps): ReactNode {
  const { alerts } = useServices();
  const showToast = useToast();
  const deleteSheet = useDisclosure();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(alertFormSchema),
    defaultValues: { callPattern: alert?.callPattern ?? '' },
  });

  const saveAlert = handleSubmit(({ callPattern }) => {
    if (callPattern !== alert?.callPattern && alerts.hasPattern(callPattern)) {
      setError('callPattern', { message: `You already have an alert for ${callPattern}.` });
      return;
    }
    try {
      if (alert) alerts.updateAlert(alert.id, { callPattern });
      else alerts.addAlert(callPattern);
      showToast('Alert saved');
      onSaved();
      onClose();
    } catch {
      setError('callPattern', { message: SAVE_FAILURE_MESSAGE });
    }
  });
  const deleteAlert = (id: string): void => {
    try {
      alerts.deleteAlert(id);
      onClose();
    } catch {
      setError('callPattern', { message: SAVE_FAILURE_MESSAGE });
    }
  };

  return (
    <>
      <Sheet title={alert ? 'Edit alert' : 'New alert'} onClose={onClose}>
        <FormField
          {...CALLSIGN_FIELD_PROPS}
          control={control}
          name="callPattern"
          label="Callsign or pattern"
          hint="* stands for any characters: VP8* is every call that starts with VP8, and */MM is any ship."
          enterKeyHint="done"
          onSubmitEditing={() => void saveAlert()}
        />
        <Row>
          {alert && (
            <Button label="Delete" variant="destructive" isFlexible onPress={deleteSheet.open} />
          )}
          <Button label="Save" isFlexible onPress={() => void saveAlert()} />
        </Row>
      </Sheet>
      {alert && deleteSheet.isOpen && (
        <ConfirmSheet
          title={`Delete the alert for ${alert.callPattern}?`}
          message="To keep it for later, switch it off instead."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteAlert(alert.id)}
          onClose={deleteSheet.close}
        />
      )}
    </>
  );
}
