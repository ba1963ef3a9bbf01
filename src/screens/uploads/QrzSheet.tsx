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
} from '../../../components';
import { CALLSIGN_FIELD_PROPS } from '../../components/fieldProps';
import { useServices } from '../../hooks/useServices';
import { useStation } from '../../hooks/useSettings';
import { useQrzCallsign } from '../../hooks/useUploads';
import { qrzFormSchema } from '../../services/uploads/QrzLogbook';
import { useWrite } from '../logbook/useWrite';

export function QrzSheet({ onClose }: SheetProps): ReactNode {
  const { qrzLogbook } = useServices();
  const savedCallsign = useQrzCallsign();
  const station = useStation();
  const removal = useDisclosure();
  const { failureNotice, runWrite } = useWrite(onClose);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(qrzFormSchema),
    defaultValues: { callsign: savedCallsign ?? station.callsign, apiKey: '' },
  });
  const saveAccount = handleSubmit((account) =>
    runWrite(() => qrzLogbook.saveAccount(account), 'QRZ key saved'),
  );
  return (
    <Sheet
      title="QRZ Logbook"
      subtitle="The API key is in your logbook’s settings on QRZ.com. It needs a subscription."
      onClose={onClose}
    >
      <FormField
        {...CALLSIGN_FIELD_PROPS}
        label="Logbook callsign"
        control={control}
        name="callsign"
      />
      <FormField
        control={control}
        name="apiKey"
        label="API key"
        placeholder={savedCallsign && 'Saved. Enter a key to replace it.'}
        autoCapitalize="none"
        secureTextEntry
        enterKeyHint="done"
        onSubmitEditing={() => void saveAccount()}
      />
      {failureNotice}
      <Row>
        {savedCallsign && (
          <Button label="Remove" variant="destructive" isFlexible onPress={removal.open} />
        )}
        <Button label="Save" isFlexible onPress={() => void saveAccount()} />
      </Row>
      {removal.isOpen && (
        <ConfirmSheet
          title="Remove the QRZ key?"
          message="Your QSOs stay, on this phone and at QRZ."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => void runWrite(() => qrzLogbook.removeAccount(), 'QRZ key removed')}
          onClose={removal.close}
        />
      )}
    </Sheet>
  );
}
