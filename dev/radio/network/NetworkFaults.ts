export type StreamName = 'control' | 'civ' | 'audio';

/** Misbehaviour that real radios have been seen to show, and ways in which a model may differ. */
export interface NetworkFaults {
  /**
   * What a new client gets while an earlier session of its own host holds the streams. An IC-7610
   * refuses the streams; an IC-705 may grant them, and cut them when the old token expires.
   */
  staleSessionResponse: 'refuseStreams' | 'refuseLogin' | 'grantThenCut';
  /** Drops the packets of a known client that come from another address or port. */
  shouldIgnoreMovedClient: boolean;
  /** The next CI-V stream expects the sequence numbers of an earlier client. */
  hasStaleCivSequence: boolean;
  /** Each data stream starts with high-numbered packets that were meant for an earlier client. */
  hasUndeliveredPackets: boolean;
  shouldRefuseStereo: boolean;
  /** This many stream requests succeed with no ports, as on a radio that is starting. */
  unreadyRequestCount: number;
  /** Sends each control reply twice, and follows a grant with a late refusal. */
  shouldDuplicateReplies: boolean;
  shouldIgnoreFirstOpen: boolean;
  areDataPortsBlocked: boolean;
  /** How long the control port ignores new clients after one has disconnected. */
  holdOffMs: number;
  /** The sequence number at which the data streams start. */
  firstDataSequence: number;
  streamsWithIdles: readonly StreamName[];
  /** When set, audio is cut into payloads of this size, with no regard to frames. */
  audioPayloadSize?: number;
}

export const NO_FAULTS: Readonly<NetworkFaults> = {
  staleSessionResponse: 'refuseStreams',
  shouldIgnoreMovedClient: false,
  hasStaleCivSequence: false,
  hasUndeliveredPackets: false,
  shouldRefuseStereo: false,
  unreadyRequestCount: 0,
  shouldDuplicateReplies: false,
  shouldIgnoreFirstOpen: false,
  areDataPortsBlocked: false,
  holdOffMs: 0,
  firstDataSequence: 0,
  streamsWithIdles: ['control', 'civ'],
};
