import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Column, FormField, Grid, IconButton, Text } from '../../../components';
import { HOST_FIELD_PROPS, PORT_FIELD_PROPS } from '../../components/fieldProps';
import type { ProfileForm } from '../../services/radio/profileForm';

export const NEXT_FIELD_PROPS = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

export function NetworkFields({ form }: { form: UseFormReturn<ProfileForm> }): ReactNode {
  const { control, getValues, setFocus } = form;
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <>
      <FormField
        {...HOST_FIELD_PROPS}
        {...NEXT_FIELD_PROPS}
        control={control}
        name="host"
        placeholder="IP address or host name"
        onSubmitEditing={() => setFocus('username')}
      />
      <Grid columnCount={2}>
        <FormField
          {...NEXT_FIELD_PROPS}
          control={control}
          name="username"
          label="User name"
          autoCapitalize="none"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          {...NEXT_FIELD_PROPS}
          control={control}
          name="password"
          label="Password"
          placeholder={getValues('hasSavedPassword') ? 'Saved' : undefined}
          autoCapitalize="none"
          secureTextEntry={!isPasswordVisible}
          trailing={
            <IconButton
              label={isPasswordVisible ? 'Hide password' : 'Show password'}
              icon={isPasswordVisible ? EyeOff : Eye}
              shape="plain"
              color="textSecondary"
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
          onSubmitEditing={() => setFocus('callsign')}
        />
      </Grid>
      <Column gap="xs">
        <Grid columnCount={3}>
          <FormField
            {...PORT_FIELD_PROPS}
            control={control}
            name="controlPort"
            label="Control port"
          />
          <FormField
            {...PORT_FIELD_PROPS}
            control={control}
            name="civPort"
            label="CI-V port"
            placeholder="Auto"
          />
          <FormField
            {...PORT_FIELD_PROPS}
            control={control}
            name="audioPort"
            label="Audio port"
            placeholder="Auto"
          />
        </Grid>
        <Text variant="label" color="textSecondary">
          Change these only if your radio or router uses other ports.
        </Text>
      </Column>
    </>
  );
}
