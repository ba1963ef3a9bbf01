import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useServices } from '../../hooks/useServices';
import type { Services } from '../../services/createServices';
import { type Axis, getAxisFrequencyHz, getHzPerPoint } from './axis';

const DRAG_THRESHOLD = 4;
/** The pinch scale that changes the span by one step. */
const PINCH_STEP_SCALE = 1.6;

/** Dragging moves the spectrum under the marker, a tap tunes to it, and a pinch changes the span. */
function createScopeGesture(
  { parameters, scope, tuning }: Services,
  width: number,
): ComposedGesture {
  const progress = { dragStartHz: 0, pinchStepCount: 0 };
  const getAxis = (): Axis => ({ lowerHz: 0, upperHz: 0, ...scope.store.getState().range, width });

  const startDrag = (): void => {
    progress.dragStartHz = parameters.store.getState().frequencyHz;
  };
  const updateDrag = ({ translationX }: { translationX: number }): void =>
    tuning.tuneNear(progress.dragStartHz - translationX * getHzPerPoint(getAxis()));
  const tuneToPoint = ({ x }: { x: number }): void =>
    tuning.centerPassbandOn(getAxisFrequencyHz(getAxis(), x), getHzPerPoint(getAxis()));
  const startPinch = (): void => {
    progress.pinchStepCount = 0;
  };
  const updatePinch = ({ scale }: { scale: number }): void => {
    const stepCount = -Math.trunc(Math.log(scale) / Math.log(PINCH_STEP_SCALE));
    if (stepCount !== progress.pinchStepCount)
      scope.changeSpan(stepCount - progress.pinchStepCount);
    progress.pinchStepCount = stepCount;
  };

  return Gesture.Race(
    Gesture.Pinch().runOnJS(true).onStart(startPinch).onUpdate(updatePinch),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(startDrag)
      .onUpdate(updateDrag),
    Gesture.Tap().runOnJS(true).onStart(tuneToPoint),
  );
}

export function useScopeGesture(width: number): ComposedGesture {
  const services = useServices();
  return useMemo(() => createScopeGesture(services, width), [services, width]);
}
