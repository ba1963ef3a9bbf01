import type { ReactNode } from 'react';
import { OptionGrid, Section, Sheet, type SheetProps } from '../../../components';
import { formatHertz } from '../../components/format';
import { useRadioModel } from '../../hooks/useConnection';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';

export function ScopeSheet({ onClose }: SheetProps): ReactNode {
  const { parameters } = useServices();
  const halfSpanHz = useRadioState((state) => state.scopeHalfSpanHz);
  const options = (useRadioModel()?.scope.halfSpansHz ?? []).map((value) => ({
    value,
    label: `±${formatHertz(value)}`,
  }));
  return (
    <Sheet title="Scope" onClose={onClose}>
      <Section title="Span">
        <OptionGrid
          label="Span"
          columnCount={4}
          options={options}
          value={halfSpanHz}
          onChange={(value) => void parameters.write('scopeHalfSpanHz', value)}
        />
      </Section>
    </Sheet>
  );
}
