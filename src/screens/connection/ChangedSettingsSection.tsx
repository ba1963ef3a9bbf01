import type { ReactNode } from 'react';
import { Column, Row, Section, Text } from '../../../components';
import { useRecoveryRecord } from '../../hooks/useTransmit';
import { MENU_SETTINGS, type MenuSetting } from '../../services/radio/models';

const CHANGES: Record<MenuSetting, { label: string; value: string }> = {
  voiceInput: { label: 'DATA OFF MOD', value: 'This phone' },
  dataInput: { label: 'DATA MOD', value: 'This phone' },
  timeoutTimer: { label: 'Time-Out Timer', value: '3 min' },
  streamSquelch: { label: 'AF SQL', value: 'On' },
};

export function ChangedSettingsSection({ profileId }: { profileId: string }): ReactNode {
  const originalValues = useRecoveryRecord(profileId)?.originalValues;
  const settings = MENU_SETTINGS.filter((setting) => originalValues?.[setting] !== undefined);
  if (settings.length === 0) return null;
  return (
    <Section title="Changed on the radio until you disconnect">
      <Column gap="xs">
        {settings.map((setting) => (
          <Row key={setting} accessible justify="space-between">
            <Text variant="caption">{CHANGES[setting].label}</Text>
            <Text variant="caption" color="textSecondary">
              {CHANGES[setting].value}
            </Text>
          </Row>
        ))}
      </Column>
    </Section>
  );
}
