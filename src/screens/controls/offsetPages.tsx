import type { ReactNode } from 'react';
import {
  Button,
  ChoiceRow,
  Column,
  ListRow,
  Notice,
  OptionGrid,
  Row,
  SwitchRow,
  Text,
  useDisclosure,
} from '../../../components';
import { formatHertz } from '../../components/format';
import { formatShift } from '../../components/formatControls';
import { DUPLEX_OPTIONS, ToneFields } from '../../components/repeaterFields';
import {
  useHasParameter,
  useParameter,
  useRadioState,
  useToneSetting,
} from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { getShiftHz, MAX_DUPLEX_OFFSET_HZ } from '../../services/controls/Repeater';
import { KeypadSheet } from '../operate/KeypadSheet';
import { ParameterSwitch } from './parameterControls';
import { SecondaryVfoTuner } from './SecondaryVfoTuner';
import { TuningDial } from './TuningDial';

const RIT_STEP_HZ = 10;
const SPLIT_OPTIONS = [1_000, 2_000, 5_000, 10_000].map((value) => ({
  value,
  label: formatShift(value),
}));
/** The usual shifts of 10 m and 6 m repeaters. */
const REPEATER_SPLIT_OPTIONS = [0, -100_000, -500_000, -600_000, -1_000_000, 500_000].map(
  (value) => ({
    value,
    label: value === 0 ? 'Simplex' : formatShift(value),
  }),
);

export function SplitPage(): ReactNode {
  const { secondaryVfos, tuning } = useServices();
  const isSplit = useRadioState((state) => state.isSplit);
  const shiftHz = useRadioState(getShiftHz);
  return (
    <Column gap="lg">
      <SwitchRow
        label="Split"
        description="Receive on A and transmit on B"
        isOn={isSplit}
        onChange={(isOn) => void tuning.retune('isSplit', isOn)}
      />
      <Column>
        <Text aria-hidden>Quick split</Text>
        <OptionGrid
          label="Quick split"
          columnCount={4}
          options={SPLIT_OPTIONS}
          value={isSplit ? shiftHz : undefined}
          onChange={(value) => void secondaryVfos.startSplit(value)}
        />
      </Column>
      <SecondaryVfoTuner vfo="B" label="VFO B" />
    </Column>
  );
}

export function RitPage(): ReactNode {
  const { tuning } = useServices();
  const [offsetHz, setOffsetHz] = useParameter('ritOffsetHz');
  const isInUse = useRadioState((state) => state.isRitOn || state.isXitOn);
  return (
    <Column gap="lg">
      <Column gap="none">
        <ParameterSwitch
          name="isRitOn"
          label="RIT"
          description="Shifts only the receive frequency"
        />
        <ParameterSwitch
          name="isXitOn"
          label="XIT"
          description="Shifts only the transmit frequency (ΔTX)"
        />
      </Column>
      <Text
        variant="title"
        weight="medium"
        align="center"
        isTabular
        color={isInUse ? 'text' : 'textSecondary'}
        aria-hidden
      >
        {formatShift(offsetHz)}
      </Text>
      <Row>
        <TuningDial
          label="RIT offset"
          valueText={formatShift(offsetHz)}
          onTurn={(stepCount) => tuning.shiftRitOffset(stepCount * RIT_STEP_HZ)}
        />
        <Button
          label="Clear"
          variant="secondary"
          isCompact
          isDisabled={offsetHz === 0}
          onPress={() => setOffsetHz(0)}
        />
      </Row>
    </Column>
  );
}

export function RepeaterPage(): ReactNode {
  const { repeater } = useServices();
  const hasDuplex = useHasParameter('duplex');
  const hasSplit = useHasParameter('isSplit');
  const availability = {
    off: true,
    tsql: true,
    tone: useHasParameter('isToneOn'),
    dtcs: useHasParameter('isDtcsOn'),
  };
  const isFm = useRadioState((state) => state.mode.name === 'FM');
  return (
    <>
      {hasDuplex && <DuplexControls />}
      {!hasDuplex && hasSplit && <RepeaterSplitControls />}
      <ToneFields
        value={useToneSetting()}
        isAvailable={(toneMode) => availability[toneMode]}
        onChange={(tone) => void repeater.setTone(tone)}
      />
      {!isFm && <Notice text="Tones work only in FM." />}
    </>
  );
}

function DuplexControls(): ReactNode {
  const { tuning } = useServices();
  const keypad = useDisclosure();
  const duplex = useRadioState((state) => state.duplex);
  const offsetHz = useRadioState((state) => state.duplexOffsetHz);
  return (
    <>
      <ChoiceRow
        label="Duplex"
        options={DUPLEX_OPTIONS}
        value={duplex}
        onChange={(value) => void tuning.retune('duplex', value)}
      />
      <ListRow label="Offset" value={formatHertz(offsetHz)} onPress={keypad.open} />
      {keypad.isOpen && (
        <KeypadSheet
          title="Duplex offset"
          currentHz={offsetHz}
          findProblem={(valueHz) =>
            valueHz > MAX_DUPLEX_OFFSET_HZ
              ? 'Enter an offset below 100 MHz, like 600 kHz.'
              : undefined
          }
          onSubmit={(valueHz) => void tuning.retune('duplexOffsetHz', valueHz)}
          onClose={keypad.close}
        />
      )}
    </>
  );
}

function RepeaterSplitControls(): ReactNode {
  const { repeater } = useServices();
  return (
    <>
      <ListRow label="Shift" description="This radio has no duplex, so the shift uses split" />
      <OptionGrid
        label="Shift"
        columnCount={3}
        options={REPEATER_SPLIT_OPTIONS}
        value={useRadioState(getShiftHz)}
        onChange={(shiftHz) => void repeater.setShift(shiftHz)}
      />
    </>
  );
}
