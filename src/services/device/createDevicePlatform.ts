import type { Platform } from '../platform/Platform';
import { SystemClock } from '../scheduling/SystemClock';
import { createDeviceAudio } from './createDeviceAudio';
import { createDeviceUdp } from './createDeviceUdp';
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
    audioDevice: createDeviceAudio(clock, lifecycle),
    clock,
    haptics: deviceHaptics,
    keepAwake: deviceKeepAwake,
    keyValueStore: createDeviceKeyValueStore(),
    lifecycle,
    permissions: devicePermissions,
    random: deviceRandom,
    secureStore: deviceSecureStore,
    udp: createDeviceUdp(clock),
  };
}
