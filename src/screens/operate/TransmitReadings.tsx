import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, SPACING, Text } from '../../../components';
import { formatSigned } from '../../components/format';
import { useRadioState } from '../../hooks/useRadioState';
import { useTransmit, useVoice } from '../../hooks/useTransmit';
import { MAX_SAFE_SWR } from '../../services/transmit/watchTransmitSafety';

const MAX_GOOD_SWR = 2;

export function TransmitReadings(): ReactNode {
  const { owner } = useTransmit();
  const swr = useRadioState((state) => state.swr);
  const alcPercent = useRadioState((state) => Math.round(state.alcPercent));
  const microphoneLevelDb = useVoice((state) => Math.round(state.microphoneLevelDb));
  return (
    <Row gap="lg" style={styles.row}>
      <Reading
        label="SWR"
        value={swr > MAX_SAFE_SWR ? `> ${MAX_SAFE_SWR}` : swr.toFixed(1)}
        isHigh={swr > MAX_GOOD_SWR}
      />
      <Reading label="ALC" value={`${alcPercent}%`} isHigh={alcPercent >= 100} />
      {(owner === 'voice' || owner === 'midi') && (
        <Reading
          label="Mic"
          value={`${formatSigned(microphoneLevelDb)} dB`}
          isHigh={microphoneLevelDb >= 0}
        />
      )}
    </Row>
  );
}

function Reading({
  label,
  value,
  isHigh,
}: {
  label: string;
  value: string;
  isHigh: boolean;
}): ReactNode {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={1.2}
      style={styles.reading}
    >
      {label}{' '}
      <Text
        variant="caption"
        weight="semibold"
        isTabular
        color={isHigh ? 'danger' : 'success'}
        maxFontSizeMultiplier={1.2}
      >
        {value}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  reading: { minWidth: 64 },
});
