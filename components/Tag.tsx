import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useColors } from './theme';
import { type ColorName, RADIUS, SPACING, TINT_OPACITY, withOpacity } from './tokens';

export function Tag({
  text,
  color = 'textSecondary',
}: {
  text: string;
  color?: ColorName;
}): ReactNode {
  const backgroundColor = withOpacity(useColors()[color], TINT_OPACITY);
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Text variant="micro" weight="semibold" color={color} numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.tag },
});
