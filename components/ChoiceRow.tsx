import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import type { ChoiceProps } from './OptionGrid';
import { SegmentedControl } from './SegmentedControl';
import { Text } from './Text';
import { SPACING } from './tokens';

/** A labelled SegmentedControl, for a ListCard. */
export function ChoiceRow<TValue>(props: ChoiceProps<TValue>): ReactNode {
  return (
    <Column style={styles.row}>
      <Text aria-hidden>{props.label}</Text>
      <SegmentedControl {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: SPACING.md, paddingBottom: SPACING.lg } });
