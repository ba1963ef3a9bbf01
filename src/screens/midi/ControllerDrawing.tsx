import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { THEME_COLORS } from '../../../components';

const BUTTON_OFFSETS = [10, 30, 50, 70];

/** Like the drawing of a radio, it is dark in both themes. */
export function ControllerDrawing({ isConnected }: { isConnected: boolean }): ReactNode {
  const { accent, background, border, surfaceRaised, textSecondary } = THEME_COLORS.dark;
  const highlight = isConnected ? accent : textSecondary;
  return (
    <View aria-hidden>
      <Svg width={96} height={72} viewBox="0 0 96 72">
        <Rect x={1} y={1} width={94} height={70} rx={10} fill={surfaceRaised} stroke={border} />
        <Circle cx={29} cy={28} r={19} fill={border} stroke={textSecondary} />
        <Circle cx={37} cy={19} r={3} fill={highlight} />
        <Path d="M62 11v34M78 11v34" stroke={background} strokeWidth={3} strokeLinecap="round" />
        <Rect x={56} y={31} width={12} height={6} rx={2} fill={textSecondary} />
        <Rect x={72} y={17} width={12} height={6} rx={2} fill={highlight} />
        {BUTTON_OFFSETS.map((offset, index) => (
          <Rect
            key={offset}
            x={offset}
            y={54}
            width={16}
            height={9}
            rx={3}
            fill={index === 0 ? highlight : background}
          />
        ))}
      </Svg>
    </View>
  );
}
