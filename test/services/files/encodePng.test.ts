import { VirtualClock } from '../../../dev/simulation/VirtualClock';
import { encodePng } from '../../../src/services/files/encodePng';
import { TaskRunner } from '../../../src/services/scheduling/TaskRunner';
import { inflatePng } from '../../support/png';

it('keeps every pixel of an image that is larger than the buffer of fflate', async () => {
  const clock = new VirtualClock();
  const [width, height] = [1_809, 150];
  const pixels = new Uint8Array(width * height).map((_, index) => index % 251);

  const bytes = await clock.waitForPromise(
    new TaskRunner(clock).runTask(encodePng({ width, height, pixels })),
  );

  const decodedPixels = inflatePng(bytes).filter((_, index) => index % (width + 1) !== 0);
  expect(Buffer.compare(decodedPixels, pixels)).toBe(0);
});
