import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../../../components';
import { formatCount } from '../../components/format';
import { WorkedTag } from '../../components/WorkedTag';
import { useCallHistory } from '../../hooks/useLogQuery';
import { isCallsign } from '../../services/common/formFields';
import type { CallHistory } from '../../services/logbook/Logbook';
import { findBandName } from '../../services/logbook/qsoBands';
import { parseQsoFrequencyHz } from '../../services/logbook/qsoForm';
import { findCountry } from '../../services/lookup/countries';
import { formatBandAndMode, formatDay } from '../logbook/qsoText';
import type { QsoFormProps } from './qsoFields';

function describeHistory({ qsoCount, recentQsos: [lastQso] }: CallHistory): string {
  if (!lastQso) return 'First contact';
  const lastContact = `${formatDay(lastQso.startAt)} on ${formatBandAndMode(lastQso)}`;
  return `${formatCount(qsoCount, 'earlier QSO')}, last ${lastContact}`;
}

/** The country and the earlier contacts of the call being typed. Its height never changes. */
export function CallSummary({ form }: QsoFormProps): ReactNode {
  const [typedCall, frequency] = useWatch({ control: form.control, name: ['call', 'frequency'] });
  const call = typedCall.trim().toUpperCase();
  const history = useCallHistory(call);
  const countryName = call === '' ? undefined : findCountry(call)?.name;
  const operatorName = history?.recentQsos.find(({ name }) => name)?.name;
  return (
    <Column gap="none" aria-live="polite" style={styles.summary}>
      {call === '' ? (
        <Text variant="caption" color="textSecondary">
          The country and your earlier contacts appear as you type.
        </Text>
      ) : (
        <Row>
          <Text weight="medium" numberOfLines={1} style={styles.country}>
            {[operatorName, countryName].filter(Boolean).join(' · ') || 'Unknown country'}
          </Text>
          {isCallsign(call) && (
            <WorkedTag call={call} band={findBandName(parseQsoFrequencyHz(frequency) ?? 0)} />
          )}
        </Row>
      )}
      {isCallsign(call) && history && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {describeHistory(history)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 40, justifyContent: 'center' },
  country: { flexShrink: 1 },
});
