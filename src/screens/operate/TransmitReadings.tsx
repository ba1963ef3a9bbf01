import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, SPACING, Text } from '../../../components';
import { formatSigned } from '../../components/format';
import { formatVolts } from '../../components/formatControls';
import { useConnection } from '../../hooks/useConnection';
import { useRadioState } from '../../hooks/useRadioState';
import { useTransmit, useVoice } from '../../hooks/useTransmit';
import { MAX_SAFE_SWR } from '../../services/transmit/watchTransmitSafety';

const MAX_GOOD_SWR = 2;

export function TransmitReadings(): ReactNode {
  const { owner } = useTransmit();
  const supply = useRadioState((state) => formatVolts(state.supplyVolts));
  const alcPercent = useRadioState((state) => Math.round(state.alcPercent));
  const microphoneLevelDb = useVoice((state) => Math.round(state.microphoneLevelDb));
  return (
    <Row gap="md" isWrapping style={styles.row}>
      <SwrReading />
      <Reading label="ALC" value={`${alcPercent}%`} isHigh={alcPercent >= 100} />
      {(owner === 'voice' || owner === 'midi') && (
        <Reading
          label="Mic"
          value={`${formatSigned(microphoneLevelDb)} dB`}
          isHigh={microphoneLevelDb >= 0}
        />
      )}
      <Reading label="Vd" value={supply} />
    </Row>
  );
}

export function SwrReading(): ReactNode {
  const swr = useRadioState((state) => state.swr);
  return (
    <Reading
      label="SWR"
      value={swr > MAX_SAFE_SWR ? `> ${MAX_SAFE_SWR}` : swr.toFixed(1)}
      isHigh={swr > MAX_GOOD_SWR}
    />
  );
}

function Reading({
  label,
  value,
  isHigh,
}: {
  label: string;
  value: string;
  isHigh?: boolean;
}): ReactNode {
  const isLost = useConnection((state) => state.link === 'lost');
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
        {isLost ? '–' : value}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  reading: { minWidth: 64 },
});
