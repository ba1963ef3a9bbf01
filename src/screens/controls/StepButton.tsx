import type { ReactNode } from 'react';
import {
  createStyles,
  OptionGrid,
  RADIUS,
  Sheet,
  SPACING,
  Text,
  TOUCH_TARGET_SIZE,
  Touchable,
  useDisclosure,
} from '../../../components';
import { formatHertz } from '../../components/format';
import { useServices } from '../../hooks/useServices';
import { useTuningStepHz } from '../../hooks/useTuning';
import { TUNING_STEPS_HZ } from '../../services/radio/Tuning';

const STEP_OPTIONS = TUNING_STEPS_HZ.map((value) => ({ value, label: formatHertz(value) }));

export function StepButton(): ReactNode {
  const styles = useStyles();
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
        style={styles.button}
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
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minWidth: 84,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
}));
