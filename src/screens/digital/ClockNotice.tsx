import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Column, Notice, Row, SPACING, useToast } from '../../../components';
import { useFtxReceiver } from '../../hooks/useDigital';
import { useServices } from '../../hooks/useServices';

export function ClockNotice(): ReactNode {
  const { ftxReceiver } = useServices();
  const showToast = useToast();
  const errorMs = useFtxReceiver((state) => state.clockErrorMs);
  if (errorMs === undefined) return null;
  const errorText = `${Math.abs(errorMs / 1000).toFixed(1)} s ${errorMs > 0 ? 'ahead of' : 'behind'}`;
  const correctClock = (): void => {
    ftxReceiver.correctClock();
    showToast('Timing corrected for FT8 and FT4');
  };
  return (
    <Row style={styles.notice}>
      <Column isFlexible>
        <Notice severity="warning" text={`Your clock is ${errorText} the other stations.`} />
      </Column>
      <Chip label="Correct" isSelected onPress={correctClock} />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
