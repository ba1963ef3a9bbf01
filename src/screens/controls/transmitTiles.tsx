import type { ReactNode } from 'react';
import {
  Button,
  type ColorName,
  Column,
  ListRow,
  Notice,
  SwitchRow,
  useToast,
} from '../../../components';
import { formatVolts } from '../../components/formatControls';
import {
  useIsParameterRefused,
  useParameter,
  useParameterText,
  useRadioState,
} from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { useSubscription } from '../../hooks/useSubscription';
import { useIsOnAir, useTransmit } from '../../hooks/useTransmit';
import { useRatedPowerWatts } from '../../hooks/useTuning';
import { TUNER_TIMEOUT_MS } from '../../services/controls/Tuner';
import { getCarrierPowerRatio } from '../../services/radio/radioModes';
import type { TunerState } from '../../services/radio/RadioState';
import { ParameterSlider, ParameterSwitch } from './parameterControls';
import { SheetTile } from './SheetTile';

const TUNER_APPEARANCES: Record<TunerState, { value: string; color: ColorName }> = {
  off: { value: 'Off', color: 'text' },
  on: { value: 'Tuned', color: 'success' },
  tuning: { value: 'Tuning', color: 'danger' },
};

export function PowerTile(): ReactNode {
  const maxWatts =
    useRatedPowerWatts() * useRadioState((state) => getCarrierPowerRatio(state.mode.name));
  const supply = useRadioState((state) => formatVolts(state.supplyVolts));
  // At 0% a radio still transmits, at its minimum power.
  const formatPower = (value: number): string =>
    value === 0 ? 'Min' : `${Math.ceil((value * maxWatts) / 10) / 10} W`;
  return (
    <SheetTile
      label="RF power"
      sheetTitle="Transmit"
      value={useParameterText('rfPowerPercent', formatPower)}
    >
      <Column>
        <ParameterSlider name="rfPowerPercent" label="RF power" formatValue={formatPower} />
        <ParameterSwitch
          name="isCompressorOn"
          label="Speech compressor"
          description="Raises the average power of your voice"
        >
          <ParameterSlider
            name="compressorLevel"
            label="Compression"
            maximum={10}
            formatValue={String}
          />
        </ParameterSwitch>
        <ListRow label="Supply voltage" value={supply} />
      </Column>
    </SheetTile>
  );
}

export function TunerTile(): ReactNode {
  const { tuner } = useServices();
  const showToast = useToast();
  const tunerState = useRadioState((state) => state.tunerState);
  const value = useParameterText('tunerState', (state) => TUNER_APPEARANCES[state].value);
  const isMissing = useIsParameterRefused('tunerState');
  useSubscription(tuner.onResult, ({ isMatched }) => {
    if (isMatched) showToast('Antenna tuned');
    else showToast('The tuner found no match. Check the antenna.', 'warning');
  });
  if (isMissing) {
    return (
      <SheetTile label="Tuner" value="None" color="textSecondary">
        <Notice text="The radio reports no antenna tuner for this band. If you use an external tuner, check its control cable." />
      </SheetTile>
    );
  }
  return (
    <SheetTile label="Tuner" value={value} color={TUNER_APPEARANCES[tunerState].color}>
      <TunerControls />
    </SheetTile>
  );
}

function TunerControls(): ReactNode {
  const { transmit, tuner } = useServices();
  const [tunerState, setTunerState] = useParameter('tunerState');
  const isTuning = useTransmit().owner === 'tuner' || tunerState === 'tuning';
  const isOnAir = useIsOnAir();
  return (
    <>
      <SwitchRow
        label="Use the tuner"
        description="When off, the antenna is connected directly"
        isOn={tunerState !== 'off'}
        isDisabled={isOnAir}
        onChange={(isOn) => setTunerState(isOn ? 'on' : 'off')}
      />
      <Notice
        severity="warning"
        text={`Tune transmits a carrier for up to ${TUNER_TIMEOUT_MS / 1000} seconds. Choose a clear frequency first.`}
      />
      {isTuning ? (
        <Button label="Stop tuning" variant="danger" onPress={() => transmit.stop('stopped')} />
      ) : (
        <Button label="Tune" onPress={() => tuner.startTuning()} />
      )}
    </>
  );
}
