import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, useColors } from '../../../components';
import type { FrequencyRange } from '../../services/common/numbers';
import { type Axis, getAxisExtent, getAxisX } from './axis';

const LINE_WIDTH = 1.5;

interface VfoMarkerProps {
  axis: Axis;
  frequencyHz: number;
  /** Offsets from frequencyHz. */
  passband: FrequencyRange;
  color: ColorName;
}

export function VfoMarker({ axis, frequencyHz, passband, color }: VfoMarkerProps): ReactNode {
  const backgroundColor = useColors()[color];
  const range = {
    lowerHz: frequencyHz + passband.lowerHz,
    upperHz: frequencyHz + passband.upperHz,
  };
  if (Math.max(range.upperHz, frequencyHz) < axis.lowerHz) return null;
  if (Math.min(range.lowerHz, frequencyHz) > axis.upperHz) return null;
  return (
    <>
      <View
        style={[styles.overlay, styles.passband, getAxisExtent(axis, range), { backgroundColor }]}
      />
      <View
        style={[
          styles.overlay,
          styles.line,
          { left: getAxisX(axis, frequencyHz) - LINE_WIDTH / 2, backgroundColor },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  passband: { opacity: 0.18 },
  line: { width: LINE_WIDTH },
});
