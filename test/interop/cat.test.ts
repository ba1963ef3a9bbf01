import { CAT_HOST, startCatStation } from '../../dev/node/startCatStation';
import { recordEvents } from '../support/events';
import { waitUntil, Workspace } from './Workspace';

let workspace;
beforeEach(() => void (workspace = new Workspace()));
afterEach(() => workspace.close());

async function startServer(model = 'IC-705') {
  const { cat, catPort, fakeRadio } = await startCatStation(workspace.clock, model);
  workspace.addCleanup(() => cat.preferences.update({ catEnabled: false }));
  const options = ['-m', '2', '-r', `${CAT_HOST}:${catPort}`, '--vfo'];
  /** Resolves to the lines that rigctl prints. Without "set_cache 0" it would answer reads itself. */
  const runRigctl = async (commands) => {
    const output = await workspace.runProgram('rigctl', [
      ...options,
      '--',
      ...`set_cache 0 ${commands}`.split(' '),
    ]);
    return output.trim().split('\n');
  };
  return { cat, options, rig: fakeRadio.rig, runRigctl };
}

const TRANSCEIVERS = [
  ['IC-705', 7_074_000],
  ['IC-7300', 7_074_000],
  ['IC-7610', 7_074_000],
  ['IC-9700', 144_174_000],
];

describe.each([...TRANSCEIVERS, ['IC-R8600', 2_400_100_000]])(
  'rigctl -m 2 with an %s',
  (model, frequencyHz) => {
    it('sets the frequency and mode', async () => {
      const { rig, runRigctl } = await startServer(model);

      await runRigctl(`F VFOA ${frequencyHz} M VFOA CW 300`);

      expect(rig.getTuning(rig.selectedVfo)).toMatchObject({
        frequencyHz,
        mode: 'CW',
        filterWidthHz: 300,
      });
    });

    it('reads the frequency and mode', async () => {
      const { rig, runRigctl } = await startServer(model);

      expect(await runRigctl('f VFOA m VFOA')).toEqual([
        String(rig.selectedVfo.frequencyHz),
        'USB',
        '2400',
      ]);
    });
  },
);

describe.each(TRANSCEIVERS)('rigctl -m 2 with an %s', (model, frequencyHz) => {
  const splitCommands = `S VFOA 1 VFOB I VFOA ${frequencyHz} X VFOA PKTUSB -1`;

  it('sets split', async () => {
    const { rig, runRigctl } = await startServer(model);

    await runRigctl(splitCommands);

    expect(rig).toMatchObject({
      isSplit: true,
      transmitVfo: { frequencyHz, mode: { name: 'USB', isData: true } },
    });
  });

  it('reads split', async () => {
    const { runRigctl } = await startServer(model);

    expect(await runRigctl(`${splitCommands} s VFOA i VFOA`)).toEqual([
      '1',
      'VFOB',
      String(frequencyHz),
    ]);
  });

  it('keys and releases the radio', async () => {
    const { rig, runRigctl } = await startServer(model);
    const pttChanges = recordEvents(rig.pttEmitter.subscribe);

    await runRigctl('T VFOA 1 T VFOA 0');

    expect(pttChanges).toEqual([true, false]);
  });

  it('reads PTT', async () => {
    const { runRigctl } = await startServer(model);

    expect(await runRigctl('T VFOA 1 t VFOA T VFOA 0 t VFOA')).toEqual(['1', '0']);
  });
});

it('rigctl sets and reads levels, functions and RIT', async () => {
  const { runRigctl } = await startServer();
  const writes =
    'L VFOA RFPOWER 0.25 L VFOA RF 0.5 L VFOA NR 0.2 L VFOA KEYSPD 28 L VFOA CWPITCH 700 U VFOA ANF 1 J VFOA 120';
  const reads =
    'l VFOA RFPOWER l VFOA RF l VFOA NR l VFOA KEYSPD l VFOA CWPITCH u VFOA ANF j VFOA l VFOA RFPOWER_METER_WATTS';

  expect((await runRigctl(`${writes} ${reads}`)).map(Number)).toEqual([
    0.25, 0.5, 0.2, 28, 700, 1, 120, 0,
  ]);
});

it.each([
  ['IC-705', ['LSB', 'AM', 'CWR', 'RTTY', 'RTTYR', 'FM', 'PKTLSB', 'FM-D', 'AM-D', 'D-STAR']],
  ['IC-7610', ['PSK', 'PSKR']],
  ['IC-R8600', ['WFM', 'SAM', 'SAL', 'SAH', 'P25', 'DPMR', 'NXDN-VN', 'NXDN-N', 'DCR']],
])('rigctl knows the mode names of an %s', async (model, modes) => {
  const { runRigctl } = await startServer(model);

  const lines = await runRigctl(modes.map((mode) => `M VFOA ${mode} -1 m VFOA`).join(' '));

  expect(lines.filter((_, index) => index % 2 === 0)).toEqual(modes);
});

it('rigctl at a new address carries on once the operator approves it', async () => {
  const { cat, runRigctl } = await startServer();
  cat.preferences.update({ approvals: [] });
  const output = runRigctl('f VFOA');
  await waitUntil(() => cat.store.getState().pendingHost === CAT_HOST);

  cat.approveHost(CAT_HOST);

  expect(await output).toEqual(['14225000']);
});

it('PTT is released when rigctl is killed while transmitting', async () => {
  const { options, rig } = await startServer();
  const pttChanges = recordEvents(rig.pttEmitter.subscribe);
  const rigctl = workspace.startProgram('rigctl', options);
  rigctl.stdin.write('T VFOA 1\n');
  await waitUntil(() => rig.isTransmitting);

  rigctl.kill('SIGKILL');
  await waitUntil(() => !rig.isTransmitting, 5_000);

  expect(pttChanges).toEqual([true, false]);
});
