import { toBase64 } from '@exodus/bytes/base64.js';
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
import type { FaxGallery, FaxImage } from '../../services/modes/fax/FaxGallery';

/** A chart is shown at a fraction of its size, where thin lines break up without mipmaps. */
export const CHART_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

export function createSkiaImage({ width, height, pixels }: GrayImage): SkImage | null {
  const imageInfo = { width, height, colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque };
  return Skia.Image.MakeImage(imageInfo, Skia.Data.fromBytes(pixels.slice()), width);
}

export async function loadChart(gallery: FaxGallery, record: FaxImage): Promise<SkImage | null> {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await gallery.readImage(record)));
}

export async function loadThumbnailUri(gallery: FaxGallery, record: FaxImage): Promise<string> {
  return `data:image/png;base64,${toBase64(await gallery.readThumbnail(record))}`;
}

/** Returns undefined while the file loads, and null if it is missing or damaged. */
export function useGalleryFile<TValue>(
  record: FaxImage,
  loadValue: (gallery: FaxGallery, record: FaxImage) => Promise<TValue>,
): TValue | null | undefined {
  const { faxGallery } = useServices();
  const [result, setResult] = useState<{ record: FaxImage; value: TValue | null }>();
  useEffect(() => {
    let isCurrent = true;
    void loadValue(faxGallery, record)
      .catch(() => null)
      .then((value) => isCurrent && setResult({ record, value }));
    return () => {
      isCurrent = false;
    };
  }, [faxGallery, loadValue, record]);
  return result?.record === record ? result.value : undefined;
}
