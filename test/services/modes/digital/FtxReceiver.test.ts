import { createCqStation } from '../../../../dev/radio/band/ftxStations';
import { createConnectedStation } from '../../../../dev/simulation/station';
import { filterEntries, insertEntry } from '../../../../src/services/modes/digital/activity';
import { createSpotReport } from '../../../../src/services/modes/digital/createSpotReport';
import { findClearOffsetHz } from '../../../../src/services/modes/digital/findClearOffset';
import { FTX_MODES } from '../../../../src/services/modes/ftx/ftxModes';
import { createFtxStation, createReceivedMessage, waitForMessage } from '../../../support/ftx';

const STATIONS = ['K1ABC', 'W9XYZ', 'G4XCC', 'EA3XBB'].map((callsign, index) => ({
  ...createCqStation([callsign, 'FN42', 600 + 400 * index, 0], 1),
  timeOffsetMs: 0,
}));

it.each([
  [14_074_000, 'FT8'],
  [7_047_500, 'FT4'],
  [14_200_000, undefined],
])('on a dial frequency of %i Hz decodes %s by itself', async (frequencyHz, expectedMode) => {
  const { clock, digitalTuning, fakeRadio } = await createConnectedStation();

  fakeRadio.rig.turnDial(frequencyHz);
  await clock.advanceTimeMs(100);

  expect(digitalTuning.store.getState().channel?.mode.name).toBe(expectedMode);
});

it('tunes to the other mode’s frequency on the band, in data mode with the widest filter', async () => {
  const { clock, digitalTuning, fakeRadio } = await createFtxStation({ modeName: 'FT8' });

  digitalTuning.selectMode('FT4');
  await clock.advanceTimeMs(200);

  expect(fakeRadio.rig.selectedVfo).toMatchObject({
    frequencyHz: 14_080_000,
    mode: { name: 'USB', isData: true, filterNumber: 1 },
  });
});

it('turns a decode into a spot at the signal’s radio frequency', async () => {
  const station = await createFtxStation({ stations: STATIONS.slice(0, 1) });
  const addSpot = jest.spyOn(station.spots, 'addSpot');

  await waitForMessage(station, 'CQ K1ABC FN42');

  expect(addSpot.mock.calls).toMatchObject([
    [{ call: 'K1ABC', freqHz: 14_080_600, mode: 'FT4', grid: 'FN42' }],
  ]);
});

it('makes no spot of a low-confidence decode', () => {
  const message = createReceivedMessage('CQ K1ABC FN42', { isLowConfidence: true });

  expect(createSpotReport(message, { mode: FTX_MODES.FT8, dialHz: 14_074_000 }, 0)).toBeUndefined();
});

it('reports no clock error while the clock is right', async () => {
  const { clock, ftxReceiver } = await createFtxStation({ stations: STATIONS });

  await clock.waitUntil(() => ftxReceiver.store.getState().entries.length === 4, 20_000);

  expect(ftxReceiver.store.getState().clockErrorMs).toBeUndefined();
});

it.each([
  ['within', 800],
  ['beyond', -2_500],
])('corrects a clock error %s the decoder’s DT range', async (_, clockErrorMs) => {
  const { clock, digitalPreferences, ftxReceiver } = await createFtxStation({
    stations: STATIONS,
    clockErrorMs,
  });
  await clock.waitUntil(() => ftxReceiver.store.getState().clockErrorMs !== undefined, 45_000);

  ftxReceiver.correctClock();

  expect(Math.abs(digitalPreferences.getState().clockCorrectionMs + clockErrorMs)).toBeLessThan(50);
});

it('lists the newest slot first, with messages for the operator at its top', () => {
  const entries = [
    createReceivedMessage('CQ K1ABC FN42', { slotIndex: 2 }),
    createReceivedMessage('CQ W9XYZ EN37', { slotIndex: 1 }),
    createReceivedMessage('CQ G4XCC IO91', { slotIndex: 2 }),
    createReceivedMessage('DL1XYZ EA3XBB JN11', { slotIndex: 2 }),
  ].reduce(insertEntry, []);

  expect(entries.map(({ sender }) => sender)).toEqual(['EA3XBB', 'K1ABC', 'G4XCC', 'W9XYZ']);
});

it('keeps messages for the operator under the CQ filter', () => {
  const entries = ['CQ K1ABC FN42', 'K1ABC W9XYZ EN37', 'DL1XYZ G4XCC IO91'].map((text) =>
    createReceivedMessage(text),
  );

  expect(filterEntries(entries, 'cq', () => false).map(({ sender }) => sender)).toEqual([
    'K1ABC',
    'G4XCC',
  ]);
});

it('finds the middle of the widest gap between stations', () => {
  const entries = [600, 1_000, 1_800, 2_300].map((frequencyHz) =>
    createReceivedMessage('CQ K1ABC FN42', { frequencyHz }),
  );

  expect(findClearOffsetHz(entries, FTX_MODES.FT8)).toBe(1_400);
});
