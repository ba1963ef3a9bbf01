import type { AudioPreferences } from '../audio/audioPreferences';
import { DecoderAudio } from '../audio/DecoderAudio';
import { Speaker } from '../audio/Speaker';
import type { CivClient } from '../civ/CivClient';
import { watchStore } from '../common/stores';
import type { Platform } from '../platform/Platform';
import type { PreferenceStore } from '../storage/Storage';
import type { TransmitRecovery } from '../transmit/TransmitRecovery';
import { connectOnUsbAttach } from './connectOnUsbAttach';
import { createTransport } from './createTransport';
import { LinkMonitor } from './LinkMonitor';
import type { Profiles } from './Profiles';
import { RadioConnection } from './RadioConnection';
import type { AudioQuality } from './RadioProfile';
import type { RadioState } from './RadioState';

const NOTIFICATION_STATUSES = {
  connecting: 'Connecting…',
  connected: 'Connected',
  lost: 'Reconnecting…',
};

export interface LinkServices {
  connection: RadioConnection;
  decoderAudio: DecoderAudio;
  linkMonitor: LinkMonitor;
  speaker: Speaker;
  /** Saves the quality for the connected radio, and reconnects: a session cannot change its codec. */
  setAudioQuality(audioQuality: AudioQuality): Promise<void>;
}

interface LinkDependencies {
  audioPreferences: PreferenceStore<AudioPreferences>;
  civ: CivClient;
  getRadioState(): RadioState;
  platform: Platform;
  profiles: Profiles;
  recovery: TransmitRecovery;
}

/** Keeps the link running in the background, and retries when the phone's situation changes. */
function connectToSystem(
  connection: RadioConnection,
  { backgroundSession, lifecycle, networkStatus }: Platform,
): void {
  connection.onLinkChange((link) => {
    const { profile } = connection.store.getState();
    if (link === 'idle' || !profile) return backgroundSession.stop();
    backgroundSession.start(profile.name, NOTIFICATION_STATUSES[link]);
    // Not earlier, because the microphone permission is requested while connecting.
    if (link === 'connected' && profile.connection === 'usb') backgroundSession.allowCapture();
  });
  watchStore(
    networkStatus,
    ({ isOnline, type, localAddress }) => (isOnline ? `${type} ${localAddress}` : undefined),
    (network) => network !== undefined && connection.handleNetworkChange(),
  );
  lifecycle.onChange((state) => state === 'active' && connection.retryNow());
}

/** Builds the connection to the radio and the consumers of its audio. */
export function createLinkServices(dependencies: LinkDependencies): LinkServices {
  const { audioPreferences, civ, getRadioState, platform, profiles, recovery } = dependencies;
  const { clock } = platform;
  const connection = new RadioConnection({
    civ,
    clock,
    createTransport: (profile) =>
      createTransport(platform, profiles, profile, recovery.getRecord(profile.id).isReleasePending),
  });
  connectOnUsbAttach(platform.usb, connection, profiles);
  const speaker = new Speaker(platform, audioPreferences, getRadioState, connection);
  connectToSystem(connection, platform);
  return {
    connection,
    decoderAudio: new DecoderAudio(clock, connection),
    linkMonitor: new LinkMonitor(clock, connection, speaker),
    speaker,
    async setAudioQuality(audioQuality) {
      const { profile } = connection.store.getState();
      if (!profile || profile.audioQuality === audioQuality) return;
      profiles.saveAudioQuality(profile.id, audioQuality);
      await connection.restart({ ...profile, audioQuality });
    },
  };
}
