import type { AudioDevice } from './AudioDevice';
import type { Clock } from './Clock';
import type { Database } from './Database';
import type { Files } from './Files';
import type { HttpClient } from './HttpClient';
import type { MidiHost } from './MidiHost';
import type { NetworkStatus } from './NetworkStatus';
import type { Notifications } from './Notifications';
import type { KeyValueStore, SecureStore } from './storage';
import type {
  BackgroundSession,
  Haptics,
  KeepAwake,
  Lifecycle,
  Permissions,
  Random,
} from './system';
import type { TcpNetwork } from './TcpSocket';
import type { UdpNetwork } from './UdpSocket';
import type { UsbHost } from './UsbHost';

/** Everything that differs between a phone, the preview and a test. */
export interface Platform {
  audioDevice: AudioDevice;
  backgroundSession: BackgroundSession;
  clock: Clock;
  database: Database;
  files: Files;
  haptics: Haptics;
  http: HttpClient;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  midi: MidiHost;
  networkStatus: NetworkStatus;
  notifications: Notifications;
  permissions: Permissions;
  random: Random;
  secureStore: SecureStore;
  tcp: TcpNetwork;
  udp: UdpNetwork;
  usb: UsbHost;
}
