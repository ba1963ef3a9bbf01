import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export const SEVERITIES = {
  info: { icon: Info, color: 'textSecondary' },
  success: { icon: CircleCheck, color: 'success' },
  warning: { icon: TriangleAlert, color: 'accent' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

export type Severity = keyof typeof SEVERITIES;

/** An inline explanation, warning or error. */
export function Notice({
  text,
  severity = 'info',
}: {
  text: string;
  severity?: Severity;
}): ReactNode {
  const { icon, color } = SEVERITIES[severity];
  return (
    <Row align="flex-start" role={severity === 'error' ? 'alert' : undefined}>
      <Icon glyph={icon} color={color} size={17} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
