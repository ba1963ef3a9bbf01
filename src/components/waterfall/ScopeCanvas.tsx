import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSubscription } from '../../hooks/useSubscription';
import { useScopeContrastPercent } from '../../hooks/useTuning';
import { applyCalibration, type Calibration } from '../../services/common/numbers';
import { SpectrumTrace } from '../../services/dsp/SpectrumTrace';
import { WaterfallHistory } from '../../services/dsp/WaterfallHistory';
import { AXIS_HEIGHT } from './axis';
import { drawSpectrum } from './drawSpectrum';
import { drawWaterfall } from './drawWaterfall';
import { LiveCanvas } from './LiveCanvas';
import { useLivePicture } from './useLivePicture';

const ROW_COUNT = 160;
/** From the contrast to the displayed range, in amplitude steps of about 0.5 dB. */
const DYNAMIC_RANGES: Calibration = [
  [0, 160],
  [100, 40],
];

interface ScopeCanvasProps {
  pointCount: number;
  width: number;
  height: number;
  spectrumHeight: number;
}

/** Draws each sweep as it arrives, outside React's rendering. */
export function ScopeCanvas({
  pointCount,
  width,
  height,
  spectrumHeight,
}: ScopeCanvasProps): ReactNode {
  const { scope, platform } = useServices();
  const isFocused = useIsFocused();
  const dynamicRange = applyCalibration(DYNAMIC_RANGES, useScopeContrastPercent());
  const [picture, redraw] = useLivePicture();
  const [history] = useState(() => new WaterfallHistory(pointCount, ROW_COUNT));
  const [trace] = useState(() => new SpectrumTrace(pointCount));

  const drawScope = (): void => {
    const waterfallTop = spectrumHeight + AXIS_HEIGHT;
    redraw((canvas) => {
      drawSpectrum(canvas, trace.levels, { x: 0, y: 0, width, height: spectrumHeight });
      drawWaterfall(canvas, history, {
        x: 0,
        y: waterfallTop,
        width,
        height: height - waterfallTop,
      });
    });
  };
  useSubscription(scope.onSweep, ({ amplitudes, range }) => {
    if (!isFocused || platform.lifecycle.getState() === 'background') return;
    trace.addRow(history.addRow(amplitudes, range, dynamicRange));
    drawScope();
  });
  // The next sweep may be late, or never come on a lost link.
  const handleResize = useEffectEvent(drawScope);
  useEffect(() => handleResize(), [width, height]);

  return <LiveCanvas picture={picture} />;
}
