import type { FrequencyRange } from '../../../common/numbers';
import type { FtxMode } from '../ftxModes';
import type { CallsignHashTable } from '../message/CallsignHashTable';

export interface FtxDecode {
  /** The text as WSJT-X prints it; parseMessage gives its meaning. */
  message: string;
  /** An integer. */
  snrDb: number;
  /** DT: positive when the signal is late. */
  timeOffsetSeconds: number;
  /** The audio frequency of tone 0. */
  frequencyHz: number;
  /** The evidence barely exceeded the limit for accepting a decode. */
  isLowConfidence: boolean;
}

/** What the operator's own QSO makes likely. It lets the decoder find weaker replies. */
export interface QsoContext {
  ownCallsign?: string;
  partnerCallsign?: string;
  /** The partner's audio frequency. Signals near it are decoded first. */
  priorityFrequencyHz?: number;
}

export interface SlotDecoderOptions {
  mode: FtxMode;
  /** Shared between slots. The decoder adds each callsign that it receives in full. */
  hashTable: CallsignHashTable;
  /** Called once for each message, from inside a step, as soon as it is decoded. */
  onDecode(decode: FtxDecode): void;
  /** Read before each search, so the QSO may change during the slot. */
  getQsoContext?(): QsoContext;
  /** The decodes of the slot before last on this dial frequency, whose senders are due again. */
  earlierDecodes?: readonly FtxDecode[];
  /** The audio frequencies at which tone 0 is searched. The default is the whole passband. */
  frequencyRange?: FrequencyRange;
}
