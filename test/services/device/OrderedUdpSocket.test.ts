import { VirtualClock } from '../../../dev/simulation/VirtualClock';
import { OrderedUdpSocket } from '../../../src/services/device/OrderedUdpSocket';

const DESTINATION = { host: '192.0.2.10', port: 50_001 };

const createNativeSocket = () => ({ send: jest.fn(), close: jest.fn((onClosed) => onClosed()) });

function createSocket() {
  const clock = new VirtualClock();
  const [first, replacement] = [createNativeSocket(), createNativeSocket()];
  return {
    clock,
    first,
    replacement,
    socket: new OrderedUdpSocket(clock, 50_000, first, async () => replacement),
  };
}

it('holds a datagram until the previous send has called back', async () => {
  const { socket, first, clock } = createSocket();

  socket.send(Uint8Array.of(1), DESTINATION);
  socket.send(Uint8Array.of(2), DESTINATION);
  await clock.advanceTimeMs(100);

  expect(first.send).toHaveBeenCalledTimes(1);
});

it('uses a new native socket after a send that never calls back', async () => {
  const { socket, replacement, clock } = createSocket();
  socket.send(Uint8Array.of(1), DESTINATION);
  await clock.advanceTimeMs(600);

  socket.send(Uint8Array.of(2), DESTINATION);
  await clock.advanceTimeMs(1);

  expect(replacement.send).toHaveBeenCalledWith(
    Uint8Array.of(2),
    DESTINATION,
    expect.any(Function),
  );
});

it('does not close while a send is pending', async () => {
  const { socket, first, clock } = createSocket();
  socket.send(Uint8Array.of(1), DESTINATION);

  void socket.close();
  await clock.advanceTimeMs(100);

  expect(first.close).not.toHaveBeenCalled();
});
