import { zodResolver } from '@hookform/resolvers/zod';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  Button,
  ConfirmSheet,
  DetailScreen,
  FormField,
  Grid,
  IconButton,
  Notice,
  ScrollContent,
  Section,
  useDisclosure,
  useToast,
} from '../../../components';
import { DiscardGuard } from '../../components/DiscardGuard';
import { CALLSIGN_FIELD_PROPS, LOCATOR_FIELD_PROPS } from '../../components/fieldProps';
import { ModelPicker } from '../../components/link/ModelPicker';
import { useConnection } from '../../hooks/useConnection';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { type ModelName, MODELS } from '../../services/radio/models';
import {
  createProfileForm,
  formatCivAddress,
  type ProfileForm,
  profileFormSchema,
} from '../../services/radio/profileForm';
import type { RootScreenProps } from '../root/routes';
import { ConnectionSection } from './ConnectionSection';

export function RadioEditorScreen({
  navigation,
  route,
}: RootScreenProps<'RadioEditor'>): ReactNode {
  const { connection, profiles } = useServices();
  const showToast = useToast();
  const deleteConfirmation = useDisclosure();
  const [profile] = useState(() => profiles.findProfile(route.params.profileId));
  const [outcome, setOutcome] = useState<'stored' | 'failed'>();
  const isInUse = useConnection(
    (state) => profile !== undefined && state.profile?.id === profile.id,
  );
  const isPasswordMissing = useConnection(
    ({ failure }) => failure?.code === 'passwordMissing' && failure.profileId === profile?.id,
  );
  const form = useForm<ProfileForm>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: createProfileForm(profile, useSettings(), isPasswordMissing),
  });
  const { control, setValue, setFocus, formState } = form;
  const model = MODELS[useWatch({ control, name: 'model' })];

  // In an effect, so that DiscardGuard has seen the outcome before the screen closes.
  useEffect(() => {
    if (outcome === 'stored') navigation.goBack();
  }, [outcome, navigation]);

  const storeChange = async (change: () => Promise<unknown>, message: string): Promise<void> => {
    try {
      await change();
    } catch {
      return setOutcome('failed');
    }
    connection.dismissFailure();
    showToast(message);
    setOutcome('stored');
  };
  const saveProfile = form.handleSubmit((values) =>
    storeChange(
      () => profiles.saveProfile(values, profile?.id),
      isInUse ? 'Saved. Reconnect to use the changes.' : 'Radio saved',
    ),
  );
  const deleteProfile = (profileId: string): Promise<void> =>
    storeChange(async () => {
      if (isInUse) await connection.disconnect();
      await profiles.deleteProfile(profileId);
    }, 'Radio deleted');
  const selectModel = (name: ModelName): void => {
    if (name === model.name) return;
    setValue('model', name, { shouldDirty: true });
    setValue('civAddress', formatCivAddress(MODELS[name].civAddress));
    form.clearErrors();
  };

  return (
    <DetailScreen
      title={profile ? 'Edit radio' : 'Add radio'}
      onBack={navigation.goBack}
      actions={
        <IconButton
          label="How to set up your radio"
          icon={CircleQuestionMark}
          shape="plain"
          color="accent"
          onPress={() => navigation.navigate('SetupGuide', { modelName: model.name })}
        />
      }
      footer={
        <>
          {outcome === 'failed' && (
            <Notice
              severity="error"
              text="Couldn’t save. The phone’s storage may be full. Free some space and try again."
            />
          )}
          <Button
            label="Save radio"
            isBusy={formState.isSubmitting}
            onPress={() => void saveProfile()}
          />
        </>
      }
    >
      <ScrollContent>
        <ModelPicker value={model.name} onChange={selectModel} />
        <ConnectionSection form={form} model={model} />
        <Section title="Your station">
          <Grid columnCount={2}>
            <FormField
              {...CALLSIGN_FIELD_PROPS}
              control={control}
              name="callsign"
              placeholder={model.transmitter ? undefined : 'Optional'}
              enterKeyHint="next"
              onSubmitEditing={() => setFocus('locator')}
            />
            <FormField
              {...LOCATOR_FIELD_PROPS}
              control={control}
              name="locator"
              placeholder="Optional"
              enterKeyHint="done"
              onSubmitEditing={() => void saveProfile()}
            />
          </Grid>
        </Section>
        {profile && (
          <Button label="Delete radio" variant="destructive" onPress={deleteConfirmation.open} />
        )}
      </ScrollContent>
      {profile && deleteConfirmation.isOpen && (
        <ConfirmSheet
          title={`Delete ${profile.name}?`}
          message="Its address and password are removed from this phone. Your log and memories stay."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => void deleteProfile(profile.id)}
          onClose={deleteConfirmation.close}
        />
      )}
      <DiscardGuard hasChanges={formState.isDirty && outcome !== 'stored'} />
    </DetailScreen>
  );
}
