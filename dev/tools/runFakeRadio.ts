import { parseArgs } from 'node:util';
import { z } from 'zod';
import { MODEL_NAMES, MODELS } from '../../src/services/radio/models';
import { DEFAULT_CONTROL_PORT } from '../../src/services/radio/RadioProfile';
import { SystemClock } from '../../src/services/scheduling/SystemClock';
import { FakeRadio } from '../FakeRadio';
import { createNodeUdp } from '../node/createNodeUdp';
import { addFtxStations } from '../radio/band/addFtxStations';
import { createBusyBand } from '../radio/band/createBusyBand';
import { TEST_CREDENTIALS } from '../radio/network/NetworkServer';
import { SeededRandom } from '../simulation/SeededRandom';
import { runTool } from './runTool';

const optionsSchema = z.object({
  model: z
    .enum(MODEL_NAMES.filter((name) => MODELS[name].connection === 'network'))
    .default('IC-705'),
  host: z.ipv4().default('127.0.0.1'),
  port: z.coerce.number().int().min(1).max(65_533).default(DEFAULT_CONTROL_PORT),
});

runTool(async () => {
  const { values } = parseArgs({
    options: { model: { type: 'string' }, host: { type: 'string' }, port: { type: 'string' } },
  });
  const { model, host, port } = optionsSchema.parse(values);
  const platform = {
    clock: new SystemClock(globalThis),
    random: new SeededRandom(Date.now()),
    udp: createNodeUdp(host),
  };
  const fakeRadio = new FakeRadio(platform, model, createBusyBand());
  addFtxStations(fakeRadio, platform.clock);
  await fakeRadio.network.listen(port);
  const { username, password } = TEST_CREDENTIALS;
  console.log(`Fake ${model} on ${host}:${port}. User name "${username}", password "${password}".`);
});
