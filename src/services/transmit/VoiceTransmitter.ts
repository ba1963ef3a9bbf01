import { createStore } from 'zustand/vanilla';
import type { AudioPreferences } from '../audio/audioPreferences';
import { MicrophoneSource, SILENCE_LEVEL_DB } from '../audio/MicrophoneSource';
import type { Platform } from '../platform/Platform';
import { isVoiceMode } from '../radio/radioModes';
import type { RadioParameters } from '../radio/RadioParameters';
import type { PreferenceStore } from '../storage/Storage';
import type { TransmitController } from './TransmitController';
import type { RefusalReason } from './transmitTypes';

type VoiceOwner = 'voice' | 'midi';

export interface VoiceState {
  /** When true, the app is receive-only for voice. */
  isMicrophoneDenied: boolean;
  /** The recent peak after gain, relative to full scale. */
  microphoneLevelDb: number;
}

/** Transmits the phone's microphone. It is open only while a transmission lasts. */
export class VoiceTransmitter {
  readonly store = createStore<VoiceState>(() => ({
    isMicrophoneDenied: false,
    microphoneLevelDb: SILENCE_LEVEL_DB,
  }));
  private transmission?: { owner: VoiceOwner; source: MicrophoneSource };

  constructor(
    private readonly platform: Pick<Platform, 'audioDevice' | 'permissions'>,
    private readonly preferences: PreferenceStore<AudioPreferences>,
    private readonly parameters: RadioParameters,
    private readonly transmit: TransmitController,
  ) {}

  async requestMicrophone(): Promise<void> {
    const isGranted = await this.platform.permissions.requestMicrophone();
    this.store.setState({ isMicrophoneDenied: !isGranted });
  }

  startTalking(owner: VoiceOwner = 'voice'): RefusalReason | undefined {
    const { transmit } = this;
    if (this.transmission?.owner === owner) return undefined;
    if (this.store.getState().isMicrophoneDenied) return transmit.refuse(owner, 'microphoneDenied');
    if (!isVoiceMode(this.parameters.store.getState().mode.name)) {
      return transmit.refuse(owner, 'notVoiceMode');
    }

    const source = new MicrophoneSource(
      () => this.preferences.getState().microphoneGainDb,
      (microphoneLevelDb) => this.store.setState({ microphoneLevelDb }),
    );
    const onRelease = (): void => {
      source.close();
      this.transmission = undefined;
      this.store.setState({ microphoneLevelDb: SILENCE_LEVEL_DB });
    };
    const refusal = transmit.start({ owner, audioSource: source, onRelease });
    if (refusal) return refusal;

    this.transmission = { owner, source };
    source.open(this.platform.audioDevice).catch(() => {
      if (this.transmission?.source === source) transmit.stop('microphoneFailed');
    });
    return undefined;
  }

  /** Closes the microphone. The radio is released once the captured audio has been transmitted. */
  finishTalking(owner: VoiceOwner = 'voice'): void {
    if (this.transmission?.owner !== owner) return;
    // A press that ends before the radio is keyed must not key it afterwards.
    if (this.transmit.store.getState().phase === 'keying') this.transmit.finish(owner);
    else this.transmission.source.close();
  }
}
