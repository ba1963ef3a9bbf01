import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { FieldPair, FormField, Notice, Section, SegmentedControl } from '../../../components';
import type { RadioModel } from '../../services/radio/models';
import type { ProfileForm } from '../../services/radio/profileForm';
import { NetworkFields, NEXT_FIELD_PROPS } from './NetworkFields';

interface ConnectionSectionProps {
  form: UseFormReturn<ProfileForm>;
  model: RadioModel;
}

export function ConnectionSection({ form, model }: ConnectionSectionProps): ReactNode {
  const { control, setFocus } = form;
  const isNetwork = model.connection === 'network';
  return (
    <Section title="Connection">
      <SegmentedControl
        label="Connection"
        options={[
          { value: 'network', label: 'Network', isDisabled: !isNetwork },
          { value: 'usb', label: 'USB', isDisabled: isNetwork },
        ]}
        value={model.connection}
        // The model decides: the only option that is enabled is already selected.
        onChange={() => undefined}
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
          {...NEXT_FIELD_PROPS}
          onSubmitEditing={() => setFocus(isNetwork ? 'host' : 'callsign')}
        />
        <FormField
          control={control}
          name="civAddress"
          label="CI-V address"
          isMono
          autoCapitalize="characters"
        />
      </FieldPair>
      {isNetwork && <NetworkFields form={form} />}
    </Section>
  );
}
