import { writeFileSync } from 'node:fs';
import { FakeRadio } from '../../dev/FakeRadio';
import { TEST_CREDENTIALS } from '../../dev/radio/network/NetworkServer';
import { REGISTER } from '../../dev/radio/rigSpecifications';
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

const getRegisterValues = (rig, names) =>
  Object.fromEntries(names.map((name) => [name, rig.registers.getValue(REGISTER[name])]));

it.each([
  ...Object.keys(HAMLIB_MODELS).map((model) => [
    model,
    'U NB 1 U NR 1 U ANF 1 U MN 1 L RF 0 L NR 1 L PBT_IN 0 L PBT_OUT 1 U TSQL 1 set_ctcss_sql 1035',
    {
      noiseBlanker: 1,
      noiseReduction: 1,
      autoNotch: 1,
      manualNotch: 1,
      rfGain: 0,
      noiseReductionLevel: 255,
      pbt1: 0,
      pbt2: 255,
      toneSquelch: 1,
      toneSquelchFrequency: 1_035,
    },
  ]),
  [
    'IC-705',
    'U COMP 1 L COMP 1 U TONE 1 C 1230 U RIT 1 U XIT 1 U FBKIN 1 L SPECTRUM_SPEED 0',
    {
      compressor: 1,
      compressorLevel: 255,
      tone: 1,
      toneFrequency: 1_230,
      rit: 1,
      xit: 1,
      breakIn: 2,
      scopeSpeed: 2,
    },
  ],
  [
    'IC-7300',
    'L ATT 20 L PREAMP 2 L NOTCHF_RAW 1 L NB 1',
    { attenuator: 20, preamp: 2, notchPosition: 255, noiseBlankerLevel: 255 },
  ],
  ['IC-7610', 'L ATT 18', { attenuator: 18 }],
  ['IC-9700', 'L ATT 10', { attenuator: 10 }],
  ['IC-R8600', 'L ATT 30 set_dcs_sql 754 U CSQL 1', { attenuator: 30, dtcsCode: 754, dtcs: 1 }],
])('rigctl sets the registers of a fake %s with %s', async (model, commands, expected) => {
  const { rig, runCommands } = await startRigctl(model);

  await runCommands(commands);

  expect(getRegisterValues(rig, Object.keys(expected))).toEqual(expected);
});

it.each([
  ['IC-705', 'R + O 7600000', { duplexSign: 1, duplexOffsetHz: 7_600_000 }],
  ['IC-7300', 'J 1200', { ritOffsetHz: 1_200 }],
  ['IC-7300', 'S 1 VFOB I 14230000', { transmitFrequencyHz: 14_230_000 }],
  ['IC-7300', 'U TUNER 1', { tunerState: 'on' }],
  ['IC-7300', 'G TUNE', { tunerState: 'tuning', isTransmitting: true }],
  ['IC-7610', 'U DUAL_WATCH 1', { isDualWatch: true }],
  ['IC-7610', 'Y 2 0', { antennaData: [1, 0] }],
  ['IC-9700', 'U DUAL_WATCH 1', { isDualWatch: true }],
  ['IC-9700', 'G XCHG', { mainVfo: { frequencyHz: 432_250_000 } }],
  ['IC-9700', 'U SATMODE 1', { isSatelliteMode: true }],
  ['IC-R8600', 'Y 3 0', { antennaData: [2] }],
])('rigctl changes a fake %s with %s', async (model, commands, expected) => {
  const { rig, runCommands } = await startRigctl(model);
  rig.tunerCycleMs = 60_000;

  await runCommands(commands);

  expect(rig).toMatchObject(expected);
});

it('rigctl reads the duplex and a negative RIT offset of a fake IC-705', async () => {
  const { rig, runCommands } = await startRigctl('IC-705');
  Object.assign(rig, { duplexSign: -1, duplexOffsetHz: 7_600_000, ritOffsetHz: -1_200 });

  expect(await runCommands('r o j')).toEqual(['-', '7600000', '-1200']);
});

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
