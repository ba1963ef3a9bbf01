import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, SegmentedControl, SPACING } from '../../../components';
import { useDigitalPreferences } from '../../hooks/useDigital';
import { useServices } from '../../hooks/useServices';
import { DIGITAL_MODES } from '../../services/modes/digital/digitalPreferences';
import { isFtxMode } from '../../services/modes/digital/DigitalTuning';
import { PskPanel } from '../textModes/PskPanel';
import { FtxPanel } from './FtxPanel';
import { useHasTuningControls } from './useHasTuningControls';

const MODE_OPTIONS = DIGITAL_MODES.map((mode) => ({ value: mode, label: mode }));

export function DigitalTab(): ReactNode {
  const { digitalTuning } = useServices();
  const mode = useDigitalPreferences((state) => state.mode);
  const hasTuningControls = useHasTuningControls();
  return (
    <Column isFlexible gap="none">
      {hasTuningControls && (
        <View style={styles.selector}>
          <SegmentedControl
            label="Digital mode"
            options={MODE_OPTIONS}
            value={mode}
            onChange={(value) => digitalTuning.selectMode(value)}
          />
        </View>
      )}
      {isFtxMode(mode) ? <FtxPanel modeName={mode} /> : <PskPanel mode={mode} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
