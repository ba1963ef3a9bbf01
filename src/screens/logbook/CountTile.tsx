import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, RADIUS, SPACING, Text, useControlFill } from '../../../components';
import { formatInteger } from '../../components/format';

/** One figure of a summary. color applies only above zero. */
export function CountTile({
  label,
  count,
  color,
}: {
  label: string;
  count: number;
  color?: ColorName;
}): ReactNode {
  const backgroundColor = useControlFill();
  return (
    <View accessible aria-label={`${label}: ${count}`} style={[styles.tile, { backgroundColor }]}>
      <Text variant="micro" color="textSecondary">
        {label}
      </Text>
      <Text
        variant="heading"
        color={count > 0 ? color : undefined}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatInteger(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.field,
  },
});
