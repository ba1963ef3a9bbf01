import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button, Sheet, Text, useToast } from '../../../components';
import { useRemainingSeconds } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { useSubscription } from '../../hooks/useSubscription';
import { useTransmit } from '../../hooks/useTransmit';
import { LOCKOUT_MESSAGES, REFUSAL_MESSAGES, RELEASE_MESSAGES } from './transmitMessages';

const TIMEOUT_WARNING_SECONDS = 15;

/** Says why a transmission was refused or stopped, and warns before the timeout. */
export function TransmitNotices(): ReactNode {
  const { transmit, platform } = useServices();
  const showToast = useToast();
  const { phase, owner, timeoutAtMs, lockout } = useTransmit();
  const remainingSeconds = useRemainingSeconds(timeoutAtMs) ?? Infinity;
  const isNearTimeout = owner !== 'tuner' && remainingSeconds <= TIMEOUT_WARNING_SECONDS;
  const deferredMessageRef = useRef<string>(undefined);

  useSubscription(transmit.onNotice, (notice) => {
    const message =
      notice.type === 'refused' ? REFUSAL_MESSAGES[notice.reason] : RELEASE_MESSAGES[notice.reason];
    if (!message) return AccessibilityInfo.announceForAccessibility('Transmit ended');
    platform.haptics.play('warning');
    if (platform.lifecycle.getState() === 'background') deferredMessageRef.current = message;
    else showToast(message, 'warning');
  });
  useSubscription(platform.lifecycle.onChange, (state) => {
    if (state !== 'active' || !deferredMessageRef.current) return;
    showToast(deferredMessageRef.current, 'warning');
    deferredMessageRef.current = undefined;
  });
  useEffect(() => {
    if (phase === 'transmitting') AccessibilityInfo.announceForAccessibility('On air');
  }, [phase]);
  useEffect(() => {
    if (!isNearTimeout) return;
    platform.haptics.play('warning');
    showToast(`Transmit stops in ${TIMEOUT_WARNING_SECONDS} seconds.`, 'warning');
  }, [isNearTimeout, platform, showToast]);

  if (!lockout) return null;
  return (
    <Sheet title={LOCKOUT_MESSAGES[lockout].title} onClose={() => transmit.acknowledgeLockout()}>
      <Text color="textSecondary">{LOCKOUT_MESSAGES[lockout].message}</Text>
      <Button label="Allow transmit again" onPress={() => transmit.acknowledgeLockout()} />
    </Sheet>
  );
}
