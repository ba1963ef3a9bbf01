import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  ConfirmSheet,
  FormField,
  Grid,
  Row,
  Sheet,
  type SheetProps,
  useDisclosure,
} from '../../../components';
import { CALLSIGN_FIELD_PROPS, LOCATOR_FIELD_PROPS } from '../../components/fieldProps';
import { useServices } from '../../hooks/useServices';
import { useStation } from '../../hooks/useSettings';
import { useQrzStation } from '../../hooks/useUploads';
import { createQrzFormSchema } from '../../services/uploads/QrzLogbook';
import { useWrite } from '../logbook/useWrite';

export function QrzSheet({ onClose }: SheetProps): ReactNode {
  const { qrzLogbook } = useServices();
  const savedStation = useQrzStation();
  const station = useStation();
  const removal = useDisclosure();
  const { failureNotice, runWrite } = useWrite(onClose);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createQrzFormSchema(savedStation?.callsign)),
    defaultValues: { ...(savedStation ?? station), apiKey: '' },
  });
  const saveAccount = handleSubmit((account) =>
    runWrite(() => qrzLogbook.saveAccount(account), 'QRZ Logbook saved'),
  );
  return (
    <Sheet
      title="QRZ Logbook"
      subtitle="The API key is in your logbook’s settings on QRZ.com. It needs a subscription."
      onClose={onClose}
    >
      <Grid columnCount={2}>
        <FormField {...CALLSIGN_FIELD_PROPS} control={control} name="callsign" />
        <FormField {...LOCATOR_FIELD_PROPS} control={control} name="locator" />
      </Grid>
      <FormField
        control={control}
        name="apiKey"
        label="API key"
        placeholder={savedStation && 'Saved. Enter a key to replace it.'}
        autoCapitalize="none"
        secureTextEntry
        enterKeyHint="done"
        onSubmitEditing={() => void saveAccount()}
      />
      {failureNotice}
      <Row>
        {savedStation && (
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
