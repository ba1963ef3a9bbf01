import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useControlFill } from './theme';
import { type ColorName, RADIUS, SPACING } from './tokens';
import { Touchable } from './Touchable';

interface TileProps {
  label: string;
  value: string;
  color?: ColorName;
  /** Without it, the tile only displays its value. */
  onPress?: () => void;
}

export function Tile({ label, value, color, onPress }: TileProps): ReactNode {
  const style = [styles.tile, { backgroundColor: useControlFill() }];
  const description = `${label}: ${value}`;
  const content = (
    <>
      <Text variant="micro" color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
      <Text weight="semibold" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable label={description} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={description} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 48,
    justifyContent: 'center',
    paddingLeft: 10,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
  },
});
