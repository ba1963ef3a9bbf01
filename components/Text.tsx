import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { FONT_FAMILIES, type FontWeight } from './fonts';
import { useColors } from './theme';
import { type ColorName, MAX_FONT_SCALE } from './tokens';

const VARIANTS = {
  display: { fontSize: 44, lineHeight: 50, weight: 'medium' },
  title: { fontSize: 30, lineHeight: 36, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: 26, weight: 'semibold' },
  subheading: { fontSize: 17, lineHeight: 22, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  label: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  micro: { fontSize: 11, lineHeight: 14, weight: 'regular' },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: FontWeight;
  color?: ColorName;
  isMono?: boolean;
  /** Gives all digits one width, for a number that changes. */
  isTabular?: boolean;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  isMono,
  isTabular,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const { weight: defaultWeight, ...size } = VARIANTS[variant];
  const fontFamily = FONT_FAMILIES[weight ?? defaultWeight][isMono ? 'mono' : 'sans'];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        size,
        { fontFamily, color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
