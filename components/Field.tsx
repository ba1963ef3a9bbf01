import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactNode, type Ref, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { FONT_FAMILIES } from './fonts';
import { Column } from './layout';
import { Text } from './Text';
import { SurfaceContext, ThemeContext, useColors, useControlFill } from './theme';
import { MAX_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from './tokens';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface FieldProps extends InputProps {
  label: string;
  /** Leaves the label to screen readers, for a search or send box. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  isMono?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Field({
  label,
  isLabelHidden,
  error,
  hint,
  isMono,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}: FieldProps): ReactNode {
  const colors = useColors();
  const backgroundColor = useControlFill();
  const themeName = useContext(ThemeContext);
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input =
    useContext(SurfaceContext) === 'sheet'
      ? (BottomSheetTextInput as ComponentType<InputProps>)
      : TextInput;
  const focusColor = isFocused ? colors.accent : backgroundColor;
  const message = error ?? hint;
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="caption" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[styles.box, { backgroundColor, borderColor: error ? colors.danger : focusColor }]}
      >
        {leading}
        <Input
          aria-label={label}
          autoCorrect={false}
          keyboardAppearance={themeName}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primaryFill}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: colors.text, fontFamily: FONT_FAMILIES.regular[isMono ? 'mono' : 'sans'] },
            style,
          ]}
        />
        {trailing}
      </View>
      {message !== undefined && (
        <Text
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
          role={error ? 'alert' : undefined}
        >
          {message}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.sm,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    fontSize: 15,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
