import type { Platform } from '../platform/Platform';
import { NetworkTransport } from '../transport/network/NetworkTransport';
import type { NetworkPlatform } from '../transport/network/PacketStream';
import { ConnectionError, type RadioTransport } from '../transport/RadioTransport';
import type { Profiles } from './Profiles';
import type { RadioProfile } from './RadioProfile';

/** Rejects with ConnectionError when a permission or the password is missing. */
export async function createTransport(
  platform: NetworkPlatform & Pick<Platform, 'permissions'>,
  profiles: Profiles,
  profile: RadioProfile,
): Promise<RadioTransport> {
  if (profile.connection === 'usb') {
    throw new ConnectionError('usbUnavailable', 'The platform has no USB host');
  }
  if (!(await platform.permissions.requestLocalNetwork())) {
    throw new ConnectionError('localNetworkDenied', 'The local network permission is denied');
  }
  const password = await profiles.getPassword(profile.id);
  if (password === undefined) {
    throw new ConnectionError('passwordMissing', `No password is stored for profile ${profile.id}`);
  }
  return new NetworkTransport(platform, password);
}
