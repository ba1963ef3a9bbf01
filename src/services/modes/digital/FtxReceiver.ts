import { createStore } from 'zustand/vanilla';
import type { AudioBlock } from '../../audio/DecoderAudio';
import { Emitter, type Unsubscribe } from '../../common/Emitter';
import { watchStore } from '../../common/stores';
import type { CoreServices } from '../../createCoreServices';
import type { PreferenceStore } from '../../storage/Storage';
import type { FtxDecode } from '../ftx/decoder/decoderTypes';
import { type FtxMode, type FtxModeName } from '../ftx/ftxModes';
import { isCallsign } from '../ftx/message/callsignField';
import { CallsignHashTable } from '../ftx/message/CallsignHashTable';
import { parseMessage } from '../ftx/message/parseMessage';
import { type ActivityEntry, insertEntry, type ReceivedMessage } from './activity';
import { ClockErrorEstimator } from './ClockErrorEstimator';
import type { DigitalPreferences } from './digitalPreferences';
import type { DigitalTuning } from './DigitalTuning';
import type { Partner } from './sequencer';
import { SlotStream } from './SlotStream';

/**
 * A clock that is off by more than the decoder's DT range gives no decodes, and so no DT. While
 * nothing decodes, probes therefore try these shifts of the clock, which cover the rest of a slot.
 */
const PROBE_SHIFTS_MS: Record<FtxModeName, readonly number[]> = {
  FT8: [-5_000, 5_000],
  FT4: [-1_875, 1_875, 3_750],
};
/** Counted in slots without a decode. */
const PROBE_SCHEDULE = { firstSlot: 3, slotCount: 2, period: 20 };

export interface FtxReceiverState {
  entries: readonly ActivityEntry[];
  /** How far the clock is ahead of the other stations', if that is enough to matter. */
  clockErrorMs?: number;
}

export interface FtxReceiverDependencies extends Pick<
  CoreServices,
  'decoderAudio' | 'getStation' | 'platform' | 'taskRunner' | 'transmit'
> {
  digitalPreferences: PreferenceStore<DigitalPreferences>;
  digitalTuning: DigitalTuning;
}

/** Decodes the current channel, whichever screen is visible, and keeps its recent messages. */
export class FtxReceiver {
  readonly store = createStore<FtxReceiverState>(() => ({ entries: [] }));
  private readonly messageEmitter = new Emitter<ReceivedMessage>();
  readonly onMessage = this.messageEmitter.subscribe;
  /** Its signal is decoded first, and with prior knowledge of the callsigns. */
  partner?: Partner;

  private readonly hashTable = new CallsignHashTable();
  private clockEstimator = new ClockErrorEstimator();
  private stream?: SlotStream;
  private probes: { shiftMs: number; stream: SlotStream }[] = [];
  private silentSlotCount = 0;
  private unsubscribe?: Unsubscribe;

  constructor(private readonly dependencies: FtxReceiverDependencies) {
    const { digitalPreferences, digitalTuning } = dependencies;
    digitalTuning.store.subscribe(() => {
      this.store.setState({ entries: [] });
      this.restartDecoding();
    });
    watchStore(
      digitalPreferences,
      (state) => state.clockCorrectionMs,
      () => this.restartDecoding(),
    );
  }

  /** Returns the phone's time with the operator's correction. */
  getEpochMs(): number {
    const { digitalPreferences, platform } = this.dependencies;
    return platform.clock.getEpochMs() + digitalPreferences.getState().clockCorrectionMs;
  }

  correctClock(): void {
    const { digitalPreferences } = this.dependencies;
    const { clockErrorMs = 0 } = this.store.getState();
    digitalPreferences.update({
      clockCorrectionMs: digitalPreferences.getState().clockCorrectionMs - clockErrorMs,
    });
  }

  addEntry(entry: ActivityEntry): void {
    this.store.setState(({ entries }) => ({ entries: insertEntry(entries, entry) }));
  }

  private restartDecoding(): void {
    const { decoderAudio, digitalTuning, getStation, taskRunner } = this.dependencies;
    this.unsubscribe?.();
    this.stream?.close();
    this.stopProbes();
    this.silentSlotCount = 0;
    this.clockEstimator = new ClockErrorEstimator();
    this.store.setState({ clockErrorMs: undefined });

    const mode = digitalTuning.store.getState().channel?.mode;
    this.stream =
      mode &&
      new SlotStream({
        mode,
        taskRunner,
        isUrgent: true,
        hashTable: this.hashTable,
        getQsoContext: () => ({
          ownCallsign: isCallsign(getStation().callsign) ? getStation().callsign : undefined,
          partnerCallsign: this.partner?.callsign,
          priorityFrequencyHz: this.partner?.frequencyHz,
        }),
        onDecode: (decode, slotIndex) => this.handleDecode(decode, slotIndex),
        onSlotStart: () => this.scheduleProbes(mode),
      });
    this.unsubscribe = mode && decoderAudio.onBlock((block) => this.addBlock(block));
  }

  private addBlock({ samples, startEpochMs }: AudioBlock): void {
    const { digitalPreferences, transmit } = this.dependencies;
    // With its monitor on, the radio returns the operator's own signal.
    if (transmit.store.getState().phase === 'transmitting') return;
    const correctedStartMs = startEpochMs + digitalPreferences.getState().clockCorrectionMs;
    this.stream?.addSamples(samples, correctedStartMs);
    for (const { shiftMs, stream } of this.probes)
      stream.addSamples(samples, correctedStartMs + shiftMs);
  }

  private handleDecode(decode: FtxDecode, slotIndex: number): void {
    const { callsign } = this.dependencies.getStation();
    const parts = parseMessage(decode.message);
    const sender = parts[0]?.sender;
    const exchange = parts[0]?.exchange;
    const message: ReceivedMessage = {
      ...decode,
      direction: 'received',
      slotIndex,
      parts,
      sender,
      grid: (exchange && 'grid' in exchange && exchange.grid) || this.findEarlierGrid(sender),
      isForOperator: parts.some(({ addressee }) => addressee === callsign),
    };
    this.silentSlotCount = 0;
    this.stopProbes();
    this.estimateClockError(decode, 0);
    this.addEntry(message);
    this.messageEmitter.emit(message);
  }

  private findEarlierGrid(sender: string | undefined): string | undefined {
    if (sender === undefined) return undefined;
    return this.store
      .getState()
      .entries.find(
        (entry): entry is ReceivedMessage =>
          entry.direction === 'received' && entry.sender === sender && !entry.isLowConfidence,
      )?.grid;
  }

  private estimateClockError(
    { message, timeOffsetSeconds, isLowConfidence }: FtxDecode,
    shiftMs: number,
  ): void {
    const sender = parseMessage(message)[0]?.sender;
    if (sender === undefined || isLowConfidence) return;
    this.clockEstimator.addOffset(sender, 1000 * timeOffsetSeconds - shiftMs);
    this.store.setState({ clockErrorMs: this.clockEstimator.errorMs });
  }

  private scheduleProbes(mode: FtxMode): void {
    const { firstSlot, slotCount, period } = PROBE_SCHEDULE;
    const position = ++this.silentSlotCount % period;
    if (position === firstSlot + slotCount) this.stopProbes();
    if (position !== firstSlot) return;
    this.probes = PROBE_SHIFTS_MS[mode.name].map((shiftMs) => ({
      shiftMs,
      stream: new SlotStream({
        mode,
        taskRunner: this.dependencies.taskRunner,
        isUrgent: false,
        hashTable: this.hashTable,
        onDecode: (decode) => this.estimateClockError(decode, shiftMs),
      }),
    }));
  }

  private stopProbes(): void {
    for (const { stream } of this.probes) stream.close();
    this.probes = [];
  }
}
