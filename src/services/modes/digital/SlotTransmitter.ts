import type { CoreServices } from '../../createCoreServices';
import type { CancelTimer } from '../../platform/Clock';
import type { PreferenceStore } from '../../storage/Storage';
import { AUDIO_FRAME_MS } from '../../transport/RadioTransport';
import type { FtxMode } from '../ftx/ftxModes';
import type { SentMessage } from './activity';
import type { DigitalPreferences } from './digitalPreferences';
import type { FtxReceiver } from './FtxReceiver';
import type { NetworkDelay } from './NetworkDelay';
import { composeMessage } from './qsoMessages';
import {
  completeTransmission,
  getTxOffsetHz,
  type QsoStep,
  type Sequence,
  shouldTransmit,
  skipSlot,
  startTransmission,
  stopSequence,
} from './sequencer';
import { SlotAudioSource } from './SlotAudioSource';
import { getSlotIndex, getSlotParity } from './slots';

const POLL_INTERVAL_MS = 50;
/** For the radio's relays, and for the polling. */
const KEYING_MARGIN_MS = 150;
/** Keying may wait for one other command. The first time, it also sets up the radio's menus. */
const KEYING_ROUND_TRIP_COUNT = 2;
const SETUP_ROUND_TRIP_COUNT = 8;
const MAX_KEYING_LEAD_MS = 1_500;
/** A message that lacks this share of its beginning still decodes well. */
const LATE_START_RATIO = 0.2;

export interface SlotTransmitterDependencies extends Pick<
  CoreServices,
  'connection' | 'platform' | 'transmit'
> {
  digitalPreferences: PreferenceStore<DigitalPreferences>;
  ftxReceiver: FtxReceiver;
  networkDelay: NetworkDelay;
}

interface SequenceAccess {
  getSequence(): Sequence;
  setSequence(sequence: Sequence): void;
}

interface Transmission {
  source: SlotAudioSource;
  slotIndex: number;
  step?: QsoStep;
}

/** Puts the messages of one sequence on the air in their slots, from its creation until close. */
export class SlotTransmitter {
  private readonly cancelPolling: CancelTimer;
  /** The current transmission, or else the last one. */
  private transmission?: Transmission;
  private isClosed = false;

  constructor(
    private readonly dependencies: SlotTransmitterDependencies,
    private readonly mode: FtxMode,
    private readonly access: SequenceAccess,
  ) {
    this.cancelPolling = dependencies.platform.clock.setInterval(
      () => this.pollSlot(),
      POLL_INTERVAL_MS,
    );
  }

  /** A message that is on the air ends early, with a normal release. */
  close(): void {
    this.isClosed = true;
    this.cancelPolling();
    this.transmission?.source.close();
  }

  private get roundTripMs(): number {
    return this.dependencies.connection.store.getState().roundTripMs ?? 0;
  }

  /** Returns when audio that is sent now will be on the air. */
  private getAirEpochMs(): number {
    const { connection, ftxReceiver, networkDelay } = this.dependencies;
    return ftxReceiver.getEpochMs() + networkDelay.delayMs + connection.transmitDelayMs;
  }

  private pollSlot(): void {
    const { access, mode, transmission } = this;
    const sequence = access.getSequence();
    const roundTripCount = transmission ? KEYING_ROUND_TRIP_COUNT : SETUP_ROUND_TRIP_COUNT;
    const leadMs = Math.min(
      KEYING_MARGIN_MS + roundTripCount * this.roundTripMs,
      MAX_KEYING_LEAD_MS,
    );
    const waveformEpochMs = this.getAirEpochMs() - mode.waveformStartMs;
    const slotIndex = getSlotIndex(mode, waveformEpochMs + leadMs);
    if (getSlotParity(slotIndex) !== sequence.parity) return;

    const isInTime =
      waveformEpochMs - slotIndex * mode.slotMs < LATE_START_RATIO * mode.waveformDurationMs;
    if (transmission?.slotIndex === slotIndex) {
      // The partner's answer was decoded after the radio had been keyed.
      if (isInTime && transmission.step !== sequence.step) this.loadMessage(transmission);
    } else if (!isInTime) {
      access.setSequence(skipSlot(sequence));
    } else if (shouldTransmit(sequence)) {
      this.keyRadio(slotIndex);
    }
  }

  private keyRadio(slotIndex: number): void {
    const { access, mode } = this;
    const { digitalPreferences, transmit } = this.dependencies;
    const { owner, phase } = transmit.store.getState();
    // The message of the previous sequence is still ending.
    if (owner === 'ftx' || phase === 'releasing') return;

    const source = new SlotAudioSource(
      mode,
      () => digitalPreferences.getState().txLevelPercent / 100,
    );
    const transmission: Transmission = { source, slotIndex };
    const offsetHz = getTxOffsetHz(access.getSequence(), digitalPreferences.getState().txOffsetHz);
    const refusal = transmit.start({
      owner: 'ftx',
      audioSource: source,
      signalOffsetHz: offsetHz + mode.bandwidthHz,
      onKeyed: () =>
        source.alignToSlot(this.getAirEpochMs() + AUDIO_FRAME_MS - slotIndex * mode.slotMs),
      onRelease: (reason) => {
        if (reason !== 'completed' || this.isClosed || !transmission.step) return;
        access.setSequence(completeTransmission(access.getSequence(), transmission.step));
      },
    });
    if (refusal) return access.setSequence(stopSequence(access.getSequence()));
    this.transmission = transmission;
    this.loadMessage(transmission);
  }

  private loadMessage(transmission: Transmission): void {
    const { digitalPreferences, ftxReceiver } = this.dependencies;
    const sequence = this.access.getSequence();
    const sent: SentMessage = {
      direction: 'sent',
      slotIndex: transmission.slotIndex,
      message: composeMessage(sequence),
      frequencyHz: getTxOffsetHz(sequence, digitalPreferences.getState().txOffsetHz),
    };
    transmission.step = sequence.step;
    transmission.source.setMessage(sent);
    ftxReceiver.addEntry(sent);
    this.access.setSequence(startTransmission(sequence));
  }
}
