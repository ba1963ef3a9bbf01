import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { type Axis, AXIS_HEIGHT, getAxisX, getTicksHz } from './axis';

const LABEL_WIDTH = 68;

interface AxisLabelsProps {
  axis: Axis;
  top: number;
  formatTick: (frequencyHz: number) => string;
}

export function AxisLabels({ axis, top, formatTick }: AxisLabelsProps): ReactNode {
  return (
    <View aria-hidden style={[styles.strip, { top }]}>
      {getTicksHz(axis, LABEL_WIDTH).map((frequencyHz) => (
        <Text
          key={frequencyHz}
          variant="micro"
          color="textSecondary"
          align="center"
          isTabular
          allowFontScaling={false}
          style={[styles.label, { left: getAxisX(axis, frequencyHz) - LABEL_WIDTH / 2 }]}
        >
          {formatTick(frequencyHz)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', left: 0, right: 0, height: AXIS_HEIGHT, pointerEvents: 'none' },
  label: { position: 'absolute', bottom: 2, width: LABEL_WIDTH },
});
