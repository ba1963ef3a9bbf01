import { type AudioPreferences, openAudioPreferences } from '../audio/audioPreferences';
import { CivClient } from '../civ/CivClient';
import type { Platform } from '../platform/Platform';
import type { Settings } from '../settings/settings';
import type { PreferenceStore, Storage } from '../storage/Storage';
import { PttSwitch } from '../transmit/PttSwitch';
import { TransmitController } from '../transmit/TransmitController';
import { TransmitRecovery } from '../transmit/TransmitRecovery';
import { VoiceTransmitter } from '../transmit/VoiceTransmitter';
import { watchTransmitSafety } from '../transmit/watchTransmitSafety';
import { createLinkServices, type LinkServices } from './createLinkServices';
import { Profiles } from './Profiles';
import { RadioParameters } from './RadioParameters';
import { RadioPoller } from './RadioPoller';
import { Scope } from './Scope';
import { Tuning } from './Tuning';

export interface RadioServices extends LinkServices {
  audioPreferences: PreferenceStore<AudioPreferences>;
  civ: CivClient;
  parameters: RadioParameters;
  profiles: Profiles;
  ptt: PttSwitch;
  recovery: TransmitRecovery;
  scope: Scope;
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
  const { clock, keepAwake, lifecycle } = platform;
  const profiles = new Profiles(platform, storage, settings);
  const civ = new CivClient(clock);
  const audioPreferences = openAudioPreferences(storage);
  const recovery = new TransmitRecovery(storage);
  const linkServices = createLinkServices({
    audioPreferences,
    civ,
    getRadioState: () => parameters.store.getState(),
    platform,
    profiles,
    recovery,
  });
  const { connection } = linkServices;
  const parameters: RadioParameters = new RadioParameters(civ, connection);
  const transmit = new TransmitController({
    civ,
    clock,
    connection,
    lifecycle,
    parameters,
    recovery,
  });
  const tuning = new Tuning({ civ, connection, parameters, storage, transmit });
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
    ...linkServices,
    audioPreferences,
    civ,
    parameters,
    profiles,
    ptt,
    recovery,
    scope,
    transmit,
    tuning,
    voice,
  };
}
