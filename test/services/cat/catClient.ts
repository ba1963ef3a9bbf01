import { PHONE_HOST } from '../../../dev/simulation/createSimulatedPlatform';
import { createConnectedStation } from '../../../dev/simulation/station';

export const DESKTOP_HOST = '192.0.2.50';
export const LAPTOP_HOST = '192.0.2.51';
export const DESKTOP_APPROVAL = { host: DESKTOP_HOST, localAddress: PHONE_HOST };
const DELIVERY_MS = 5;

/** Connects a program at host to the CAT server of station. */
export async function connectClient({ clock, platform }, host = DESKTOP_HOST, port = 4532) {
  const tcp = platform.internet.createTcpHost(host);
  const socket = await clock.waitForPromise(tcp.connect({ host: PHONE_HOST, port }));
  const client = {
    socket,
    /** One entry for each write of the server. */
    replies: [],
    isClosed: false,
    async sendText(text) {
      socket.write(new Uint8Array(Buffer.from(text, 'latin1')));
      await clock.advanceTimeMs(DELIVERY_MS);
    },
    /** Sends each line after the reply to the previous one, and resolves to the last reply. */
    async sendRequests(...lines) {
      for (const line of lines) {
        const replyCount = client.replies.length;
        await client.sendText(`${line}\n`);
        await clock.waitUntil(() => client.replies.length > replyCount, 10_000);
      }
      return client.replies.at(-1);
    },
  };
  socket.onData((bytes) => client.replies.push(Buffer.from(bytes).toString()));
  socket.onClose(() => (client.isClosed = true));
  await clock.advanceTimeMs(DELIVERY_MS);
  return client;
}

/** Returns a connected station whose CAT server is on and has approved approvedHosts. */
export async function createListeningStation({ model, approvedHosts = [] } = {}) {
  const station = await createConnectedStation({ model });
  station.cat.preferences.update({ catEnabled: true });
  for (const host of approvedHosts) station.cat.approveHost(host);
  return station;
}

/** Returns a connected station with an approved client. */
export async function createCatStation(model) {
  const station = await createListeningStation({ model, approvedHosts: [DESKTOP_HOST] });
  return { ...station, client: await connectClient(station) };
}
