import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { createStyles, Icon, RADIUS, Row, SPACING, Text, Touchable } from '../../../components';
import { useRemainingSeconds } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { useIsOnAir, useTransmit } from '../../hooks/useTransmit';
import type { TransmitPhase } from '../../services/transmit/transmitTypes';
import { formatCountdown } from '../format';

function describeTransmission(phase: TransmitPhase, remainingSeconds: number | undefined): string {
  if (phase === 'unconfirmed') return 'PTT not confirmed';
  if (phase === 'releasing') return 'Releasing PTT…';
  return remainingSeconds === undefined
    ? 'On air'
    : `On air · ${formatCountdown(remainingSeconds)} left`;
}

/** The time left and Stop, while the radio is or may be transmitting. */
export function TransmitBar({ isCompact }: { isCompact?: boolean }): ReactNode {
  const styles = useStyles();
  const { transmit } = useServices();
  const { phase, timeoutAtMs } = useTransmit();
  const description = describeTransmission(phase, useRemainingSeconds(timeoutAtMs));
  if (!useIsOnAir()) return null;
  return (
    <Touchable
      label={`Stop transmitting. ${description}`}
      hitSlop={6}
      onPress={() => transmit.stop('stopped')}
      style={[styles.bar, isCompact && styles.compact]}
    >
      <Text
        variant={isCompact ? 'caption' : 'body'}
        weight="semibold"
        color="onDangerFill"
        isTabular
        maxFontSizeMultiplier={1.2}
      >
        {description}
      </Text>
      <Row>
        <Icon glyph={Square} color="onDangerFill" size={14} />
        {!isCompact && (
          <Text weight="semibold" color="onDangerFill" maxFontSizeMultiplier={1.2}>
            Stop
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerFill,
  },
  compact: { minHeight: 32, paddingHorizontal: SPACING.md },
}));
