import { findCountry } from '../lookup/countries';
import type { LocalNotification } from '../platform/Notifications';
import { formatSpotFrequency, type Spot } from './Spot';

const MAX_SEPARATE_NOTIFICATION_COUNT = 5;
const MAX_LISTED_CALL_COUNT = 20;

/** hits is oldest first. The id of the result is that of the newest spot. */
export function summarizeHits(hits: readonly Spot[]): LocalNotification {
  const { id, call, freqHz, mode } = hits[hits.length - 1];
  if (hits.length === 1) {
    const details = [`${formatSpotFrequency(freqHz)} ${mode}`, findCountry(call)?.name];
    return { id, title: `${call} spotted`, body: details.filter(Boolean).join(' · ') };
  }
  const calls = hits.slice(-MAX_LISTED_CALL_COUNT).map((hit) => hit.call);
  const title = `${call} and ${hits.length - 1} more spotted`;
  return { id, title, body: calls.reverse().join(', ') };
}

/** Returns one notification per hit, or one summary of a large batch. */
export function createAlertNotifications(hits: readonly Spot[]): LocalNotification[] {
  if (hits.length > MAX_SEPARATE_NOTIFICATION_COUNT) return [summarizeHits(hits)];
  return hits.map((hit) => summarizeHits([hit]));
}
