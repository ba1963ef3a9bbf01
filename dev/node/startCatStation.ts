import net from 'node:net';
import { waitForState } from '../../src/services/common/stores';
import { createServices, type Services } from '../../src/services/createServices';
import type { Clock } from '../../src/services/platform/Clock';
import type { TcpNetwork } from '../../src/services/platform/TcpSocket';
import type { ModelName } from '../../src/services/radio/models';
import { createTcpNetwork } from '../../src/services/tcp/createTcpNetwork';
import type { FakeRadio } from '../FakeRadio';
import {
  createSimulatedPlatform,
  type SimulatedPlatform,
} from '../simulation/createSimulatedPlatform';
import { createFakeRadioForm, installFakeRadio } from '../simulation/installFakeRadio';
import { RADIO_HOST } from '../simulation/station';

export const CAT_HOST = '127.0.0.1';

export interface CatStation extends Services {
  platform: SimulatedPlatform;
  fakeRadio: FakeRadio;
  catPort: number;
}

/** Connects the app's services to a fake radio, and serves CAT on a free port of the loopback interface. */
export async function startCatStation(clock: Clock, model: ModelName): Promise<CatStation> {
  const loopback = createTcpNetwork(net, CAT_HOST);
  let catPort = 0;
  const listen: TcpNetwork['listen'] = async (_, onConnection) => {
    const server = await loopback.listen(0, onConnection);
    catPort = server.port;
    return server;
  };
  const platform = { ...createSimulatedPlatform(clock), tcp: { ...loopback, listen } };
  const location = { model, host: RADIO_HOST };
  const fakeRadio = await installFakeRadio(platform, location);
  const services = createServices(platform);
  const { cat, connection, profiles } = services;

  await connection.connect(await profiles.saveProfile(createFakeRadioForm(location)));
  cat.preferences.update({ catEnabled: true });
  cat.approveHost(CAT_HOST);
  await waitForState(cat.store, ({ status }) => status === 'listening');
  return { ...services, platform, fakeRadio, catPort };
}
