import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { useColors, useControlFill } from './theme';
import {
  type ColorName,
  RADIUS,
  SPACING,
  TINT_OPACITY,
  TOUCH_TARGET_SIZE,
  withOpacity,
} from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const CHIP_HEIGHT = 32;

interface ChipProps extends TouchableProps {
  /** The visible text, when it differs from label. Empty for a chip with only an icon. */
  text?: string;
  icon?: IconGlyph;
  trailingIcon?: IconGlyph;
  isSelected?: boolean;
  color?: ColorName;
}

export function Chip({
  label,
  text = label,
  icon,
  trailingIcon,
  isSelected,
  color = isSelected ? 'accent' : 'text',
  style,
  ...props
}: ChipProps): ReactNode {
  const colors = useColors();
  const controlFill = useControlFill();
  const backgroundColor = isSelected ? withOpacity(colors[color], TINT_OPACITY) : controlFill;
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      hitSlop={(TOUCH_TARGET_SIZE - CHIP_HEIGHT) / 2}
      {...props}
      style={[styles.chip, { backgroundColor }, style]}
    >
      {icon && <Icon glyph={icon} color={color} size={15} />}
      {text !== '' && (
        <Text variant="caption" weight="medium" color={color} numberOfLines={1}>
          {text}
        </Text>
      )}
      {trailingIcon && <Icon glyph={trailingIcon} color={color} size={14} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
  },
});
