import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/**
 * Keeps the end of children above the keyboard, in a pane that ends at the bottom tabs.
 * KeyboardAvoidingView needs the position of the pane's top, which moves as the keyboard opens.
 */
export function KeyboardAvoidingPane({ children }: { children: ReactNode }): ReactNode {
  const tabBarHeight = useBottomTabBarHeight();
  // The library reports the height as a negative translation.
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();
  const paddingStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(0, -keyboardTranslation.get() - tabBarHeight),
  }));
  return <Animated.View style={[styles.pane, paddingStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  // When the keyboard leaves too little room, the top is clipped.
  pane: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});
