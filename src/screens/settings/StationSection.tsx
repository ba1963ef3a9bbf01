import type { ReactNode } from 'react';
import {
  ChoiceRow,
  ListCard,
  ListRow,
  type Option,
  Section,
  useDisclosure,
} from '../../../components';
import { StationSheet } from '../../components/StationSheet';
import { useServices } from '../../hooks/useServices';
import { useRegion, useSettings } from '../../hooks/useSettings';
import type { Region } from '../../services/bandPlan/region';

const REGION_OPTIONS: Option<Region>[] = [
  { value: 1, label: 'Region 1', description: 'Europe, Africa' },
  { value: 2, label: 'Region 2', description: 'Americas' },
  { value: 3, label: 'Region 3', description: 'Asia, Pacific' },
];

export function StationSection(): ReactNode {
  const { settings } = useServices();
  const { callsign, locator } = useSettings();
  const region = useRegion();
  const sheet = useDisclosure();
  return (
    <Section title="Your station">
      <ListCard>
        <ListRow label="Callsign" value={callsign || 'Not set'} onPress={sheet.open} />
        <ListRow label="Locator" value={locator || 'Not set'} onPress={sheet.open} />
        <ChoiceRow
          label="Band plan"
          options={REGION_OPTIONS}
          value={region}
          onChange={(value) => settings.update({ region: value })}
        />
      </ListCard>
      {sheet.isOpen && <StationSheet onClose={sheet.close} />}
    </Section>
  );
}
