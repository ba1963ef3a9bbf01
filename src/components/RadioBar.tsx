import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, Icon, RADIUS, SPACING, Text, Touchable } from '../../components';
import { useConnection } from '../hooks/useConnection';
import { useOpenOperate } from '../hooks/useOpenOperate';
import { useRadioState } from '../hooks/useRadioState';
import { useIsOnAir } from '../hooks/useTransmit';
import { formatFrequency, formatMode } from './format';
import { useLinkStatus } from './link/useLinkStatus';
import { MuteButton } from './MuteButton';
import { TransmitBar } from './transmit/TransmitBar';

/** The connected radio in one line, for every tab but Operate. */
export function RadioBar(): ReactNode {
  const styles = useStyles();
  const openOperate = useOpenOperate();
  const status = useLinkStatus();
  const name = useConnection((state) => state.profile?.name);
  const frequency = formatFrequency(useRadioState((state) => state.frequencyHz));
  const mode = formatMode(useRadioState((state) => state.mode));
  if (useIsOnAir()) return <TransmitBar />;

  const isGood = status.label === 'Good';
  const detail = isGood ? `${mode} · ${name}` : `Connection ${status.label.toLowerCase()}`;
  return (
    <View style={styles.bar}>
      <Touchable
        label={`Open radio. ${frequency}, ${detail}`}
        onPress={openOperate}
        style={styles.summary}
      >
        <Icon glyph={status.icon} color={status.color} size={16} />
        <Text weight="semibold" isTabular>
          {frequency}
        </Text>
        <Text
          variant="caption"
          color={isGood ? 'textSecondary' : status.color}
          numberOfLines={1}
          style={styles.detail}
        >
          {detail}
        </Text>
      </Touchable>
      <MuteButton shape="plain" />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceRaised,
  },
  summary: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  detail: { flex: 1 },
}));
