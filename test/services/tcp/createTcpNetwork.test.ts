import net from 'node:net';
import { createTcpNetwork } from '../../../src/services/tcp/createTcpNetwork';

const HOST = '127.0.0.1';
const tcp = createTcpNetwork(net, HOST);
let server;

afterEach(() => server.close());

it('delivers the final bytes of a closing socket', async () => {
  server = await tcp.listen(0, (socket) => socket.close(Uint8Array.of(7, 3)));

  const client = await tcp.connect({ host: HOST, port: server.port });

  expect(await new Promise(client.onData)).toEqual(Uint8Array.of(7, 3));
});

it('closes the clients with the server', async () => {
  server = await tcp.listen(0, () => server.close());
  const client = await tcp.connect({ host: HOST, port: server.port });

  await expect(new Promise(client.onClose)).resolves.toBeUndefined();
});

it('rejects a port that is in use', async () => {
  server = await tcp.listen(0, () => undefined);

  await expect(tcp.listen(server.port, () => undefined)).rejects.toMatchObject({
    code: 'EADDRINUSE',
  });
});
