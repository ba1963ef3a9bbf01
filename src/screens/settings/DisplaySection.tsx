import type { ReactNode } from 'react';
import { ChoiceRow, ListCard, type Option, Section } from '../../../components';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { Settings } from '../../services/settings/settings';

const THEME_OPTIONS: Option<Settings['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
];
const UNIT_OPTIONS: Option<Settings['units']>[] = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

export function DisplaySection(): ReactNode {
  const { settings } = useServices();
  const { theme, units } = useSettings();
  return (
    <Section title="Display">
      <ListCard>
        <ChoiceRow
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={(value) => settings.update({ theme: value })}
        />
        <ChoiceRow
          label="Distances"
          options={UNIT_OPTIONS}
          value={units}
          onChange={(value) => settings.update({ units: value })}
        />
      </ListCard>
    </Section>
  );
}
