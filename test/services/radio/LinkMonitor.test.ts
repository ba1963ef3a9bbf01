import { createConnectedStation } from '../../../dev/simulation/station';
import { MODELS } from '../../../src/services/radio/models';
import {
  getAudioBytesPerHour,
  getReceiveFormat,
} from '../../../src/services/transport/network/audioQuality';
import { cutLink } from '../../support/link';

it('reports the round trip, loss and recovery of the network', async () => {
  const { clock, linkMonitor, platform } = await createConnectedStation();

  platform.network.profile = { delayMs: 24, jitterMs: 0, lossRatio: 0.03 };
  await clock.advanceTimeMs(10_000);

  const { roundTripsMs, lossPercent, recoveredPercent } = linkMonitor.store.getState();
  expect([roundTripsMs.at(-1), lossPercent, recoveredPercent]).toEqual([
    48,
    expect.closeTo(3, -0.3),
    expect.closeTo(100, -1),
  ]);
});

it('has no round trip while the radio is silent', async () => {
  const station = await createConnectedStation();

  await cutLink(station, 2_000);

  expect(station.linkMonitor.store.getState().roundTripsMs).toEqual([
    expect.any(Number),
    undefined,
  ]);
});

it('counts the bytes on the wire across a reconnection', async () => {
  const { clock, fakeRadio, linkMonitor, platform } = await createConnectedStation();
  await clock.waitUntil(() => linkMonitor.store.getState().byteCount > 0);
  let expectedByteCount = linkMonitor.store.getState().byteCount;
  platform.network.onSend(({ bytes }) => (expectedByteCount += 28 + bytes.length));

  fakeRadio.network.sessions.expireTokens();
  await clock.advanceTimeMs(3_000);

  expect(linkMonitor.store.getState().byteCount / expectedByteCount).toBeCloseTo(1, 1);
});

it.each([
  ['IC-705', 'dataSaver', 38_160_000],
  ['IC-705', 'standard', 124_560_000],
  ['IC-7610', 'wide', 719_280_000],
])('predicts the hourly audio of an %s at quality %s', (model, quality, expected) => {
  expect(getAudioBytesPerHour(getReceiveFormat(quality, MODELS[model]))).toBe(expected);
});
