import type { ReactNode } from 'react';
import { ChoiceRow, ListCard, ListRow, Section, SwitchRow, useToast } from '../../../components';
import { useDigitalPreferences } from '../../hooks/useDigital';
import { useServices } from '../../hooks/useServices';
import { ATTEMPT_LIMITS } from '../../services/modes/digital/digitalPreferences';
import { formatSignedSeconds } from './ftxText';

const ATTEMPT_OPTIONS = ATTEMPT_LIMITS.map((value) => ({ value, label: String(value) }));

export function FtxSettingsSection(): ReactNode {
  const { digitalPreferences } = useServices();
  const { autoLog, maxAttemptCount, clockCorrectionMs } = useDigitalPreferences((state) => state);
  const showToast = useToast();
  const resetCorrection = (): void => {
    digitalPreferences.update({ clockCorrectionMs: 0 });
    showToast('FT8 and FT4 use the phone’s clock again');
  };
  return (
    <Section title="FT8 and FT4">
      <ListCard>
        <SwitchRow
          label="Auto-log"
          description="Logs each QSO at RR73 or 73."
          isOn={autoLog}
          onChange={(isOn) => digitalPreferences.update({ autoLog: isOn })}
        />
        <ChoiceRow
          label="Tries without an answer"
          options={ATTEMPT_OPTIONS}
          value={maxAttemptCount}
          onChange={(value) => digitalPreferences.update({ maxAttemptCount: value })}
        />
        {clockCorrectionMs !== 0 && (
          <ListRow
            label="Reset clock correction"
            value={`${formatSignedSeconds(clockCorrectionMs / 1000)} s`}
            onPress={resetCorrection}
          />
        )}
      </ListCard>
    </Section>
  );
}
