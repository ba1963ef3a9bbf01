import type { RefusalReason, ReleaseReason } from '../../services/transmit/transmitTypes';

export const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  notConnected: 'Can’t transmit: the radio isn’t connected.',
  noTransmitter: 'This radio only receives.',
  background: 'Can’t transmit while Fardial is in the background.',
  unstableLink: 'Can’t transmit: the connection is unstable. Try again in a moment.',
  outOfRange: 'Can’t transmit here: this frequency is outside the radio’s transmit range.',
  receiveOnlyMemory: 'Can’t transmit here: the memory that you recalled is receive only.',
  busy: 'The radio is still transmitting. Try again in a moment.',
  lockedOut: 'Transmit is blocked until you confirm the safety notice.',
  notCwMode: 'Choose CW mode to send a macro.',
  invalidMacro: 'Can’t send this macro yet. Tap it on the CW tab to see what it needs.',
  microphoneDenied: 'Allow the microphone in the phone’s settings to talk.',
  notVoiceMode: 'Choose a voice mode to talk: LSB, USB, AM, FM or DV.',
};

/** A release that the operator asked for needs no message. */
export const RELEASE_MESSAGES: Partial<Record<ReleaseReason, string>> = {
  retuned: 'Transmit stopped before changing band or mode.',
  background: 'Transmit stopped because Fardial went to the background.',
  outOfRange: 'Transmit stopped at the edge of the radio’s transmit range.',
  audioInterrupted: 'Transmit stopped: a call, another app or a headset change took the audio.',
  touchCancelled: 'Transmit stopped because the touch was interrupted.',
  ownerDisconnected: 'Transmit stopped: the device or program that held PTT disconnected.',
  radioStopped: 'The radio stopped transmitting by itself.',
  setupFailed:
    'Didn’t transmit: the radio didn’t confirm its modulation input and time-out timer. Try again.',
  storageFailed:
    'Didn’t transmit: the phone’s storage is full, so a lost connection couldn’t be made safe.',
  keyingFailed:
    'The radio didn’t start transmitting. Check its mode and frequency, then try again.',
  microphoneFailed: 'Transmit stopped: the microphone is in use or unavailable.',
};

export const LOCKOUT_MESSAGES = {
  timeout: {
    title: 'Transmit timed out',
    message:
      'Fardial released PTT because the transmission reached its time limit. Nothing transmits until you confirm.',
  },
  highSwr: {
    title: 'High SWR',
    message:
      'Fardial released PTT because the SWR stayed above 3. Check the antenna or run the tuner before you transmit again.',
  },
};

export const UNCONFIRMED_MESSAGE =
  'PTT released, but the radio hasn’t confirmed it yet. Its own time-out is set to 3 minutes.';
