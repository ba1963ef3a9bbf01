import type { ReactNode } from 'react';
import { Grid, Tile } from '../../../components';
import { formatInteger } from '../../components/format';
import { useLinkStatistics } from '../../hooks/useConnection';
import { formatDataSize } from './formatDataSize';

function formatFigure(value: number | undefined, unit: string, decimalCount = 0): string {
  return value === undefined ? '–' : `${value.toFixed(decimalCount)}${unit}`;
}

export function LinkFigures({ isNetwork }: { isNetwork: boolean }): ReactNode {
  const statistics = useLinkStatistics();
  const delay = <Tile label="Audio delay" value={formatFigure(statistics.audioDelayMs, ' ms')} />;
  const dropouts = <Tile label="Dropouts" value={formatInteger(statistics.dropoutCount)} />;
  if (!isNetwork) {
    return (
      <Grid columnCount={2}>
        {delay}
        {dropouts}
      </Grid>
    );
  }
  return (
    <Grid columnCount={3}>
      <Tile label="Round trip" value={formatFigure(statistics.roundTripsMs.at(-1), ' ms')} />
      {delay}
      <Tile label="Packets lost" value={formatFigure(statistics.lossPercent, '%', 1)} />
      <Tile label="Recovered" value={formatFigure(statistics.recoveredPercent, '%')} />
      {dropouts}
      <Tile label="Data used" value={formatDataSize(statistics.byteCount)} />
    </Grid>
  );
}
