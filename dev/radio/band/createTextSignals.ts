import { type DialMode, getDialFrequencies } from '../../../src/services/bandPlan/dialFrequencies';
import { DEFAULT_RTTY_FORMAT } from '../../../src/services/modes/rtty/rttyFormat';
import type { TextMode, Waveform } from '../../../src/services/modes/text/modem';
import { modulateText } from '../../modes/modulateText';
import { BAND_SAMPLE_RATE_HZ, type BandSignal } from './BandSignal';

const AUDIO_FREQUENCY_HZ = 1_500;
const PAUSE_SECONDS = 5;
const HALF_WIDTHS_HZ: Record<TextMode, number> = {
  CW: 40,
  RTTY: 130,
  BPSK31: 30,
  BPSK63: 60,
  QPSK31: 30,
};

interface TextStation {
  mode: TextMode;
  /** From the mode's centre of activity to the centre of the signal. */
  offsetHz: number;
  snrDb: number;
  speedWpm?: number;
  /** Sent in turn, without end. */
  messages: readonly string[];
}

const STATIONS: Partial<Record<DialMode, readonly TextStation[]>> = {
  CW: [
    {
      mode: 'CW',
      offsetHz: 0,
      snrDb: 4,
      speedWpm: 22,
      messages: ['CQ CQ DE SM5XHH SM5XHH K', 'G4XCC DE SM5XHH GA UR RST 579 579 OP LARS <BK>'],
    },
    { mode: 'CW', offsetHz: 190, snrDb: -4, speedWpm: 16, messages: ['CQ DE OH2XDD OH2XDD K'] },
    { mode: 'CW', offsetHz: 2_000, snrDb: 22, speedWpm: 32, messages: ['CQ TEST EA8XRM EA8XRM'] },
    {
      mode: 'CW',
      offsetHz: -1_500,
      snrDb: 9,
      speedWpm: 25,
      messages: ['CQ DX DE JA1XEE JA1XEE K'],
    },
  ],
  RTTY: [
    {
      mode: 'RTTY',
      offsetHz: -DEFAULT_RTTY_FORMAT.shiftHz / 2,
      snrDb: 14,
      messages: [
        'CQ CQ CQ DE EA3XBB EA3XBB EA3XBB PSE K',
        'G4XCC DE EA3XBB TNX FER CALL. UR RST 599 599\nNAME JORDI, QTH GIRONA JN11. G4XCC DE EA3XBB KN',
      ],
    },
  ],
  PSK31: [
    {
      mode: 'BPSK31',
      offsetHz: 1_500,
      snrDb: 10,
      messages: [
        'CQ CQ de OK1XSS OK1XSS pse k',
        'G4XCC de OK1XSS OK1XSS Hello, your RSQ is 579. My name is Pavel, locator JO70fc. btu kn',
      ],
    },
    {
      mode: 'BPSK31',
      offsetHz: 720,
      snrDb: 0,
      messages: ['CQ CQ CQ de PY2XGG PY2XGG PY2XGG pse k'],
    },
    { mode: 'QPSK31', offsetHz: 1_100, snrDb: 5, messages: ['CQ QPSK CQ de ON4XPP ON4XPP pse k'] },
    {
      mode: 'BPSK63',
      offsetHz: 2_100,
      snrDb: 9,
      messages: ['CQ CQ CQ DX de SP9XFF SP9XFF SP9XFF in KO00 pse k'],
    },
  ],
};

export function createTextSignal(activityHz: number, station: TextStation): BandSignal {
  const halfWidthHz = HALF_WIDTHS_HZ[station.mode];
  let waveforms: Waveform[] | undefined;

  /** Returns the message that is on the air at epochMs, or that the present pause follows. */
  const findPosition = (epochMs: number): { waveform: Waveform; timeSeconds: number } => {
    waveforms ??= station.messages.map((text) =>
      modulateText(text, { ...station, frequencyHz: AUDIO_FREQUENCY_HZ }),
    );
    const periods = waveforms.map(({ durationSeconds }) => durationSeconds + PAUSE_SECONDS);
    let timeSeconds = (epochMs / 1000) % periods.reduce((sum, period) => sum + period);
    let index = 0;
    while (index < periods.length - 1 && timeSeconds >= periods[index])
      timeSeconds -= periods[index++];
    return { waveform: waveforms[index], timeSeconds: timeSeconds - PAUSE_SECONDS / 2 };
  };

  return {
    frequencyHz: activityHz + station.offsetHz - AUDIO_FREQUENCY_HZ,
    modulation: 'usb',
    audioRange: {
      lowerHz: AUDIO_FREQUENCY_HZ - halfWidthHz,
      upperHz: AUDIO_FREQUENCY_HZ + halfWidthHz,
    },
    snrDb: station.snrDb,
    renderAudio(output, epochMs) {
      const { waveform, timeSeconds } = findPosition(epochMs);
      for (let index = 0; index < output.length; index++) {
        output[index] = waveform.getSample(timeSeconds + index / BAND_SAMPLE_RATE_HZ);
      }
    },
    getAmplitude(_, epochMs) {
      const { waveform, timeSeconds } = findPosition(epochMs);
      // Two samples a quarter of a cycle apart give the envelope.
      const quadratureSeconds = timeSeconds + 1 / (4 * AUDIO_FREQUENCY_HZ);
      return Math.hypot(waveform.getSample(timeSeconds), waveform.getSample(quadratureSeconds));
    },
  };
}

/** Returns CW, RTTY and PSK stations at the centres of activity of every band and region. */
export function createTextSignals(): BandSignal[] {
  return (['CW', 'RTTY', 'PSK31'] as const).flatMap((dialMode) => {
    const activities = ([1, 2, 3] as const).flatMap((region) =>
      getDialFrequencies(dialMode, region),
    );
    return [...new Set(activities.map(({ frequencyHz }) => frequencyHz))].flatMap((activityHz) =>
      (STATIONS[dialMode] ?? []).map((station) => createTextSignal(activityHz, station)),
    );
  });
}
