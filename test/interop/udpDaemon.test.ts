import { createServices } from '../../src/services/createServices';
import { createLoopbackPlatform, LOOPBACK_HOST } from './loopback';
import { waitUntil, Workspace } from './Workspace';

const UDP_PORT = 22_371;

const workspace = new Workspace();
afterAll(() => workspace.close());

it('WSJT-X’s udp_daemon reads a forwarded QSO', async () => {
  let output = '';
  workspace
    .startProgram('udp_daemon', ['-p', String(UDP_PORT)])
    .stdout.on('data', (bytes) => (output += bytes));
  await waitUntil(async () =>
    (await workspace.runProgram('ss', ['-uln'])).includes(`:${UDP_PORT}`),
  );
  const { logbook, logForwarder } = createServices(createLoopbackPlatform(workspace));
  logForwarder.preferences.update({ isEnabled: true, udpHost: LOOPBACK_HOST, udpPort: UDP_PORT });

  await logbook.logQso({
    ...{
      call: 'K1ABC',
      grid: 'FN42',
      freqHz: 14_080_000,
      mode: 'FT4',
      rstSent: '-10',
      rstRcvd: '-12',
    },
    startAt: Date.UTC(2024, 0, 2, 3, 4, 5),
    endAt: Date.UTC(2024, 0, 2, 3, 5, 5),
    extraFields: { TX_PWR: '5' },
  });
  await waitUntil(() => output.includes('<EOR>'));

  expect(output).toContain(
    'Logged K1ABC grid: FN42 power: 5 sent: -10 recd: -12 freq: 14080000 time_off: 2024-01-02 03:05:05',
  );
  expect(output).toContain('<MODE:4>MFSK <SUBMODE:3>FT4');
});
