import Laptop from 'lucide-react-native/icons/laptop';
import RadioReceiver from 'lucide-react-native/icons/radio-receiver';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type ColorName,
  Column,
  Icon,
  type IconGlyph,
  RADIUS,
  Row,
  SPACING,
  Text,
  TINT_OPACITY,
  useColors,
  withOpacity,
} from '../../../components';
import { useCatState } from '../../hooks/useCat';
import { useConnection } from '../../hooks/useConnection';
import type { CatState } from '../../services/cat/CatServer';

const NODE_SIZE = 48;
const LINE_WIDTH = 32;

export const CAT_STATUSES: Record<CatState['status'], { text: string; color: ColorName }> = {
  off: { text: 'Off', color: 'textSecondary' },
  listening: { text: 'Listening', color: 'success' },
  portInUse: { text: 'Port in use', color: 'danger' },
};

/** The path from the computer through the phone to the radio, with the state of each. */
export function CatDiagram(): ReactNode {
  const colors = useColors();
  const { status, clientHost } = useCatState();
  const modelName = useConnection(({ link, profile }) =>
    link === 'connected' ? profile?.model : undefined,
  );
  const getLineColor = (isActive: boolean): string => (isActive ? colors.success : colors.border);
  return (
    <Row gap="none" align="flex-start" aria-live="polite">
      <View
        style={[
          styles.line,
          styles.computerLine,
          { backgroundColor: getLineColor(clientHost !== undefined) },
        ]}
      />
      <View
        style={[
          styles.line,
          styles.radioLine,
          { backgroundColor: getLineColor(modelName !== undefined) },
        ]}
      />
      <DiagramNode icon={Laptop} label="Computer" text={clientHost} />
      <DiagramNode icon={Smartphone} label="Phone" {...CAT_STATUSES[status]} />
      <DiagramNode icon={RadioReceiver} label="Radio" text={modelName} />
    </Row>
  );
}

interface DiagramNodeProps {
  icon: IconGlyph;
  label: string;
  /** Absent while it is not connected. */
  text?: string;
  color?: ColorName;
}

function DiagramNode({
  icon,
  label,
  text,
  color = text ? 'success' : 'textSecondary',
}: DiagramNodeProps): ReactNode {
  const backgroundColor = withOpacity(useColors()[color], TINT_OPACITY);
  return (
    <Column accessible gap="none" align="center" isFlexible>
      <View style={[styles.node, { backgroundColor }]}>
        <Icon glyph={icon} color={color} size={22} />
      </View>
      <Text variant="caption" weight="medium" align="center">
        {label}
      </Text>
      <Text variant="label" color={color} align="center">
        {text ?? 'Not connected'}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.round,
  },
  line: {
    position: 'absolute',
    top: NODE_SIZE / 2 - 1,
    width: LINE_WIDTH,
    height: 2,
    marginLeft: -LINE_WIDTH / 2,
    borderRadius: RADIUS.round,
  },
  computerLine: { left: '33.3%' },
  radioLine: { left: '66.7%' },
});
