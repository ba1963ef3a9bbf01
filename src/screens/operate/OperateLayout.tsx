import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useLayoutSize } from '../../../components';
import { useConnection } from '../../hooks/useConnection';
import { LinkLostCard } from '../connection/LinkLostCard';
import { useHasLargeText } from '../controls/useHasLargeText';
import { Indicators } from './Indicators';
import { OperateHeader } from './OperateHeader';
import type { OperateTab } from './operateTabs';
import { RadioMeters } from './RadioMeters';
import { VfoARow } from './VfoARow';
import { VfoBRow } from './VfoBRow';

const TWO_COLUMN_MIN_WIDTH = 620;
const MAX_SIDE_COLUMN_WIDTH = 440;
const COMPACT_DISPLAY_HEIGHT = 104;
const MIN_DISPLAY_HEIGHT = 96;
/** The tab bar, two rows of tiles, the dial and PTT. */
const CONTROLS_HEIGHT = 284;
/** With large text the tiles take three taller rows. */
const LARGE_TEXT_CONTROLS_HEIGHT = 378;

/** The frequency and display of tab, with the tabs below them, or beside them on a wide screen. */
export function OperateLayout({
  tab,
  children,
}: {
  tab: OperateTab;
  children: ReactNode;
}): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const [{ width }, handleLayout] = useLayoutSize();
  const isLost = useConnection((state) => state.link === 'lost');
  const isWide = width >= TWO_COLUMN_MIN_WIDTH;
  // On a small phone, a send box has room above the keyboard only without the display.
  const isTyping = useKeyboardState((state) => state.isVisible);
  const isCompact = tab.isCompact && !isWide;
  const controlsHeight = useHasLargeText() ? LARGE_TEXT_CONTROLS_HEIGHT : CONTROLS_HEIGHT;
  const stackedStyle = isCompact ? styles.flexible : { flexShrink: 1, height: controlsHeight };

  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.flexible,
        isWide && styles.columns,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={[!isCompact && styles.growing, isWide && styles.flexible]}>
        <OperateHeader />
        <View aria-hidden={isLost} style={[styles.growing, isLost && styles.inactive]}>
          <View style={styles.readouts}>
            <VfoARow isCompact={isCompact} />
            {!isCompact && <VfoBRow />}
            {!isCompact && <RadioMeters />}
          </View>
          <Indicators />
          <View
            style={[
              styles.display,
              isCompact && (isTyping ? styles.collapsedDisplay : styles.compactDisplay),
              isWide && styles.wideDisplay,
            ]}
          >
            <View style={StyleSheet.absoluteFill}>
              <tab.Display />
            </View>
          </View>
        </View>
      </View>
      <View
        aria-hidden={isLost}
        style={[isWide ? styles.sideColumn : stackedStyle, isLost && styles.inactive]}
      >
        {children}
      </View>
      {isLost && <LinkLostCard />}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  growing: { flexGrow: 1 },
  columns: { flexDirection: 'row' },
  readouts: { gap: 2, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  display: { flexGrow: 1, height: MIN_DISPLAY_HEIGHT },
  compactDisplay: { height: COMPACT_DISPLAY_HEIGHT },
  collapsedDisplay: { height: 0, overflow: 'hidden' },
  wideDisplay: { height: 0 },
  sideColumn: { width: '48%', maxWidth: MAX_SIDE_COLUMN_WIDTH },
  inactive: { opacity: 0.3, pointerEvents: 'none' },
});
