import { createFaxSignal } from '../../../../dev/radio/band/createFaxSignal';
import { createConnectedStation } from '../../../../dev/simulation/station';
import { inflatePng } from '../../../support/png';

/** Returns a station that has received six lines of a chart. */
async function createReceivingStation(rowCount = 100) {
  const signal = createFaxSignal(7_880, {
    rowCount,
    lineRateLpm: 240,
    phasingLineCount: 8,
    elapsedSeconds: 4.5,
  });
  const station = await createConnectedStation({ band: { signals: [signal], hasNoise: false } });
  station.faxReceiver.tuneToStation(7_880);
  await station.clock.waitUntil(
    () => station.faxReceiver.store.getState().chart?.image.height >= 6,
    20_000,
  );
  return station;
}

async function waitForStoredImage({ clock, faxGallery }) {
  await clock.waitUntil(() => faxGallery.store.getState().length > 0, 20_000);
  return faxGallery.store.getState()[0];
}

it('receives a whole chart on a station’s frequency without the operator', async () => {
  const station = await createReceivingStation(10);

  const image = await waitForStoredImage(station);

  expect(image).toMatchObject({ freqHz: 7_878_100, lpm: 240, lineCount: 10, isPartial: false });
});

it.each([
  ['the link is lost', ({ platform }) => (platform.network.shouldDrop = () => true)],
  ['the radio is retuned', ({ tuning }) => void tuning.setFrequency(7_100_000)],
  ['the app enters the background', ({ platform }) => platform.lifecycle.setState('background')],
])('keeps the partial chart when %s', async (_, interrupt) => {
  const station = await createReceivingStation();

  interrupt(station);

  expect(await waitForStoredImage(station)).toMatchObject({ lineCount: 6, isPartial: true });
});

it('stores a manual adjustment in the same gallery entry', async () => {
  const station = await createReceivingStation();
  const { faxReceiver, faxGallery, clock } = station;
  faxReceiver.stopChart();
  const image = await waitForStoredImage(station);

  faxReceiver.adjustChart({ shiftPercent: 50 });
  await clock.advanceTimeMs(100);

  const middleLevel = inflatePng(await faxGallery.readImage(image))[2 * 1_810 + 905];
  expect([faxGallery.store.getState().length, middleLevel < 20]).toEqual([1, true]);
});

it('saves a chart on a retry after the disk was full', async () => {
  const station = await createReceivingStation();
  const { faxReceiver, platform, clock } = station;
  platform.files.isFull = true;
  faxReceiver.stopChart();
  await clock.waitUntil(() => faxReceiver.store.getState().hasSaveFailed, 1_000);

  platform.files.isFull = false;
  faxReceiver.saveChart();

  expect(await waitForStoredImage(station)).toMatchObject({ lineCount: 6 });
});
