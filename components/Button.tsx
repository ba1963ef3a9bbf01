import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useColors, useControlFill } from './theme';
import { type ColorName, RADIUS, SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const TEXT_COLORS = {
  primary: 'onPrimaryFill',
  secondary: 'text',
  destructive: 'danger',
  danger: 'onDangerFill',
  link: 'accent',
} satisfies Record<string, ColorName>;

interface ButtonProps extends TouchableProps {
  variant?: keyof typeof TEXT_COLORS;
  icon?: IconGlyph;
  isCompact?: boolean;
  /** Shares the width of a Row with its siblings. */
  isFlexible?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  variant = 'primary',
  icon,
  isCompact,
  isFlexible,
  isBusy,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const controlFill = useControlFill();
  const color = TEXT_COLORS[variant];
  const backgroundColor = {
    primary: colors.primaryFill,
    secondary: controlFill,
    destructive: controlFill,
    danger: colors.dangerFill,
    link: undefined,
  }[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        { backgroundColor },
        style,
      ]}
    >
      {isBusy && <Spinner color={color} />}
      {icon && !isBusy && <Icon glyph={icon} color={color} size={isCompact ? 16 : 20} />}
      <Text weight="semibold" color={color} align="center" style={styles.label}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE },
  flexible: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
