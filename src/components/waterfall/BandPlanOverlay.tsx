import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, createStyles, useColors, withOpacity } from '../../../components';
import { useRegion } from '../../hooks/useSettings';
import {
  getOutOfBandRanges,
  getSegmentsInRange,
  type SegmentType,
} from '../../services/bandPlan/segments';
import { type Axis, getAxisExtent } from './axis';

export const SEGMENT_STYLES: Record<SegmentType, { label: string; color: ColorName }> = {
  CW: { label: 'CW', color: 'info' },
  DIGI: { label: 'Digital', color: 'alert' },
  PHONE: { label: 'Phone', color: 'success' },
  FM: { label: 'FM', color: 'accent' },
  ALL: { label: 'All modes', color: 'textSecondary' },
  BCN: { label: 'Beacons', color: 'danger' },
  SAT: { label: 'Satellites', color: 'text' },
  GUARD: { label: 'Guard band', color: 'danger' },
};

/** Marks the mode segments with a line at stripTop, and shades what lies outside the band. */
export function BandPlanOverlay({ axis, stripTop }: { axis: Axis; stripTop: number }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const region = useRegion();
  const segments = getSegmentsInRange(region, axis);
  // Far from any amateur band there is no limit to show.
  const outOfBandRanges = segments.length > 0 ? getOutOfBandRanges(region, axis) : [];
  return (
    <>
      {outOfBandRanges.map((range) => {
        const isBelowBand = range.lowerHz === axis.lowerHz;
        const limitHz = isBelowBand ? range.upperHz : range.lowerHz;
        return (
          <View
            key={limitHz}
            role="img"
            aria-label={`Band limit at ${limitHz / 1e6} MHz`}
            style={[
              styles.outOfBand,
              isBelowBand ? styles.belowBand : styles.aboveBand,
              getAxisExtent(axis, range),
            ]}
          />
        );
      })}
      {segments.map((segment, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            getAxisExtent(axis, segment),
            { top: stripTop, backgroundColor: colors[SEGMENT_STYLES[segment.type].color] },
          ]}
        />
      ))}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  outOfBand: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderColor: colors.danger,
    backgroundColor: withOpacity(colors.scrim, 0.45),
    pointerEvents: 'none',
  },
  belowBand: { borderRightWidth: 1.5 },
  aboveBand: { borderLeftWidth: 1.5 },
  segment: { position: 'absolute', height: 3, opacity: 0.65, pointerEvents: 'none' },
}));
