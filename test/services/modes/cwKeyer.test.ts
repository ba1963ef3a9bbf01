import { decodeSamples } from '../../../dev/modes/decodeSamples';
import { connectStation, createConnectedStation } from '../../../dev/simulation/station';
import { findBand } from '../../../src/services/bandPlan/bands';
import { createServices } from '../../../src/services/createServices';
import { measureTone, recordSpeaker, recordTransmitAudio } from '../../support/audio';
import { recordCommands, recordEvents } from '../../support/events';

const CARRIER_HZ = 14_030_000;
const SESSION_EXPIRY_MS = 100_000;

async function createCwStation(speedWpm, carrierHz = CARRIER_HZ) {
  const station = await createConnectedStation();
  station.textReceiver.tuneToSignal('cw', carrierHz);
  station.cwKeyer.setSpeed(speedWpm);
  await station.clock.advanceTimeMs(300);
  const symbols = recordEvents(station.fakeRadio.keyer.onSymbol);
  const waitUntilSent = () =>
    station.clock.waitUntil(() => !station.textSender.store.getState().isSending, 30_000);
  return { ...station, rig: station.fakeRadio.rig, symbols, waitUntilSent };
}

async function createToneKeyingStation() {
  const station = await createCwStation(50);
  station.textSender.sendText('CW', 'TEST');
  await station.clock.waitUntil(() => station.rig.isTransmitting, 2_000);
  return station;
}

/** Returns a restarted app, whose previous session ended during a tone without reaching the radio. */
async function createRestartedStation() {
  const station = await createToneKeyingStation();
  station.fakeRadio.network.isLinkDown = true;
  await station.clock.advanceTimeMs(6_000);
  void station.connection.disconnect();
  await station.clock.advanceTimeMs(SESSION_EXPIRY_MS);
  station.fakeRadio.network.isLinkDown = false;
  return { ...station, ...createServices(station.platform) };
}

describe('with the keyer of the radio', () => {
  it('sends a text longer than the buffer of the radio, with break-in off', async () => {
    const { textSender, symbols, waitUntilSent } = await createCwStation(48);

    textSender.sendText('CW', 'tnx fer test es see u in the net at ten <SK>');
    await waitUntilSent();

    expect(symbols.join('')).toBe('TNX FER TEST ES SEE U IN THE NET AT TEN ^SK');
  });

  it('releases PTT after the last character', async () => {
    const { textSender, rig, waitUntilSent } = await createCwStation(30);
    const pttStates = recordEvents(rig.pttEmitter.subscribe);

    textSender.sendText('CW', 'TU');
    await waitUntilSent();

    expect(pttStates).toEqual([true, false]);
  });

  it('sends queued messages in order', async () => {
    const { textSender, symbols, waitUntilSent } = await createCwStation(40);

    textSender.sendText('CW', 'R');
    textSender.sendText('CW', 'TU');
    await waitUntilSent();

    expect(symbols.join('')).toBe('RTU');
  });

  it('holds PTT longer when the speed is lowered during a message', async () => {
    const { clock, cwKeyer, textSender, symbols, waitUntilSent } = await createCwStation(40);
    textSender.sendText('CW', 'TEST TEST');
    await clock.advanceTimeMs(500);

    cwKeyer.setSpeed(20);
    await waitUntilSent();

    expect(symbols.join('')).toBe('TEST TEST');
  });

  it('sends nothing more after Stop, also with break-in on', async () => {
    const { clock, parameters, textSender, transmit, symbols } = await createCwStation(20);
    void parameters.write('breakIn', 'semi');
    textSender.sendText('CW', 'E0000 TEST');
    textSender.sendText('CW', 'QUEUED');
    await clock.waitUntil(() => symbols.length > 0, 2_000);

    transmit.stop('stopped');
    await clock.advanceTimeMs(3_000);

    expect(symbols).toEqual(['E']);
  });

  it('marks how much of a stopped message was sent', async () => {
    const { clock, conversations, textSender, transmit } = await createCwStation(20);
    textSender.sendText('CW', 'EE000');
    await clock.advanceTimeMs(1_200);

    transmit.stop('stopped');

    expect(conversations.cw.store.getState().entries).toMatchObject([
      { text: 'EE000', sendStatus: 'stopped', sentLength: 2 },
    ]);
  });

  it('plays a sidetone at the pitch of the radio', async () => {
    const station = await createCwStation(10);
    station.textSender.sendText('CW', '0');

    const { left, sampleRateHz } = await recordSpeaker(station, 1_000);

    expect(measureTone(left, sampleRateHz, 600)).toBeGreaterThan(0.02);
  });
});

describe('as a tone', () => {
  it.each([
    [5, 'U'],
    [50, 'TEST 73'],
  ])('sends %d WPM', async (speedWpm, text) => {
    const { fakeRadio, textSender, waitUntilSent } = await createCwStation(speedWpm);
    const samples = recordTransmitAudio(fakeRadio);

    textSender.sendText('CW', text);
    await waitUntilSent();

    expect(decodeSamples(Float32Array.from(samples), { mode: 'CW', frequencyHz: 1_500 })).toBe(
      text,
    );
  });

  it.each([
    [14_030_000, 'USB', 14_028_500],
    [14_000_500, 'LSB', 14_002_000],
  ])('keeps a carrier of %d Hz by using %s', async (carrierHz, name, frequencyHz) => {
    const { clock, rig, textSender } = await createCwStation(50, carrierHz);

    textSender.sendText('CW', 'TEST');
    await clock.waitUntil(() => rig.isTransmitting, 2_000);

    expect(rig.transmitVfo).toMatchObject({ frequencyHz, mode: { name, isData: true } });
  });

  it.each([
    ['it is complete', () => undefined],
    ['Stop', ({ transmit }) => transmit.stop('stopped')],
    ['a disconnect', ({ connection }) => void connection.disconnect()],
    [
      'a lost link has recovered',
      async ({ clock, fakeRadio }) => {
        fakeRadio.network.isLinkDown = true;
        await clock.advanceTimeMs(6_000);
        fakeRadio.network.isLinkDown = false;
      },
    ],
  ])('returns the radio to CW after %s', async (_, interrupt) => {
    const station = await createToneKeyingStation();

    await interrupt(station);
    await station.waitUntilSent();

    expect(station.rig.transmitVfo).toMatchObject({
      frequencyHz: CARRIER_HZ,
      mode: { name: 'CW' },
    });
  });

  it('returns the radio to CW on the first connection after a restart', async () => {
    const station = await createRestartedStation();

    await connectStation(station);

    expect(station.rig.transmitVfo).toMatchObject({
      frequencyHz: CARRIER_HZ,
      mode: { name: 'CW' },
    });
  });

  it('keeps a frequency that was set on the radio before that connection', async () => {
    const station = await createRestartedStation();
    station.rig.transmitVfo.frequencyHz = 14_074_000;

    await connectStation(station);

    expect(station.rig.transmitVfo).toMatchObject({
      frequencyHz: 14_074_000,
      mode: { name: 'USB' },
    });
  });

  it('keeps the data mode of a signal that the operator tunes to', async () => {
    const { clock, rig, tuning } = await createToneKeyingStation();

    void tuning.tuneTo(7_074_000, 'USB', true);
    await clock.advanceTimeMs(1_000);

    expect(rig.transmitVfo).toMatchObject({
      frequencyHz: 7_074_000,
      mode: { name: 'USB', isData: true },
    });
  });

  it('returns to CW on a band that was left during a message', async () => {
    const { clock, rig, tuning } = await createToneKeyingStation();
    void tuning.tuneTo(7_100_000, 'LSB');
    await clock.advanceTimeMs(1_000);

    tuning.selectBand(findBand(CARRIER_HZ), 1);
    await clock.advanceTimeMs(1_000);

    expect(rig.transmitVfo).toMatchObject({ frequencyHz: CARRIER_HZ, mode: { name: 'CW' } });
  });

  it('keeps a band that is selected while the mode is being changed', async () => {
    const { clock, rig, textSender, tuning } = await createCwStation(50);
    textSender.sendText('CW', 'TEST');

    void tuning.tuneTo(7_100_000, 'LSB');
    await clock.advanceTimeMs(1_000);

    expect(rig.transmitVfo).toMatchObject({ frequencyHz: 7_100_000, mode: { name: 'LSB' } });
  });

  it('applies a dial movement during the message to the CW frequency', async () => {
    const { rig, tuning, waitUntilSent } = await createToneKeyingStation();

    void tuning.setFrequency(14_028_600);
    await waitUntilSent();

    expect(rig.transmitVfo).toMatchObject({ frequencyHz: 14_030_100, mode: { name: 'CW' } });
  });

  it('queues a message while the radio is in the data mode', async () => {
    const { conversations, textSender, waitUntilSent } = await createToneKeyingStation();

    textSender.sendText('CW', 'K');
    await waitUntilSent();

    expect(conversations.cw.store.getState().entries[1]).toMatchObject({
      text: 'K',
      sendStatus: 'sent',
    });
  });

  it('does not key when stopped while the mode is being changed', async () => {
    const { fakeRadio, textSender, transmit, waitUntilSent } = await createCwStation(50);
    const commands = recordCommands(fakeRadio);
    textSender.sendText('CW', 'TEST');

    transmit.stop('stopped');
    await waitUntilSent();

    expect(commands).not.toContain('1C 00 01');
  });

  it('refuses a carrier just outside the band', async () => {
    const { textSender } = await createCwStation(50, 13_999_500);

    expect(textSender.sendText('CW', 'TEST')).toEqual({ type: 'refused' });
  });
});

describe('sendCwMacro', () => {
  it('keys the macro at the index', async () => {
    const { sendCwMacro, symbols, waitUntilSent } = await createCwStation(48);

    sendCwMacro(5);
    await waitUntilSent();

    expect(symbols.join('')).toBe('AGN?');
  });

  it('reports a refusal when the radio is not in CW', async () => {
    const { sendCwMacro, transmit } = await createConnectedStation();
    const notices = recordEvents(transmit.onNotice);

    sendCwMacro(5);

    expect(notices).toEqual([{ type: 'refused', reason: 'notCwMode', owner: 'cw' }]);
  });
});
