import type { ReactNode } from 'react';
import type { DateFieldProps } from '../../src/services/platform/DateField';

export function BrowserDateField({
  label,
  value,
  onChange,
  themeName,
  textStyle,
}: DateFieldProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      required
      min="1900-01-01"
      max="9999-12-31"
      defaultValue={value}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        ...textStyle,
        colorScheme: themeName,
        width: '100%',
        padding: 0,
        border: 0,
        outline: 0,
        background: 'none',
      }}
    />
  );
}
