import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';
import type { ColorName } from './tokens';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
}

export function Icon({ glyph: Glyph, size = 20, color = 'text' }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph size={size} color={useColors()[color]} strokeWidth={1.8} />
    </View>
  );
}
