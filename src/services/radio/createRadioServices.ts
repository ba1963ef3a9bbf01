import { type AudioPreferences, openAudioPreferences } from '../audio/audioPreferences';
import { DecoderAudio } from '../audio/DecoderAudio';
import { Speaker } from '../audio/Speaker';
import { CivClient } from '../civ/CivClient';
import type { Platform } from '../platform/Platform';
import type { Settings } from '../settings/settings';
import type { PreferenceStore, Storage } from '../storage/Storage';
import { PttSwitch } from '../transmit/PttSwitch';
import { TransmitController } from '../transmit/TransmitController';
import { TransmitRecovery } from '../transmit/TransmitRecovery';
import { VoiceTransmitter } from '../transmit/VoiceTransmitter';
import { watchTransmitSafety } from '../transmit/watchTransmitSafety';
import { createTransport } from './createTransport';
import { Profiles } from './Profiles';
import { RadioConnection } from './RadioConnection';
import { RadioParameters } from './RadioParameters';
import { RadioPoller } from './RadioPoller';
import { Scope } from './Scope';
import { Tuning } from './Tuning';

export interface RadioServices {
  audioPreferences: PreferenceStore<AudioPreferences>;
  civ: CivClient;
  connection: RadioConnection;
  decoderAudio: DecoderAudio;
  parameters: RadioParameters;
  profiles: Profiles;
  ptt: PttSwitch;
  recovery: TransmitRecovery;
  scope: Scope;
  speaker: Speaker;
  transmit: TransmitController;
  tuning: Tuning;
  voice: VoiceTransmitter;
}

/** Builds the services that connect to a radio, control it and carry its audio. */
export function createRadioServices(
  platform: Platform,
  storage: Storage,
  settings: PreferenceStore<Settings>,
): RadioServices {
  const { audioDevice, clock, keepAwake, lifecycle } = platform;
  const profiles = new Profiles(platform, storage, settings);
  const civ = new CivClient(clock);
  const connection = new RadioConnection(clock, civ, (profile) =>
    createTransport(platform, profiles, profile),
  );
  const parameters = new RadioParameters(civ, connection);
  const recovery = new TransmitRecovery(storage);
  const transmit = new TransmitController({
    civ,
    clock,
    connection,
    lifecycle,
    parameters,
    recovery,
  });
  const tuning = new Tuning({ civ, connection, parameters, storage, transmit });
  const audioPreferences = openAudioPreferences(storage);
  const speaker = new Speaker(audioDevice, audioPreferences, connection);
  const decoderAudio = new DecoderAudio(clock, connection);
  const voice = new VoiceTransmitter(platform, audioPreferences, parameters, transmit);
  const ptt = new PttSwitch(platform, transmit, voice);
  new RadioPoller(clock, parameters).followConnection(connection, civ);
  const scope = new Scope(civ, connection, parameters);
  watchTransmitSafety(platform, parameters, transmit);

  connection.onLinkChange((link, previousLink) => {
    const { profile } = connection.store.getState();
    keepAwake.setEnabled(link !== 'idle');
    if (!profile || link !== 'connected' || previousLink !== 'connecting') return;
    profiles.recordConnection(profile.id);
    if (connection.model?.transmitter) void voice.requestMicrophone();
  });

  return {
    audioPreferences,
    civ,
    connection,
    decoderAudio,
    parameters,
    profiles,
    ptt,
    recovery,
    scope,
    speaker,
    transmit,
    tuning,
    voice,
  };
}
