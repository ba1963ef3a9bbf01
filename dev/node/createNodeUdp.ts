import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import type { UdpNetwork } from '../../src/services/platform/UdpSocket';

/** Real UDP sockets, bound to the local address host. */
export function createNodeUdp(host: string): UdpNetwork {
  return {
    async openSocket(onDatagram, localPort = 0) {
      const socket = createSocket('udp4');
      socket.on('message', (message, sender) =>
        onDatagram(Uint8Array.from(message), { host: sender.address, port: sender.port }),
      );
      socket.bind(localPort, host);
      await once(socket, 'listening');
      let lastSend: Promise<unknown> = Promise.resolve();
      return {
        localPort: socket.address().port,
        send(bytes, destination) {
          lastSend = new Promise((resolve) =>
            socket.send(bytes, destination.port, destination.host, resolve),
          );
        },
        async close() {
          await lastSend;
          await new Promise<void>((resolve) => socket.close(resolve));
        },
      };
    },
  };
}
