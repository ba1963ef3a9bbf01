import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  type ColorName,
  getAdjustableProps,
  HEATMAP_COLORS,
  THEME_COLORS,
  ThemeContext,
  useLayoutSize,
} from '../../../components';
import { useServices } from '../../hooks/useServices';
import { useSubscription } from '../../hooks/useSubscription';
import { AudioSpectrogram, type SpectrogramOptions } from '../../services/audio/AudioSpectrogram';
import { clamp, type FrequencyRange } from '../../services/common/numbers';
import { AXIS_HEIGHT, getAxisExtent, getAxisFrequencyHz } from './axis';
import { AxisLabels } from './AxisLabels';
import { drawWaterfall } from './drawWaterfall';
import { LiveCanvas } from './LiveCanvas';
import { useLivePicture } from './useLivePicture';

const ACCESSIBILITY_STEP_HZ = 10;

interface AudioWaterfallProps extends SpectrogramOptions {
  /** Names the frequency that a tap or drag sets, such as "TX offset". */
  label?: string;
  frequencyHz?: number;
  /** Without it, the waterfall only displays. */
  onChange?: (frequencyHz: number) => void;
  markers: readonly (FrequencyRange & { color: ColorName })[];
}

/** The spectrum of the receive audio over time. It fills its parent. */
export function AudioWaterfall({
  label = '',
  frequencyHz = 0,
  onChange,
  markers,
  lowerHz,
  upperHz,
  durationSeconds,
  fftSize,
}: AudioWaterfallProps): ReactNode {
  const { decoderAudio, platform } = useServices();
  const isFocused = useIsFocused();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const [picture, redraw] = useLivePicture();
  const spectrogram = useMemo(
    () => new AudioSpectrogram({ lowerHz, upperHz, durationSeconds, fftSize }),
    [lowerHz, upperHz, durationSeconds, fftSize],
  );
  const axis = { lowerHz, upperHz, width };

  useSubscription(decoderAudio.onBlock, ({ samples }) => {
    if (!isFocused || platform.lifecycle.getState() === 'background') return;
    const bounds = { x: 0, y: AXIS_HEIGHT, width, height: height - AXIS_HEIGHT };
    spectrogram.addSamples(samples, () =>
      redraw((canvas) => drawWaterfall(canvas, spectrogram.history, bounds)),
    );
  });

  const setFrequency = (valueHz: number): void =>
    onChange?.(Math.round(clamp(valueHz, lowerHz, upperHz)));
  const selectPoint = ({ x }: { x: number }): void => setFrequency(getAxisFrequencyHz(axis, x));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).onUpdate(selectPoint),
    Gesture.Tap().runOnJS(true).onStart(selectPoint),
  );

  return (
    <ThemeContext value="dark">
      <View onLayout={handleLayout} style={styles.container}>
        <LiveCanvas picture={picture} />
        {width > 0 && <AxisLabels axis={axis} top={0} formatTick={String} />}
        {markers.map((marker, index) => (
          <View
            key={index}
            style={[
              styles.marker,
              getAxisExtent(axis, marker),
              { borderColor: THEME_COLORS.dark[marker.color] },
            ]}
          />
        ))}
        {onChange && (
          <GestureDetector gesture={gesture}>
            <View
              {...getAdjustableProps(label, `${Math.round(frequencyHz)} Hz`, (direction) =>
                setFrequency(frequencyHz + direction * ACCESSIBILITY_STEP_HZ),
              )}
              style={StyleSheet.absoluteFill}
            />
          </GestureDetector>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: HEATMAP_COLORS[0] },
  marker: {
    position: 'absolute',
    top: AXIS_HEIGHT,
    bottom: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
});
