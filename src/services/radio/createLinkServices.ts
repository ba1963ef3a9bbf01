import type { AudioPreferences } from '../audio/audioPreferences';
import { DecoderAudio } from '../audio/DecoderAudio';
import { Speaker } from '../audio/Speaker';
import type { CivClient } from '../civ/CivClient';
import type { Platform } from '../platform/Platform';
import type { PreferenceStore } from '../storage/Storage';
import type { TransmitRecovery } from '../transmit/TransmitRecovery';
import { createTransport } from './createTransport';
import type { Profiles } from './Profiles';
import { RadioConnection } from './RadioConnection';
import type { RadioState } from './RadioState';

export interface LinkServices {
  connection: RadioConnection;
  decoderAudio: DecoderAudio;
  speaker: Speaker;
}

interface LinkDependencies {
  audioPreferences: PreferenceStore<AudioPreferences>;
  civ: CivClient;
  getRadioState(): RadioState;
  platform: Platform;
  profiles: Profiles;
  recovery: TransmitRecovery;
}

/** Builds the connection to the radio and the consumers of its audio. */
export function createLinkServices({
  audioPreferences,
  civ,
  platform,
  profiles,
}: LinkDependencies): LinkServices {
  const connection = new RadioConnection(platform.clock, civ, (profile) =>
    createTransport(platform, profiles, profile),
  );
  const speaker = new Speaker(platform.audioDevice, audioPreferences, connection);
  const decoderAudio = new DecoderAudio(platform.clock, connection);
  return { connection, decoderAudio, speaker };
}
