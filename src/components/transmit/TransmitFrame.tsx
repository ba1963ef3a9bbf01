import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../../components';
import { useIsOnAir } from '../../hooks/useTransmit';

/** A display with a larger inset than this has a cutout, and rounded corners. */
const MAX_STATUS_BAR_HEIGHT = 24;

export function TransmitFrame(): ReactNode {
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  const inset = Math.max(top, left);
  if (!useIsOnAir()) return null;
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.frame,
        { borderRadius: inset > MAX_STATUS_BAR_HEIGHT ? inset : 0 },
      ]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  frame: { borderWidth: 3, borderColor: colors.dangerFill, pointerEvents: 'none' },
}));
