import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { useControlFill } from './theme';
import { type ColorName, RADIUS, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconGlyph;
  color?: ColorName;
  shape?: 'round' | 'square' | 'plain';
}

export function IconButton({
  icon,
  color,
  shape = 'round',
  style,
  ...props
}: IconButtonProps): ReactNode {
  const backgroundColor = useControlFill();
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        shape === 'square' && styles.square,
        shape !== 'plain' && { backgroundColor },
        style,
      ]}
    >
      <Icon glyph={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  square: { width: 52, height: 52, borderRadius: RADIUS.card },
});
