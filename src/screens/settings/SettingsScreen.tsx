import type { ReactNode } from 'react';
import { Screen, ScrollContent } from '../../../components';
import { FtxSettingsSection } from '../digital/FtxSettingsSection';
import { AboutSection } from './AboutSection';
import { DisplaySection } from './DisplaySection';
import { ExternalControlSection } from './ExternalControlSection';
import { LogbookSection } from './LogbookSection';
import { LookupSection } from './LookupSection';
import { StationSection } from './StationSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <ScrollContent>
        <StationSection />
        <LogbookSection />
        <ExternalControlSection />
        <LookupSection />
        <DisplaySection />
        <FtxSettingsSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
