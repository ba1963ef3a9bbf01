import type { ReactNode } from 'react';
import { Column, ListRow, Row, useDisclosure } from '../../../components';
import { formatFrequency } from '../../components/format';
import { PickerRow } from '../../components/PickerRow';
import { useRadioModel } from '../../hooks/useConnection';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { SECONDARY_VFOS, type SecondaryVfo } from '../../services/controls/SecondaryVfos';
import { findCoverageProblem, KeypadSheet } from '../operate/KeypadSheet';
import { StepButton } from './StepButton';
import { TuningDial } from './TuningDial';

/** The mode, frequency and dial of VFO B or of the Sub receiver. */
export function SecondaryVfoTuner({ vfo, label }: { vfo: SecondaryVfo; label: string }): ReactNode {
  const { secondaryVfos } = useServices();
  const model = useRadioModel();
  const keypad = useDisclosure();
  const frequencyHz = useRadioState((state) => state[SECONDARY_VFOS[vfo].frequencyName]);
  const mode = useRadioState((state) => state[SECONDARY_VFOS[vfo].modeName]);
  const findProblem = (valueHz: number): string | undefined =>
    secondaryVfos.isBandTaken(vfo, valueHz)
      ? 'Main is using this band. Sub needs one of the other bands.'
      : findCoverageProblem(model, valueHz);
  return (
    <Column gap="none">
      <PickerRow
        label={`${label} mode`}
        columnCount={4}
        options={(model?.modes ?? []).map((name) => ({ value: name, label: name }))}
        value={mode.name}
        onChange={(name) => void secondaryVfos.setMode(vfo, name)}
      />
      <ListRow
        label={`${label} frequency`}
        value={frequencyHz > 0 ? formatFrequency(frequencyHz) : 'Not set'}
        onPress={keypad.open}
      />
      <Row>
        <TuningDial
          label={`${label} dial`}
          valueText={`${frequencyHz / 1e6} MHz`}
          onTurn={(stepCount) => secondaryVfos.tuneBySteps(vfo, stepCount)}
        />
        <StepButton />
      </Row>
      {keypad.isOpen && (
        <KeypadSheet
          title={`${label} frequency`}
          currentHz={frequencyHz}
          findProblem={findProblem}
          onSubmit={(valueHz) => void secondaryVfos.setFrequency(vfo, valueHz)}
          onClose={keypad.close}
        />
      )}
    </Column>
  );
}
