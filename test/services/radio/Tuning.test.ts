import { createToneSignal } from '../../../dev/radio/band/BandSignal';
import { NETWORK_PROFILES } from '../../../dev/simulation/MemoryNetwork';
import { createConnectedStation } from '../../../dev/simulation/station';
import { findBand } from '../../../src/services/bandPlan/bands';
import { MIDI_ACTIONS } from '../../../src/services/midi/midiActions';
import { parseFrequencyHz } from '../../../src/services/radio/parseFrequency';
import { measureTone, recordSpeaker } from '../../support/audio';

describe.each([
  ['IC-705', 7_074_000],
  ['IC-7610', 7_074_000],
  ['IC-9700', 145_500_000],
  ['IC-R8600', 2_400_000_000],
])('on an %s', (model, frequencyHz) => {
  it('tunes the radio', async () => {
    const { tuning, clock, fakeRadio } = await createConnectedStation({ model });

    await clock.waitForPromise(tuning.tuneTo(frequencyHz, 'FM'));

    expect(fakeRadio.rig.selectedVfo).toMatchObject({ frequencyHz, mode: { name: 'FM' } });
  });

  it('follows the dial of the radio', async () => {
    const { parameters, clock, fakeRadio } = await createConnectedStation({ model });

    fakeRadio.rig.turnDial(frequencyHz);
    await clock.advanceTimeMs(100);

    expect(parameters.store.getState().frequencyHz).toBe(frequencyHz);
  });

  it('moves VFO A to VFO B on a swap', async () => {
    const { tuning, clock, parameters } = await createConnectedStation({ model });
    void tuning.setFrequency(frequencyHz);

    await clock.waitForPromise(tuning.swapVfos());

    expect(parameters.store.getState().frequencyBHz).toBe(frequencyHz);
  });

  it('copies VFO A to VFO B', async () => {
    const { tuning, clock, parameters } = await createConnectedStation({ model });
    void tuning.setFrequency(frequencyHz);

    await clock.waitForPromise(tuning.equalizeVfos());

    expect(parameters.store.getState()).toMatchObject({ frequencyHz, frequencyBHz: frequencyHz });
  });
});

it('refuses a frequency outside the coverage', async () => {
  const { tuning } = await createConnectedStation();

  expect(() => tuning.setFrequency(250_000_000)).toThrow(
    'frequencyHz 250000000 is outside the coverage of IC-705',
  );
});

it('stops a drag at the edge of the coverage', async () => {
  const { tuning, parameters } = await createConnectedStation({ model: 'IC-7610' });

  tuning.tuneNear(61_000_000);

  expect(parameters.store.getState().frequencyHz).toBe(60_000_000);
});

it('selects LSB with the 40 m band', async () => {
  const { tuning, clock, fakeRadio } = await createConnectedStation();

  tuning.selectBand(findBand(7_000_000), 1);
  await clock.advanceTimeMs(100);

  expect(fakeRadio.rig.selectedVfo).toMatchObject({
    frequencyHz: 7_150_000,
    mode: { name: 'LSB' },
  });
});

it('returns to the last frequency and mode of a band', async () => {
  const { tuning, clock, fakeRadio } = await createConnectedStation();
  await clock.waitForPromise(tuning.tuneTo(7_074_000, 'USB', true));
  await clock.waitForPromise(tuning.tuneTo(21_030_000, 'CW'));

  tuning.selectBand(findBand(7_000_000), 1);
  await clock.advanceTimeMs(100);

  expect(fakeRadio.rig.selectedVfo).toMatchObject({
    frequencyHz: 7_074_000,
    mode: { name: 'USB', isData: true },
  });
});

it.each([
  [14_225_000, 1, 18_130_000],
  [14_225_000, -1, 10_120_000],
  [9_410_000, 1, 10_120_000],
  [432_200_000, 1, 1_850_000],
])('steps from %i Hz by %i band to %i Hz', async (frequencyHz, direction, expectedHz) => {
  const { tuning, parameters } = await createConnectedStation();
  void tuning.setFrequency(frequencyHz);

  tuning.stepBand(direction, 1);

  expect(parameters.store.getState().frequencyHz).toBe(expectedHz);
});

it.each([
  ['the dial', (tuning) => tuning.tuneBySteps(3)],
  ['a waterfall drag', (tuning) => tuning.tuneNear(14_230_000)],
  ['a waterfall tap', (tuning) => tuning.centerPassbandOn(14_234_700, 128)],
  ['a band step', (tuning) => tuning.stepBand(1, 1)],
  ['a MIDI swap', (tuning) => MIDI_ACTIONS.swapVfos.trigger({ tuning })],
])('ignores %s while tuning is locked', async (_input, applyInput) => {
  const { tuning, clock, fakeRadio } = await createConnectedStation();
  tuning.preferences.update({ isLocked: true });

  applyInput(tuning);
  await clock.advanceTimeMs(100);

  expect(fakeRadio.rig.selectedVfo.frequencyHz).toBe(14_225_000);
});

it.each([1, 2, 3])(
  'is on the final frequency 400 ms after a drag over LTE, with seed %i',
  async (seed) => {
    const { tuning, clock, fakeRadio, platform } = await createConnectedStation({ seed });
    platform.network.profile = NETWORK_PROFILES.lte;
    for (let touchIndex = 0; touchIndex < 60; touchIndex++) {
      await clock.advanceTimeMs(16);
      tuning.tuneBySteps(1);
    }

    await clock.advanceTimeMs(400);

    expect(fakeRadio.rig.selectedVfo.frequencyHz).toBe(14_231_000);
  },
);

it('tunes to the carrier of a tapped USB signal', async () => {
  const { tuning, parameters } = await createConnectedStation();

  tuning.centerPassbandOn(14_234_700, 128);

  expect(parameters.store.getState().frequencyHz).toBe(14_233_000);
});

it('changes the pitch of a signal with the tuning', async () => {
  const station = await createConnectedStation({
    band: { signals: [createToneSignal(14_225_000, 800)], hasNoise: false },
  });
  void station.tuning.setFrequency(14_224_500);
  await station.clock.advanceTimeMs(500);

  const { left, sampleRateHz } = await recordSpeaker(station, 200);

  expect(measureTone(left, sampleRateHz, 1_300)).toBeGreaterThan(0.2);
});

it.each([
  ['14.225', 14_225_000],
  ['14,225', 14_225_000],
  [' 7 ', 7_000_000],
  ['.648', 648_000],
  ['14.225.500', 14_225_500],
  ['14..2', undefined],
  ['', undefined],
])('parses the typed frequency "%s"', (text, expected) => {
  expect(parseFrequencyHz(text)).toBe(expected);
});
