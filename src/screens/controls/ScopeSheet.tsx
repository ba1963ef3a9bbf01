import type { ReactNode } from 'react';
import { Column, OptionGrid, Sheet, type SheetProps, Slider } from '../../../components';
import { formatHertz } from '../../components/format';
import { formatPercent } from '../../components/formatControls';
import { useRadioModel } from '../../hooks/useConnection';
import { useParameter } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { useScopeContrastPercent } from '../../hooks/useTuning';
import { ParameterChoice } from './parameterControls';
import { SPEED_OPTIONS } from './radioTiles';

export function ScopeSheet({ onClose }: SheetProps): ReactNode {
  const { scopePreferences } = useServices();
  const [halfSpanHz, setHalfSpanHz] = useParameter('scopeHalfSpanHz');
  const contrastPercent = useScopeContrastPercent();
  const options = (useRadioModel()?.scope.halfSpansHz ?? []).map((value) => ({
    value,
    label: `±${formatHertz(value)}`,
  }));
  return (
    <Sheet title="Scope" onClose={onClose}>
      <Column gap="none">
        <OptionGrid
          label="Span"
          columnCount={4}
          options={options}
          value={halfSpanHz}
          onChange={setHalfSpanHz}
        />
        <ParameterChoice name="scopeSpeed" label="Speed" options={SPEED_OPTIONS} />
        <Slider
          label="Contrast"
          step={5}
          value={contrastPercent}
          valueText={formatPercent(contrastPercent)}
          onChange={(value) => scopePreferences.update({ contrastPercent: value })}
        />
      </Column>
    </Sheet>
  );
}
