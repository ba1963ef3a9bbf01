import AudioLines from 'lucide-react-native/icons/audio-lines';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import { type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture, State } from 'react-native-gesture-handler';
import {
  Column,
  createStyles,
  Icon,
  RADIUS,
  SPACING,
  Text,
  withOpacity,
} from '../../../components';
import { useServices } from '../../hooks/useServices';
import { usePttPosition, useTransmit, useVoice } from '../../hooks/useTransmit';
import { SILENCE_LEVEL_DB } from '../../services/audio/MicrophoneSource';
import type { PttSwitch } from '../../services/transmit/PttSwitch';
import { ReceiveOnlyButton } from './ReceiveOnlyButton';

const LATCH_DISTANCE = 48;
const APPEARANCES = {
  released: { icon: Mic, label: 'Hold to talk', color: 'onPrimaryFill' },
  held: { icon: AudioLines, label: 'Release to stop', color: 'onDangerFill' },
  latched: { icon: Lock, label: 'Tap to stop', color: 'onDangerFill' },
} as const;

function createPttGesture(ptt: PttSwitch): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => ptt.startTouch())
    .onUpdate(({ translationY }) => translationY < -LATCH_DISTANCE && ptt.latchTouch())
    .onFinalize(({ state }) => (state === State.CANCELLED ? ptt.cancelTouch() : ptt.endTouch()));
}

export function PttButton(): ReactNode {
  const styles = useStyles();
  const { ptt } = useServices();
  const { phase } = useTransmit();
  const position = usePttPosition();
  const isMicrophoneDenied = useVoice((state) => state.isMicrophoneDenied);
  const gesture = useMemo(() => createPttGesture(ptt), [ptt]);
  useEffect(() => () => ptt.cancelTouch(), [ptt]);
  if (isMicrophoneDenied) return <ReceiveOnlyButton />;

  const { icon, label, color } = APPEARANCES[position];
  // A screen reader cannot hold, so its activation latches.
  const toggleLatch = (): void => {
    ptt.startTouch();
    ptt.latchTouch();
  };
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={position === 'released' ? 'Push to talk' : 'Stop talking'}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={toggleLatch}
        onAccessibilityTap={toggleLatch}
        style={[styles.button, position !== 'released' && styles.keyed]}
      >
        {position !== 'released' && <MicrophoneLevel />}
        <Icon glyph={icon} color={color} />
        <Column gap="none" align="center">
          <Text variant="subheading" color={color} maxFontSizeMultiplier={1.15}>
            {position === 'held' && phase === 'keying' ? 'Keying…' : label}
          </Text>
          {position === 'held' && (
            <Text variant="micro" color={color} maxFontSizeMultiplier={1.15}>
              Slide up to lock
            </Text>
          )}
        </Column>
      </View>
    </GestureDetector>
  );
}

function MicrophoneLevel(): ReactNode {
  const styles = useStyles();
  const levelDb = useVoice((state) => state.microphoneLevelDb);
  return (
    <View
      style={[styles.level, { width: `${Math.min(100, 100 * (1 - levelDb / SILENCE_LEVEL_DB))}%` }]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flex: 1,
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryFill,
  },
  keyed: { backgroundColor: colors.dangerFill },
  level: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 4,
    backgroundColor: withOpacity(colors.onDangerFill, 0.7),
  },
}));
