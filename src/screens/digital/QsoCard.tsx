import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  type ColorName,
  Column,
  createStyles,
  Icon,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
  useColors,
} from '../../../components';
import { Callsign } from '../../components/Callsign';
import { useTxOffsetHz } from '../../hooks/useDigital';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useOpenLookup } from '../../hooks/useOpenLookup';
import {
  isRunning,
  type Partner,
  type QsoStep,
  type Sequence,
} from '../../services/modes/digital/sequencer';
import type { FtxMode } from '../../services/modes/ftx/ftxModes';
import { QsoStatus } from './QsoStatus';
import { useStationDetails } from './useStationDetails';

const STAGE_LABELS = ['Call', 'Report', 'Confirm', '73'];
const STAGE_INDEXES: Record<QsoStep, number> = {
  cq: 0,
  call: 0,
  report: 1,
  rogerReport: 2,
  RR73: 3,
  73: 3,
};

interface QsoCardProps {
  sequence: Sequence;
  mode: FtxMode;
  onOpenSettings: () => void;
}

export function QsoCard({ sequence, mode, onOpenSettings }: QsoCardProps): ReactNode {
  const styles = useStyles();
  const isShort = useIsShortWindow();
  const txOffsetHz = useTxOffsetHz();
  return (
    <Column style={styles.card}>
      <Row justify="space-between">
        {sequence.partner ? (
          <PartnerTitle partner={sequence.partner} />
        ) : (
          <Text variant="subheading">{isRunning(sequence) ? 'Calling CQ' : 'Your CQ'}</Text>
        )}
        <Touchable
          label={`Transmit settings, ${txOffsetHz} Hz`}
          hitSlop={SPACING.lg}
          onPress={onOpenSettings}
          style={styles.link}
        >
          <Text variant="label" color="textSecondary" isTabular>
            TX {txOffsetHz} Hz
          </Text>
          <Icon glyph={SlidersHorizontal} size={15} color="textSecondary" />
        </Touchable>
      </Row>
      {!isShort && <Stages sequence={sequence} />}
      <QsoStatus sequence={sequence} mode={mode} />
    </Column>
  );
}

function PartnerTitle({ partner: { callsign, grid } }: { partner: Partner }): ReactNode {
  const styles = useStyles();
  const openLookup = useOpenLookup();
  const { heading } = useStationDetails(callsign, grid);
  return (
    <Touchable
      label={`Look up ${callsign}`}
      hitSlop={SPACING.md}
      onPress={() => openLookup(callsign)}
      style={[styles.link, styles.shrinking]}
    >
      <Callsign call={callsign} variant="subheading" />
      <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.shrinking}>
        {[grid, heading].filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
}

function Stages({ sequence: { step, status } }: { sequence: Sequence }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const currentIndex =
    status === 'finished' || status === 'listening' ? STAGE_LABELS.length : STAGE_INDEXES[step];
  const getColor = (index: number): ColorName | undefined => {
    if (index < currentIndex) return 'success';
    return index === currentIndex ? 'accent' : undefined;
  };
  return (
    <Row gap="xs" accessible aria-label={`Step: ${STAGE_LABELS[currentIndex] ?? 'complete'}`}>
      {STAGE_LABELS.map((label, index) => (
        <Column key={label} gap="xs" isFlexible>
          <View
            style={[styles.stageBar, { backgroundColor: colors[getColor(index) ?? 'border'] }]}
          />
          <Text
            variant="micro"
            color={getColor(index) ?? 'textSecondary'}
            weight={index === currentIndex ? 'semibold' : 'regular'}
          >
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: SPACING.md, borderRadius: RADIUS.card, backgroundColor: colors.surfaceRaised },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  shrinking: { flexShrink: 1 },
  stageBar: { height: 3 },
}));
