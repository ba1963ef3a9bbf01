import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { type Severity, useToast } from '../../../components';
import { useCountryFilePreload } from '../../hooks/useCountryFilePreload';
import { useOpenLookup } from '../../hooks/useOpenLookup';
import { useServices } from '../../hooks/useServices';
import { useSubscription } from '../../hooks/useSubscription';
import { useIsOnAir } from '../../hooks/useTransmit';
import type { LocalNotification } from '../../services/platform/Notifications';
import { summarizeHits } from '../../services/spots/alertNotifications';
import { MAX_QUEUE_MINUTES, type SpotOutcome } from '../../services/spots/cluster/SpotOutbox';
import { getCallOfSpotId } from '../../services/spots/Spot';
import { AlertBanner } from './AlertBanner';
import { useOpenSpot } from './useOpenSpot';

const BANNER_DURATION_MS = 12_000;

function describeOutcome({ type, call, reply }: SpotOutcome): [string, Severity] {
  switch (type) {
    case 'sent':
      return [`Spot for ${call} sent`, 'success'];
    case 'queued':
      return [`Offline. The spot for ${call} waits up to ${MAX_QUEUE_MINUTES} minutes.`, 'info'];
    case 'rejected':
      return [`The node refused the spot for ${call}: “${reply}”`, 'error'];
    case 'expired':
      return [`The spot for ${call} got too old and wasn’t sent.`, 'warning'];
    case 'disconnected':
      return [`The spot for ${call} wasn’t sent: the cluster is disconnected.`, 'warning'];
  }
}

/** Shows alerts and the outcome of sent spots on any screen, and opens a tapped notification. */
export function SpotNotices(): ReactNode {
  const { alerts, platform, spotOutbox, spots } = useServices();
  const showToast = useToast();
  const openLookup = useOpenLookup();
  const openSpot = useOpenSpot();
  const [banner, setBanner] = useState<LocalNotification>();
  // The banner would cover the transmit countdown, so it waits for receive.
  const visibleBanner = useIsOnAir() ? undefined : banner;
  useCountryFilePreload();

  const openSpotById = (spotId: string): void => {
    const spot = spots.findSpot(spotId);
    setBanner(undefined);
    if (spot) openSpot(spot);
    else openLookup(getCallOfSpotId(spotId));
  };
  useSubscription(platform.notifications.onOpen, openSpotById);
  useSubscription(alerts.onHits, (hits) => setBanner(summarizeHits(hits)));
  useSubscription(spotOutbox.onOutcome, (outcome) => showToast(...describeOutcome(outcome)));

  useEffect(() => {
    if (!visibleBanner) return undefined;
    AccessibilityInfo.announceForAccessibility(visibleBanner.title);
    return platform.clock.setTimeout(() => setBanner(undefined), BANNER_DURATION_MS);
  }, [visibleBanner, platform]);

  return (
    visibleBanner && (
      <AlertBanner
        notification={visibleBanner}
        onOpen={() => openSpotById(visibleBanner.id)}
        onDismiss={() => setBanner(undefined)}
      />
    )
  );
}
