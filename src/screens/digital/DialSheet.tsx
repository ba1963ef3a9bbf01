import type { ReactNode } from 'react';
import { OptionGrid, Sheet, type SheetProps } from '../../../components';
import { formatBandName } from '../../components/format';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import type { FtxModeName } from '../../services/modes/ftx/ftxModes';

export function DialSheet({
  modeName,
  onClose,
}: SheetProps & { modeName: FtxModeName }): ReactNode {
  const { digitalTuning } = useServices();
  const dialHz = useRadioState((state) => state.frequencyHz);
  const options = digitalTuning.getAvailableDials(modeName).map(({ band, frequencyHz }) => ({
    value: frequencyHz,
    label: formatBandName(band),
    description: (frequencyHz / 1e6).toFixed(4).replace(/0$/, ''),
  }));
  const selectDial = (frequencyHz: number): void => {
    digitalTuning.tuneToDial(frequencyHz);
    onClose();
  };
  return (
    <Sheet title={`${modeName} frequencies`} subtitle="In MHz, USB data mode." onClose={onClose}>
      <OptionGrid
        label="Band"
        columnCount={4}
        options={options}
        value={dialHz}
        onChange={selectDial}
      />
    </Sheet>
  );
}
