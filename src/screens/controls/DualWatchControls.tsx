import type { ReactNode } from 'react';
import { ChoiceRow, Column, Slider } from '../../../components';
import { useAudioPreferences } from '../../hooks/useAudioPreferences';
import { useServices } from '../../hooks/useServices';

const OUTPUT_OPTIONS = [
  { value: 'mixed', label: 'Mixed' },
  { value: 'stereo', label: 'Main left, Sub right' },
] as const;

function formatBalance(percent: number): string {
  if (percent === 0) return 'Equal';
  return `${percent < 0 ? 'Main' : 'Sub'} +${Math.abs(percent)}%`;
}

/** How the two receivers share the speaker. */
export function DualWatchControls(): ReactNode {
  const { audioPreferences } = useServices();
  const { balancePercent, dualWatchOutput } = useAudioPreferences();
  return (
    <Column gap="none">
      <ChoiceRow
        label="Dual watch audio"
        options={OUTPUT_OPTIONS}
        value={dualWatchOutput}
        onChange={(value) => audioPreferences.update({ dualWatchOutput: value })}
      />
      <Slider
        label="Balance"
        minimum={-100}
        step={10}
        value={balancePercent}
        valueText={formatBalance(balancePercent)}
        onChange={(value) => audioPreferences.update({ balancePercent: value })}
      />
    </Column>
  );
}
