import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, SPACING } from '../../../components';
import { TransmitBar } from '../../components/transmit/TransmitBar';
import { useIsOnAir } from '../../hooks/useTransmit';

/** Keeps the transmit bar in view on a screen that covers the bottom tabs. */
export function DetailLayout({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isOnAir = useIsOnAir();
  const padding = {
    paddingLeft: insets.left + SPACING.sm,
    paddingRight: insets.right + SPACING.sm,
    paddingBottom: insets.bottom + SPACING.sm,
  };
  return (
    <Column gap="none" isFlexible>
      <SafeAreaInsetsContext value={isOnAir ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {isOnAir && (
        <View style={padding}>
          <TransmitBar />
        </View>
      )}
    </Column>
  );
}
