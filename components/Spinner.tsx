import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from './theme';
import type { ColorName } from './tokens';

export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactNode {
  return <ActivityIndicator aria-label="In progress" size="small" color={useColors()[color]} />;
}
