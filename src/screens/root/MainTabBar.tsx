import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Globe from 'lucide-react-native/icons/globe';
import Radar from 'lucide-react-native/icons/radar';
import Radio from 'lucide-react-native/icons/radio';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  createStyles,
  Icon,
  type IconGlyph,
  SPACING,
  Text,
  TOUCH_TARGET_SIZE,
  Touchable,
} from '../../../components';
import { RadioBar } from '../../components/RadioBar';
import { useHasSession } from '../../hooks/useConnection';
import type { MainTabParams } from './routes';

const TAB_ICONS: Record<keyof MainTabParams, IconGlyph> = {
  Radio,
  Log: BookOpen,
  Cluster: Radar,
  Map: Globe,
  Settings,
};

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const hasSession = useHasSession();
  const { width, height } = useWindowDimensions();
  const isShort = width > height && height < 500;
  const isOperating = getFocusedRouteNameFromRoute(state.routes[state.index]) === 'Operate';
  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={{ paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom }}
    >
      {hasSession && !isOperating && (
        <View style={styles.radioBar}>
          <RadioBar />
        </View>
      )}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isShort && styles.shortTab]}
            >
              <Icon glyph={TAB_ICONS[name as keyof MainTabParams]} color={color} size={22} />
              <Text variant="micro" weight="medium" color={color} maxFontSizeMultiplier={1.2}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  radioBar: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  tabs: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 2 },
  shortTab: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', gap: SPACING.sm },
}));
