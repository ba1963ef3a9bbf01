import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  Button,
  Column,
  FormField,
  Grid,
  Notice,
  SegmentedControl,
  Sheet,
  type SheetProps,
  useToast,
} from '../../components';
import { useLookupAccount } from '../hooks/useLookup';
import { useServices } from '../hooks/useServices';
import { CALLBOOK_NAMES, type CallbookName } from '../services/lookup/callbooks';
import { lookupAccountFormSchema } from '../services/lookup/LookupAccount';
import { LookupError } from '../services/lookup/LookupProvider';
import { PASSWORD_FIELD_PROPS, USERNAME_FIELD_PROPS } from './fieldProps';

const CALLBOOK_OPTIONS = CALLBOOK_NAMES.map((name) => ({ value: name, label: name }));
const CALLBOOK_NOTES: Record<CallbookName, string> = {
  QRZ: 'Use your qrz.com login. Without a subscription, QRZ gives fewer details.',
  HamQTH: 'Use your hamqth.com login. An account is free.',
};

function describeSignInError(error: unknown, callbookName: CallbookName): string {
  if (!(error instanceof LookupError))
    return 'Couldn’t save the password on this phone. Try again.';
  return error.code === 'refused'
    ? `${callbookName} refused this user name and password.`
    : `Couldn’t reach ${callbookName}. Check your Internet connection and try again.`;
}

export function LookupAccountSheet({ onClose }: SheetProps): ReactNode {
  const { account } = useServices().lookup;
  const { callbookName: savedCallbookName, username } = useLookupAccount();
  const showToast = useToast();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(lookupAccountFormSchema),
    defaultValues: { callbookName: savedCallbookName ?? 'QRZ', username, password: '' },
  });
  const { value: callbookName, onChange: selectCallbook } = useController({
    control,
    name: 'callbookName',
  }).field;

  const signIn = handleSubmit(async (form) => {
    try {
      await account.signIn(form);
      showToast(`Signed in to ${form.callbookName}`);
      onClose();
    } catch (error) {
      setError('root', { message: describeSignInError(error, form.callbookName) });
    }
  });
  const signOut = async (): Promise<void> => {
    try {
      await account.signOut();
      showToast(`Signed out of ${savedCallbookName}`);
      onClose();
    } catch {
      setError('root', { message: 'Couldn’t remove the password from this phone. Try again.' });
    }
  };

  const errorMessage = formState.errors.root?.message;
  return (
    <Sheet
      title="Callsign lookup"
      subtitle="The service receives only the calls that you look up."
      onClose={onClose}
    >
      <SegmentedControl
        label="Service"
        options={CALLBOOK_OPTIONS}
        value={callbookName}
        onChange={selectCallbook}
      />
      <Grid columnCount={2}>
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
          enterKeyHint="go"
          onSubmitEditing={() => void signIn()}
        />
      </Grid>
      <Notice
        text={errorMessage ?? CALLBOOK_NOTES[callbookName]}
        severity={errorMessage ? 'error' : 'info'}
      />
      <Column>
        <Button label="Sign in" isBusy={formState.isSubmitting} onPress={() => void signIn()} />
        {savedCallbookName && (
          <Button
            label={`Sign out of ${savedCallbookName}`}
            variant="destructive"
            onPress={() => void signOut()}
          />
        )}
      </Column>
    </Sheet>
  );
}
