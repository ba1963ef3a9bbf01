import { SeededRandom } from '../../../../dev/simulation/SeededRandom';
import { VirtualClock } from '../../../../dev/simulation/VirtualClock';
import { decodeHeader } from '../../../../src/services/transport/network/packets';
import { PacketStream } from '../../../../src/services/transport/network/PacketStream';
import { NO_TRAFFIC } from '../../../../src/services/transport/RadioTransport';
import { parseBytes } from '../../../support/events';

it('answers a range request that crosses the wraparound', async () => {
  const radio = { host: '192.0.2.10', port: 50_002 };
  const sent = [];
  let receiveDatagram;
  const openSocket = async (onDatagram) => {
    receiveDatagram = onDatagram;
    return { send: (bytes) => sent.push([decodeHeader(bytes).sequence, bytes.at(-1)]) };
  };
  const stream = new PacketStream(
    {
      clock: new VirtualClock(),
      random: new SeededRandom(1),
      udp: { openSocket },
      traffic: { ...NO_TRAFFIC },
    },
    { isOrdered: true, shouldSendIdles: false, maxResendAgeMs: 1_000 },
  );
  await stream.bind(radio.host);
  stream.adoptIdentity({ localId: 1, remoteId: 2, nextSequence: 0xffff }, radio);
  for (const content of [7, 8]) stream.sendTracked(new Uint8Array(17).fill(content));
  sent.length = 0;

  receiveDatagram(parseBytes('14000000 0100 0000 00000002 00000001 ffff 0000'), radio);

  expect(sent).toEqual([
    [0xffff, 7],
    [0, 8],
  ]);
});
