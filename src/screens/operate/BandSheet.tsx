import type { ReactNode } from 'react';
import { OptionGrid, Sheet, type SheetProps } from '../../../components';
import { formatBandName } from '../../components/format';
import { useRadioModel } from '../../hooks/useConnection';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { useRegion } from '../../hooks/useSettings';
import { type Band, findBand } from '../../services/bandPlan/bands';
import { getAvailableBands } from '../../services/radio/Tuning';

export function BandSheet({ onClose }: SheetProps): ReactNode {
  const { tuning } = useServices();
  const model = useRadioModel();
  const region = useRegion();
  const currentBand = useRadioState((state) => findBand(state.frequencyHz));
  if (!model) return null;
  const options = getAvailableBands(model, region).map((band) => ({
    value: band,
    label: formatBandName(band.name),
    description: (tuning.bandStack.getEntry(band, model, region).frequencyHz / 1e6).toFixed(3),
  }));
  const selectBand = (band: Band): void => {
    tuning.selectBand(band, region);
    onClose();
  };
  return (
    <Sheet
      title="Band"
      subtitle={`Each returns to where you left it · IARU Region ${region}`}
      onClose={onClose}
    >
      <OptionGrid
        label="Band"
        columnCount={4}
        options={options}
        value={currentBand}
        onChange={selectBand}
      />
    </Sheet>
  );
}
