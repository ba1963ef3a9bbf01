import { useWindowDimensions } from 'react-native';

/** Beyond this, a tile's value no longer fits a quarter of a phone's width. */
const MAX_NORMAL_FONT_SCALE = 1.2;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_NORMAL_FONT_SCALE;
}
