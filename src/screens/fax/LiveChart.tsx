import { Canvas, Group, Image } from '@shopify/react-native-skia';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles, RADIUS, SPACING, Text, useLayoutSize } from '../../../components';
import { useFax } from '../../hooks/useFax';
import type { GrayImage } from '../../services/files/encodePng';
import { FAX_WIDTH } from '../../services/modes/fax/faxFormat';
import type { ChartView } from '../../services/modes/fax/FaxReceiver';
import { CHART_SAMPLING, createSkiaImage } from './chartImages';

/** A new line uploads only its own strip to the GPU, not the whole chart. */
const STRIP_HEIGHT = 64;

/**
 * The current chart, with its width at zoom times the view's. Once it outgrows the view, its
 * newest line stays visible.
 */
export function LiveChart({ zoom = 1 }: { zoom?: number }): ReactNode {
  const styles = useStyles();
  const chart = useFax((state) => state.chart);
  const isReceiving = useFax((state) => state.phase === 'receiving');
  const [{ width, height }, handleLayout] = useLayoutSize();
  const scale = (zoom * width) / FAX_WIDTH;
  const chartHeight = scale * (chart?.image.height ?? 0);
  const translateX = ((1 - zoom) * width) / 2;
  const translateY = Math.min(0, height - chartHeight);
  return (
    <View role="img" aria-label="Received chart" onLayout={handleLayout} style={styles.frame}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Group transform={[{ translateX }, { translateY }, { scale }]} antiAlias={false}>
          {chart && width > 0 && <Strips chart={chart} firstRowIndex={-translateY / scale} />}
        </Group>
      </Canvas>
      {isReceiving && <View style={[styles.scanLine, { top: chartHeight }]} />}
      {zoom !== 1 && (
        <Text variant="micro" weight="semibold" style={styles.zoomLabel}>
          {zoom}× detail
        </Text>
      )}
    </View>
  );
}

function Strips({
  chart: { id, image, revision },
  firstRowIndex,
}: {
  chart: ChartView;
  firstRowIndex: number;
}): ReactNode {
  return Array.from({ length: Math.ceil(image.height / STRIP_HEIGHT) }, (_, index) => {
    const top = index * STRIP_HEIGHT;
    const bottom = Math.min(top + STRIP_HEIGHT, image.height);
    return (
      bottom > firstRowIndex && (
        <Strip key={`${id} ${revision} ${bottom}`} image={image} top={top} bottom={bottom} />
      )
    );
  });
}

/** Copies its rows once, because the decoder redraws the pixels in place. A new key refreshes it. */
function Strip({
  image: { width, pixels },
  top,
  bottom,
}: {
  image: GrayImage;
  top: number;
  bottom: number;
}): ReactNode {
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
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  scanLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.primaryFill,
  },
  zoomLabel: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: RADIUS.tag,
    backgroundColor: colors.surfaceRaised,
  },
}));
