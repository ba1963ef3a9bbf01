import { createToneSignal } from '../../../dev/radio/band/BandSignal';
import { REGISTER } from '../../../dev/radio/rigSpecifications';
import {
  connectStation,
  createConnectedStation,
  createStation,
} from '../../../dev/simulation/station';
import { getTransmitFrequencyHz } from '../../../src/services/radio/RadioState';
import { measureTone, recordSpeaker } from '../../support/audio';
import { recordCommands } from '../../support/events';

const MAIN_TONE_HZ = 700;
const SUB_TONE_HZ = 1_900;
const BAND = {
  hasNoise: false,
  signals: [
    ...[14_225_000, 144_250_000].map((frequencyHz) => createToneSignal(frequencyHz, MAIN_TONE_HZ)),
    ...[7_141_000, 432_250_000].map((frequencyHz) => createToneSignal(frequencyHz, SUB_TONE_HZ)),
  ],
};

async function createDualWatchStation(model) {
  const station = await createConnectedStation({ model, band: BAND });
  station.fakeRadio.rig.subVfo.mode.name = 'USB';
  void station.parameters.write('isDualWatch', true);
  await station.clock.advanceTimeMs(300);
  return station;
}

/** Returns the tones that each ear hears, once the queued audio has been played. */
async function findAudibleTonesHz(station) {
  await station.clock.advanceTimeMs(600);
  const { left, right, sampleRateHz } = await recordSpeaker(station, 200);
  const findTones = (samples) =>
    [MAIN_TONE_HZ, SUB_TONE_HZ].filter(
      (toneHz) => measureTone(samples, sampleRateHz, toneHz) > 0.02,
    );
  return { left: findTones(left), right: findTones(right) };
}

describe.each(['IC-7610', 'IC-9700'])('dual watch on an %s', (model) => {
  it('mixes both receivers', async () => {
    const station = await createDualWatchStation(model);

    expect(await findAudibleTonesHz(station)).toEqual({ left: [700, 1_900], right: [700, 1_900] });
  });

  it('plays Main on the left and Sub on the right', async () => {
    const station = await createDualWatchStation(model);

    station.audioPreferences.update({ dualWatchOutput: 'stereo' });

    expect(await findAudibleTonesHz(station)).toEqual({ left: [700], right: [1_900] });
  });

  it('plays only Sub at the end of the balance', async () => {
    const station = await createDualWatchStation(model);

    station.audioPreferences.update({ balancePercent: 100 });

    expect(await findAudibleTonesHz(station)).toEqual({ left: [1_900], right: [1_900] });
  });

  it('plays Main in both ears once it is off', async () => {
    const station = await createDualWatchStation(model);
    station.audioPreferences.update({ dualWatchOutput: 'stereo', balancePercent: 100 });

    void station.parameters.write('isDualWatch', false);

    expect(await findAudibleTonesHz(station)).toEqual({ left: [700], right: [700] });
  });

  it('squelches Sub alone', async () => {
    const station = await createDualWatchStation(model);

    void station.parameters.write('subSquelchPercent', 90);

    expect((await findAudibleTonesHz(station)).left).toEqual([700]);
  });

  it('changes Main while Sub is selected at the panel', async () => {
    const { clock, fakeRadio, parameters } = await createDualWatchStation(model);
    const { rig } = fakeRadio;
    rig.isSubSelected = true;
    await clock.advanceTimeMs(1_200);

    await clock.waitForPromise(parameters.write('isNoiseReductionOn', true));

    const values = [rig.registers, rig.subRegisters].map((item) =>
      item.getValue(REGISTER.noiseReduction),
    );
    expect(values).toEqual([1, 0]);
  });

  it('shows Main’s settings and leaves Sub selected at the panel', async () => {
    const { clock, fakeRadio, parameters } = await createDualWatchStation(model);
    fakeRadio.rig.subRegisters.setValue(REGISTER.agc, 3);

    fakeRadio.rig.isSubSelected = true;
    await clock.advanceTimeMs(7_000);

    expect([parameters.store.getState().agcSpeed, fakeRadio.rig.isSubSelected]).toEqual([
      'mid',
      true,
    ]);
  });
});

describe.each(['IC-705', 'IC-7300', 'IC-7610', 'IC-9700', 'IC-R8600'])(
  'the squelch of an %s',
  (model) => {
    it.each([
      [90, []],
      [20, [700]],
    ])('at %i percent passes the tones %j', async (percent, expected) => {
      const station = await createConnectedStation({ model, band: BAND });

      void station.parameters.write('squelchPercent', percent);

      expect((await findAudibleTonesHz(station)).left).toEqual(expected);
    });
  },
);

it('restores the radio’s AF SQL setting on disconnect', async () => {
  const { clock, connection, fakeRadio, parameters } = await createConnectedStation();
  void parameters.write('squelchPercent', 50);
  await clock.waitUntil(() => fakeRadio.rig.registers.getValue('1A 05 01 15') === 1);

  await clock.waitForPromise(connection.disconnect());

  expect(fakeRadio.rig.registers.getValue('1A 05 01 15')).toBe(0);
});

it('controls an IC-7610 whose firmware lacks command 29', async () => {
  const station = await createStation({ model: 'IC-7610' });
  Object.assign(station.fakeRadio.rig, { hasReceiverPrefix: false, isSubSelected: true });
  await connectStation(station);

  await station.clock.waitForPromise(station.parameters.write('agcSpeed', 'fast'));

  expect(station.fakeRadio.rig.registers.getValue(REGISTER.agc)).toBe(1);
});

describe('an IC-9700', () => {
  it('has three frequencies', async () => {
    const { parameters } = await createDualWatchStation('IC-9700');

    expect(parameters.store.getState()).toMatchObject({
      frequencyHz: 144_250_000,
      frequencyBHz: 144_300_000,
      frequencySubHz: 432_250_000,
    });
  });

  it('tunes Sub and returns the selection to Main', async () => {
    const { clock, fakeRadio, secondaryVfos } = await createDualWatchStation('IC-9700');

    await clock.waitForPromise(secondaryVfos.setFrequency('Sub', 433_500_000));

    expect(fakeRadio.rig).toMatchObject({
      isSubSelected: false,
      mainVfo: { frequencyHz: 144_250_000 },
      subVfo: { frequencyHz: 433_500_000 },
    });
  });

  it('exchanges Main and Sub to tune Main to Sub’s band', async () => {
    const { clock, fakeRadio, parameters, tuning } = await createDualWatchStation('IC-9700');

    await clock.waitForPromise(tuning.tuneTo(433_500_000, 'FM'));

    expect(fakeRadio.rig.mainVfo.frequencyHz).toBe(433_500_000);
    expect(parameters.store.getState()).toMatchObject({
      frequencyHz: 433_500_000,
      frequencySubHz: 144_250_000,
    });
  });

  it('reads Sub again when the first read goes unanswered', async () => {
    const { clock, fakeRadio, parameters } = await createConnectedStation({ model: 'IC-9700' });
    await clock.waitForPromise(parameters.write('isDualWatch', true));
    fakeRadio.network.isLinkDown = true;
    await clock.advanceTimeMs(3_500);

    fakeRadio.network.isLinkDown = false;
    await clock.advanceTimeMs(5_000);

    expect(parameters.store.getState().frequencySubHz).toBe(432_250_000);
  });

  it('is polled without changes of the selection', async () => {
    const { clock, fakeRadio } = await createDualWatchStation('IC-9700');
    const commands = recordCommands(fakeRadio);

    await clock.advanceTimeMs(7_000);

    expect(commands).not.toContain('07 D1');
  });

  describe('in satellite mode', () => {
    async function createSatelliteStation() {
      const station = await createStation({ model: 'IC-9700' });
      station.fakeRadio.rig.registers.setValue(REGISTER.satelliteMode, 1);
      return connectStation(station);
    }

    it('tunes the downlink', async () => {
      const { clock, fakeRadio, tuning } = await createSatelliteStation();

      await clock.waitForPromise(tuning.tuneTo(145_950_000, 'CW'));

      expect(fakeRadio.rig.mainVfo).toMatchObject({
        frequencyHz: 145_950_000,
        mode: { name: 'CW' },
      });
    });

    it('transmits on Sub', async () => {
      const { parameters } = await createSatelliteStation();

      expect(getTransmitFrequencyHz(parameters.store.getState())).toBe(432_250_000);
    });
  });
});
