import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { Emitter, type Unsubscribe } from '../../common/Emitter';
import { clamp } from '../../common/numbers';
import { watchStore } from '../../common/stores';
import type { CoreServices } from '../../createCoreServices';
import type { CancelTimer } from '../../platform/Clock';
import type { PreferenceStore } from '../../storage/Storage';
import { getMarkOffsetHz } from '../rtty/rttyFormat';
import { createDecoder } from './createDecoder';
import {
  type Decoder,
  type DecoderStatus,
  getModeFamily,
  type ModeFamily,
  type TextMode,
} from './modem';
import {
  DATA_AUDIO_RANGE,
  getAudioRttyFormat,
  getSignalFrequencyHz,
  RTTY_MARK_PITCH_HZ,
} from './signalTuning';
import type { TextPreferences } from './textPreferences';

const DEFAULT_DATA_FREQUENCY_HZ = 1_500;
/** Until the operator picks a signal, CW is sought this far from the radio's pitch. */
export const CW_SEARCH_HALF_WIDTH_HZ = 280;
const STATUS_INTERVAL_MS = 250;
/** A drag changes the frequency many times a second, and only the last value needs a decoder. */
const RESTART_DELAY_MS = 100;
/** Decoding continues this long after its tab is left, so that a visit to Controls loses no text. */
const RELEASE_DELAY_MS = 60_000;

type TextReceiverState = Record<ModeFamily, DecoderStatus>;

type Dependencies = Pick<CoreServices, 'decoderAudio' | 'parameters' | 'platform' | 'tuning'>;

/** Runs the decoder of the text mode in use. */
export class TextReceiver {
  readonly store = createStore<TextReceiverState>(() => ({
    cw: { isLocked: false, frequencyHz: 600 },
    rtty: { isLocked: false, frequencyHz: DEFAULT_DATA_FREQUENCY_HZ },
    psk: { isLocked: false, frequencyHz: DEFAULT_DATA_FREQUENCY_HZ },
  }));
  private readonly textEmitter = new Emitter<{ mode: TextMode; text: string }>();
  readonly onText = this.textEmitter.subscribe;

  private session?: { mode: TextMode; unsubscribe: Unsubscribe };
  private decoder?: Decoder;
  private cancelRelease?: CancelTimer;
  private restartAtMs = 0;
  private nextStatusAtMs = 0;
  private isCwSignalSelected = false;
  private silence = new Float32Array(0);

  constructor(
    private readonly dependencies: Dependencies,
    private readonly preferences: PreferenceStore<TextPreferences>,
  ) {
    const { store } = dependencies.parameters;
    const handleRetune = (): void => {
      this.isCwSignalSelected = false;
      this.setStatus('cw', { isLocked: false, frequencyHz: store.getState().cwPitchHz });
      this.restartDecoder();
    };
    watchStore(store, (state) => state.frequencyHz, handleRetune);
    watchStore(
      store,
      (state) => state.mode.name,
      (name) => {
        const { shiftHz } = preferences.getState().rttyFormat;
        if (name.startsWith('RTTY')) this.selectSignal('rtty', RTTY_MARK_PITCH_HZ + shiftHz / 2);
        handleRetune();
      },
    );
    watchStore(store, (state) => state.cwPitchHz, handleRetune);
    for (const name of ['rttyFormat', 'hasRttyAfc', 'hasPskAfc'] as const) {
      watchStore(
        preferences,
        (state) => state[name],
        () => this.restartDecoder(),
      );
    }
  }

  /** Decodes mode instead of any other, until RELEASE_DELAY_MS after the result is called. */
  startDecoding(mode: TextMode): () => void {
    const { decoderAudio, platform } = this.dependencies;
    this.cancelRelease?.();
    if (this.session?.mode !== mode) {
      this.stopDecoding();
      const unsubscribe = decoderAudio.onBlock(({ samples }) => this.addSamples(mode, samples));
      this.session = { mode, unsubscribe };
    }
    return () => {
      if (this.session?.mode !== mode) return;
      this.cancelRelease = platform.clock.setTimeout(() => this.stopDecoding(), RELEASE_DELAY_MS);
    };
  }

  /** Moves the decoder to the signal that is heard at frequencyHz. */
  selectSignal(family: ModeFamily, frequencyHz: number): void {
    const marginHz = family === 'rtty' ? this.preferences.getState().rttyFormat.shiftHz / 2 : 0;
    const { lowerHz, upperHz } = DATA_AUDIO_RANGE;
    this.isCwSignalSelected ||= family === 'cw';
    this.setStatus(family, {
      isLocked: false,
      frequencyHz:
        family === 'cw' ? frequencyHz : clamp(frequencyHz, lowerHz + marginHz, upperHz - marginHz),
    });
    this.restartDecoder();
  }

  /** Returns the radio frequency of the signal being decoded. For RTTY it is that of mark. */
  getSignalFrequencyHz(family: ModeFamily): number {
    const state = this.dependencies.parameters.store.getState();
    const centerHz = getSignalFrequencyHz(state, this.store.getState()[family].frequencyHz);
    const { rttyFormat } = this.preferences.getState();
    return family === 'rtty' ? Math.round(centerHz + getMarkOffsetHz(rttyFormat)) : centerHz;
  }

  getLogFields(mode: TextMode): { mode: TextMode; freqHz: number } {
    return { mode, freqHz: this.getSignalFrequencyHz(getModeFamily(mode)) };
  }

  /** Sets the radio's mode for family, and its dial so that the decoder is on signalHz. */
  tuneToSignal(family: ModeFamily, signalHz = this.getSignalFrequencyHz(family)): void {
    const { parameters, tuning } = this.dependencies;
    const { rttyFormat } = this.preferences.getState();
    const { frequencyHz } = this.store.getState()[family];
    const offsetHz = { cw: 0, psk: frequencyHz, rtty: frequencyHz + getMarkOffsetHz(rttyFormat) };
    const dialHz = signalHz - offsetHz[family];
    const cwMode = parameters.store.getState().mode.name === 'CW-R' ? 'CW-R' : 'CW';
    if (!tuning.canTuneTo(dialHz)) return;
    void tuning.tuneTo(dialHz, family === 'cw' ? cwMode : 'USB', family !== 'cw');
  }

  /** Sets the radio's mode for family, and stays on the signal if one is being decoded. */
  selectRadioMode(family: ModeFamily): void {
    const { parameters, tuning } = this.dependencies;
    const isDialOnSignal = /^(RTTY|PSK)/.test(parameters.store.getState().mode.name);
    if (isDialOnSignal || this.store.getState()[family].isLocked) this.tuneToSignal(family);
    else void tuning.setMode({ name: family === 'cw' ? 'CW' : 'USB', isData: family !== 'cw' });
  }

  /** activityHz is a result of findActivityFrequencyHz, which for PSK is a dial frequency. */
  tuneToActivity(family: ModeFamily, activityHz: number): void {
    const offsetHz = family === 'psk' ? this.store.getState().psk.frequencyHz : 0;
    this.tuneToSignal(family, activityHz + offsetHz);
  }

  private stopDecoding(): void {
    this.restartDecoder();
    this.session?.unsubscribe();
    this.session = undefined;
  }

  private restartDecoder(): void {
    if (!this.session) return;
    const family = getModeFamily(this.session.mode);
    this.decoder = undefined;
    this.restartAtMs = this.dependencies.platform.clock.getMonotonicMs() + RESTART_DELAY_MS;
    this.setStatus(family, {
      isLocked: false,
      frequencyHz: this.store.getState()[family].frequencyHz,
    });
  }

  private addSamples(mode: TextMode, samples: Float32Array): void {
    const { parameters, platform } = this.dependencies;
    const nowMs = platform.clock.getMonotonicMs();
    const { isTransmitting, mode: radioMode } = parameters.store.getState();
    // Speech has harmonics that pass for CW, so outside CW mode the operator picks the signal.
    const isAwaitingSelection =
      mode === 'CW' && !radioMode.name.startsWith('CW') && !this.isCwSignalSelected;
    if (nowMs < this.restartAtMs || isAwaitingSelection) return;
    this.decoder ??= this.createDecoder(mode);
    // The radio's monitor must not be decoded. Silence lets the decoder finish the received text.
    if (this.silence.length !== samples.length) this.silence = new Float32Array(samples.length);
    this.decoder.addSamples(isTransmitting ? this.silence : samples);

    if (nowMs < this.nextStatusAtMs) return;
    this.nextStatusAtMs = nowMs + STATUS_INTERVAL_MS;
    const { isLocked, frequencyHz, snrDb, speedWpm } = this.decoder.getStatus();
    this.setStatus(getModeFamily(mode), {
      isLocked,
      frequencyHz: Math.round(frequencyHz),
      ...(isLocked && {
        snrDb: snrDb && Math.round(snrDb),
        speedWpm: speedWpm && Math.round(speedWpm),
      }),
    });
  }

  private createDecoder(mode: TextMode): Decoder {
    const { rttyFormat, hasRttyAfc, hasPskAfc } = this.preferences.getState();
    return createDecoder({
      ...getAudioRttyFormat(rttyFormat, this.dependencies.parameters.store.getState().mode),
      mode,
      frequencyHz: this.store.getState()[getModeFamily(mode)].frequencyHz,
      hasAfc: mode === 'RTTY' ? hasRttyAfc : hasPskAfc,
      searchHalfWidthHz: this.isCwSignalSelected ? undefined : CW_SEARCH_HALF_WIDTH_HZ,
      onText: (text) => this.textEmitter.emit({ mode, text }),
    });
  }

  private setStatus(family: ModeFamily, status: DecoderStatus): void {
    if (!shallow(status, this.store.getState()[family])) this.store.setState({ [family]: status });
  }
}
