import { zodResolver } from '@hookform/resolvers/zod';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  Column,
  ConfirmSheet,
  FormField,
  ListRow,
  Sheet,
  type SheetProps,
  useToast,
} from '../../../components';
import { formatCount } from '../../components/format';
import { useMemoryChannels } from '../../hooks/useMemories';
import { useServices } from '../../hooks/useServices';
import { createGroupFormSchema } from '../../services/memories/channelForm';
import { describeMemoryError } from './memoryMessages';

interface MemoryMenuProps extends SheetProps {
  /** When absent, the actions apply to every memory. */
  group?: string;
  onImport: () => void;
  onRename: (group: string) => void;
}

export function MemoryMenu({ group, onImport, onRename, onClose }: MemoryMenuProps): ReactNode {
  const { memories, memoryTransfer } = useServices();
  const showToast = useToast();
  const [action, setAction] = useState<'rename' | 'delete'>();
  const channels = useMemoryChannels().filter((channel) => !group || channel.group === group);
  const count = formatCount(channels.length, 'memory', 'memories');
  const showError = (error: unknown): void => showToast(describeMemoryError(error), 'error');

  const importChannels = (): void => {
    onClose();
    onImport();
  };
  const exportChannels = (): void => {
    onClose();
    memoryTransfer.exportChannels(channels).catch(showError);
  };
  const deleteChannels = (): void => {
    try {
      if (group) memories.deleteGroup(group);
      else memories.deleteAllChannels();
      showToast(`${count} deleted`);
    } catch (error) {
      showError(error);
    }
  };

  if (action === 'rename' && group)
    return <RenameGroupSheet group={group} onRename={onRename} onClose={onClose} />;
  if (action === 'delete') {
    return (
      <ConfirmSheet
        title={group ? `Delete “${group}”?` : 'Delete all memories?'}
        message={`This removes ${count} from this phone and can’t be undone.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteChannels}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={group ?? 'All memories'} subtitle={count} onClose={onClose}>
      <Column gap="none">
        <ListRow
          label="Import CSV file"
          description="From Fardial, CHIRP or an Icom radio"
          icon={Download}
          onPress={importChannels}
        />
        <ListRow
          label={group ? 'Export this group' : 'Export all'}
          description="As a CSV file"
          icon={Share}
          onPress={exportChannels}
        />
        {group !== undefined && (
          <ListRow label="Rename group" icon={Pencil} onPress={() => setAction('rename')} />
        )}
        <ListRow
          label={group ? 'Delete group' : 'Delete all'}
          icon={Trash}
          color="danger"
          onPress={() => setAction('delete')}
        />
      </Column>
    </Sheet>
  );
}

function RenameGroupSheet({
  group,
  onRename,
  onClose,
}: Required<Omit<MemoryMenuProps, 'onImport'>>): ReactNode {
  const { memories } = useServices();
  const showToast = useToast();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createGroupFormSchema(memories, group)),
    defaultValues: { group },
  });
  const renameGroup = handleSubmit((form) => {
    try {
      memories.renameGroup(group, form.group);
    } catch (error) {
      return setError('group', { message: describeMemoryError(error) });
    }
    showToast('Group renamed');
    onRename(form.group);
    onClose();
  });
  return (
    <Sheet title="Rename group" onClose={onClose}>
      <FormField
        label="Group name"
        control={control}
        name="group"
        enterKeyHint="done"
        onSubmitEditing={() => void renameGroup()}
      />
      <Button label="Rename" onPress={() => void renameGroup()} />
    </Sheet>
  );
}
