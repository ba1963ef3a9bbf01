import { VirtualClock } from '../../../../dev/simulation/VirtualClock';
import { ReceiveWindow } from '../../../../src/services/transport/network/ReceiveWindow';
import { NO_TRAFFIC } from '../../../../src/services/transport/RadioTransport';

/** Each packet's content is its sequence number. */
async function receivePackets(sequences, waitMs = 0) {
  const clock = new VirtualClock();
  const delivered = [];
  const requested = new Set();
  const receiveWindow = new ReceiveWindow({
    clock,
    isOrdered: true,
    traffic: { ...NO_TRAFFIC },
    getRoundTripMs: () => 20,
    deliverPacket: ([sequence]) => delivered.push(sequence),
    requestRetransmit: (sequence) => requested.add(sequence),
  });
  for (const sequence of sequences) receiveWindow.addPacket(sequence, [sequence]);
  await clock.advanceTimeMs(waitMs);
  return { delivered, requested: [...requested] };
}

it.each([
  ['reorders packets', [1, 3, 2], [1, 2, 3]],
  ['drops duplicates', [1, 1, 3, 3, 2, 2], [1, 2, 3]],
  ['reorders across the wraparound', [0xfffe, 0, 0xffff], [0xfffe, 0xffff, 0]],
  ['skips a gap of more than 50 packets', [1, 100], [1, 100]],
  ['follows a sender that restarts its count', [9_000, 0, 1], [9_000, 0, 1]],
])('%s', async (_, sequences, expected) => {
  expect((await receivePackets(sequences)).delivered).toEqual(expected);
});

it('requests the packets of a gap across the wraparound', async () => {
  expect((await receivePackets([0xfffe, 1], 10)).requested).toEqual([0xffff, 0]);
});

it('gives up on a packet that never arrives', async () => {
  expect((await receivePackets([1, 3], 1_000)).delivered).toEqual([1, 3]);
});
