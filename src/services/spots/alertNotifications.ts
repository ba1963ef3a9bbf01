import { findCountry } from '../lookup/countries';
import type { LocalNotification } from '../platform/Notifications';
import { formatSpotFrequency, type Spot } from './Spot';

const MAX_SEPARATE_NOTIFICATION_COUNT = 5;

/** Returns "14.238.0 SSB · United States". */
export function describeHit({ call, freqHz, mode }: Spot): string {
  const parts = [`${formatSpotFrequency(freqHz)} ${mode}`, findCountry(call)?.name];
  return parts.filter(Boolean).join(' · ');
}

/** Returns one notification per hit, or one summary of a large batch. Each id is that of a spot. */
export function createAlertNotifications(hits: readonly Spot[]): LocalNotification[] {
  if (hits.length <= MAX_SEPARATE_NOTIFICATION_COUNT) {
    return hits.map((hit) => ({
      id: hit.id,
      title: `${hit.call} spotted`,
      body: describeHit(hit),
    }));
  }
  const newestHits = [...hits].reverse();
  return [
    {
      id: newestHits[0].id,
      title: `${newestHits[0].call} and ${hits.length - 1} more spotted`,
      body: newestHits.map(({ call }) => call).join(', '),
    },
  ];
}
