import TcpSocket from 'react-native-tcp-socket';
import type { Platform } from '../platform/Platform';
import { SystemClock } from '../scheduling/SystemClock';
import { createTcpNetwork } from '../tcp/createTcpNetwork';
import { createDeviceAudio } from './createDeviceAudio';
import { createDeviceBackgroundSession } from './createDeviceBackgroundSession';
import { createDeviceDatabase } from './createDeviceDatabase';
import { createDeviceHttp } from './createDeviceHttp';
import { createDeviceMidi } from './createDeviceMidi';
import { createDeviceNetworkStatus } from './createDeviceNetworkStatus';
import { createDeviceNotifications } from './createDeviceNotifications';
import { createDeviceUdp } from './createDeviceUdp';
import { createDeviceUsb } from './createDeviceUsb';
import { deviceFiles } from './deviceFiles';
import { createDeviceKeyValueStore, deviceSecureStore } from './deviceStorage';
import {
  createDeviceLifecycle,
  deviceHaptics,
  deviceKeepAwake,
  devicePermissions,
  deviceRandom,
} from './deviceSystem';

export function createDevicePlatform(): Platform {
  const clock = new SystemClock(globalThis);
  const lifecycle = createDeviceLifecycle();
  return {
    ...createDeviceUsb(clock, createDeviceAudio(clock, lifecycle)),
    backgroundSession: createDeviceBackgroundSession(clock),
    clock,
    database: createDeviceDatabase(),
    files: deviceFiles,
    haptics: deviceHaptics,
    http: createDeviceHttp(clock),
    keepAwake: deviceKeepAwake,
    keyValueStore: createDeviceKeyValueStore(),
    lifecycle,
    midi: createDeviceMidi(),
    networkStatus: createDeviceNetworkStatus(),
    notifications: createDeviceNotifications(),
    permissions: devicePermissions,
    random: deviceRandom,
    secureStore: deviceSecureStore,
    tcp: createTcpNetwork(TcpSocket, '0.0.0.0'),
    udp: createDeviceUdp(clock),
  };
}
