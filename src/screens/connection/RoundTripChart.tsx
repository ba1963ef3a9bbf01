import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Column, Row, Text, useColors } from '../../../components';
import { useLinkStatistics } from '../../hooks/useConnection';
import { LINK_SAMPLE_COUNT, type LinkStatistics } from '../../services/radio/LinkMonitor';

const HEIGHT = 64;
/** Keeps the stroke inside the drawing. */
const INSET = 2;
const SCALE_STEP_MS = 50;

function createPaths(
  roundTripsMs: LinkStatistics['roundTripsMs'],
  scaleMs: number,
  width: number,
): { grid: string; trace: string; silences: string } {
  const stepWidth = (width - 2 * INSET) / (LINK_SAMPLE_COUNT - 1);
  const getY = (valueMs: number): number =>
    HEIGHT - INSET - (valueMs / scaleMs) * (HEIGHT - 2 * INSET);
  const grid = [0, scaleMs / 2, scaleMs].map((valueMs) => `M0 ${getY(valueMs)}H${width}`).join('');
  let trace = '';
  let silences = '';
  roundTripsMs.forEach((valueMs, index) => {
    const x = width - INSET - (roundTripsMs.length - 1 - index) * stepWidth;
    if (valueMs === undefined) silences += `M${x} 0v${HEIGHT}h${-stepWidth}V0z`;
    else trace += `${roundTripsMs[index - 1] === undefined ? 'M' : 'L'}${x} ${getY(valueMs)}h0`;
  });
  return { grid, trace, silences };
}

/** Plots the round trip of the last minute, and shades each second of silence. */
export function RoundTripChart(): ReactNode {
  const colors = useColors();
  const { roundTripsMs } = useLinkStatistics();
  const [width, setWidth] = useState(0);
  const peakMs = Math.max(0, ...roundTripsMs.map((valueMs) => valueMs ?? 0));
  const scaleMs = (Math.floor(peakMs / SCALE_STEP_MS) + 1) * SCALE_STEP_MS;
  const { grid, trace, silences } = createPaths(roundTripsMs, scaleMs, width);
  return (
    <Column gap="xs">
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg aria-hidden width={width} height={HEIGHT}>
          <Path d={grid} stroke={colors.border} strokeDasharray="2 4" />
          <Path d={silences} fill={colors.danger} fillOpacity={0.2} />
          <Path
            d={trace}
            fill="none"
            stroke={colors.success}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Row accessible justify="space-between" isWrapping>
        <Text variant="label" color="textSecondary">
          Round trip, last minute
        </Text>
        <Text variant="label" color="textSecondary" isTabular>
          Peak {peakMs} ms
        </Text>
      </Row>
    </Column>
  );
}
