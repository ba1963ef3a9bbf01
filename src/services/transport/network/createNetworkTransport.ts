import type { Platform } from '../../platform/Platform';
import type { Profiles } from '../../radio/Profiles';
import type { RadioProfile } from '../../radio/RadioProfile';
import { ConnectionError, type RadioTransport } from '../RadioTransport';
import { NetworkTransport } from './NetworkTransport';

/** Rejects with ConnectionError when the local network permission or the password is missing. */
export async function createNetworkTransport(
  platform: Pick<Platform, 'clock' | 'permissions' | 'random' | 'secureStore' | 'udp'>,
  profiles: Profiles,
  profile: RadioProfile,
): Promise<RadioTransport> {
  if (!(await platform.permissions.requestLocalNetwork())) {
    throw new ConnectionError('localNetworkDenied', 'The local network permission is denied');
  }
  const password = await profiles.getPassword(profile.id);
  if (password === undefined) {
    throw new ConnectionError('passwordMissing', `No password is stored for profile ${profile.id}`);
  }
  return new NetworkTransport(platform, password);
}
