import { createSampleQso } from '../../../dev/logbook/createSampleQso';
import { createConnectedStation, createStation } from '../../../dev/simulation/station';
import {
  createQsoChanges,
  createQsoForm,
  parseQsoFrequencyHz,
} from '../../../src/services/logbook/qsoForm';
import { DRAFT, listField } from './logbookSupport';

describe('the quick log', () => {
  it('opens with the frequency and mode of the radio', async () => {
    const { parameters, quickLog } = await createConnectedStation();
    const { frequencyHz, mode } = parameters.store.getState();

    quickLog.open();

    expect(quickLog.store.getState().openEntry).toEqual({ freqHz: frequencyHz, mode: mode.name });
  });

  it.each([
    [{ rstRcvd: '579' }, { call: 'K1ABC', name: 'Alex', rstRcvd: '579' }],
    [{ call: 'W1AW' }, { call: 'W1AW' }],
  ])('combines an entry for K1ABC with %j', async (entry, expectedEntry) => {
    const { quickLog } = await createStation();
    quickLog.prefill({ call: 'K1ABC', name: 'Alex' });

    quickLog.open(entry);

    expect(quickLog.store.getState().openEntry).toEqual(expectedEntry);
  });

  it('offers what was typed again after it was closed', async () => {
    const { quickLog } = await createStation();
    quickLog.close(createQsoForm({ call: 'K1ABC', comment: 'Long path', startAt: 0 }));

    quickLog.open();

    expect(quickLog.store.getState().openEntry).toMatchObject({
      call: 'K1ABC',
      comment: 'Long path',
    });
  });

  it('takes a time later than now as yesterday', async () => {
    const station = await createStation();

    await station.quickLog.saveQso({ ...DRAFT, startAt: Date.UTC(2027, 0, 8, 23, 58) });

    expect(await listField(station, 'startAt')).toEqual([Date.UTC(2027, 0, 7, 23, 58)]);
  });
});

describe('the QSO form', () => {
  const qso = {
    ...createSampleQso(0, Date.UTC(2024, 0, 2, 3, 4, 5)),
    ...{
      id: 1,
      call: 'K1ABC',
      country: 'USA',
      mode: 'OLIVIA',
      submode: 'OLIVIA 8/250',
      extraFields: { DXCC: '291' },
    },
  };

  it.each([
    [{}, {}],
    [{ name: 'Grace' }, { name: 'Grace' }],
    [{ mode: 'FT4' }, { mode: 'MFSK', submode: 'FT4' }],
    [{ frequency: '144,3' }, { freqHz: 144_300_000, band: '2m' }],
    [
      { time: '10:00' },
      { startAt: Date.UTC(2024, 0, 2, 10), endAt: Date.UTC(2024, 0, 2, 10, 1, 15) },
    ],
    [{ call: 'SM5XHH' }, { call: 'SM5XHH', country: 'Sweden', dxccId: 284, extraFields: {} }],
  ])('turns the edit %j into only its changes', (edit, expectedChanges) => {
    expect(createQsoChanges(qso, { ...createQsoForm(qso), ...edit })).toEqual(expectedChanges);
  });

  it.each([
    ['USB', '59'],
    ['CW-R', '599'],
    ['FT4', '-10'],
  ])('gives a new %s contact the report %s', (mode, expectedReport) => {
    expect(createQsoForm({ mode, startAt: 0 }).rstSent).toBe(expectedReport);
  });

  it.each(['14.225', '14,225', '14225', '14.225.000'])('reads the frequency %s', (text) => {
    expect(parseQsoFrequencyHz(text)).toBe(14_225_000);
  });
});
