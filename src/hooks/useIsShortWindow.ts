import { useWindowDimensions } from 'react-native';

const MIN_FULL_HEIGHT = 700;

/** True on a small phone, in landscape or with large text, where decoration gives way to decodes. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_HEIGHT;
}
