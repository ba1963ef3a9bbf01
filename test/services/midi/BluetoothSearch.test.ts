import { BLUETOOTH_CONTROLLER, SimulatedMidiHost } from '../../../dev/simulation/SimulatedMidiHost';
import { VirtualClock } from '../../../dev/simulation/VirtualClock';
import { BluetoothSearch } from '../../../src/services/midi/BluetoothSearch';

function createSearch(bluetoothFault) {
  const clock = new VirtualClock();
  const host = Object.assign(new SimulatedMidiHost(clock), { bluetoothFault });
  return { clock, host, search: new BluetoothSearch(clock, host.bluetooth) };
}

it('lists a device once, however often it advertises', async () => {
  const { clock, search } = createSearch();

  search.startScan();
  await clock.advanceTimeMs(5_000);

  expect(search.store.getState().results).toEqual([BLUETOOTH_CONTROLLER]);
});

it.each(['permissionDenied', 'poweredOff'])('reports %s', async (fault) => {
  const { clock, search } = createSearch(fault);

  search.startScan();
  await clock.advanceTimeMs(1);

  expect(search.store.getState().problem).toBe(fault);
});

it('stops a scan that was still starting', async () => {
  const { clock, host, search } = createSearch();
  search.startScan();

  search.stopScan();
  await clock.advanceTimeMs(1);

  expect(host.isScanning).toBe(false);
});

it('reports a device that does not connect within 15 seconds', async () => {
  const { clock, search } = createSearch('outOfRange');

  search.connectDevice(BLUETOOTH_CONTROLLER.address);
  await clock.advanceTimeMs(15_000);

  expect(search.store.getState().problem).toBe('connectTimeout');
});
