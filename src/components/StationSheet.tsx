import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormField, Grid, Sheet, type SheetProps, useToast } from '../../components';
import { useServices } from '../hooks/useServices';
import { useSettings } from '../hooks/useSettings';
import { stationFormSchema } from '../services/settings/settings';
import { CALLSIGN_FIELD_PROPS, LOCATOR_FIELD_PROPS } from './fieldProps';

/** Edits the default callsign and locator. */
export function StationSheet({ onClose }: SheetProps): ReactNode {
  const { settings } = useServices();
  const { callsign, locator } = useSettings();
  const showToast = useToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(stationFormSchema),
    defaultValues: { callsign, locator },
  });
  const saveStation = handleSubmit((station) => {
    settings.update(station);
    showToast('Station saved');
    onClose();
  });
  return (
    <Sheet
      title="Your station"
      subtitle="Used for the log, the cluster and the map while no radio is connected."
      onClose={onClose}
    >
      <Grid columnCount={2}>
        <FormField {...CALLSIGN_FIELD_PROPS} control={control} name="callsign" />
        <FormField
          {...LOCATOR_FIELD_PROPS}
          control={control}
          name="locator"
          enterKeyHint="done"
          onSubmitEditing={() => void saveStation()}
        />
      </Grid>
      <Button label="Save" onPress={() => void saveStation()} />
    </Sheet>
  );
}
