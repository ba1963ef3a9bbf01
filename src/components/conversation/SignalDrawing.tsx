import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../../components';
import type { ModeFamily } from '../../services/modes/text/modem';

/** "CQ" in Morse, a teleprinter frame, and the envelope of phase reversals. */
const PATHS: Record<ModeFamily, { outline: string; strokeWidth: number }> = {
  cw: {
    outline: 'M4 20h12m11 0h.1m11 0h12m11 0h.1m22 0h12m11 0h12m11 0h.1m11 0h12',
    strokeWidth: 6,
  },
  rtty: { outline: 'M4 8h20v24h32V8h16v24h16V8h16v24h16V8h32', strokeWidth: 2.5 },
  psk: {
    outline:
      'M4 20q14-28 28 0t28 0q7-14 14-14h36q7 0 14 14q14 28 28 0M4 20q14 28 28 0t28 0q7 14 14 14h36q7 0 14-14q14-28 28 0',
    strokeWidth: 2.5,
  },
};

export function SignalDrawing({ family }: { family: ModeFamily }): ReactNode {
  const { outline, strokeWidth } = PATHS[family];
  return (
    <Svg width={156} height={40} aria-hidden>
      <Path
        d={outline}
        fill="none"
        stroke={useColors().accent}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
