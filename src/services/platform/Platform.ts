import type { AudioDevice } from './AudioDevice';
import type { Clock } from './Clock';
import type { KeyValueStore, SecureStore } from './storage';
import type { Haptics, KeepAwake, Lifecycle, Permissions, Random } from './system';
import type { UdpNetwork } from './UdpSocket';

/** Everything that differs between a phone, the preview and a test. */
export interface Platform {
  audioDevice: AudioDevice;
  clock: Clock;
  haptics: Haptics;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  permissions: Permissions;
  random: Random;
  secureStore: SecureStore;
  udp: UdpNetwork;
}
