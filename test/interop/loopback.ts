import { existsSync } from 'node:fs';
import { FakeRadio } from '../../dev/FakeRadio';
import { createNodeUdp } from '../../dev/node/createNodeUdp';
import { createSimulatedPlatform } from '../../dev/simulation/createSimulatedPlatform';
import { FrameSplitter } from '../../src/services/civ/frames';
import { waitUntil } from './Workspace';

export const LOOPBACK_HOST = '127.0.0.1';

/** Returns a simulated phone in real time, with real UDP on the loopback interface. */
export function createLoopbackPlatform(workspace) {
  return { ...createSimulatedPlatform(workspace.clock), udp: createNodeUdp(LOOPBACK_HOST) };
}

/** Puts a fake radio behind a pseudo-terminal. */
export async function startSerialRadio(workspace, model) {
  const devicePath = workspace.getPath('tty');
  const fakeRadio = new FakeRadio(createLoopbackPlatform(workspace), model);
  const socat = workspace.startProgram('socat', [`pty,raw,echo=0,link=${devicePath}`, 'stdio']);
  const splitter = new FrameSplitter((frame) => fakeRadio.receiveFrame(frame));
  socat.stdout.on('data', (bytes) => splitter.addBytes(bytes));
  fakeRadio.attachClient({
    sendFrame: (frame) => socat.stdin.write(frame),
    sendSweep: () => undefined,
    sendAudio: () => undefined,
  });
  await waitUntil(() => existsSync(devicePath));
  return { fakeRadio, devicePath };
}

/** Starts PulseAudio with the null sinks radio_rx and radio_tx. */
export async function startPulseAudio(workspace) {
  const socketPath = workspace.getPath('pulse.sock');
  workspace.environment.PULSE_SERVER = `unix:${socketPath}`;
  workspace.startProgram('pulseaudio', [
    ...['-n', '--daemonize=no', '--exit-idle-time=-1', '--use-pid-file=no', '--disable-shm=yes'],
    ...['-L', `module-native-protocol-unix socket=${socketPath} auth-anonymous=1`],
    ...['-L', 'module-null-sink sink_name=radio_rx rate=48000 channels=2 norewinds=1'],
    ...['-L', 'module-null-sink sink_name=radio_tx rate=48000 channels=2 norewinds=1'],
  ]);
  await waitUntil(() => existsSync(socketPath));
  await waitUntil(async () =>
    (await workspace.runProgram('pactl', ['list', 'short', 'sinks'])).includes('radio_tx'),
  );
}
