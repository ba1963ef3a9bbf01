import type { ReactNode } from 'react';
import {
  Button,
  Column,
  Notice,
  OptionGrid,
  Section,
  SegmentedControl,
  Slider,
  SwitchRow,
} from '../../../components';
import { formatHertz, formatMode, formatSigned } from '../../components/format';
import { formatPercent } from '../../components/formatControls';
import { useHasTransmitter, useRadioModel } from '../../hooks/useConnection';
import { useParameter, useParameterText, useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { useFilterWidthHz } from '../../hooks/useTuning';
import { getFilterWidthsHz, isDataCapableMode } from '../../services/radio/radioModes';
import { ParameterSlider } from './parameterControls';
import { SheetTile } from './SheetTile';

export const FILTER_OPTIONS = [1, 2, 3].map((value) => ({ value, label: `FIL${value}` }));
export const SPEED_OPTIONS = [
  { value: 'fast', label: 'Fast' },
  { value: 'mid', label: 'Mid' },
  { value: 'slow', label: 'Slow' },
] as const;

export function ModeTile(): ReactNode {
  const { tuning } = useServices();
  const mode = useRadioState((state) => state.mode);
  const isSatelliteMode = useRadioState((state) => state.isSatelliteMode);
  const hasDataMode = useHasTransmitter() && !isSatelliteMode;
  const options = (useRadioModel()?.modes ?? []).map((name) => ({ value: name, label: name }));
  return (
    <SheetTile label="Mode" value={useParameterText('mode', formatMode)}>
      <OptionGrid
        label="Mode"
        columnCount={4}
        options={options}
        value={mode.name}
        onChange={(name) => void tuning.setMode({ name, isData: false })}
      />
      {hasDataMode && (
        <SwitchRow
          label="Data mode"
          description="For digital signals in LSB, USB, AM or FM"
          isOn={mode.isData}
          isDisabled={!isDataCapableMode(mode.name)}
          onChange={(isData) => void tuning.setMode({ isData })}
        />
      )}
    </SheetTile>
  );
}

export function FilterTile(): ReactNode {
  const { parameters, tuning } = useServices();
  const { name, filterNumber } = useRadioState((state) => state.mode);
  const widthsHz = getFilterWidthsHz(name);
  const widthHz = useFilterWidthHz();
  // The radio does not report a fixed width.
  const widthText = useParameterText(widthsHz.length > 0 ? 'filterWidthIndex' : 'mode', () =>
    formatHertz(widthHz),
  );
  return (
    <SheetTile label={`Filter ${filterNumber}`} sheetTitle="Filter" value={widthText}>
      <SegmentedControl
        label="Filter"
        options={FILTER_OPTIONS}
        value={filterNumber}
        onChange={(value) => void tuning.setMode({ filterNumber: value })}
      />
      {widthsHz.length > 0 ? (
        <>
          <Slider
            label={`Width of FIL${filterNumber}`}
            maximum={widthsHz.length - 1}
            value={widthsHz.indexOf(widthHz)}
            valueText={widthText}
            onChange={(widthIndex) => void parameters.write('filterWidthIndex', widthIndex)}
          />
          <PassbandTuning />
        </>
      ) : (
        <Notice text={`The filters of ${name} have fixed widths.`} />
      )}
    </SheetTile>
  );
}

function formatPassbandShift(percent: number): string {
  return percent === 0 ? 'Centre' : `${formatSigned(percent)}%`;
}

function PassbandTuning(): ReactNode {
  const [pbt1Percent, setPbt1Percent] = useParameter('pbt1Percent');
  const [pbt2Percent, setPbt2Percent] = useParameter('pbt2Percent');
  const centerPassband = (): void => {
    setPbt1Percent(0);
    setPbt2Percent(0);
  };
  return (
    <Section title="Passband tuning">
      <Column gap="none">
        <ParameterSlider
          name="pbt1Percent"
          label="PBT 1"
          minimum={-100}
          formatValue={formatPassbandShift}
        />
        <ParameterSlider
          name="pbt2Percent"
          label="PBT 2"
          minimum={-100}
          formatValue={formatPassbandShift}
        />
      </Column>
      <Button
        label="Centre both"
        variant="secondary"
        isCompact
        isDisabled={pbt1Percent === 0 && pbt2Percent === 0}
        onPress={centerPassband}
      />
    </Section>
  );
}

export function AgcTile(): ReactNode {
  const [agcSpeed, setAgcSpeed] = useParameter('agcSpeed');
  const speedText = useParameterText(
    'agcSpeed',
    (speed) => SPEED_OPTIONS.find(({ value }) => value === speed)?.label ?? '',
  );
  return (
    <SheetTile label="AGC" value={speedText}>
      <SegmentedControl
        label="AGC"
        options={SPEED_OPTIONS}
        value={agcSpeed}
        onChange={setAgcSpeed}
      />
      <ParameterSlider name="rfGainPercent" label="RF gain" />
    </SheetTile>
  );
}

function formatSquelch(percent: number): string {
  return percent === 0 ? 'Off' : formatPercent(percent);
}

export function SquelchTile(): ReactNode {
  const levelText = useParameterText('squelchPercent', formatSquelch);
  const isDualWatch = useRadioState((state) => state.isDualWatch);
  return (
    <SheetTile label="Squelch" value={levelText}>
      <ParameterSlider
        name="squelchPercent"
        label={isDualWatch ? 'Main' : 'Threshold'}
        formatValue={formatSquelch}
      />
      {isDualWatch && (
        <ParameterSlider name="subSquelchPercent" label="Sub" formatValue={formatSquelch} />
      )}
    </SheetTile>
  );
}

export function AntennaTile(): ReactNode {
  const [antennaIndex, setAntennaIndex] = useParameter('antennaIndex');
  const options = (useRadioModel()?.antennas ?? []).map(({ name }, value) => ({
    value,
    label: name,
  }));
  const antennaText = useParameterText('antennaIndex', (index) => options[index]?.label ?? '');
  return (
    <SheetTile label="Antenna" value={antennaText}>
      <SegmentedControl
        label="Antenna"
        options={options}
        value={antennaIndex}
        onChange={setAntennaIndex}
      />
    </SheetTile>
  );
}
