import { type ReactNode, useState } from 'react';
import {
  Button,
  Field,
  OptionGrid,
  SelectField,
  Sheet,
  type SheetProps,
  useDisclosure,
} from '../../../components';
import { COMMON_MODE_NAMES } from '../../services/logbook/qsoModes';

const MODE_OPTIONS = COMMON_MODE_NAMES.map((name) => ({ value: name, label: name }));

interface ModeProps {
  value: string;
  onChange: (modeName: string) => void;
}

function ModeSheet({ value, onChange, onClose }: ModeProps & SheetProps): ReactNode {
  const [otherName, setOtherName] = useState('');
  const selectMode = (modeName: string): void => {
    onChange(modeName.trim().toUpperCase() || value);
    onClose();
  };
  return (
    <Sheet title="Mode" onClose={onClose}>
      <OptionGrid
        label="Mode"
        columnCount={4}
        options={MODE_OPTIONS}
        value={value}
        onChange={selectMode}
      />
      <Field
        label="Another mode"
        autoCapitalize="characters"
        enterKeyHint="done"
        maxLength={20}
        value={otherName}
        onChangeText={setOtherName}
        onSubmitEditing={() => selectMode(otherName)}
        trailing={
          otherName !== '' && (
            <Button label="Use" variant="link" isCompact onPress={() => selectMode(otherName)} />
          )
        }
      />
    </Sheet>
  );
}

export function ModeField({ label = 'Mode', ...props }: ModeProps & { label?: string }): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <SelectField label={label} value={props.value} onPress={sheet.open} />
      {sheet.isOpen && <ModeSheet {...props} onClose={sheet.close} />}
    </>
  );
}
