import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Icon,
  Row,
  SPACING,
  Tag,
  Text,
  TOUCH_TARGET_SIZE,
  Touchable,
  useDisclosure,
} from '../../../components';
import { formatBandName, formatMode, formatSignal } from '../../components/format';
import { FrequencyDisplay } from '../../components/FrequencyDisplay';
import { useRadioModel } from '../../hooks/useConnection';
import { useRadioState, useSignalDb } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { useIsOnAir } from '../../hooks/useTransmit';
import { findBand } from '../../services/bandPlan/bands';
import { getTransmitVfo } from '../../services/controls/SecondaryVfos';
import { BandSheet } from './BandSheet';
import { findCoverageProblem, KeypadSheet } from './KeypadSheet';
import { SwrReading } from './TransmitReadings';

export function VfoARow({ isCompact }: { isCompact: boolean }): ReactNode {
  const keypad = useDisclosure();
  const bandPicker = useDisclosure();
  const { tuning } = useServices();
  const model = useRadioModel();
  const isOnAir = useIsOnAir();
  const isTransmitVfo = useRadioState(getTransmitVfo) === 'A' && isOnAir;
  const mode = formatMode(useRadioState((state) => state.mode));
  const frequencyHz = useRadioState((state) => state.frequencyHz);
  const bandName = findBand(frequencyHz)?.name;
  const band = bandName ? formatBandName(bandName) : 'Band';
  const color = isTransmitVfo ? 'danger' : 'accent';
  return (
    <Row>
      <Tag text={isTransmitVfo ? 'TX' : 'A'} color={color} />
      <FrequencyDisplay isCompact={isCompact} onPress={keypad.open} />
      <Touchable
        label={`Choose band. ${mode}, ${band}`}
        hitSlop={SPACING.md}
        onPress={bandPicker.open}
        style={isCompact ? styles.compactSummary : styles.summary}
      >
        <Text weight="semibold" color={color} maxFontSizeMultiplier={1.2}>
          {mode}
        </Text>
        {isCompact ? (
          <CompactMeter isOnAir={isOnAir} />
        ) : (
          <Row gap="none">
            <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.2}>
              {band}
            </Text>
            <Icon glyph={ChevronDown} color="textSecondary" size={14} />
          </Row>
        )}
      </Touchable>
      {keypad.isOpen && (
        <KeypadSheet
          title="Enter frequency"
          currentHz={frequencyHz}
          findProblem={(valueHz) => findCoverageProblem(model, valueHz)}
          onSubmit={(valueHz) => void tuning.setFrequency(valueHz)}
          onClose={keypad.close}
        />
      )}
      {bandPicker.isOpen && <BandSheet onClose={bandPicker.close} />}
    </Row>
  );
}

function CompactMeter({ isOnAir }: { isOnAir: boolean }): ReactNode {
  const signalDb = useSignalDb();
  if (isOnAir) return <SwrReading />;
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="right"
      isTabular
      maxFontSizeMultiplier={1.2}
      style={styles.signal}
    >
      {signalDb === undefined ? '–' : formatSignal(signalDb)}
    </Text>
  );
}

const styles = StyleSheet.create({
  summary: { minWidth: TOUCH_TARGET_SIZE, alignItems: 'flex-end' },
  compactSummary: { flexDirection: 'row-reverse', alignItems: 'center', gap: SPACING.sm },
  signal: { minWidth: TOUCH_TARGET_SIZE },
});
