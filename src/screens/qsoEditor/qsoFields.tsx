import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { formatWithMask } from 'react-native-mask-input';
import { type FieldProps, FormField } from '../../../components';
import { CALLSIGN_FIELD_PROPS, LOCATOR_FIELD_PROPS } from '../../components/fieldProps';
import type { QsoForm } from '../../services/logbook/qsoForm';
import { getDefaultReport } from '../../services/logbook/qsoModes';
import { ModeField } from './ModeField';

const TIME_MASK = [/\d/, /\d/, ':', /\d/, /\d/, ':', /\d/, /\d/];
// The numeric keypads of iOS have no minus sign, which a report in dB needs.
const REPORT_PROPS = {
  isMono: true,
  keyboardType: 'numbers-and-punctuation',
  selectTextOnFocus: true,
} as const;

export const QSO_FIELD_PROPS = {
  call: CALLSIGN_FIELD_PROPS,
  time: {
    label: 'Time (UTC)',
    isMono: true,
    inputMode: 'numeric',
    selectTextOnFocus: true,
    formatText: (text: string): string => formatWithMask({ text, mask: TIME_MASK }).masked,
  },
  frequency: { label: 'MHz', 'aria-label': 'Frequency in MHz', isMono: true, inputMode: 'decimal' },
  rstSent: { ...REPORT_PROPS, label: 'RST sent' },
  rstRcvd: { ...REPORT_PROPS, label: 'RST received' },
  name: { label: 'Name', autoCapitalize: 'words' },
  grid: LOCATOR_FIELD_PROPS,
  state: { label: 'State', autoCapitalize: 'characters' },
  country: { label: 'Country', autoCapitalize: 'words' },
  comment: { label: 'Comment' },
  stationCallsign: { ...CALLSIGN_FIELD_PROPS, label: 'Your callsign' },
  stationLocator: { ...LOCATOR_FIELD_PROPS, label: 'Your locator' },
} as const;

export interface QsoFormProps {
  form: UseFormReturn<QsoForm>;
}

export function QsoField({
  form,
  name,
  ...props
}: QsoFormProps & Partial<FieldProps> & { name: keyof typeof QSO_FIELD_PROPS }): ReactNode {
  return <FormField {...QSO_FIELD_PROPS[name]} {...props} control={form.control} name={name} />;
}

/** Reports that still have the default of the previous mode follow the new one. */
export function QsoModeField({ form }: QsoFormProps): ReactNode {
  const mode = useWatch({ control: form.control, name: 'mode' });
  const changeMode = (modeName: string): void => {
    for (const name of ['rstSent', 'rstRcvd'] as const) {
      if (form.getValues(name) === getDefaultReport(mode))
        form.setValue(name, getDefaultReport(modeName));
    }
    form.setValue('mode', modeName, { shouldDirty: true });
  };
  return <ModeField value={mode} onChange={changeMode} />;
}
