import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  /** What a screen reader says. */
  label: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable control: labelled, and visibly pressed or disabled. */
export function Touchable({
  label,
  isDisabled,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
