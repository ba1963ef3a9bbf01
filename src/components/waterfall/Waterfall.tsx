import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  HEATMAP_COLORS,
  Row,
  Spinner,
  Text,
  ThemeContext,
  useLayoutSize,
} from '../../../components';
import { useRadioModel } from '../../hooks/useConnection';
import { useRadioState } from '../../hooks/useRadioState';
import { useIsOnAir } from '../../hooks/useTransmit';
import { useFilterWidthHz, useScopeRange } from '../../hooks/useTuning';
import { getPassband } from '../../services/radio/radioModes';
import type { Axis } from './axis';
import { AxisLabels } from './AxisLabels';
import { BandPlanOverlay } from './BandPlanOverlay';
import { ScopeCanvas } from './ScopeCanvas';
import { useScopeGesture } from './useScopeGesture';
import { VfoMarker } from './VfoMarker';

const SPECTRUM_HEIGHT_RATIO = 0.36;
const MAX_SPECTRUM_HEIGHT = 160;

/** The radio's spectrum and waterfall. It is dark in both themes, and so are its children. */
export function Waterfall({ children }: { children?: ReactNode }): ReactNode {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const range = useScopeRange();
  const model = useRadioModel();
  return (
    <ThemeContext value="dark">
      <View onLayout={handleLayout} style={styles.container}>
        {range && model && width > 0 ? (
          <ScopeView
            axis={{ ...range, width }}
            height={height}
            pointCount={model.scope.pointCount}
          />
        ) : (
          <Row justify="center" isFlexible>
            <Spinner />
            <Text variant="caption" color="textSecondary">
              Waiting for the scope…
            </Text>
          </Row>
        )}
        {children}
      </View>
    </ThemeContext>
  );
}

function ScopeView({
  axis,
  height,
  pointCount,
}: {
  axis: Axis;
  height: number;
  pointCount: number;
}): ReactNode {
  const spectrumHeight = Math.min(MAX_SPECTRUM_HEIGHT, Math.round(height * SPECTRUM_HEIGHT_RATIO));
  return (
    <>
      <ScopeCanvas
        key={pointCount}
        pointCount={pointCount}
        width={axis.width}
        height={height}
        spectrumHeight={spectrumHeight}
      />
      <BandPlanOverlay axis={axis} stripTop={spectrumHeight} />
      <VfoMarkers axis={axis} />
      <AxisLabels
        axis={axis}
        top={spectrumHeight}
        formatTick={(frequencyHz) => (frequencyHz / 1e6).toFixed(3)}
      />
      <GestureDetector gesture={useScopeGesture(axis.width)}>
        <View role="img" aria-label="Spectrum and waterfall" style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </>
  );
}

function VfoMarkers({ axis }: { axis: Axis }): ReactNode {
  const frequencyHz = useRadioState((state) => state.frequencyHz);
  const passband = getPassband(
    useRadioState((state) => state.mode.name),
    useFilterWidthHz(),
  );
  return (
    <VfoMarker
      axis={axis}
      frequencyHz={frequencyHz}
      passband={passband}
      color={useIsOnAir() ? 'danger' : 'accent'}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: HEATMAP_COLORS[0] },
});
