import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../../../components';

/** Nested text does not inherit the design system's typeface, so every run sets it. */
export function TranscriptSpan({ style, ...props }: TextProps): ReactNode {
  return <Text isMono {...props} style={[styles.span, style]} />;
}

const styles = StyleSheet.create({ span: { lineHeight: 26 } });
