import { crc32, inflateSync } from 'node:zlib';
import { createFaxSignal } from '../../../../dev/radio/band/createFaxSignal';
import { createConnectedStation } from '../../../../dev/simulation/station';
import { recordEvents } from '../../../support/events';

/** Returns a station that has received six lines of a chart. */
async function createReceivingStation(rowCount = 100) {
  const signal = createFaxSignal(7_880, { rowCount, phasingLineCount: 8, elapsedSeconds: 4.5 });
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

async function createStationWithImage() {
  const station = await createReceivingStation();
  station.faxReceiver.stopChart();
  return { ...station, image: await waitForStoredImage(station) };
}

/** Returns the scanlines, after checking the CRC of every chunk. */
function inflatePng(bytes) {
  const png = Buffer.from(bytes);
  const parts = [];
  for (let offset = 8; offset < png.length; offset += png.readUInt32BE(offset) + 12) {
    const body = png.subarray(offset + 4, offset + 8 + png.readUInt32BE(offset));
    expect(png.readUInt32BE(offset + 4 + body.length)).toBe(crc32(body));
    if (body.toString('latin1', 0, 4) === 'IDAT') parts.push(body.subarray(4));
  }
  return inflateSync(Buffer.concat(parts));
}

it('receives a whole chart on a station’s frequency without the operator', async () => {
  const station = await createReceivingStation(10);

  const image = await waitForStoredImage(station);

  expect(image).toMatchObject({ freqHz: 7_878_100, lpm: 120, lineCount: 10, isPartial: false });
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

it('shares a valid PNG under a dated name', async () => {
  const { faxGallery, platform, image } = await createStationWithImage();
  const sharedFiles = recordEvents(platform.files.onShare);

  await faxGallery.shareImage(image);

  expect(sharedFiles[0].fileName).toBe('fax-2027-01-08-1432Z.png');
  expect(inflatePng(sharedFiles[0].chunks[0])).toHaveLength(6 * 1_810);
});

it('stores a manual adjustment in the same gallery entry', async () => {
  const { faxReceiver, faxGallery, clock, image } = await createStationWithImage();

  faxReceiver.adjustChart({ shiftPercent: 50 });
  await clock.advanceTimeMs(100);

  const middleLevel = inflatePng(await faxGallery.readImage(image))[2 * 1_810 + 905];
  expect([faxGallery.store.getState().length, middleLevel < 20]).toEqual([1, true]);
});

it('deletes the file with its record', async () => {
  const { faxGallery, platform, image } = await createStationWithImage();

  faxGallery.deleteImage(image);

  expect([faxGallery.store.getState(), platform.files.contents.size]).toEqual([[], 0]);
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
