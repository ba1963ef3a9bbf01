import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createStyles,
  RADIUS,
  SPACING,
  Text,
  Touchable,
  useDisclosure,
  withOpacity,
} from '../../../components';
import { formatBandName, formatHertz } from '../../components/format';
import { SEGMENT_STYLES } from '../../components/waterfall/BandPlanOverlay';
import { Waterfall } from '../../components/waterfall/Waterfall';
import { useRadioState } from '../../hooks/useRadioState';
import { useRegion } from '../../hooks/useSettings';
import { useIsOnAir } from '../../hooks/useTransmit';
import { findBand } from '../../services/bandPlan/bands';
import { findSegment } from '../../services/bandPlan/segments';
import { ScopeSheet } from '../controls/ScopeSheet';
import { TransmitReadings } from './TransmitReadings';

export function ScopeDisplay(): ReactNode {
  const scopeSheet = useDisclosure();
  const isOnAir = useIsOnAir();
  return (
    <>
      {isOnAir && <TransmitReadings />}
      <Waterfall>
        <SegmentCaption />
        <SpanButton onPress={scopeSheet.open} />
      </Waterfall>
      {scopeSheet.isOpen && <ScopeSheet onClose={scopeSheet.close} />}
    </>
  );
}

function SegmentCaption(): ReactNode {
  const styles = useStyles();
  const region = useRegion();
  const band = useRadioState((state) => findBand(state.frequencyHz));
  const segment = useRadioState((state) => findSegment(region, state.frequencyHz));
  return (
    <View style={[styles.caption, styles.segmentCaption]}>
      <Text variant="micro" weight="semibold">
        {band && segment
          ? `${formatBandName(band.name)} · ${SEGMENT_STYLES[segment.type].label}`
          : 'General coverage'}
      </Text>
    </View>
  );
}

function SpanButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const span = `±${formatHertz(useRadioState((state) => state.scopeHalfSpanHz))}`;
  return (
    <Touchable
      label={`Scope: ${span}`}
      hitSlop={SPACING.md}
      onPress={onPress}
      style={[styles.caption, styles.spanButton]}
    >
      <Text variant="micro" weight="semibold">
        {span}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  caption: {
    position: 'absolute',
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tag,
    backgroundColor: withOpacity(colors.background, 0.85),
  },
  segmentCaption: { left: SPACING.sm, pointerEvents: 'none' },
  spanButton: { right: SPACING.sm },
}));
