import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  Button,
  FieldPair,
  FormField,
  type Option,
  SegmentedControl,
  Sheet,
  type SheetProps,
  useToast,
} from '../../../components';
import { HOST_FIELD_PROPS, PORT_FIELD_PROPS } from '../../components/fieldProps';
import { useForwardingPreferences } from '../../hooks/useLogbook';
import { useServices } from '../../hooks/useServices';
import {
  type ForwardingFormat,
  forwardingFormSchema,
  USUAL_PORTS,
} from '../../services/logbook/forwarding/LogForwarder';

const FORMAT_OPTIONS: Option<ForwardingFormat>[] = [
  { value: 'wsjtx', label: 'WSJT-X', description: 'Most logging programs' },
  { value: 'adif', label: 'Plain ADIF', description: 'N1MM Logger+, Log4OM' },
];

/** Sets where new QSOs are forwarded to, and turns forwarding on. */
export function ForwardingSheet({ onClose }: SheetProps): ReactNode {
  const { logForwarder } = useServices();
  const preferences = useForwardingPreferences();
  const showToast = useToast();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(forwardingFormSchema),
    defaultValues: { ...preferences, udpPort: String(preferences.udpPort) },
  });
  const [format, udpPort] = useWatch({ control, name: ['format', 'udpPort'] });
  const changeFormat = (value: ForwardingFormat): void => {
    if (Number(udpPort) === USUAL_PORTS[format]) setValue('udpPort', String(USUAL_PORTS[value]));
    setValue('format', value);
  };
  const saveDestination = handleSubmit((values) => {
    logForwarder.preferences.update({ ...values, isEnabled: true });
    showToast('New QSOs will be forwarded');
    onClose();
  });
  return (
    <Sheet
      title="Forward by UDP"
      subtitle="Enter the computer that runs your logging program."
      onClose={onClose}
    >
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={changeFormat}
      />
      <FieldPair>
        <FormField {...HOST_FIELD_PROPS} control={control} name="udpHost" />
        <FormField {...PORT_FIELD_PROPS} control={control} name="udpPort" />
      </FieldPair>
      <Button label="Save" onPress={() => void saveDestination()} />
    </Sheet>
  );
}
