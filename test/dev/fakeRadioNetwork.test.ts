import {
  connectStation,
  createConnectedStation,
  createStation,
  RADIO_HOST,
} from '../../dev/simulation/station';
import { createDataView } from '../../src/services/common/bytes';
import { recordTransmitAudio } from '../support/audio';
import { recordEvents } from '../support/events';

// Each test makes the app commit a mistake that a real radio punishes, and expects the same here.

const STREAM_REQUEST_SIZE = 144;

async function connectWithRewrittenPackets(packetSize, rewritePacket) {
  const station = await createStation();
  station.platform.network.onSend(({ bytes, destination }) => {
    const isMatch = destination.host === RADIO_HOST && bytes.length === packetSize;
    if (isMatch) rewritePacket(createDataView(bytes));
  });
  return connectStation(station);
}

it.each([
  ['a login numbered 0', 'loginTimeout', 128, (view) => view.setUint16(6, 0)],
  [
    'a wrongly declared port',
    'dataPortsSilent',
    STREAM_REQUEST_SIZE,
    (view) => view.setUint32(0x7c, 1),
  ],
  [
    'a stereo transmit codec',
    'radioBusy',
    STREAM_REQUEST_SIZE,
    (view) => view.setUint8(0x73, 0x10),
  ],
])('fails %s with %s', async (_, expected, packetSize, rewritePacket) => {
  const { connection } = await connectWithRewrittenPackets(packetSize, rewritePacket);

  expect(connection.store.getState().failure.code).toBe(expected);
});

it('sends no audio at 48,000 bytes a second', async () => {
  const { clock, connection } = await connectWithRewrittenPackets(STREAM_REQUEST_SIZE, (view) =>
    view.setUint32(0x74, 24_000),
  );
  const frames = recordEvents(connection.onAudio);

  await clock.advanceTimeMs(500);

  expect(frames).toEqual([]);
});

it('is not modulated with a transmit buffer of 800 ms', async () => {
  const { clock, fakeRadio, voice } = await connectWithRewrittenPackets(
    STREAM_REQUEST_SIZE,
    (view) => view.setUint32(0x84, 800),
  );
  const samples = recordTransmitAudio(fakeRadio);

  voice.startTalking();
  await clock.advanceTimeMs(1_500);

  expect([fakeRadio.isTransmitting, samples]).toEqual([true, []]);
});

it('is not modulated by packets that are not 20 ms frames', async () => {
  const { clock, connection, fakeRadio } = await createConnectedStation();
  const lengths = [];
  fakeRadio.receiveAudio = (samples) => lengths.push(samples.length);

  connection.sendAudio(new Float32Array(128));
  connection.sendAudio(new Float32Array(240));
  await clock.advanceTimeMs(500);

  expect(lengths).toEqual([240]);
});

it('ends a session with its token, although pings and idles continue', async () => {
  const station = await createStation();
  station.fakeRadio.network.sessions.tokenLifetimeMs = 3_000;
  const { clock, fakeRadio } = await connectStation(station);

  await clock.waitUntil(() => !fakeRadio.network.hasSession);

  expect(clock.getMonotonicMs() / 1000).toBeCloseTo(3, 1);
});
