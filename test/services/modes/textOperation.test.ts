import { decodeSamples } from '../../../dev/modes/decodeSamples';
import { createTextSignal } from '../../../dev/radio/band/createTextSignals';
import { createConnectedStation } from '../../../dev/simulation/station';
import { createServices } from '../../../src/services/createServices';
import { getModeFamily } from '../../../src/services/modes/text/modem';
import { findActivityFrequencyHz } from '../../../src/services/modes/text/signalTuning';
import { MODELS } from '../../../src/services/radio/models';
import { recordTransmitAudio } from '../../support/audio';

const SIGNAL_HZ = 14_071_000;

async function createTunedStation(mode, options) {
  const station = await createConnectedStation(options);
  station.textReceiver.tuneToSignal(getModeFamily(mode), SIGNAL_HZ);
  await station.clock.advanceTimeMs(300);
  return station;
}

async function createReceivingStation(mode, message) {
  const offsetHz = mode === 'RTTY' ? -85 : 0;
  const signal = createTextSignal(SIGNAL_HZ, {
    mode,
    offsetHz,
    snrDb: 20,
    speedWpm: 40,
    messages: [message],
  });
  const station = await createTunedStation(mode, { band: { signals: [signal], hasNoise: false } });
  const { store } = station.conversations[getModeFamily(mode)];
  const getTexts = () => store.getState().entries.map(({ text }) => text);
  station.textReceiver.startDecoding(mode);
  return { ...station, getTexts };
}

async function recordMessage({ clock, fakeRadio, textSender }, mode, template) {
  const samples = recordTransmitAudio(fakeRadio);
  textSender.sendText(mode, template);
  await clock.waitUntil(() => !textSender.store.getState().isSending, 20_000);
  return Float32Array.from(samples);
}

describe('receiving', () => {
  it('shows the CW of the station that the radio is tuned to', async () => {
    const { clock, getTexts } = await createReceivingStation('CW', 'CQ TEST');

    await clock.advanceTimeMs(12_000);

    expect(getTexts()).toContain('CQ TEST');
  });

  it('does not decode CW in a voice mode until a signal is selected', async () => {
    const { clock, getTexts, tuning } = await createReceivingStation('CW', 'CQ TEST');

    void tuning.tuneTo(SIGNAL_HZ - 600, 'USB');
    await clock.advanceTimeMs(12_000);

    expect(getTexts()).toEqual([]);
  });

  it('decodes RTTY in the radio’s own RTTY mode, where the tones are inverted', async () => {
    const { clock, getTexts, tuning } = await createReceivingStation('RTTY', 'CQ TEST');

    void tuning.tuneTo(SIGNAL_HZ, 'RTTY');
    await clock.advanceTimeMs(10_000);

    expect(getTexts()).toContain('CQ TEST');
  });

  it('spots a PSK station that calls CQ', async () => {
    const { clock, spots } = await createReceivingStation('BPSK63', 'cq de ok1xss ok1xss k');
    const addSpot = jest.spyOn(spots, 'addSpot');

    await clock.waitUntil(() => addSpot.mock.calls.length > 0, 20_000);

    expect(addSpot.mock.calls[0][0]).toMatchObject({
      source: 'psk',
      call: 'OK1XSS',
      mode: 'BPSK63',
      freqHz: SIGNAL_HZ,
    });
  });

  it('moves the dial onto a CW signal that is heard above the pitch', async () => {
    const { clock, fakeRadio, textReceiver } = await createTunedStation('CW');
    textReceiver.selectSignal('cw', 750);

    textReceiver.tuneToSignal('cw');
    await clock.advanceTimeMs(300);

    expect(fakeRadio.rig.selectedVfo.frequencyHz).toBe(SIGNAL_HZ - 150);
  });
});

describe('sending', () => {
  it.each(['RTTY', 'BPSK63', 'QPSK31'])(
    'transmits %s with the callsign from the log form',
    async (mode) => {
      const station = await createTunedStation(mode);
      station.quickLog.prefill({ call: 'K1ABC' });

      const samples = await recordMessage(station, mode, '{CALL} {RST}');

      expect(decodeSamples(samples, { mode, frequencyHz: 1_500 })).toBe('K1ABC 599');
    },
  );

  it('keeps mark on the higher radio frequency in LSB', async () => {
    const station = await createTunedStation('RTTY');
    await station.clock.waitForPromise(station.tuning.setMode({ name: 'LSB' }));

    const samples = await recordMessage(station, 'RTTY', 'TEST');

    expect(decodeSamples(samples, { mode: 'RTTY', frequencyHz: 1_500, isReversed: true })).toBe(
      'TEST',
    );
  });

  it('transmits PSK on the held offset after the decoder has moved', async () => {
    const station = await createTunedStation('BPSK63');
    station.textSender.setPskFrequencyHeld(true);
    station.textReceiver.selectSignal('psk', 900);

    const samples = await recordMessage(station, 'BPSK63', 'test');

    expect(decodeSamples(samples, { mode: 'BPSK63', frequencyHz: 1_500 })).toBe('test');
  });

  it.each([
    ['{CALL} TU', { type: 'missingVariable', name: 'CALL' }],
    ['100% OK', { type: 'unsendableCharacters', characters: ['%'] }],
    ['1 A '.repeat(200), { type: 'tooLong' }],
    ['  ', { type: 'empty' }],
  ])('rejects message %#', async (template, problem) => {
    const { textSender } = await createTunedStation('RTTY');

    expect(textSender.sendText('RTTY', template)).toEqual(problem);
  });

  it('rejects a message while the radio is in a voice mode', async () => {
    const { textSender } = await createConnectedStation();

    expect(textSender.sendText('BPSK31', 'test')).toEqual({ type: 'wrongRadioMode' });
  });

  it.each([
    ['USB', 14_349_000],
    ['LSB', 14_001_000],
  ])('refuses an offset that leaves the band in %s at %d Hz', async (sideband, dialHz) => {
    const { clock, textSender, tuning } = await createConnectedStation();
    await clock.waitForPromise(tuning.tuneTo(dialHz, sideband, true));

    expect(textSender.sendText('BPSK31', 'test')).toEqual({ type: 'refused' });
  });

  it('drops queued messages when the app enters the background', async () => {
    const { clock, conversations, platform, textSender } = await createTunedStation('RTTY');
    textSender.sendText('RTTY', 'FIRST');
    textSender.sendText('RTTY', 'SECOND');
    await clock.advanceTimeMs(500);

    platform.lifecycle.setState('background');
    await clock.advanceTimeMs(1_000);

    const { entries } = conversations.rtty.store.getState();
    expect(entries.map(({ sendStatus }) => sendStatus)).toEqual(['stopped', 'stopped']);
  });
});

it.each([
  ['psk', 14_074_000, true, 14_070_000],
  ['psk', 14_070_000, false, 14_070_000],
  ['psk', 14_070_000, true, undefined],
  ['rtty', 14_081_415, true, undefined],
])('finds the %s activity from %d Hz, data mode %s', (family, frequencyHz, isData, expectedHz) => {
  const query = { model: MODELS['IC-705'], region: 1, frequencyHz, mode: { name: 'USB', isData } };

  expect(findActivityFrequencyHz(family, query)).toBe(expectedHz);
});

it('keeps an edited macro after a restart', async () => {
  const { macros, platform } = await createConnectedStation();

  macros.saveMacro('rtty', 0, { label: 'Test', text: 'CQ TEST {MYCALL}' });

  expect(createServices(platform).macros.store.getState().rtty[0]).toEqual({
    label: 'Test',
    text: 'CQ TEST {MYCALL}',
  });
});
