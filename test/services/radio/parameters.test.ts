import { createConnectedStation } from '../../../dev/simulation/station';
import { MODELS } from '../../../src/services/radio/models';
import { recordCommands, recordEvents } from '../../support/events';

const TRANSCEIVERS = ['IC-705', 'IC-7300', 'IC-7610', 'IC-9700'];
const ALL_MODELS = [...TRANSCEIVERS, 'IC-R8600'];
const HF_TRANSCEIVERS = ['IC-705', 'IC-7300', 'IC-7610'];

/** The parameter, a value, its command as Icom documents it, and the models that have it. */
const CONTROLS = [
  ['filterWidthIndex', 34, '1A 03 34', ALL_MODELS],
  ['pbt1Percent', -100, '14 07 00 00', ALL_MODELS],
  ['pbt2Percent', 20, '14 08 01 53', ALL_MODELS],
  ['agcSpeed', 'slow', '16 12 03', ALL_MODELS],
  ['squelchPercent', 40, '14 03 01 02', ALL_MODELS],
  ['rfGainPercent', 80, '14 02 02 04', ALL_MODELS],
  ['preampIndex', 1, '16 02 01', ALL_MODELS],
  ['attenuatorDb', 20, '11 20', ['IC-705', 'IC-7300']],
  ['attenuatorDb', 45, '11 45', ['IC-7610']],
  ['attenuatorDb', 10, '11 10', ['IC-9700', 'IC-R8600']],
  ['antennaIndex', 1, '12 01 00', ['IC-7610']],
  ['antennaIndex', 2, '12 02', ['IC-R8600']],
  ['isNoiseBlankerOn', true, '16 22 01', ALL_MODELS],
  ['noiseBlankerPercent', 100, '14 12 02 55', ALL_MODELS],
  ['isNoiseReductionOn', true, '16 40 01', ALL_MODELS],
  ['noiseReductionPercent', 20, '14 06 00 51', ALL_MODELS],
  ['isAutoNotchOn', true, '16 41 01', ALL_MODELS],
  ['isManualNotchOn', true, '16 48 01', ALL_MODELS],
  ['notchPositionPercent', 60, '14 0D 01 53', ALL_MODELS],
  ['cwPitchHz', 700, '14 09 01 70', ALL_MODELS],
  ['scopeHalfSpanHz', 50_000, '27 15 00 00 00 05 00 00', ALL_MODELS],
  ['scopeSpeed', 'slow', '27 1A 00 02', ALL_MODELS],
  ['isToneSquelchOn', true, '16 43 01', ALL_MODELS],
  ['toneSquelchHz', 103.5, '1B 01 00 10 35', ALL_MODELS],
  ['isToneOn', true, '16 42 01', TRANSCEIVERS],
  ['toneHz', 123, '1B 00 00 12 30', TRANSCEIVERS],
  ['isDtcsOn', true, '16 4B 01', ['IC-705', 'IC-9700', 'IC-R8600']],
  ['dtcs', { code: 754, polarity: 'RN' }, '1B 02 10 07 54', ['IC-705', 'IC-9700', 'IC-R8600']],
  ['isSplit', true, '0F 01', TRANSCEIVERS],
  ['duplex', 'minus', '0F 11', ['IC-705', 'IC-9700']],
  ['duplexOffsetHz', 7_600_000, '0D 00 60 07', ['IC-705', 'IC-9700']],
  ['ritOffsetHz', -1_200, '21 00 00 12 01', TRANSCEIVERS],
  ['isRitOn', true, '21 01 01', TRANSCEIVERS],
  ['isXitOn', true, '21 02 01', HF_TRANSCEIVERS],
  ['tunerState', 'on', '1C 01 01', HF_TRANSCEIVERS],
  ['rfPowerPercent', 50, '14 0A 01 28', TRANSCEIVERS],
  ['isCompressorOn', true, '16 44 01', TRANSCEIVERS],
  ['compressorLevel', 8, '14 0E 02 04', TRANSCEIVERS],
  ['keySpeedWpm', 48, '14 0C 02 55', TRANSCEIVERS],
  ['breakIn', 'full', '16 47 02', TRANSCEIVERS],
  ['isDualWatch', true, '07 C1', ['IC-7610']],
  ['isDualWatch', true, '16 59 01', ['IC-9700']],
  ['subSquelchPercent', 20, '14 03 00 51', ['IC-7610', 'IC-9700']],
];

describe.each(ALL_MODELS)('on an %s', (model) => {
  const controls = CONTROLS.filter(([, , , models]) => models.includes(model));
  let station;
  beforeAll(async () => void (station = await createConnectedStation({ model })));

  it.each(controls)('sets %s to %j with command %s', async (name, value, command) => {
    const { clock, fakeRadio, parameters } = station;
    const commands = recordCommands(fakeRadio);

    await clock.waitForPromise(parameters.write(name, value));

    expect(commands.map((text) => text.replace(/^29 0[01] /, ''))).toContain(command);
    expect(await clock.waitForPromise(parameters.read(name))).toEqual(value);
  });

  it('offers none of the other controls', () => {
    const offeredNames = CONTROLS.map(([name]) => name).filter((name) =>
      station.parameters.hasParameter(name),
    );

    expect(new Set(offeredNames)).toEqual(new Set(controls.map(([name]) => name)));
  });

  it.each(MODELS[model].modes)('selects the mode %s', async (name) => {
    await station.clock.waitForPromise(station.tuning.setMode({ name }));

    expect(station.fakeRadio.rig.mainVfo.mode.name).toBe(name);
  });
});

describe.each(TRANSCEIVERS)('the transceiver %s', (model) => {
  it('turns data mode on', async () => {
    const { clock, fakeRadio, tuning } = await createConnectedStation({ model });

    await clock.waitForPromise(tuning.setMode({ isData: true }));

    expect(fakeRadio.rig.mainVfo.mode).toEqual({ name: 'USB', isData: true, filterNumber: 2 });
  });

  it('reports its supply voltage', async () => {
    const { clock, parameters } = await createConnectedStation({ model });

    expect(await clock.waitForPromise(parameters.read('supplyVolts'))).toBeCloseTo(13.8, 1);
  });
});

it('returns a refused value to the real one, and reports the refusal', async () => {
  const { clock, parameters } = await createConnectedStation();
  const refusals = recordEvents(parameters.onRefusal);

  await clock.waitForPromise(parameters.write('attenuatorDb', 10));

  expect([parameters.store.getState().attenuatorDb, refusals]).toEqual([0, ['attenuatorDb']]);
});

it('returns a refused value to the previous one when the radio refuses the read too', async () => {
  const { clock, fakeRadio, parameters } = await createConnectedStation();
  fakeRadio.rig.hasTuner = false;

  await clock.waitForPromise(parameters.write('tunerState', 'on'));

  expect(parameters.store.getState().tunerState).toBe('off');
});

it('ignores a write to a parameter that the model lacks', async () => {
  const { parameters } = await createConnectedStation({ model: 'IC-9700' });

  await parameters.write('isXitOn', true);

  expect(parameters.store.getState().isXitOn).toBe(false);
});
