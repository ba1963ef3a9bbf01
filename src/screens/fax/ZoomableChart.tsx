import { Canvas, Group, Image, type SkImage } from '@shopify/react-native-skia';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { IconButton, Row, SPACING, TRANSITION_MS, useLayoutSize } from '../../../components';
import { CHART_SAMPLING } from './chartImages';

const MAX_ZOOM = 8;
const ZOOM_STEP = 2;
const DOUBLE_TAP_ZOOM = 3;

/** x and y are the offset of the chart's centre from the view's. At zoom 1 the chart fits. */
type Viewport = { zoom: number; x: number; y: number };

const FITTED: Viewport = { zoom: 1, x: 0, y: 0 };

/** Pinch, drag and double tap, with buttons for the same. Many charts are sent sideways, so it also rotates. */
export function ZoomableChart({ image }: { image: SkImage }): ReactNode {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const [quarterTurnCount, setQuarterTurnCount] = useState(0);
  const viewport = useSharedValue(FITTED);
  const imageSize = { width: image.width(), height: image.height() };
  const isSideways = quarterTurnCount % 2 === 1;
  const chartWidth = isSideways ? imageSize.height : imageSize.width;
  const chartHeight = isSideways ? imageSize.width : imageSize.height;
  const fitScale = Math.min(width / chartWidth, height / chartHeight);

  const keepInView = ({ zoom, x, y }: Viewport): Viewport => {
    'worklet';
    const limitX = Math.max(0, (zoom * fitScale * chartWidth - width) / 2);
    const limitY = Math.max(0, (zoom * fitScale * chartHeight - height) / 2);
    return {
      zoom,
      x: Math.min(Math.max(x, -limitX), limitX),
      y: Math.min(Math.max(y, -limitY), limitY),
    };
  };
  const getZoomedViewport = (factor: number, focusX: number, focusY: number): Viewport => {
    'worklet';
    const { zoom, x, y } = viewport.get();
    const ratio = Math.min(Math.max(zoom * factor, 1), MAX_ZOOM) / zoom;
    return keepInView({
      zoom: ratio * zoom,
      x: ratio * x + (1 - ratio) * (focusX - width / 2),
      y: ratio * y + (1 - ratio) * (focusY - height / 2),
    });
  };
  const animateTo = (target: Viewport): void => {
    'worklet';
    viewport.set(withTiming(target, { duration: TRANSITION_MS }));
  };
  const zoomBy = (factor: number): void =>
    animateTo(getZoomedViewport(factor, width / 2, height / 2));
  const rotateChart = (): void => {
    setQuarterTurnCount(quarterTurnCount + 1);
    viewport.set(FITTED);
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      viewport.set(getZoomedViewport(scaleChange, focalX, focalY)),
    ),
    // Without averageTouches, Android follows only the last finger of a pinch.
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { zoom, x, y } = viewport.get();
        viewport.set(keepInView({ zoom, x: x + changeX, y: y + changeY }));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) =>
        animateTo(viewport.get().zoom > 1 ? FITTED : getZoomedViewport(DOUBLE_TAP_ZOOM, x, y)),
      ),
  );
  const transform = useDerivedValue(() => {
    const { zoom, x, y } = viewport.get();
    return [
      { translateX: width / 2 + x },
      { translateY: height / 2 + y },
      { scale: zoom * fitScale },
      { rotate: (quarterTurnCount * Math.PI) / 2 },
    ];
  });

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Group transform={transform}>
          <Image
            image={image}
            x={-imageSize.width / 2}
            y={-imageSize.height / 2}
            {...imageSize}
            sampling={CHART_SAMPLING}
          />
        </Group>
      </Canvas>
      <GestureDetector gesture={gesture}>
        <View
          role="img"
          aria-label="Weather chart"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      <Row style={styles.buttons}>
        <IconButton label="Zoom out" icon={ZoomOut} onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <IconButton label="Zoom in" icon={ZoomIn} onPress={() => zoomBy(ZOOM_STEP)} />
        <IconButton label="Rotate" icon={RotateCw} onPress={rotateChart} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  buttons: { position: 'absolute', bottom: SPACING.sm, alignSelf: 'center' },
});
