import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { HEATMAP_COLORS, THEME_COLORS, useColors } from '../../../components';

const ASPECT_RATIO = 210 / 98;

export function RadioDrawing({ width, isActive }: { width: number; isActive: boolean }): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={width} height={width / ASPECT_RATIO} viewBox="0 0 210 98">
      <Rect x={24} y={86} width={22} height={10} rx={2} fill={colors.border} />
      <Rect x={164} y={86} width={22} height={10} rx={2} fill={colors.border} />
      <Rect
        x={1}
        y={1}
        width={208}
        height={88}
        rx={12}
        fill={colors.surfaceRaised}
        stroke={colors.border}
        strokeWidth={1.5}
      />
      <Rect x={15} y={15} width={102} height={60} rx={6} fill={HEATMAP_COLORS[0]} />
      <Path
        d="M21 63h12l4-9 4 9h12l5-30 5 30h12l5-16 5 16h10l3-5 3 5h10"
        fill="none"
        stroke={isActive ? colors.primaryFill : THEME_COLORS.dark.textSecondary}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={164}
        cy={45}
        r={28}
        fill={colors.surface}
        stroke={colors.textSecondary}
        strokeOpacity={0.6}
        strokeWidth={1.5}
      />
      <Circle cx={154} cy={33} r={5} fill={colors.border} />
    </Svg>
  );
}
