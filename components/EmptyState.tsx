import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { useControlFill } from './theme';
import { RADIUS, SPACING } from './tokens';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconGlyph;
  drawing?: ReactNode;
  /** The actions. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  drawing,
  children,
}: EmptyStateProps): ReactNode {
  const backgroundColor = useControlFill();
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      {drawing}
      {icon && (
        <View style={[styles.iconCircle, { backgroundColor }]}>
          <Icon glyph={icon} color="accent" size={30} />
        </View>
      )}
      <Column style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="xs" style={styles.actions}>
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  text: { maxWidth: 310 },
  actions: { minWidth: 220 },
});
