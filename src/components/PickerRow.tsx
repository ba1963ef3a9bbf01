import type { ReactNode } from 'react';
import { type ChoiceProps, ListRow, OptionGrid, Sheet, useDisclosure } from '../../components';

/** A row that shows the chosen option, and opens a sheet with all of them. */
export function PickerRow<TValue>({
  onChange,
  ...props
}: ChoiceProps<TValue> & { columnCount: number }): ReactNode {
  const sheet = useDisclosure();
  const { label, options, value } = props;
  const selectOption = (selectedValue: TValue): void => {
    sheet.close();
    onChange(selectedValue);
  };
  return (
    <>
      <ListRow
        label={label}
        value={options.find((option) => option.value === value)?.label ?? String(value)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={label} onClose={sheet.close}>
          <OptionGrid {...props} onChange={selectOption} />
        </Sheet>
      )}
    </>
  );
}
