import type { Platform } from '../platform/Platform';
import { createNetworkTransport } from '../transport/network/createNetworkTransport';
import type { RadioTransport } from '../transport/RadioTransport';
import { UsbTransport } from '../transport/usb/UsbTransport';
import type { Profiles } from './Profiles';
import type { RadioProfile } from './RadioProfile';

/** Rejects with ConnectionError when a permission or the password is missing. */
export async function createTransport(
  platform: Platform,
  profiles: Profiles,
  profile: RadioProfile,
  isReleasePending: boolean,
): Promise<RadioTransport> {
  return profile.connection === 'usb'
    ? new UsbTransport(platform, isReleasePending)
    : createNetworkTransport(platform, profiles, profile);
}
