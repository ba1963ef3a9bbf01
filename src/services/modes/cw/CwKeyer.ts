import { clamp } from '../../common/numbers';
import type { CoreServices } from '../../createCoreServices';
import type { PreferenceStore } from '../../storage/Storage';
import type { Transmission, TransmissionObserver } from '../text/modem';
import type { TextPreferences } from '../text/textPreferences';
import { transmitWaveform } from '../text/transmitWaveform';
import { keyThroughRadio } from './keyThroughRadio';
import { type CwWaveform, modulateCw } from './modulateCw';
import { MAX_SPEED_WPM, MIN_SPEED_WPM } from './morse';
import { KEYING_TONE_HZ, ToneKeyingMode } from './ToneKeyingMode';

const { PI, sin } = Math;

const MIN_RADIO_SPEED_WPM = 6;
const MAX_RADIO_SPEED_WPM = 48;
const SIDETONE_AMPLITUDE = 0.3;

type Dependencies = Pick<
  CoreServices,
  | 'audioPreferences'
  | 'civ'
  | 'connection'
  | 'parameters'
  | 'platform'
  | 'speaker'
  | 'storage'
  | 'transmit'
>;

function getRadioSpeedWpm(speedWpm: number): number {
  return clamp(speedWpm, MIN_RADIO_SPEED_WPM, MAX_RADIO_SPEED_WPM);
}

/** The radio's key speed applies, unless it is at the limit beyond which the app's was set. */
export function resolveSpeedWpm(appSpeedWpm: number, radioSpeedWpm: number): number {
  return getRadioSpeedWpm(appSpeedWpm) === radioSpeedWpm ? appSpeedWpm : radioSpeedWpm;
}

/** Sends CW with the radio's keyer, or as an audio tone at the speeds that the radio lacks. */
export class CwKeyer {
  private readonly toneKeyingMode: ToneKeyingMode;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly preferences: PreferenceStore<TextPreferences>,
  ) {
    this.toneKeyingMode = new ToneKeyingMode(dependencies);
  }

  get speedWpm(): number {
    const { keySpeedWpm } = this.dependencies.parameters.store.getState();
    return resolveSpeedWpm(this.preferences.getState().speedWpm, keySpeedWpm);
  }

  /** A value outside MIN_SPEED_WPM to MAX_SPEED_WPM is clamped. */
  setSpeed(requestedWpm: number): void {
    const speedWpm = clamp(Math.round(requestedWpm), MIN_SPEED_WPM, MAX_SPEED_WPM);
    this.preferences.update({ speedWpm });
    void this.dependencies.parameters.write('keySpeedWpm', getRadioSpeedWpm(speedWpm));
  }

  createTransmission(text: string): Transmission {
    const { keySpeedWpm, isSatelliteMode } = this.dependencies.parameters.store.getState();
    // In satellite mode the uplink tracks the downlink, so neither may be moved for a tone.
    const speedWpm = isSatelliteMode ? keySpeedWpm : this.speedWpm;
    const waveform = modulateCw(text, { frequencyHz: KEYING_TONE_HZ, speedWpm });
    return {
      waveform,
      start: (observer) =>
        speedWpm === keySpeedWpm
          ? this.sendWithRadioKeyer(text, waveform, observer)
          : this.sendAsTone(waveform, observer),
    };
  }

  private async sendWithRadioKeyer(
    text: string,
    waveform: CwWaveform,
    { onProgress }: TransmissionObserver,
  ): Promise<boolean> {
    const { parameters, speaker } = this.dependencies;
    const initialSpeedWpm = parameters.store.getState().keySpeedWpm;
    const getPlaybackRate = (): number => parameters.store.getState().keySpeedWpm / initialSpeedWpm;
    const isSent = await keyThroughRadio(this.dependencies, {
      text,
      waveform,
      getPlaybackRate,
      onProgress,
      onKeyed: () => this.startSidetone(waveform, getPlaybackRate),
    });
    speaker.addSidetone = undefined;
    return isSent;
  }

  private async sendAsTone(
    waveform: CwWaveform,
    { onProgress, isCancelled }: TransmissionObserver,
  ): Promise<boolean> {
    const { speaker, transmit } = this.dependencies;
    const onKeyed = (): void => this.startSidetone(waveform, () => 1);
    const isSent =
      (await this.toneKeyingMode.enterMode()) &&
      !isCancelled() &&
      (await transmitWaveform(transmit, { owner: 'cw', waveform, onKeyed, onProgress }));
    speaker.addSidetone = undefined;
    await this.toneKeyingMode.restoreMode();
    return isSent;
  }

  private startSidetone({ getEnvelope }: CwWaveform, getPlaybackRate: () => number): void {
    const { audioPreferences, parameters, speaker } = this.dependencies;
    if (!this.preferences.getState().hasSidetone) return;
    let timeSeconds = 0;
    let radians = 0;
    speaker.addSidetone = ({ left, right }, sampleRateHz) => {
      const { isMuted, volumePercent } = audioPreferences.getState();
      const amplitude = isMuted ? 0 : SIDETONE_AMPLITUDE * (volumePercent / 100) ** 2;
      const stepSeconds = getPlaybackRate() / sampleRateHz;
      const stepRadians = (2 * PI * parameters.store.getState().cwPitchHz) / sampleRateHz;
      for (let index = 0; index < left.length; index++) {
        const sample = amplitude * getEnvelope(timeSeconds) * sin(radians);
        left[index] += sample;
        right[index] += sample;
        timeSeconds += stepSeconds;
        radians += stepRadians;
      }
    };
  }
}
