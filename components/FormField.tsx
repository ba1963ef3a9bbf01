import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface FormFieldProps<TValues extends FieldValues, TOutput> extends FieldProps {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPathByValue<TValues, string>;
  /** Rewrites the text as it is typed. */
  formatText?: (text: string) => string;
}

/** A Field bound to react-hook-form. */
export function FormField<TValues extends FieldValues, TOutput>({
  control,
  name,
  formatText,
  ...props
}: FormFieldProps<TValues, TOutput>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => onChange(formatText?.(text) ?? text)}
      onBlur={onBlur}
    />
  );
}
