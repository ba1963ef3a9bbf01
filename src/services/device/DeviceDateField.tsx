import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import type { DateFieldProps } from '../platform/DateField';

export function DeviceDateField({
  label,
  value,
  onChange,
  themeName,
  accentColor,
  textStyle,
}: DateFieldProps): ReactNode {
  // The value is a calendar day, so it goes to the picker and back in the phone's own time zone.
  const pickerProps = {
    mode: 'date',
    value: parseISO(value),
    onValueChange: (_event: unknown, date: Date): void => onChange(format(date, 'yyyy-MM-dd')),
  } as const;
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        themeVariant={themeName}
        accentColor={accentColor}
        style={styles.compactPicker}
      />
    );
  }
  const text = format(pickerProps.value, 'd MMM yyyy');
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={textStyle} maxFontSizeMultiplier={1.5}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  compactPicker: { alignSelf: 'flex-start' },
  button: { flexGrow: 1, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
