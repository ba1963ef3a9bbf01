import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { FieldPair, FormField, Grid, Notice, Section, SegmentedControl } from '../../../components';
import { HOST_FIELD_PROPS, PORT_FIELD_PROPS } from '../../components/fieldProps';
import type { RadioModel } from '../../services/radio/models';
import type { ProfileForm } from '../../services/radio/profileForm';

interface ConnectionSectionProps {
  form: UseFormReturn<ProfileForm>;
  model: RadioModel;
}

export function ConnectionSection({
  form: { control, setFocus, getValues },
  model,
}: ConnectionSectionProps): ReactNode {
  const isNetwork = model.connection === 'network';
  const getNextFieldProps = (
    name: keyof ProfileForm,
  ): { enterKeyHint: 'next'; submitBehavior: 'submit'; onSubmitEditing: () => void } => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(name),
  });
  return (
    <Section title="Connection">
      <SegmentedControl
        label="Connection"
        options={[
          { value: 'network', label: 'Network', isDisabled: !isNetwork },
          { value: 'usb', label: 'USB', isDisabled: isNetwork },
        ]}
        value={model.connection}
        onChange={() => setFocus('name')}
      />
      <Notice
        text={
          isNetwork
            ? `The ${model.name} connects over Wi-Fi or LAN, at home or from anywhere. No cable is needed.`
            : `The ${model.name} has no network interface. It connects by USB cable and can’t be reached over the Internet.`
        }
      />
      <FieldPair>
        <FormField
          control={control}
          name="name"
          label="Name"
          placeholder={model.name}
          {...getNextFieldProps(isNetwork ? 'host' : 'callsign')}
        />
        <FormField
          control={control}
          name="civAddress"
          label="CI-V address"
          isMono
          autoCapitalize="characters"
        />
      </FieldPair>
      {isNetwork && (
        <>
          <FieldPair>
            <FormField
              {...HOST_FIELD_PROPS}
              control={control}
              name="host"
              placeholder="IP address or host name"
              {...getNextFieldProps('username')}
            />
            <FormField
              {...PORT_FIELD_PROPS}
              control={control}
              name="controlPort"
              label="Control port"
            />
          </FieldPair>
          <Grid columnCount={2}>
            <FormField
              control={control}
              name="username"
              label="User name"
              autoCapitalize="none"
              {...getNextFieldProps('password')}
            />
            <FormField
              control={control}
              name="password"
              label="Password"
              placeholder={getValues('hasSavedPassword') ? 'Unchanged' : undefined}
              autoCapitalize="none"
              secureTextEntry
              {...getNextFieldProps('callsign')}
            />
          </Grid>
        </>
      )}
    </Section>
  );
}
