import type { ReactNode } from 'react';
import { formatSignal } from '../../components/format';
import { Meter } from '../../components/Meter';
import { useConnection } from '../../hooks/useConnection';
import { useRadioState, useSignalDb } from '../../hooks/useRadioState';
import { useIsOnAir } from '../../hooks/useTransmit';
import { useRatedPowerWatts } from '../../hooks/useTuning';
import { applyCalibration, type Calibration } from '../../services/common/numbers';
import { S0_SIGNAL_DB } from '../../services/radio/RadioState';

const S9_POSITION = 0.55;
const SIGNAL_SCALE: Calibration = [
  [S0_SIGNAL_DB, 0],
  [0, S9_POSITION],
  [60, 1],
];
const SIGNAL_MARKS = Object.entries({
  S1: -48,
  3: -36,
  5: -24,
  7: -12,
  9: 0,
  '+20': 20,
  '+40': 40,
  '+60': 60,
}).map(([label, signalDb]) => ({ label, position: applyCalibration(SIGNAL_SCALE, signalDb) }));

export function RadioMeters(): ReactNode {
  return useIsOnAir() ? <PowerMeter /> : <SignalMeter />;
}

function SignalMeter(): ReactNode {
  const signalDb = useSignalDb();
  return (
    <Meter
      label="Signal"
      fraction={applyCalibration(SIGNAL_SCALE, signalDb ?? S0_SIGNAL_DB)}
      valueText={signalDb === undefined ? '–' : formatSignal(signalDb)}
      marks={SIGNAL_MARKS}
      color="success"
      accentPosition={S9_POSITION}
    />
  );
}

function PowerMeter(): ReactNode {
  const isLost = useConnection((state) => state.link === 'lost');
  const fraction = useRadioState((state) => state.outputPowerPercent / 100);
  const ratedWatts = useRatedPowerWatts();
  const marks = [0, 0.2, 0.4, 0.6, 0.8, 1].map((position) => ({
    position,
    label: position === 1 ? `${ratedWatts} W` : String(Math.round(position * ratedWatts)),
  }));
  const watts = (fraction * ratedWatts).toFixed(ratedWatts > 10 ? 0 : 1);
  return (
    <Meter
      label="Output power"
      fraction={fraction}
      valueText={isLost ? '–' : `${watts} W`}
      marks={marks}
      color="danger"
    />
  );
}
