import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  cancelAnimation,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import {
  createStyles,
  getAdjustableProps,
  RADIUS,
  TOUCH_TARGET_SIZE,
  useColors,
  useControlFill,
  useLayoutSize,
} from '../../../components';
import { useServices } from '../../hooks/useServices';

/** The distance between ticks, which is also the drag distance of one tuning step. */
const TICK_SPACING = 8;
const TICKS_PER_MAJOR_TICK = 5;
const PATTERN_WIDTH = TICK_SPACING * TICKS_PER_MAJOR_TICK;
const DRAG_THRESHOLD = 2;
/** A slower release, in points per second, stops at once, so that fine tuning does not drift. */
const MIN_MOMENTUM_VELOCITY = 250;

function createTickPath(width: number): string {
  return Array.from({ length: Math.ceil(width / TICK_SPACING) }, (_, index) => {
    const height = index % TICKS_PER_MAJOR_TICK === 0 ? 20 : 11;
    return `M${index * TICK_SPACING + 1} ${(TOUCH_TARGET_SIZE - height) / 2}v${height}`;
  }).join('');
}

interface TuningDialProps {
  label: string;
  valueText: string;
  onTurn: (stepCount: number) => void;
}

/** Moves like the scale under a pointer: dragging left raises the frequency, as on the waterfall. */
export function TuningDial({ label, valueText, onTurn }: TuningDialProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { platform } = useServices();
  const backgroundColor = useControlFill();
  const gradientId = useId();
  const [{ width }, handleLayout] = useLayoutSize();
  const offset = useSharedValue(0);

  const turnDial = (stepCount: number): void => {
    onTurn(stepCount);
    platform.haptics.play('step');
  };
  useAnimatedReaction(
    () => Math.round(offset.get() / TICK_SPACING),
    (tickIndex, previousIndex) => {
      if (previousIndex !== null && tickIndex !== previousIndex)
        scheduleOnRN(turnDial, previousIndex - tickIndex);
    },
  );
  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => cancelAnimation(offset))
    .onChange(({ changeX }) => offset.set(offset.get() + changeX))
    .onEnd(({ velocityX }) => {
      if (Math.abs(velocityX) > MIN_MOMENTUM_VELOCITY)
        offset.set(withDecay({ velocity: velocityX, deceleration: 0.996 }));
    });
  const ticksStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (offset.get() % PATTERN_WIDTH) - PATTERN_WIDTH }],
  }));
  const ticksWidth = width + 2 * PATTERN_WIDTH;

  return (
    <GestureDetector gesture={drag}>
      <View
        {...getAdjustableProps(label, valueText, turnDial)}
        onLayout={handleLayout}
        style={[styles.dial, { backgroundColor }]}
      >
        <Animated.View style={[styles.ticks, ticksStyle]}>
          <Svg width={ticksWidth} height={TOUCH_TARGET_SIZE}>
            <Path d={createTickPath(ticksWidth)} stroke={colors.textSecondary} strokeWidth={1.3} />
          </Svg>
        </Animated.View>
        <Svg width={width} height={TOUCH_TARGET_SIZE} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId}>
              <Stop offset={0.01} stopColor={backgroundColor} />
              <Stop offset={0.5} stopColor={backgroundColor} stopOpacity={0} />
              <Stop offset={0.99} stopColor={backgroundColor} />
            </LinearGradient>
          </Defs>
          <Rect width={width} height={TOUCH_TARGET_SIZE} fill={`url(#${gradientId})`} />
        </Svg>
        <View style={styles.pointer} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  dial: {
    flex: 1,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.field,
  },
  ticks: { position: 'absolute', left: 0, top: 0 },
  pointer: { width: 2, height: 28, borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));
