import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  HEATMAP_COLORS,
  Row,
  SPACING,
  Spinner,
  Text,
  ThemeContext,
  useLayoutSize,
} from '../../../components';
import { useRadioModel } from '../../hooks/useConnection';
import { useIsScopeRefused, useScopeRange } from '../../hooks/useTuning';
import { type Axis, AXIS_HEIGHT } from './axis';
import { AxisLabels } from './AxisLabels';
import { BandPlanOverlay } from './BandPlanOverlay';
import { ScopeCanvas } from './ScopeCanvas';
import { SpotLabels } from './SpotLabels';
import { useScopeGesture } from './useScopeGesture';
import { VfoMarkers } from './VfoMarkers';

const SPECTRUM_HEIGHT_RATIO = 0.36;
const MAX_SPECTRUM_HEIGHT = 160;
/** Below this, captions would cover the frequency axis. */
const MIN_CAPTIONED_HEIGHT = 84;
/** Below this, a marker's label would meet the captions, so it moves up to the spectrum. */
const MIN_LABELLED_WATERFALL_HEIGHT = 124;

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
          <ScopeStatus isUsb={model?.connection === 'usb'} />
        )}
        {height >= MIN_CAPTIONED_HEIGHT && children}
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
      <VfoMarkers
        axis={axis}
        labelTop={height < MIN_LABELLED_WATERFALL_HEIGHT ? 0 : spectrumHeight + AXIS_HEIGHT}
      />
      <AxisLabels
        axis={axis}
        top={spectrumHeight}
        formatTick={(frequencyHz) => (frequencyHz / 1e6).toFixed(3)}
      />
      <GestureDetector gesture={useScopeGesture(axis.width)}>
        <View role="img" aria-label="Spectrum and waterfall" style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <SpotLabels axis={axis} height={spectrumHeight} />
    </>
  );
}

function ScopeStatus({ isUsb }: { isUsb: boolean }): ReactNode {
  const isRefused = useIsScopeRefused();
  const remedy = isUsb
    ? 'Set its CI-V USB Port to “Unlink from [REMOTE]” and the baud rate to 115200, then reconnect.'
    : 'Reconnect to try again.';
  return (
    <Row justify="center" isFlexible style={styles.status}>
      {!isRefused && <Spinner />}
      <Text variant="caption" color="textSecondary" align="center" style={styles.statusText}>
        {isRefused ? `The radio won’t send its scope. ${remedy}` : 'Waiting for the scope…'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: HEATMAP_COLORS[0] },
  status: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  statusText: { flexShrink: 1 },
});
