import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormField, Sheet, type SheetProps, useToast } from '../../../components';
import { PORT_FIELD_PROPS } from '../../components/fieldProps';
import { useCatPreferences } from '../../hooks/useCat';
import { useServices } from '../../hooks/useServices';
import { catPortFormSchema } from '../../services/cat/catPreferences';

export function CatPortSheet({ onClose }: SheetProps): ReactNode {
  const { cat } = useServices();
  const { catPort } = useCatPreferences();
  const showToast = useToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(catPortFormSchema),
    defaultValues: { catPort: String(catPort) },
  });
  const savePort = handleSubmit((values) => {
    cat.preferences.update(values);
    showToast('Port saved');
    onClose();
  });
  return (
    <Sheet
      title="CAT port"
      subtitle="Programs expect 4532. A change disconnects the connected program."
      onClose={onClose}
    >
      <FormField
        {...PORT_FIELD_PROPS}
        control={control}
        name="catPort"
        enterKeyHint="done"
        onSubmitEditing={() => void savePort()}
      />
      <Button label="Save" onPress={() => void savePort()} />
    </Sheet>
  );
}
