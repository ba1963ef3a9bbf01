import type { Clock } from '../../src/services/platform/Clock';
import type { Platform } from '../../src/services/platform/Platform';
import type { HapticEffect, Haptics, KeepAwake } from '../../src/services/platform/system';
import { MemoryDatabase } from './MemoryDatabase';
import { MemoryFiles } from './MemoryFiles';
import { MemoryInternet } from './MemoryInternet';
import { MemoryNetwork } from './MemoryNetwork';
import { MemoryNotifications } from './MemoryNotifications';
import { MemoryKeyValueStore, MemorySecureStore } from './memoryStores';
import { SeededRandom } from './SeededRandom';
import { SimulatedAudioDevice } from './SimulatedAudioDevice';
import { SimulatedMidiHost } from './SimulatedMidiHost';
import { SimulatedUsbHost } from './SimulatedUsbHost';
import { ManualLifecycle, ManualPermissions, SimulatedBackgroundSession } from './systemStandIns';

export const PHONE_HOST = '192.0.2.2';

/** A phone in memory, with the controls that tests, benchmarks and the preview need. */
export interface SimulatedPlatform extends Platform {
  audioDevice: SimulatedAudioDevice;
  backgroundSession: SimulatedBackgroundSession;
  database: MemoryDatabase;
  files: MemoryFiles;
  haptics: Haptics & { lastEffect?: HapticEffect };
  internet: MemoryInternet;
  keepAwake: KeepAwake & { isEnabled: boolean };
  keyValueStore: MemoryKeyValueStore;
  lifecycle: ManualLifecycle;
  midi: SimulatedMidiHost;
  network: MemoryNetwork;
  notifications: MemoryNotifications;
  permissions: ManualPermissions;
  secureStore: MemorySecureStore;
  usb: SimulatedUsbHost;
}

export function createSimulatedPlatform(clock: Clock, seed = 1): SimulatedPlatform {
  const network = new MemoryNetwork(clock, seed);
  const internet = new MemoryInternet(clock);
  internet.status.setState({ localAddress: PHONE_HOST });
  return {
    audioDevice: new SimulatedAudioDevice(clock),
    backgroundSession: new SimulatedBackgroundSession(),
    clock,
    database: new MemoryDatabase(),
    files: new MemoryFiles(),
    haptics: {
      play(effect) {
        this.lastEffect = effect;
      },
    },
    http: internet,
    internet,
    keepAwake: {
      isEnabled: false,
      setEnabled(isEnabled) {
        this.isEnabled = isEnabled;
      },
    },
    keyValueStore: new MemoryKeyValueStore(),
    lifecycle: new ManualLifecycle(),
    midi: new SimulatedMidiHost(clock),
    network,
    networkStatus: internet.status,
    notifications: new MemoryNotifications(),
    permissions: new ManualPermissions(),
    random: new SeededRandom(seed),
    secureStore: new MemorySecureStore(),
    tcp: internet.createTcpHost(PHONE_HOST),
    udp: network.createHost(PHONE_HOST),
    usb: new SimulatedUsbHost(clock),
  };
}
