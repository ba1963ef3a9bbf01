import type { ColorName } from '../../../components';
import type { ClusterPreferences, ClusterState } from '../../services/spots/cluster/ClusterClient';
import type { ClusterFailure } from '../../services/spots/cluster/ClusterSession';

export const STATUS_TAGS: Record<ClusterState['status'], { text: string; color: ColorName }> = {
  disconnected: { text: 'Not connected', color: 'textSecondary' },
  connecting: { text: 'Connecting', color: 'accent' },
  connected: { text: 'Connected', color: 'success' },
  reconnecting: { text: 'Reconnecting', color: 'accent' },
  offline: { text: 'Offline', color: 'accent' },
};

export function describeClusterFailure(
  { code, reply }: ClusterFailure,
  { host, port, login }: ClusterPreferences,
): { title: string; message: string } {
  switch (code) {
    case 'unreachable':
      return {
        title: 'Couldn’t reach the node',
        message: `No answer from ${host} on port ${port}. Check the address, or choose another node.`,
      };
    case 'loginTimeout':
      return {
        title: 'The node didn’t log you in',
        message: `${host} answered, but the login didn’t finish. Check the port, or choose another node.`,
      };
    case 'loginRefused':
      return { title: 'The node refused the login', message: `It said: “${reply}”` };
    case 'passwordRequired':
      return {
        title: 'The node needs your password',
        message: `Enter the password that ${login} has on ${host} in the node settings.`,
      };
    case 'replaced':
      return {
        title: 'You logged in somewhere else',
        message: `A node allows one login per callsign. To use both, give this phone its own, like ${login.split('-')[0]}-7.`,
      };
  }
}
