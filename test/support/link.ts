/** Advances the station through an outage of durationMs. */
export async function cutLink({ fakeRadio, clock }, durationMs) {
  fakeRadio.network.isLinkDown = true;
  await clock.advanceTimeMs(durationMs);
  fakeRadio.network.isLinkDown = false;
}

/** Resolves to the elapsed time. */
export function waitForLink({ clock, connection }, link, timeoutMs = 120_000) {
  return clock.waitUntil(() => connection.store.getState().link === link, timeoutMs);
}

/** Resolves to the time until the link has been lost and is connected again. */
export async function waitForReconnection(station) {
  return (await waitForLink(station, 'lost')) + (await waitForLink(station, 'connected'));
}
