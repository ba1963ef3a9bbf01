import {
  type ComponentType,
  createContext,
  createElement,
  type ReactNode,
  useContext,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  FONT_FAMILIES,
  RADIUS,
  SPACING,
  Text,
  ThemeContext,
  useColors,
  useControlFill,
} from '../../components';
import type { DateFieldProps } from '../services/platform/DateField';

export const DateFieldContext = createContext<ComponentType<DateFieldProps> | undefined>(undefined);

/** The platform's date control, in the frame of a Field. */
export function DateField(props: Pick<DateFieldProps, 'label' | 'value' | 'onChange'>): ReactNode {
  const platformField = useContext(DateFieldContext);
  const themeName = useContext(ThemeContext);
  const colors = useColors();
  const backgroundColor = useControlFill();
  if (!platformField) throw new Error('DateField requires a DateFieldContext');
  const textStyle = { color: colors.text, fontFamily: FONT_FAMILIES.regular.sans, fontSize: 15 };
  return (
    <Column gap="xs">
      <Text variant="caption" color="textSecondary" aria-hidden>
        {props.label}
      </Text>
      <View style={[styles.box, { backgroundColor }]}>
        {createElement(platformField, {
          ...props,
          themeName,
          accentColor: colors.accent,
          textStyle,
        })}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 47,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
  },
});
