const FIXED_COLORS = {
  primaryFill: '#FFB547',
  onPrimaryFill: '#1A1203',
  dangerFill: '#D92D43',
  onDangerFill: '#FFFFFF',
  scrim: '#000000',
};

const DARK_COLORS = {
  ...FIXED_COLORS,
  background: '#0B0E13',
  surface: '#151A23',
  surfaceRaised: '#1F2733',
  border: '#283142',
  text: '#EDF1F7',
  textSecondary: '#9AA6B8',
  accent: '#FFB547',
  info: '#55CFE8',
  success: '#45D69B',
  danger: '#FF6675',
  alert: '#BBA0FF',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;
export type ThemeName = 'dark' | 'light';

export const THEME_COLORS: Record<ThemeName, Colors> = {
  dark: DARK_COLORS,
  light: {
    ...FIXED_COLORS,
    background: '#F4F5F8',
    surface: '#FFFFFF',
    surfaceRaised: '#E7EAF0',
    border: '#D7DCE5',
    text: '#11161F',
    textSecondary: '#566173',
    accent: '#925400',
    info: '#06708A',
    success: '#0A7549',
    danger: '#C21F36',
    alert: '#6741CF',
  },
};

/** From the lowest to the highest intensity, in both themes. */
export const HEATMAP_COLORS = ['#05070C', '#0D1B44', '#1656A0', '#34BECD', '#FFC85A', '#FFFAEB'];

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { tag: 6, field: 12, card: 16, sheet: 24, round: 999 } as const;
export const TOUCH_TARGET_SIZE = 44;
/** Forms and lists stop growing at this width on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 680;
export const MAX_FONT_SCALE = 1.5;
export const TRANSITION_MS = 200;
export const TINT_OPACITY = 0.12;

/** color is in the form #RRGGBB. */
export function withOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
