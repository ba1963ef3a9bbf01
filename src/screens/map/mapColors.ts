import type { ThemeName } from '../../../components';

const DARK_MAP_COLORS = {
  ocean: '#182B4C',
  land: '#4A5C7E',
  border: '#22304A',
  graticule: '#9AA6B81F',
  night: '#03050A73',
  atmosphere: '#55CFE833',
};

export type MapColors = typeof DARK_MAP_COLORS;

/** The globe's own tokens. The translucent ones are drawn over the others. */
export const MAP_COLORS: Record<ThemeName, MapColors> = {
  dark: DARK_MAP_COLORS,
  light: {
    ocean: '#C9DDF0',
    land: '#FBFCFD',
    border: '#B4C1D3',
    graticule: '#56617324',
    night: '#1B2B522B',
    atmosphere: '#06708A29',
  },
};
