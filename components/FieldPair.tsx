import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';

/** A wide field beside a narrow one, such as an address and its port. */
export function FieldPair({
  children,
}: {
  children: [wide: ReactNode, narrow: ReactNode];
}): ReactNode {
  return (
    <Row align="flex-start">
      <View style={styles.wide}>{children[0]}</View>
      <View style={styles.narrow}>{children[1]}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ wide: { flex: 5 }, narrow: { flex: 3 } });
