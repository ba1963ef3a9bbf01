import type { ReactNode } from 'react';
import { Text, type TextProps } from '../../components';

/** "K1ABC" becomes "K 1 A B C", which a screen reader does not pronounce as a word. */
export function spellCallsign(call: string): string {
  return Array.from(call).join(' ');
}

export function Callsign({ call, ...props }: TextProps & { call: string }): ReactNode {
  return (
    <Text isMono weight="bold" numberOfLines={1} aria-label={spellCallsign(call)} {...props}>
      {call}
    </Text>
  );
}
