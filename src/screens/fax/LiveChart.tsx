import { Canvas, Group, Image } from '@shopify/react-native-skia';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles, RADIUS, useLayoutSize } from '../../../components';
import { useFax } from '../../hooks/useFax';
import type { GrayImage } from '../../services/files/encodePng';
import { FAX_WIDTH } from '../../services/modes/fax/faxFormat';
import { CHART_SAMPLING, createSkiaImage } from './chartImages';

/** A new line uploads only its own strip to the GPU, not the whole chart. */
const STRIP_HEIGHT = 64;

interface StripProps {
  image: GrayImage;
  top: number;
  bottom: number;
}

/** The current chart, fitted to the width. Once it outgrows the view, its newest line stays visible. */
export function LiveChart(): ReactNode {
  const styles = useStyles();
  const chart = useFax((state) => state.chart);
  const [{ width, height }, handleLayout] = useLayoutSize();
  const rowCount = chart?.image.height ?? 0;
  const scale = width / FAX_WIDTH;
  const translateY = Math.min(0, height - scale * rowCount);
  return (
    <View role="img" aria-label="Received chart" onLayout={handleLayout} style={styles.frame}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Group transform={[{ translateY }, { scale }]} antiAlias={false}>
          {chart &&
            Array.from({ length: Math.ceil(rowCount / STRIP_HEIGHT) }, (_, index) => {
              const top = index * STRIP_HEIGHT;
              const bottom = Math.min(top + STRIP_HEIGHT, rowCount);
              const key = `${chart.id} ${chart.revision} ${bottom}`;
              return <Strip key={key} image={chart.image} top={top} bottom={bottom} />;
            })}
        </Group>
      </Canvas>
    </View>
  );
}

/** Copies its rows once, because the decoder redraws the pixels in place. A new key refreshes it. */
function Strip({ image: { width, pixels }, top, bottom }: StripProps): ReactNode {
  const height = bottom - top;
  const [skiaImage] = useState(() =>
    createSkiaImage({ width, height, pixels: pixels.subarray(top * width, bottom * width) }),
  );
  return (
    <Image
      image={skiaImage}
      x={0}
      y={top}
      width={width}
      height={height}
      fit="fill"
      sampling={CHART_SAMPLING}
    />
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceRaised,
  },
}));
