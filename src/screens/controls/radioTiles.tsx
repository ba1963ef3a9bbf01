import type { ReactNode } from 'react';
import { type Option, OptionGrid, SegmentedControl, Slider } from '../../../components';
import { formatHertz, formatMode } from '../../components/format';
import { useRadioModel } from '../../hooks/useConnection';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { useFilterWidthHz } from '../../hooks/useTuning';
import { getRatedPowerWatts } from '../../services/radio/models';
import type { AgcSpeed } from '../../services/radio/RadioState';
import { SheetTile } from './SheetTile';

const FILTER_OPTIONS = [1, 2, 3].map((value) => ({ value, label: `FIL${value}` }));
const AGC_OPTIONS: Option<AgcSpeed>[] = [
  { value: 'fast', label: 'Fast' },
  { value: 'mid', label: 'Mid' },
  { value: 'slow', label: 'Slow' },
];

export function ModeTile(): ReactNode {
  const { tuning } = useServices();
  const mode = useRadioState((state) => state.mode);
  const options = (useRadioModel()?.modes ?? []).map((name) => ({ value: name, label: name }));
  return (
    <SheetTile label="Mode" value={formatMode(mode)}>
      <OptionGrid
        label="Mode"
        columnCount={4}
        options={options}
        value={mode.name}
        onChange={(name) => void tuning.setMode({ name, isData: false })}
      />
    </SheetTile>
  );
}

export function FilterTile(): ReactNode {
  const { tuning } = useServices();
  const filterNumber = useRadioState((state) => state.mode.filterNumber);
  return (
    <SheetTile
      label={`Filter ${filterNumber}`}
      sheetTitle="Filter"
      value={formatHertz(useFilterWidthHz())}
    >
      <SegmentedControl
        label="Filter"
        options={FILTER_OPTIONS}
        value={filterNumber}
        onChange={(value) => void tuning.setMode({ filterNumber: value })}
      />
    </SheetTile>
  );
}

export function AgcTile(): ReactNode {
  const { parameters } = useServices();
  const agcSpeed = useRadioState((state) => state.agcSpeed);
  return (
    <SheetTile label="AGC" value={AGC_OPTIONS.find(({ value }) => value === agcSpeed)?.label ?? ''}>
      <SegmentedControl
        label="AGC"
        options={AGC_OPTIONS}
        value={agcSpeed}
        onChange={(value) => void parameters.write('agcSpeed', value)}
      />
    </SheetTile>
  );
}

export function PowerTile(): ReactNode {
  const { parameters } = useServices();
  const model = useRadioModel();
  const percent = useRadioState((state) => state.rfPowerPercent);
  const ratedWatts = useRadioState((state) =>
    model ? getRatedPowerWatts(model, state.frequencyHz) : 0,
  );
  // At 0% a radio still transmits, at its minimum power.
  const power = percent === 0 ? 'Min' : `${Math.round((percent * ratedWatts) / 10) / 10} W`;
  return (
    <SheetTile label="RF power" value={power}>
      <Slider
        label="Output"
        value={percent}
        valueText={power}
        onChange={(value) => void parameters.write('rfPowerPercent', value)}
      />
    </SheetTile>
  );
}

export function SquelchTile(): ReactNode {
  const { parameters } = useServices();
  const percent = useRadioState((state) => state.squelchPercent);
  const level = percent === 0 ? 'Off' : `${percent}%`;
  return (
    <SheetTile label="Squelch" value={level}>
      <Slider
        label="Threshold"
        value={percent}
        valueText={level}
        onChange={(value) => void parameters.write('squelchPercent', value)}
      />
    </SheetTile>
  );
}
