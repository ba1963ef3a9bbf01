import { createStore } from 'zustand/vanilla';
import { waitForState } from '../../common/stores';
import type { CoreServices } from '../../createCoreServices';
import { waitForDelay } from '../../scheduling/waitForDelay';
import type { PreferenceStore } from '../../storage/Storage';
import type { RefusalReason } from '../../transmit/transmitTypes';
import type { CwKeyer } from '../cw/CwKeyer';
import { modulatePsk } from '../psk/modulatePsk';
import { modulateRtty } from '../rtty/modulateRtty';
import type { Conversation } from './Conversation';
import {
  expandMessage,
  findMissingVariable,
  findUnsendableCharacters,
  type VariableName,
  type Variables,
} from './messageText';
import { getModeFamily, type ModeFamily, type TextMode, type Transmission } from './modem';
import { canSendIn, getAudioRttyFormat, getTransmitMode, isLowerSideband } from './signalTuning';
import type { TextPreferences } from './textPreferences';
import type { TextReceiver } from './TextReceiver';
import { transmitWaveform } from './transmitWaveform';

/** Leaves a margin to the transmit time-out. */
const MAX_MESSAGE_SECONDS = 170;
/** Keeps queued CW messages from running together as one word. */
const MESSAGE_GAP_MS = 400;

export type SendProblem =
  | { type: 'unsendableCharacters'; characters: string[] }
  | { type: 'missingVariable'; name: VariableName }
  | { type: 'empty' | 'tooLong' | 'wrongRadioMode' }
  /** TransmitController has reported the reason. */
  | { type: 'refused' };

export interface TextSenderState {
  /** True from the first message until the queue is empty. */
  isSending: boolean;
  /** While set, PSK is sent at this audio frequency instead of the decoder's. */
  heldPskFrequencyHz?: number;
}

interface Dependencies extends Pick<CoreServices, 'parameters' | 'platform' | 'transmit'> {
  conversations: Record<ModeFamily, Conversation>;
  cwKeyer: CwKeyer;
  getVariables(): Variables;
  textPreferences: PreferenceStore<TextPreferences>;
  textReceiver: TextReceiver;
}

interface Message {
  mode: TextMode;
  text: string;
  conversation: Conversation;
  entryId: number;
}

/** Sends messages one after another, each as a transmission of its own. */
export class TextSender {
  readonly store = createStore<TextSenderState>(() => ({ isSending: false }));
  /** The first message is the one being sent. */
  private queue: Message[] = [];

  constructor(private readonly dependencies: Dependencies) {
    dependencies.transmit.onStop(() => this.cancelQueue());
  }

  /** Expands the variables of template and queues it, or returns why not. */
  sendText(mode: TextMode, template: string): SendProblem | undefined {
    const { conversations, getVariables, parameters, transmit } = this.dependencies;
    const family = getModeFamily(mode);
    const variables = getVariables();
    const name = findMissingVariable(template, variables);
    if (name) return { type: 'missingVariable', name };
    const text = expandMessage(family, template, variables);
    if (text === '') return { type: 'empty' };
    const characters = findUnsendableCharacters(family, text);
    if (characters.length > 0) return { type: 'unsendableCharacters', characters };
    const { isSending } = this.store.getState();
    // While CW is sent as a tone, the radio is briefly in a data mode.
    if (!isSending && !canSendIn(family, getTransmitMode(parameters.store.getState())))
      return { type: 'wrongRadioMode' };
    const { waveform } = this.createTransmission(mode, text);
    if (waveform.durationSeconds > MAX_MESSAGE_SECONDS) return { type: 'tooLong' };

    const refusal = this.findRefusal(family);
    if (refusal) {
      transmit.refuse(family, refusal);
      return { type: 'refused' };
    }
    const conversation = conversations[family];
    const entryId = conversation.addEntry({ text, sendStatus: 'queued', sentLength: 0 });
    this.queue.push({ mode, text, conversation, entryId });
    if (!isSending) void this.sendQueue();
    return undefined;
  }

  setPskFrequencyHeld(isHeld: boolean): void {
    const { frequencyHz } = this.dependencies.textReceiver.store.getState().psk;
    this.store.setState({ heldPskFrequencyHz: isHeld ? frequencyHz : undefined });
  }

  private findRefusal(family: ModeFamily): RefusalReason | undefined {
    const { parameters, transmit } = this.dependencies;
    const sign = isLowerSideband(getTransmitMode(parameters.store.getState())) ? -1 : 1;
    const signalOffsetHz = family === 'cw' ? 0 : sign * this.getAudioFrequencyHz(family);
    const refusal = transmit.findRefusal(signalOffsetHz);
    const canQueue = refusal === 'busy' && this.store.getState().isSending;
    return canQueue ? undefined : refusal;
  }

  private getAudioFrequencyHz(family: ModeFamily): number {
    const { frequencyHz } = this.dependencies.textReceiver.store.getState()[family];
    const { heldPskFrequencyHz = frequencyHz } = this.store.getState();
    return family === 'psk' ? heldPskFrequencyHz : frequencyHz;
  }

  private async sendQueue(): Promise<void> {
    const { platform, transmit } = this.dependencies;
    this.store.setState({ isSending: true });
    while (this.queue.length > 0) {
      await this.sendMessage(this.queue[0]);
      await waitForState(transmit.store, ({ phase }) => phase !== 'releasing');
      if (this.queue.length > 0) await waitForDelay(platform.clock, MESSAGE_GAP_MS);
    }
    this.store.setState({ isSending: false });
  }

  private async sendMessage(message: Message): Promise<void> {
    const { mode, text, conversation, entryId } = message;
    const { waveform, start } = this.createTransmission(mode, text);
    const isCancelled = (): boolean => this.queue[0] !== message;
    let sentLength = 0;
    const onProgress = (timeSeconds: number): void => {
      while (sentLength < text.length && waveform.characterEndSeconds[sentLength] <= timeSeconds) {
        conversation.updateEntry(entryId, { sentLength: ++sentLength });
      }
    };

    conversation.updateEntry(entryId, { sendStatus: 'sending' });
    // The mode may have been changed on the radio's panel while the message was queued.
    const radioMode = getTransmitMode(this.dependencies.parameters.store.getState());
    const isSent =
      canSendIn(getModeFamily(mode), radioMode) && (await start({ onProgress, isCancelled }));
    conversation.endReception();
    if (isSent) conversation.updateEntry(entryId, { sendStatus: 'sent' });
    if (isCancelled()) return;
    if (isSent) this.queue.shift();
    else this.cancelQueue();
  }

  private createTransmission(mode: TextMode, text: string): Transmission {
    const { cwKeyer, parameters, textPreferences, transmit } = this.dependencies;
    if (mode === 'CW') return cwKeyer.createTransmission(text);
    const radioMode = getTransmitMode(parameters.store.getState());
    const frequencyHz = this.getAudioFrequencyHz(getModeFamily(mode));
    // The separators set the message apart from the noise that other programs print around it.
    const paddedText = `\n${text} `;
    const { characterEndSeconds, ...audio } =
      mode === 'RTTY'
        ? modulateRtty(paddedText, {
            ...getAudioRttyFormat(textPreferences.getState().rttyFormat, radioMode),
            frequencyHz,
          })
        : modulatePsk(paddedText, {
            mode,
            frequencyHz,
            isLowerSideband: isLowerSideband(radioMode),
          });
    const waveform = { ...audio, characterEndSeconds: characterEndSeconds.slice(1, -1) };
    return {
      waveform,
      start: ({ onProgress }) =>
        transmitWaveform(transmit, { owner: getModeFamily(mode), waveform, onProgress }),
    };
  }

  private cancelQueue(): void {
    for (const { conversation, entryId } of this.queue.splice(0)) {
      conversation.updateEntry(entryId, { sendStatus: 'stopped' });
    }
  }
}
