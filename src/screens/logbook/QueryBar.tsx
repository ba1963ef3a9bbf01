import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../../components';
import { FilterChips } from './FilterChips';
import { SearchField } from './SearchField';

/** The search and the filters. They share one row in landscape, where height is scarce. */
export function QueryBar(props: ComponentProps<typeof SearchField>): ReactNode {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={isLandscape ? styles.row : styles.column}>
      <View style={isLandscape && styles.search}>
        <SearchField {...props} />
      </View>
      <View style={isLandscape && styles.filters}>
        <FilterChips filter={props.filter} onChange={props.onChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  search: { flex: 3 },
  filters: { flex: 4, marginLeft: -SPACING.lg },
});
