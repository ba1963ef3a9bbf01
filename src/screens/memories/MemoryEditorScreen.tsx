import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  ConfirmSheet,
  DetailScreen,
  Notice,
  ScrollContent,
  useDisclosure,
  useToast,
} from '../../../components';
import { DiscardGuard } from '../../components/DiscardGuard';
import { useMemoryChannels } from '../../hooks/useMemories';
import { useServices } from '../../hooks/useServices';
import { createChannelForm, createChannelFormSchema } from '../../services/memories/channelForm';
import { DEFAULT_GROUP } from '../../services/memories/MemoryChannel';
import type { RootScreenProps } from '../root/routes';
import { ChannelSection, RepeaterSection, TuningSection } from './editorSections';
import { describeMemoryError } from './memoryMessages';

/** Edits the channel with channelId, or adds one that starts from VFO A. */
export function MemoryEditorScreen({
  navigation,
  route,
}: RootScreenProps<'MemoryEditor'>): ReactNode {
  const { channelId, group = DEFAULT_GROUP } = route.params;
  const { memories, memoryRecall } = useServices();
  const showToast = useToast();
  const deleteConfirmation = useDisclosure();
  const channels = useMemoryChannels();
  const [channel] = useState(
    () =>
      channels.find(({ id }) => id === channelId) ??
      memoryRecall.createDraftFromVfo(memories.findFreeSlot(group)),
  );
  const [isStored, setIsStored] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const form = useForm({
    resolver: zodResolver(createChannelFormSchema(memories, channelId)),
    defaultValues: createChannelForm(channel),
  });

  // In an effect, so that DiscardGuard has seen isStored before the screen closes.
  useEffect(() => {
    if (isStored) navigation.goBack();
  }, [isStored, navigation]);

  const storeChange = (applyChange: () => void, message: string): void => {
    try {
      applyChange();
    } catch (error) {
      return setErrorMessage(describeMemoryError(error));
    }
    showToast(message);
    setIsStored(true);
  };
  const saveChannel = form.handleSubmit((draft) =>
    storeChange(() => memories.saveChannel(draft, channelId), 'Memory saved'),
  );

  return (
    <DetailScreen
      title={channelId ? 'Edit memory' : 'Add memory'}
      onBack={navigation.goBack}
      footer={
        <>
          {errorMessage !== undefined && <Notice severity="error" text={errorMessage} />}
          <Button label="Save memory" onPress={() => void saveChannel()} />
        </>
      }
    >
      <ScrollContent>
        <ChannelSection form={form} initialSlot={channel} />
        <TuningSection form={form} />
        <RepeaterSection form={form} />
        {channelId !== undefined && (
          <Button label="Delete memory" variant="destructive" onPress={deleteConfirmation.open} />
        )}
      </ScrollContent>
      {channelId !== undefined && deleteConfirmation.isOpen && (
        <ConfirmSheet
          title={`Delete ${channel.name || `channel ${channel.number}`}?`}
          message="It is removed from this phone. This can’t be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => storeChange(() => memories.deleteChannel(channelId), 'Memory deleted')}
          onClose={deleteConfirmation.close}
        />
      )}
      <DiscardGuard hasChanges={form.formState.isDirty && !isStored} />
    </DetailScreen>
  );
}
