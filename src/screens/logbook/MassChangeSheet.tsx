import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  Button,
  FormField,
  Notice,
  OptionGrid,
  Row,
  SelectField,
  Sheet,
  type SheetProps,
  useDisclosure,
} from '../../../components';
import { useServices } from '../../hooks/useServices';
import {
  createMassChangeSchema,
  MASS_CHANGE_FIELDS,
  type MassChangeField,
} from '../../services/logbook/massChange';
import type { QsoFilter } from '../../services/logbook/qsoQuery';
import { BandField } from '../qsoEditor/BandField';
import { ModeField } from '../qsoEditor/ModeField';
import { QSO_FIELD_PROPS } from '../qsoEditor/qsoFields';
import { StatusField } from '../uploads/StatusField';
import { STATUS_OPTIONS } from '../uploads/uploadText';
import { formatQsoCount } from './qsoText';
import { useWrite } from './useWrite';

interface PickerProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

function StatusPicker(props: PickerProps): ReactNode {
  return <StatusField {...props} options={STATUS_OPTIONS} />;
}

/** A field without a Picker is typed. */
const FIELDS: Record<
  MassChangeField,
  { label: string; Picker?: typeof StatusPicker; initialValue?: string }
> = {
  ...QSO_FIELD_PROPS,
  confirmUploadStatus: { label: 'LoTW status', Picker: StatusPicker, initialValue: 'notSent' },
  dbLogUploadStatus: { label: 'QRZ status', Picker: StatusPicker, initialValue: 'notSent' },
  band: { label: 'Band', Picker: BandField, initialValue: '20m' },
  mode: { label: 'Mode', Picker: ModeField, initialValue: 'SSB' },
};
const FIELD_OPTIONS = MASS_CHANGE_FIELDS.map((value) => ({ value, label: FIELDS[value].label }));

function describeEffect(value: string): string {
  if (value === 'notSent') return 'These QSOs will be ready to upload again.';
  return value.trim() === '' ? 'This field will be cleared.' : 'The old values will be replaced.';
}

interface MassChangeSheetProps extends SheetProps {
  filter: QsoFilter;
  qsoCount: number;
  onChanged: () => void;
}

export function MassChangeSheet({
  filter,
  qsoCount,
  onChanged,
  onClose,
}: MassChangeSheetProps): ReactNode {
  const { logbook } = useServices();
  const fieldSheet = useDisclosure();
  const { isWriting, failureNotice, runWrite } = useWrite(onChanged);
  const [field, setField] = useState<MassChangeField>('confirmUploadStatus');
  const { Picker, initialValue = '', ...inputProps } = FIELDS[field];
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(createMassChangeSchema(field)),
    defaultValues: { value: initialValue },
  });
  const value = useWatch({ control, name: 'value' });
  const countText = formatQsoCount(qsoCount);
  const selectField = (nextField: MassChangeField): void => {
    setField(nextField);
    reset({ value: FIELDS[nextField].initialValue ?? '' });
    fieldSheet.close();
  };
  const applyChange = handleSubmit((changes) =>
    runWrite(() => logbook.changeQsos(filter, changes), `${countText} changed`),
  );

  return (
    <Sheet title={`Change ${countText}`} onClose={onClose}>
      <SelectField label="Field" value={inputProps.label} onPress={fieldSheet.open} />
      {Picker ? (
        <Picker
          label="New value"
          value={value}
          onChange={(nextValue) => reset({ value: nextValue })}
        />
      ) : (
        <FormField {...inputProps} label="New value" control={control} name="value" />
      )}
      <Notice severity="warning" text={`${describeEffect(value)} This can’t be undone.`} />
      {failureNotice}
      <Row>
        <Button label="Cancel" variant="secondary" isFlexible onPress={onClose} />
        <Button
          label={`Change ${countText}`}
          isFlexible
          isBusy={isWriting}
          onPress={() => void applyChange()}
        />
      </Row>
      {fieldSheet.isOpen && (
        <Sheet title="Field to change" onClose={fieldSheet.close}>
          <OptionGrid
            label="Field"
            columnCount={2}
            options={FIELD_OPTIONS}
            value={field}
            onChange={selectField}
          />
        </Sheet>
      )}
    </Sheet>
  );
}
