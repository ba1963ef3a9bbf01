import { createStation } from '../../../../dev/simulation/station';
import { recordEvents } from '../../../support/events';

const PNG_BYTES = Uint8Array.of(1, 2, 3);
const FIELDS = {
  id: 'chart',
  startedAt: '2027-01-08T14:32:05.000Z',
  freqHz: 7_878_100,
  lpm: 120,
  lineCount: 6,
  isPartial: false,
};

async function createStationWithImage() {
  const station = await createStation();
  station.faxGallery.storeImage(FIELDS, PNG_BYTES, Uint8Array.of(4));
  return { ...station, image: station.faxGallery.store.getState()[0] };
}

it('shares the chart under a dated name', async () => {
  const { faxGallery, platform, image } = await createStationWithImage();
  const sharedFiles = recordEvents(platform.files.onShare);

  await faxGallery.shareImage(image);

  expect(sharedFiles).toMatchObject([
    { fileName: 'fax-2027-01-08-1432Z.png', chunks: [PNG_BYTES] },
  ]);
});

it('deletes the files with their record', async () => {
  const { faxGallery, platform, image } = await createStationWithImage();

  faxGallery.deleteImage(image);

  expect([faxGallery.store.getState(), platform.files.contents.size]).toEqual([[], 0]);
});
