import { type ReactNode, useState } from 'react';
import { Grid, Tile } from '../../../components';
import { formatPercent } from '../../components/formatControls';
import { DUPLEX_OPTIONS } from '../../components/repeaterFields';
import { useHasTransmitter } from '../../hooks/useConnection';
import { useHasParameter, useParameterText, useRadioState } from '../../hooks/useRadioState';
import type { RadioState } from '../../services/radio/RadioState';
import { AudioTile } from './AudioTile';
import { type MorePage, MoreSheet } from './MoreSheet';
import { AgcTile, AntennaTile, FilterTile, ModeTile, SquelchTile } from './radioTiles';
import { PowerTile, TunerTile } from './transmitTiles';
import { useHasLargeText } from './useHasLargeText';

function summarizeActiveControls(state: RadioState): string {
  const labels = Object.entries({
    NR: state.isNoiseReductionOn,
    NB: state.isNoiseBlankerOn,
    AN: state.isAutoNotchOn,
    MN: state.isManualNotchOn,
    PRE: state.preampIndex > 0,
    ATT: state.attenuatorDb > 0,
    RFG: state.rfGainPercent < 100,
  }).flatMap(([label, isActive]) => (isActive ? label : []));
  if (labels.length > 2) return `${labels[0]} +${labels.length - 1}`;
  return labels.join(' · ') || 'All off';
}

export function ControlTiles(): ReactNode {
  const columnCount = useHasLargeText() ? 3 : 4;
  const [morePage, setMorePage] = useState<MorePage>();
  const hasTransmitter = useHasTransmitter();
  const hasTuner = useHasParameter('tunerState');
  const rfGainText = useParameterText('rfGainPercent', formatPercent);
  const duplexText = useParameterText(
    'duplex',
    (duplex) => DUPLEX_OPTIONS.find(({ value }) => value === duplex)?.label ?? '',
  );
  const summary = useRadioState(summarizeActiveControls);
  return (
    <>
      <Grid columnCount={columnCount}>
        <ModeTile />
        <FilterTile />
        <AgcTile />
        {hasTransmitter ? (
          <PowerTile />
        ) : (
          <Tile label="RF gain" value={rfGainText} onPress={() => setMorePage('RF')} />
        )}
        <AudioTile />
        <SquelchTile />
        {hasTuner && <TunerTile />}
        {hasTransmitter && !hasTuner && (
          <Tile label="Repeater" value={duplexText} onPress={() => setMorePage('Repeater')} />
        )}
        {!hasTransmitter && <AntennaTile />}
        <Tile label="More" value={summary} onPress={() => setMorePage('Noise')} />
      </Grid>
      {morePage && <MoreSheet initialPage={morePage} onClose={() => setMorePage(undefined)} />}
    </>
  );
}
