import type { Clock } from '../../src/services/platform/Clock';
import type { Platform } from '../../src/services/platform/Platform';
import type { HapticEffect, Haptics, KeepAwake } from '../../src/services/platform/system';
import { MemoryNetwork } from './MemoryNetwork';
import { MemoryKeyValueStore, MemorySecureStore } from './memoryStores';
import { SeededRandom } from './SeededRandom';
import { SimulatedAudioDevice } from './SimulatedAudioDevice';
import { ManualLifecycle, ManualPermissions } from './systemStandIns';

export const PHONE_HOST = '192.0.2.2';

/** A phone in memory, with the controls that tests, benchmarks and the preview need. */
export interface SimulatedPlatform extends Platform {
  audioDevice: SimulatedAudioDevice;
  haptics: Haptics & { lastEffect?: HapticEffect };
  keepAwake: KeepAwake & { isEnabled: boolean };
  keyValueStore: MemoryKeyValueStore;
  lifecycle: ManualLifecycle;
  network: MemoryNetwork;
  permissions: ManualPermissions;
  secureStore: MemorySecureStore;
}

export function createSimulatedPlatform(clock: Clock, seed = 1): SimulatedPlatform {
  const network = new MemoryNetwork(clock, seed);
  return {
    audioDevice: new SimulatedAudioDevice(clock),
    clock,
    haptics: {
      play(effect) {
        this.lastEffect = effect;
      },
    },
    keepAwake: {
      isEnabled: false,
      setEnabled(isEnabled) {
        this.isEnabled = isEnabled;
      },
    },
    keyValueStore: new MemoryKeyValueStore(),
    lifecycle: new ManualLifecycle(),
    network,
    permissions: new ManualPermissions(),
    random: new SeededRandom(seed),
    secureStore: new MemorySecureStore(),
    udp: network.createHost(PHONE_HOST),
  };
}
