import type { ReactNode } from 'react';
import { Grid } from '../../../components';
import { useHasTransmitter } from '../../hooks/useConnection';
import { AudioTile } from './AudioTile';
import { AgcTile, FilterTile, ModeTile, PowerTile, SquelchTile } from './radioTiles';

export function ControlTiles(): ReactNode {
  const hasTransmitter = useHasTransmitter();
  return (
    <Grid columnCount={3}>
      <ModeTile />
      <FilterTile />
      <AgcTile />
      {hasTransmitter && <PowerTile />}
      <AudioTile />
      <SquelchTile />
    </Grid>
  );
}
