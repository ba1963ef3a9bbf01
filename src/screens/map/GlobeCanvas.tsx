import { Canvas, Picture, type SkPicture, useFont } from '@shopify/react-native-skia';
import { memo, type ReactNode, useContext, useEffect, useEffectEvent } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { FONT_ASSETS, THEME_COLORS, ThemeContext, TOUCH_TARGET_SIZE } from '../../../components';
import { useLivePicture } from '../../components/waterfall/useLivePicture';
import { useServices } from '../../hooks/useServices';
import { useSubscription } from '../../hooks/useSubscription';
import type { Point } from '../../services/map/projection';
import { findNearestMarker } from '../../services/map/spotMarkers';
import { drawLighting, drawStations, drawSurface, type MapScene } from './drawGlobe';
import { MAP_COLORS } from './mapColors';

const LABEL_FONT_SIZE = 12;

interface GlobeCanvasProps {
  scene: MapScene;
  onSelectCall: (call: string) => void;
}

/** Memoized, because Skia's Canvas registers its frame callback again on every render. */
const PictureLayers = memo(function PictureLayers({
  lower,
  upper,
}: Record<'lower' | 'upper', SharedValue<SkPicture>>): ReactNode {
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Picture picture={lower} />
      <Picture picture={upper} />
    </Canvas>
  );
});

/** Fills its parent. A drag turns the globe, a pinch zooms it, and a tap selects a spot. */
export function GlobeCanvas({ scene, onSelectCall }: GlobeCanvasProps): ReactNode {
  const { globe } = useServices();
  const themeName = useContext(ThemeContext);
  const font = useFont(FONT_ASSETS.JetBrainsMono_700Bold, LABEL_FONT_SIZE);
  // Two pictures, so that a new spot does not rebuild the outlines.
  const [surfacePicture, recordSurface] = useLivePicture();
  const [scenePicture, recordScene] = useLivePicture();

  const redrawSurface = (): void => {
    const frame = globe.getFrame();
    if (frame) recordSurface((canvas) => drawSurface(canvas, frame, MAP_COLORS[themeName]));
  };
  const redrawScene = (): void => {
    const projection = globe.getFrame()?.projection;
    if (!projection) return;
    recordScene((canvas) => {
      drawLighting(canvas, projection, scene.sun, MAP_COLORS[themeName]);
      drawStations(canvas, projection, scene, { colors: THEME_COLORS[themeName], font });
    });
  };
  const handleThemeChange = useEffectEvent(redrawSurface);
  const handleSceneChange = useEffectEvent(redrawScene);
  useSubscription(globe.onFrame, redrawSurface);
  useSubscription(globe.onFrame, redrawScene);
  useEffect(() => handleThemeChange(), [themeName]);
  useEffect(() => handleSceneChange(), [scene, themeName, font]);

  const selectSpotAt = (point: Point): void => {
    const projection = globe.getFrame()?.projection;
    const marker =
      projection && findNearestMarker(scene.spotMarkers, projection, point, TOUCH_TARGET_SIZE / 2);
    if (marker) onSelectCall(marker.spot.call);
  };
  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .averageTouches(true)
        .onBegin(() => Keyboard.dismiss())
        .onChange(({ changeX, changeY }) => globe.panBy({ x: changeX, y: changeY })),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => globe.zoomBy(scaleChange)),
    ),
    Gesture.Tap()
      .runOnJS(true)
      .onStart((point) => selectSpotAt(point)),
  );

  const labels = [scene.ownStation, scene.target].flatMap((station) => station?.label ?? []);
  return (
    <GestureDetector gesture={gesture}>
      <View
        role="img"
        aria-label={labels.length > 0 ? `Map marking ${labels.join(' and ')}` : 'Map'}
        style={StyleSheet.absoluteFill}
      >
        <PictureLayers lower={surfacePicture} upper={scenePicture} />
      </View>
    </GestureDetector>
  );
}
