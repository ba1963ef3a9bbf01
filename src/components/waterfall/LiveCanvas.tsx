import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

/** Fills its parent with a picture from useLivePicture. */
export const LiveCanvas = memo(function LiveCanvas({
  picture,
}: {
  picture: SharedValue<SkPicture>;
}): ReactNode {
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
});
