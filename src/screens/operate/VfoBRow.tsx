import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Row, Tag, Text } from '../../../components';
import { formatFrequency, formatMode } from '../../components/format';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { useIsOnAir } from '../../hooks/useTransmit';

export function VfoBRow(): ReactNode {
  const { tuning } = useServices();
  const frequencyHz = useRadioState((state) => state.frequencyBHz);
  const mode = useRadioState((state) => state.modeB);
  const isSplit = useRadioState((state) => state.isSplit);
  const isTransmitVfo = useIsOnAir() && isSplit;
  return (
    <Row style={styles.row}>
      <Tag text={isTransmitVfo ? 'TX' : 'B'} color={isTransmitVfo ? 'danger' : 'info'} />
      <Text
        variant="subheading"
        weight="medium"
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.frequency}
      >
        {frequencyHz > 0 && `${formatFrequency(frequencyHz)} `}
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1}>
          {frequencyHz > 0 ? formatMode(mode) : 'Not set'}
        </Text>
      </Text>
      <Chip
        label="Swap VFO A and B"
        text=""
        icon={ArrowUpDown}
        onPress={() => void tuning.swapVfos()}
      />
      <Chip label="Copy VFO A to B" text="A=B" onPress={() => void tuning.equalizeVfos()} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 38 }, frequency: { flex: 1 } });
