import type { ReactNode } from 'react';
import { Screen, ScrollContent } from '../../../components';
import { DisplaySection } from './DisplaySection';
import { StationSection } from './StationSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <ScrollContent>
        <StationSection />
        <DisplaySection />
      </ScrollContent>
    </Screen>
  );
}
