import Globe from 'lucide-react-native/icons/globe';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  createStyles,
  IconButton,
  Row,
  SPACING,
  Tag,
  Text,
  Touchable,
  withOpacity,
} from '../../../components';
import { Callsign, spellCallsign } from '../../components/Callsign';
import { useOpenSpot } from '../../components/spots/useOpenSpot';
import { WORKED_TAGS } from '../../components/WorkedTag';
import { useHasSession } from '../../hooks/useConnection';
import { useOpenLookup } from '../../hooks/useOpenLookup';
import { useWorkedStatus } from '../../hooks/useWorkedStatus';
import { findCountry } from '../../services/lookup/countries';
import { formatSpotFrequency, type Spot } from '../../services/spots/Spot';

interface SpotRowProps {
  spot: Spot;
  ageMinutes: number;
}

export const SpotRow = memo(function SpotRow({ spot, ageMinutes }: SpotRowProps): ReactNode {
  const styles = useStyles();
  const openLookup = useOpenLookup();
  const openSpot = useOpenSpot();
  // Without a radio, the row itself opens the lookup.
  const hasLookupButton = useHasSession();
  const workedStatus = useWorkedStatus(spot);

  const { call, alertPattern, mode, comment, spotter = 'Your radio' } = spot;
  const tag = alertPattern
    ? { text: `Alert ${alertPattern}`, color: 'alert' as const }
    : workedStatus && WORKED_TAGS[workedStatus];
  const frequency = formatSpotFrequency(spot.freqHz);
  const details = [findCountry(call)?.name, comment].filter(Boolean).join(' · ');
  const origin = `${spotter} · ${ageMinutes === 0 ? 'now' : `${ageMinutes} min`}`;

  return (
    <Row gap="none" style={[styles.row, alertPattern !== undefined && styles.alertRow]}>
      <Touchable
        label={[spellCallsign(call), tag?.text, frequency, mode].filter(Boolean).join(', ')}
        accessibilityHint={`${details}. Spotted by ${origin}`}
        onPress={() => openSpot(spot)}
        style={[styles.content, hasLookupButton && styles.contentBesideButton]}
      >
        <Row align="flex-start">
          <Row isFlexible isWrapping style={styles.station}>
            <Callsign call={call} variant="subheading" />
            {tag && <Tag {...tag} />}
          </Row>
          <Text weight="semibold" isTabular>
            {frequency}
          </Text>
        </Row>
        <Row gap="md">
          <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.details}>
            {details}
          </Text>
          <Text variant="label" color="textSecondary" isTabular>
            {origin}
          </Text>
        </Row>
      </Touchable>
      {hasLookupButton && (
        <IconButton
          label={`Look up ${spellCallsign(call)}`}
          icon={Globe}
          shape="plain"
          color="textSecondary"
          onPress={() => openLookup(call)}
        />
      )}
    </Row>
  );
});

const useStyles = createStyles((colors) => ({
  row: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
  alertRow: { backgroundColor: withOpacity(colors.alert, 0.08) },
  content: { flex: 1, gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  contentBesideButton: { paddingRight: 0 },
  station: { rowGap: 0 },
  details: { flex: 1 },
}));
