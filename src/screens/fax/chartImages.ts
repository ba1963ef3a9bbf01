import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { GrayImage } from '../../services/files/encodePng';
import type { FaxImage } from '../../services/modes/fax/FaxGallery';

/** A chart is shown at a fraction of its size, where thin lines break up without mipmaps. */
export const CHART_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

export function createSkiaImage({ width, height, pixels }: GrayImage): SkImage | null {
  const imageInfo = { width, height, colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque };
  return Skia.Image.MakeImage(imageInfo, Skia.Data.fromBytes(pixels.slice()), width);
}

/** Returns undefined while the file loads, and null if it is missing or damaged. */
export function useStoredChart(record: FaxImage): SkImage | null | undefined {
  const { faxGallery } = useServices();
  const [result, setResult] = useState<{ record: FaxImage; image: SkImage | null }>();
  useEffect(() => {
    let isCurrent = true;
    void faxGallery
      .readImage(record)
      .then((bytes) => Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)))
      .catch(() => null)
      .then((image) => isCurrent && setResult({ record, image }));
    return () => {
      isCurrent = false;
    };
  }, [faxGallery, record]);
  return result?.record === record ? result.image : undefined;
}
