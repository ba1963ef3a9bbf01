import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createStyles, SPACING, Text, TOUCH_TARGET_SIZE, Touchable } from '../../../components';

export function OperateTabBar({ state, navigation }: MaterialTopTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {name}
              </Text>
              {isSelected && <View style={styles.indicator} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
  tabs: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: SPACING.sm },
  tab: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  indicator: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: 0,
    height: 2,
    backgroundColor: colors.primaryFill,
  },
}));
