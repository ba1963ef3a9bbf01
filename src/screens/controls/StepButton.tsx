import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  OptionGrid,
  RADIUS,
  Sheet,
  SPACING,
  SwitchRow,
  Text,
  TOUCH_TARGET_SIZE,
  Touchable,
  useControlFill,
  useDisclosure,
} from '../../../components';
import { formatHertz } from '../../components/format';
import { useServices } from '../../hooks/useServices';
import { useIsTuningLocked, useTuningStepHz } from '../../hooks/useTuning';
import { TUNING_STEPS_HZ } from '../../services/radio/Tuning';

const STEP_OPTIONS = TUNING_STEPS_HZ.map((value) => ({ value, label: formatHertz(value) }));

export function StepButton(): ReactNode {
  const backgroundColor = useControlFill();
  const isLocked = useIsTuningLocked();
  const sheet = useDisclosure();
  const { tuning } = useServices();
  const stepHz = useTuningStepHz();
  const selectStep = (value: number): void => {
    tuning.preferences.update({ stepHz: value });
    sheet.close();
  };
  return (
    <>
      <Touchable
        label={`Tuning step: ${formatHertz(stepHz)}`}
        onPress={sheet.open}
        style={[styles.button, { backgroundColor }]}
      >
        <Text variant="caption" weight="semibold">
          {formatHertz(stepHz)}
        </Text>
      </Touchable>
      {sheet.isOpen && (
        <Sheet title="Tuning step" onClose={sheet.close}>
          <OptionGrid
            label="Tuning step"
            columnCount={4}
            options={STEP_OPTIONS}
            value={stepHz}
            onChange={selectStep}
          />
          <SwitchRow
            label="Lock tuning"
            description="Ignores the dial, the waterfall and MIDI tuning"
            isOn={isLocked}
            onChange={(isOn) => tuning.preferences.update({ isLocked: isOn })}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 84,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.field,
  },
});
