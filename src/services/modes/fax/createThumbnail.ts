import type { GrayImage } from '../../files/encodePng';
import type { Task } from '../../scheduling/TaskRunner';

const REDUCTION = 3;
export const MAX_THUMBNAIL_LINE_COUNT = 900;

/** Returns the top of image, with each block of REDUCTION × REDUCTION pixels averaged. */
export function* createThumbnail(image: GrayImage): Task<GrayImage> {
  const width = Math.floor(image.width / REDUCTION);
  const height = Math.floor(Math.min(image.height, MAX_THUMBNAIL_LINE_COUNT) / REDUCTION);
  const pixels = new Uint8Array(width * height);
  const levels = new Float32Array(width);
  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    levels.fill(0);
    for (
      let sourceRow = REDUCTION * rowIndex;
      sourceRow < REDUCTION * (rowIndex + 1);
      sourceRow++
    ) {
      for (let column = 0; column < REDUCTION * width; column++) {
        levels[(column / REDUCTION) | 0] +=
          image.pixels[sourceRow * image.width + column] / (REDUCTION * REDUCTION);
      }
    }
    pixels.set(levels, rowIndex * width);
    yield;
  }
  return { width, height, pixels };
}
