import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Chip, type IconGlyph } from '../../../components';

interface ToggleChipProps {
  label: string;
  text?: string;
  /** Replaces the check mark that shows the on state. */
  icon?: IconGlyph;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleChip({ isOn, onChange, ...props }: ToggleChipProps): ReactNode {
  return (
    <Chip
      role="switch"
      aria-checked={isOn}
      icon={isOn ? Check : undefined}
      isSelected={isOn}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}
