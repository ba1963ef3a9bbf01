import { writeFileSync } from 'node:fs';
import { FakeRadio } from '../../dev/FakeRadio';
import { TEST_CREDENTIALS } from '../../dev/radio/network/NetworkServer';
import { recordCommands, recordEvents } from '../support/events';
import {
  createLoopbackPlatform,
  LOOPBACK_HOST,
  startPulseAudio,
  startSerialRadio,
} from './loopback';
import { waitUntil, Workspace } from './Workspace';

const HAMLIB_MODELS = {
  'IC-705': 3085,
  'IC-7300': 3073,
  'IC-7610': 3078,
  'IC-9700': 3081,
  'IC-R8600': 3079,
};

let workspace;
beforeEach(() => void (workspace = new Workspace()));
afterEach(() => workspace.close());

async function startRigctl(model) {
  const { fakeRadio, devicePath } = await startSerialRadio(workspace, model);
  const runCommands = async (commands) => {
    const options = `-m ${HAMLIB_MODELS[model]} -r ${devicePath} -s 115200 set_cache 0 ${commands}`;
    return (await workspace.runProgram('rigctl', options.split(' '))).trim().split(/\s+/);
  };
  return { rig: fakeRadio.rig, runCommands };
}

describe.each([
  ['IC-705', 7_074_000],
  ['IC-7300', 7_074_000],
  ['IC-7610', 7_074_000],
  ['IC-9700', 144_200_000],
  ['IC-R8600', 7_074_000],
])('rigctl with a fake %s', (model, frequencyHz) => {
  it('sets the frequency and mode', async () => {
    const { rig, runCommands } = await startRigctl(model);

    await runCommands(`F ${frequencyHz} M CW 500`);

    expect(rig.getTuning(rig.selectedVfo)).toMatchObject({
      frequencyHz,
      mode: 'CW',
      filterWidthHz: 500,
    });
  });

  it('reads the frequency and mode', async () => {
    const { rig, runCommands } = await startRigctl(model);
    rig.selectedVfo.frequencyHz = frequencyHz;

    expect(await runCommands('f m')).toEqual([String(frequencyHz), 'USB', '2400']);
  });
});

it.each(['IC-705', 'IC-7300', 'IC-7610', 'IC-9700'])(
  'rigctl keys and releases a fake %s',
  async (model) => {
    const { rig, runCommands } = await startRigctl(model);
    const pttChanges = recordEvents(rig.pttEmitter.subscribe);

    await runCommands('T 1 T 0');

    expect(pttChanges).toEqual([true, false]);
  },
);

it('wfview logs in to the fake and turns on its scope', async () => {
  const fakeRadio = new FakeRadio(createLoopbackPlatform(workspace), 'IC-705');
  await fakeRadio.network.listen(50_001);
  workspace.addCleanup(() => fakeRadio.network.close());
  const commands = recordCommands(fakeRadio);
  const { username, password } = TEST_CREDENTIALS;
  const settingsPath = workspace.getPath('wfview.ini');
  writeFileSync(
    settingsPath,
    `[LAN]\nEnableLAN=true\nIPAddress=${LOOPBACK_HOST}\nControlLANPort=50001\nUsername=${username}\nPassword=${password}\n`,
  );
  await startPulseAudio(workspace);
  workspace.environment.QT_QPA_PLATFORM = 'offscreen';

  workspace
    .startProgram('wfview', ['-s', settingsPath, '-l', workspace.getPath('wfview.log')])
    .stdout.resume();
  await waitUntil(() => commands.includes('27 11 01'));

  expect(fakeRadio.network.hasSession).toBe(true);
});
