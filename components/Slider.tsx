import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getAdjustableProps } from './adjustable';
import { Row } from './layout';
import { Text } from './Text';
import { createStyles } from './theme';
import { RADIUS, TOUCH_TARGET_SIZE } from './tokens';
import { useLayoutSize } from './useLayoutSize';

const THUMB_SIZE = 26;
const DRAG_THRESHOLD = 4;

interface SliderProps {
  label: string;
  isLabelHidden?: boolean;
  value: number;
  valueText: string;
  onChange: (value: number) => void;
  minimum?: number;
  maximum?: number;
  step?: number;
}

/** Calls onChange throughout a drag. */
export function Slider({
  label,
  isLabelHidden,
  value,
  valueText,
  onChange,
  minimum = 0,
  maximum = 100,
  step = 1,
}: SliderProps): ReactNode {
  const styles = useStyles();
  const [{ width }, handleLayout] = useLayoutSize();
  const travel = Math.max(1, width - THUMB_SIZE);
  const clampValue = (candidate: number): number => Math.min(maximum, Math.max(minimum, candidate));
  const getCenterX = (candidate: number): number =>
    THUMB_SIZE / 2 + (travel * (clampValue(candidate) - minimum)) / (maximum - minimum);
  const thumbX = getCenterX(value);
  // A signed range fills outwards from zero.
  const originX = minimum < 0 ? getCenterX(0) : 0;

  const changeValue = (candidate: number): void => {
    const nextValue = clampValue(Math.round(candidate / step) * step);
    if (nextValue !== value) onChange(nextValue);
  };
  const moveThumb = ({ x }: { x: number }): void =>
    changeValue(minimum + ((maximum - minimum) * (x - THUMB_SIZE / 2)) / travel);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(moveThumb),
    Gesture.Tap().runOnJS(true).onStart(moveThumb),
  );
  const accessibilityStep = Math.max(step, (maximum - minimum) / 20);

  return (
    <View
      {...getAdjustableProps(label, valueText, (direction) =>
        changeValue(value + direction * accessibilityStep),
      )}
    >
      {!isLabelHidden && (
        <Row justify="space-between">
          <Text style={styles.label}>{label}</Text>
          <Text weight="semibold" isTabular>
            {valueText}
          </Text>
        </Row>
      )}
      <GestureDetector gesture={gesture}>
        <View onLayout={handleLayout} style={styles.touchArea}>
          <View style={styles.track}>
            <View
              style={[
                styles.fill,
                { left: Math.min(originX, thumbX), width: Math.abs(thumbX - originX) },
              ]}
            />
          </View>
          <View style={[styles.thumb, { left: thumbX - THUMB_SIZE / 2 }]} />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  label: { flexShrink: 1 },
  touchArea: { height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: {
    height: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.primaryFill,
  },
}));
