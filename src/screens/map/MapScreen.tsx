import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  useLayoutSize,
} from '../../../components';
import { useLookup } from '../../hooks/useLookup';
import type { MainTabParams } from '../root/routes';
import { CallSearch } from './CallSearch';
import { OverviewCard } from './OverviewCard';
import { StationCard } from './StationCard';
import { StationMap } from './StationMap';

const SIDE_PANEL_WIDTH = 380;
const MIN_SIDE_PANEL_SCREEN_WIDTH = 600;
const SEARCH_HEIGHT = TOUCH_TARGET_SIZE + SPACING.md;

export function MapScreen({
  navigation,
  route,
}: BottomTabScreenProps<MainTabParams, 'Map'>): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const [{ height: cardHeight }, handleCardLayout] = useLayoutSize();
  const call = route.params?.call?.toUpperCase() ?? '';
  const { result, isFetching, refetch } = useLookup(call);

  const hasSidePanel = width > height && width >= MIN_SIDE_PANEL_SCREEN_WIDTH;
  const viewport = useMemo(() => {
    const insets = hasSidePanel
      ? { top, bottom: 0, left: left + SIDE_PANEL_WIDTH, right }
      : { top: top + SEARCH_HEIGHT, bottom: cardHeight + SPACING.sm, left, right };
    return { width, height, insets };
  }, [cardHeight, hasSidePanel, height, left, right, top, width]);

  const selectCall = (selectedCall: string): void => {
    if (selectedCall === call) refetch();
    else navigation.setParams({ call: selectedCall });
  };
  return (
    <View onLayout={handleLayout} style={styles.screen}>
      {width > 0 && <StationMap viewport={viewport} result={result} onSelectCall={selectCall} />}
      <View style={[styles.panel, { top, left, width: hasSidePanel ? SIDE_PANEL_WIDTH : '100%' }]}>
        <CallSearch key={call} initialCall={call} onSearch={selectCall} />
        <ScrollView
          onLayout={handleCardLayout}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.card}
        >
          {result ? (
            <StationCard result={result} isFetching={isFetching} />
          ) : (
            <OverviewCard onSelectCall={selectCall} />
          )}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  panel: {
    position: 'absolute',
    bottom: 0,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.sm,
    pointerEvents: 'box-none',
  },
  card: { flexGrow: 0, borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.border },
}));
