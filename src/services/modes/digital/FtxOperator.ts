import { createStore } from 'zustand/vanilla';
import { watchStore } from '../../common/stores';
import type { CoreServices } from '../../createCoreServices';
import { getTransmitFrequencyHz } from '../../radio/RadioState';
import { packMessage } from '../ftx/message/messageCodec';
import type { ReceivedMessage } from './activity';
import { createQsoDraft, type QsoCircumstances } from './createQsoDraft';
import type { DigitalTuning } from './DigitalTuning';
import type { FtxLogger } from './FtxLogger';
import { composeMessage } from './qsoMessages';
import {
  isFromPartner,
  isOpeningCall,
  isQsoContinuation,
  isRunning,
  receiveMessage,
  resumeSequence,
  type Sequence,
  type SequenceSettings,
  startCq,
  startReply,
  stopSequence,
} from './sequencer';
import { SlotTransmitter, type SlotTransmitterDependencies } from './SlotTransmitter';

/** A caller that has been silent for longer has given up. */
const CALLER_TIMEOUT_SLOT_COUNT = 8;

/** Why a sequence did not start. TransmitController reports its own refusals. */
export type StartProblem = 'callsignMissing' | 'callsignUnsupported' | 'splitIsOn';

export interface FtxOperatorState {
  /** The running sequence, or the last one until it is dismissed. */
  sequence?: Sequence;
  /** The latest call of each station that is waiting for an answer, oldest first. */
  callers: readonly ReceivedMessage[];
}

export interface FtxOperatorDependencies
  extends SlotTransmitterDependencies, Pick<CoreServices, 'getStation' | 'parameters' | 'tuning'> {
  digitalTuning: DigitalTuning;
  ftxLogger: FtxLogger;
}

function canEncode(sequence: Sequence): boolean {
  return ([sequence.step, 'rogerReport', 'RR73'] as const).every((step) =>
    packMessage(composeMessage(sequence, step)),
  );
}

/** Runs the operator's FT8 or FT4 QSO. Only its public methods start a transmission. */
export class FtxOperator {
  readonly store = createStore<FtxOperatorState>(() => ({ callers: [] }));
  private transmitter?: SlotTransmitter;
  /** Where and when the QSO of the sequence began. */
  private origin?: Pick<QsoCircumstances, 'channel' | 'station' | 'startEpochMs'>;

  constructor(private readonly dependencies: FtxOperatorDependencies) {
    const { digitalTuning, ftxReceiver, parameters, transmit } = dependencies;
    const stopAfterRetune = (): void => {
      if (this.transmitter) transmit.stop('retuned');
    };
    ftxReceiver.onMessage((message) => this.handleMessage(message));
    transmit.onStop(() => this.sequence && this.setSequence(stopSequence(this.sequence)));
    watchStore(parameters.store, getTransmitFrequencyHz, stopAfterRetune);
    digitalTuning.store.subscribe(() => {
      stopAfterRetune();
      this.store.setState({ callers: [] });
      this.dismissSequence();
    });
  }

  callCq(): StartProblem | undefined {
    return this.startSequence(
      startCq(this.getSettings(), this.dependencies.digitalPreferences.getState().cqParity),
    );
  }

  /** Calls or answers the sender of message. With the current partner, the QSO continues where it was. */
  replyTo(message: ReceivedMessage): StartProblem | undefined {
    const { sequence } = this;
    if (message.sender === undefined) return 'callsignUnsupported';
    if (sequence && isRunning(sequence) && isFromPartner(sequence, message)) return undefined;
    if (sequence && isQsoContinuation(sequence, message)) {
      const resumed = receiveMessage(resumeSequence(sequence), message, this.txOffsetHz);
      return this.startSequence(resumed, { isSameQso: true });
    }
    return this.startSequence(startReply(this.getSettings(), message.sender, message));
  }

  retrySequence(): StartProblem | undefined {
    return this.sequence?.partner
      ? this.startSequence(resumeSequence(this.sequence), { isSameQso: true })
      : this.callCq();
  }

  dismissSequence(): void {
    if (this.sequence) this.setSequence(stopSequence(this.sequence));
    this.store.setState({ sequence: undefined });
  }

  private get sequence(): Sequence | undefined {
    return this.store.getState().sequence;
  }

  private get txOffsetHz(): number {
    return this.dependencies.digitalPreferences.getState().txOffsetHz;
  }

  private getSettings(): SequenceSettings {
    const { callsign, locator } = this.dependencies.getStation();
    const { cqModifier, maxAttemptCount } = this.dependencies.digitalPreferences.getState();
    return { ownCallsign: callsign, ownGrid: locator.slice(0, 4), cqModifier, maxAttemptCount };
  }

  private startSequence(sequence: Sequence, { isSameQso = false } = {}): StartProblem | undefined {
    const { digitalTuning, ftxReceiver, parameters, transmit, tuning } = this.dependencies;
    const { channel } = digitalTuning.store.getState();
    const radioState = parameters.store.getState();
    if (!channel) return undefined;
    if (sequence.ownCallsign === '') return 'callsignMissing';
    if (!canEncode(sequence)) return 'callsignUnsupported';
    if (getTransmitFrequencyHz(radioState) !== channel.dialHz) return 'splitIsOn';
    const refusal = this.transmitter ? undefined : transmit.findRefusal();
    if (refusal) return void transmit.refuse('ftx', refusal);

    // Data mode bypasses the radio's speech processing.
    if (!radioState.mode.isData) void tuning.setMode({ isData: true });
    this.transmitter?.close();
    this.transmitter = new SlotTransmitter(this.dependencies, channel.mode, {
      getSequence: () => this.sequence ?? sequence,
      setSequence: (next) => this.setSequence(next),
    });
    if (!isSameQso) {
      const station = this.dependencies.getStation();
      this.origin = { channel, station, startEpochMs: ftxReceiver.getEpochMs() };
      this.store.setState({ sequence: undefined });
    }
    this.setSequence(sequence);
    return undefined;
  }

  private handleMessage(message: ReceivedMessage): void {
    const { sequence, callers } = this.store.getState();
    const isCalling = isOpeningCall(this.dependencies.getStation().callsign, message);
    const otherCallers = callers.filter(
      ({ sender, slotIndex }) =>
        sender !== message.sender && message.slotIndex - slotIndex <= CALLER_TIMEOUT_SLOT_COUNT,
    );
    if (isCalling || otherCallers.length < callers.length) {
      this.store.setState({ callers: isCalling ? [...otherCallers, message] : otherCallers });
    }
    const next = sequence && receiveMessage(sequence, message, this.txOffsetHz);
    if (next && next !== sequence && canEncode(next)) this.setSequence(next);
  }

  private setSequence(sequence: Sequence): void {
    const { ftxLogger, ftxReceiver } = this.dependencies;
    const { sequence: previous, callers } = this.store.getState();
    if (sequence === previous || !this.origin) return;
    if (!isRunning(sequence)) {
      this.transmitter?.close();
      this.transmitter = undefined;
    }
    ftxReceiver.partner = isRunning(sequence) ? sequence.partner : undefined;
    this.store.setState({
      sequence,
      callers: callers.filter((caller) => !isFromPartner(sequence, caller)),
    });

    // The QSO starts with the partner's first answer, however long the calling took.
    if (!previous?.partner || previous.step === 'call') {
      this.origin.startEpochMs = ftxReceiver.getEpochMs();
    }
    if (sequence.partner && sequence.isConfirmed && !previous?.isConfirmed) {
      ftxLogger.addQso(
        createQsoDraft(sequence.partner, {
          ...this.origin,
          endEpochMs: ftxReceiver.getEpochMs(),
          txOffsetHz: this.txOffsetHz,
        }),
      );
    }
  }
}
