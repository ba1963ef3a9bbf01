import type { Unsubscribe } from '../../src/services/common/Emitter';
import type { EncodedSweep } from './RigOutput';

/** What the fake radio sends to a connected client. */
export interface RadioClient {
  sendFrame(frame: Uint8Array): void;
  sendSweep(sweep: EncodedSweep): void;
  /** One frame per active receiver, at BAND_SAMPLE_RATE_HZ. */
  sendAudio(channels: Float32Array[]): void;
}

/** The side of the fake radio that a network or USB interface plugs into. */
export interface RadioPort {
  attachClient(client: RadioClient): Unsubscribe;
  receiveFrame(frame: Uint8Array): void;
  /** Takes mono samples at BAND_SAMPLE_RATE_HZ, at the moment that they are modulated. */
  receiveAudio(samples: Float32Array): void;
}
