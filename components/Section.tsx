import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { Text } from './Text';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant="micro"
      weight="semibold"
      color="textSecondary"
      style={styles.title}
    >
      {title}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column>
      <SectionTitle title={title} />
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({ title: { textTransform: 'uppercase', letterSpacing: 0.6 } });
