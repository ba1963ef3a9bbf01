import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, Row, Text, useColors } from '../../components';

const SEGMENT_COUNT = 44;
const LABEL_WIDTH = 48;

export interface MeterMark {
  label: string;
  /** From 0 to 1. */
  position: number;
}

interface MeterProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  valueText: string;
  marks: readonly MeterMark[];
  color: ColorName;
  /** Segments beyond this position take the accent colour. */
  accentPosition?: number;
}

export function Meter({
  label,
  fraction,
  valueText,
  marks,
  color,
  accentPosition = 1,
}: MeterProps): ReactNode {
  const colors = useColors();
  const getSegmentColor = (index: number): string => {
    const position = (index + 0.5) / SEGMENT_COUNT;
    if (position > fraction) return colors.surfaceRaised;
    return position > accentPosition ? colors.primaryFill : colors[color];
  };
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={valueText}
      align="flex-start"
    >
      <View style={styles.scale}>
        <View style={styles.segments}>
          {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
            <View
              key={index}
              style={[styles.segment, { backgroundColor: getSegmentColor(index) }]}
            />
          ))}
        </View>
        <View style={styles.marks}>
          {marks.map((mark) => (
            <MarkLabel key={mark.label} {...mark} />
          ))}
        </View>
      </View>
      <Text
        weight="semibold"
        isTabular
        align="right"
        maxFontSizeMultiplier={1.1}
        numberOfLines={1}
        style={styles.value}
      >
        {valueText}
      </Text>
    </Row>
  );
}

function MarkLabel({ label, position }: MeterMark): ReactNode {
  return (
    <Text
      variant="micro"
      color="textSecondary"
      allowFontScaling={false}
      style={[
        styles.mark,
        { left: `${100 * position}%` },
        position === 0 && styles.firstMark,
        position === 1 && styles.lastMark,
      ]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  scale: { flex: 1, paddingTop: 5 },
  segments: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: 10, borderRadius: 2 },
  marks: { height: 16 },
  mark: {
    position: 'absolute',
    top: 2,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
  firstMark: { marginLeft: 0, textAlign: 'left' },
  lastMark: { marginLeft: -LABEL_WIDTH, textAlign: 'right' },
  value: { minWidth: 58 },
});
