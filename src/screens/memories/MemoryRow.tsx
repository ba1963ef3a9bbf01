import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  createStyles,
  IconButton,
  Row,
  SPACING,
  Text,
  TINT_OPACITY,
  Touchable,
  useToast,
  withOpacity,
} from '../../../components';
import { formatFrequency, formatMode } from '../../components/format';
import { formatShift, formatTone } from '../../components/formatControls';
import { useRadioModel } from '../../hooks/useConnection';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import type { MemoryChannel } from '../../services/memories/MemoryChannel';
import { findIncompatibility } from '../../services/memories/MemoryRecall';
import { getDuplexShiftHz } from '../../services/radio/RadioState';
import { describeRecallProblem } from './memoryMessages';

function describeSettings(channel: MemoryChannel, isCompatible: boolean): string {
  const mode = formatMode({ name: channel.mode, isData: channel.isData });
  if (!isCompatible) return `${mode} · Not on this radio`;
  const shiftHz = getDuplexShiftHz(channel.duplex, channel.offsetHz);
  return [
    mode,
    shiftHz !== 0 && formatShift(shiftHz),
    formatTone(channel),
    channel.isReceiveOnly && 'Receive only',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A tap recalls the channel. It is highlighted while VFO A has its frequency and mode. */
export function MemoryRow({ channel }: { channel: MemoryChannel }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { memoryRecall, platform } = useServices();
  const showToast = useToast();
  const model = useRadioModel();
  const isTuned = useRadioState(
    ({ frequencyHz, mode }) => frequencyHz === channel.freqHz && mode.name === channel.mode,
  );
  if (!model) return null;

  const isCompatible = !findIncompatibility(model, channel);
  const name = channel.name || `Channel ${channel.number}`;
  const settings = describeSettings(channel, isCompatible);
  const idleColor = isCompatible ? 'text' : 'textSecondary';
  const color = isTuned ? 'accent' : idleColor;
  const recallChannel = async (): Promise<void> => {
    platform.haptics.play('step');
    const problem = await memoryRecall.recallChannel(channel);
    if (problem) showToast(describeRecallProblem(problem, channel, model), 'warning');
  };
  return (
    <Row gap="none" style={[styles.row, isTuned && styles.tuned]}>
      <Touchable
        label={`Recall ${name}, ${channel.freqHz / 1e6} MHz, ${settings}`}
        aria-selected={isTuned}
        onPress={() => void recallChannel()}
        style={styles.summary}
      >
        <Text variant="caption" isMono color={isTuned ? 'accent' : 'textSecondary'}>
          {String(channel.number).padStart(2, '0')}
        </Text>
        <Column gap="none" isFlexible>
          <Row>
            <Text weight="semibold" color={color} numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Text weight="medium" color={color} isTabular>
              {formatFrequency(channel.freqHz)}
            </Text>
          </Row>
          <Text variant="caption" color="textSecondary">
            {settings}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        label={`Edit ${name}`}
        icon={Pencil}
        shape="plain"
        color="textSecondary"
        onPress={() => navigation.navigate('MemoryEditor', { channelId: channel.id })}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    paddingRight: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  tuned: { backgroundColor: withOpacity(colors.primaryFill, TINT_OPACITY) },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1 },
}));
