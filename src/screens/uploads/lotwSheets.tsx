import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  FormField,
  Grid,
  Notice,
  Sheet,
  type SheetProps,
  useToast,
} from '../../../components';
import {
  LOCATOR_FIELD_PROPS,
  PASSWORD_FIELD_PROPS,
  USERNAME_FIELD_PROPS,
} from '../../components/fieldProps';
import { useServices } from '../../hooks/useServices';
import { useStation } from '../../hooks/useSettings';
import { useLotwAccount } from '../../hooks/useUploads';
import { CodedError } from '../../services/common/CodedError';
import type { PickedFile } from '../../services/platform/Files';
import { lotwLoginSchema } from '../../services/uploads/lotw/LotwAccount';
import {
  createLocationSchema,
  getRegionFields,
  type StationLocation,
} from '../../services/uploads/lotw/stationLocation';
import { WRITE_FAILURE_TEXT } from '../logbook/qsoText';
import { useWrite } from '../logbook/useWrite';

const NOT_CERTIFICATE_TEXT =
  'This isn’t a .p12 certificate file. In TQSL, select your callsign certificate and choose “Save”.';
const CERTIFICATE_FAILURES: Partial<Record<string, string>> = {
  notCertificate: NOT_CERTIFICATE_TEXT,
  fileTooLarge: NOT_CERTIFICATE_TEXT,
  fileUnreadable: 'The file couldn’t be opened. Copy it to this phone and choose it again.',
  noCallsignCertificate:
    'This file has no LoTW callsign certificate. If yours is still pending, wait until the ARRL has issued it.',
};

export function CertificateSheet({ file, onClose }: SheetProps & { file: PickedFile }): ReactNode {
  const { lotwAccount } = useServices();
  const showToast = useToast();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { password: '' },
  });
  const importCertificate = handleSubmit(async ({ password }) => {
    try {
      await lotwAccount.importCertificate(file, password);
      showToast('Certificate imported');
      onClose();
    } catch (error) {
      const code = error instanceof CodedError ? error.code : undefined;
      if (code === 'wrongPassword') setError('password', { message: 'Wrong password.' });
      else setError('root', { message: CERTIFICATE_FAILURES[code] ?? WRITE_FAILURE_TEXT });
    }
  });
  const failureText = formState.errors.root?.message;
  return (
    <Sheet title="Import certificate" subtitle={file.name} onClose={onClose}>
      <FormField
        control={control}
        name="password"
        label="File password"
        hint="Leave it empty if you set none in TQSL."
        autoCapitalize="none"
        secureTextEntry
        enterKeyHint="done"
        onSubmitEditing={() => void importCertificate()}
      />
      {failureText && <Notice severity="error" text={failureText} />}
      <Button
        label="Import"
        isBusy={formState.isSubmitting}
        onPress={() => void importCertificate()}
      />
    </Sheet>
  );
}

export function LocationSheet({ dxccId, onClose }: SheetProps & { dxccId: number }): ReactNode {
  const { lotwAccount } = useServices();
  const { failureNotice, runWrite } = useWrite(onClose);
  const schema = createLocationSchema(dxccId);
  const emptyLocation = Object.fromEntries(Object.keys(schema.shape).map((name) => [name, '']));
  const { control, handleSubmit } = useForm<StationLocation>({
    resolver: zodResolver(schema),
    defaultValues: {
      ...emptyLocation,
      GRIDSQUARE: useStation().locator,
      ...useLotwAccount().location,
    },
  });
  const saveLocation = handleSubmit((location) =>
    runWrite(() => lotwAccount.saveLocation(location), 'Location saved'),
  );
  return (
    <Sheet
      title="Station location"
      subtitle="LoTW gives your contacts award credit for what you enter here."
      onClose={onClose}
    >
      <Grid columnCount={2}>
        <FormField {...LOCATOR_FIELD_PROPS} control={control} name="GRIDSQUARE" />
        <FormField
          control={control}
          name="IOTA"
          label="IOTA"
          placeholder="Optional"
          autoCapitalize="characters"
        />
        <FormField control={control} name="CQZ" label="CQ zone" inputMode="numeric" />
        <FormField control={control} name="ITUZ" label="ITU zone" inputMode="numeric" />
        {getRegionFields(dxccId).map(({ name, label, example }) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={label}
            placeholder={`Like ${example}`}
          />
        ))}
      </Grid>
      {failureNotice}
      <Button label="Save" onPress={() => void saveLocation()} />
    </Sheet>
  );
}

export function LoginSheet({ onClose }: SheetProps): ReactNode {
  const { lotwAccount } = useServices();
  const { failureNotice, runWrite } = useWrite(onClose);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(lotwLoginSchema),
    defaultValues: { username: useLotwAccount().username ?? '', password: '' },
  });
  const saveLogin = handleSubmit((login) =>
    runWrite(() => lotwAccount.saveLogin(login), 'Login saved'),
  );
  return (
    <Sheet title="LoTW website login" onClose={onClose}>
      <FormField
        {...USERNAME_FIELD_PROPS}
        control={control}
        name="username"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        {...PASSWORD_FIELD_PROPS}
        control={control}
        name="password"
        enterKeyHint="done"
        onSubmitEditing={() => void saveLogin()}
      />
      {failureNotice}
      <Button label="Save" onPress={() => void saveLogin()} />
    </Sheet>
  );
}
